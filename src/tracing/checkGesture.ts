import {
  findNearestIndex,
  getEndPoint,
  isNearVertex,
  resamplePolyline,
  type Polyline,
} from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';
import { checkStroke, isDotStroke, isTap, type RejectionReason } from './checkStroke';
import { CORRIDOR_RADIUS } from './followTemplate';

/** Two strokes may be joined if the line between them stays this close to one of them. */
const MAX_JOIN_DISTANCE = 0.03;

export type GestureResult =
  | { passed: true; strokeCount: number }
  /** `ink` is the gesture, preceded by the earlier ink that it resumed. */
  | { passed: false; reason: RejectionReason; ink: Polyline };

/** A touch within `CORRIDOR_RADIUS` of these points starts the stroke or resumes `partialInk`. */
export function getStartPoints(stroke: Polyline, partialInk: Polyline): Point[] {
  return resamplePolyline([getElement(stroke, 0), ...partialInk], CORRIDOR_RADIUS / 2);
}

/** The readings of `gesture`: it overlaps the earlier ink, follows on from it, or starts afresh. */
function listInkCandidates(stroke: Polyline, partialInk: Polyline, gesture: Polyline): Polyline[] {
  const start = gesture[0];
  if (!start || partialInk.length === 0) return [gesture];
  if (!isNearVertex(getStartPoints(stroke, partialInk), start, CORRIDOR_RADIUS)) return [gesture];
  const retainedInk = partialInk.slice(0, findNearestIndex(partialInk, start) + 1);
  return [[...retainedInk, ...gesture], [...partialInk, ...gesture], gesture];
}

/** The first stroke, then each longer run that can be drawn without lifting or leaving the glyph. */
function listJoinedStrokes([firstStroke = [], ...laterStrokes]: readonly Polyline[]): Polyline[] {
  const joinedStrokes = [firstStroke];
  for (const stroke of laterStrokes) {
    const previous = getElement(joinedStrokes, joinedStrokes.length - 1);
    const joined = [...previous, ...stroke];
    const link = [getEndPoint(previous), getElement(stroke, 0)];
    const linkPoints = resamplePolyline(link, CORRIDOR_RADIUS / 2);
    if (!linkPoints.every((point) => isNearVertex(joined, point, MAX_JOIN_DISTANCE))) break;
    joinedStrokes.push(joined);
  }
  return joinedStrokes;
}

/**
 * Checks one touch, from down to up, against the glyph's remaining strokes. A stroke may take
 * several gestures, and one gesture may draw several strokes, as in an M written in one movement.
 */
export function checkGesture(
  remainingStrokes: readonly Polyline[],
  partialInk: Polyline,
  gesture: Polyline,
): GestureResult {
  const stroke = getElement(remainingStrokes, 0);
  if (isTap(gesture) && !isDotStroke(stroke)) return { passed: false, reason: 'tap', ink: gesture };

  const candidates = listInkCandidates(stroke, partialInk, gesture);
  const failures: (GestureResult & { passed: false })[] = [];
  for (const ink of candidates) {
    const result = checkStroke(stroke, ink);
    if (result.passed) return { passed: true, strokeCount: 1 };
    failures.push({ ...result, ink });
  }
  const resumable = failures.find(({ reason }) => reason === 'incomplete');
  if (resumable) return resumable;

  const joinedIndex = listJoinedStrokes(remainingStrokes).findIndex(
    (joined, index) => index > 0 && candidates.some((ink) => checkStroke(joined, ink).passed),
  );
  return joinedIndex > 0 ? { passed: true, strokeCount: joinedIndex + 1 } : getElement(failures, 0);
}
