import { shuffleElements, type Random } from '@/utils/random';

/** A random order that is not already the solution, unless every order is. */
export function shuffleUnsolved<T>(
  elements: readonly T[],
  random: Random,
  isSolved: (order: readonly T[]) => boolean,
): T[] {
  const shuffled = shuffleElements(elements, random);
  const rotations = shuffled.map((_, index) => [
    ...shuffled.slice(index),
    ...shuffled.slice(0, index),
  ]);
  return rotations.find((order) => !isSolved(order)) ?? shuffled;
}
