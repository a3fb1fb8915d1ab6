import {
  getDistance,
  getSegmentDistance,
  interpolatePoint,
  type Polyline,
} from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';

/** A template point is covered when an ink segment passes within this distance. */
export const COVERAGE_RADIUS = 0.08;
/** The ink must start, stay and end within this distance of its position on the template. */
export const CORRIDOR_RADIUS = 0.12;

interface TemplateMatch {
  isInCorridor: boolean;
  /** The farthest template index that the last ink point inside the corridor can match. */
  reachedIndex: number;
  /** By template index. */
  isCovered: readonly boolean[];
}

/**
 * Matches the ink to the template in order. It keeps the range of template indexes that the
 * current ink point can match; the range never moves backwards and never skips an index, so a
 * closed or retraced stroke cannot be cut short. Linear in the size of `inkPoints`.
 */
export function followTemplate(
  samples: Polyline,
  sampleSpacing: number,
  inkPoints: Polyline,
): TemplateMatch {
  const isCovered = samples.map(() => false);
  let minIndex = 0;
  let maxIndex = 0;

  function isWithinCorridor(point: Point, index: number): boolean {
    const sample = samples[index];
    return sample !== undefined && getDistance(sample, point) <= CORRIDOR_RADIUS;
  }

  function advanceRange(point: Point): boolean {
    while (!isWithinCorridor(point, minIndex)) if (minIndex++ > maxIndex) return false;
    maxIndex++;
    while (!isWithinCorridor(point, maxIndex)) maxIndex--;
    while (isWithinCorridor(point, maxIndex + 1)) maxIndex++;
    return true;
  }

  let from = getElement(inkPoints, 0);
  for (const to of inkPoints) {
    const stepCount = Math.max(1, Math.ceil(getDistance(from, to) / sampleSpacing));
    for (let step = 1; step <= stepCount; step++) {
      if (!advanceRange(interpolatePoint(from, to, step / stepCount))) {
        return { isInCorridor: false, reachedIndex: maxIndex, isCovered };
      }
      for (let index = minIndex; index <= maxIndex; index++) {
        isCovered[index] ||=
          getSegmentDistance(getElement(samples, index), from, to) <= COVERAGE_RADIUS;
      }
    }
    from = to;
  }
  return { isInCorridor: true, reachedIndex: maxIndex, isCovered };
}
