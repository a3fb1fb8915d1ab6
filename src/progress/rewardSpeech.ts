import { createNumberClip, createWordClip } from '@/data/narration/clips';
import { SUBJECT_TITLE_CLIPS } from '@/data/narration/lines/map';
import { REWARD_LINES } from '@/data/narration/lines/rewards';
import { getStickerName, type StickerId } from '@/data/stickers';
import type { Clip, Utterance } from '@/types/narration';
import type { Challenge } from './progressDocument';
import type { Sticker } from './stickers';

/** The largest number that has a clip. */
const MAX_SPOKEN_NUMBER = 100;

function createNameClip(stickerId: StickerId, punctuation = ''): Clip {
  return createWordClip(getStickerName(stickerId) + punctuation);
}

export function createAwardUtterance(stickerIds: readonly StickerId[]): Utterance {
  const lastId = stickerIds.at(-1);
  if (!lastId) return [];
  const earlierClips = stickerIds
    .slice(0, -1)
    .map((id) => createNameClip(id, stickerIds.length > 2 ? ',' : ''));
  const conjunction = earlierClips.length > 0 ? [REWARD_LINES.and] : [];
  return [REWARD_LINES.awarded, ...earlierClips, ...conjunction, createNameClip(lastId, '!')];
}

/** The name of an unlocked sticker, or how to earn a locked one. */
export function createStickerUtterance(
  { id, unlocked, starsRequired }: Sticker,
  starCount: number,
): Utterance {
  if (unlocked) return [createNameClip(id)];
  if (starsRequired === null) return [REWARD_LINES.lockedByChallenge];
  const missingStars = starsRequired - starCount;
  return missingStars > MAX_SPOKEN_NUMBER
    ? [REWARD_LINES.lockedByStars]
    : [REWARD_LINES.collect, createNumberClip(missingStars), REWARD_LINES.moreStars];
}

function createTaskUtterance({ targetType, targetValue, subjectId }: Challenge): Utterance {
  const numberClip = createNumberClip(targetValue);
  if (targetType === 'stars') return [REWARD_LINES.collect, numberClip, REWARD_LINES.stars];
  const objectClips = subjectId
    ? [REWARD_LINES.subjectActivities, SUBJECT_TITLE_CLIPS[subjectId]]
    : [REWARD_LINES.anyActivities];
  return [REWARD_LINES.complete, numberClip, ...objectClips];
}

export function createChallengeUtterance(challenge: Challenge): Utterance {
  return challenge.done
    ? [REWARD_LINES.challengeDone, ...createAwardUtterance([challenge.stickerId])]
    : [
        ...createTaskUtterance(challenge),
        REWARD_LINES.prize,
        createNameClip(challenge.stickerId, '.'),
      ];
}

export function createStreakUtterance(dayCount: number): Utterance {
  if (dayCount === 0) return [REWARD_LINES.startStreak];
  return dayCount === 1 || dayCount > MAX_SPOKEN_NUMBER
    ? [REWARD_LINES.streakPraise]
    : [createNumberClip(dayCount), REWARD_LINES.streakDays, REWARD_LINES.streakPraise];
}
