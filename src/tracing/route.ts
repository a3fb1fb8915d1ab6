import { getAncestry, getCellCenter, type Maze } from '@/geometry/maze';
import { samplePath } from '@/geometry/path';
import { getEndPoint, resamplePolyline, type Polyline } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';

/** How far the start lies above the 0–1 box, and the goal below it. */
export const ROUTE_MARGIN = 0.12;
const NODE_SPACING = 0.02;
/** A fingertip hides the edge of the road, so it may stray this far beyond it. */
const ROAD_TOLERANCE = 0.035;

/**
 * The center lines of a maze or road, as a tree of closely spaced nodes rooted at the start.
 * The character and its ink exist only on these nodes, so they cannot cross a wall.
 */
export interface Route {
  points: Polyline;
  parentIndexes: readonly number[];
  neighborIndexes: readonly (readonly number[])[];
  goalIndex: number;
  /** The character moves only to a node within this distance of the pointer. */
  followRadius: number;
  /** How many nodes ahead the character looks, which is enough to round one corner. */
  searchDepth: number;
}

function createTreeBuilder([x, y]: Point) {
  const points: Point[] = [[x, y]];
  const parentIndexes = [-1];
  const neighborIndexes: number[][] = [[]];

  /** Continues from the node `fromIndex` along `polyline`, and returns the last node's index. */
  function appendBranch(fromIndex: number, polyline: Polyline): number {
    const samples = resamplePolyline([getElement(points, fromIndex), ...polyline], NODE_SPACING);
    return samples.slice(1).reduce((parentIndex, point) => {
      const index = points.push(point) - 1;
      parentIndexes.push(parentIndex);
      neighborIndexes.push([parentIndex]);
      getElement(neighborIndexes, parentIndex).push(index);
      return index;
    }, fromIndex);
  }
  return { tree: { points, parentIndexes, neighborIndexes }, appendBranch };
}

export function createMazeRoute(maze: Maze): Route {
  const cellSize = 1 / maze.size;
  const { tree, appendBranch } = createTreeBuilder([cellSize / 2, -ROUTE_MARGIN]);
  let goalIndex = 0;

  function appendCell(cellIndex: number, fromIndex: number) {
    const nodeIndex = appendBranch(fromIndex, [getCellCenter(maze, cellIndex)]);
    if (cellIndex === maze.parentIndexes.length - 1) {
      goalIndex = appendBranch(nodeIndex, [[1 - cellSize / 2, 1 + ROUTE_MARGIN]]);
    }
    maze.parentIndexes.forEach((parentIndex, childIndex) => {
      if (parentIndex === cellIndex) appendCell(childIndex, nodeIndex);
    });
  }
  appendCell(0, 0);
  const searchDepth = Math.ceil(cellSize / NODE_SPACING);
  return { ...tree, goalIndex, followRadius: cellSize * 0.8, searchDepth };
}

/** The center line of `road`, extended to the start and the goal. */
export function getRoadPoints(road: string): Point[] {
  const points = samplePath(road, NODE_SPACING);
  return [
    [getElement(points, 0)[0], -ROUTE_MARGIN],
    ...points,
    [getEndPoint(points)[0], 1 + ROUTE_MARGIN],
  ];
}

export function createRoadRoute(road: string, roadWidth: number): Route {
  const points = getRoadPoints(road);
  const { tree, appendBranch } = createTreeBuilder(getElement(points, 0));
  const followRadius = roadWidth / 2 + ROAD_TOLERANCE;
  const searchDepth = Math.ceil(followRadius / NODE_SPACING);
  return { ...tree, goalIndex: appendBranch(0, points), followRadius, searchDepth };
}

/** The nodes from `nodeIndex` to the goal, leaving a side branch first if need be. */
export function findPathToGoal({ parentIndexes, goalIndex }: Route, nodeIndex: number): number[] {
  const trail = getAncestry(parentIndexes, nodeIndex);
  const solution = getAncestry(parentIndexes, goalIndex);
  const sharedCount = trail.filter((index, depth) => index === solution[depth]).length;
  return [...trail.slice(sharedCount).reverse(), ...solution.slice(sharedCount - 1)];
}

/** Whether `nodeIndex` is in the last cell of a side branch. */
export function isAtDeadEnd(route: Route, nodeIndex: number): boolean {
  let index = nodeIndex;
  for (let depth = 0; depth <= route.searchDepth / 2; depth++) {
    const parentIndex = route.parentIndexes[index];
    const [childIndex] = getElement(route.neighborIndexes, index).filter(
      (neighborIndex) => neighborIndex !== parentIndex,
    );
    if (childIndex === undefined) return index !== route.goalIndex;
    index = childIndex;
  }
  return false;
}
