import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { playAttempts, START_TIME } from '../../test/progressFixtures';
import { getDisplayedStreak } from './streak';

fc.configureGlobal({ seed: 20260105 });

function playOnDays(dayIndexes) {
  return playAttempts(dayIndexes.map((dayIndex) => ({ dayIndex }))).streak;
}

test.each([
  ['starts at 0', [], 0, 0],
  ['counts a day once', [0, 0, 0], 1, 1],
  ['grows on consecutive days', [0, 1, 2], 3, 3],
  ['restarts after a missed day', [0, 1, 3], 1, 2],
  ['ignores a clock moved backwards and forwards again', [5, 6, 4, 5, 6], 2, 2],
  ['continues after a backwards clock is corrected', [5, 6, 4, 7], 3, 3],
  ['keeps a last active day that is 30 days ahead', [30, 0, 1], 1, 1],
  ['corrects a last active day 31 days ahead without incrementing', [30, 31, 0], 2, 2],
  ['continues from a corrected day', [30, 31, 0, 1], 3, 3],
])('the streak %s', (_title, dayIndexes, current, best) => {
  expect(playOnDays(dayIndexes)).toMatchObject({ current, best });
});

test.each([
  [-1, 2],
  [1, 2],
  [2, 2],
  [3, 0],
])('after play on days 0 and 1, day %i displays %i', (dayIndex, expectedStreak) => {
  const now = START_TIME + dayIndex * millisecondsInDay;
  expect(getDisplayedStreak(playOnDays([0, 1]), now)).toBe(expectedStreak);
});

test('current and best are the last and the longest run of active days', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { maxLength: 40, size: 'max' }), (attemptCounts) => {
      const runLengths = attemptCounts
        .join('')
        .match(/[^0]+/g)
        ?.map((run) => run.length) ?? [0];
      const dayIndexes = attemptCounts.flatMap((count, dayIndex) => Array(count).fill(dayIndex));
      expect(playOnDays(dayIndexes)).toMatchObject({
        current: runLengths.at(-1),
        best: Math.max(...runLengths),
      });
    }),
  );
});

test('attempts made with the clock up to 30 days back leave the streak unchanged', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30), { maxLength: 40, size: 'max' }), (dayIndexes) => {
      const ascendingDays = dayIndexes.filter(
        (day, index) => day > Math.max(...dayIndexes.slice(0, index)),
      );
      expect(playOnDays(dayIndexes)).toEqual(playOnDays(ascendingDays));
    }),
  );
});
