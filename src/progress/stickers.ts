import { getStickerIds, STICKER_IDS, STICKER_PAGES, type StickerId } from '@/data/stickers';
import type { Attempt, Progress } from './progressDocument';

/** Stars between the first and second sticker. Each later interval is one star wider. */
const FIRST_INTERVAL = 5;

const STAR_STICKER_IDS = getStickerIds('stars');

export interface Sticker {
  id: StickerId;
  /** Null for a challenge sticker. */
  starsRequired: number | null;
  unlocked: boolean;
}

/** The first threshold is 1, so the first completed activity always earns a sticker. */
function getStarThreshold(index: number): number {
  return 1 + FIRST_INTERVAL * index + (index * (index - 1)) / 2;
}

export function getSticker(progress: Progress, id: StickerId): Sticker {
  const index = STAR_STICKER_IDS.indexOf(id);
  if (index < 0) return { id, starsRequired: null, unlocked: id in progress.challengeStickers };
  const starsRequired = getStarThreshold(index);
  return { id, starsRequired, unlocked: progress.starCount >= starsRequired };
}

export interface NextSticker {
  id: StickerId;
  /** Both are counted from the previous threshold. */
  earnedStars: number;
  intervalStars: number;
}

/** Undefined once every star sticker is unlocked. */
export function findNextSticker(starCount: number): NextSticker | undefined {
  const index = STAR_STICKER_IDS.findIndex((_, index) => getStarThreshold(index) > starCount);
  const id = STAR_STICKER_IDS[index];
  if (!id) return undefined;
  const previousThreshold = index === 0 ? 0 : getStarThreshold(index - 1);
  return {
    id,
    earnedStars: starCount - previousThreshold,
    intervalStars: getStarThreshold(index) - previousThreshold,
  };
}

/** The stickers whose threshold is above `previousStarCount` and at most `starCount`. */
export function getStarStickersBetween(previousStarCount: number, starCount: number): StickerId[] {
  return STAR_STICKER_IDS.filter((_, index) => {
    const threshold = getStarThreshold(index);
    return threshold > previousStarCount && threshold <= starCount;
  });
}

/** The stickers that `attempt` awarded, in album order. */
export function getAwardedStickerIds(attempt: Attempt): StickerId[] {
  return STICKER_IDS.filter((id) => attempt.stickerIds?.includes(id));
}

/** The index in `STICKER_PAGES` of the page with the latest star sticker; 0 before the first. */
export function getCurrentPageIndex(progress: Progress): number {
  const pageIndex = STICKER_PAGES.findLastIndex(
    ({ source, stickerIds }) => source === 'stars' && getSticker(progress, stickerIds[0]).unlocked,
  );
  return Math.max(0, pageIndex);
}
