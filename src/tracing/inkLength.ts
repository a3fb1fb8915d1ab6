import {
  getDistance,
  getSegmentDistance,
  interpolatePoint,
  type Polyline,
} from '@/geometry/polyline';
import { getElement } from '@/utils/array';

const MIN_DEAD_BAND_RADIUS = 0.01;
/** The dead band that absorbs independent jitter, as a multiple of its measured roughness. */
const DEAD_BAND_ROUGHNESS_RATIO = 2.5;
/** Rougher ink is a fast zigzag with one event per corner, which must count in full. */
const MAX_JITTER_ROUGHNESS = 0.045;

/**
 * The mean distance of a point from the line between its neighbors. Taking the smaller of two
 * consecutive distances keeps jitter, which affects every point, and drops isolated corners.
 */
function measureRoughness(inkPoints: Polyline): number {
  let total = 0;
  let previousDeviation = 0;
  inkPoints.forEach((point, index) => {
    const previous = inkPoints[index - 1] ?? point;
    const deviation = getSegmentDistance(point, previous, inkPoints[index + 1] ?? point);
    total += Math.min(deviation, previousDeviation);
    previousDeviation = deviation;
  });
  return total / Math.max(1, inkPoints.length - 3);
}

/**
 * The length of the ink without tremor and digitizer jitter. The raw length of jittery ink grows
 * with the number of touch events, so it would classify a slow, careful stroke as a scribble.
 */
export function measureInkLength(inkPoints: Polyline): number {
  const roughness = measureRoughness(inkPoints);
  const jitter = roughness <= MAX_JITTER_ROUGHNESS ? roughness : 0;
  const deadBandRadius = Math.max(MIN_DEAD_BAND_RADIUS, jitter * DEAD_BAND_ROUGHNESS_RATIO);
  let follower = getElement(inkPoints, 0);
  let length = 0;
  for (const point of inkPoints) {
    const distance = getDistance(follower, point);
    if (distance <= deadBandRadius) continue;
    length += distance - deadBandRadius;
    follower = interpolatePoint(point, follower, deadBandRadius / distance);
  }
  return length;
}
