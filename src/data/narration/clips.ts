import type { Clip } from '@/types/narration';

/** A sentence or phrase, with numbers spelled out. */
export function createLineClip(text: string): Clip {
  return { clipKind: 'line', text };
}

export function createWordClip(text: string): Clip {
  return { clipKind: 'word', text };
}

/** `value` is an integer from 0 to 100. */
export function createNumberClip(value: number): Clip {
  return { clipKind: 'number', text: String(value) };
}

/** In `spelling`, "é" is /e/ and "e" is /ə/. */
export function createSyllableClip(spelling: string): Clip {
  return { clipKind: 'syllable', text: spelling };
}

export function createLetterNameClip(letter: string): Clip {
  return { clipKind: 'letterName', text: letter.toLowerCase() };
}

/** `spelling` is a letter or digraph; "é" is /e/ and "e" is /ə/. */
export function createLetterSoundClip(spelling: string): Clip {
  return { clipKind: 'letterSound', text: spelling };
}
