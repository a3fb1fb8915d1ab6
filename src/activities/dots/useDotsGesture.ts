import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDistance } from '@/geometry/polyline';
import type { Point } from '@/types/geometry';
import { findDotIndex, type DotsLayout } from './dotsLayout';

/**
 * Reports the next dot as soon as any pointer reaches it. Another dot is reported only for a
 * one-finger tap, so neither a drag across it nor a resting palm is an error.
 */
export function useDotsGesture(
  layout: DotsLayout,
  joinedCount: number,
  onDot: (dotIndex: number) => void,
) {
  // A fast drag reaches further dots before `joinedCount` is rendered.
  const reportedCount = useSharedValue(0);
  const drawingPointer = useSharedValue<{ id: number; point: Point } | null>(null);
  const pendingTap = useSharedValue<{ id: number; dotIndex: number } | null>(null);

  const getNextIndex = () => {
    'worklet';
    return Math.max(joinedCount, reportedCount.get());
  };

  const trackPointer = (id: number, point: Point) => {
    'worklet';
    const nextIndex = getNextIndex();
    const isAtNextDot = findDotIndex(layout, nextIndex, point) === nextIndex;
    const lastCenter = layout.dotCenters[nextIndex - 1];
    const isAtLastDot = lastCenter && getDistance(lastCenter, point) <= layout.nextDotRadius;
    const drawingId = drawingPointer.get()?.id;
    if (isAtNextDot || drawingId === id || (isAtLastDot && drawingId === undefined)) {
      drawingPointer.set({ id, point });
    }
    if (!isAtNextDot) return;
    pendingTap.set(null);
    reportedCount.set(nextIndex + 1);
    scheduleOnRN(onDot, nextIndex);
  };

  const resetPointers = () => {
    'worklet';
    // The player may have ignored a reported dot, which the next touch must report again.
    reportedCount.set(0);
    drawingPointer.set(null);
    pendingTap.set(null);
  };

  const gesture = Gesture.Manual()
    .withTestId('dots-gesture')
    .onTouchesDown(({ changedTouches, numberOfTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const dotIndex = findDotIndex(layout, getNextIndex(), [x, y]);
        pendingTap.set(
          numberOfTouches === 1 && dotIndex > getNextIndex() ? { id, dotIndex } : null,
        );
        trackPointer(id, [x, y]);
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) trackPointer(id, [x, y]);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const tap = pendingTap.get();
        if (tap?.id === id && findDotIndex(layout, tap.dotIndex, [x, y]) === tap.dotIndex) {
          scheduleOnRN(onDot, tap.dotIndex);
        }
        if (drawingPointer.get()?.id === id) drawingPointer.set(null);
      }
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(resetPointers)
    .onFinalize(resetPointers);

  return { gesture, drawingPointer };
}
