import { createLineClip, createNumberClip } from '@/data/narration/clips';
import { spellNumber } from '@/data/numberWords';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { createNumberCard, createQuantityCard } from '../../shared/cards';
import { createWindows, pickDistractors } from '../../shared/sampling';
import { createComposition, createLayer, createPicture, createText } from '../../shared/visuals';

const FINGER_PICTURES = ['fingers_1', 'fingers_2', 'fingers_3', 'fingers_4', 'fingers_5'] as const;

export function createFingerCard(count: number): Card {
  return createNumberCard(count, createPicture(getElement(FINGER_PICTURES, count - 1)));
}

export function buildFingerChoice(random: Random): ActivityContent {
  const cards = FINGER_PICTURES.map((_, index) => ({
    ...createFingerCard(index + 1),
    speech: [createLineClip(`${spellNumber(index + 1)} jari`)],
  }));
  return {
    type: 'choice',
    thumbnail: createFingerCard(3).visual,
    introduction: cards.map(({ visual, speech }) => ({ visual, speech })),
    items: cards.map((answer) => ({
      prompt: [createLineClip('Sentuh gambar'), ...answer.speech],
      answer,
      distractors: pickDistractors(cards, answer, 2, random),
    })),
  };
}

export function buildSpokenNumeralChoice(
  values: readonly number[],
  random: Random,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createText(String(Math.max(...values))),
    items: values.map((value) => ({
      prompt: [createLineClip('Sentuh angka'), createNumberClip(value)],
      answer: createNumberCard(value),
      distractors: pickDistractors(values, value, 2, random).map((other) =>
        createNumberCard(other),
      ),
    })),
  };
}

export function buildQuantityMatch(
  values: readonly number[],
  members: readonly Visual[],
  random: Random,
): ActivityContent {
  const capacity = Math.max(...values);
  return {
    type: 'match',
    thumbnail: createComposition(100, 100, [
      createLayer(createQuantityCard(getElement(members, 0), 2, 2).visual, [0, 0, 50, 100]),
      createLayer(createText('2'), [54, 0, 46, 100]),
    ]),
    items: createWindows(shuffleElements(values, random), 3).map((counts, itemIndex) => ({
      prompt: [createLineClip('Hitung bendanya. Tarik garis ke angka yang cocok.')],
      pairs: counts.map((count) => ({
        left: createQuantityCard(getElement(members, itemIndex % members.length), count, capacity),
        right: createNumberCard(count),
      })),
    })),
  };
}
