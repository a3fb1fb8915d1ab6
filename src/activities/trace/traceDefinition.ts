import { TRACE_LINES } from '@/data/narration/lines/trace';
import { getGlyphIds } from '@/tracing/glyphLayout';
import type { StrokeTraceItem, TraceItem } from '@/types/items/trace';
import { getElement } from '@/utils/array';
import type { HintedActivityDefinition, HintPolicy } from '../activityDefinition';
import {
  createRouteState,
  getNextRouteAction,
  gradeRouteAction,
  layOutRouteStage,
  type RouteLayout,
  type RouteState,
} from './route/routeRules';
import { layOutStrokeStage, type StrokeLayout } from './strokes/strokeLayout';
import {
  createStrokeState,
  getRemainingStrokes,
  gradeStrokeAction,
  type StrokeState,
} from './strokes/strokeRules';
import { convertToStage, type TraceAction } from './traceBox';

export interface TraceModel {
  item: TraceItem;
  state: StrokeState | RouteState;
  action: TraceAction;
  layout: StrokeLayout | RouteLayout;
}

const ROUTE_HINT_POLICY = { errorsBeforeAnswer: 3 };

const STROKE_HINT_POLICY: HintPolicy<TraceModel['state']> = {
  ...ROUTE_HINT_POLICY,
  helpLine: TRACE_LINES.drawTogether,
  revealAnswer: (state) => ({ ...state, isGuided: true, partialInk: [] }),
};

function isStrokeItem(item: TraceItem): item is StrokeTraceItem {
  return item.variant === 'text' || item.variant === 'pattern';
}

/** Glyphs and patterns are checked against stroke templates; mazes and roads against their route. */
export const traceDefinition: HintedActivityDefinition<TraceModel> = {
  createState: (item, random) =>
    isStrokeItem(item) ? createStrokeState(item) : createRouteState(item, random),

  gradeAction: (_, state, action) =>
    state.kind === 'strokes' ? gradeStrokeAction(state, action) : gradeRouteAction(state, action),

  getNextAction: (_, state) =>
    state.kind === 'strokes'
      ? { points: getElement(getRemainingStrokes(state), 0) }
      : getNextRouteAction(state),

  getHintPolicy: (item) => (isStrokeItem(item) ? STROKE_HINT_POLICY : ROUTE_HINT_POLICY),

  layOutStage: (_, state, stageSize, isLeftHanded = false) =>
    state.kind === 'strokes'
      ? layOutStrokeStage(state, stageSize, isLeftHanded)
      : layOutRouteStage(state, stageSize),

  getPointerPath: ({ boxRect }, { points }) =>
    points.map((point) => convertToStage(point, boxRect)),

  validateItem: (item) =>
    item.variant === 'text' && getGlyphIds(item.text).length === 0
      ? [`text "${item.text}" has no glyph`]
      : [],
};
