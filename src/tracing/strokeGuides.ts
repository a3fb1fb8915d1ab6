import {
  getAngle,
  getEndPoint,
  isNearVertex,
  measurePolyline,
  resamplePolyline,
  type Polyline,
} from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';
import { isDotStroke } from './checkStroke';

// Lengths are in box units.
export const DOT_INTERVAL = 0.05;
const SAMPLE_SPACING = 0.04;
const SHAFT_SAMPLE_COUNT = 5;
/** Samples from one arrow to the next along a leg without corners. */
const ARROW_INTERVAL = 19;
const SIDE_OFFSET = 0.09;
const MIN_CLEARANCE = 0.075;
/** Beside a tight curve, an arrow would shrink or grow by more than this fraction. */
const MAX_STRETCH = 0.55;
const HEAD_LENGTH = 0.04;
const HEAD_ANGLE = 0.6;
/** The cosine of the smallest turn that counts as a corner. */
const CORNER_COSINE = 0.5;

export interface Arrow {
  shaft: Polyline;
  head: Polyline;
}

function movePoint(point: Point, angle: number, distance: number): Point {
  return [point[0] + Math.cos(angle) * distance, point[1] + Math.sin(angle) * distance];
}

function splitAtCorners(stroke: Polyline): Polyline[] {
  const legs: Polyline[] = [];
  let startIndex = 0;
  stroke.forEach((point, index) => {
    const previous = stroke[index - 1];
    const next = stroke[index + 1];
    if (!previous) return;
    if (next && Math.cos(getAngle(previous, point) - getAngle(point, next)) > CORNER_COSINE) return;
    legs.push(stroke.slice(startIndex, index + 1));
    startIndex = index;
  });
  return legs;
}

/** Drops the start of a leg that runs back along the previous one, where arrows would meet head-on. */
function trimRetrace(samples: Polyline, previousLeg: Polyline): Polyline {
  const index = samples.findIndex((point) => !isNearVertex(previousLeg, point, SAMPLE_SPACING / 3));
  return samples.slice(Math.max(0, index - 1));
}

/** `samples` moved to either side; first to the side away from the hand, which rests below. */
function createShafts(samples: Polyline, isLeftHanded: boolean): Polyline[] {
  const normal = getAngle(getElement(samples, 0), getEndPoint(samples)) + Math.PI / 2;
  const facesHand = Math.cos(normal) * (isLeftHanded ? -1 : 1) + Math.sin(normal) * 0.4 > 0;
  return (facesHand ? [-SIDE_OFFSET, SIDE_OFFSET] : [SIDE_OFFSET, -SIDE_OFFSET]).map((offset) =>
    samples.map((point, index) => {
      const tangent = getAngle(samples[index - 1] ?? point, samples[index + 1] ?? point);
      return movePoint(point, tangent + Math.PI / 2, offset);
    }),
  );
}

function createArrow(shaft: Polyline): Arrow {
  const tip = getEndPoint(shaft);
  const backAngle = getAngle(tip, getElement(shaft, shaft.length - 2));
  const getArrowheadPoint = (angle: number) => movePoint(tip, backAngle + angle, HEAD_LENGTH);
  return { shaft, head: [getArrowheadPoint(-HEAD_ANGLE), tip, getArrowheadPoint(HEAD_ANGLE)] };
}

/**
 * Direction arrows beside each leg of `stroke`, clear of `glyphStrokes` and of each other. An arrow
 * lies on the side of the hand only when the other side has no room.
 */
export function createStrokeArrows(
  stroke: Polyline,
  glyphStrokes: readonly Polyline[],
  isLeftHanded: boolean,
): Arrow[] {
  if (isDotStroke(stroke)) return [];
  const obstacles = glyphStrokes.flatMap((points) => resamplePolyline(points, SAMPLE_SPACING));

  function fitShafts(samples: Polyline, sideIndex: number, clearance = MIN_CLEARANCE): Polyline[] {
    const shafts: Polyline[] = [];
    const lastIndex = samples.length - SHAFT_SAMPLE_COUNT;
    for (let index = Math.max(0, Math.min(3, lastIndex - 1)); index <= lastIndex; index++) {
      const section = samples.slice(index, index + SHAFT_SAMPLE_COUNT);
      const shaft = getElement(createShafts(section, isLeftHanded), sideIndex);
      const stretch = measurePolyline(shaft) / measurePolyline(section);
      if (Math.abs(stretch - 1) > MAX_STRETCH && clearance > 0) continue;
      if (shaft.some((point) => isNearVertex(obstacles, point, clearance))) continue;
      shafts.push(shaft);
      obstacles.push(...shaft);
      index += ARROW_INTERVAL;
    }
    return shafts;
  }

  const legs = splitAtCorners(stroke).map((leg, index, allLegs) =>
    trimRetrace(resamplePolyline(leg, SAMPLE_SPACING), allLegs[index - 1] ?? []),
  );
  const shafts = legs.flatMap((samples) => {
    const preferredShafts = fitShafts(samples, 0);
    return preferredShafts.length > 0 ? preferredShafts : fitShafts(samples, 1);
  });
  // A short crossbar has no clear side, so its arrow crosses the stem.
  return (shafts.length > 0 ? shafts : fitShafts(getElement(legs, 0), 0, 0)).map(createArrow);
}

/** Evenly spaced dots with one on each corner, and none doubled where the stroke retraces itself. */
export function createGuideDots(stroke: Polyline): Point[] {
  const dots: Point[] = [];
  for (const point of splitAtCorners(stroke).flatMap((leg) =>
    resamplePolyline(leg, DOT_INTERVAL),
  )) {
    if (!isNearVertex(dots, point, DOT_INTERVAL * 0.7)) dots.push(point);
  }
  return dots;
}
