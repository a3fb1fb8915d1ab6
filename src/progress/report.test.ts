import { playAttempts, START_TIME } from '../../test/progressFixtures';
import { getLocalDay } from './localDay';
import { getDayTotals, getPeriodTotals, getSkillStatus } from './report';

const TODAY = getLocalDay(START_TIME) + 30;

test('a period ends today and holds exactly dayCount days', () => {
  const progress = playAttempts([0, 1, 23, 24, 30, 31].map((dayIndex) => ({ dayIndex })));
  expect(getPeriodTotals(progress, TODAY, 7)).toEqual({ minutes: 2, stars: 6, completedCount: 2 });
  expect(getPeriodTotals(progress, TODAY, 30, 'baca').stars).toBe(12);
  expect(getPeriodTotals(progress, TODAY, 30, 'hitung').minutes).toBe(0);
  expect(getDayTotals(progress, TODAY, 7).map(({ stars }) => stars)).toEqual([3, 0, 0, 0, 0, 0, 3]);
});

test('a short abandoned attempt shows as one minute without stars', () => {
  const progress = playAttempts([{ dayIndex: 30, activeMs: 9000, completed: false }]);
  expect(getPeriodTotals(progress, TODAY, 7)).toEqual({ minutes: 1, stars: 0, completedCount: 0 });
});

test.each([
  ['no attempt', [], 'unpracticed'],
  ['an abandoned attempt', [{ completed: false }], 'unpracticed'],
  ['four attempts without errors', Array(4).fill({}), 'practiced'],
  ['five two-star attempts', Array(5).fill({ wrong: 1 }), 'mastered'],
  ['an average below two stars', [...Array(4).fill({ wrong: 1 }), { wrong: 3 }], 'practiced'],
  ['five free colorings', Array(5).fill({ correct: 0 }), 'practiced'],
])('after %s, the skill status is right', (_history, attempts, expectedStatus) => {
  expect(getSkillStatus(playAttempts(attempts).skills.letterSounds)).toBe(expectedStatus);
});
