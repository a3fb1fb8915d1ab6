import { splitGraphemes, transcribeGraphemes } from '@/data/words/phonology';
import type { Utterance } from '@/types/narration';
import type { Word } from '@/types/word';
import { getClipTexts } from './observation';

const NUCLEUS_PATTERN = /^[aiueoə]/;

/** Phonemes with a space on both sides of each, so that string search respects their boundaries. */
export function formatPhonemes(phonemes: readonly string[]): string {
  return ` ${phonemes.join(' ')} `;
}

/** Each grapheme of `spellings` has its own sound, as it does before a vowel. */
function transcribeSpellings(spellings: readonly string[]): string {
  if (spellings.length === 0) throw new Error('spellings is empty: expected a sound or a syllable');
  const graphemes = spellings.flatMap(splitGraphemes);
  return formatPhonemes(
    graphemes.flatMap((grapheme) => transcribeGraphemes([grapheme, 'a']).slice(0, 1)),
  );
}

/** A printed e outside a word is taught as /e/. */
export function transcribePrint(text: string): string {
  return transcribeSpellings([text.toLowerCase().replaceAll('e', 'é')]);
}

export function transcribeSpeech(speech: Utterance): string {
  return transcribeSpellings(getClipTexts(speech, 'letterSound', 'syllable'));
}

/** Whether the sounds or syllables in `speech` blend into `word`. */
export function isSpokenInParts(word: Word, speech: Utterance): boolean {
  return transcribeSpeech(speech) === transcribeSpellings(word.soundSpellings);
}

export function getNuclei({ phonemes }: Word): string[] {
  return phonemes.filter((phoneme) => NUCLEUS_PATTERN.test(phoneme));
}

/** The last nucleus, with one consonant before it and all after it. */
export function getFinalSyllable({ phonemes }: Word): string {
  const nucleusIndex = phonemes.findLastIndex((phoneme) => NUCLEUS_PATTERN.test(phoneme));
  const hasOnset = !NUCLEUS_PATTERN.test(phonemes[nucleusIndex - 1] ?? 'a');
  return formatPhonemes(phonemes.slice(hasOnset ? nucleusIndex - 1 : nucleusIndex));
}
