import type { Visual } from '../visual';
import type { Card, Item } from './item';

/** Arrange tiles or fill gaps. */
export interface RowDragItem extends Item {
  variant: 'row';
  tiles: readonly Card[];
  /** The given cells, with `null` for each gap. */
  cells: readonly (Visual | null)[];
  /** Every accepted filling, as one tile value per gap. */
  solutions: readonly (readonly string[])[];
  hasSkewer?: boolean;
}

export interface DragGroup {
  label: Card;
  /** One tile value for each tile that belongs in the group. */
  expectedValues: readonly string[];
}

/** Sort tiles into groups, or give one to each. */
export interface GroupsDragItem extends Item {
  variant: 'groups';
  tiles: readonly Card[];
  groups: readonly DragGroup[];
}

export type DragItem = RowDragItem | GroupsDragItem;
