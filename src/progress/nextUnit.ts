import type { Unit } from '@/types/catalog';
import type { Progress } from './progressDocument';
import { getActivityStars } from './stars';

/**
 * The first unfinished unit from the one last played onwards, wrapping around; when all are
 * finished, the one last played. `openUnits` are the units of one subject that the child may play.
 */
export function findNextUnit(progress: Progress, openUnits: readonly Unit[]): Unit | undefined {
  const unitIndexes = new Map(
    openUnits.flatMap((unit, index) => unit.activityIds.map((activityId) => [activityId, index])),
  );
  const lastAttempt = progress.attempts.findLast(({ activityId }) => unitIndexes.has(activityId));
  const startIndex = (lastAttempt && unitIndexes.get(lastAttempt.activityId)) ?? 0;
  const candidates = [...openUnits.slice(startIndex), ...openUnits.slice(0, startIndex)];
  const isUnfinished = (activityId: string) => getActivityStars(progress, activityId) === 0;
  return candidates.find((unit) => unit.activityIds.some(isUnfinished)) ?? candidates[0];
}
