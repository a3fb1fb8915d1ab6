import type { Word } from '@/types/word';

const GRAPHEME_PATTERN = /ng|ny|sy|kh|ai|au|oi|[eé]i|./gi;

/** Graphemes that are absent here are their own IPA symbol. */
const PHONEMES: Record<string, string> = {
  é: 'e',
  e: 'ə',
  ai: 'ai̯',
  au: 'au̯',
  oi: 'oi̯',
  éi: 'ei̯',
  c: 'tʃ',
  j: 'dʒ',
  y: 'j',
  q: 'k',
  v: 'f',
  x: 'ks',
  ng: 'ŋ',
  ny: 'ɲ',
  sy: 'ʃ',
  kh: 'x',
};

const WORD_FINAL_PHONEMES: Record<string, string> = { k: 'ʔ', b: 'p', d: 't', g: 'k' };

/** Takes one syllable, because "ai" across a syllable boundary (ma-in) is not a diphthong. */
export function splitGraphemes(syllable: string): string[] {
  return syllable.match(GRAPHEME_PATTERN) ?? [];
}

/** `graphemes` are the lowercase sound spellings of one word that has no space or hyphen. */
export function transcribeGraphemes(graphemes: readonly string[]): string[] {
  return graphemes.map((grapheme, index) => {
    const nextGrapheme = graphemes[index + 1];
    if (grapheme === 'x' && index === 0) return 's';
    if (grapheme === 'n' && (nextGrapheme === 'c' || nextGrapheme === 'j')) return 'ɲ';
    const finalPhoneme = nextGrapheme === undefined ? WORD_FINAL_PHONEMES[grapheme] : undefined;
    return finalPhoneme ?? PHONEMES[grapheme] ?? grapheme;
  });
}

/** Whether the last letter keeps its own sound, as last-sound items require. */
export function hasRegularFinalSound(word: Word): boolean {
  return !word.hasIrregularSpelling && !((word.graphemes.at(-1) ?? '') in WORD_FINAL_PHONEMES);
}
