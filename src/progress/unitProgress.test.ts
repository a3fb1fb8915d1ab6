import { playAttempts, SAMPLE_UNIT } from '../../test/progressFixtures';
import { EMPTY_PROGRESS } from './progressDocument';
import { getUnitProgress } from './unitProgress';

const [firstId, secondId, thirdId] = SAMPLE_UNIT.activityIds;

test('the next activity is the first that has not been completed', () => {
  const progress = playAttempts([
    { activityId: firstId, wrong: 4 },
    { activityId: secondId, completed: false },
    { activityId: thirdId, wrong: 1 },
    { activityId: 'baca.other.a' },
  ]);
  expect(getUnitProgress(progress, SAMPLE_UNIT)).toEqual({
    bestStars: 2,
    completedCount: 2,
    nextActivityId: secondId,
  });
});

test('a finished unit rotates through its activities', () => {
  let progress = EMPTY_PROGRESS;
  for (const expectedId of [...SAMPLE_UNIT.activityIds, ...SAMPLE_UNIT.activityIds, firstId]) {
    expect(getUnitProgress(progress, SAMPLE_UNIT).nextActivityId).toBe(expectedId);
    progress = playAttempts([{ activityId: expectedId }, { activityId: 'baca.other.a' }], progress);
  }
});
