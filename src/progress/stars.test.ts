import fc from 'fast-check';
import { playAttempts, SAMPLE_UNIT } from '../../test/progressFixtures';
import { calculateStars, getActivityStars, getStarCount } from './stars';
import { getUnitProgress } from './unitProgress';

fc.configureGlobal({ seed: 20260105 });

const EXPECTED_STARS_BY_WRONG_COUNT = [3, 2, 2, 1, 1, 1];

const attemptsArbitrary = fc.array(
  fc.record({
    activityId: fc.constantFrom(...SAMPLE_UNIT.activityIds),
    wrong: fc.nat(EXPECTED_STARS_BY_WRONG_COUNT.length - 1),
    completed: fc.boolean(),
    dayIndex: fc.nat(100),
  }),
  // Beyond the attempts and the days that the document keeps.
  { maxLength: 300, size: 'max' },
);

function getExpectedStars({ completed, wrong }) {
  return completed ? EXPECTED_STARS_BY_WRONG_COUNT[wrong] : 0;
}

test('stars follow the wrong count', () => {
  expect([0, 1, 2, 3, 4, 50].map(calculateStars)).toEqual(EXPECTED_STARS_BY_WRONG_COUNT);
});

test('the star count is the sum over all attempts, pruned ones included', () => {
  fc.assert(
    fc.property(attemptsArbitrary, (attempts) => {
      const expectedCount = attempts.reduce((sum, attempt) => sum + getExpectedStars(attempt), 0);
      expect(getStarCount(playAttempts(attempts))).toBe(expectedCount);
    }),
  );
});

test('an activity and its unit show the best stars of their attempts', () => {
  fc.assert(
    fc.property(attemptsArbitrary, fc.nat(12), (allAttempts, attemptCount) => {
      const attempts = allAttempts.slice(0, attemptCount);
      const progress = playAttempts(attempts);
      const getBestStars = (candidates) => Math.max(0, ...candidates.map(getExpectedStars));
      expect(getUnitProgress(progress, SAMPLE_UNIT).bestStars).toBe(getBestStars(attempts));
      for (const id of SAMPLE_UNIT.activityIds) {
        const activityAttempts = attempts.filter(({ activityId }) => activityId === id);
        expect(getActivityStars(progress, id)).toBe(getBestStars(activityAttempts));
      }
    }),
  );
});
