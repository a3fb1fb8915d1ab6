import { colors } from '@/theme/tokens';
import type { Visual } from '@/types/visual';
import { getWordPicture } from '../../common/cards';
import { buildMatch, MATCH_PROMPTS } from '../../common/matching';
import { buildResultMatch } from '../../common/math/builders/arithmetic';
import { createMissingPartItem } from '../../common/math/builders/bonds';
import { createFrameFillItem } from '../../common/math/builders/containers';
import { mapWithCountables } from '../../common/math/builders/countables';
import { createCountItem, createTotalQuestion } from '../../common/math/builders/counting';
import {
  createFrameNumber,
  createNumeralCard,
  createSilentCard,
} from '../../common/math/builders/numberCards';
import {
  buildPictureChoice,
  buildQuantityChoice,
  buildSpokenNumeralChoice,
  createDigitItem,
} from '../../common/math/builders/numerals';
import {
  createBundlingSlide,
  createStickBuildItem,
  createStickCountItem,
  createTeenSlide,
  createTeenSpeech,
} from '../../common/math/builders/placeValue';
import { createNumberBond } from '../../common/math/numberBonds';
import { BLUE_COUNTER, createNumeral, RED_COUNTER } from '../../common/math/parts';
import { BUNDLE, createSticks } from '../../common/math/sticks';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createText,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const LOW_TEENS = [11, 12, 13, 14, 15];
const HIGH_TEENS = [16, 17, 18, 19, 20];

function createTeenSticks(value: number): Visual {
  return createSticks(value, 20);
}

function createNumberBadge(value: number, counter: Visual): Visual {
  const numeral = { ...createText(String(value)), color: colors.textOnAction };
  return createComposition(100, 100, [
    createLayer(counter, [0, 0, 100, 100]),
    createLayer(numeral, [16, 16, 68, 68]),
  ]);
}

export const UP_TO_FIFTEEN: UnitDefinition = {
  slug: 'to-fifteen',
  titleId: 'Sebelas sampai Lima Belas',
  tier: 'core',
  skillIds: ['teen-numbers'],
  thumbnail: createNumberBadge(15, BLUE_COUNTER),
  homeIdea:
    'Ikat sepuluh sedotan dengan karet. Letakkan satu sampai lima sedotan di sebelahnya, lalu hitung mulai dari ikatan: “Sepuluh, sebelas, dua belas.”',
  activities: {
    build: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BLUE_COUNTER),
      introduction: LOW_TEENS.map(createTeenSlide),
      items: LOW_TEENS.map((value) => createFrameFillItem(10, value, 20)),
    }),
    count: (random) => ({
      type: 'count',
      thumbnail: BUNDLE,
      introduction: [createBundlingSlide()],
      items: LOW_TEENS.map((value) =>
        createStickCountItem(
          value,
          createTotalQuestion(value, [10, 15], random),
          createTeenSpeech(value),
        ),
      ),
    }),
    frames: (random) =>
      buildQuantityChoice(
        {
          values: LOW_TEENS,
          optionRange: [10, 15],
          createVisual: createFrameNumber,
          createExplanation: createTeenSpeech,
        },
        random,
      ),
    numerals: (random) => buildSpokenNumeralChoice(LOW_TEENS, random),
    match: (random) =>
      buildMatch(MATCH_PROMPTS.numeral, LOW_TEENS, random, (value) => ({
        left: createSilentCard(value, createSticks(value, 15)),
        right: createNumeralCard(value),
      })),
    bonds: (random) => ({
      type: 'choice',
      thumbnail: createNumberBond(13, 10, null),
      items: LOW_TEENS.map((value) => createMissingPartItem([10, value - 10], random)),
    }),
  },
};

export const UP_TO_TWENTY: UnitDefinition = {
  slug: 'to-twenty',
  titleId: 'Sampai Dua Puluh',
  tier: 'core',
  skillIds: ['teen-numbers'],
  thumbnail: createNumberBadge(20, RED_COUNTER),
  homeIdea:
    'Hitung sepuluh jari tangan anak, lalu lanjutkan ke jari kakinya sampai dua puluh. Tanyakan: untuk tujuh belas, perlu berapa jari kaki?',
  activities: {
    count: (random) => ({
      type: 'count',
      thumbnail: getWordPicture('telur'),
      introduction: HIGH_TEENS.map(createTeenSlide),
      // Each item takes up to twenty taps, and the gesture is familiar.
      itemCount: 3,
      skipsExample: true,
      items: mapWithCountables(HIGH_TEENS, ['telur', 'jeruk', 'donat'], (value, countable) => ({
        ...createCountItem(countable, value, 'rows'),
        question: createTotalQuestion(value, [15, 20], random),
      })),
    }),
    sticks: (random) =>
      buildQuantityChoice(
        {
          values: HIGH_TEENS,
          optionRange: [15, 20],
          createVisual: createTeenSticks,
          createExplanation: createTeenSpeech,
        },
        random,
      ),
    build: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(BUNDLE),
      items: HIGH_TEENS.map((value) => createStickBuildItem(value, 3, createTeenSpeech(value))),
    }),
    'find-frames': (random) =>
      buildPictureChoice(
        {
          values: HIGH_TEENS,
          optionRange: [15, 20],
          createVisual: createFrameNumber,
          createExplanation: createTeenSpeech,
        },
        random,
      ),
    digits: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createNumeral(17)),
      items: HIGH_TEENS.map((value) =>
        createDigitItem(value, createFrameNumber(value), value === 20 ? 1 : 2),
      ),
    }),
    match: (random) =>
      buildResultMatch(
        HIGH_TEENS.map((value) => [10, '+', value - 10]),
        random,
      ),
  },
};
