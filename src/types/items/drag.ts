import type { Rect } from '../geometry';
import type { CompositionVisual, Visual } from '../visual';
import type { Card, Item } from './item';

/** A picture on which cells have fixed positions, such as a winding line or a table. */
export interface CellDiagram {
  backdrop: CompositionVisual;
  /** One rect per cell, in the coordinates of `backdrop`. */
  cellRects: readonly Rect[];
}

/** Arrange tiles or fill gaps. */
export interface RowDragItem extends Item {
  variant: 'row';
  tiles: readonly Card[];
  /** The given cells, with `null` for each gap. */
  cells: readonly (Visual | null)[];
  /** Every accepted filling, as one tile value per gap. */
  solutions: readonly (readonly string[])[];
  hasSkewer?: boolean;
  /** Replaces the straight line of cells. */
  diagram?: CellDiagram;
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
