import { secondsInMinute } from 'date-fns/constants';
import type { Progress } from '@/progress/progressDocument';
import type { ChildProfile } from './profileDocument';

export const DAILY_LIMIT_MINUTES = [15, 30, 45, 60] as const;
export const DEFAULT_DAILY_LIMIT_MINUTES = 30;
export const EXTENSION_MINUTES = [5, 15, 30] as const;

type TimeLimit = Pick<ChildProfile, 'dailyLimitMinutes' | 'timeExtension'>;
type Usage = Pick<Progress, 'dailyTotals'>;

export function getUsedSeconds({ dailyTotals }: Usage, today: number): number {
  const subjects = dailyTotals.find(({ day }) => day === today)?.subjects ?? {};
  return Object.values(subjects).reduce((total, [activeSeconds]) => total + activeSeconds, 0);
}

function getAllowedSeconds({ dailyLimitMinutes, timeExtension }: TimeLimit, today: number): number {
  const extendedSeconds = timeExtension?.day === today ? timeExtension.allowedSeconds : 0;
  return Math.max((dailyLimitMinutes ?? 0) * secondsInMinute, extendedSeconds);
}

export function isTimeLimitReached(limit: TimeLimit, usage: Usage, today: number): boolean {
  return (
    limit.dailyLimitMinutes !== null &&
    getUsedSeconds(usage, today) >= getAllowedSeconds(limit, today)
  );
}

/** Grants all of `minutes`, however far the last activity overran the limit. */
export function createTimeExtension(
  limit: TimeLimit,
  usage: Usage,
  today: number,
  minutes: number,
): TimeLimit['timeExtension'] {
  const baseSeconds = Math.max(getUsedSeconds(usage, today), getAllowedSeconds(limit, today));
  return { day: today, allowedSeconds: baseSeconds + minutes * secondsInMinute };
}
