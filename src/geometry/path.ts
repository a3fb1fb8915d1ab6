import svgpath from 'svgpath';
import type { Point } from '@/types/geometry';
import { createRange } from '@/utils/array';
import { interpolatePoint, resamplePolyline, type Polyline } from './polyline';

const CURVE_SEGMENT_COUNT = 16;

function flattenCubic(from: Point, control1: Point, control2: Point, to: Point): Point[] {
  return createRange(0, CURVE_SEGMENT_COUNT).map((index) => {
    const fraction = index / CURVE_SEGMENT_COUNT;
    const middle = interpolatePoint(control1, control2, fraction);
    return interpolatePoint(
      interpolatePoint(interpolatePoint(from, control1, fraction), middle, fraction),
      interpolatePoint(middle, interpolatePoint(control2, to, fraction), fraction),
      fraction,
    );
  });
}

/**
 * Samples one open subpath of lines, Bézier curves and arcs at intervals of at most `maxSpacing`.
 * The end of every segment is a sample, so corners stay exact.
 */
export function samplePath(pathData: string, maxSpacing: number): Point[] {
  const samples: Point[] = [];
  const appendSegment = (polyline: Polyline) =>
    samples.push(...resamplePolyline(polyline, maxSpacing).slice(1));

  svgpath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, segmentIndex, x, y) => {
      const from: Point = [x, y];
      if (segment[0] === 'M' && segmentIndex === 0) samples.push([segment[1], segment[2]]);
      else if (segment[0] === 'L') appendSegment([from, [segment[1], segment[2]]]);
      else if (segment[0] === 'H') appendSegment([from, [segment[1], y]]);
      else if (segment[0] === 'V') appendSegment([from, [x, segment[1]]]);
      else if (segment[0] === 'C') {
        const [, x1, y1, x2, y2, endX, endY] = segment;
        appendSegment(flattenCubic(from, [x1, y1], [x2, y2], [endX, endY]));
      } else if (segment[0] === 'Q') {
        const [, x1, y1, endX, endY] = segment;
        const to: Point = [endX, endY];
        const getCubicControl = (end: Point) => interpolatePoint(end, [x1, y1], 2 / 3);
        appendSegment(flattenCubic(from, getCubicControl(from), getCubicControl(to), to));
      } else throw new Error(`Unsupported command ${segment[0]} in pathData: ${pathData}`);
    });
  if (samples.length < 2) throw new Error(`Invalid pathData: ${pathData}`);
  return samples;
}

/** Scales `pathData` about the origin, then translates it by `offset`. */
export function transformPath(pathData: string, scale: number, offset: Point): string {
  return svgpath(pathData).scale(scale).translate(offset[0], offset[1]).round(2).toString();
}

function formatPoint(point: Point): string {
  'worklet';
  return `${point[0].toFixed(1)} ${point[1].toFixed(1)}`;
}

export function formatMove(point: Point): string {
  'worklet';
  return `M${formatPoint(point)}`;
}

export function formatLine(point: Point): string {
  'worklet';
  return `L${formatPoint(point)}`;
}

/** A curve that rounds the corner at `vertex` and ends halfway to `nextVertex`. */
export function formatCorner(vertex: Point, nextVertex: Point): string {
  'worklet';
  return `Q${formatPoint(vertex)} ${formatPoint(interpolatePoint(vertex, nextVertex, 0.5))}`;
}

/** SVG path data, to a tenth of a unit. */
export function formatPolyline(polyline: Polyline): string {
  'worklet';
  return polyline.map((point, index) => (index ? formatLine(point) : formatMove(point))).join('');
}

export function formatPolygon(polygon: readonly Point[]): string {
  return `${formatPolyline(polygon)}Z`;
}

/** Like `formatPolyline`, with every corner rounded. */
export function formatSmoothPolyline(polyline: Polyline): string {
  return polyline
    .map((point, index) => {
      const nextPoint = polyline[index + 1];
      const segment = nextPoint ? formatCorner(point, nextPoint) : formatLine(point);
      return index === 0 ? formatMove(point) + segment : segment;
    })
    .join('');
}
