import { convertFromLineArt, LINE_ART_SIZE } from '@/data/lineArt';
import { isInsidePolygon } from '@/geometry/polygon';
import { getSegmentDistance } from '@/geometry/polyline';
import { insetRect, splitTopBottom } from '@/geometry/rect';
import type { Point, Rect } from '@/types/geometry';
import type { BodyOfKind } from '@/types/worksheets';
import { createRange, getCyclicElement, getElement } from '@/utils/array';
import { drawLabel } from './lettering';
import { drawCaptionRow } from './practiceRows';
import { drawArt, drawDisc, drawRing, INKS } from './svgMarkup';

const NUMBER_OFFSET = 7.2;
const DIRECTION_COUNT = 12;

/** The point beside `dot` that is farthest from the lines that the child will draw, outside them. */
function findNumberPoint([x, y]: Point, dots: readonly Point[]): Point {
  const candidates = createRange(1, DIRECTION_COUNT).map((index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    const point: Point = [x + NUMBER_OFFSET * Math.cos(angle), y + NUMBER_OFFSET * Math.sin(angle)];
    const clearance = Math.min(
      ...dots.map((dot, dotIndex) =>
        getSegmentDistance(point, dot, getCyclicElement(dots, dotIndex + 1)),
      ),
    );
    return { point, score: isInsidePolygon(point, dots) ? clearance * 0.6 : clearance };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .point;
}

export function drawDotsBody({ points, art, word }: BodyOfKind<'dots'>, bounds: Rect): string {
  const [square, caption] = splitTopBottom(bounds, bounds.width, 4);
  const picture = insetRect(square, 6);
  const dots = points.map((point) => convertFromLineArt(point, picture));
  const numberPoints = dots.map((dot) => findNumberPoint(dot, dots));
  return [
    drawArt(art, picture),
    ...numberPoints.map((point) => drawDisc(point, 4.2, INKS.white)),
    ...numberPoints.map((point, index) =>
      drawLabel(String(index + 1), point, dots.length > 10 ? 4.6 : 5.6),
    ),
    ...dots.map((dot) => drawDisc(dot, 1.4)),
    drawRing(getElement(dots, 0), 2.8),
    drawCaptionRow(word, caption),
  ].join('');
}

export function drawColourBody({ scene, caption }: BodyOfKind<'colour'>, bounds: Rect): string {
  const [square, captionArea] = splitTopBottom(bounds, bounds.width, 4);
  const pictures = scene.map(({ art, size, ...position }) => {
    const [x, y] = convertFromLineArt([position.x, position.y], square);
    const side = (size * square.width) / LINE_ART_SIZE;
    return drawArt(art, { x, y, width: side, height: side });
  });
  return pictures.join('') + drawCaptionRow(caption, captionArea);
}
