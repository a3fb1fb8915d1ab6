import { layOutCells } from '@/geometry/grid';
import { insetRect, splitTopBottom } from '@/geometry/rect';
import { getAspectRatio } from '@/geometry/visualSize';
import { sizes } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';
import type { RowDragItem } from '@/types/items/drag';
import { getStageScale, splitStage, STIMULUS_GAP } from '../board/stageRegions';

/** Narrower text fits the grid of square tiles. */
const MIN_WORD_ASPECT_RATIO = 1.6;
/** The sum of aspect ratios that one line holds at a readable size on the smallest phone. */
const LINE_CAPACITY = 12;
/** What a card's padding adds to its aspect ratio. */
const CARD_PADDING_RATIO = 0.7;
const MAX_STIMULUS_FRACTION = 0.5;

/** Lengths in design pixels. */
const MIN_CELL_HEIGHT = 46;
const MAX_HEIGHT = 76;
const CELL_GAP = 5;
const TILE_GAP = 8;
const PANEL_PADDING = 8;
const REGION_GAP = 14;

interface WordRowLayout {
  stimulusRect?: Rect;
  panelRect: Rect;
  cellRects: Rect[];
  trayRects: Rect[];
}

function getWordAspectRatio({ cells, tiles }: RowDragItem): number {
  const visuals = [...cells, ...tiles.map((tile) => tile.visual)];
  return Math.max(
    ...visuals.map((visual) => (visual?.kind === 'text' ? getAspectRatio(visual) : 0)),
  );
}

export function isWordRow(item: RowDragItem): boolean {
  return !item.diagram && getWordAspectRatio(item) >= MIN_WORD_ASPECT_RATIO;
}

/** Words wrap in reading order. All are equally wide, so a gap does not reveal its word. */
export function layOutWordRow(item: RowDragItem, stageSize: Size): WordRowLayout {
  const scale = getStageScale(stageSize);
  const aspectRatio = getWordAspectRatio(item);
  const maxColumnCount = Math.floor(LINE_CAPACITY / (aspectRatio + CARD_PADDING_RATIO));
  const getLineCount = (count: number) => Math.ceil(count / maxColumnCount);
  const getMinHeight = (count: number, lineHeight: number, gap: number) =>
    (getLineCount(count) * (lineHeight + gap) - gap) * scale;

  function layOutLines(count: number, bounds: Rect, gap: number): Rect[] {
    const lineCount = getLineCount(count);
    const columnCount = Math.ceil(count / lineCount);
    const height = Math.min((bounds.height + gap) / lineCount - gap, MAX_HEIGHT * scale);
    const width = Math.min((bounds.width + gap) / columnCount - gap, height * aspectRatio);
    return layOutCells(count, { columnCount, cellSize: { width, height }, gap }, bounds);
  }

  const minPanelHeight =
    getMinHeight(item.cells.length, MIN_CELL_HEIGHT, CELL_GAP) + 2 * PANEL_PADDING * scale;
  const minTrayHeight = getMinHeight(item.tiles.length, sizes.childTarget, TILE_GAP);
  const minBoardHeight = minPanelHeight + REGION_GAP * scale + minTrayHeight;
  const freeFraction = 1 - (minBoardHeight + STIMULUS_GAP * scale) / stageSize.height;
  const { stimulusRect, boardRect } = splitStage(
    item,
    stageSize,
    Math.min(freeFraction, MAX_STIMULUS_FRACTION),
  );
  const panelHeight = minPanelHeight + (boardRect.height - minBoardHeight) / 2;
  const [panelRect, trayRect] = splitTopBottom(boardRect, panelHeight, REGION_GAP * scale);
  return {
    stimulusRect,
    panelRect,
    cellRects: layOutLines(
      item.cells.length,
      insetRect(panelRect, PANEL_PADDING * scale),
      CELL_GAP * scale,
    ),
    trayRects: layOutLines(item.tiles.length, trayRect, TILE_GAP * scale),
  };
}
