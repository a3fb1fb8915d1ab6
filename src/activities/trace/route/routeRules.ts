import { TRACE_LINES } from '@/data/narration/lines/trace';
import { generateMaze, getMazeWalls } from '@/geometry/maze';
import { getDistance, getEndPoint, type Polyline } from '@/geometry/polyline';
import { isTap } from '@/tracing/checkStroke';
import { followRoute, isAtGoal } from '@/tracing/followRoute';
import {
  createMazeRoute,
  createRoadRoute,
  findPathToGoal,
  isAtDeadEnd,
  ROUTE_MARGIN,
  type Route,
} from '@/tracing/route';
import type { Size } from '@/types/geometry';
import type { RouteTraceItem } from '@/types/items/trace';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import type { Grade } from '../../activityDefinition';
import {
  BOARD_ID,
  createStartTarget,
  fitBox,
  getFullPanelRect,
  getStageSquare,
  type BoxLayout,
  type TraceAction,
} from '../traceBox';

/** The side of the pictures at the start and the goal, in box units. */
export const ENDPOINT_SIZE = 0.21;
const CONTENT_SIZE = { width: 1.1, height: 1.05 + 2 * ROUTE_MARGIN + ENDPOINT_SIZE };
/** The hand shows this many nodes at a time, so that a child can follow it. */
const HINT_NODE_COUNT = 40;

export interface RouteState {
  kind: 'route';
  item: RouteTraceItem;
  route: Route;
  walls: readonly Polyline[];
  /** The node that the character is on. */
  nodeIndex: number;
  hasError: boolean;
}

export interface RouteLayout extends BoxLayout {
  kind: 'route';
}

export function createRouteState(item: RouteTraceItem, random: Random): RouteState {
  const start = { kind: 'route', item, nodeIndex: 0, hasError: false } as const;
  if (item.variant === 'road') {
    return { ...start, route: createRoadRoute(item.road, item.roadWidth), walls: [] };
  }
  const maze = generateMaze(item.size, random);
  return { ...start, route: createMazeRoute(maze), walls: getMazeWalls(maze) };
}

export function gradeRouteAction(
  previousState: RouteState,
  { points, isCancelled }: TraceAction,
): Grade<RouteState> | null {
  const { route } = previousState;
  const nodeIndex = points.reduce(
    (index, point, pointIndex) => followRoute(route, index, points[pointIndex - 1] ?? point, point),
    previousState.nodeIndex,
  );
  const state = { ...previousState, nodeIndex };
  if (isAtGoal(route, nodeIndex))
    return { outcome: 'solved', state, speech: [], targetId: BOARD_ID };

  const hasMoved = nodeIndex !== previousState.nodeIndex;
  const neutralGrade = hasMoved ? ({ outcome: 'neutral', state, speech: [] } as const) : null;
  if (isCancelled || isTap(points)) return neutralGrade;

  const error = { outcome: 'wrong', targetId: BOARD_ID } as const;
  // Exploring is how a maze is solved, so a dead end costs no star.
  if (isAtDeadEnd(route, nodeIndex)) {
    return { ...error, state, speech: [TRACE_LINES.deadEnd], isUnscored: true };
  }
  const pointerDistance = getDistance(getElement(route.points, nodeIndex), getEndPoint(points));
  if (pointerDistance <= route.followRadius) return neutralGrade;
  return {
    ...error,
    state: { ...state, hasError: true },
    speech: [hasMoved ? TRACE_LINES.offRoad : TRACE_LINES.wrongStart],
    isUnscored: state.hasError,
  };
}

export function getNextRouteAction({ route, nodeIndex }: RouteState): TraceAction {
  const indexes = findPathToGoal(route, nodeIndex).slice(0, HINT_NODE_COUNT);
  return { points: indexes.map((index) => getElement(route.points, index)) };
}

export function layOutRouteStage({ route, nodeIndex }: RouteState, stageSize: Size): RouteLayout {
  const panelRect = getFullPanelRect(stageSize);
  const boxRect = fitBox(CONTENT_SIZE, panelRect);
  const startRect = getStageSquare(getElement(route.points, nodeIndex), ENDPOINT_SIZE, boxRect);
  return { kind: 'route', stageSize, panelRect, boxRect, targets: [createStartTarget(startRect)] };
}
