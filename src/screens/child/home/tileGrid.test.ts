import { createRange } from '@/utils/array';
import { getTileGrid } from './tileGrid';

const GAP = 12;

test.each([
  [3, 366, 464, [1, 2]],
  [4, 366, 464, [2, 2]],
  [5, 366, 464, [1, 2, 2]],
  [6, 366, 464, [2, 2, 2]],
  [5, 296, 312, [2, 3]],
  [6, 296, 312, [3, 3]],
  [3, 1180, 352, [3]],
  [6, 1180, 352, [6]],
])('%i tiles in %i × %i form rows of %j', (tileCount, width, height, expectedLengths) => {
  const tiles = createRange(1, tileCount);
  const { rows, tileHeight } = getTileGrid(tiles, { width, height }, GAP);

  expect(rows.map((row) => row.length)).toEqual(expectedLengths);
  expect(rows.flat()).toEqual(tiles);
  expect(rows.length * (tileHeight + GAP) - GAP).toBeLessThanOrEqual(height);
});
