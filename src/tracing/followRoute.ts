import { getDistance, interpolatePoint } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import type { Route } from './route';

/** The node nearest to `pointer` among those within `searchDepth` nodes of `startIndex`. */
function findNearestNode(route: Route, startIndex: number, pointer: Point): number {
  'worklet';
  let nearestIndex = startIndex;
  let minDistance = route.followRadius;
  const pending = [{ index: startIndex, previousIndex: -1, depth: 0 }];
  for (let node = pending.pop(); node; node = pending.pop()) {
    const point = route.points[node.index];
    const distance = point ? getDistance(point, pointer) : Infinity;
    if (distance < minDistance) {
      minDistance = distance;
      nearestIndex = node.index;
    }
    if (node.depth === route.searchDepth) continue;
    for (const index of route.neighborIndexes[node.index] ?? []) {
      if (index === node.previousIndex) continue;
      pending.push({ index, previousIndex: node.index, depth: node.depth + 1 });
    }
  }
  return nearestIndex;
}

/** Leaving the box counts, so the child need not reach the center of the goal's picture. */
export function isAtGoal(route: Route, nodeIndex: number): boolean {
  'worklet';
  return (route.points[nodeIndex]?.[1] ?? 0) > 1;
}

/**
 * Moves the character after a pointer that went from `from` to `to`, and returns its node. A fast
 * swipe is replayed in small steps, so it works along a corridor and stops at a wall.
 */
export function followRoute(route: Route, startIndex: number, from: Point, to: Point): number {
  'worklet';
  const stepCount = Math.max(1, Math.ceil((4 * getDistance(from, to)) / route.followRadius));
  let nodeIndex = startIndex;
  for (let step = 1; step <= stepCount && !isAtGoal(route, nodeIndex); step++) {
    nodeIndex = findNearestNode(route, nodeIndex, interpolatePoint(from, to, step / stepCount));
  }
  return nodeIndex;
}
