import { createLineClip } from '@/data/narration/clips';
import { spellNumber } from '@/data/numberWords';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { CountItem } from '@/types/items/count';
import type { Card, Slide } from '@/types/items/item';
import type { Clip, Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createQuantitySpeech, type Countable } from './countables';
import { createStillGroup } from '../changingGroups';
import { createNumeral } from '../parts';
import { composeSpeech, createSlide } from '../../speech';
import { createComposition, createLayer } from '../../visuals';
import { createNumberOptions, type CardFactory, type NumberRange } from './numberCards';

/** One clip, for the first units; later ones compose the sentence from shared clips. */
export function createTotalClip({ noun, classifier }: Countable, count: number): Clip {
  const quantity = count === 1 ? `se${classifier}` : `${spellNumber(count)} ${classifier}`;
  return createLineClip(`Ada ${quantity} ${noun}.`);
}

export function createCountPrompt({ noun }: Countable): Utterance {
  return composeSpeech(`Ayo hitung ${noun}!`, 'Sentuh satu per satu.');
}

function createTotalSpeech(countable: Countable, count: number): Utterance {
  return count <= 5
    ? [createTotalClip(countable, count)]
    : composeSpeech('Ada', createQuantitySpeech(countable, count));
}

export function createCountItem(
  countable: Countable,
  count: number,
  arrangement: CountItem['arrangement'],
): CountItem {
  return {
    topic: String(count),
    prompt: createCountPrompt(countable),
    explanation: createTotalSpeech(countable, count),
    groups: [{ member: countable.member, count }],
    backgroundKey: countable.backgroundKey,
    arrangement,
  };
}

/** "How many?", with three options from `optionRange`. */
export function createTotalQuestion(
  count: number,
  optionRange: NumberRange,
  random: Random,
  createCard?: CardFactory,
): ChoiceItem {
  return {
    prompt: composeSpeech('Ada berapa semuanya?'),
    ...createNumberOptions(count, optionRange, random, createCard),
  };
}

export function createNumeralSlide(countable: Countable, count: number): Slide {
  const group: Visual =
    count <= 5
      ? { kind: 'group', member: countable.member, count, capacity: 5 }
      : createStillGroup(count, { ...countable, capacity: 10 });
  const visual = createComposition(100, 106, [
    createLayer(createNumeral(count), [0, 0, 100, 50]),
    createLayer(group, [0, 50, 100, 56]),
  ]);
  return createSlide(visual, 'Ini angka', count, createTotalSpeech(countable, count));
}

interface OneToOneOptions {
  gift: Card;
  /** The receivers of each item. */
  receiverSets: readonly (readonly Card[])[];
  prompt: string;
  explanation: string;
}

/** One-to-one correspondence: give every receiver exactly one gift. */
export function buildOneToOneDrag(options: OneToOneOptions): ActivityContent {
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
