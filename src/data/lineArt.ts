import { formatEllipse } from '@/geometry/shapePaths';
import type { Point, Rect } from '@/types/geometry';
import type { DrawingPath, DrawingVisual } from '@/types/visual';

/** Side of the square in which dot pictures and coloring pictures are drawn. */
export const LINE_ART_SIZE = 100;
export const INK_COLOR = '#1B2433';
export const PAPER_COLOR = '#FFFFFF';
const OUTLINE_WIDTH = 1.8;

export function createLineArt(paths: readonly DrawingPath[]): DrawingVisual {
  return { kind: 'drawing', width: LINE_ART_SIZE, height: LINE_ART_SIZE, paths };
}

export function createLine(d: string, stroke = INK_COLOR): DrawingPath {
  return { d, stroke, strokeWidth: 1.4 };
}

export function createOutlinedShape(d: string, fill: string): DrawingPath {
  return { d, fill, stroke: INK_COLOR, strokeWidth: OUTLINE_WIDTH };
}

/** The white rim keeps the eye visible on a dark fill. */
export function createEye(x: number, y: number, radius = 3): DrawingPath[] {
  return [
    { d: formatEllipse(x, y, radius + 0.6), fill: PAPER_COLOR },
    { d: formatEllipse(x, y, radius), fill: INK_COLOR },
    { d: formatEllipse(x + radius / 4, y - radius / 4, radius * 0.375), fill: PAPER_COLOR },
  ];
}

/** Two eyes, each `eyeOffset` from `x`, above a smile. */
export function createFace(x: number, y: number, eyeOffset: number, eyeRadius = 3): DrawingPath[] {
  const smileWidth = eyeOffset * 1.1;
  return [
    ...createEye(x - eyeOffset, y, eyeRadius),
    ...createEye(x + eyeOffset, y, eyeRadius),
    createLine(
      `M${x - smileWidth / 2} ${y + eyeRadius * 2}q${smileWidth / 2} ${smileWidth / 2} ${smileWidth} 0`,
    ),
  ];
}

/** The position of a line art point when the picture is drawn in `pictureRect`. */
export function convertFromLineArt([x, y]: Point, pictureRect: Rect): Point {
  const scale = pictureRect.width / LINE_ART_SIZE;
  return [pictureRect.x + x * scale, pictureRect.y + y * scale];
}

export function convertToLineArt([x, y]: Point, pictureRect: Rect): Point {
  const scale = pictureRect.width / LINE_ART_SIZE;
  return [(x - pictureRect.x) / scale, (y - pictureRect.y) / scale];
}
