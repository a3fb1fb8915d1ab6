import type { SubjectId } from '@/types/catalog';
import type { DailyTotals, SubjectTotals } from './progressDocument';

const MAX_ACTIVE_DAYS = 60;

/** Evicts by write order, never by date, so that a wrong clock cannot erase the history. */
export function addDailyTotals(
  dailyTotals: readonly DailyTotals[],
  today: number,
  subjectId: SubjectId,
  [addedSeconds, addedStars, addedCount]: SubjectTotals,
): DailyTotals[] {
  const subjects = dailyTotals.find(({ day }) => day === today)?.subjects;
  const [activeSeconds, stars, completedCount] = subjects?.[subjectId] ?? [0, 0, 0];
  const subjectTotals: SubjectTotals = [
    activeSeconds + addedSeconds,
    stars + addedStars,
    completedCount + addedCount,
  ];
  return [
    ...dailyTotals.filter(({ day }) => day !== today),
    { day: today, subjects: { ...subjects, [subjectId]: subjectTotals } },
  ].slice(-MAX_ACTIVE_DAYS);
}
