import { BOOK_LEVELS } from '@/data/books';
import type { BookDefinition, BookLevel } from '@/data/books/types';
import { getChildTargetSize } from '@/theme/childTargetSize';
import { sizes } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import { clampValue } from '@/utils/clampValue';

export const COVER_ASPECT_RATIO = 0.92;
const WIDE_SHELF_WIDTH = 1000;

export interface ShelfRowLayout {
  level: BookLevel;
  books: readonly BookDefinition[];
  hasSign: boolean;
  offset: number;
  height: number;
}

export interface ShelfLayout {
  rows: ShelfRowLayout[];
  coverWidth: number;
  /** Also the height of a level's sign. */
  boardHeight: number;
  sideWidth: number;
  contentHeight: number;
}

function getColumnCount(width: number): number {
  if (width < sizes.tabletWidth) return 2;
  return width < WIDE_SHELF_WIDTH ? 3 : 6;
}

export function layOutShelf(windowSize: Size, sideInset: number): ShelfLayout {
  const columnCount = getColumnCount(windowSize.width);
  const boardHeight = getChildTargetSize(windowSize);
  const sideWidth = sideInset + boardHeight / 8;
  const coverWidth = Math.round(((windowSize.width - 2 * sideWidth) / columnCount) * 0.83);
  const shelfHeight = Math.round((coverWidth / COVER_ASPECT_RATIO) * 1.18) + boardHeight;
  const rows: ShelfRowLayout[] = [];
  let offset = 0;
  for (const level of BOOK_LEVELS) {
    for (let index = 0; index < level.books.length; index += columnCount) {
      const hasSign = index === 0;
      const height = shelfHeight + (hasSign ? boardHeight : 0);
      rows.push({
        level,
        books: level.books.slice(index, index + columnCount),
        hasSign,
        offset,
        height,
      });
      offset += height;
    }
  }
  return { rows, coverWidth, boardHeight, sideWidth, contentHeight: offset };
}

/** Brings the row at `rowIndex` as near to the top of the list as the content allows. */
export function getShelfScrollTarget(
  { rows, contentHeight }: ShelfLayout,
  rowIndex: number,
  listHeight: number,
) {
  const offset = clampValue(rows[rowIndex]?.offset ?? 0, 0, contentHeight - listHeight);
  const firstRowIndex = rows.findLastIndex((row) => row.offset <= offset);
  const lastRowIndex = rows.findLastIndex((row) => row.offset < offset + listHeight);
  return { offset, firstRowIndex, visibleRowCount: lastRowIndex - firstRowIndex + 1 };
}
