import type { Point } from '@/types/geometry';
import type { Direction, ProgramGrid, ProgramItem } from '@/types/items/sequence';

export type Program = ProgramItem['initialProgram'];

export const DIRECTIONS: readonly Direction[] = ['left', 'up', 'down', 'right'];

export const DIRECTION_OFFSETS: Record<Direction, Point> = {
  left: [-1, 0],
  up: [0, -1],
  down: [0, 1],
  right: [1, 0],
};

export interface ProgramFault {
  slotIndex: number;
  reason: 'obstacle' | 'edge' | 'detour' | 'overshoot' | 'incomplete';
}

/** One executed arrow. `cell` is where the robot stands afterwards. */
export interface Move {
  slotIndex: number;
  direction: Direction;
  cell: Point;
  blocker?: 'obstacle' | 'edge';
}

function isSameCell([column, row]: Point, otherCell: Point): boolean {
  return column === otherCell[0] && row === otherCell[1];
}

function getNeighborCell([column, row]: Point, direction: Direction): Point {
  const [columnOffset, rowOffset] = DIRECTION_OFFSETS[direction];
  return [column + columnOffset, row + rowOffset];
}

export function getBlocker(grid: ProgramGrid, cell: Point): Move['blocker'] {
  const [column, row] = cell;
  if (column < 0 || row < 0 || column >= grid.columnCount || row >= grid.rowCount) return 'edge';
  return grid.obstacleCells.some((obstacle) => isSameCell(obstacle, cell)) ? 'obstacle' : undefined;
}

/** A shortest route from `fromCell` to the goal, by breadth-first search. */
export function findRoute(grid: ProgramGrid, fromCell: Point): Direction[] | undefined {
  const queue = [{ cell: fromCell, route: [] as Direction[] }];
  for (const { cell, route } of queue) {
    if (isSameCell(cell, grid.goalCell)) return route;
    for (const direction of DIRECTIONS) {
      const neighbor = getNeighborCell(cell, direction);
      const isVisited = queue.some((entry) => isSameCell(entry.cell, neighbor));
      if (isVisited || getBlocker(grid, neighbor)) continue;
      queue.push({ cell: neighbor, route: [...route, direction] });
    }
  }
  return undefined;
}

export function getEndCell(grid: ProgramGrid, moves: readonly Move[]): Point {
  return moves[moves.length - 1]?.cell ?? grid.startCell;
}

/** Skips empty slots, and stops after a blocked move. */
function executeProgram(grid: ProgramGrid, program: Program): Move[] {
  const moves: Move[] = [];
  for (const [slotIndex, direction] of program.entries()) {
    if (!direction) continue;
    const cell = getEndCell(grid, moves);
    const neighbor = getNeighborCell(cell, direction);
    const blocker = getBlocker(grid, neighbor);
    moves.push({ slotIndex, direction, cell: blocker ? cell : neighbor, blocker });
    if (blocker) break;
  }
  return moves;
}

/**
 * Succeeds when the program ends on the goal. Otherwise `moves` ends at `fault`: the first slot
 * that is empty or blocked, leaves the goal, or leaves too few slots to reach it.
 */
export function runProgram(
  grid: ProgramGrid,
  program: Program,
): { moves: Move[]; fault: ProgramFault | null } {
  const moves = executeProgram(grid, program);
  const isAtGoal = (moveCount: number) =>
    isSameCell(getEndCell(grid, moves.slice(0, moveCount)), grid.goalCell);
  if (isAtGoal(moves.length) && !moves.some((move) => move.blocker)) return { moves, fault: null };

  function getReason(slotIndex: number): ProgramFault['reason'] | undefined {
    const move = moves[slotIndex];
    if (isAtGoal(slotIndex)) return 'overshoot';
    if (move?.slotIndex !== slotIndex) return 'incomplete';
    const distance = findRoute(grid, move.cell)?.length ?? Infinity;
    return move.blocker ?? (slotIndex + distance < program.length ? undefined : 'detour');
  }

  for (let index = 0; ; index++) {
    const reason = getReason(index);
    if (!reason) continue;
    const move = reason === 'incomplete' ? undefined : moves[index];
    return {
      moves: moves.slice(0, move ? index + 1 : index),
      fault: { slotIndex: move?.slotIndex ?? index, reason },
    };
  }
}
