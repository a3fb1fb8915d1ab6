import { useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AttemptResult, AttemptTime } from '@/types/attempt';
import type { Clock } from '@/types/services';
import { advanceTimer, type ActiveTimer } from './activeTimer';

/** The most active time that is lost if the process ends in the foreground. */
export const CHECKPOINT_INTERVAL_MS = 15_000;

export interface AttemptReportOptions {
  clock: Clock;
  isForeground: boolean;
  /** An earlier part of the same attempt, such as reading the book that is asked about. */
  initialTime?: AttemptTime;
  /** Receives the open attempt so far: periodically, and on entering the background. */
  onCheckpoint: (result: AttemptResult) => void;
  onAttemptEnd: (result: AttemptResult) => void;
}

/**
 * Reports the attempt exactly once: when `outcome.completed` is set, or on leaving before that.
 * Returns the function to call on each interaction.
 */
export function useAttemptReport(
  outcome: Omit<AttemptResult, keyof AttemptTime>,
  { clock, isForeground, initialTime, onCheckpoint, onAttemptEnd }: AttemptReportOptions,
): () => void {
  const [startedAt] = useState(() => initialTime?.startedAt ?? clock.getTime());
  const timerRef = useRef<ActiveTimer>({ activeMs: initialTime?.activeMs ?? 0, lastEventAt: null });
  const checkpointMsRef = useRef(0);
  const hasReportedRef = useRef(false);
  // Saving renders the covered screens again, so the last answer's feedback goes first.
  const isReportDue = useDeferredValue(outcome.completed);

  function recordInteraction() {
    timerRef.current = advanceTimer(timerRef.current, clock.getTime(), isForeground);
  }

  const reportCheckpoint = useEffectEvent(() => {
    // A checkpoint is not an interaction, so it must not restart the idle gap in `timerRef`.
    const { activeMs } = advanceTimer(timerRef.current, clock.getTime(), isForeground);
    if (hasReportedRef.current || activeMs === checkpointMsRef.current) return;
    checkpointMsRef.current = activeMs;
    onCheckpoint({ ...outcome, startedAt, activeMs, completed: false });
  });

  const reportAttempt = useEffectEvent(() => {
    if (hasReportedRef.current) return;
    hasReportedRef.current = true;
    recordInteraction();
    onAttemptEnd({ ...outcome, startedAt, activeMs: timerRef.current.activeMs });
  });

  useEffect(recordInteraction, [clock, isForeground]);
  useEffect(() => {
    if (!isForeground) return reportCheckpoint();
    const intervalId = setInterval(() => reportCheckpoint(), CHECKPOINT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground]);
  useEffect(() => {
    if (isReportDue) reportAttempt();
  }, [isReportDue]);
  useEffect(() => () => reportAttempt(), []);

  return recordInteraction;
}
