import type { Card } from '@/types/items/item';

export interface DragState {
  /** The item's tiles in tray order. */
  tiles: readonly Card[];
  /** The indexes of the tiles in each slot. A slot is a gap of a row, or a group. */
  slots: readonly (readonly number[])[];
}

export function getTileId(tileIndex: number): string {
  return `drag-tile-${tileIndex}`;
}

export function getSlotId(slotIndex: number): string {
  return `drag-slot-${slotIndex}`;
}

export function isTilePlaced(state: DragState, tileIndex: number): boolean {
  return state.slots.some((tileIndexes) => tileIndexes.includes(tileIndex));
}
