import type { QuantityDragItem, QuantitySupply } from '@/types/items/drag';
import { getElement } from '@/utils/array';

export interface SupplyState {
  /** Stable tile keys: those in the container in cell order, then the pile from its top. */
  tileKeys: readonly number[];
  placedCount: number;
}

export interface QuantityState {
  supplies: readonly SupplyState[];
  /** A tile has moved since the start, or since the last press of the tick. */
  hasChanged: boolean;
}

export function getFixedCount({ fixedVisual, initialCount = 0 }: QuantitySupply): number {
  return fixedVisual ? initialCount : 0;
}

export function getTotal(item: QuantityDragItem, state: QuantityState): number {
  return item.supplies.reduce(
    (total, { increment = 1 }, index) =>
      total + increment * getElement(state.supplies, index).placedCount,
    0,
  );
}

/** How many tiles of each supply make `expectedTotal`, or `null` if they cannot. */
export function getExpectedCounts(item: QuantityDragItem): number[] | null {
  let remainder = item.supplies.reduce(
    (total, supply) => total - getFixedCount(supply) * (supply.increment ?? 1),
    item.expectedTotal,
  );
  if (remainder < 0) return null;
  const counts = item.supplies.map((supply) => {
    const { tileCount, increment = 1 } = supply;
    const fixedCount = getFixedCount(supply);
    const addedCount = Math.min(tileCount - fixedCount, Math.floor(remainder / increment));
    remainder -= addedCount * increment;
    return fixedCount + addedCount;
  });
  return remainder === 0 ? counts : null;
}
