import type { SlotDragItem } from '@/types/items/drag';
import { getElement } from '@/utils/array';
import type { DragState } from './dragState';

/** The tile values that each slot holds. */
type SlotValues = readonly (readonly string[])[];

export function getSolutions(item: SlotDragItem): SlotValues[] {
  return item.variant === 'row'
    ? item.solutions.map((values) => values.map((value) => [value]))
    : [item.groups.map((group) => group.expectedValues)];
}

/** `values` without one occurrence of each of `removedValues`, or `null` if one is absent. */
export function subtractValues(
  values: readonly string[],
  removedValues: readonly string[],
): string[] | null {
  const remainingValues = [...values];
  for (const value of removedValues) {
    const index = remainingValues.indexOf(value);
    if (index < 0) return null;
    remainingValues.splice(index, 1);
  }
  return remainingValues;
}

/** What each slot still lacks, for every solution that agrees with the tiles placed so far. */
export function getOpenSolutions(item: SlotDragItem, state: DragState): SlotValues[] {
  const placedValues = state.slots.map((tileIndexes) =>
    tileIndexes.map((tileIndex) => getElement(state.tiles, tileIndex).value),
  );
  return getSolutions(item)
    .map((solution) =>
      solution.map((values, index) => subtractValues(values, getElement(placedValues, index))),
    )
    .filter((solution) => solution.every((values) => values !== null));
}
