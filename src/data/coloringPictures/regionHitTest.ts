import { samplePath } from '@/geometry/path';
import { isInsidePolygon } from '@/geometry/polygon';
import { findNearestIndex, getDistance, type Polyline } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import type { ColoringPicture } from '@/types/items/colour';
import { getElement } from '@/utils/array';
import { LINE_ART_SIZE } from '../lineArt';

// In line art units.
const SAMPLE_SPACING = 3;
const MIN_TOUCH_RADIUS = 7.5;
/** A touch that misses the picture by at most this distance goes to the nearest region. */
const MISS_TOLERANCE = 5;

/** Around its `touchPoint`, even a small region takes the touches within this distance. */
const TOUCH_RADIUS_PX = 22;

export interface RegionHitArea {
  polygons: readonly Polyline[];
  touchPoint: Point;
}

export function createHitAreas({ regions }: ColoringPicture): RegionHitArea[] {
  return regions.map(({ d, touchPoint }) => ({
    touchPoint,
    polygons: d
      .split('Z')
      .slice(0, -1)
      .map((subpath) => samplePath(subpath, SAMPLE_SPACING)),
  }));
}

/** The index of the front region at `point`, or -1. */
export function findVisibleRegionIndex(hitAreas: readonly RegionHitArea[], point: Point): number {
  return hitAreas.findLastIndex(({ polygons }) =>
    polygons.some((polygon) => isInsidePolygon(point, polygon)),
  );
}

/** The index of the region that a finger at `point` selects, or -1. `pictureWidth` is in pixels. */
export function findTouchedRegionIndex(
  hitAreas: readonly RegionHitArea[],
  point: Point,
  pictureWidth: number,
): number {
  const touchRadius = Math.max(MIN_TOUCH_RADIUS, (TOUCH_RADIUS_PX * LINE_ART_SIZE) / pictureWidth);
  const touchPoints = hitAreas.map(({ touchPoint }) => touchPoint);
  const nearestIndex = findNearestIndex(touchPoints, point);
  if (getDistance(getElement(touchPoints, nearestIndex), point) <= touchRadius) return nearestIndex;

  const visibleIndex = findVisibleRegionIndex(hitAreas, point);
  if (visibleIndex >= 0) return visibleIndex;

  const distances = hitAreas.map(({ polygons }) =>
    Math.min(...polygons.flat().map((vertex) => getDistance(vertex, point))),
  );
  const minDistance = Math.min(...distances);
  return minDistance <= MISS_TOLERANCE ? distances.lastIndexOf(minDistance) : -1;
}
