import type { Progress } from '@/progress/progressDocument';
import { getActivityStars } from '@/progress/stars';
import type { Unit } from '@/types/catalog';
import { getElement } from '@/utils/array';

const ONE_STAR_RESULTS_BEFORE_STEP_BACK = 2;

/** The activities that remain in `unit`: the unplayed ones, then retries while most have one star. */
function getRemainingActivityIds(progress: Progress, { activityIds }: Unit): string[] {
  const unplayedIds = activityIds.filter((id) => getActivityStars(progress, id) === 0);
  if (unplayedIds.length > 0) return unplayedIds;
  const oneStarIds = activityIds.filter((id) => getActivityStars(progress, id) === 1);
  return oneStarIds.length > activityIds.length / 2 ? sortByLastPlayed(progress, oneStarIds) : [];
}

/** Unplayed activities first, then those played longest ago. */
export function sortByLastPlayed(progress: Progress, activityIds: readonly string[]): string[] {
  const getLastPlayedDay = (id: string) => progress.activities[id]?.[1] ?? 0;
  return [...activityIds].sort(
    (first, second) => getLastPlayedDay(first) - getLastPlayedDay(second),
  );
}

/** After repeated one-star results in a subject's `units`, the activities of the unit before. */
export function getEasierActivityIds(progress: Progress, units: readonly Unit[]): string[] {
  const subjectActivityIds = new Set(units.flatMap((unit) => unit.activityIds));
  const failedAttempts = progress.attempts
    .filter(({ activityId, completed }) => completed && subjectActivityIds.has(activityId))
    .slice(-ONE_STAR_RESULTS_BEFORE_STEP_BACK)
    .filter(({ stars }) => stars === 1);
  if (failedAttempts.length < ONE_STAR_RESULTS_BEFORE_STEP_BACK) return [];
  const unitIndex = units.findIndex(({ activityIds }) =>
    failedAttempts.some(({ activityId }) => activityIds.includes(activityId)),
  );
  return sortByLastPlayed(progress, getElement(units, Math.max(unitIndex - 1, 0)).activityIds);
}

/**
 * What a child should play next in one subject, best first. `units` are its unlocked units in
 * teaching order. Those before `firstUnitOrder` come last, the hardest of them first.
 */
export function getNextActivityIds(
  progress: Progress,
  units: readonly Unit[],
  firstUnitOrder: number,
): string[] {
  const easierIds = getEasierActivityIds(progress, units);
  if (easierIds.length > 0) return easierIds;

  const skippedUnits = units.filter(({ order }) => order < firstUnitOrder).reverse();
  for (const unit of [...units.filter(({ order }) => order >= firstUnitOrder), ...skippedUnits]) {
    const remainingIds = getRemainingActivityIds(progress, unit);
    if (remainingIds.length > 0) return remainingIds;
  }
  return [];
}
