import type { ColorId } from '@/data/colors';
import { createLineClip } from '@/data/narration/clips';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import type { OrderingItem } from '@/types/items/sequence';
import { createRange, getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import { createNamedCard, getWordPicture } from '../../common/cards';
import {
  createLongObject,
  LONG_OBJECTS,
  MAX_LENGTH_RANK,
  type LongObjectId,
} from '../visuals/lengths';

export const SIZE_NAMES = ['kecil', 'sedang', 'besar'];
const SIZE_SCALES = [0.42, 0.68, 1];
const LENGTH_NAMES = {
  length: ['paling pendek', 'pendek', 'sedang', 'panjang', 'paling panjang'],
  height: ['paling pendek', 'pendek', 'sedang', 'tinggi', 'paling tinggi'],
};
const OBJECT_COLOR_IDS: readonly ColorId[] = ['red', 'blue', 'orange', 'purple', 'pink'];

/** The adjectives for the two ends of each dimension. */
const EXTREMES = {
  size: ['kecil', 'besar'],
  length: ['pendek', 'panjang'],
  height: ['pendek', 'tinggi'],
} as const;

type Dimension = keyof typeof EXTREMES;

/** Three sizes, ascending. They are silent, because a name would give the order away. */
export function createSizeSeries(word: string): Card[] {
  return SIZE_SCALES.map((scale, rank) => ({
    ...createNamedCard(getElement(SIZE_NAMES, rank), { ...getWordPicture(word), scale }),
    isSilent: true,
  }));
}

/** Ascending, in random colors, so that color does not reveal length. */
export function createLengthSeries(
  objectId: LongObjectId,
  random: Random,
  ranks: readonly number[] = createRange(0, MAX_LENGTH_RANK),
): Card[] {
  const colorIds = shuffleElements(OBJECT_COLOR_IDS, random);
  const names = LENGTH_NAMES[LONG_OBJECTS[objectId].dimension];
  return ranks.map((rank) => ({
    ...createNamedCard(
      getElement(names, rank),
      createLongObject(objectId, rank, getElement(colorIds, rank)),
    ),
    isSilent: true,
  }));
}

/** One question for each end of the ascending `series`. */
export function createExtremeItems(series: readonly Card[], dimension: Dimension): ChoiceItem[] {
  return EXTREMES[dimension].map((adjective, endIndex) => {
    const answer = getElement(series, endIndex * (series.length - 1));
    return {
      topic: adjective,
      prompt: [createLineClip(`Mana yang paling ${adjective}?`)],
      answer,
      distractors: series.filter((card) => card !== answer),
    };
  });
}

/** `series` is ascending; `givenIndexes` refer to the order that is asked for. */
export function createSeriationItem(
  series: readonly Card[],
  dimension: Dimension,
  sizeTrend: NonNullable<OrderingItem['sizeTrend']>,
  givenIndexes?: readonly number[],
): OrderingItem {
  const applyTrend = <T>(elements: readonly T[]) =>
    sizeTrend === 'increasing' ? elements : [...elements].reverse();
  const [first, last] = applyTrend(EXTREMES[dimension]);
  return {
    variant: 'ordering',
    prompt: [createLineClip(`Urutkan dari yang paling ${first} sampai yang paling ${last}.`)],
    cards: applyTrend(series),
    sizeTrend,
    givenIndexes,
  };
}

/** Pairs the cards of two ascending series by rank. */
export function createRankMatchItem(
  line: string,
  leftSeries: readonly Card[],
  rightSeries: readonly Card[],
): MatchItem {
  return {
    prompt: [createLineClip(line)],
    pairs: leftSeries.map((left, rank) => ({ left, right: getElement(rightSeries, rank) })),
  };
}
