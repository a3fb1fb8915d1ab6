import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getElement } from './array';

/** Returns an integer from `min` to `max`, both inclusive. */
export type Random = (min: number, max: number) => number;

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return (min, max) => uniformInt(generator, min, max);
}

export function pickElement<T>(elements: readonly T[], random: Random): T {
  return getElement(elements, random(0, elements.length - 1));
}

export function shuffleElements<T>(elements: readonly T[], random: Random): T[] {
  const shuffled: T[] = [];
  for (const element of elements) shuffled.splice(random(0, shuffled.length), 0, element);
  return shuffled;
}

/** Up to `count` of `elements`, without replacement. */
export function pickElements<T>(elements: readonly T[], count: number, random: Random): T[] {
  return shuffleElements(elements, random).slice(0, count);
}
