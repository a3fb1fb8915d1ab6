import type { ColorId } from '@/data/colors';
import { createLineClip } from '@/data/narration/clips';
import type { Card, Slide } from '@/types/items/item';
import { createRange } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  createExtremeItems,
  createLengthSeries,
  createRankMatchItem,
  createSeriationItem,
} from '../builders/seriation';
import { createLineup, createLongObject, type LongObjectId } from '../visuals/lengths';

const THREE_RANKS = [0, 2, 4];
const FOUR_RANKS = [0, 1, 3, 4];
const GIVEN_INDEX_PAIRS = [
  [0, 4],
  [0, 2],
  [1, 3],
  [2, 4],
  [0, 3],
  [1, 4],
];
/** Each entry holds an object, its color and two rank orders that are not sorted. */
const LINEUPS = [
  ['candle', 'red', [0, 3, 1, 2, 4], [2, 0, 4, 1, 3]],
  ['flower', 'pink', [0, 1, 4, 2, 3], [3, 1, 2, 0, 4]],
  ['ladder', 'blue', [2, 1, 0, 3, 4], [0, 4, 2, 3, 1]],
  ['candle', 'purple', [0, 2, 4, 3, 1], [1, 3, 0, 2, 4]],
  ['flower', 'orange', [0, 3, 2, 1, 4], [4, 0, 1, 2, 3]],
  ['ladder', 'red', [1, 2, 3, 4, 0], [0, 1, 4, 3, 2]],
] as const;

function createLengthSlide(objectId: LongObjectId, random: Random): Slide {
  const series = createLengthSeries(objectId, random, THREE_RANKS);
  return {
    visual: createLineup(
      objectId,
      series.map((card) => card.visual),
    ),
    speech: [createLineClip('Lihat, ukurannya berbeda.'), ...series.flatMap((card) => card.speech)],
  };
}

function createLineupCard(
  objectId: LongObjectId,
  colorId: ColorId,
  ranks: readonly number[],
  line: string,
): Card {
  const objects = ranks.map((rank) => createLongObject(objectId, rank, colorId));
  return {
    value: line,
    visual: createLineup(objectId, objects),
    speech: [createLineClip(line)],
    isSilent: true,
  };
}

export const SHORT_TO_LONG: UnitDefinition = {
  slug: 'lengths',
  titleId: 'Pendek ke Panjang',
  tier: 'core',
  skillIds: ['seriation'],
  thumbnail: createPicture('xilofon'),
  homeIdea:
    'Potong lima sedotan dengan panjang berbeda. Minta anak meratakan ujungnya di tepi meja dan mengurutkannya. Ambil satu, lalu minta ia menyisipkannya kembali.',
  activities: {
    extremes: (random) => ({
      type: 'choice',
      thumbnail: createPicture('pensil'),
      introduction: [createLengthSlide('pencil', random)],
      items: (['pencil', 'worm'] as const).flatMap((objectId) =>
        [THREE_RANKS, FOUR_RANKS].flatMap((ranks) =>
          createExtremeItems(createLengthSeries(objectId, random, ranks), 'length'),
        ),
      ),
    }),
    pencils: (random) => ({
      type: 'sequence',
      thumbnail: createLengthSlide('pencil', random).visual,
      items: GIVEN_INDEX_PAIRS.map((givenIndexes) =>
        createSeriationItem(
          createLengthSeries('pencil', random),
          'length',
          'increasing',
          givenIndexes,
        ),
      ),
    }),
    heights: (random) => ({
      type: 'match',
      thumbnail: createLengthSlide('flower', random).visual,
      introduction: [createLengthSlide('flower', random)],
      items: (['flower', 'ladder', 'candle'] as const).flatMap((leftId, _, objectIds) =>
        objectIds
          .filter((rightId) => rightId !== leftId)
          .map((rightId) =>
            createRankMatchItem(
              'Tarik garis ke benda yang sama tinggi.',
              createLengthSeries(leftId, random, THREE_RANKS),
              createLengthSeries(rightId, random, THREE_RANKS),
            ),
          ),
      ),
    }),
    sorted: (random) => ({
      type: 'choice',
      thumbnail: createLengthSlide('ladder', random).visual,
      items: LINEUPS.map(([objectId, colorId, ...unsortedOrders]) => ({
        prompt: [createLineClip('Mana yang sudah urut dari pendek ke tinggi?')],
        answer: createLineupCard(objectId, colorId, createRange(0, 4), 'Ini sudah urut.'),
        distractors: unsortedOrders.map((ranks) =>
          createLineupCard(objectId, colorId, ranks, 'Ini belum urut.'),
        ),
      })),
    }),
    candles: (random) => ({
      type: 'sequence',
      thumbnail: createLengthSlide('candle', random).visual,
      itemCount: 4,
      items: LINEUPS.map(([objectId]) => ({
        ...createSeriationItem(createLengthSeries(objectId, random), 'height', 'increasing'),
        topic: objectId,
      })),
    }),
    worms: (random) => ({
      type: 'sequence',
      thumbnail: createLengthSlide('worm', random).visual,
      itemCount: 4,
      items: (['increasing', 'decreasing'] as const).flatMap((sizeTrend) =>
        createRange(1, 3).map(() => ({
          ...createSeriationItem(createLengthSeries('worm', random), 'length', sizeTrend),
          topic: sizeTrend,
        })),
      ),
    }),
  },
};
