import type { PictureKey } from '@/data/pictureKeys.generated';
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

interface DragGroup {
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

/** A pile of identical tiles. */
export interface QuantitySupply {
  tile: Card;
  /** All tiles, including those that start in the container. */
  tileCount: number;
  /** What each tile adds to the total: 10 for a bundle, 1 by default. */
  increment?: number;
  /** Tiles that start in the container. */
  initialCount?: number;
  /** Draws the initial tiles, which then cannot be taken out. */
  fixedVisual?: Visual;
}

/** Move tiles into or out of a container, then press the tick. */
export interface QuantityDragItem extends Item {
  variant: 'quantity';
  /** In descending order of `increment`. */
  supplies: readonly QuantitySupply[];
  expectedTotal: number;
  /** The floor of the container. Without it, the container is a frame with one cell per tile. */
  backgroundKey?: PictureKey;
}

export type SlotDragItem = RowDragItem | GroupsDragItem;

export type DragItem = SlotDragItem | QuantityDragItem;
