import { layOutGrid } from '@/geometry/grid';
import { splitTopBottom } from '@/geometry/rect';
import type { Rect, Size } from '@/types/geometry';
import type { SlotDragItem } from '@/types/items/drag';
import { getElement } from '@/utils/array';
import type { StageLayout, Target } from '../activityDefinition';
import { splitPictureAndTray } from '../board/splitPictureAndTray';
import { getMaxAspectRatio, getStageScale, splitStage } from '../board/stageRegions';
import { getSlotId, getTileId, isTilePlaced, type DragState } from './dragState';
import {
  arrangeRowCells,
  layOutGroupSlots,
  layOutRowSlots,
  type SlotArrangement,
} from './slotLayout';
import { isWordRow, layOutWordRow } from './wordRowLayout';

/** Square tiles that fit on one row of the tray. */
const TRAY_ROW_CAPACITY = 4.5;

export interface DragLayout extends StageLayout, SlotArrangement {
  /** Where each tile is now: in the tray or in its slot. */
  tileRects: readonly Rect[];
}

export function layOutDragStage(item: SlotDragItem, state: DragState, stageSize: Size): DragLayout {
  if (item.variant === 'row' && isWordRow(item)) {
    const { stimulusRect, panelRect, cellRects, trayRects } = layOutWordRow(item, stageSize);
    const wordArrangement = arrangeRowCells(item, panelRect, cellRects);
    return { ...layOutTiles(item, state, wordArrangement, trayRects), stimulusRect };
  }

  const scale = getStageScale(stageSize);
  const aspectRatio = getMaxAspectRatio(state.tiles);
  const hasOneTrayRow = state.tiles.length * aspectRatio <= TRAY_ROW_CAPACITY;
  const { stimulusRect, boardRect } = splitStage(item, stageSize, hasOneTrayRow ? 0.38 : 0.28);

  const isLine = item.variant === 'row' && !item.diagram;
  const slotFraction = (isLine ? 0.5 : 0.64) - (hasOneTrayRow ? 0 : 0.08);
  const gap = 14 * scale;
  const [slotsRect, trayRect] =
    item.variant === 'row' && item.diagram
      ? splitPictureAndTray(item.diagram.backdrop, boardRect, slotFraction, gap)
      : splitTopBottom(boardRect, boardRect.height * slotFraction, gap);
  const arrangement =
    item.variant === 'row'
      ? layOutRowSlots(item, slotsRect, scale)
      : layOutGroupSlots(item, slotsRect, scale);

  const trayRects = layOutGrid(state.tiles.length, trayRect, {
    gap: 10 * scale,
    aspectRatio,
    maxCellHeight: 104 * scale,
    maxStretch: 1.4,
  });
  return { ...layOutTiles(item, state, arrangement, trayRects), stimulusRect };
}

/** Puts each tile at its index in `trayRects`, or in the slot that holds it. */
export function layOutTiles(
  item: SlotDragItem,
  state: DragState,
  arrangement: SlotArrangement,
  trayRects: readonly Rect[],
): DragLayout {
  const tileRects = [...trayRects];
  const targets = trayRects
    .map((rect, index): Target => ({ id: getTileId(index), rect, role: 'draggable' }))
    .filter((_, index) => !isTilePlaced(state, index));

  arrangement.slots.forEach((slot, slotIndex) => {
    const tileIndexes = getElement(state.slots, slotIndex);
    tileIndexes.forEach((tileIndex, position) => {
      tileRects[tileIndex] = getElement(slot.tileRects, position);
    });
    if (item.variant === 'groups' || tileIndexes.length === 0) {
      targets.push({ id: getSlotId(slotIndex), rect: slot.rect, role: 'destination' });
    }
  });
  return { ...arrangement, tileRects, targets };
}
