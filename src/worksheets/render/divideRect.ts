import { layOutCells } from '@/geometry/grid';
import type { Rect } from '@/types/geometry';

/** Equal cells that fill `bounds`, row by row. */
export function divideRect(
  bounds: Rect,
  rowCount: number,
  columnCount: number,
  gap: number,
): Rect[] {
  const cellSize = {
    width: (bounds.width + gap) / columnCount - gap,
    height: (bounds.height + gap) / rowCount - gap,
  };
  return layOutCells(rowCount * columnCount, { columnCount, cellSize, gap }, bounds);
}
