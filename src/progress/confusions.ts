import type { Confusion } from '@/types/attempt';
import type { ConfusionCount } from './progressDocument';

const MAX_CONFUSION_PAIRS = 100;
/** A longer value is a sentence, which identifies no letter, number or word to practice. */
const MAX_VALUE_LENGTH = 24;

/** Counts each of `confusions`, and evicts the pairs that have not recurred for longest. */
export function addConfusions(
  counts: readonly ConfusionCount[],
  confusions: readonly Confusion[],
  today: number,
): ConfusionCount[] {
  let updatedCounts = counts;
  for (const { expected, selected } of confusions) {
    if (Math.max(expected.length, selected.length) > MAX_VALUE_LENGTH) continue;
    const previousEntry = updatedCounts.find(
      ([entryExpected, entrySelected]) => entryExpected === expected && entrySelected === selected,
    );
    const [, , previousCount = 0] = previousEntry ?? [];
    updatedCounts = [
      ...updatedCounts.filter((entry) => entry !== previousEntry),
      [expected, selected, previousCount + 1, today],
    ];
  }
  return updatedCounts.slice(-MAX_CONFUSION_PAIRS);
}
