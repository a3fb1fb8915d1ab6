import type { Size } from '@/types/geometry';
import { createRange } from '@/utils/array';

/** A tile of this height to width has a square picture, the narrowest that shows its emblem. */
const MAX_HEIGHT_RATIO = 1.16;

interface TileGrid<Tile> {
  rows: Tile[][];
  tileHeight: number;
}

/** The rows that give the tallest tiles within `area`. Shorter rows, with wider tiles, come first. */
export function getTileGrid<Tile>(tiles: readonly Tile[], area: Size, gap: number): TileGrid<Tile> {
  const divideLength = (length: number, count: number) => (length - gap * (count - 1)) / count;
  const grids = createRange(1, tiles.length).map((rowCount) => {
    const getStartIndex = (rowIndex: number) => Math.floor((rowIndex * tiles.length) / rowCount);
    const tileWidth = divideLength(area.width, Math.ceil(tiles.length / rowCount));
    return {
      rows: createRange(0, rowCount - 1).map((rowIndex) =>
        tiles.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
      ),
      tileHeight: Math.floor(
        Math.min(divideLength(area.height, rowCount), tileWidth * MAX_HEIGHT_RATIO),
      ),
    };
  });
  return grids.reduce((best, grid) => (grid.tileHeight > best.tileHeight ? grid : best));
}
