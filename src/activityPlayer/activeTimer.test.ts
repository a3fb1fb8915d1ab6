import { advanceTimer } from './activeTimer';

function measureActiveMs(events) {
  return events.reduce((timer, [now, isForeground]) => advanceTimer(timer, now, isForeground), {
    activeMs: 0,
    lastEventAt: null,
  }).activeMs;
}

test.each([
  [
    'adds the gaps between interactions',
    [
      [0, true],
      [4000, true],
      [9000, true],
    ],
    9000,
  ],
  [
    'caps an idle gap at 60 s',
    [
      [0, true],
      [600_000, true],
      [601_000, true],
    ],
    61_000,
  ],
  [
    'excludes background time',
    [
      [0, true],
      [2000, false],
      [50_000, true],
      [53_000, true],
    ],
    5000,
  ],
  [
    'ignores a clock that moved backwards',
    [
      [90_000, true],
      [1000, true],
      [3000, true],
    ],
    2000,
  ],
])('%s', (_title, events, expectedMs) => {
  expect(measureActiveMs(events)).toBe(expectedMs);
});
