import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  addPointer,
  clearPointers,
  movePointer,
  removePointer,
  type PointerTracker,
  type TrackedPointer,
} from '@/tracing/pointerTracker';
import type { Point, Rect } from '@/types/geometry';
import { convertToBox, type TraceAction } from './traceBox';

/** Points are in box units. */
interface DrawingOptions {
  boxRect: Rect;
  /** These four are worklets. */
  isValidStart: (point: Point) => boolean;
  startInk: (point: Point, hasValidStart: boolean) => void;
  extendInk: (from: Point, to: Point) => void;
  endInk?: () => void;
  /** These two run on the React Native thread, once per gesture. */
  onStart: () => void;
  onAction: (action: TraceAction) => void;
}

/** Draws with one finger or stylus on the UI thread, ignoring a resting palm or a second finger. */
export function useDrawingGesture(options: DrawingOptions) {
  const { boxRect, isValidStart, startInk, extendInk, endInk, onStart, onAction } = options;
  const tracker = useSharedValue<PointerTracker>({ pointers: [], activePointer: null });

  const redrawIfReplaced = (previousPointer: TrackedPointer | null) => {
    'worklet';
    const { activePointer } = tracker.get();
    if (!activePointer || activePointer === previousPointer) return;
    activePointer.points.forEach((point, index, points) => {
      const from = points[index - 1];
      if (from) extendInk(from, point);
      else startInk(point, activePointer.hasValidStart);
    });
    scheduleOnRN(onStart);
  };

  const handleMove = ({ id, x, y }: TouchData) => {
    'worklet';
    const { activePointer } = tracker.get();
    const from = activePointer?.points[activePointer.points.length - 1];
    const point = convertToBox([x, y], boxRect);
    if (!movePointer(tracker.get(), id, point)) return;
    if (from && activePointer.id === id) extendInk(from, point);
    else redrawIfReplaced(activePointer);
  };

  const submitInk = (points: Point[] | undefined, isCancelled: boolean) => {
    'worklet';
    if (!points) return;
    endInk?.();
    scheduleOnRN(onAction, { points, isCancelled });
  };

  const handleCancel = () => {
    'worklet';
    submitInk(clearPointers(tracker.get()), true);
  };

  return Gesture.Manual()
    .withTestId('board-gesture')
    .onTouchesDown(({ changedTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const { activePointer } = tracker.get();
        const point = convertToBox([x, y], boxRect);
        addPointer(tracker.get(), id, point, isValidStart(point));
        redrawIfReplaced(activePointer);
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      for (const touch of changedTouches) handleMove(touch);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      'worklet';
      for (const touch of changedTouches) {
        handleMove(touch);
        submitInk(removePointer(tracker.get(), touch.id), false);
      }
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(handleCancel)
    .onFinalize(handleCancel);
}
