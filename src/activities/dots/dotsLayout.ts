import { getDotDiameter } from '@/data/dotPictures/dotGeometry';
import { convertFromLineArt, LINE_ART_SIZE } from '@/data/lineArt';
import { getDistance } from '@/geometry/polyline';
import {
  centerRect,
  createRect,
  fitRect,
  insetRect,
  splitLeftRight,
  splitTopBottom,
} from '@/geometry/rect';
import type { Point, Rect, Size } from '@/types/geometry';
import type { StageLayout, Target } from '../activityDefinition';

/** Length of the panel ÷ side of the picture. The remainder holds the caption. */
const PANEL_RATIOS = { portrait: 1.22, landscape: 1.5 };
/** In line art units; 35 px on the smallest screen. */
const NEXT_DOT_RADIUS = 12;
/** Discs above this many pixels give up to a fifth of their diameter back to the picture. */
const LARGE_DOT_DIAMETER = 48;

export interface DotsState {
  /** In line art units. Kept here so that no tap parses the outline again. */
  dotPoints: readonly Point[];
  /** Also the index of the next dot. */
  joinedCount: number;
}

export interface DotsLayout extends StageLayout {
  panelRect: Rect;
  pictureRect: Rect;
  /** Shows the last number joined, then the picture's name. */
  captionRect: Rect;
  dotCenters: readonly Point[];
  dotDiameter: number;
  /** Distance from the next dot within which a touch joins it. */
  nextDotRadius: number;
}

export function getDotId(dotIndex: number): string {
  return `dots-dot-${dotIndex}`;
}

export function layOutDotsStage(state: DotsState, stageSize: Size): DotsLayout {
  const isLandscape = stageSize.width > stageSize.height;
  const panelRect = fitRect(
    isLandscape
      ? { width: PANEL_RATIOS.landscape, height: 1 }
      : { width: 1, height: PANEL_RATIOS.portrait },
    createRect(stageSize),
  );
  const [squareRect, remainderRect] = isLandscape
    ? splitLeftRight(panelRect, panelRect.height, 0)
    : splitTopBottom(panelRect, panelRect.width, 0);
  const margin = squareRect.width * 0.02;
  const pictureRect = insetRect(squareRect, margin);
  const scale = pictureRect.width / LINE_ART_SIZE;

  const maxDiameter = getDotDiameter(state.dotPoints.length) * scale;
  const dotDiameter = Math.min(maxDiameter, Math.max(maxDiameter * 0.8, LARGE_DOT_DIAMETER));
  const dotCenters = state.dotPoints.map((point) => convertFromLineArt(point, pictureRect));
  const targets = dotCenters
    .slice(state.joinedCount, state.joinedCount + 1)
    .map((center): Target => ({
      id: getDotId(state.joinedCount),
      rect: centerRect(center, { width: dotDiameter, height: dotDiameter }),
      role: 'destination',
    }));
  return {
    panelRect,
    pictureRect,
    captionRect: insetRect(remainderRect, margin),
    dotCenters,
    dotDiameter,
    nextDotRadius: NEXT_DOT_RADIUS * scale,
    targets,
  };
}

/** The dot whose disc contains `point`; else `nextIndex` if `point` is near that dot; else -1. */
export function findDotIndex(layout: DotsLayout, nextIndex: number, point: Point): number {
  'worklet';
  const { dotCenters, dotDiameter, nextDotRadius } = layout;
  const dotIndex = dotCenters.findIndex((center) => getDistance(center, point) <= dotDiameter / 2);
  const nextCenter = dotCenters[nextIndex];
  return dotIndex < 0 && nextCenter && getDistance(nextCenter, point) <= nextDotRadius
    ? nextIndex
    : dotIndex;
}
