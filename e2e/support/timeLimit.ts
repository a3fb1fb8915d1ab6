import { getUnits } from '@/curriculum/catalog';
import { getLocalDay } from '@/progress/localDay';
import { createProgress } from './openActivity';

/** The same date in the browser's time zone and in every zone from UTC−10 to UTC+13. */
export const TIME_LIMIT_START_TIME = Date.parse('2026-01-05T10:00Z');

/** A child with a 15-minute limit who last played the first Baca activity. */
export function createLimitedChild(name, remainingSeconds, time = TIME_LIMIT_START_TIME) {
  const dailyTotals = [
    { day: getLocalDay(time), subjects: { baca: [900 - remainingSeconds, 3, 1] } },
  ];
  const progress = createProgress(getUnits('baca')[0].activityIds.slice(0, 1), time);
  return { name, dailyLimitMinutes: 15, progress: { ...progress, dailyTotals } };
}
