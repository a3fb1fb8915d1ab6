import type { Point } from '@/types/geometry';
import type { ColoringRegion } from '@/types/items/colour';
import type { ColorId } from '../colors';

const FRAME_BOTTOM_PATH = 'V92Q98 98 92 98H8Q2 98 2 92';

/** The background of a scene. */
export const FRAME_PATH = `M8 2H92Q98 2 98 8${FRAME_BOTTOM_PATH}V8Q2 2 8 2Z`;

export function createRegion(
  id: string,
  sampleColorId: ColorId,
  touchPoint: Point,
  d: string,
): ColoringRegion {
  return { id, sampleColorId, touchPoint, d };
}

/** The part of the frame below `horizonPath`, which runs from its left edge to its right edge. */
export function formatGround(horizonPath: string): string {
  return `${horizonPath}${FRAME_BOTTOM_PATH}Z`;
}

/** `x` and `y` are the left end of the cloud's base. */
export function formatCloud(x: number, y: number): string {
  return `M${x + 2} ${y}c-5-1-4-9 2-8c1-7 12-7 14-1c7-2 9 8 3 9Z`;
}
