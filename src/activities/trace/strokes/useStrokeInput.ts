import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getDistance, isNearVertex } from '@/geometry/polyline';
import { getStartPoints } from '@/tracing/checkGesture';
import { CORRIDOR_RADIUS } from '@/tracing/followTemplate';
import type { Point, Rect } from '@/types/geometry';
import { convertToStage, type TraceAction } from '../traceBox';
import { useDrawingGesture } from '../useDrawingGesture';
import { getRemainingStrokes, type StrokeState } from './strokeRules';
import { useLiveInk } from './useLiveInk';

/** Connects the drawing gesture to the live ink. */
export function useStrokeInput(
  state: StrokeState,
  boxRect: Rect,
  onStart: () => void,
  onAction: (action: TraceAction) => void,
) {
  const { startPath, extendPath, endPath, ...ink } = useLiveInk();
  const [isDrawing, setIsDrawing] = useState(false);
  const { isGuided, partialInk } = state;
  const stroke = getRemainingStrokes(state)[0] ?? [];
  const startPoints = stroke.length > 0 ? getStartPoints(stroke, partialInk) : [];
  const guidedProgress = useSharedValue({ pointIndex: 0, remainingTravel: 0 });

  /** Extends the ink along the template by the distance that the pointer moved. */
  const extendGuidedInk = (travel: number) => {
    'worklet';
    let { pointIndex, remainingTravel } = guidedProgress.get();
    remainingTravel += travel;
    while (remainingTravel > 0) {
      const from = stroke[pointIndex];
      const to = stroke[pointIndex + 1];
      if (!from || !to) break;
      extendPath(convertToStage(from, boxRect), convertToStage(to, boxRect));
      remainingTravel -= getDistance(from, to);
      pointIndex += 1;
    }
    guidedProgress.set({ pointIndex, remainingTravel });
  };

  const gesture = useDrawingGesture({
    boxRect,
    isValidStart: (point: Point) => {
      'worklet';
      return isGuided || isNearVertex(startPoints, point, CORRIDOR_RADIUS);
    },
    startInk: (point, hasValidStart) => {
      'worklet';
      guidedProgress.set({ pointIndex: 0, remainingTravel: 0 });
      startPath(convertToStage(isGuided ? (stroke[0] ?? point) : point, boxRect), !hasValidStart);
    },
    extendInk: (from, to) => {
      'worklet';
      if (isGuided) extendGuidedInk(getDistance(from, to));
      else extendPath(convertToStage(from, boxRect), convertToStage(to, boxRect));
    },
    endInk: endPath,
    onStart: () => {
      setIsDrawing(true);
      onStart();
    },
    onAction: (action) => {
      setIsDrawing(false);
      onAction(action);
    },
  });
  return { gesture, ink, isDrawing };
}
