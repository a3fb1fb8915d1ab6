import { playAttempts, START_TIME } from '../../test/progressFixtures';
import { getLocalDay } from './localDay';
import { getWeekActivity } from './weekActivity';

test('only the days of this week with a completed attempt are active', () => {
  const progress = playAttempts([
    { dayIndex: -1 },
    { dayIndex: 0 },
    { dayIndex: 1, completed: false },
    { dayIndex: 2 },
  ]);
  const days = getWeekActivity(progress, getLocalDay(START_TIME) + 3);
  expect(days.map(({ isActive }) => isActive)).toEqual([
    true,
    false,
    true,
    false,
    false,
    false,
    false,
  ]);
  expect(days.findIndex(({ isToday }) => isToday)).toBe(3);
});
