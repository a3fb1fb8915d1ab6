import { memo, useDeferredValue, type ReactNode } from 'react';
import type { StageStatus } from '@/activities/activityViewProps';
import { VerdictContext } from '@/activities/board/FeedbackBadge';

/** Keeps the children that it last rendered while `isFrozen`. */
const FreezableContent = memo(
  function FreezableContent({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

interface VerdictProviderProps extends Pick<StageStatus, 'feedback' | 'isExample'> {
  children: ReactNode;
}

/**
 * Commits a graded answer's badge alone, and `children` in a second render, so that the time to
 * feedback does not depend on how much is on the stage.
 */
export function VerdictProvider({ feedback, isExample, children }: VerdictProviderProps) {
  const isSolved = feedback?.outcome === 'solved';
  const verdict =
    isSolved || feedback?.outcome === 'wrong'
      ? { targetId: feedback.targetId, isSolved, isExample }
      : null;
  const isNewFeedback = useDeferredValue(feedback) !== feedback;
  return (
    <VerdictContext value={verdict}>
      <FreezableContent isFrozen={verdict !== null && isNewFeedback}>{children}</FreezableContent>
    </VerdictContext>
  );
}
