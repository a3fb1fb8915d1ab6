import { colors } from '@/theme/tokens';
import type { CompositionVisual, DrawingVisual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { createComposition, createLayer } from '../visuals';
import { BLUE_COUNTER, createRoundedBox, RED_COUNTER } from './parts';

const CELL_SIZE = 40;
const FRAME_WIDTH = 5 * CELL_SIZE + 4;
const FRAME_GAP = 6;

function createGrid(rowCount: number): DrawingVisual {
  const height = rowCount * CELL_SIZE + 4;
  const box = createRoundedBox(FRAME_WIDTH, height, {
    fill: colors.childPage,
    stroke: colors.wood,
  });
  const columnLines = createRange(1, 4).map((index) => `M${2 + index * CELL_SIZE} 2V${height - 2}`);
  const rowLine = rowCount === 2 ? `M2 ${height / 2}H${FRAME_WIDTH - 2}` : '';
  const lines = { d: columnLines.join('') + rowLine, stroke: colors.wood, strokeWidth: 2 };
  return { ...box, paths: [...box.paths, lines] };
}

/** Red counters, then blue ones, in a five-frame, a ten-frame or two stacked ten-frames. */
export function createTenFrame(
  redCount: number,
  blueCount = 0,
  capacity: 5 | 10 | 20 = 10,
): CompositionVisual {
  const count = redCount + blueCount;
  if (count > capacity) throw new RangeError(`${count} counters exceed capacity ${capacity}`);
  const grid = createGrid(capacity === 5 ? 1 : 2);
  const frameCount = Math.ceil(capacity / 10);
  const frameStride = grid.height + FRAME_GAP;
  return createComposition(FRAME_WIDTH, frameCount * frameStride - FRAME_GAP, [
    ...createRange(0, frameCount - 1).map((index) =>
      createLayer(grid, [0, index * frameStride, FRAME_WIDTH, grid.height]),
    ),
    ...createRange(0, count - 1).map((index) => {
      const x = (index % 5) * CELL_SIZE;
      const y = Math.floor(index / 10) * frameStride + (index % 10 < 5 ? 0 : CELL_SIZE);
      return createLayer(index < redCount ? RED_COUNTER : BLUE_COUNTER, [x + 6, y + 6, 32, 32]);
    }),
  ]);
}
