import {
  getDistance,
  getEndPoint,
  interpolatePoint,
  measurePolyline,
  resamplePolyline,
  type Polyline,
} from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';
import { CORRIDOR_RADIUS, COVERAGE_RADIUS, followTemplate } from './followTemplate';
import { measureInkLength } from './inkLength';

// Every distance is a fraction of the side of the glyph box.
const MIN_COVERAGE = 0.8;
const MAX_DOT_LENGTH = 0.08;
const MAX_TAP_TRAVEL = 0.05;
const MAX_LENGTH_RATIO = 1.5;
const LENGTH_ALLOWANCE = 0.1;
/** The corridor spans most of a stroke shorter than this, so its advance is checked as well. */
const SHORT_STROKE_LENGTH = 0.5;
const MIN_ADVANCE = 0.7;
const MAX_DOT_SLIDE = 0.2;
/** How far the ink may continue past the end, as a fraction of the stroke's length. */
const OPEN_OVERSHOOT_RATIO = 0.08;
const CLOSED_OVERSHOOT_RATIO = 0.15;
const SAMPLE_SPACING = 0.02;
/** Larger coordinates cannot come from a screen. */
const MAX_COORDINATE = 100;

export type RejectionReason =
  /** No ink, or a touch that did not travel. */
  | 'tap'
  /** Correct so far; the child may resume. */
  | 'incomplete'
  | 'wrongStart'
  | 'reversed'
  | 'offPath'
  | 'overshoot'
  | 'scribble';

export type StrokeResult = { passed: true } | { passed: false; reason: RejectionReason };

export function isDotStroke(templatePoints: Polyline): boolean {
  return measurePolyline(templatePoints) < MAX_DOT_LENGTH;
}

export function isTap(inkPoints: Polyline): boolean {
  return inkPoints.every((point) => getDistance(getElement(inkPoints, 0), point) < MAX_TAP_TRAVEL);
}

/** Drops repeated points, and points with a coordinate that is NaN or out of range. */
function sanitizePoints(points: Polyline): Point[] {
  return points.filter(
    (point, index) =>
      Math.abs(point[0]) < MAX_COORDINATE &&
      Math.abs(point[1]) < MAX_COORDINATE &&
      (point[0] !== points[index - 1]?.[0] || point[1] !== points[index - 1]?.[1]),
  );
}

/** Continues the template past its end: around a closed shape again, or else straight on. */
function createOvershootSamples(samples: Polyline): Point[] {
  const end = getEndPoint(samples);
  const gap = resamplePolyline([end, getElement(samples, 0)], SAMPLE_SPACING).slice(1);
  const overlap = samples.slice(1, samples.length * CLOSED_OVERSHOOT_RATIO);
  // The bowl of an a counts as closed too, because many children draw it as a full circle.
  if (gap.length <= samples.length * CLOSED_OVERSHOOT_RATIO) return [...gap, ...overlap];
  const previous = getElement(samples, samples.length - 2);
  const overshootEnd = interpolatePoint(end, previous, -samples.length * OPEN_OVERSHOOT_RATIO);
  return resamplePolyline([end, overshootEnd], SAMPLE_SPACING).slice(1);
}

/** The ink's displacement along the template's chord, as a fraction of the chord. */
function calculateAdvance(template: Polyline, ink: Polyline): number {
  const [startX, startY] = getElement(template, 0);
  const [endX, endY] = getEndPoint(template);
  const [inkStartX, inkStartY] = getElement(ink, 0);
  const [inkEndX, inkEndY] = getEndPoint(ink);
  return (
    ((inkEndX - inkStartX) * (endX - startX) + (inkEndY - inkStartY) * (endY - startY)) /
    ((endX - startX) ** 2 + (endY - startY) ** 2)
  );
}

function diagnoseDot(dot: Point, ink: Polyline): RejectionReason | null {
  const distances = ink.map((point) => getDistance(dot, point));
  if (!distances.some((distance) => distance <= COVERAGE_RADIUS)) {
    return isTap(ink) ? 'tap' : 'wrongStart';
  }
  return distances.every((distance) => distance <= MAX_DOT_SLIDE) ? null : 'overshoot';
}

function diagnoseLine(template: Polyline, ink: Polyline): RejectionReason | null {
  if (isTap(ink)) return 'tap';
  const length = measurePolyline(template);
  const samples = resamplePolyline(template, SAMPLE_SPACING);
  const start = getElement(samples, 0);
  const end = getEndPoint(samples);
  const inkStart = getElement(ink, 0);
  const isReversed = () =>
    followTemplate([...samples].reverse(), SAMPLE_SPACING, ink).reachedIndex >= samples.length / 3;

  if (getDistance(start, inkStart) > CORRIDOR_RADIUS) {
    return isReversed() ? 'reversed' : 'wrongStart';
  }
  const isShortLine = length < SHORT_STROKE_LENGTH && getDistance(start, end) > length / 2;
  const advance = isShortLine ? calculateAdvance(samples, ink) : 1;
  if (advance < 0) return 'reversed';

  const extendedSamples = [...samples, ...createOvershootSamples(samples)];
  const match = followTemplate(extendedSamples, SAMPLE_SPACING, ink);
  const progress = Math.min(1, match.reachedIndex / (samples.length - 1));
  const expectedLength = match.isInCorridor ? length * progress : length;
  if (measureInkLength(ink) > expectedLength * MAX_LENGTH_RATIO + LENGTH_ALLOWANCE) {
    return 'scribble';
  }
  if (!match.isInCorridor) {
    if (progress === 1) return 'overshoot';
    return isReversed() ? 'reversed' : 'offPath';
  }
  if (progress < 1 || advance < MIN_ADVANCE) return 'incomplete';
  const coveredCount = samples.filter((_, index) => match.isCovered[index]).length;
  return coveredCount >= samples.length * MIN_COVERAGE ? null : 'offPath';
}

/**
 * Checks one stroke of ink against its template, both in the 0–1 glyph box. It passes when the ink
 * covers 80% of the template and follows it in order from the start to the end. Ink points that
 * are not finite are skipped, and no ink passes an empty template.
 */
export function checkStroke(templatePoints: Polyline, inkPoints: Polyline): StrokeResult {
  const template = sanitizePoints(templatePoints);
  if (template.length === 0) return { passed: false, reason: 'offPath' };
  const ink = sanitizePoints(inkPoints);
  const reason = isDotStroke(template)
    ? diagnoseDot(interpolatePoint(getElement(template, 0), getEndPoint(template), 0.5), ink)
    : diagnoseLine(template, ink);
  return reason ? { passed: false, reason } : { passed: true };
}
