import type { Point } from '@/types/geometry';
import { createRange, getElement } from '@/utils/array';

const CIRCLE_VERTEX_COUNT = 48;

export function createCirclePolygon([centerX, centerY]: Point, radius: number): Point[] {
  return createRange(1, CIRCLE_VERTEX_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

/** Even-odd rule. */
export function isInsidePolygon([x, y]: Point, polygon: readonly Point[]): boolean {
  let isInside = false;
  let [previousX, previousY] = getElement(polygon, polygon.length - 1);
  for (const [vertexX, vertexY] of polygon) {
    const crossesRay =
      vertexY > y !== previousY > y &&
      x < vertexX + ((previousX - vertexX) * (y - vertexY)) / (previousY - vertexY);
    if (crossesRay) isInside = !isInside;
    [previousX, previousY] = [vertexX, vertexY];
  }
  return isInside;
}
