import { createNumberClip, createWordClip } from '@/data/narration/clips';
import { getPicturedWord } from '@/data/words';
import type { Card } from '@/types/items/item';
import type { PictureVisual, Visual } from '@/types/visual';
import { createPicture, createText } from './visuals';

export function getWordPicture(text: string): PictureVisual {
  return createPicture(getPicturedWord(text).pictureKey);
}

/** A card that stands for `name` and speaks it. */
export function createNamedCard(name: string, visual: Visual): Card {
  return { value: name, visual, speech: [createWordClip(name)] };
}

export function createPictureCard(word: string): Card {
  return createNamedCard(word, getWordPicture(word));
}

/** A word that the child must read. */
export function createPrintedWordCard(word: string): Card {
  return markCardSilent(createNamedCard(word, createText(word)));
}

/** Shows the numeral unless `visual` represents the number in another way. */
export function createNumberCard(value: number, visual: Visual = createText(String(value))): Card {
  return { value: String(value), visual, speech: [createNumberClip(value)] };
}

/** A group that the child must count. */
export function createQuantityCard(member: Visual, count: number, capacity: number): Card {
  return markCardSilent(createNumberCard(count, { kind: 'group', member, count, capacity }));
}

/** For a card that the child must read or judge: it is spoken only after an answer. */
export function markCardSilent(card: Card): Card {
  return { ...card, isSilent: true };
}
