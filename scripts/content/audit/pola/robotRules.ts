import type { Point } from '@/types/geometry';
import type { ProgramGrid, ProgramItem } from '@/types/items/sequence';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { AnswerRule } from './answerRule';
import { readCells } from './readVisual';

// A second interpreter, which searches by enumerating programs instead of by distance.

type Grid = Pick<
  ProgramGrid,
  'columnCount' | 'rowCount' | 'startCell' | 'goalCell' | 'obstacleCells'
>;
type Arrows = readonly (string | null)[];

const ARROWS = ['left', 'right', 'up', 'down'];
const MAX_ROUTE_LENGTH = 7;

/** Where `arrows` end, or `undefined` after a collision. */
function followArrows(grid: Grid, arrows: Arrows): string | undefined {
  let [x, y] = grid.startCell;
  for (const arrow of arrows) {
    x += Number(arrow === 'right') - Number(arrow === 'left');
    y += Number(arrow === 'down') - Number(arrow === 'up');
    const isInside = x >= 0 && y >= 0 && x < grid.columnCount && y < grid.rowCount;
    if (!isInside || grid.obstacleCells.some((cell) => cell[0] === x && cell[1] === y))
      return undefined;
  }
  return `${x},${y}`;
}

function isSolution(grid: Grid, arrows: Arrows): boolean {
  return followArrows(grid, arrows) === grid.goalCell.join();
}

function canComplete(grid: Grid, prefix: Arrows, maxLength: number): boolean {
  if (prefix.length > maxLength || !followArrows(grid, prefix)) return false;
  return (
    isSolution(grid, prefix) ||
    ARROWS.some((arrow) => canComplete(grid, [...prefix, arrow], maxLength))
  );
}

/** Whether filling only the empty slots, from `index` on, can solve the grid. */
function canFillSlots(grid: Grid, slots: Arrows, index = 0): boolean {
  if (isSolution(grid, slots)) return true;
  if (index === slots.length || !followArrows(grid, slots.slice(0, index))) return false;
  const candidates = slots[index] ? [slots[index]] : ARROWS;
  return candidates.some((arrow) => canFillSlots(grid, slots.with(index, arrow), index + 1));
}

/** The slots in which one replacement or removal gives a solution. */
function findRepairIndexes(grid: Grid, arrows: Arrows): number[] {
  return [...arrows.keys()].filter((index) =>
    [...ARROWS, null].some((arrow) => isSolution(grid, arrows.with(index, arrow))),
  );
}

export function auditProgram({ grid, initialProgram }: ProgramItem, prompt: string): string[] {
  if (isSolution(grid, initialProgram))
    return [`initialProgram [${initialProgram}] is already a solution`];
  if (/Satu panah keliru|kelebihan satu/.test(prompt)) {
    const repairIndexes = findRepairIndexes(grid, initialProgram);
    // The slot that a run marks must be one whose repair is enough.
    const markedIndex = initialProgram.findIndex(
      (_, index) => !canComplete(grid, initialProgram.slice(0, index + 1), initialProgram.length),
    );
    return repairIndexes.includes(markedIndex)
      ? []
      : [`one change to slot ${markedIndex} does not repair initialProgram`];
  }
  if (!canComplete(grid, [], MAX_ROUTE_LENGTH))
    return [`no route has at most ${MAX_ROUTE_LENGTH} arrows`];
  return canFillSlots(grid, initialProgram)
    ? []
    : [`no route fits the ${initialProgram.length} slots`];
}

function readArrows(visual: Visual | undefined): Arrows {
  const cells = visual?.kind === 'picture' ? [visual] : readCells(visual);
  return cells.map((cell) =>
    cell?.kind === 'picture' ? cell.pictureKey.replace('arrow_', '') : null,
  );
}

/** Reads a scene's pictures by position. The robot fills one cell, which gives the scale. */
function readScene(scene: Visual | undefined) {
  if (scene?.kind !== 'composition') {
    throw new Error(`stimulus is not a composition: kind is ${scene?.kind}`);
  }
  const pictures = scene.layers.flatMap(({ visual, rect }) =>
    visual.kind === 'picture' ? [{ key: visual.pictureKey, rect }] : [],
  );
  const cellSize = getElement(pictures, 0).rect.width;
  const findCells = (isMatch: (key: string) => boolean) =>
    pictures
      .filter(({ key }) => isMatch(key))
      .map(({ rect }): Point => [Math.floor(rect.x / cellSize), Math.floor(rect.y / cellSize)]);
  const isRobot = (key: string) => key.startsWith('robot_');
  const isObstacle = (key: string) => ['batu', 'pohon', 'kepiting'].includes(key);
  const terrainRect = getElement(scene.layers, 0).rect;
  const grid: Grid = {
    columnCount: Math.floor(terrainRect.width / cellSize),
    rowCount: Math.floor(terrainRect.height / cellSize),
    startCell: getElement(findCells(isRobot), 0),
    goalCell: getElement(
      findCells((key) => !isRobot(key) && !isObstacle(key)),
      0,
    ),
    obstacleCells: findCells(isObstacle),
  };
  return { grid, cellSize, findCells, terrain: getElement(scene.layers, 0).visual };
}

export const ROBOT_RULES: readonly AnswerRule[] = [
  {
    promptPattern: /melangkah ke mana/,
    // Among obstacles any open direction can begin a valid route, so only one may be open.
    isAnswer(option, { stimulus }) {
      const { grid } = readScene(stimulus);
      const [[startX, startY], [goalX, goalY]] = [grid.startCell, grid.goalCell];
      const distance = Math.abs(goalX - startX) + Math.abs(goalY - startY);
      return canComplete(
        grid,
        readArrows(option),
        grid.obstacleCells.length > 0 ? MAX_ROUTE_LENGTH : distance,
      );
    },
  },
  {
    promptPattern: /menghindari rintangan/,
    isAnswer: (option, { stimulus }) => isSolution(readScene(stimulus).grid, readArrows(option)),
  },
  {
    promptPattern: /Robo menemukan apa/,
    isAnswer(option, { stimulus }) {
      const { grid, findCells } = readScene(stimulus);
      const cells = findCells((key) => option.kind === 'picture' && key === option.pictureKey);
      return cells.join() === followArrows(grid, readArrows(stimulus));
    },
  },
  {
    promptPattern: /Panah mana yang hilang/,
    isAnswer: (option, { stimulus }) =>
      isSolution(
        readScene(stimulus).grid,
        readArrows(stimulus).flatMap((arrow) => arrow ?? readArrows(option)),
      ),
  },
  {
    promptPattern: /Panah mana yang keliru/,
    isAnswer(option, { stimulus }) {
      const arrows = readArrows(stimulus);
      return findRepairIndexes(readScene(stimulus).grid, arrows).some(
        (index) => arrows[index] === readArrows(option)[0],
      );
    },
  },
  {
    promptPattern: /dari jalan Robo/,
    isPair(scene, row) {
      const { grid, cellSize, terrain } = readScene(scene);
      const trailData = terrain.kind === 'drawing' ? (terrain.paths.at(-1)?.d ?? '') : '';
      const trailCells = [...trailData.matchAll(/(\d+) (\d+)/g)].map(([, ...point]) =>
        point.map((value) => Math.floor(Number(value) / cellSize)).join(),
      );
      const arrows = readArrows(row);
      const visitedCells = [null, ...arrows].map((_, index) =>
        followArrows(grid, arrows.slice(0, index)),
      );
      return [...new Set(trailCells)].join(' ') === visitedCells.join(' ');
    },
  },
];
