import type { ColorId } from '@/data/colors';
import type { Point } from '../geometry';
import type { DrawingVisual } from '../visual';
import type { Item } from './item';

export interface ColourRegion {
  /** A convex outline, in the coordinates of the item's `backdrop`. */
  polygon: readonly Point[];
  /** Set when the region is already painted. */
  givenColorId?: ColorId;
}

/** Paint any `count` of the regions in `regionIndexes`. */
export interface ColourGoal {
  colorId: ColorId;
  regionIndexes: readonly number[];
  count: number;
}

export interface ColourItem extends Item {
  /** Drawn under the regions. */
  backdrop: DrawingVisual;
  regions: readonly ColourRegion[];
  palette: readonly ColorId[];
  goals: readonly ColourGoal[];
}
