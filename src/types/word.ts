import type { PictureKey } from '@/data/pictureKeys.generated';

export type WordCategory =
  | 'animal'
  | 'fruit'
  | 'vegetable'
  | 'food'
  | 'drink'
  | 'vehicle'
  | 'clothing'
  | 'body'
  | 'household'
  | 'tool'
  | 'stationery'
  | 'toy'
  | 'instrument'
  | 'object'
  | 'plant'
  | 'nature'
  | 'place'
  | 'person'
  | 'family'
  | 'name'
  | 'time'
  | 'color'
  | 'number'
  | 'abstract'
  | 'verb'
  | 'adjective'
  | 'function';

/** The word between a numeral and its noun: "tiga ekor ayam". */
export type Classifier =
  | 'ekor'
  | 'buah'
  | 'orang'
  | 'butir'
  | 'batang'
  | 'helai'
  | 'lembar'
  | 'pasang'
  | 'potong'
  | 'tangkai'
  | 'tusuk';

export interface Word {
  /** As printed, with no diacritics: "bebek", "kupu-kupu", "es krim", "Sari". */
  text: string;
  /** Spoken syllables as printed: be, bek. */
  syllables: readonly string[];
  /** `syllables` for `createSyllableClip`, in lowercase: bé, bék. */
  syllableSpellings: readonly string[];
  /** Letter tiles as printed; a digraph or a diphthong is one tile: p, u, l, au. */
  graphemes: readonly string[];
  /** IPA as spoken: final k is ʔ, final b, d and g are p, t and k, and n before c or j is ɲ. */
  phonemes: readonly string[];
  /** For `createLetterSoundClip`, one per phoneme: b, é, b, é, k. */
  soundSpellings: readonly string[];
  category: WordCategory;
  /** Absent when the word is not counted. */
  classifier?: Classifier;
  pictureKey?: PictureKey;
  /** Another name that children give the picture. Model-labelled. */
  competingName?: string;
  /** The picture shows several objects, so counting items cannot use it. */
  hasPluralPicture: boolean;
  /** Many children cannot name the picture. Model-labelled. */
  isUnfamiliar: boolean;
  /** Dictionaries hyphenate it unlike `syllables` (zeb-ra), so it gets no syllable tiles. */
  hasDifferentHyphenation: boolean;
  /** The letters do not give the pronunciation (bajaj), so it is never decodable. */
  hasIrregularSpelling: boolean;
  isAffixed: boolean;
}

export interface PicturedWord extends Word {
  pictureKey: PictureKey;
}

/** Authored words that share a category and a classifier. */
export interface WordGroup extends Pick<Word, 'category' | 'classifier'> {
  /** Comma-separated entries in the notation of `parseWordEntry`. */
  entries: string;
}
