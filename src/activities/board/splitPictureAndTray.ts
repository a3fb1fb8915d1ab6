import { fitRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import type { Rect, Size } from '@/types/geometry';

const PICTURE_WIDTH_FRACTION = 0.68;

/** Puts the tray below the picture, or beside it if that draws the picture larger. */
export function splitPictureAndTray(
  pictureSize: Size,
  bounds: Rect,
  pictureHeightFraction: number,
  gap: number,
) {
  const rows = splitTopBottom(bounds, bounds.height * pictureHeightFraction, gap);
  const columns = splitLeftRight(bounds, bounds.width * PICTURE_WIDTH_FRACTION, gap);
  const isLargerInColumn =
    fitRect(pictureSize, columns[0]).width > fitRect(pictureSize, rows[0]).width;
  return bounds.width > 1.5 * bounds.height && isLargerInColumn ? columns : rows;
}
