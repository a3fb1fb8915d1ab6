import type { AttemptResult } from '@/types/attempt';
import type { Unit } from '@/types/catalog';
import { advanceChallenges } from './challenges';
import { setColoring } from './colorings';
import { updateConfusions } from './confusions';
import { addDailyTotals } from './dailyTotals';
import { getLocalDay } from './localDay';
import type { Attempt, Progress } from './progressDocument';
import { updateActivityRecord } from './reviewSchedule';
import { addSkillPractice } from './skills';
import { calculateStars } from './stars';
import { getStarStickersBetween } from './stickers';
import { advanceStreak } from './streak';

const MAX_ATTEMPT_COUNT = 200;

type AttemptUnit = Pick<Unit, 'subjectId' | 'skillIds'>;

interface AttemptOutcome {
  progress: Progress;
  attempt: Attempt;
}

/** Applies every effect of an attempt that ended at `now`, so that one write stores them all. */
export function applyAttempt(
  progress: Progress,
  result: AttemptResult,
  unit: AttemptUnit,
  now: number,
): AttemptOutcome {
  const today = getLocalDay(now);
  const gradedAttempt = createAttempt((progress.attempts.at(-1)?.id ?? 0) + 1, result, now);
  const { attempt, progress: rewardedProgress } = result.completed
    ? applyCompletion(progress, gradedAttempt, unit, today)
    : { attempt: gradedAttempt, progress };
  return {
    attempt,
    progress: {
      ...rewardedProgress,
      colorings: result.coloring
        ? setColoring(progress.colorings, result.coloring, result.completed)
        : progress.colorings,
      confusions: updateConfusions(progress.confusions, result, today),
      dailyTotals: addDailyTotals(progress.dailyTotals, today, unit.subjectId, [
        clampToNonNegativeInteger(result.activeMs / 1000),
        attempt.stars,
        attempt.completed ? 1 : 0,
      ]),
      attempts: [...progress.attempts, attempt].slice(-MAX_ATTEMPT_COUNT),
    },
  };
}

function createAttempt(id: number, result: AttemptResult, now: number): Attempt {
  const wrong = clampToNonNegativeInteger(result.wrong);
  return {
    id,
    activityId: result.activityId,
    startedAt: clampToNonNegativeInteger(result.startedAt),
    endedAt: now,
    correct: clampToNonNegativeInteger(result.correct),
    wrong,
    stars: result.completed ? calculateStars(wrong) : 0,
    completed: result.completed,
  };
}

function applyCompletion(
  progress: Progress,
  attempt: Attempt,
  unit: AttemptUnit,
  today: number,
): AttemptOutcome {
  const record = updateActivityRecord(
    progress.activities[attempt.activityId],
    attempt.stars,
    today,
  );
  const starCount = progress.starCount + attempt.stars;
  const { awardedIds, ...challengeFields } = advanceChallenges(
    progress,
    attempt.stars,
    unit.subjectId,
    today,
  );
  const stickerIds = [...getStarStickersBetween(progress.starCount, starCount), ...awardedIds];
  return {
    attempt: stickerIds.length > 0 ? { ...attempt, stickerIds } : attempt,
    progress: {
      ...progress,
      ...challengeFields,
      starCount,
      streak: advanceStreak(progress.streak, today),
      activities: { ...progress.activities, [attempt.activityId]: record },
      skills: addSkillPractice(progress.skills, unit.skillIds, attempt, today),
    },
  };
}

/** JSON stores NaN and Infinity as null, which would invalidate the document and its backup. */
function clampToNonNegativeInteger(value: number): number {
  return Number.isFinite(value) ? Math.max(0, Math.round(value)) : 0;
}
