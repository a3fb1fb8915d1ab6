import { clampValue } from '@/utils/clampValue';

const MAX_IDLE_GAP_MS = 60_000;

export interface ActiveTimer {
  activeMs: number;
  /** When the running interval began; `null` in the background. */
  lastEventAt: number | null;
}

/** Adds the time since the last event, capped, and ignores a clock that moved backwards. */
export function advanceTimer(timer: ActiveTimer, now: number, isForeground: boolean): ActiveTimer {
  const gapMs = now - (timer.lastEventAt ?? now);
  return {
    activeMs: timer.activeMs + clampValue(gapMs, 0, MAX_IDLE_GAP_MS),
    lastEventAt: isForeground ? now : null,
  };
}
