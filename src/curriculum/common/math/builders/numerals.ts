import { createLineClip } from '@/data/narration/clips';
import { spellNumber } from '@/data/numberWords';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { RowDragItem } from '@/types/items/drag';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createTotalQuestion } from './counting';
import {
  createFingerCard,
  createFingers,
  createNumberOptions,
  createNumeralCard,
  createSilentCard,
  type NumberRange,
} from './numberCards';
import { addCaption, createNumeral } from '../parts';
import { pickDistractors } from '../../sampling';
import { composeSpeech } from '../../speech';

export function buildFingerChoice(random: Random): ActivityContent {
  const cards = createRange(1, 5).map((count) => ({
    ...createFingerCard(count),
    speech: [createLineClip(`${spellNumber(count)} jari`)],
  }));
  return {
    type: 'choice',
    thumbnail: createFingers(3),
    introduction: cards.map(({ visual, speech }) => ({ visual, speech })),
    items: cards.map((answer) => ({
      prompt: [createLineClip('Sentuh gambar'), ...answer.speech],
      answer,
      distractors: pickDistractors(cards, answer, 2, random),
    })),
  };
}

export function createSpokenNumeralItem(value: number, otherValues: readonly number[]): ChoiceItem {
  return {
    prompt: composeSpeech('Sentuh angka', value),
    answer: createNumeralCard(value),
    distractors: otherValues.map(createNumeralCard),
  };
}

export function buildSpokenNumeralChoice(
  values: readonly number[],
  random: Random,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createNumeral(Math.max(...values)),
    items: values.map((value) =>
      createSpokenNumeralItem(value, pickDistractors(values, value, 2, random)),
    ),
  };
}

/** One way to picture the numbers in `values`. */
export interface Representation {
  values: readonly number[];
  /** The range from which distractors come. */
  optionRange: NumberRange;
  createVisual: (value: number) => Visual;
  createExplanation?: (value: number) => Utterance;
}

/** Picture → numeral. */
export function buildQuantityChoice(
  representation: Representation,
  random: Random,
): ActivityContent<'choice'> {
  const { values, optionRange, createVisual, createExplanation } = representation;
  return {
    type: 'choice',
    thumbnail: createVisual(getElement(values, 1)),
    items: values.map((value) => ({
      ...createTotalQuestion(value, optionRange, random),
      stimulus: createVisual(value),
      explanation: createExplanation?.(value),
    })),
  };
}

/** Spoken number → picture. */
export function buildPictureChoice(
  representation: Representation,
  random: Random,
): ActivityContent<'choice'> {
  const { values, optionRange, createVisual, createExplanation } = representation;
  const sampleValue = getElement(values, 2);
  return {
    type: 'choice',
    thumbnail: addCaption(createVisual(sampleValue), createNumeral(sampleValue), 44),
    items: values.map((value) => ({
      prompt: composeSpeech('Sentuh gambar yang isinya', value),
      explanation: createExplanation?.(value),
      ...createNumberOptions(value, optionRange, random, (option) =>
        createSilentCard(option, createVisual(option)),
      ),
    })),
  };
}

/** Writes a two-digit number with digit tiles, among which `distractorDigit` is not needed. */
export function createDigitItem(
  value: number,
  stimulus: Visual,
  distractorDigit: number,
): RowDragItem {
  const digits = [Math.floor(value / 10), value % 10];
  return {
    variant: 'row',
    prompt: composeSpeech('Susun angkanya menjadi', value),
    explanation: composeSpeech('Ada', value),
    stimulus,
    tiles: [...digits, distractorDigit].map(createNumeralCard),
    cells: [null, null],
    solutions: [digits.map(String)],
  };
}
