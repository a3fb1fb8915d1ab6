import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AttemptResult, AttemptTime } from '@/types/attempt';
import type { Clock } from '@/types/services';
import { advanceTimer, type ActiveTimer } from './activeTimer';

export interface AttemptReportOptions {
  clock: Clock;
  isForeground: boolean;
  /** An earlier part of the same attempt, such as reading the book that is asked about. */
  initialTime?: AttemptTime;
  onAttemptEnd: (result: AttemptResult) => void;
}

/**
 * Reports the attempt exactly once: when `outcome.completed` is set, or on leaving before that.
 * Returns the function to call on each interaction.
 */
export function useAttemptReport(
  outcome: Omit<AttemptResult, keyof AttemptTime>,
  { clock, isForeground, initialTime, onAttemptEnd }: AttemptReportOptions,
): () => void {
  const [startedAt] = useState(() => initialTime?.startedAt ?? clock.getTime());
  const timerRef = useRef<ActiveTimer>({ activeMs: initialTime?.activeMs ?? 0, lastEventAt: null });
  const hasReportedRef = useRef(false);
  const { completed } = outcome;

  function recordInteraction() {
    timerRef.current = advanceTimer(timerRef.current, clock.getTime(), isForeground);
  }

  const reportAttempt = useEffectEvent(() => {
    if (hasReportedRef.current) return;
    hasReportedRef.current = true;
    recordInteraction();
    onAttemptEnd({ ...outcome, startedAt, activeMs: timerRef.current.activeMs });
  });

  useEffect(recordInteraction, [clock, isForeground]);
  useEffect(() => {
    if (completed) reportAttempt();
  }, [completed]);
  useEffect(() => () => reportAttempt(), []);

  return recordInteraction;
}
