import { getElement } from '@/utils/array';

export const GLOTTAL_STOP = "'";
const FUNCTION_WORDS = ['di', 'ke', 'yang', 'dan', 'si'];

export interface Syllable {
  /** In the lexicon's notation: "é" is /e/, "e" is /ə/, and a digraph is one phoneme. */
  phonemes: string[];
  isStressed: boolean;
}

export interface Phrase<SyllableType = Syllable> {
  words: SyllableType[][];
  /** One of `,.!?`, or empty. */
  punctuation: string;
}

export function isVowel(phoneme: string | undefined): boolean {
  return /^[aiueéo]$/.test(phoneme ?? '');
}

function parsePhonemes(word: string): string[] {
  const spelling = word
    .replace(/(?<=[aiueéo])k(?=(kan)?(nya|ku|mu|lah)?$)/, GLOTTAL_STOP)
    .replace(/^x/, 's')
    .replaceAll('x', 'ks')
    .replaceAll('q', 'k')
    .replaceAll('v', 'f')
    .replace(/(?<=[aéo])i/g, 'Y')
    .replaceAll('au', 'aW');
  return spelling.match(/ng|ny|sy|kh|[^.]/g) ?? [];
}

function parseWord(word: string): Syllable[] {
  // Y and W are the glides of diphthongs, which never start the next syllable.
  const phonemes = parsePhonemes(word);
  const nuclei = phonemes.flatMap((phoneme, index) => (isVowel(phoneme) ? [index] : []));
  if (nuclei.length === 0) throw new Error(`The respelling "${word}" has no vowel`);
  const startIndexes = nuclei.map((nucleus, index) => {
    if (index === 0) return 0;
    const consonants = phonemes.slice(getElement(nuclei, index - 1) + 1, nucleus).join(' ');
    if (/^[YW]?$/.test(consonants)) return nucleus;
    return nucleus - (/\b[pbtdkg] r$/.test(consonants) ? 2 : 1);
  });
  const syllables = startIndexes.map((startIndex, index) =>
    phonemes.slice(startIndex, startIndexes[index + 1]).map((phoneme) => phoneme.toLowerCase()),
  );
  // Stress is penultimate unless that syllable has a schwa.
  const stressIndex = syllables.length - (syllables.at(-2)?.includes('e') === false ? 2 : 1);
  return syllables.map((syllablePhonemes, index) => ({
    phonemes: syllablePhonemes,
    isStressed: index === stressIndex,
  }));
}

export function parsePhrases(pronunciation: string): Phrase[] {
  return pronunciation.split(/(?<=[,.!?]) /).map((phraseText) => ({
    punctuation: /[,.!?]$/.exec(phraseText)?.[0] ?? '',
    words: phraseText
      .replace(/[,.!?]$/, '')
      .split(' ')
      .map((word, index, words) =>
        FUNCTION_WORDS.includes(word) && index < words.length - 1
          ? parseWord(word).map((syllable) => ({ ...syllable, isStressed: false }))
          : parseWord(word),
      ),
  }));
}
