import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';

/** Bézier handle lengths, as fractions of a row. Short handles make roads cross at a clear angle. */
const HANDLE_RATIOS = { winding: 0.9, crossing: 0.36 };
const COLUMN_WIDTH = 0.37;

/** A smooth road, as SVG path data, that descends the 0–1 box through one x per row. */
function createRoad(xValues: readonly number[], handleRatio: number): string {
  const rowHeight = 1 / (xValues.length - 1);
  return xValues
    .map((x, row) => {
      const previousX = xValues[row - 1];
      if (previousX === undefined) return `M${x} 0`;
      const y = row * rowHeight;
      const handle = rowHeight * handleRatio;
      return `C${previousX} ${y - rowHeight + handle} ${x} ${y - handle} ${x} ${y}`;
    })
    .join('');
}

/** A road that crosses the box from side to side `crossingCount` times. */
export function generateWindingRoad(crossingCount: number, random: Random): string {
  const firstSide = random(0, 1);
  return createRoad(
    createRange(0, crossingCount).map((row) => {
      const margin = random(13, 24) / 100;
      return (row + firstSide) % 2 === 0 ? margin : 1 - margin;
    }),
    HANDLE_RATIOS.winding,
  );
}

/** Roads that start side by side, from left to right; two neighbors cross in each of `rowCount` rows. */
export function generateCrossingRoads(
  roadCount: number,
  rowCount: number,
  random: Random,
): string[] {
  const firstPair = random(0, roadCount - 2);
  return createRange(0, roadCount - 1).map((startColumn) => {
    const columns = [startColumn];
    for (let row = 0; row < rowCount; row++) {
      const column = getElement(columns, row);
      const leftColumn = (firstPair + row) % (roadCount - 1);
      const isCrossing = column === leftColumn || column === leftColumn + 1;
      columns.push(isCrossing ? 2 * leftColumn + 1 - column : column);
    }
    return createRoad(
      columns.map((column) => 0.5 + (column - (roadCount - 1) / 2) * COLUMN_WIDTH),
      HANDLE_RATIOS.crossing,
    );
  });
}
