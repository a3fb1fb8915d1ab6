import { daysInWeek } from 'date-fns/constants';
import { getWeekStart } from './localDay';
import type { Progress } from './progressDocument';
import { getDayTotals } from './report';

/** Monday to Sunday of the current week. A day is active once it has a completed attempt. */
export function getWeekActivity(
  progress: Progress,
  today: number,
): { isActive: boolean; isToday: boolean }[] {
  const sunday = getWeekStart(today) + daysInWeek - 1;
  return getDayTotals(progress, sunday, daysInWeek).map(({ day, completedCount }) => ({
    isActive: completedCount > 0,
    isToday: day === today,
  }));
}
