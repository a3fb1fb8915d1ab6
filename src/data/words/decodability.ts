import type { Word } from '@/types/word';
import { splitGraphemes } from './phonology';

/** Each rule pairs a pattern with the order of the Baca unit that teaches it. */
type UnitRules = readonly (readonly [pattern: RegExp, unitOrder: number])[];

const AFFIX_UNIT_ORDER = 27;

const TEXT_RULES: UnitRules = [
  [/[msb]/i, 2],
  [/[tkl]/i, 4],
  [/[npr]/i, 6],
  [/[dgh]/i, 7],
  [/[cjwy]/i, 8],
  [/[fvzqx]/i, 9],
  [/[A-Z]/, 10],
  [/ng/i, 23],
  [/ny/i, 24],
  [/ng[gk]/i, 25],
  [/-/, 27],
  [/sy|kh/i, Infinity],
];

const SCHWA_UNIT_ORDER = 13;

/** Matched against the result of `getSyllableStructure`. */
const STRUCTURE_RULES: UnitRules = [
  [/\.\w+\./, 14], // Three or more syllables
  [/C\b/, 17], // Closed syllable
  [/\.\w+C\b/, 18], // Closed syllable after another syllable
  [/C\./, 19], // Medial coda
  [/[VD]\.[VD]/, 21], // Vowel sequence
  [/D/, 22], // Diphthong
  [/CC/, 26], // Consonant cluster
];

function classifyGrapheme(grapheme: string): 'C' | 'V' | 'D' {
  if (!/^[aiueo]/i.test(grapheme)) return 'C';
  return grapheme.length === 1 ? 'V' : 'D';
}

/** Consonants, vowels and diphthongs by syllable: "pantai" is CVC.CD and "es krim" is VC CCVC. */
function getSyllableStructure({ text, syllables }: Word): string {
  let structure = '';
  let textOffset = 0;
  for (const syllable of syllables) {
    const syllableOffset = text.toLowerCase().indexOf(syllable.toLowerCase(), textOffset);
    if (textOffset > 0) structure += syllableOffset === textOffset ? '.' : ' ';
    structure += splitGraphemes(syllable).map(classifyGrapheme).join('');
    textOffset = syllableOffset + syllable.length;
  }
  return structure;
}

function findUnitOrders(rules: UnitRules, value: string): number[] {
  return rules.filter(([pattern]) => pattern.test(value)).map(([, unitOrder]) => unitOrder);
}

/** The order of the first Baca unit at which `word` can be read; `Infinity` if there is none. */
export function getDecodableUnitOrder(word: Word): number {
  if (word.hasIrregularSpelling) return Infinity;
  return Math.max(
    word.isAffixed ? AFFIX_UNIT_ORDER : 1,
    word.phonemes.includes('ə') ? SCHWA_UNIT_ORDER : 1,
    ...findUnitOrders(TEXT_RULES, word.text),
    ...findUnitOrders(STRUCTURE_RULES, getSyllableStructure(word)),
  );
}
