import type { AttemptResult } from '@/types/attempt';
import type { ConfusionCount } from './progressDocument';

const MAX_CONFUSION_PAIRS = 100;
/** A longer value is a sentence, which identifies no letter, number or word to practice. */
const MAX_VALUE_LENGTH = 24;
const MAX_EVIDENCE_AGE_DAYS = 21;

export function isRecentConfusion([, , , lastDay]: ConfusionCount, today: number): boolean {
  return Math.abs(today - lastDay) <= MAX_EVIDENCE_AGE_DAYS;
}

/** Halves the counts of the pairs last confused in `activityId`, and drops those that reach 0. */
function decayConfusions(counts: readonly ConfusionCount[], activityId: string): ConfusionCount[] {
  return counts.flatMap((entry): ConfusionCount[] => {
    const [expected, selected, count, lastDay, lastActivityId] = entry;
    if (lastActivityId !== activityId) return [entry];
    return count > 1 ? [[expected, selected, Math.floor(count / 2), lastDay, activityId]] : [];
  });
}

/** Counts the confusions of `result`, and evicts the pairs that have not recurred for longest. */
export function updateConfusions(
  counts: readonly ConfusionCount[],
  { activityId, completed, wrong, confusions }: AttemptResult,
  today: number,
): ConfusionCount[] {
  let updatedCounts = completed && wrong === 0 ? decayConfusions(counts, activityId) : counts;
  for (const { expected, selected } of confusions) {
    if (Math.max(expected.length, selected.length) > MAX_VALUE_LENGTH) continue;
    const previousEntry = updatedCounts.find(
      ([entryExpected, entrySelected]) => entryExpected === expected && entrySelected === selected,
    );
    const [, , previousCount = 0] =
      previousEntry && isRecentConfusion(previousEntry, today) ? previousEntry : [];
    updatedCounts = [
      ...updatedCounts.filter((entry) => entry !== previousEntry),
      [expected, selected, previousCount + 1, today, activityId],
    ];
  }
  return updatedCounts.slice(-MAX_CONFUSION_PAIRS);
}
