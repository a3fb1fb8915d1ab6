import type { ActivityContent } from '@/types/activity';
import { createRange, getCyclicElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createQuantityCard, getWordPicture } from '../../common/cards';
import { buildMatch, MATCH_PROMPTS } from '../../common/matching';
import { getCountable } from '../../common/math/builders/countables';
import {
  createCountItem,
  createNumeralSlide,
  createTotalClip,
  createTotalQuestion,
} from '../../common/math/builders/counting';
import { createNumeralCard } from '../../common/math/builders/numberCards';
import { buildFingerChoice, buildSpokenNumeralChoice } from '../../common/math/builders/numerals';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const COUNTS = [1, 2, 3, 4, 5];
const FRUITS = ['apel', 'jeruk', 'mangga'];

/** Introduces `newNumerals`, then counts up to the largest of them. */
function buildFruitCount(noun: string, newNumerals: number[], random: Random): ActivityContent {
  const maxCount = Math.max(...newNumerals);
  return {
    type: 'count',
    thumbnail: createQuantityCard(getWordPicture(noun), maxCount, maxCount).visual,
    introduction: newNumerals.map((count) => createNumeralSlide(getCountable(noun), count)),
    items: FRUITS.flatMap((fruit) =>
      createRange(maxCount - 3, maxCount).map((count) => ({
        ...createCountItem(getCountable(fruit), count, fruit === noun ? 'rows' : 'scattered'),
        question: createTotalQuestion(count, [1, maxCount], random),
      })),
    ),
  };
}

export const UP_TO_FIVE: UnitDefinition = {
  slug: 'to-five',
  titleId: 'Sampai Lima',
  tier: 'free',
  skillIds: ['cardinality', 'numeral-recognition'],
  thumbnail: createPicture('fingers_5'),
  homeIdea:
    'Letakkan satu sampai lima buah jeruk di meja. Minta anak menghitungnya, lalu menunjukkan jumlah yang sama dengan jari.',
  activities: {
    four: (random) => buildFruitCount('apel', [1, 2, 3, 4], random),
    five: (random) => buildFruitCount('jeruk', [4, 5], random),
    fingers: buildFingerChoice,
    numerals: (random) => buildSpokenNumeralChoice(COUNTS, random),
    match: (random) =>
      buildMatch(MATCH_PROMPTS.numeral, COUNTS, random, (count, itemIndex) => ({
        left: createQuantityCard(getWordPicture(getCyclicElement(FRUITS, itemIndex)), count, 5),
        right: createNumeralCard(count),
      })),
    review: (random) => ({
      type: 'choice',
      thumbnail: createQuantityCard(getWordPicture('mangga'), 3, 3).visual,
      items: FRUITS.map(getCountable).flatMap((fruit) =>
        COUNTS.map((count) => ({
          ...createTotalQuestion(count, [1, 5], random),
          stimulus: createQuantityCard(fruit.member, count, 5).visual,
          explanation: [createTotalClip(fruit, count)],
        })),
      ),
    }),
  },
};
