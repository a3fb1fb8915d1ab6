import { getStickerIds, getStickerName, STICKER_IDS } from '@/data/stickers';
import { getWord } from '@/data/words';
import { findDuplicates } from '@/utils/array';
import { playAttempts } from '../../test/progressFixtures';
import { EMPTY_PROGRESS } from './progressDocument';
import { findNextSticker, getAwardedStickerIds, getSticker } from './stickers';

const STAR_STICKER_IDS = getStickerIds('stars');

test('stickers are distinct, and each is named by the word of its picture', () => {
  expect(findDuplicates(STICKER_IDS)).toEqual([]);
  expect(STICKER_IDS.map((id) => getWord(getStickerName(id)).pictureKey)).toEqual(STICKER_IDS);
});

test('at least 60 stickers have star thresholds, at widening intervals', () => {
  const thresholds = STAR_STICKER_IDS.map((id) => getSticker(EMPTY_PROGRESS, id).starsRequired);
  expect(thresholds.length).toBeGreaterThanOrEqual(60);
  expect(thresholds.slice(0, 5)).toEqual([1, 6, 12, 19, 27]);
  expect(thresholds[62]).toBe(2202);
});

test('the first completed activity awards a sticker even with one star', () => {
  const { attempts } = playAttempts([{ completed: false }, { wrong: 9 }, { wrong: 9 }]);
  expect(attempts.map(getAwardedStickerIds)).toEqual([[], ['kucing'], []]);
});

test('each star sticker is announced as next, then awarded once, as it unlocks', () => {
  const awardedIds = [];
  let progress = EMPTY_PROGRESS;
  for (let index = 0; findNextSticker(progress.starCount); index++) {
    const { id, earnedStars, intervalStars } = findNextSticker(progress.starCount);
    progress = playAttempts([{ wrong: index % 4 }], progress);
    const attempt = progress.attempts.at(-1);
    const isReached = earnedStars + attempt.stars >= intervalStars;
    expect(getSticker(progress, id).unlocked).toBe(isReached);
    expect(getAwardedStickerIds(attempt).includes(id)).toBe(isReached);
    awardedIds.push(...getAwardedStickerIds(attempt));
  }
  expect(awardedIds.filter((id) => STAR_STICKER_IDS.includes(id))).toEqual(STAR_STICKER_IDS);
});
