import { spellNumber } from '@/data/numberWords';
import type { Clip } from '@/types/narration';
import { LEXICON_DIRECTORY, type Lexicon } from './lexicon';

const LETTER_NAMES =
  'a bé cé dé é éf gé ha i jé ka él ém én o pé ki ér és té u vé wé éks yé zét'.split(' ');

/** How a teacher names a digraph or a diphthong inside a sentence. */
const LETTER_PAIR_NAMES = new Map(
  Object.entries({ ng: 'eng', ny: 'nye', ai: 'ai', au: 'au', oi: 'oi', ei: 'éi' }),
);

const TEXT_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/(?<=\w)–(?=\w)|(?<=\d)-(?=\d)/g, ' sampai '],
  [/&/g, ' dan '],
  [/\+/g, ' ditambah '],
  [/−|(?<=\d) - (?=\d)/g, ' dikurangi '],
  [/=/g, ' sama dengan '],
  [/…|\.\.\.|[:;–—()]| - /g, ','],
  [/’/g, "'"],
  [/["“”‘-]|(?<![a-zé])'|'(?![a-zé])/gi, ' '],
];

/** Spelling does not determine an e, a possible diphthong, or a word without a vowel. */
const AMBIGUOUS_WORD_PATTERN = /e|ai|au|oi|^[^aiuo]+$/;

export interface PronouncedClip extends Clip {
  audioKey: string;
  /** The words in the lexicon's notation, with the punctuation marks `,.!?`. */
  pronunciation: string;
}

function getLetterName(letter: string): string {
  const name = LETTER_NAMES[letter.charCodeAt(0) - 'a'.charCodeAt(0)];
  if (letter.length !== 1 || !name)
    throw new Error(`expected a letter from a to z, got "${letter}"`);
  return name;
}

function respellWord(token: string, lexicon: Lexicon): string | undefined {
  const word = token.toLowerCase();
  if (word.includes('é')) return word;
  if (word.length === 1) return getLetterName(word);
  const respelling = lexicon.get(word) ?? LETTER_PAIR_NAMES.get(word);
  if (respelling) return respelling;
  // Abbreviations such as SD, and pattern names such as AAB.
  if (/^([B-DF-HJ-NP-TV-Z]+|A+B+C*)$/.test(token)) return [...word].map(getLetterName).join(' ');
  return AMBIGUOUS_WORD_PATTERN.test(word) ? undefined : word;
}

function respellText(text: string, lexicon: Lexicon, missingWords: Set<string>): string {
  const spokenText = TEXT_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).replace(/\d+(\.\d{3})*/g, (digits) => ` ${spellNumber(Number(digits.replaceAll('.', '')))} `);
  const unsupportedCharacter = /[^a-zé'\s,.!?]/iu.exec(spokenText);
  if (unsupportedCharacter) throw new Error(`unsupported character "${unsupportedCharacter[0]}"`);
  if (!/[a-zé]/i.test(spokenText)) throw new Error('the text has no word');
  return spokenText
    .replace(/[,.!?][\s,.!?]*/g, (marks) => `${/[?!]/.exec(marks)?.[0] ?? marks[0]} `)
    .replace(/[a-zé']+/gi, (token) => {
      const respelling = respellWord(token, lexicon);
      if (respelling === undefined) missingWords.add(token.toLowerCase());
      return respelling ?? token;
    })
    .replace(/\s+/g, ' ')
    .replace(/^[ ,.!?]+| (?=[,.!?]|$)/g, '');
}

function respellClip({ clipKind, text }: Clip, lexicon: Lexicon, missingWords: Set<string>) {
  switch (clipKind) {
    case 'letterName':
      return getLetterName(text);
    case 'letterSound':
      if (!/^([a-zé]|ngg?|ny|sy|kh|a[iu]|[oeé]i)$/.test(text)) {
        throw new Error('expected a letter, a digraph or a diphthong');
      }
      return text.replace('ei', 'éi');
    case 'syllable':
      if (!/^[a-z]*[aiueéo][a-z]*$/.test(text)) throw new Error('expected letters with a vowel');
      return text.replace('ei', 'éi');
    default:
      return respellText(text, lexicon, missingWords);
  }
}

/** Throws one error that lists every invalid clip and every word missing from `lexicon`. */
export function pronounceClips(clipsByKey: Map<string, Clip>, lexicon: Lexicon): PronouncedClip[] {
  const missingWords = new Set<string>();
  const errors: string[] = [];
  const clips = [...clipsByKey].flatMap(([audioKey, clip]) => {
    try {
      return [{ ...clip, audioKey, pronunciation: respellClip(clip, lexicon, missingWords) }];
    } catch (error) {
      errors.push(`Invalid ${clip.clipKind} clip "${clip.text}": ${(error as Error).message}`);
      return [];
    }
  });
  if (missingWords.size > 0) {
    errors.push(
      `Add these words to a file in ${LEXICON_DIRECTORY}/ (notation: docs/narration.md):`,
      ...[...missingWords].sort().map((word) => `  ${word}`),
    );
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return clips;
}
