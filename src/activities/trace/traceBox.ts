import type { Polyline } from '@/geometry/polyline';
import { centerRect, createRect, fitRect, getCenter } from '@/geometry/rect';
import type { Point, Rect, Size } from '@/types/geometry';
import type { StageLayout, Target } from '../activityDefinition';

export const BOARD_ID = 'trace-board';
const MAX_PANEL_ASPECT_RATIO = 1.3;

/** One touch, from down to up, in box units. */
export interface TraceAction {
  points: Polyline;
  /** The system interrupted the touch, so it is never an error. */
  isCancelled?: boolean;
}

export interface BoxLayout extends StageLayout {
  stageSize: Size;
  panelRect: Rect;
  /** The 0–1 box in stage pixels. Its empty margin may overhang the panel. */
  boxRect: Rect;
}

export function convertToStage(point: Point, boxRect: Rect): Point {
  'worklet';
  return [boxRect.x + point[0] * boxRect.width, boxRect.y + point[1] * boxRect.height];
}

export function convertToBox(point: Point, boxRect: Rect): Point {
  'worklet';
  return [(point[0] - boxRect.x) / boxRect.width, (point[1] - boxRect.y) / boxRect.height];
}

/** A square in stage pixels, from its center and side in box units. */
export function getStageSquare(center: Point, side: number, boxRect: Rect): Rect {
  const width = side * boxRect.width;
  return centerRect(convertToStage(center, boxRect), { width, height: width });
}

/** The largest box for which `contentSize`, in box units around its center, fits in `bounds`. */
export function fitBox(contentSize: Size, bounds: Rect): Rect {
  const width = fitRect(contentSize, bounds).width / contentSize.width;
  return centerRect(getCenter(bounds), { width, height: width });
}

/** The whole stage, narrowed in landscape. */
export function getFullPanelRect(stageSize: Size): Rect {
  const width = Math.min(stageSize.width, stageSize.height * MAX_PANEL_ASPECT_RATIO);
  return centerRect(getCenter(createRect(stageSize)), { width, height: stageSize.height });
}

/** The player's idle prompt pulses here. It is a destination, because a touch beside it counts. */
export function createStartTarget(rect: Rect): Target {
  return { id: 'trace-start', rect, role: 'destination' };
}
