import { TRIAL_ACTIVITY_IDS } from '@/data/kelas1/trial';
import type { Progress } from './progressDocument';
import { getActivityStars } from './stars';

export type Kelas1Status = 'trial' | 'locked' | 'owned';

/** The trial lasts until every activity of the free lesson is completed. */
export function getKelas1Status(progress: Progress, isOwned: boolean): Kelas1Status {
  if (isOwned) return 'owned';
  return TRIAL_ACTIVITY_IDS.every((activityId) => getActivityStars(progress, activityId) > 0)
    ? 'locked'
    : 'trial';
}
