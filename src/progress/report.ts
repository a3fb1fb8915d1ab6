import type { SubjectId } from '@/types/catalog';
import { createRange } from '@/utils/array';
import type { Progress, SkillProgress, SubjectTotals } from './progressDocument';

const MASTERY_PRACTICE_COUNT = 5;
const MASTERY_AVERAGE_STARS = 2;

export interface Totals {
  /** Rounded, but at least 1 after any play. */
  minutes: number;
  stars: number;
  completedCount: number;
}

export interface DayTotals extends Totals {
  day: number;
}

function sumTotals(entries: readonly SubjectTotals[]): Totals {
  const sumField = (index: 0 | 1 | 2) => entries.reduce((total, entry) => total + entry[index], 0);
  const [activeSeconds, stars, completedCount] = [sumField(0), sumField(1), sumField(2)];
  const hasPlayed = activeSeconds + completedCount > 0;
  const minutes = hasPlayed ? Math.max(1, Math.round(activeSeconds / 60)) : 0;
  return { minutes, stars, completedCount };
}

/** The totals of the `dayCount` days that end with `today`, for one subject or for all. */
export function getPeriodTotals(
  { dailyTotals }: Progress,
  today: number,
  dayCount: number,
  subjectId?: SubjectId,
): Totals {
  return sumTotals(
    dailyTotals
      .filter(({ day }) => day > today - dayCount && day <= today)
      .flatMap(({ subjects }) => Object.entries(subjects))
      .filter(([entrySubjectId]) => entrySubjectId === (subjectId ?? entrySubjectId))
      .map(([, totals]) => totals),
  );
}

/** One entry for each day of the period, oldest first. */
export function getDayTotals(progress: Progress, today: number, dayCount: number): DayTotals[] {
  return createRange(today - dayCount + 1, today).map((day) => ({
    day,
    ...getPeriodTotals(progress, day, 1),
  }));
}

export type SkillStatus = 'unpracticed' | 'practiced' | 'mastered';

export function getSkillStatus(skill: SkillProgress | undefined): SkillStatus {
  if (!skill) return 'unpracticed';
  const { gradedCount, gradedStars } = skill;
  const isMastered =
    gradedCount >= MASTERY_PRACTICE_COUNT && gradedStars >= MASTERY_AVERAGE_STARS * gradedCount;
  return isMastered ? 'mastered' : 'practiced';
}
