import { createTimeExtension, isTimeLimitReached } from './timeLimit';

const TODAY = 20_000;
const LIMIT = { dailyLimitMinutes: 15, timeExtension: null };

function createUsage(seconds) {
  return {
    dailyTotals: [
      { day: TODAY - 1, subjects: { baca: [9000, 3, 1] } },
      { day: TODAY, subjects: { baca: [seconds - 60, 3, 1], hitung: [60, 0, 0] } },
    ],
  };
}

test('the limit is reached by the sum of all subjects, on that day only', () => {
  expect(isTimeLimitReached(LIMIT, createUsage(899), TODAY)).toBe(false);
  expect(isTimeLimitReached(LIMIT, createUsage(900), TODAY)).toBe(true);
  expect(isTimeLimitReached(LIMIT, createUsage(900), TODAY + 1)).toBe(false);
});

test('a disabled limit is never reached', () => {
  expect(
    isTimeLimitReached({ ...LIMIT, dailyLimitMinutes: null }, createUsage(80_000), TODAY),
  ).toBe(false);
});

test('an extension grants its full length after an overrun', () => {
  const limit = {
    ...LIMIT,
    timeExtension: createTimeExtension(LIMIT, createUsage(1400), TODAY, 5),
  };
  expect(isTimeLimitReached(limit, createUsage(1699), TODAY)).toBe(false);
  expect(isTimeLimitReached(limit, createUsage(1700), TODAY)).toBe(true);
});

test('an extension of an earlier day has no effect', () => {
  const timeExtension = { day: TODAY - 1, allowedSeconds: 9900 };
  expect(isTimeLimitReached({ ...LIMIT, timeExtension }, createUsage(900), TODAY)).toBe(true);
});
