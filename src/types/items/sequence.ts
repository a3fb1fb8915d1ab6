import type { PictureKey } from '@/data/pictureKeys.generated';
import type { Point } from '../geometry';
import type { Card, Item } from './item';

/** Put three to five cards in order. */
export interface OrderingItem extends Item {
  variant: 'ordering';
  /** In the right order, from first to last. */
  cards: readonly Card[];
  /** Indexes into `cards` of those that start in their slots. */
  givenIndexes?: readonly number[];
  /** Set when the order is by drawn size: all cards share one scale, and the gaps show the trend. */
  sizeTrend?: 'increasing' | 'decreasing';
}

/** Relative to the screen, not to the robot. */
export type Direction = 'left' | 'up' | 'down' | 'right';

/** A cell is `[column, row]`, counted from the top left. */
export interface ProgramGrid {
  columnCount: number;
  rowCount: number;
  startCell: Point;
  goalCell: Point;
  obstacleCells: readonly Point[];
  terrain: 'grass' | 'sand' | 'moon';
  goalKey: PictureKey;
  obstacleKey: PictureKey;
}

/** Arrange arrows that walk the robot to the goal. Every route that fits the slots is accepted. */
export interface ProgramItem extends Item {
  variant: 'program';
  grid: ProgramGrid;
  /** One element per slot, `null` for an empty one. Arrows here are a faulty program to repair. */
  initialProgram: readonly (Direction | null)[];
}

export type SequenceItem = OrderingItem | ProgramItem;
