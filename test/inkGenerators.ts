import { GLYPH_IDS } from '@/data/glyphs/font';
import { getStrokeTemplate } from '@/data/glyphs/strokeTemplates';
import {
  getDistance,
  interpolatePoint,
  measurePolyline,
  resamplePolyline,
} from '@/geometry/polyline';
import { getBoundingRect } from '@/geometry/rect';
import { isDotStroke } from '@/tracing/checkStroke';
import { createRange } from '@/utils/array';

export const ALL_STROKES = GLYPH_IDS.flatMap((glyphId) =>
  getStrokeTemplate(glyphId).strokes.map(({ points, order }) => ({
    label: `${glyphId}#${order}`,
    points,
  })),
);

export const LINE_STROKES = ALL_STROKES.filter(({ points }) => !isDotStroke(points));

export function getStrokePoints(glyphId) {
  return getStrokeTemplate(glyphId).strokes.map(({ points }) => points);
}

export function pickFloat(min, max, random) {
  return min + ((max - min) * random(0, 10_000)) / 10_000;
}

/** The part of `points` between two fractions of its length. */
export function sliceStroke(points, startFraction, endFraction) {
  const samples = resamplePolyline(points, 0.01);
  const lastIndex = samples.length - 1;
  return samples.slice(Math.round(startFraction * lastIndex), endFraction * lastIndex + 1);
}

export function getMaxDrift(points) {
  return Math.min(0.06, 0.12 * measurePolyline(points));
}

function displacePoint(point, distance, angle) {
  return [point[0] + distance * Math.cos(angle), point[1] + distance * Math.sin(angle)];
}

export function addOffset(points, distance, random) {
  const angle = pickFloat(0, 2 * Math.PI, random);
  return points.map((point) => displacePoint(point, distance, angle));
}

export function addJitter(points, radius, random) {
  return points.map((point) =>
    displacePoint(
      point,
      radius * Math.sqrt(pickFloat(0, 1, random)),
      pickFloat(0, 2 * Math.PI, random),
    ),
  );
}

/** A displacement of up to `amplitude` whose size and direction vary smoothly. */
export function addDrift(points, amplitude, random) {
  const phase = pickFloat(0, 2 * Math.PI, random);
  const cycleCount = pickFloat(0.3, 3, random);
  const startAngle = pickFloat(0, 2 * Math.PI, random);
  const rotation = pickFloat(-Math.PI, Math.PI, random);
  return points.map((point, index) => {
    const fraction = index / points.length;
    const distance = amplitude * Math.sin(phase + 2 * Math.PI * cycleCount * fraction);
    return displacePoint(point, distance, startAngle + rotation * fraction);
  });
}

export function addOvershoot(points, distance) {
  const [previous, end] = points.slice(-2);
  return [...points, interpolatePoint(end, previous, -distance / getDistance(previous, end))];
}

/** Touch events at random intervals of up to `maxGap` along the stroke. */
export function sampleUnevenly(points, maxGap, random) {
  const samples = resamplePolyline(points, 0.01);
  const events = [];
  for (let index = 0; index < samples.length - 1; index += random(1, Math.round(maxGap * 100))) {
    events.push(samples[index]);
  }
  return [...events, samples.at(-1)];
}

/** Crosses the stroke from side to side, advancing by `pitch` with each crossing. */
export function createZigzagInk(points, amplitude, pitch) {
  const samples = resamplePolyline(points, pitch);
  const vertices = samples.slice(1).map((point, index) => {
    const angle = Math.atan2(point[1] - samples[index][1], point[0] - samples[index][0]);
    return displacePoint(point, index % 2 ? amplitude : -amplitude, angle + Math.PI / 2);
  });
  return [points[0], ...vertices, points.at(-1)];
}

/** Hatches the stroke's padded bounds, from its start to its end. */
export function createHatching(points, rowCount) {
  const { x, y, width, height } = getBoundingRect(points);
  const vertices = createRange(0, rowCount).map((row) => [
    row % 2 ? x - 0.08 : x + width + 0.08,
    y - 0.04 + ((height + 0.08) * row) / rowCount,
  ]);
  return [points[0], ...vertices, points.at(-1)];
}

/** Circles around the stroke while advancing along it by `pitch` per turn. */
export function createCoil(points, radius, pitch) {
  return resamplePolyline(points, pitch / 12).map((point, index) =>
    displacePoint(point, radius, (index * Math.PI) / 6),
  );
}

/** Advances by `forwardCount` samples of 0.02, returns by two thirds of that, and repeats. */
export function createOscillatingInk(points, forwardCount) {
  const samples = resamplePolyline(points, 0.02);
  const legCount = Math.min(forwardCount, Math.floor(samples.length / 2));
  const stride = Math.ceil(legCount / 3);
  const ink = [];
  for (let index = 0; index < samples.length; index += stride) {
    const leg = samples.slice(index, index + legCount + 1);
    ink.push(...leg, ...leg.slice(stride).reverse());
  }
  return ink;
}
