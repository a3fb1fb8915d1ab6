import { createLineClip, createNumberClip, createWordClip } from '@/data/narration/clips';
import type { Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';

type SpeechPart = string | number | Utterance;

/** Joins reusable clips. A lowercase phrase is a word clip, which other subjects may share. */
export function composeSpeech(...parts: SpeechPart[]): Utterance {
  return parts.flatMap((part) => {
    if (typeof part === 'number') return createNumberClip(part);
    if (typeof part !== 'string') return part;
    return /^[a-z -]+$/.test(part) ? createWordClip(part) : createLineClip(part);
  });
}

export function createSlide(visual: Visual, ...parts: SpeechPart[]): Slide {
  return { visual, speech: composeSpeech(...parts) };
}
