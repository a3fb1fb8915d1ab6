import type { Point } from '@/types/geometry';
import { createRange, getElement } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';

/**
 * A square maze in the 0–1 box with exactly one route between any two cells. Cells are indexed by
 * row. The entrance is above the first cell, and the exit is below the last.
 */
export interface Maze {
  /** Cells per side. */
  size: number;
  /** For each cell, its neighbor on the way to the entrance; -1 for the first cell. */
  parentIndexes: readonly number[];
}

const MIN_MAZE_SIZE = 3;
const MAX_REQUIRED_BRANCHES = 4;
/** One step in this many continues from an earlier cell, which opens a side branch. */
const BRANCH_INTERVAL = 6;

function getNeighborIndexes(size: number, cellIndex: number): number[] {
  const column = cellIndex % size;
  return [
    cellIndex - size,
    cellIndex + size,
    column > 0 ? cellIndex - 1 : -1,
    column < size - 1 ? cellIndex + 1 : -1,
  ].filter((index) => index >= 0 && index < size * size);
}

/** The growing-tree algorithm. */
function carveMaze(size: number, random: Random): Maze {
  const parentIndexes = [-1];
  const activeIndexes = [0];
  while (activeIndexes.length > 0) {
    const lastPosition = activeIndexes.length - 1;
    const position = random(1, BRANCH_INTERVAL) === 1 ? random(0, lastPosition) : lastPosition;
    const cellIndex = getElement(activeIndexes, position);
    const unvisitedIndexes = getNeighborIndexes(size, cellIndex).filter(
      (index) => parentIndexes[index] === undefined,
    );
    if (unvisitedIndexes.length === 0) {
      activeIndexes.splice(position, 1);
      continue;
    }
    const nextIndex = pickElement(unvisitedIndexes, random);
    parentIndexes[nextIndex] = cellIndex;
    activeIndexes.push(nextIndex);
  }
  return { size, parentIndexes };
}

/** A maze whose solution passes side branches, so the child has choices to make. */
export function generateMaze(size: number, random: Random): Maze {
  if (!Number.isInteger(size) || size < MIN_MAZE_SIZE) {
    throw new Error(`size must be an integer of at least ${MIN_MAZE_SIZE}, but is ${size}`);
  }
  for (;;) {
    const maze = carveMaze(size, random);
    const solution = new Set(solveMaze(maze));
    const branchCount = maze.parentIndexes.filter(
      (parentIndex, index) =>
        solution.has(parentIndex) && !solution.has(index) && parentIndex !== size * size - 1,
    ).length;
    if (branchCount >= Math.min(size - 2, MAX_REQUIRED_BRANCHES)) return maze;
  }
}

/** The indexes from the root of a tree down to `endIndex`. */
export function getAncestry(parentIndexes: readonly number[], endIndex: number): number[] {
  'worklet';
  const indexes: number[] = [];
  for (let index = endIndex; index >= 0; index = parentIndexes[index] ?? -1) indexes.push(index);
  return indexes.reverse();
}

/** The cell indexes from the entrance to the exit. */
export function solveMaze({ parentIndexes }: Maze): number[] {
  return getAncestry(parentIndexes, parentIndexes.length - 1);
}

export function getCellCenter({ size }: Maze, cellIndex: number): Point {
  return [((cellIndex % size) + 0.5) / size, (Math.floor(cellIndex / size) + 0.5) / size];
}

/** Every wall as a segment one cell long, leaving the entrance and the exit open. */
export function getMazeWalls({ size, parentIndexes }: Maze): [from: Point, to: Point][] {
  const lastIndex = size * size - 1;
  const isOpen = (index: number, otherIndex: number) =>
    parentIndexes[index] === otherIndex || parentIndexes[otherIndex] === index;

  return createRange(0, lastIndex).flatMap((index) => {
    const column = index % size;
    const row = Math.floor(index / size);
    const getCorner = (x: number, y: number): Point => [(column + x) / size, (row + y) / size];
    const walls: [Point, Point][] = [];
    if (row === 0 && index > 0) walls.push([getCorner(0, 0), getCorner(1, 0)]);
    if (column === 0) walls.push([getCorner(0, 0), getCorner(0, 1)]);
    if (!isOpen(index, index + 1)) walls.push([getCorner(1, 0), getCorner(1, 1)]);
    if (!isOpen(index, index + size) && index < lastIndex) {
      walls.push([getCorner(0, 1), getCorner(1, 1)]);
    }
    return walls;
  });
}
