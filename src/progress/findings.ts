import { isRecentConfusion } from './confusions';
import type { Progress } from './progressDocument';

/** Fewer errors than this can be slips of the finger. */
const MIN_ERROR_COUNT = 4;
const MAX_FINDING_COUNT = 3;

interface ConfusedPair {
  kind: 'letters' | 'numbers';
  /** Small letters or numerals, in ascending order. */
  values: readonly string[];
}

export interface Finding extends ConfusedPair {
  errorCount: number;
  /** Where the errors were made, from the earliest to the latest. */
  activityIds: readonly string[];
}

/** Two numerals, or the one letter in which two texts differ: `ba` and `da` give b and d. */
function findConfusedPair(expected: string, selected: string): ConfusedPair | undefined {
  const texts = [expected, selected].map((text) => text.toLowerCase());
  if (texts.every((text) => /^\d+$/.test(text))) {
    return {
      kind: 'numbers',
      values: texts.sort((first, second) => Number(first) - Number(second)),
    };
  }
  if (expected.length !== selected.length || !/^[a-z]+$/.test(texts.join(''))) return undefined;
  const [values, ...otherDifferences] = [...expected]
    .map((_, index) => texts.map((text) => text.charAt(index)).sort())
    .filter(([first, second]) => first !== second);
  return values && otherDifferences.length === 0 ? { kind: 'letters', values } : undefined;
}

/** The letters and numbers that the child has recently and repeatedly confused, worst first. */
export function getFindings({ confusions }: Progress, today: number): Finding[] {
  const findingsByPair = new Map<string, Finding>();
  for (const entry of confusions) {
    const [expected, selected, count, , activityId] = entry;
    const pair = findConfusedPair(expected, selected);
    if (!pair || !isRecentConfusion(entry, today)) continue;
    const { errorCount = 0, activityIds = [] } = findingsByPair.get(pair.values.join()) ?? {};
    findingsByPair.set(pair.values.join(), {
      ...pair,
      errorCount: errorCount + count,
      activityIds: [...activityIds, activityId],
    });
  }
  return [...findingsByPair.values()]
    .filter(({ errorCount }) => errorCount >= MIN_ERROR_COUNT)
    .sort((first, second) => second.errorCount - first.errorCount)
    .slice(0, MAX_FINDING_COUNT);
}
