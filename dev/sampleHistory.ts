import { millisecondsInDay } from 'date-fns/constants';
import { applyAttempt } from '@/progress/applyAttempt';
import { EMPTY_PROGRESS, type Progress } from '@/progress/progressDocument';
import { getUnitProgress } from '@/progress/unitProgress';
import type { Unit } from '@/types/catalog';
import { createRandom, pickElement } from '@/utils/random';

const DAY_COUNT = 40;
const CONFUSIONS = {
  baca: { expected: 'b', selected: 'd' },
  hitung: { expected: '6', selected: '9' },
};

/** Forty days of uneven use that end at `now`, by a child who confuses b with d and 6 with 9. */
export function createSampleHistory(catalogUnits: readonly Unit[], now: number): Progress {
  const random = createRandom(1);
  const units = catalogUnits.filter(({ tier, order }) => tier === 'free' && order <= 2);
  let progress = EMPTY_PROGRESS;
  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const startedAt = now - daysAgo * millisecondsInDay;
    for (
      let remainingCount = random(daysAgo < 4 ? 2 : -1, 7);
      remainingCount > 0;
      remainingCount--
    ) {
      const unit = pickElement(units, random);
      const { subjectId } = unit;
      const wrong = Math.max(0, random(-1, 3));
      const isConfused = wrong > 0 && (subjectId === 'baca' || subjectId === 'hitung');
      const result = {
        activityId: getUnitProgress(progress, unit).nextActivityId,
        startedAt,
        activeMs: random(60, 200) * 1000,
        correct: 5,
        wrong,
        completed: true,
        confusions: isConfused ? Array.from({ length: wrong }, () => CONFUSIONS[subjectId]) : [],
      };
      ({ progress } = applyAttempt(progress, result, unit, startedAt));
    }
  }
  return progress;
}
