import type { Clip } from '@/types/narration';
import { createRange } from '@/utils/array';
import { CONTENT_COLORS } from '../../colors';
import { createNumberClip, createWordClip } from '../clips';

/** Clips that activity types derive while playing: running totals and color names. */
export function getVocabularyClips(): Clip[] {
  return [
    ...createRange(0, 100).map(createNumberClip),
    ...Object.values(CONTENT_COLORS).map(({ name }) => createWordClip(name)),
  ];
}
