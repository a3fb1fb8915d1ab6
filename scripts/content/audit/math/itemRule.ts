import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import { getElement } from '@/utils/array';

/** Returns the faults of `item`, or `undefined` if the rule does not apply. `text` is its transcript. */
export type ItemRule<RuleItem> = (item: RuleItem, text: string) => string[] | undefined;

/** A fault unless `actual` and `expected` print alike. */
export function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  return String(actual) === String(expected)
    ? []
    : [`${subject} is ${actual}; expected ${expected}`];
}

/** `values`, or `undefined` if any of them could not be read. */
export function requireAll<T>(values: readonly (T | undefined)[]): readonly T[] | undefined {
  return values.every((value) => value !== undefined) ? values : undefined;
}

/** `optionValues` are in the order of `getChoiceOptions`; only the first may equal `expected`. */
export function checkOptions<T>([answer, ...distractors]: readonly T[], expected: T): string[] {
  const faults = compareValues('the answer', answer, expected);
  return faults.length === 0 && distractors.includes(expected)
    ? [`a distractor is also ${expected}`]
    : faults;
}

/** Each left value must fit the right value of its own pair, and no other. */
export function checkPairs<T>(
  { pairs }: MatchItem,
  readCard: (card: Card) => T | undefined,
  isFitting: (left: T, right: T) => boolean = Object.is,
): string[] | undefined {
  const leftValues = requireAll(pairs.map(({ left }) => readCard(left)));
  const rightValues = requireAll(pairs.map(({ right }) => readCard(right)));
  if (!leftValues || !rightValues) return undefined;
  return leftValues.flatMap((left, index) => {
    const right = getElement(rightValues, index);
    if (!isFitting(left, right)) return [`${left} is paired with ${right}`];
    return rightValues.filter((other) => isFitting(left, other)).length > 1
      ? [`${left} fits several cards`]
      : [];
  });
}

/** Each tile must be expected by exactly the groups whose label it fits. */
export function checkSorting<T>(
  { tiles, groups }: GroupsDragItem,
  readCard: (card: Card) => T | undefined,
  isFitting = (value: T, label: Card) => value === readCard(label),
): string[] | undefined {
  return requireAll(tiles.map(readCard))?.flatMap((value, index) =>
    groups
      .filter(
        ({ label, expectedValues }) =>
          isFitting(value, label) !== expectedValues.includes(getElement(tiles, index).value),
      )
      .map(({ label }) => `tile ${value} is sorted wrongly for group "${label.value}"`),
  );
}
