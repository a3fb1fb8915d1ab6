import type { Clip } from '@/types/narration';
import { getStickerName, STICKER_IDS } from '../../stickers';
import { createLineClip, createWordClip } from '../clips';

export const REWARD_LINES = {
  album: createLineClip('Ini album stikermu. Sentuh gambarnya!'),
  challenges: createLineClip('Ini tantangan minggu ini.'),
  colorings: createLineClip('Ini gambar yang kamu warnai.'),
  noColorings: createLineClip('Belum ada gambar. Ayo, mewarnai!'),
  awarded: createLineClip('Hore! Kamu dapat stiker'),
  and: createWordClip('dan'),
  collect: createLineClip('Kumpulkan'),
  stars: createWordClip('bintang.'),
  moreStars: createLineClip('bintang lagi untuk stiker ini.'),
  lockedByStars: createLineClip('Kumpulkan bintang untuk membuka stiker ini.'),
  lockedByChallenge: createLineClip('Selesaikan tantangan untuk membuka stiker ini.'),
  complete: createLineClip('Selesaikan'),
  subjectActivities: createLineClip('kegiatan'),
  anyActivities: createLineClip('kegiatan apa saja.'),
  prize: createLineClip('Hadiahnya stiker'),
  challengeDone: createLineClip('Tantangan selesai!'),
  streakPraise: createLineClip('Kamu rajin belajar!'),
  streakDays: createLineClip('hari berturut-turut.'),
  startStreak: createLineClip('Ayo, belajar hari ini supaya gambar apinya menyala!'),
};

/** Screens derive a sticker's clip from its name. */
export function getStickerNameClips(): Clip[] {
  return STICKER_IDS.map(getStickerName).map(createWordClip);
}
