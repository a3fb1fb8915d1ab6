import { getDistance } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';

// Distances are in box units.
/** A resting palm rolls by less than this. */
const MIN_TRAVEL = 0.04;
/** Closer events are dropped, so the ink's size depends on its length and not on the event rate. */
const MIN_POINT_SPACING = 0.008;

export interface TrackedPointer {
  id: number;
  points: Point[];
  hasValidStart: boolean;
  hasTraveled: boolean;
}

/** The pointers on the board, of which one draws. The functions below mutate it on the UI thread. */
export interface PointerTracker {
  pointers: TrackedPointer[];
  activePointer: TrackedPointer | null;
}

function getPriority({ hasValidStart, hasTraveled }: TrackedPointer): number {
  'worklet';
  return (hasValidStart ? 2 : 0) + (hasTraveled ? 1 : 0);
}

/** A pointer takes over from one of lower priority, or from an equal one that is only resting. */
function activateIfPreferred(tracker: PointerTracker, pointer: TrackedPointer): void {
  'worklet';
  const { activePointer } = tracker;
  const difference = getPriority(pointer) - (activePointer ? getPriority(activePointer) : -1);
  if (difference > 0 || (difference === 0 && pointer.points.length === 1)) {
    tracker.activePointer = pointer;
  }
}

export function addPointer(
  tracker: PointerTracker,
  id: number,
  point: Point,
  hasValidStart: boolean,
): void {
  'worklet';
  const pointer = { id, points: [point], hasValidStart, hasTraveled: false };
  tracker.pointers.push(pointer);
  activateIfPreferred(tracker, pointer);
}

/** Returns whether `point` extends the ink. */
export function movePointer(tracker: PointerTracker, id: number, point: Point): boolean {
  'worklet';
  const pointer = tracker.pointers.find((candidate) => candidate.id === id);
  if (!pointer) return false;
  const { points } = pointer;
  if (!(getDistance(points[points.length - 1] ?? point, point) >= MIN_POINT_SPACING)) return false;
  points.push(point);
  if (getDistance(points[0] ?? point, point) > MIN_TRAVEL) pointer.hasTraveled = true;
  activateIfPreferred(tracker, pointer);
  return pointer === tracker.activePointer;
}

/** Forgets every pointer, so a palm that stays down draws nothing, and returns the ink. */
export function clearPointers(tracker: PointerTracker): Point[] | undefined {
  'worklet';
  const points = tracker.activePointer?.points;
  tracker.pointers = [];
  tracker.activePointer = null;
  return points;
}

/** Returns the ink if the pointer `id` was drawing. */
export function removePointer(tracker: PointerTracker, id: number): Point[] | undefined {
  'worklet';
  if (tracker.activePointer?.id === id) return clearPointers(tracker);
  tracker.pointers = tracker.pointers.filter((pointer) => pointer.id !== id);
  return undefined;
}
