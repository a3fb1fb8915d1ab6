import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';

export type Polyline = readonly Point[];

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getAngle(from: Point, to: Point): number {
  'worklet';
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function getEndPoint(polyline: Polyline): Point {
  return getElement(polyline, polyline.length - 1);
}

export function measurePolyline(polyline: Polyline): number {
  let length = 0;
  let previous: Point | undefined;
  for (const point of polyline) {
    if (previous) length += getDistance(previous, point);
    previous = point;
  }
  return length;
}

/** Points at equal arc-length intervals of at most `maxSpacing`, both ends included. */
export function resamplePolyline(polyline: Polyline, maxSpacing: number): Point[] {
  const length = measurePolyline(polyline);
  const intervalCount = Math.ceil(length / maxSpacing);
  const spacing = length / intervalCount;
  let previous = getElement(polyline, 0);
  let previousOffset = 0;
  const samples = [previous];
  for (const point of polyline) {
    const segmentLength = getDistance(previous, point);
    while (samples.length < intervalCount) {
      const offset = samples.length * spacing - previousOffset;
      if (offset > segmentLength) break;
      samples.push(interpolatePoint(previous, point, offset / segmentLength));
    }
    previous = point;
    previousOffset += segmentLength;
  }
  samples.push(previous);
  return samples;
}

/** The index of the vertex of `polyline` nearest to `point`; the last one on a tie. */
export function findNearestIndex(polyline: Polyline, point: Point): number {
  let nearestIndex = -1;
  let minDistance = Infinity;
  polyline.forEach((vertex, index) => {
    const distance = getDistance(vertex, point);
    if (distance > minDistance) return;
    minDistance = distance;
    nearestIndex = index;
  });
  return nearestIndex;
}

export function isNearVertex(polyline: Polyline, point: Point, maxDistance: number): boolean {
  'worklet';
  return polyline.some((vertex) => getDistance(vertex, point) <= maxDistance);
}

export function getSegmentDistance(point: Point, from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const offsetX = point[0] - from[0];
  const offsetY = point[1] - from[1];
  const projection = (offsetX * deltaX + offsetY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
  // A zero-length segment gives NaN, which fails the comparison and selects `from`.
  const fraction = projection > 0 ? Math.min(projection, 1) : 0;
  return Math.hypot(offsetX - deltaX * fraction, offsetY - deltaY * fraction);
}
