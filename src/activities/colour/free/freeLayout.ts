import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { convertFromLineArt } from '@/data/lineArt';
import { fitRect, insetRect } from '@/geometry/rect';
import { sizes } from '@/theme/tokens';
import type { Point, Rect, Size } from '@/types/geometry';
import type { FreeColourItem } from '@/types/items/colour';
import type { StageLayout, Target } from '../../activityDefinition';
import { getSwatchId } from '../targetIds';

export const FREE_PALETTE = Object.keys(CONTENT_COLORS) as ColorId[];
export const PICTURE_ID = 'colour-picture';
export const UNDO_ID = 'colour-undo';
export const FINISH_ID = 'colour-finish';
export const PANEL_BORDER_WIDTH = 4;

/** One cell for each color and for undo, and two for the check mark. */
const CELL_COUNT = FREE_PALETTE.length + 3;
const PHONE_COLUMN_COUNT = 5;
const TABLET_COLUMN_COUNT = 7;
const LANDSCAPE_COLUMN_COUNT = 3;
const SQUARE = { width: 1, height: 1 };

export interface FreeLayout extends StageLayout {
  panelRect: Rect;
  pictureRect: Rect;
  /** Each region's `touchPoint` in stage pixels. */
  regionPoints: readonly Point[];
  swatchRects: readonly Rect[];
  undoRect: Rect;
  finishRect: Rect;
}

type Arrangement = Pick<FreeLayout, 'panelRect' | 'swatchRects' | 'undoRect' | 'finishRect'>;

function getMinCellHeight(cellWidth: number): number {
  return cellWidth < sizes.childTarget ? sizes.childTargetCompact : sizes.childTarget;
}

/** All controls in one grid, below or beside the picture. Cells touch, so no tap falls between two. */
function arrangeInGrid({ width, height }: Size, columnCount: number): Arrangement {
  const isLandscape = width > height;
  const rowCount = Math.ceil(CELL_COUNT / columnCount);
  const cellWidth = isLandscape
    ? Math.min(height / rowCount, (width * 0.4) / columnCount)
    : width / columnCount;
  const isShortPhone = columnCount === PHONE_COLUMN_COUNT && height < width + rowCount * cellWidth;
  const cellHeight = isShortPhone ? getMinCellHeight(cellWidth) : cellWidth;
  const gap = isShortPhone ? 0 : cellWidth / 8;
  const gridLength = (isLandscape ? cellWidth * columnCount : cellHeight * rowCount) + gap;
  const [longSide, shortSide] = isLandscape ? [width, height] : [height, width];
  const panelSize = Math.min(shortSide, longSide - gridLength);
  const panelStart = (longSide - gridLength - panelSize) / 2;
  const gridStart = panelStart + panelSize + gap;

  const getCellRect = (index: number, columnSpan = 1): Rect => ({
    x: (isLandscape ? gridStart : 0) + (index % columnCount) * cellWidth,
    y:
      (isLandscape ? (height - rowCount * cellHeight) / 2 : gridStart) +
      Math.floor(index / columnCount) * cellHeight,
    width: cellWidth * columnSpan,
    height: cellHeight,
  });
  return {
    panelRect: fitRect(
      SQUARE,
      isLandscape
        ? { x: panelStart, y: 0, width: panelSize, height }
        : { x: 0, y: panelStart, width, height: panelSize },
    ),
    swatchRects: FREE_PALETTE.map((_, index) => getCellRect(index)),
    undoRect: getCellRect(rowCount * columnCount - 3),
    finishRect: getCellRect(rowCount * columnCount - 2, 2),
  };
}

/** For short phones: two rows of colors below the picture, and the other controls beside it. */
function arrangeAroundCorner({ width, height }: Size): Arrangement {
  const cellWidth = width / PHONE_COLUMN_COUNT;
  const cellHeight = cellWidth < sizes.childTarget ? sizes.childTargetCompact : sizes.childTarget;
  const columnX = width - cellWidth;
  const rowsY = height - 2 * cellHeight;
  const finishBottom = rowsY - 2.25 * cellHeight;
  const finishHeight = Math.min(2 * cellHeight, finishBottom);
  const getCellRect = (x: number, y: number) => ({ x, y, width: cellWidth, height: cellHeight });
  return {
    panelRect: fitRect(SQUARE, { x: 0, y: 0, width: columnX - 2, height: rowsY }),
    swatchRects: FREE_PALETTE.map((_, index) =>
      index < 2 * PHONE_COLUMN_COUNT
        ? getCellRect(
            (index % PHONE_COLUMN_COUNT) * cellWidth,
            rowsY + Math.floor(index / PHONE_COLUMN_COUNT) * cellHeight,
          )
        : getCellRect(columnX, rowsY - cellHeight),
    ),
    undoRect: getCellRect(columnX, rowsY - 2 * cellHeight),
    finishRect: { ...getCellRect(columnX, finishBottom - finishHeight), height: finishHeight },
  };
}

/** The arrangement that leaves the picture the most room. */
function arrangeStage(stageSize: Size): Arrangement {
  if (stageSize.width > stageSize.height) return arrangeInGrid(stageSize, LANDSCAPE_COLUMN_COUNT);
  if (stageSize.width >= TABLET_COLUMN_COUNT * sizes.childTarget)
    return arrangeInGrid(stageSize, TABLET_COLUMN_COUNT);
  const grid = arrangeInGrid(stageSize, PHONE_COLUMN_COUNT);
  const corner = arrangeAroundCorner(stageSize);
  return grid.panelRect.width >= corner.panelRect.width ? grid : corner;
}

export function layOutFreeStage({ picture }: FreeColourItem, stageSize: Size): FreeLayout {
  const arrangement = arrangeStage(stageSize);
  const { panelRect, swatchRects, undoRect, finishRect } = arrangement;
  const pictureRect = insetRect(panelRect, Math.max(PANEL_BORDER_WIDTH, panelRect.width * 0.015));
  const targets: Target[] = [
    { id: PICTURE_ID, rect: panelRect, role: 'destination' },
    ...swatchRects.map((rect, index): Target => ({
      id: getSwatchId(index),
      rect,
      role: 'draggable',
    })),
    { id: UNDO_ID, rect: undoRect, role: 'button' },
    { id: FINISH_ID, rect: finishRect, role: 'button' },
  ];
  const regionPoints = picture.regions.map(({ touchPoint }) =>
    convertFromLineArt(touchPoint, pictureRect),
  );
  return { ...arrangement, pictureRect, regionPoints, targets };
}
