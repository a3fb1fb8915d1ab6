import fc from 'fast-check';
import { parseDocument, serializeDocument } from '@/storage/documentFormat';
import { createRange } from '@/utils/array';
import { playAttempts, simulateDailyUse, START_TIME } from '../../test/progressFixtures';
import { getLocalDay } from './localDay';
import { defineProgressDocument, EMPTY_PROGRESS } from './progressDocument';

const FIRST_DAY = getLocalDay(START_TIME);
const definition = defineProgressDocument('child1');

test('completed attempts add practice to every skill of the unit, and daily totals', () => {
  const { skills, dailyTotals } = playAttempts([{}, { wrong: 1 }, { wrong: 3, dayIndex: 1 }]);
  const expectedSkill = {
    practiceCount: 3,
    lastPracticedDay: FIRST_DAY + 1,
    gradedCount: 3,
    gradedStars: 6,
  };
  expect(skills).toEqual({ letterSounds: expectedSkill, letterShapes: expectedSkill });
  expect(dailyTotals).toEqual([
    { day: FIRST_DAY, subjects: { baca: [120, 5, 2] } },
    { day: FIRST_DAY + 1, subjects: { baca: [60, 1, 1] } },
  ]);
});

test('an abandoned attempt adds time, but no stars, streak or practice', () => {
  expect(playAttempts([{ completed: false, activeMs: 12_400 }])).toEqual({
    ...EMPTY_PROGRESS,
    dailyTotals: [{ day: FIRST_DAY, subjects: { baca: [12, 0, 0] } }],
    attempts: [expect.objectContaining({ id: 1, completed: false, stars: 0 })],
  });
});

test('an attempt without answers is practice, but no evidence of mastery', () => {
  const { skills } = playAttempts([{ correct: 0, wrong: 0 }]);
  expect(skills.letterSounds).toMatchObject({ practiceCount: 1, gradedCount: 0, gradedStars: 0 });
});

test('a recurring confusion keeps its count while single ones are evicted', () => {
  const { confusions } = playAttempts(
    createRange(1, 150).map((index) => ({
      wrong: 2,
      confusions: [
        { expected: String(index), selected: '0' },
        { expected: 'b', selected: 'd' },
        { expected: 'Ibu membeli sayur di pasar pagi.', selected: 'd' },
      ],
    })),
  );
  expect(confusions).toHaveLength(100);
  expect(confusions.at(-1)).toEqual(['b', 'd', 150, FIRST_DAY, 'baca.sample.a']);
});

test('a clock set years ahead evicts no history', () => {
  const { dailyTotals } = playAttempts([0, 1, 4000, 1].map((dayIndex) => ({ dayIndex })));
  expect(dailyTotals.map(({ day }) => day - FIRST_DAY)).toEqual([0, 4000, 1]);
});

test('no reported number makes the stored document invalid', () => {
  const number = fc.oneof(fc.double(), fc.constantFrom(NaN, Infinity, -1));
  const result = fc.record({ startedAt: number, activeMs: number, correct: number, wrong: number });
  fc.assert(
    fc.property(fc.array(result), (results) => {
      const value = playAttempts(results);
      expect(parseDocument(definition, serializeDocument(definition, value))).toEqual({
        status: 'valid',
        value,
      });
    }),
    { seed: 20260105 },
  );
});

test('after three years of daily use the document has stopped growing, far below 256 KB', () => {
  const getByteCount = (progress) => Buffer.byteLength(serializeDocument(definition, progress));
  const progress = simulateDailyUse(3 * 365);
  expect(Object.keys(progress.activities)).toHaveLength(800);
  expect(progress.attempts).toHaveLength(200);
  expect(progress.dailyTotals).toHaveLength(60);
  expect(getByteCount(progress)).toBeLessThan(128 * 1024);
  expect(getByteCount(progress)).toBeLessThan(1.1 * getByteCount(simulateDailyUse(60)));
});
