import { fitGrid, layOutCells, layOutGrid } from '@/geometry/grid';
import { fitRect, insetRect, splitTopBottom } from '@/geometry/rect';
import { getAspectRatio, SKEWER_OVERHANG } from '@/geometry/visualSize';
import type { Rect } from '@/types/geometry';
import type { CellDiagram, GroupsDragItem, RowDragItem } from '@/types/items/drag';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { getMaxAspectRatio } from '../board/stageRegions';

/** A row wraps only when one line would make its cells lower than this. */
const MIN_CELL_HEIGHT = 36;

export interface SlotArrangement {
  panelRects: readonly Rect[];
  /** The given cells of a row, or the labels of groups. */
  fixedVisuals: readonly { visual: Visual; rect: Rect }[];
  /** `rect` accepts drops; the tiles come to rest at `tileRects`, inside `outlineRect`. */
  slots: readonly { rect: Rect; outlineRect: Rect; tileRects: readonly Rect[] }[];
}

function layOutLineCells(item: RowDragItem, innerRect: Rect, scale: number): Rect[] {
  const cellCount = item.cells.length;
  const visuals = [...item.cells, ...item.tiles.map((tile) => tile.visual)];
  const aspectRatio = Math.max(...visuals.map((visual) => (visual ? getAspectRatio(visual) : 1)));
  const gap = (item.hasSkewer ? 2 : 6) * scale;
  const maxCellHeight = Math.min(innerRect.height, 110 * scale);

  // The panel's padding holds the other half of the skewer's overhang.
  const lineLength = cellCount + (item.hasSkewer ? SKEWER_OVERHANG / 2 : 0);
  const oneLineHeight = (innerRect.width - gap * (cellCount - 1)) / lineLength / aspectRatio;
  const height = Math.min(oneLineHeight, maxCellHeight);
  const grid =
    oneLineHeight >= MIN_CELL_HEIGHT
      ? { columnCount: cellCount, cellSize: { width: height * aspectRatio, height }, gap }
      : fitGrid(cellCount, innerRect, { gap, aspectRatio, maxCellHeight });
  return layOutCells(cellCount, grid, innerRect);
}

function layOutDiagramCells({ backdrop, cellRects }: CellDiagram, innerRect: Rect): Rect[] {
  const frame = fitRect(backdrop, innerRect);
  const unit = frame.width / backdrop.width;
  return cellRects.map(({ x, y, width, height }) => ({
    x: frame.x + x * unit,
    y: frame.y + y * unit,
    width: width * unit,
    height: height * unit,
  }));
}

export function layOutRowSlots(item: RowDragItem, bounds: Rect, scale: number): SlotArrangement {
  const { diagram } = item;
  const innerRect = insetRect(bounds, 10 * scale);
  const cellRects = diagram
    ? layOutDiagramCells(diagram, innerRect)
    : layOutLineCells(item, innerRect, scale);
  const arrangement = arrangeRowCells(item, bounds, cellRects);
  if (!diagram) return arrangement;
  const backdrop = { visual: diagram.backdrop, rect: innerRect };
  return { ...arrangement, fixedVisuals: [backdrop, ...arrangement.fixedVisuals] };
}

export function arrangeRowCells(
  item: RowDragItem,
  panelRect: Rect,
  cellRects: readonly Rect[],
): SlotArrangement {
  return {
    panelRects: [panelRect],
    fixedVisuals: item.cells.flatMap((visual, index) =>
      visual ? [{ visual, rect: getElement(cellRects, index) }] : [],
    ),
    slots: cellRects
      .filter((_, index) => !item.cells[index])
      .map((rect) => ({ rect, outlineRect: rect, tileRects: [rect] })),
  };
}

export function layOutGroupSlots(
  item: GroupsDragItem,
  bounds: Rect,
  scale: number,
): SlotArrangement {
  // Equal capacity keeps a group's size from revealing how many tiles belong in it.
  const capacity = Math.max(...item.groups.map((group) => group.expectedValues.length));
  const panelRects = layOutGrid(item.groups.length, bounds, {
    gap: 10 * scale,
    aspectRatio: 0.55,
    maxStretch: capacity === 1 ? 1.25 : 2,
  });
  const panels = panelRects.map((rect) => {
    const innerRect = insetRect(rect, 8 * scale);
    const labelHeight = innerRect.height * (capacity === 1 ? 0.56 : 0.38);
    const [labelRect, contentRect] = splitTopBottom(innerRect, labelHeight, 6 * scale);
    const tileRects = layOutGrid(capacity, insetRect(contentRect, capacity === 1 ? 0 : 7 * scale), {
      gap: 4 * scale,
      aspectRatio: getMaxAspectRatio(item.tiles),
    });
    const outlineRect = capacity === 1 ? getElement(tileRects, 0) : contentRect;
    return { rect, labelRect, outlineRect, tileRects };
  });
  return {
    panelRects,
    fixedVisuals: item.groups.map(({ label }, index) => ({
      visual: label.visual,
      rect: getElement(panels, index).labelRect,
    })),
    slots: panels,
  };
}
