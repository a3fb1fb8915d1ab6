import { layOutCells } from '@/geometry/grid';
import { createRect } from '@/geometry/rect';
import type { CompositionVisual, Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { createComposition } from '../../common/visuals';

const CELL_SIZE = { width: 100, height: 100 };
const GAP = 8;

/** `visuals` in centered rows of `columnCount`. */
export function createCollage(visuals: readonly Visual[], columnCount = 2): CompositionVisual {
  const width = columnCount * (CELL_SIZE.width + GAP) - GAP;
  const height = Math.ceil(visuals.length / columnCount) * (CELL_SIZE.height + GAP) - GAP;
  const grid = { columnCount, cellSize: CELL_SIZE, gap: GAP };
  const layers = layOutCells(visuals.length, grid, createRect({ width, height })).map(
    (rect, index) => ({ visual: getElement(visuals, index), rect }),
  );
  return createComposition(width, height, layers);
}
