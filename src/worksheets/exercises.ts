import type { Art, BodyOfKind } from '@/types/worksheets';
import { createRange, getCyclicElement, getElement } from '@/utils/array';
import { createRandom, shuffleElements, type Random } from '@/utils/random';

export const COUNT_GROUP_COUNT = 6;
export const MATCH_PAIR_COUNT = 5;

export interface PictureGroup {
  art: Art;
  count: number;
  /** Groups of equal capacity draw their pictures at one size, so size does not reveal `count`. */
  capacity: number;
}

export type MatchCard = { text: string } | { shadow: Art } | PictureGroup;
export type MatchBody = BodyOfKind<'matchWords' | 'matchShadows' | 'matchLetters' | 'matchCounts'>;

/** `count` elements in random order. One repeats only after all have been used. */
function sampleElements<T>(elements: readonly T[], count: number, random: Random): T[] {
  const shuffled = shuffleElements(elements, random);
  return createRange(0, count - 1).map((index) => getCyclicElement(shuffled, index));
}

function sampleGroups(
  pictures: readonly Art[],
  counts: readonly number[],
  groupCount: number,
  random: Random,
): PictureGroup[] {
  const sampledPictures = sampleElements(pictures, groupCount, random);
  return sampleElements(counts, groupCount, random).map((count, index) => ({
    art: getElement(sampledPictures, index),
    count,
    capacity: Math.max(...counts),
  }));
}

export function createCountGroups({
  pictures,
  minCount,
  maxCount,
  seed,
}: BodyOfKind<'count'>): PictureGroup[] {
  return sampleGroups(
    pictures,
    createRange(minCount, maxCount),
    COUNT_GROUP_COUNT,
    createRandom(seed),
  );
}

function samplePairs(body: MatchBody, random: Random): [MatchCard, MatchCard][] {
  switch (body.kind) {
    case 'matchLetters':
      return sampleElements([...body.letters], MATCH_PAIR_COUNT, random).map((text) => [
        { text: text.toUpperCase() },
        { text },
      ]);
    case 'matchCounts':
      return sampleGroups(
        body.pictures,
        createRange(1, body.maxCount),
        MATCH_PAIR_COUNT,
        random,
      ).map((group) => [group, { text: String(group.count) }]);
    default:
      return sampleElements(body.entries, MATCH_PAIR_COUNT, random).map(({ word, art }) => [
        { art, count: 1, capacity: 1 },
        body.kind === 'matchWords' ? { text: word } : { shadow: art },
      ]);
  }
}

/** The left and right card of each row. No card is in the same row as its partner. */
export function createMatchRows(body: MatchBody): [MatchCard, MatchCard][] {
  const random = createRandom(body.seed);
  const pairs = samplePairs(body, random);
  for (;;) {
    const shuffledPairs = shuffleElements(pairs, random);
    if (shuffledPairs.every((pair, index) => pair !== pairs[index])) {
      return pairs.map(([leftCard], index) => [leftCard, getElement(shuffledPairs, index)[1]]);
    }
  }
}
