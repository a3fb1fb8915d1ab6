import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AttemptResult } from '@/types/attempt';
import type { Clock } from '@/types/services';
import { advanceTimer, type ActiveTimer } from './activeTimer';
import { isCompleted, type PlayerState } from './playerState';

export interface AttemptReportOptions {
  clock: Clock;
  isForeground: boolean;
  onAttemptEnd: (result: AttemptResult) => void;
}

/**
 * Reports the attempt exactly once: at the last right answer, or on leaving before it.
 * Returns the function to call on each interaction.
 */
export function useAttemptReport(
  activityId: string,
  state: PlayerState,
  { clock, isForeground, onAttemptEnd }: AttemptReportOptions,
): () => void {
  const [startedAt] = useState(() => clock.getTime());
  const timerRef = useRef<ActiveTimer>({ activeMs: 0, lastEventAt: null });
  const hasReportedRef = useRef(false);
  const completed = isCompleted(state);

  function recordInteraction() {
    timerRef.current = advanceTimer(timerRef.current, clock.getTime(), isForeground);
  }

  const reportAttempt = useEffectEvent(() => {
    if (hasReportedRef.current) return;
    hasReportedRef.current = true;
    recordInteraction();
    const { correctCount: correct, wrongCount: wrong, confusions } = state;
    const { activeMs } = timerRef.current;
    onAttemptEnd({ activityId, startedAt, activeMs, correct, wrong, completed, confusions });
  });

  useEffect(recordInteraction, [clock, isForeground]);
  useEffect(() => {
    if (completed) reportAttempt();
  }, [completed]);
  useEffect(() => () => reportAttempt(), []);

  return recordInteraction;
}
