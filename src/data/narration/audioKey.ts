import type { Clip, ClipKind } from '@/types/narration';

const KEY_PREFIXES: Record<ClipKind, string> = {
  letterSound: 'sound',
  letterName: 'letter',
  syllable: 'syllable',
  number: 'number',
  word: 'word',
  line: 'line',
};
const MAX_SLUG_LENGTH = 24;
/** Text that its slug identifies without a hash. */
const LOSSLESS_TEXT_PATTERN = /^([a-zé]+( [a-zé]+)*|\d+)$/;

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/** Outside a line, case and punctuation are inaudible, so "Bola." and "bola" are one clip. */
export function normalizeClip({ clipKind, text }: Clip): Clip {
  const audibleText = clipKind === 'line' ? text : text.toLowerCase().replace(/[.,!?:;"“”]/g, '');
  return { clipKind, text: audibleText.trim() };
}

/** The clip's file name. It stays within `[a-z0-9_]`, the alphabet of Android resource names. */
export function getAudioKey(clip: Clip): string {
  const { clipKind, text } = normalizeClip(clip);
  const slug = text
    .toLowerCase()
    .replace(/é/g, 'e1')
    .replace(/[^a-z0-9]+/g, '_');
  const prefix = KEY_PREFIXES[clipKind];
  if (slug.length <= MAX_SLUG_LENGTH && LOSSLESS_TEXT_PATTERN.test(text))
    return `${prefix}_${slug}`;
  return `${prefix}_${slug.slice(0, MAX_SLUG_LENGTH).replace(/^_|_$/g, '')}__${hashText(text)}`;
}
