import { mapGeometry } from '@/theme/scenery';
import { clampValue } from '@/utils/clampValue';

/** Beyond this scale a wider window shows more landscape instead. */
const MAX_ROAD_SCALE = 1.4;

/** Pixel sizes of the map. Heights are whole, so that no seam opens between its pictures. */
export interface MapLayout {
  width: number;
  /** Pixels per map unit. */
  scale: number;
  startHeight: number;
  rowHeight: number;
  finishHeight: number;
}

export function getMapLayout(width: number): MapLayout {
  const scale = Math.max(
    Math.min(width / mapGeometry.roadWidth, MAX_ROAD_SCALE),
    width / mapGeometry.fullWidth,
  );
  return {
    width,
    scale,
    startHeight: Math.round(mapGeometry.startHeight * scale),
    rowHeight: Math.round(mapGeometry.rowHeight * scale),
    finishHeight: Math.round(mapGeometry.finishHeight * scale),
  };
}

/** -1 where the unit is left of the middle, and 1 where it is right of it. */
export function getRowSide(rowIndex: number): number {
  return rowIndex % 2 === 0 ? -1 : 1;
}

export function getRowOffset(layout: MapLayout, rowIndex: number): number {
  return layout.startHeight + rowIndex * layout.rowHeight;
}

/** The scroll offset that centers the row, as far as the map's ends allow, and the rows in view. */
export function getScrollTarget(
  layout: MapLayout,
  rowIndex: number,
  rowCount: number,
  viewportHeight: number,
) {
  const { startHeight, rowHeight, finishHeight } = layout;
  const centeredOffset = getRowOffset(layout, rowIndex + 0.5) - viewportHeight / 2;
  const maxOffset = getRowOffset(layout, rowCount) + finishHeight - viewportHeight;
  // The horizon stays in view while the row is well inside the first screenful.
  const isNearStart = getRowOffset(layout, rowIndex + 1.5) <= viewportHeight;
  const offset = isNearStart ? 0 : clampValue(centeredOffset, 0, maxOffset);
  const firstRowIndex = Math.max(0, Math.floor((offset - startHeight) / rowHeight));
  const endRowIndex = Math.ceil((offset + viewportHeight - startHeight) / rowHeight);
  return { offset, firstRowIndex, visibleRowCount: Math.max(1, endRowIndex - firstRowIndex) };
}

/** Positions a square of `size` pixels around a point in map units, measured from a row's top middle. */
export function getSquareStyle(layout: MapLayout, centerX: number, centerY: number, size: number) {
  return {
    position: 'absolute',
    left: (layout.width - size) / 2 + centerX * layout.scale,
    top: centerY * layout.scale - size / 2,
    width: size,
    height: size,
  } as const;
}
