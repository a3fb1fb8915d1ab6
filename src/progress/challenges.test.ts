import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { getUnits } from '@/curriculum/catalog';
import { getStickerIds } from '@/data/stickers';
import { CORE_SUBJECT_IDS } from '@/data/subjects';
import { createRange, sumValues } from '@/utils/array';
import { createAttemptResult, SAMPLE_UNIT, START_TIME } from '../../test/progressFixtures';
import { simulateSessions } from '../../test/simulateSessions';
import { applyAttempt } from './applyAttempt';
import { getWeeklyChallenges } from './challenges';
import { getLocalDay } from './localDay';
import { EMPTY_PROGRESS } from './progressDocument';

const MONDAY = getLocalDay(START_TIME);

function countAwards({ challengeStickers }) {
  return sumValues(Object.values(challengeStickers));
}

function playSubject(progress, { subjectId, dayIndex = 0, ...overrides }) {
  const now = START_TIME + dayIndex * millisecondsInDay;
  return applyAttempt(progress, createAttemptResult(overrides), { subjectId, skillIds: [] }, now)
    .progress;
}

/** Five attempts in each subject, which meet the largest targets. */
function completeChallenges(progress, dayIndex) {
  return CORE_SUBJECT_IDS.flatMap((subjectId) => Array(5).fill({ subjectId, dayIndex })).reduce(
    playSubject,
    progress,
  );
}

test('completed attempts advance the challenges that were shown before them', () => {
  const shownChallenges = getWeeklyChallenges(EMPTY_PROGRESS, MONDAY);
  const { subjectId } = shownChallenges[2];
  const { challenges } = [
    { subjectId, wrong: 1, dayIndex: 2 },
    { subjectId: 'permainan', dayIndex: 2 },
    { subjectId, completed: false, dayIndex: 3 },
  ].reduce(playSubject, EMPTY_PROGRESS);
  expect(challenges).toEqual([
    { ...shownChallenges[0], targetType: 'stars', progress: 5 },
    { ...shownChallenges[1], targetType: 'activities', progress: 2 },
    { ...shownChallenges[2], targetType: 'subject', progress: 1 },
  ]);
});

test.each([
  ['2026-01-05T00:00', '2026-01-11T23:59', 2],
  ['2026-01-11T23:59', '2026-01-12T00:00', 1],
  ['2026-12-31T12:00', '2027-01-03T12:00', 2],
  ['2026-01-07T12:00', '2026-03-04T12:00', 1],
  ['1970-01-01T12:00', '1970-01-04T12:00', 2],
])('after attempts at local times %s and %s the week has %i', (first, second, expectedCount) => {
  const { challenges } = [first, second].reduce(
    (progress, time) =>
      applyAttempt(progress, createAttemptResult(), SAMPLE_UNIT, new Date(time).getTime()).progress,
    EMPTY_PROGRESS,
  );
  expect(challenges[1].progress).toBe(expectedCount);
});

test('every target and the subject differ from those of the previous week', () => {
  for (const weekIndex of createRange(0, 60)) {
    const [previous, next] = [0, 7].map((offset) =>
      getWeeklyChallenges(EMPTY_PROGRESS, MONDAY + 7 * weekIndex + offset),
    );
    next.forEach(({ targetValue }, index) =>
      expect(targetValue).not.toBe(previous[index].targetValue),
    );
    expect(next[2].subjectId).not.toBe(previous[2].subjectId);
  }
});

test('switching the clock between two weeks awards each week once', () => {
  expect(countAwards([0, 7, 0, 7, 0, 7].reduce(completeChallenges, EMPTY_PROGRESS))).toBe(6);
});

test('after a clock that was years ahead, new challenges come next Monday and no sooner', () => {
  const progress = [4000, 2, 6].reduce(completeChallenges, EMPTY_PROGRESS);
  expect(countAwards(progress)).toBe(3);
  expect(countAwards(completeChallenges(progress, 7))).toBe(6);
});

test('while the clock only moves backwards, each of three challenges awards at most once', () => {
  const attemptArbitrary = fc.record({
    subjectId: fc.constantFrom(...CORE_SUBJECT_IDS),
    dayIndex: fc.integer({ min: -400, max: 400 }),
    wrong: fc.nat(4),
    completed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(attemptArbitrary, { minLength: 30, maxLength: 90 }), (attempts) => {
      const progress = attempts
        .sort((first, second) => second.dayIndex - first.dayIndex)
        .reduce(playSubject, EMPTY_PROGRESS);
      const expectedIds = progress.challenges
        .filter(({ done }) => done)
        .map(({ stickerId }) => stickerId);
      const reportedIds = progress.attempts
        .flatMap(({ stickerIds = [] }) => stickerIds)
        .filter((id) => getStickerIds('challenge').includes(id));
      expect(reportedIds.sort()).toEqual(expectedIds.sort());
      expect(countAwards(progress)).toBe(expectedIds.length);
    }),
    { seed: 1 },
  );
});

test('no sticker repeats until all are owned, and three years store under 1 KB', () => {
  const playWeeks = (weekCount) =>
    createRange(0, weekCount - 1)
      .map((weekIndex) => 7 * weekIndex)
      .reduce(completeChallenges, EMPTY_PROGRESS);
  expect(Object.values(playWeeks(6).challengeStickers)).toEqual(Array(18).fill(1));
  const { challenges, challengeStickers } = playWeeks(156);
  expect(Object.values(challengeStickers)).toEqual(Array(18).fill(26));
  expect(JSON.stringify({ challenges, challengeStickers }).length).toBeLessThan(1024);
});

test.each([0, 3])(
  'a free user with %i errors per activity meets every challenge of a year',
  (wrong) => {
    let progress = EMPTY_PROGRESS;
    for (const weekIndex of createRange(0, 51)) {
      ({ progress } = simulateSessions({
        progress,
        firstDayIndex: 7 * weekIndex,
        dayCount: 7,
        tiers: ['free'],
        playActivity: () => ({ wrong }),
      }));
      // Reviews can displace a subject from the sessions, so on Sunday the child opens its map.
      const { subjectId, targetValue, progress: completedCount } = progress.challenges[2];
      const [activityId] = getUnits(subjectId).find(({ tier }) => tier === 'free').activityIds;
      progress = Array(targetValue - completedCount)
        .fill({ subjectId, activityId, wrong, dayIndex: 7 * weekIndex + 6 })
        .reduce(playSubject, progress);
      expect(progress.challenges.filter(({ done }) => !done)).toEqual([]);
    }
    expect(countAwards(progress)).toBe(3 * 52);
  },
);
