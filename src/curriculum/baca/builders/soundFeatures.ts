import { createLetterSoundClip, createSyllableClip } from '@/data/narration/clips';
import { getWord, splitGraphemes } from '@/data/words';
import type { Utterance } from '@/types/narration';
import type { Word } from '@/types/word';
import type { Random } from '@/utils/random';
import { canContrastSpellings, pickContrastingValues } from './contrast';

type PhonemeRange = readonly [start: number, end: number];

/** The part of a word that a listening activity attends to. */
export interface SoundFeature {
  /** Empty when `word` lacks the feature. */
  findRange(word: Word): PhonemeRange;
  /** The sound is spoken as one syllable. */
  isSyllable?: boolean;
  /** Completes "Mana yang …", before the sound. */
  searchPhrase: string;
}

/** A feature by which words are compared without print. */
export interface OralFeature extends SoundFeature {
  /** Complete "Mana yang …". */
  samePhrase: string;
  differentPhrase: string;
}

/** Words with the same phonemes in the feature's range. */
export interface SoundFamily {
  phonemes: readonly string[];
  /** Empty for the words that lack the feature. */
  spelling: string;
  speech: Utterance;
  words: string[];
}

function findPhoneme({ phonemes }: Word, pattern: RegExp): PhonemeRange {
  const index = phonemes.findIndex((phoneme) => pattern.test(phoneme));
  return index < 0 ? [0, 0] : [index, index + 1];
}

export const INITIAL_SOUND: OralFeature = {
  findRange: () => [0, 1],
  searchPhrase: 'diawali bunyi',
  samePhrase: 'bunyi awalnya sama',
  differentPhrase: 'bunyi awalnya berbeda',
};

export const FINAL_SOUND: OralFeature = {
  findRange: ({ phonemes }) => [phonemes.length - 1, phonemes.length],
  searchPhrase: 'diakhiri bunyi',
  samePhrase: 'bunyi akhirnya sama',
  differentPhrase: 'bunyi akhirnya berbeda',
};

export const RHYME: OralFeature = {
  findRange: ({ phonemes, syllables }) => [
    phonemes.length - splitGraphemes(syllables.at(-1) ?? '').length,
    phonemes.length,
  ],
  isSyllable: true,
  searchPhrase: 'diakhiri bunyi',
  samePhrase: 'berima',
  differentPhrase: 'tidak berima',
};

export const E_SOUND: OralFeature = {
  findRange: (word) => findPhoneme(word, /^[eə]$/),
  searchPhrase: 'punya bunyi',
  samePhrase: 'bunyi E-nya sama',
  differentPhrase: 'bunyi E-nya berbeda',
};

export const DIPHTHONG: SoundFeature = {
  findRange: (word) => findPhoneme(word, /^[aeo][iu]/),
  searchPhrase: 'punya bunyi',
};

/** ng, ny, ngg or ngk. */
export const NASAL_DIGRAPH: SoundFeature = {
  findRange(word) {
    const [start, end] = findPhoneme(word, /[ŋɲ]/);
    return [start, end > 0 && /^[gk]$/.test(word.phonemes[end] ?? '') ? end + 1 : end];
  },
  searchPhrase: 'punya bunyi',
};

export function groupBySound(feature: SoundFeature, texts: readonly string[]): SoundFamily[] {
  const families = new Map<string, SoundFamily>();
  for (const text of texts) {
    const word = getWord(text);
    const range = feature.findRange(word);
    const phonemes = word.phonemes.slice(...range);
    const sounds = word.soundSpellings.slice(...range);
    const spelling = sounds.join('');
    const speech = feature.isSyllable
      ? [createSyllableClip(spelling)]
      : sounds.map(createLetterSoundClip);
    const family = families.get(phonemes.join()) ?? { phonemes, spelling, speech, words: [] };
    family.words.push(text);
    families.set(phonemes.join(), family);
  }
  return [...families.values()];
}

/** One result for each of `texts` that has the feature. */
export function mapFamilyWords<Result>(
  families: readonly SoundFamily[],
  createResult: (word: string, family: SoundFamily) => Result,
): (Result & { topic: string })[] {
  return families
    .filter(({ spelling }) => spelling !== '')
    .flatMap((family) =>
      family.words.map((word) => ({ ...createResult(word, family), topic: family.spelling })),
    );
}

/** Families contrast when their last phonemes differ, so a rhyme's distractors differ in vowel. */
export function pickOtherFamilies(
  families: readonly SoundFamily[],
  family: SoundFamily,
  count: number,
  random: Random,
): SoundFamily[] {
  const canContrast = (first: SoundFamily, second: SoundFamily) =>
    first.phonemes.at(-1) !== second.phonemes.at(-1) &&
    (!first.spelling || !second.spelling || canContrastSpellings(first.spelling, second.spelling));
  return pickContrastingValues(families, [family], count, canContrast, random);
}
