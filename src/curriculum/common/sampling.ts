import { pickElements, type Random } from '@/utils/random';

/** Up to `count` of `candidates`, none of them `answer`. */
export function pickDistractors<T>(
  candidates: readonly T[],
  answer: T,
  count: number,
  random: Random,
): T[] {
  const otherCandidates = candidates.filter((candidate) => candidate !== answer);
  return pickElements(otherCandidates, count, random);
}

/** One window of `size` per element, wrapping around, so that all elements occur equally often. */
export function createWindows<T>(elements: readonly T[], size: number): T[][] {
  return elements.map((_, index) => [...elements, ...elements].slice(index, index + size));
}
