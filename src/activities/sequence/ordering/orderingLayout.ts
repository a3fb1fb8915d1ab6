import { layOutCells, layOutGrid } from '@/geometry/grid';
import { getCenter, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import type { Point, Rect, Size } from '@/types/geometry';
import type { OrderingItem } from '@/types/items/sequence';
import { getElement } from '@/utils/array';
import { getMaxStretch } from '../../board/cardMetrics';
import { getMaxAspectRatio, getStageScale, splitStage } from '../../board/stageRegions';
import { layOutTiles, type DragLayout } from '../../drag/dragLayout';
import type { DragState } from '../../drag/dragState';
import { createRowItem, getOpenCards } from './rowItem';

/** Lengths in design pixels. */
const ARROW_SPACE = 30;
const REGION_GAP = 10;
const MAX_CARD_SIDE = 132;

export interface OrderingLayout extends DragLayout {
  trackRect: Rect;
  /** Points from the first slot to the last. */
  arrow: { start: Point; end: Point; thickness: number };
}

interface Arrangement extends Pick<OrderingLayout, 'trackRect' | 'arrow'> {
  slotRects: Rect[];
  trayRects: Rect[];
}

/** The largest card within `maxSize`. It may stretch, so that a thin visual is still a large target. */
function fitCard(maxSize: Size, aspectRatio: number, scale: number): Size {
  const maxHeight = (MAX_CARD_SIDE * scale) / Math.min(aspectRatio, 1);
  const height = Math.min(maxSize.height, maxSize.width / aspectRatio, maxHeight);
  const minSide = 72 * scale;
  return {
    width: Math.min(maxSize.width, Math.max(height * aspectRatio, minSide)),
    height: Math.min(maxSize.height, Math.max(height * 1.06, minSide)),
  };
}

function layOutTray(item: OrderingItem, bounds: Rect, scale: number): Rect[] {
  return layOutGrid(getOpenCards(item).length, bounds, {
    gap: 8 * scale,
    aspectRatio: getMaxAspectRatio(item.cards),
    maxCellHeight: MAX_CARD_SIDE * scale,
    maxStretch: getMaxStretch(item.cards, getMaxAspectRatio(item.cards) > 1.5 ? 1.8 : 1.1),
  });
}

/** The slots in a row with the arrow under them, above the tray. */
function arrangeHorizontally(item: OrderingItem, bounds: Rect, scale: number): Arrangement {
  const cardCount = item.cards.length;
  const gap = (cardCount < 5 ? 8 : 3) * scale;
  const padding = (cardCount < 5 ? 8 : 2) * scale;
  const frameHeight = (ARROW_SPACE + 16) * scale;
  const sharedHeight = bounds.height - frameHeight - REGION_GAP * scale;
  const maxSize = {
    width: (bounds.width - 2 * padding - gap * (cardCount - 1)) / cardCount,
    height: sharedHeight * (item.sizeTrend ? 0.5 : 0.45),
  };
  const cellSize = fitCard(maxSize, getMaxAspectRatio(item.cards), scale);
  const trackHeight = Math.max(cellSize.height + frameHeight, bounds.height * 0.38);
  const [trackRect, trayRect] = splitTopBottom(bounds, trackHeight, REGION_GAP * scale);
  const grid = { columnCount: cardCount, cellSize, gap };
  const slotBounds = { ...trackRect, height: trackHeight - (ARROW_SPACE - 6) * scale };
  const slotRects = layOutCells(cardCount, grid, slotBounds);

  const firstRect = getElement(slotRects, 0);
  const arrowY = firstRect.y + cellSize.height + ARROW_SPACE * 0.6 * scale;
  const startX = firstRect.x + 20 * scale;
  const endX = getElement(slotRects, cardCount - 1).x + cellSize.width - 16 * scale;
  return {
    trackRect,
    arrow: { start: [startX, arrowY], end: [endX, arrowY], thickness: 6 * scale },
    slotRects,
    trayRects: item.sizeTrend
      ? layOutCells(getOpenCards(item).length, grid, trayRect)
      : layOutTray(item, trayRect, scale),
  };
}

/** The slots in a column with the arrow behind them, beside the tray. */
function arrangeVertically(item: OrderingItem, bounds: Rect, scale: number): Arrangement {
  const cardCount = item.cards.length;
  const gap = (cardCount < 5 ? 14 : 6) * scale;
  const trackWidth = bounds.width * (item.sizeTrend ? 0.5 : 0.45);
  const [trackRect, trayRect] = splitLeftRight(bounds, trackWidth, REGION_GAP * scale);
  const maxSize = {
    width: trackWidth - REGION_GAP * scale,
    height: (bounds.height - 2 * (ARROW_SPACE + 6) * scale - gap * (cardCount - 1)) / cardCount,
  };
  const cellSize = fitCard(maxSize, getMaxAspectRatio(item.cards), scale);
  const grid = { columnCount: 1, cellSize, gap };
  const slotRects = layOutCells(cardCount, grid, trackRect);

  const [arrowX] = getCenter(trackRect);
  const startY = getElement(slotRects, 0).y - 18 * scale;
  const endY = getElement(slotRects, cardCount - 1).y + cellSize.height + 24 * scale;
  return {
    trackRect,
    arrow: { start: [arrowX, startY], end: [arrowX, endY], thickness: 6 * scale },
    slotRects,
    trayRects: item.sizeTrend
      ? layOutCells(getOpenCards(item).length, grid, trayRect)
      : layOutTray(item, trayRect, scale),
  };
}

/** Uses the orientation that draws the cards larger. */
export function layOutOrderingStage(
  item: OrderingItem,
  state: DragState,
  stageSize: Size,
): OrderingLayout {
  const scale = getStageScale(stageSize);
  const { stimulusRect, boardRect } = splitStage(item, stageSize, 0.28);
  const getContentHeight = ({ width, height }: Size) =>
    Math.min(height, width / getMaxAspectRatio(item.cards));
  const getScore = ({ slotRects, trayRects }: Arrangement) =>
    getContentHeight(getElement(slotRects, 0)) * getContentHeight(getElement(trayRects, 0));

  const horizontal = arrangeHorizontally(item, boardRect, scale);
  const vertical = arrangeVertically(item, boardRect, scale);
  // Numerals, letters and sizes read from left to right, even where a column would be larger.
  const isVertical = hasWideCards(item) && getScore(vertical) > getScore(horizontal);
  const { slotRects, trayRects, ...track } = isVertical ? vertical : horizontal;

  const slots = slotRects.map((rect) => ({ rect, outlineRect: rect, tileRects: [rect] }));
  const arrangement = { panelRects: [], fixedVisuals: [], slots };
  const tileLayout = layOutTiles(createRowItem(item.cards), state, arrangement, trayRects);
  return { ...tileLayout, ...track, stimulusRect };
}

function hasWideCards({ cards }: OrderingItem): boolean {
  const isShortText = cards.every(
    ({ visual }) => visual.kind === 'text' && visual.text.length <= 3,
  );
  return !isShortText && getMaxAspectRatio(cards) > 1;
}
