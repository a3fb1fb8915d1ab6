import { DIRECTION_CLIPS } from '@/data/narration/lines/program';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { getCenter } from '@/geometry/rect';
import { colors } from '@/theme/tokens';
import type { Point, Rect, Size } from '@/types/geometry';
import type { Card } from '@/types/items/item';
import type { Direction, ProgramGrid } from '@/types/items/sequence';
import type { CompositionVisual, DrawingPath, Layer } from '@/types/visual';
import { createRange } from '@/utils/array';

const CELL_SIZE = 100;
const BORDER_WIDTH = 10;

const TERRAIN_COLORS = {
  grass: { border: '#5FAE4B', tiles: ['#D5F0A9', '#BFE68C'], detail: '#9CD068' },
  sand: { border: '#4DB6E8', tiles: ['#FFF0C9', '#FBE0A3'], detail: '#EBC677' },
  moon: { border: '#3F3D7A', tiles: ['#E9E8F7', '#D4D2EC'], detail: '#BAB7DD' },
};

/** Relative path data of a tuft, a ripple and a crater. */
const TERRAIN_DETAILS = {
  grass: 'l-4 -8m10 8v-11m6 11l4 -8',
  sand: 'q5 -6 10 0t10 0',
  moon: 'a8 5 0 1 0 16 0a8 5 0 1 0 -16 0',
};

export function createArrowCard(direction: Direction): Card {
  return {
    value: DIRECTION_CLIPS[direction].text,
    visual: { kind: 'picture', pictureKey: `arrow_${direction}` },
    speech: [DIRECTION_CLIPS[direction]],
  };
}

export function getGridSize({ columnCount, rowCount }: ProgramGrid): Size {
  return {
    width: columnCount * CELL_SIZE + 2 * BORDER_WIDTH,
    height: rowCount * CELL_SIZE + 2 * BORDER_WIDTH,
  };
}

/** `scale` is the length of one unit of `getGridSize`. */
export function getCellRect([column, row]: Point, scale = 1): Rect {
  return {
    x: (BORDER_WIDTH + column * CELL_SIZE) * scale,
    y: (BORDER_WIDTH + row * CELL_SIZE) * scale,
    width: CELL_SIZE * scale,
    height: CELL_SIZE * scale,
  };
}

export function createCellLayer(pictureKey: PictureKey, cell: Point, scale = 0.8): Layer {
  return { visual: { kind: 'picture', pictureKey, scale }, rect: getCellRect(cell) };
}

/** A rect whose corners are rounded by its own stroke. */
function createTilePath({ x, y, width, height }: Rect, color: string, radius: number): DrawingPath {
  const inset = radius + 2;
  const d = `M${x + inset} ${y + inset}H${x + width - inset}V${y + height - inset}H${x + inset}Z`;
  return { d, fill: color, stroke: color, strokeWidth: 2 * radius };
}

/** The terrain, obstacles and goal, with a trail from the start through `trailCells`. */
export function createGridVisual(
  grid: ProgramGrid,
  trailCells: readonly Point[],
): CompositionVisual {
  const size = getGridSize(grid);
  const rect = { x: 0, y: 0, ...size };
  const { border, tiles, detail } = TERRAIN_COLORS[grid.terrain];
  const tilePaths = createRange(0, grid.rowCount - 1).flatMap((row) =>
    createRange(0, grid.columnCount - 1).flatMap((column) => {
      const cellRect = getCellRect([column, row]);
      const tilePath = createTilePath(cellRect, tiles[(column + row) % 2] ?? border, 12);
      const d = `M${cellRect.x + 14} ${cellRect.y + 84}${TERRAIN_DETAILS[grid.terrain]}`;
      return (column + 2 * row) % 3 === 1 ? [tilePath, { d, stroke: detail }] : [tilePath];
    }),
  );
  const trailPoints = [grid.startCell, grid.startCell, ...trailCells].map((cell) =>
    getCenter(getCellRect(cell)).join(' '),
  );
  const d = `M${trailPoints.join('L')}`;
  const paths = [
    createTilePath(rect, border, 20),
    ...tilePaths,
    { d, stroke: colors.starEdge, strokeWidth: 22 },
    { d, stroke: colors.star, strokeWidth: 16 },
  ];
  const layers = [
    { visual: { kind: 'drawing', ...size, paths } as const, rect },
    ...grid.obstacleCells.map((cell) => createCellLayer(grid.obstacleKey, cell)),
    createCellLayer(grid.goalKey, grid.goalCell),
  ];
  return { kind: 'composition', ...size, layers };
}
