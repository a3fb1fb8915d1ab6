import { playAttempts, SAMPLE_UNIT } from '../../test/progressFixtures';
import { findNextUnit } from './nextUnit';

const UNITS = ['a', 'b', 'c'].map((id) => ({
  ...SAMPLE_UNIT,
  id,
  activityIds: [`${id}1`, `${id}2`],
}));

test.each([
  ['the first unit before any attempt', [], 'a'],
  ['a started unit', ['a1'], 'a'],
  ['the unit after a finished one', ['a1', 'a2'], 'b'],
  ['the unit that the child skipped to', ['a1', 'c1'], 'c'],
  ['a skipped unit once the later ones are finished', ['a1', 'a2', 'c1', 'c2'], 'b'],
  ['the next unfinished unit after a replay', ['a1', 'a2', 'b1', 'b2', 'a1'], 'c'],
  ['the last played unit when all are finished', ['a1', 'a2', 'c1', 'c2', 'b1', 'b2'], 'b'],
])('findNextUnit returns %s', (_, activityIds, expectedId) => {
  const progress = playAttempts(activityIds.map((activityId) => ({ activityId })));
  expect(findNextUnit(progress, UNITS).id).toBe(expectedId);
});

test('findNextUnit stays at an abandoned attempt and ignores attempts outside openUnits', () => {
  const progress = playAttempts([
    { activityId: 'b1' },
    { activityId: 'c1', completed: false },
    { activityId: 'other' },
  ]);
  expect(findNextUnit(progress, UNITS).id).toBe('c');
  expect(findNextUnit(progress, [])).toBeUndefined();
});
