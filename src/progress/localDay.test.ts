import { execFileSync } from 'node:child_process';

function calculateStreaksInZone(timeZone, timestampLists) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'test/printStreaks.ts', ...timestampLists.map(String)],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

describe('the streak counts local dates, not UTC dates', () => {
  test.each([
    ['Asia/Jakarta', '+07:00'],
    ['Asia/Makassar', '+08:00'],
    ['Asia/Jayapura', '+09:00'],
  ])('in %s', (timeZone, offset) => {
    const cases = [
      { times: ['2026-01-05T06:30', '2026-01-05T07:30'], expectedStreak: 1 },
      { times: ['2026-01-05T00:00', '2026-01-05T23:59'], expectedStreak: 1 },
      { times: ['2026-01-05T23:59', '2026-01-06T00:01'], expectedStreak: 2 },
      { times: ['2026-12-31T00:01', '2027-01-01T23:59'], expectedStreak: 2 },
      { times: ['2028-02-28T23:59', '2028-03-01T00:01'], expectedStreak: 1 },
    ];
    const timestampLists = cases.map(({ times }) => times.map((time) => time + offset));
    expect(calculateStreaksInZone(timeZone, timestampLists)).toEqual(
      cases.map(({ expectedStreak }) => expectedStreak),
    );
  });

  test('across the 23-hour and 25-hour days of Europe/Amsterdam', () => {
    expect(
      calculateStreaksInZone('Europe/Amsterdam', [
        ['2026-03-28T23:59+01:00', '2026-03-29T00:01+01:00', '2026-03-30T00:01+02:00'],
        ['2026-10-25T00:01+02:00', '2026-10-25T23:59+01:00'],
        ['2026-10-24T00:01+02:00', '2026-10-25T23:59+01:00', '2026-10-26T00:01+01:00'],
      ]),
    ).toEqual([3, 1, 3]);
  });
});
