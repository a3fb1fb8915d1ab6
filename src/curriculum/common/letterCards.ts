import type { Letter } from '@/data/alphabet';
import { createLetterNameClip, createLineClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import type { TextVisual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { markCardSilent } from './cards';
import { createWindows } from './sampling';
import { createText } from './visuals';

export type LetterCase = 'upper' | 'lower';

export const CASE_NAMES = { upper: 'kapital', lower: 'kecil' };

export function createLetterCard(letter: string): Card {
  return { value: letter, visual: createText(letter), speech: [createLetterNameClip(letter)] };
}

export function createCasePairText(letter: Letter): TextVisual {
  return createText(`${letter.toUpperCase()}${letter}`);
}

export function getLetterCase(letter: string): LetterCase {
  return letter === letter.toUpperCase() ? 'upper' : 'lower';
}

/** Speaks the case too: "B kapital". */
export function createCaseCard(letter: string, letterCase = getLetterCase(letter)): Card {
  const card = createLetterCard(letterCase === 'upper' ? letter.toUpperCase() : letter);
  return { ...card, speech: [...card.speech, createWordClip(CASE_NAMES[letterCase])] };
}

export function createCaseSlide(letter: Letter): Slide {
  return {
    visual: { ...createCasePairText(letter), highlightRange: [0, 1] },
    speech: [...createCaseCard(letter, 'upper').speech, ...createCaseCard(letter, 'lower').speech],
  };
}

export function buildLetterCaseMatch(letters: readonly Letter[], pairCount = 3): ActivityContent {
  return {
    type: 'match',
    thumbnail: createCasePairText(getElement(letters, 0)),
    items: createWindows(letters, pairCount).map((windowLetters) => ({
      prompt: [createLineClip('Tarik garis dari huruf kapital ke huruf kecilnya.')],
      pairs: windowLetters.map((letter) => ({
        left: createLetterCard(letter.toUpperCase()),
        right: markCardSilent(createLetterCard(letter)),
      })),
    })),
  };
}
