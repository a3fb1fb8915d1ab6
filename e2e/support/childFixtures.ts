import { getBookActivityId } from '@/books/bookUnits';
import { getAllUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { COLORING_PICTURES } from '@/data/coloringPictures';
import { getStickerIds } from '@/data/stickers';
import { createProgress } from './openActivity';

/** 20 letters, the longest that is accepted, in the widest glyphs and with no place to wrap. */
export const WIDEST_NAME = 'WmWmWmWmWmWmWmWmWmWm';

const THREE_YEARS_DAY_COUNT = 3 * 365;
const STARS_PER_DAY = 24;

export function createColorings(pictures) {
  return Object.fromEntries(
    pictures.map(({ slug, regions }) => [
      slug,
      Object.fromEntries(regions.map(({ id, sampleColorId }) => [id, sampleColorId])),
    ]),
  );
}

/** Every activity, book, sticker and coloring, after three years without a missed day. */
export function createFullProgress() {
  const progress = createProgress([
    ...getAllUnits().flatMap((unit) => unit.activityIds),
    ...getAllBooks().map(getBookActivityId),
  ]);
  return {
    ...progress,
    starCount: THREE_YEARS_DAY_COUNT * STARS_PER_DAY,
    streak: { ...progress.streak, current: THREE_YEARS_DAY_COUNT, best: THREE_YEARS_DAY_COUNT },
    challengeStickers: Object.fromEntries(
      getStickerIds('challenge').map((id, index) => [id, index < 12 ? 13 : 12]),
    ),
    colorings: createColorings(Object.values(COLORING_PICTURES).flat()),
  };
}
