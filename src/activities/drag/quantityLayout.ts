import { layOutRows } from '@/geometry/grid';
import { insetRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import type { Rect, Size } from '@/types/geometry';
import type { QuantityDragItem } from '@/types/items/drag';
import { createRange, getElement } from '@/utils/array';
import type { StageLayout, Target } from '../activityDefinition';
import { getStageScale, splitStage } from '../board/stageRegions';

export const SUBMIT_ID = 'drag-submit';
/** A single supply of whole fives fills rows like a ten-frame; any other fills two rows. */
const ROW_LENGTH = 5;

interface SupplyLayout {
  pileRect: Rect;
  /** This supply's part of the container. */
  sectionRect: Rect;
  cellRects: readonly Rect[];
}

export interface QuantityLayout extends StageLayout {
  containerRect: Rect;
  rimWidth: number;
  /** Holds the piles and the tick. */
  trayRect: Rect;
  supplies: readonly SupplyLayout[];
  submitRect: Rect;
}

export function getPileId(supplyIndex: number): string {
  return `drag-pile-${supplyIndex}`;
}

export function getSectionId(supplyIndex: number): string {
  return `drag-section-${supplyIndex}`;
}

function layOutSectionCells(tileCount: number, bounds: Rect, isOnlySection: boolean): Rect[] {
  const columnCount =
    isOnlySection && tileCount % ROW_LENGTH === 0 ? ROW_LENGTH : Math.ceil(tileCount / 2);
  const rowCount = Math.ceil(tileCount / columnCount);
  const width = Math.min(bounds.width / columnCount, (1.3 * bounds.height) / rowCount);
  const height = Math.min(bounds.height / rowCount, isOnlySection ? width * 1.15 : Infinity);
  const rows = createRange(1, rowCount).map(() => Array<number>(columnCount).fill(width));
  return layOutRows(rows, height, bounds, 0).slice(0, tileCount);
}

/** The piles and the tick sit under the container, or beside it on a low, wide board. */
function splitBoard(boardRect: Rect, supplyCount: number, scale: number) {
  const buttonSize = 88 * scale;
  const buttonGap = (56 * scale) / supplyCount;
  const gap = 16 * scale;
  const trayWidth = supplyCount * (buttonSize + buttonGap) + buttonSize + gap;
  const [containerRect, trayRect] =
    boardRect.width > 2.5 * boardRect.height
      ? splitLeftRight(boardRect, boardRect.width - trayWidth - gap, gap)
      : splitTopBottom(boardRect, boardRect.height - buttonSize - gap, gap);
  const buttonWidths = Array<number>(supplyCount + 1).fill(buttonSize);
  const buttonRects = layOutRows([buttonWidths], buttonSize, trayRect, buttonGap);
  return { containerRect, trayRect, buttonRects };
}

export function layOutQuantityStage(item: QuantityDragItem, stageSize: Size): QuantityLayout {
  const scale = getStageScale(stageSize);
  const supplyCount = item.supplies.length;
  const hasLargeSupply = supplyCount > 1 || getElement(item.supplies, 0).tileCount > 2 * ROW_LENGTH;
  const { stimulusRect, boardRect } = splitStage(item, stageSize, hasLargeSupply ? 0.2 : 0.33);
  const { containerRect, trayRect, buttonRects } = splitBoard(boardRect, supplyCount, scale);
  const submitRect = getElement(buttonRects, supplyCount);

  const rimWidth = 6 * scale;
  const innerRect = insetRect(containerRect, rimWidth);
  const width = innerRect.width / supplyCount;
  const supplies = item.supplies.map(({ tileCount }, index) => {
    const sectionRect = { ...innerRect, x: innerRect.x + index * width, width };
    const cellBounds = insetRect(sectionRect, 4 * scale);
    const cellRects = layOutSectionCells(tileCount, cellBounds, supplyCount === 1);
    return { pileRect: getElement(buttonRects, index), sectionRect, cellRects };
  });
  const targets = supplies.flatMap(({ pileRect, sectionRect }, index): Target[] => [
    { id: getPileId(index), rect: pileRect, role: 'draggable' },
    { id: getSectionId(index), rect: sectionRect, role: 'destination' },
  ]);
  targets.push({ id: SUBMIT_ID, rect: submitRect, role: 'button' });
  return { stimulusRect, containerRect, rimWidth, trayRect, supplies, submitRect, targets };
}
