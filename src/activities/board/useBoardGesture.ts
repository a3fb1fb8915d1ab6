import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/types/geometry';
import type { Target } from '../activityDefinition';
import type { PointerDrag } from '../activityViewProps';
import { findTarget } from './findTarget';

const DRAG_THRESHOLD = 8;
const PRESS_TOLERANCE = 12;

export interface Drag extends PointerDrag {
  targetId: string;
}

interface TrackedPointer {
  id: number;
  target: Target;
  start: Point;
}

interface BoardHandlers {
  /** Called on touch-down: small children press long and slide, so a release is unreliable. */
  onPress: (targetId: string, point: Point) => void;
  /** Called when a tap or a drag that began on `targetId` ends at `point`. */
  onRelease?: (targetId: string, point: Point) => void;
}

/**
 * One gesture for a whole stage. It tracks pointers by id and lets the first one that moves a
 * draggable target own the drag, so a resting palm or a second finger changes nothing.
 */
export function useBoardGesture(targets: readonly Target[], { onPress, onRelease }: BoardHandlers) {
  const pointers = useSharedValue<TrackedPointer[]>([]);
  const activePointerId = useSharedValue<number | null>(null);
  const drag = useSharedValue<Drag | null>(null);

  const releaseTarget = (targetId: string, point: Point) => onRelease?.(targetId, point);

  const resetPointers = () => {
    'worklet';
    pointers.set([]);
    activePointerId.set(null);
    drag.set(null);
  };

  const gesture = Gesture.Manual()
    .withTestId('board-gesture')
    .onTouchesDown(({ changedTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const start: Point = [x, y];
        const target = findTarget(targets, start, PRESS_TOLERANCE);
        if (!target || drag.get()) continue;
        pointers.set([...pointers.get(), { id, target, start }]);
        activePointerId.set(id);
        scheduleOnRN(onPress, target.id, start);
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const pointer = pointers.get().find((candidate) => candidate.id === id);
        if (pointer?.target.role !== 'draggable') continue;
        const { start, target } = pointer;
        const ownsDrag = drag.get()
          ? activePointerId.get() === id
          : Math.hypot(x - start[0], y - start[1]) > DRAG_THRESHOLD;
        if (!ownsDrag) continue;
        activePointerId.set(id);
        drag.set({ targetId: target.id, start, current: [x, y] });
      }
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        const pointer = pointers.get().find((candidate) => candidate.id === id);
        pointers.set(pointers.get().filter((candidate) => candidate.id !== id));
        if (!pointer || activePointerId.get() !== id) continue;
        activePointerId.set(null);
        drag.set(null);
        scheduleOnRN(releaseTarget, pointer.target.id, [x, y]);
      }
      // A manual gesture stays begun until it is finished explicitly.
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled(resetPointers)
    .onFinalize(resetPointers);

  return { gesture, drag };
}
