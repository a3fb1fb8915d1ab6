import { getLocalDay, MAX_DAYS_AHEAD } from './localDay';
import type { Streak } from './progressDocument';

/** The streak after an activity is completed on the local day `today`. */
export function advanceStreak(streak: Streak, today: number): Streak {
  const elapsedDays = getElapsedDays(streak, today);
  if (elapsedDays < -MAX_DAYS_AHEAD) return { ...streak, lastActiveDay: today };
  if (elapsedDays <= 0) return streak;
  const current = elapsedDays === 1 ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastActiveDay: today };
}

/** 0 once a whole local day has passed without a completed activity. */
export function getDisplayedStreak(streak: Streak, now: number): number {
  return getElapsedDays(streak, getLocalDay(now)) > 1 ? 0 : streak.current;
}

function getElapsedDays({ lastActiveDay }: Streak, today: number): number {
  return lastActiveDay === null ? Infinity : today - lastActiveDay;
}
