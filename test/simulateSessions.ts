import { millisecondsInDay } from 'date-fns/constants';
import { getAllUnits, getUnitOfActivity } from '@/curriculum/catalog';
import { selectSessionActivity, SESSION_LENGTH } from '@/dailySession/selectSessionActivity';
import { applyAttempt } from '@/progress/applyAttempt';
import { getLocalDay } from '@/progress/localDay';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createRange } from '@/utils/array';
import { createAttemptResult, START_TIME } from './progressFixtures';

/** Plays one daily session a day. `playActivity` returns the fields of the attempt's result. */
export function simulateSessions({
  dayCount,
  firstDayIndex = 0,
  progress = EMPTY_PROGRESS,
  levelId = 'preschool',
  tiers = ['free', 'core', 'kelas1'],
  playActivity = () => ({}),
}) {
  const unlockedUnits = getAllUnits().filter((unit) => tiers.includes(unit.tier));
  const sessions = createRange(firstDayIndex, firstDayIndex + dayCount - 1).map((dayIndex) => {
    const now = START_TIME + dayIndex * millisecondsInDay;
    const playedIds = [];
    while (playedIds.length < SESSION_LENGTH) {
      const context = { progress, unlockedUnits, levelId, today: getLocalDay(now) };
      const activityId = selectSessionActivity(context, playedIds);
      const result = createAttemptResult({ activityId, ...playActivity(activityId) });
      ({ progress } = applyAttempt(progress, result, getUnitOfActivity(activityId), now));
      playedIds.push(activityId);
    }
    return playedIds;
  });
  return { sessions, progress };
}
