import { daysInWeek } from 'date-fns/constants';
import { getStickerIds, type StickerId } from '@/data/stickers';
import { CORE_SUBJECT_IDS } from '@/data/subjects';
import type { SubjectId } from '@/types/catalog';
import { getCyclicElement, getElement } from '@/utils/array';
import { getWeekStart, MAX_DAYS_AHEAD } from './localDay';
import type { Challenge, Progress } from './progressDocument';

const TARGET_TYPES = ['stars', 'activities', 'subject'] as const;

/** Replays count, so the free units are enough for any of these. */
const TARGET_VALUES: Record<Challenge['targetType'], readonly number[]> = {
  stars: [18, 24, 20],
  activities: [8, 12, 9, 15, 10],
  subject: [3, 4, 5],
};

/** Unowned stickers first, in album order; after those, the least often repeated. */
function rankChallengeStickers(counts: Progress['challengeStickers']): StickerId[] {
  return getStickerIds('challenge')
    .map((id, index) => ({ id, index, count: counts[id] ?? 0 }))
    .sort((first, second) => first.count - second.count || first.index - second.index)
    .map(({ id }) => id);
}

function generateChallenges({ challengeStickers }: Progress, weekStart: number): Challenge[] {
  const weekIndex = Math.abs(Math.floor(weekStart / daysInWeek));
  const selectForWeek = <T>(options: readonly T[]) => getCyclicElement(options, weekIndex);
  const stickerIds = rankChallengeStickers(challengeStickers);
  return TARGET_TYPES.map((targetType, index) => ({
    id: `${weekStart}.${targetType}`,
    targetType,
    targetValue: selectForWeek(TARGET_VALUES[targetType]),
    subjectId: targetType === 'subject' ? selectForWeek(CORE_SUBJECT_IDS) : null,
    progress: 0,
    weekStart,
    done: false,
    stickerId: getElement(stickerIds, index),
  }));
}

/**
 * The challenges in effect on `today`. Generation is deterministic, so a screen shows the same
 * challenges that the week's first completed attempt stores. Only a later week generates new ones.
 */
export function getWeeklyChallenges(progress: Progress, today: number): Challenge[] {
  const { challenges } = progress;
  const weekStart = getWeekStart(today);
  const storedWeekStart = challenges[0]?.weekStart ?? -Infinity;
  if (weekStart > storedWeekStart) return generateChallenges(progress, weekStart);
  // Challenges stored under a wrong clock keep their state, but expire next Monday.
  return storedWeekStart - today > MAX_DAYS_AHEAD
    ? challenges.map((challenge) => ({ ...challenge, weekStart }))
    : challenges;
}

function advanceChallenge(challenge: Challenge, stars: number, subjectId: SubjectId): Challenge {
  const increments = { stars, activities: 1, subject: challenge.subjectId === subjectId ? 1 : 0 };
  const progress = Math.min(
    challenge.progress + increments[challenge.targetType],
    challenge.targetValue,
  );
  return { ...challenge, progress, done: progress === challenge.targetValue };
}

/** Counts a completed attempt of `subjectId`, and awards the sticker of each challenge it finishes. */
export function advanceChallenges(
  progress: Progress,
  stars: number,
  subjectId: SubjectId,
  today: number,
): Pick<Progress, 'challenges' | 'challengeStickers'> & { awardedIds: StickerId[] } {
  const previousChallenges = getWeeklyChallenges(progress, today);
  const challenges = previousChallenges.map((challenge) =>
    advanceChallenge(challenge, stars, subjectId),
  );
  const awardedIds = challenges
    .filter(({ done }, index) => done && !getElement(previousChallenges, index).done)
    .map(({ stickerId }) => stickerId);
  const challengeStickers = { ...progress.challengeStickers };
  for (const id of awardedIds) challengeStickers[id] = (challengeStickers[id] ?? 0) + 1;
  return { challenges, challengeStickers, awardedIds };
}
