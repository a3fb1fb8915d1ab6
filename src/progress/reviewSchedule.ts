import type { StarCount } from '@/types/attempt';
import { getElement } from '@/utils/array';
import type { ActivityRecord } from './progressDocument';

/** Days until the next review, by review stage. */
const REVIEW_INTERVAL_DAYS = [1, 3, 7, 16, 35, 90];
const LAST_STAGE = REVIEW_INTERVAL_DAYS.length - 1;

/** Elapsed days ÷ the review interval: from 1 upwards the review is due. */
export function getDueRatio([, lastPlayedDay, reviewStage]: ActivityRecord, today: number): number {
  // A day in the future came from a wrong clock, and must not postpone the review until then.
  const elapsedDays = Math.abs(today - lastPlayedDay);
  return elapsedDays / getElement(REVIEW_INTERVAL_DAYS, Math.min(reviewStage, LAST_STAGE));
}

/** A due review without errors widens the interval; errors shorten it; early replays change nothing. */
function getNextStage(record: ActivityRecord | undefined, stars: StarCount, today: number): number {
  if (!record || stars < 3) return stars - 1;
  const [, , reviewStage] = record;
  return getDueRatio(record, today) >= 1 ? Math.min(reviewStage + 1, LAST_STAGE) : reviewStage;
}

export function updateActivityRecord(
  record: ActivityRecord | undefined,
  stars: StarCount,
  today: number,
): ActivityRecord {
  const [bestStars = 0] = record ?? [];
  return [stars > bestStars ? stars : bestStars, today, getNextStage(record, stars, today)];
}
