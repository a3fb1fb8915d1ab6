import { composeFace } from '@/data/scenes/composeScene';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { shuffleElements, type Random } from '@/utils/random';
import { createNamedCard } from '../../common/cards';
import { createWindows, pickDistractors } from '../../common/sampling';
import { composeSpeech } from '../../common/speech';

const CHARACTERS_BY_NAME = {
  Sari: 'sari',
  Budi: 'budi',
  Edo: 'edo',
  Lina: 'lina',
  Qila: 'qila',
  Ibu: 'ibu',
  Ayah: 'ayah',
  Nenek: 'nenek',
  'Bu Guru': 'guru',
} as const;

type PersonName = keyof typeof CHARACTERS_BY_NAME;

export const CHILD_NAMES = ['Sari', 'Budi', 'Edo', 'Lina', 'Qila'] as const;

export function isPersonName(name: string): name is PersonName {
  return name in CHARACTERS_BY_NAME;
}

export function createPersonCard(name: PersonName): Card {
  return createNamedCard(
    name,
    composeFace({ character: CHARACTERS_BY_NAME[name], expression: 'happy' }),
  );
}

/** A card that speaks `text`, which may be a word, a phrase or a sentence. */
export function createSpokenCard(text: string, visual: Visual): Card {
  return { value: text, visual, speech: composeSpeech(text) };
}

/** `answer` and up to two other `candidates`. */
export function createOptions<Value>(
  answer: Value,
  candidates: readonly Value[],
  createCard: (value: Value) => Card,
  random: Random,
): Pick<ChoiceItem, 'topic' | 'answer' | 'distractors'> {
  const answerCard = createCard(answer);
  return {
    topic: answerCard.value,
    answer: answerCard,
    distractors: pickDistractors(candidates, answer, 2, random).map((value) => createCard(value)),
  };
}

/** One sample of `size` distinct elements per element; each element leads one sample. */
export function createSamples<Element>(
  elements: readonly Element[],
  size: number,
  random: Random,
): Element[][] {
  return createWindows(shuffleElements(elements, random), size);
}
