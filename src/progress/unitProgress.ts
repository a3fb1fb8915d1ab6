import type { StarCount } from '@/types/attempt';
import type { Unit } from '@/types/catalog';
import { getElement } from '@/utils/array';
import type { Progress } from './progressDocument';
import { getActivityStars } from './stars';

export interface UnitProgress {
  /** The unit badge: the best stars of any attempt in the unit. */
  bestStars: StarCount;
  completedCount: number;
  /** The first unfinished activity or, in a finished unit, the one after the last completed. */
  nextActivityId: string;
}

export function getUnitProgress(
  progress: Progress,
  { activityIds }: Pick<Unit, 'activityIds'>,
): UnitProgress {
  const starCounts = activityIds.map((activityId) => getActivityStars(progress, activityId));
  const unfinishedIndex = starCounts.indexOf(0);
  const nextIndex = unfinishedIndex >= 0 ? unfinishedIndex : getReplayIndex(progress, activityIds);
  return {
    bestStars: starCounts.reduce((best, stars) => (stars > best ? stars : best), 0),
    completedCount: starCounts.filter((stars) => stars > 0).length,
    nextActivityId: getElement(activityIds, nextIndex),
  };
}

function getReplayIndex({ attempts }: Progress, activityIds: readonly string[]): number {
  const lastAttempt = attempts.findLast(
    ({ activityId, completed }) => completed && activityIds.includes(activityId),
  );
  return lastAttempt ? (activityIds.indexOf(lastAttempt.activityId) + 1) % activityIds.length : 0;
}
