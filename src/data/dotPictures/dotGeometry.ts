import svgpath from 'svgpath';
import type { Point } from '@/types/geometry';
import type { DotPicture } from '@/types/items/dots';
import type { DrawingPath, DrawingVisual } from '@/types/visual';
import { createLineArt, createOutlinedShape, INK_COLOR, PAPER_COLOR } from '../lineArt';

const DOT_MARKER = '|';

/** The center of each dot, in joining order. */
export function getDotPoints({ outline }: DotPicture): Point[] {
  const points: Point[] = [];
  // A zero-length move keeps the current point, and the iterator reports that point.
  svgpath(outline.replaceAll(DOT_MARKER, 'm0 0')).iterate(([command], _index, x, y) => {
    if (command === 'm') points.push([x, y]);
  });
  return points;
}

/** The diameter of a numbered disc. It shrinks with `dotCount`, to 37 px on the smallest screen. */
export function getDotDiameter(dotCount: number): number {
  return Math.max(12.8, 17.5 - 0.28 * dotCount);
}

/** SVG path data through the first `dotCount` dots; the closed outline by default. */
export function getOutlinePath({ outline }: DotPicture, dotCount?: number): string {
  return outline.split(DOT_MARKER).slice(0, dotCount).join('');
}

function removeColor(path: DrawingPath): DrawingPath {
  return {
    ...path,
    fill: path.fill && (path.fill === INK_COLOR ? INK_COLOR : PAPER_COLOR),
    stroke: path.stroke && (path.stroke === PAPER_COLOR ? PAPER_COLOR : INK_COLOR),
  };
}

/** The pre-drawn parts in black and white, without the outline. */
export function drawUnjoinedPicture(picture: DotPicture): DrawingVisual {
  const { background = [], fill, details } = picture;
  const paths = [...background, { d: getOutlinePath(picture), fill }, ...details];
  return createLineArt(paths.map(removeColor));
}

export function drawFinishedPicture(picture: DotPicture): DrawingVisual {
  const { background = [], fill, patches = [], details } = picture;
  const d = getOutlinePath(picture);
  const outlinePath = createOutlinedShape(d, 'none');
  return createLineArt([...background, { d, fill }, ...patches, outlinePath, ...details]);
}
