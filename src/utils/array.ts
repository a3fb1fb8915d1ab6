/** Indexed access that throws instead of returning `undefined`. */
export function getElement<T>(elements: readonly T[], index: number): T {
  const element = elements[index];
  if (element === undefined) {
    throw new Error(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}

/** The integers from `start` to `end`, both inclusive. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start + 1 }, (_, index) => start + index);
}

/** The distinct values that occur more than once. */
export function findDuplicates<T>(values: readonly T[]): T[] {
  const seenValues = new Set<T>();
  const duplicates = new Set<T>();
  for (const value of values) (seenValues.has(value) ? duplicates : seenValues).add(value);
  return [...duplicates];
}

export function getCyclicElement<T>(elements: readonly T[], index: number): T {
  return getElement(elements, index % elements.length);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
