import { fitGrid, layOutCells, layOutRows } from '@/geometry/grid';
import { insetRect, splitTopBottom } from '@/geometry/rect';
import type { Point, Rect, Size } from '@/types/geometry';
import type { CountItem } from '@/types/items/count';
import { createRange, getElement } from '@/utils/array';
import { shuffleElements, type Random } from '@/utils/random';
import type { StageLayout, Target } from '../activityDefinition';
import { getStageScale, splitStage } from '../board/stageRegions';
import type { ChoiceState } from '../choice/choiceDefinition';
import { layOutOptions } from '../choice/choiceLayout';

const MAX_ROW_LENGTH = 5;
const SCATTERED_OBJECT_FRACTION = 0.88;

/** A cell of the scatter grid, and a 0–1 offset within it. */
interface ScatterPosition {
  cellIndex: number;
  offset: Point;
}

export interface CountState {
  scatterPositions: readonly ScatterPosition[];
  /** Object indexes in the order in which they were tapped. */
  countedIndexes: readonly number[];
  questionState?: ChoiceState;
}

export interface CountLayout extends StageLayout {
  fieldRect: Rect;
  objectRects: readonly Rect[];
}

export function getObjectId(objectIndex: number): string {
  return `count-object-${objectIndex}`;
}

export function isAllCounted(state: CountState): boolean {
  return state.countedIndexes.length === state.scatterPositions.length;
}

function getScatterCellCount(objectCount: number): number {
  return objectCount + (objectCount > 3 ? 2 : 1);
}

export function createScatterPositions(objectCount: number, random: Random): ScatterPosition[] {
  return shuffleElements(createRange(0, getScatterCellCount(objectCount) - 1), random)
    .slice(0, objectCount)
    .map((cellIndex) => ({ cellIndex, offset: [random(0, 10) / 10, random(0, 10) / 10] }));
}

function layOutScattered(state: CountState, bounds: Rect, maxSize: number): Rect[] {
  const cellCount = getScatterCellCount(state.scatterPositions.length);
  const grid = fitGrid(cellCount, bounds, { gap: 0, maxStretch: Infinity });
  const cells = layOutCells(cellCount, grid, bounds);
  const { width, height } = grid.cellSize;
  const size = Math.min(maxSize, Math.min(width, height) * SCATTERED_OBJECT_FRACTION);
  return state.scatterPositions.map(({ cellIndex, offset: [offsetX, offsetY] }) => {
    const { x, y } = getElement(cells, cellIndex);
    return {
      x: x + offsetX * (width - size),
      y: y + offsetY * (height - size),
      width: size,
      height: size,
    };
  });
}

function layOutGroupRows(item: CountItem, bounds: Rect, maxSize: number): Rect[] {
  const rowLengths = item.groups.flatMap(({ count }) =>
    createRange(0, Math.ceil(count / MAX_ROW_LENGTH) - 1).map((rowIndex) =>
      Math.min(MAX_ROW_LENGTH, count - rowIndex * MAX_ROW_LENGTH),
    ),
  );
  const size = Math.min(
    maxSize,
    bounds.width / Math.max(...rowLengths),
    bounds.height / rowLengths.length,
  );
  const rows = rowLengths.map((length) => Array<number>(length).fill(size));
  const height = Math.min(
    size / (item.objectAspectRatio ?? 1),
    bounds.height / rowLengths.length,
    maxSize,
  );
  return layOutRows(rows, height, bounds, 0);
}

export function layOutCountStage(item: CountItem, state: CountState, stageSize: Size): CountLayout {
  const scale = getStageScale(stageSize);
  const { stimulusRect, boardRect } = splitStage(item, stageSize, item.question ? 0.34 : 0.5);
  const optionsHeight = Math.min(stageSize.height * 0.24, 130 * scale);
  const gap = 14 * scale;
  const [upperRect, optionsRect] = splitTopBottom(
    boardRect,
    boardRect.height - optionsHeight - gap,
    gap,
  );
  const fieldRect = item.question ? upperRect : boardRect;
  const objectBounds = insetRect(fieldRect, 6 * scale);
  const maxObjectSize = 150 * scale;
  const objectRects =
    item.arrangement === 'rows'
      ? layOutGroupRows(item, objectBounds, maxObjectSize)
      : layOutScattered(state, objectBounds, maxObjectSize);

  const targets =
    state.questionState && isAllCounted(state)
      ? layOutOptions(state.questionState.options, optionsRect, stageSize)
      : objectRects
          .map((rect, index): Target => ({ id: getObjectId(index), rect, role: 'button' }))
          .filter((_, index) => !state.countedIndexes.includes(index));
  return { stimulusRect, fieldRect, objectRects, targets };
}
