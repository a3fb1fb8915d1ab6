import { getCaption } from '@/data/narration/caption';
import type { Clip } from '@/types/narration';

const SENTENCE_GAP_MS = 260;
const WORD_GAP_MS = 60;
const READING_BASE_MS = 500;
const READING_MS_PER_CHARACTER = 55;

/** The pause between `clip` and the next clip of its utterance. */
export function getGapMs(clip: Clip): number {
  return /[.!?]$/.test(clip.text) ? SENTENCE_GAP_MS : WORD_GAP_MS;
}

/** How long the caption stands in for a clip that cannot play. */
export function getReadingTimeMs(clip: Clip): number {
  return READING_BASE_MS + READING_MS_PER_CHARACTER * getCaption([clip]).length;
}
