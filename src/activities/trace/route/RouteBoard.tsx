import { useEffect } from 'react';
import Animated, {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { getRectStyle } from '@/components/rectStyle';
import { useKeyframeStyle } from '@/components/useKeyframeStyle';
import { VisualView } from '@/components/visuals/VisualView';
import { getAncestry } from '@/geometry/maze';
import { formatPolyline } from '@/geometry/path';
import { getDistance } from '@/geometry/polyline';
import { followRoute } from '@/tracing/followRoute';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';
import type { ActivityViewProps } from '../../activityViewProps';
import { Board } from '../../board/Board';
import { Character } from '../Character';
import { LivePath, StageCanvas } from '../StageCanvas';
import { convertToBox, convertToStage, getStageSquare } from '../traceBox';
import type { TraceModel } from '../traceDefinition';
import { TracePanel } from '../TracePanel';
import { useDrawingGesture } from '../useDrawingGesture';
import { RouteScenery } from './RouteScenery';
import { ENDPOINT_SIZE, type RouteLayout, type RouteState } from './routeRules';

const TRAIL_WIDTH = 0.05;

type RouteBoardProps = ActivityViewProps<TraceModel & { state: RouteState; layout: RouteLayout }>;

export function RouteBoard({ state, layout, status, onAction, onTouch }: RouteBoardProps) {
  const { item, route, nodeIndex: gradedNodeIndex } = state;
  const { boxRect } = layout;
  const { handDrag } = status;
  const isSolved = status.feedback?.outcome === 'solved';
  const nodeIndex = useSharedValue(gradedNodeIndex);
  useEffect(() => nodeIndex.set(gradedNodeIndex), [nodeIndex, gradedNodeIndex]);

  const getStagePoint = (index: number) => {
    'worklet';
    return convertToStage(route.points[index] ?? [0, 0], boxRect);
  };
  const moveCharacter = (from: Point, to: Point) => {
    'worklet';
    nodeIndex.set(followRoute(route, nodeIndex.get(), from, to));
  };

  const gesture = useDrawingGesture({
    boxRect,
    isValidStart: (point) => {
      'worklet';
      return getDistance(route.points[nodeIndex.get()] ?? point, point) <= ENDPOINT_SIZE;
    },
    startInk: (point) => {
      'worklet';
      // Grading replays the gesture from the graded node, so the view starts there too.
      nodeIndex.set(followRoute(route, gradedNodeIndex, point, point));
    },
    extendInk: moveCharacter,
    onStart: () => onTouch([]),
    onAction,
  });

  useAnimatedReaction(
    () => handDrag.get()?.current,
    (point, previousPoint) => {
      if (!point) return;
      moveCharacter(convertToBox(previousPoint ?? point, boxRect), convertToBox(point, boxRect));
    },
  );

  // Backing out of a dead end erases its ink, so the trail is never longer than the route is deep.
  const trail = useDerivedValue(() =>
    formatPolyline(getAncestry(route.parentIndexes, nodeIndex.get()).map(getStagePoint)),
  );
  const characterCenter = useDerivedValue(() => getStagePoint(nodeIndex.get()));
  const goalRect = getStageSquare(
    getElement(route.points, route.goalIndex),
    ENDPOINT_SIZE,
    boxRect,
  );
  const cellWidth = item.variant === 'maze' ? (0.9 * boxRect.width) / item.size : Infinity;
  const goalStyle = useKeyframeStyle(isSolved ? 'bounce' : undefined);

  return (
    <Board gesture={gesture}>
      <TracePanel
        rect={layout.panelRect}
        backgroundKey={item.terrain.backgroundKey}
        accessibilityLabel={item.variant === 'maze' ? 'Labirin' : 'Ikuti jalan'}
      >
        <RouteScenery state={state} layout={layout} />
        <StageCanvas size={layout.stageSize}>
          <LivePath
            testID="trace-trail"
            pathData={trail}
            color={item.terrain.inkColor}
            width={TRAIL_WIDTH * boxRect.width}
          />
        </StageCanvas>
        <Character
          visual={item.character}
          size={Math.min(goalRect.width, cellWidth)}
          center={characterCenter}
          hasStartDot={!isSolved}
        />
        <Animated.View testID="trace-goal" style={[getRectStyle(goalRect), goalStyle]}>
          <VisualView visual={item.goal} width={goalRect.width} height={goalRect.height} />
        </Animated.View>
      </TracePanel>
    </Board>
  );
}
