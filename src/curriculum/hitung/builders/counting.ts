import { createLineClip, createNumberClip } from '@/data/narration/clips';
import { spellNumber } from '@/data/numberWords';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { CountItem } from '@/types/items/count';
import type { Card, Slide } from '@/types/items/item';
import type { Clip } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createNumberCard } from '../../shared/cards';
import { pickDistractors } from '../../shared/sampling';
import { createComposition, createLayer, createText } from '../../shared/visuals';

export interface Countable {
  noun: string;
  classifier: 'ekor' | 'buah';
  visual: Visual;
  backgroundKey: PictureKey;
}

export function createTotalClip({ noun, classifier }: Countable, count: number): Clip {
  const quantity = count === 1 ? `se${classifier}` : `${spellNumber(count)} ${classifier}`;
  return createLineClip(`Ada ${quantity} ${noun}.`);
}

export function createCountItem(
  countable: Countable,
  count: number,
  arrangement: CountItem['arrangement'],
): CountItem {
  return {
    topic: String(count),
    prompt: [
      createLineClip(`Ayo hitung ${countable.noun}!`),
      createLineClip('Sentuh satu per satu.'),
    ],
    explanation: [createTotalClip(countable, count)],
    groups: [{ member: countable.visual, count }],
    backgroundKey: countable.backgroundKey,
    arrangement,
  };
}

/** "How many?", with three options from 1 to `maxCount`. */
export function createTotalQuestion(
  count: number,
  maxCount: number,
  random: Random,
  createCard: (value: number) => Card = createNumberCard,
): ChoiceItem {
  const distractorCounts = pickDistractors(createRange(1, maxCount), count, 2, random);
  return {
    prompt: [createLineClip('Ada berapa semuanya?')],
    answer: createCard(count),
    distractors: distractorCounts.map((value) => createCard(value)),
  };
}

export function createNumeralSlide(countable: Countable, count: number): Slide {
  return {
    visual: createComposition(100, 100, [
      createLayer(createText(String(count)), [0, 0, 100, 52]),
      createLayer(
        { kind: 'group', member: countable.visual, count, capacity: 5 },
        [0, 50, 100, 50],
      ),
    ]),
    speech: [
      createLineClip('Ini angka'),
      createNumberClip(count),
      createTotalClip(countable, count),
    ],
  };
}

interface OneEachOptions {
  gift: Card;
  /** The receivers of each item. */
  receiverSets: readonly (readonly Card[])[];
  prompt: string;
  explanation: string;
}

/** One-to-one correspondence: give every receiver exactly one gift. */
export function buildGiveOneEach(options: OneEachOptions): ActivityContent {
  const { gift, receiverSets, prompt, explanation } = options;
  return {
    type: 'drag',
    thumbnail: createComposition(100, 100, [
      createLayer(getElement(receiverSets.flat(), 0).visual, [0, 22, 74, 74]),
      createLayer(gift.visual, [52, 0, 48, 48]),
    ]),
    isOrdered: true,
    items: receiverSets.map((receivers, itemIndex) => ({
      variant: 'groups',
      prompt: [createLineClip(prompt)],
      explanation: [createLineClip(explanation)],
      // From the third item, a spare gift shows that one each is enough.
      tiles: Array<Card>(receivers.length + (itemIndex >= 2 ? 1 : 0)).fill(gift),
      groups: receivers.map((label) => ({ label, expectedValues: [gift.value] })),
    })),
  };
}
