import type { Rect, Size } from '@/types/geometry';
import { createRange } from '@/utils/array';

export interface Grid {
  columnCount: number;
  cellSize: Size;
  gap: number;
}

export interface GridOptions {
  gap: number;
  /** Width ÷ height of the cells' content; 1 by default. */
  aspectRatio?: number;
  maxCellHeight?: number;
  /** Factor by which a cell may grow along one axis to use spare room; 1 by default. */
  maxStretch?: number;
}

/** A grid with a short last row wins only if its cells are clearly larger. */
const UNEVEN_GRID_WEIGHT = 0.85;

/** The grid that gives `cellCount` cells the largest content size within `bounds`. */
export function fitGrid(cellCount: number, bounds: Size, options: GridOptions): Grid {
  const { gap, aspectRatio = 1, maxCellHeight = Infinity, maxStretch = 1 } = options;
  const candidates = createRange(1, cellCount).map((rowCount) => {
    const columnCount = Math.ceil(cellCount / rowCount);
    const width = (bounds.width - gap * (columnCount - 1)) / columnCount;
    const height = (bounds.height - gap * (rowCount - 1)) / rowCount;
    const contentHeight = Math.min(width / aspectRatio, height, maxCellHeight);
    const score = contentHeight * (cellCount % columnCount === 0 ? 1 : UNEVEN_GRID_WEIGHT);
    return { columnCount, width, height, contentHeight, score };
  });
  const { columnCount, width, height, contentHeight } = candidates.reduce((best, candidate) =>
    candidate.score > best.score ? candidate : best,
  );
  const cellSize = {
    width: Math.min(width, contentHeight * aspectRatio * maxStretch),
    height: Math.min(height, contentHeight * maxStretch, maxCellHeight),
  };
  return { columnCount, cellSize, gap };
}

/** Centres rows of cells in `bounds`. `rows` holds each cell's width. */
export function layOutRows(
  rows: readonly (readonly number[])[],
  rowHeight: number,
  bounds: Rect,
  gap: number,
): Rect[] {
  const top = bounds.y + (bounds.height - rows.length * (rowHeight + gap) + gap) / 2;
  return rows.flatMap((widths, rowIndex) => {
    const rowWidth = widths.reduce((total, width) => total + width + gap, -gap);
    let x = bounds.x + (bounds.width - rowWidth) / 2;
    return widths.map((width) => {
      const rect = { x, y: top + rowIndex * (rowHeight + gap), width, height: rowHeight };
      x += width + gap;
      return rect;
    });
  });
}

/** The first `cellCount` cells of `grid`, centred in `bounds`. */
export function layOutCells(cellCount: number, grid: Grid, bounds: Rect): Rect[] {
  const { columnCount, cellSize, gap } = grid;
  const rows = createRange(0, Math.ceil(cellCount / columnCount) - 1).map((rowIndex) =>
    Array<number>(Math.min(columnCount, cellCount - rowIndex * columnCount)).fill(cellSize.width),
  );
  return layOutRows(rows, cellSize.height, bounds, gap);
}

export function layOutGrid(cellCount: number, bounds: Rect, options: GridOptions): Rect[] {
  return layOutCells(cellCount, fitGrid(cellCount, bounds, options), bounds);
}
