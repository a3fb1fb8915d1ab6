import type { ColorId } from '@/data/colors';
import type { RegionColors } from '../attempt';
import type { Point } from '../geometry';
import type { DrawingPath, DrawingVisual } from '../visual';
import type { Item } from './item';

interface ColourRegion {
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

/** Directed coloring: the prompt says what to paint. */
export interface ColourItem extends Item {
  variant?: 'directed';
  /** Drawn under the regions. */
  backdrop: DrawingVisual;
  regions: readonly ColourRegion[];
  palette: readonly ColorId[];
  goals: readonly ColourGoal[];
}

export interface ColoringRegion {
  /** Stored colorings refer to it: never rename a released one. */
  id: string;
  /** SVG path data. Each subpath starts with `M` and ends with `Z`, and none is a hole. */
  d: string;
  /** The center of the region's widest visible part. */
  touchPoint: Point;
  /** The region's color in thumbnails. */
  sampleColorId: ColorId;
}

/** A coloring page in the line art square. */
export interface ColoringPicture {
  /** Part of stored ids: never rename a released one. */
  slug: string;
  /** The Indonesian word for what it shows. */
  name: string;
  /** Back to front. */
  regions: readonly ColoringRegion[];
  /** Black-and-white parts over the regions, which take no color. */
  details: readonly DrawingPath[];
}

/** Any region may take any color, so the item has no answer. */
export interface FreeColourItem extends Item {
  variant: 'free';
  picture: ColoringPicture;
  /** The child's stored draft. */
  initialColors?: RegionColors;
}
