import type { ChoiceItem } from '@/types/items/choice';
import { createRange, getElement } from '@/utils/array';
import { createTotalQuestion } from '../../common/math/builders/counting';
import { addNumeral, createNumeralCard } from '../../common/math/builders/numberCards';
import { createDigitItem } from '../../common/math/builders/numerals';
import {
  createBundlingSlide,
  createPlaceValueSlide,
  createPlaceValueSpeech,
  createStickBuildItem,
  createStickCountItem,
} from '../../common/math/builders/placeValue';
import { createNumeral } from '../../common/math/parts';
import { BUNDLE, createSticks, STICK } from '../../common/math/sticks';
import { composeSpeech, createSlide } from '../../common/speech';
import { createComposition, createLayer, createMoveThumbnail } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const MIXED_VALUES = [14, 21, 23, 32, 34, 41, 43];

/** The distractors are the usual errors: swapped digits, and each bundle counted as one. */
function createMixedQuestion(value: number): ChoiceItem {
  const [tens, ones] = [Math.floor(value / 10), value % 10];
  return {
    prompt: composeSpeech('Ada berapa semuanya?'),
    explanation: createPlaceValueSpeech(value),
    answer: createNumeralCard(value),
    distractors: [ones * 10 + tens, tens + ones].map(createNumeralCard),
  };
}

export const TENS_AND_ONES: UnitDefinition = {
  slug: 'tens-ones',
  titleId: 'Puluhan dan Satuan',
  tier: 'core',
  skillIds: ['place-value'],
  thumbnail: createComposition(100, 100, [
    createLayer(BUNDLE, [0, 14, 36, 72]),
    createLayer(BUNDLE, [42, 14, 36, 72]),
    createLayer(STICK, [84, 14, 15, 72]),
  ]),
  homeIdea:
    'Ambil segenggam lidi atau stik es krim dan ikat setiap sepuluh batang. Hitung ikatan dan sisanya, lalu tulis bilangannya: 3 ikat dan 4 batang ditulis 34.',
  activities: {
    tens: (random) => ({
      type: 'count',
      thumbnail: BUNDLE,
      introduction: [
        createBundlingSlide(),
        ...[10, 20, 30, 40, 50].map((value) => createPlaceValueSlide(value, 50)),
      ],
      items: createRange(1, 5).map((tens) =>
        createStickCountItem(
          tens * 10,
          createTotalQuestion(tens, [1, 5], random, (option) => createNumeralCard(option * 10)),
          createPlaceValueSpeech(tens * 10),
        ),
      ),
    }),
    count: () => ({
      type: 'count',
      thumbnail: createSticks(23, 50),
      introduction: [
        createSlide(
          createSticks(23, 50),
          'Yang diikat disebut puluhan. Yang lepas disebut satuan.',
        ),
        createPlaceValueSlide(23, 50),
      ],
      items: MIXED_VALUES.map((value) =>
        createStickCountItem(value, createMixedQuestion(value), createPlaceValueSpeech(value)),
      ),
    }),
    build: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BUNDLE),
      items: [13, 22, 25, 31, 36, 40, 44].map((value) =>
        createStickBuildItem(value, 5, createPlaceValueSpeech(value)),
      ),
    }),
    read: () => ({
      type: 'choice',
      thumbnail: createSticks(34, 50),
      items: MIXED_VALUES.map((value) => ({
        ...createMixedQuestion(value),
        stimulus: createSticks(value, 50),
      })),
    }),
    places: () => ({
      type: 'choice',
      thumbnail: createNumeral(42),
      items: [17, 25, 28, 31, 36, 42].flatMap((value) => {
        const digits = [Math.floor(value / 10), value % 10];
        return ['puluhan', 'satuan'].map((placeName, digitIndex) => ({
          topic: placeName,
          prompt: composeSpeech(value, `Ada berapa ${placeName}nya?`),
          explanation: createPlaceValueSpeech(value),
          stimulus: addNumeral(createSticks(value, 50), value),
          answer: createNumeralCard(getElement(digits, digitIndex)),
          distractors: [
            getElement(digits, 1 - digitIndex),
            getElement(digits, 0) + getElement(digits, 1),
          ].map(createNumeralCard),
        }));
      }),
    }),
    digits: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createNumeral(35)),
      items: [24, 27, 30, 35, 42, 46, 50].map((value) =>
        createDigitItem(value, createSticks(value, 50), 1),
      ),
    }),
  },
};
