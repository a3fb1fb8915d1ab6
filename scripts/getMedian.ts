import { getElement } from '@/utils/array';

export function getMedian(values: number[]): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return getElement(sortedValues, Math.floor(values.length / 2));
}
