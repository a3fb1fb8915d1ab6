import { useRef, useState } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Card } from '@/types/items/item';
import type { Target } from '../activityDefinition';
import type { ActivityViewProps, StageStatus } from '../activityViewProps';
import { findTarget } from './findTarget';
import { useBoardGesture, type Drag } from './useBoardGesture';

export const DROP_TOLERANCE = 28;

interface MoveInputOptions extends Pick<ActivityViewProps, 'status' | 'onTouch'> {
  targets: readonly Target[];
  /** The card to name when `targetId` is touched. */
  getCard: (targetId: string) => Card | undefined;
  canMove: (sourceId: string, destination: Target) => boolean;
  onMove: (sourceId: string, destinationId: string) => void;
  /** Called on touch-down on a target whose role is `button`. */
  onButtonPress?: (targetId: string) => void;
}

/** Turns a drag, or a tap followed by a tap, into a move from one target to another. */
export function useMoveInput(options: MoveInputOptions) {
  const { targets, status, getCard, canMove, onMove, onTouch } = options;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Touch events can arrive before the render that follows the previous one.
  const selectedIdRef = useRef(selectedId);

  function selectTarget(targetId: string | null) {
    selectedIdRef.current = targetId;
    setSelectedId(targetId);
  }

  const { gesture, drag: pointerDrag } = useBoardGesture(targets, {
    onPress(targetId) {
      const target = targets.find(({ id }) => id === targetId);
      const sourceId = selectedIdRef.current;
      if (!target || (sourceId && canMove(sourceId, target))) return;
      if (target.role === 'button') options.onButtonPress?.(targetId);
      if (target.role === 'draggable') selectTarget(targetId);
      const card = getCard(targetId);
      if (card) onTouch(card.isSilent ? [] : card.speech);
    },
    onRelease(targetId, point) {
      const candidates = targets.filter(
        (target) => target.id === targetId || canMove(targetId, target),
      );
      const destination = findTarget(candidates, point, DROP_TOLERANCE);
      if (!destination) return selectTarget(null);
      const isTap = destination.id === targetId;
      const sourceId = isTap ? selectedIdRef.current : targetId;
      if (!sourceId || !canMove(sourceId, destination)) return;
      selectTarget(null);
      onMove(sourceId, destination.id);
    },
  });

  const drag = useVisibleDrag(targets, pointerDrag, status);
  return { gesture, drag, selectedId };
}

/** The child's drag, or else the one that the hand is demonstrating. */
export function useVisibleDrag(
  targets: readonly Target[],
  pointerDrag: SharedValue<Drag | null>,
  { handDrag }: StageStatus,
) {
  return useDerivedValue<Drag | null>(() => {
    const demonstratedDrag = handDrag.get();
    const target = demonstratedDrag && findTarget(targets, demonstratedDrag.start, 0);
    return pointerDrag.get() ?? (target ? { targetId: target.id, ...demonstratedDrag } : null);
  });
}
