import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { SUBJECTS } from '@/data/subjects';
import { applyAttempt } from '@/progress/applyAttempt';
import { EMPTY_PROGRESS, type Progress } from '@/progress/progressDocument';
import type { AttemptResult } from '@/types/attempt';
import type { Unit } from '@/types/catalog';
import { createRange, getCyclicElement } from '@/utils/array';
import { createRandom } from '@/utils/random';

/** Local noon, so that adding whole days never crosses midnight in any time zone. */
export const START_TIME = new Date(2026, 0, 5, 12).getTime();

export const SAMPLE_UNIT: Unit = {
  id: 'baca.sample',
  subjectId: 'baca',
  order: 1,
  titleId: 'Huruf',
  tier: 'free',
  skillIds: ['letterSounds', 'letterShapes'],
  thumbnail: { kind: 'text', text: 'a' },
  activityIds: ['baca.sample.a', 'baca.sample.i', 'baca.sample.u'],
  homeIdea: 'Cari huruf a di rumah.',
};

export function createAttemptResult(overrides: Partial<AttemptResult> = {}): AttemptResult {
  return {
    activityId: 'baca.sample.a',
    startedAt: START_TIME,
    activeMs: 60_000,
    correct: 5,
    wrong: 0,
    completed: true,
    confusions: [],
    ...overrides,
  };
}

/** Plays `attempts` of `SAMPLE_UNIT`, each `dayIndex` days after `START_TIME`. */
export function playAttempts(
  attempts: readonly (Partial<AttemptResult> & { dayIndex?: number })[],
  initialProgress = EMPTY_PROGRESS,
): Progress {
  return attempts.reduce((progress, { dayIndex = 0, ...overrides }) => {
    const now = START_TIME + dayIndex * millisecondsInDay;
    return applyAttempt(progress, createAttemptResult(overrides), SAMPLE_UNIT, now).progress;
  }, initialProgress);
}

/** Twelve attempts a day across every subject, 800 activities and 160 skills, all with long ids. */
export function simulateDailyUse(dayCount: number): Progress {
  const attemptsPerDay = 12;
  const subjects = Object.values(SUBJECTS);
  const random = createRandom(dayCount);
  const createId = (index: number) => String(index).padStart(25, 'x');
  const createWord = () => String(random(0, 99)).padStart(8, 'x');
  let progress = EMPTY_PROGRESS;
  for (const index of createRange(0, dayCount * attemptsPerDay - 1)) {
    const startedAt = START_TIME + Math.floor(index / attemptsPerDay) * millisecondsInDay;
    const confusions = createRange(1, random(0, 3)).map(() => ({
      expected: createWord(),
      selected: createWord(),
    }));
    const result = createAttemptResult({
      activityId: createId(index % 800),
      startedAt,
      wrong: confusions.length,
      confusions,
    });
    const unit = {
      subjectId: getCyclicElement(subjects, index).id,
      skillIds: [createId(index % 160)],
    };
    progress = applyAttempt(progress, result, unit, startedAt + millisecondsInMinute).progress;
  }
  return progress;
}
