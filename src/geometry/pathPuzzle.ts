import { createRange, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';

/** A smooth road, as SVG path data, that descends the 0–1 box through one x per row. */
function createRoad(xValues: readonly number[]): string {
  const rowHeight = 1 / (xValues.length - 1);
  return xValues
    .map((x, row) => {
      const previousX = xValues[row - 1];
      if (previousX === undefined) return `M${x} 0`;
      const y = row * rowHeight;
      return `C${previousX} ${y - rowHeight * 0.1} ${x} ${y - rowHeight * 0.9} ${x} ${y}`;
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
  );
}

/** Roads that start side by side, from left to right; two neighbors cross in each of `rowCount` rows. */
export function generateCrossingRoads(
  roadCount: number,
  rowCount: number,
  random: Random,
): string[] {
  const firstPair = random(0, roadCount - 2);
  const margin = 0.42 / roadCount;
  return createRange(0, roadCount - 1).map((startColumn) => {
    const columns = [startColumn];
    for (let row = 0; row < rowCount; row++) {
      const column = getElement(columns, row);
      const leftColumn = (firstPair + row) % (roadCount - 1);
      const isCrossing = column === leftColumn || column === leftColumn + 1;
      columns.push(isCrossing ? 2 * leftColumn + 1 - column : column);
    }
    return createRoad(
      columns.map((column) => margin + (column * (1 - 2 * margin)) / (roadCount - 1)),
    );
  });
}
