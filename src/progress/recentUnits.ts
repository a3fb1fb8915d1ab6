import type { Unit } from '@/types/catalog';
import type { Progress } from './progressDocument';

const RECENT_ATTEMPT_COUNT = 40;

/** The units of the latest attempts, the most recent first. */
export function getRecentUnits({ attempts }: Progress, units: readonly Unit[]): Unit[] {
  const playedUnits = attempts
    .slice(-RECENT_ATTEMPT_COUNT)
    .reverse()
    .flatMap(({ activityId }) => units.find((unit) => unit.activityIds.includes(activityId)) ?? []);
  return [...new Set(playedUnits)];
}
