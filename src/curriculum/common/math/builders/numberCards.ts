import { getAspectRatio } from '@/geometry/visualSize';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { CompositionVisual, PictureVisual, Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createNumberCard, markCardSilent } from '../../cards';
import { createDotPattern } from '../dotPatterns';
import { createNumeral } from '../parts';
import { createTenFrame } from '../tenFrames';
import { createComposition, createLayer, createPicture } from '../../visuals';

export type NumberRange = readonly [min: number, max: number];
export type CardFactory = (value: number) => Card;

const FINGER_PICTURES = ['fingers_1', 'fingers_2', 'fingers_3', 'fingers_4', 'fingers_5'] as const;

function createHand(count: number): PictureVisual {
  return createPicture(getElement(FINGER_PICTURES, count - 1));
}

export function createHandPair(leftCount: number, rightCount: number): Visual {
  return createComposition(176, 100, [
    createLayer(createHand(leftCount), [-8, 0, 100, 100]),
    createLayer({ ...createHand(rightCount), isMirrored: true }, [84, 0, 100, 100]),
  ]);
}

/** 1–10 raised fingers. */
export function createFingers(count: number): Visual {
  return count <= 5 ? createHand(count) : createHandPair(5, count - 5);
}

/** A quantity that the child must work out, so touching it does not name it. */
export function createSilentCard(value: number, visual: Visual): Card {
  return markCardSilent(createNumberCard(value, visual));
}

export const createNumeralCard: CardFactory = (value) => createNumberCard(value);
export const createFingerCard: CardFactory = (value) =>
  createNumberCard(value, createFingers(value));
export const createDotCard: CardFactory = (value) =>
  createSilentCard(value, createDotPattern(value));

/** Up to ten, five red counters and the rest blue; above ten, a red frame and a blue one. */
export function createFrameNumber(value: number): Visual {
  return value > 10
    ? createTenFrame(10, value - 10, 20)
    : createTenFrame(Math.min(value, 5), Math.max(value - 5, 0));
}

/** `visual` beside the numeral of `value`. */
export function addNumeral(visual: Visual, value: number): CompositionVisual {
  const width = 100 * getAspectRatio(visual);
  return createComposition(width + 104, 100, [
    createLayer(createNumeral(value), [0, 0, 100, 100]),
    createLayer(visual, [104, 0, width, 100]),
  ]);
}

/** Three consecutive numbers, among which `value` is as likely the smallest as the largest. */
export function createNumberOptions(
  value: number,
  [min, max]: NumberRange,
  random: Random,
  createCard = createNumeralCard,
): Pick<ChoiceItem, 'topic' | 'answer' | 'distractors'> {
  const start = random(Math.max(min, value - 2), Math.min(value, max - 2));
  const otherValues = createRange(start, start + 2).filter((other) => other !== value);
  return {
    topic: String(value),
    answer: createCard(value),
    distractors: otherValues.map((other) => createCard(other)),
  };
}
