import type { StarCount } from '@/types/attempt';
import type { Progress } from './progressDocument';

/** The stars of a completed attempt. */
export function calculateStars(wrongCount: number): StarCount {
  if (wrongCount === 0) return 3;
  return wrongCount <= 2 ? 2 : 1;
}

/** The sum over all completed attempts, repeats included. */
export function getStarCount(progress: Progress): number {
  return progress.starCount;
}

/** The best stars of the activity; 0 until it has been completed. */
export function getActivityStars(progress: Progress, activityId: string): StarCount {
  const [bestStars = 0] = progress.activities[activityId] ?? [];
  return bestStars;
}
