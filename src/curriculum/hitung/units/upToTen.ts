import type { ActivityContent } from '@/types/activity';
import type { CountItem } from '@/types/items/count';
import type { Slide } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { getWordPicture } from '../../common/cards';
import { buildMatch } from '../../common/matching';
import { getCountable } from '../../common/math/builders/countables';
import {
  createCountItem,
  createNumeralSlide,
  createTotalQuestion,
} from '../../common/math/builders/counting';
import {
  createFingers,
  createNumeralCard,
  createSilentCard,
} from '../../common/math/builders/numberCards';
import { buildPictureChoice, buildSpokenNumeralChoice } from '../../common/math/builders/numerals';
import { createStillGroup } from '../../common/math/changingGroups';
import type { UnitDefinition } from '../../unitDefinition';

const COUNTS = [6, 7, 8, 9, 10];

function buildCount(
  nouns: readonly string[],
  counts: readonly number[],
  arrangement: CountItem['arrangement'],
  random: Random,
): ActivityContent<'count'> {
  return {
    type: 'count',
    thumbnail: getWordPicture(getElement(nouns, 0)),
    items: nouns.map(getCountable).flatMap((countable) =>
      counts.map((count) => ({
        ...createCountItem(countable, count, arrangement),
        question: createTotalQuestion(count, [4, Math.max(...counts)], random),
      })),
    ),
  };
}

function createNumeralSlides(noun: string, counts: readonly number[]): Slide[] {
  return counts.map((count) => createNumeralSlide(getCountable(noun), count));
}

export const UP_TO_TEN: UnitDefinition = {
  slug: 'to-ten',
  titleId: 'Sampai Sepuluh',
  tier: 'core',
  skillIds: ['counting-to-ten'],
  thumbnail: createFingers(10),
  homeIdea:
    'Saat menjemur, minta anak menghitung enam sampai sepuluh jepit jemuran yang berjajar. Acak letaknya, lalu hitung lagi: apakah banyaknya tetap sama?',
  activities: {
    eight: (random) => ({
      ...buildCount(['bebek', 'ayam'], [6, 7, 8], 'rows', random),
      introduction: createNumeralSlides('bebek', [6, 7, 8]),
    }),
    ten: (random) => ({
      ...buildCount(['telur', 'jeruk'], [8, 9, 10], 'rows', random),
      introduction: createNumeralSlides('telur', [9, 10]),
    }),
    numerals: (random) => buildSpokenNumeralChoice(COUNTS, random),
    fingers: (random) =>
      buildMatch('Hitung jarinya. Tarik garis ke angka yang cocok.', COUNTS, random, (count) => ({
        left: createSilentCard(count, createFingers(count)),
        right: createNumeralCard(count),
      })),
    scattered: (random) => buildCount(['ikan', 'ayam'], COUNTS, 'scattered', random),
    groups: (random) => {
      const setting = { ...getCountable('stroberi'), capacity: 10 };
      return buildPictureChoice(
        {
          values: COUNTS,
          optionRange: [5, 10],
          createVisual: (count) => createStillGroup(count, setting),
        },
        random,
      );
    },
  },
};
