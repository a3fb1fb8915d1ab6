import { getDueRatio, updateActivityRecord } from './reviewSchedule';

/** Plays each of `starCounts` on the day that the review falls due, and returns the intervals. */
function measureIntervals(starCounts) {
  let record;
  let today = 0;
  return starCounts.map((stars) => {
    const playedDay = today;
    record = updateActivityRecord(record, stars, today);
    while (getDueRatio(record, today) < 1) today++;
    return today - playedDay;
  });
}

test('intervals widen with each review without errors, up to 90 days', () => {
  expect(measureIntervals([1, 3, 3, 3, 3, 3, 3])).toEqual([1, 3, 7, 16, 35, 90, 90]);
});

test('errors shorten the interval', () => {
  expect(measureIntervals([3, 3, 2, 3, 1])).toEqual([7, 16, 3, 7, 1]);
});

test('a replay before the review is due keeps the stage and the best stars', () => {
  expect(updateActivityRecord([3, 10, 2], 3, 11)).toEqual([3, 11, 2]);
  expect(updateActivityRecord([3, 10, 2], 1, 11)).toEqual([3, 11, 0]);
});
