import { spellNumber } from '@/data/numberWords';
import { findWord, getWord } from '@/data/words';
import type { Word } from '@/types/word';
import type { AnswerRule } from './answerRule';
import { getLastClipText, getPicture, getText, type Observation } from './observation';
import { isSpokenInParts } from './phonemes';

const ALPHABET_TEXT = 'abcdefghijklmnopqrstuvwxyz';
const PREFIXES = ['ber', 'ter', 'di', 'me', 'mem', 'men', 'meng'];
const SENTENCE_PATTERN = /^[A-Z][^.?!]*[.?!]$/;

function getNames({ text, competingName }: Word): string[] {
  return competingName ? [text, competingName] : [text];
}

function isNameOf(print: Observation, picture: Observation): boolean {
  const pictureNames = getNames(getPicture(picture));
  return getNames(getWord(getText(print))).some((name) => pictureNames.includes(name));
}

function isUpperCase(observation: Observation): boolean {
  return getText(observation) === getText(observation).toUpperCase();
}

/** `sentence` itself, or a well-formed one with the words around "dan" exchanged. */
function isEquivalentSentence(candidate: Observation, sentence: string): boolean {
  const text = getText(candidate, ' ');
  return (
    SENTENCE_PATTERN.test(text) &&
    [text, text.replace(/(\w+) dan (\w+)/, '$2 dan $1')].includes(sentence)
  );
}

export const PRINT_RULES: readonly AnswerRule[] = [
  {
    instruction: /^Sentuh huruf$/,
    isCorrect: (candidate, { cue }) =>
      getText(candidate).toLowerCase() === getLastClipText(cue.speech, 'letterName'),
  },
  {
    instruction: /huruf kecilnya/,
    isCorrect: (candidate, { cue }) =>
      isUpperCase(cue) && getText(candidate) === getText(cue).toLowerCase(),
  },
  {
    instruction: /huruf kapitalnya/,
    isCorrect: (candidate, { cue }) =>
      !isUpperCase(cue) && getText(candidate) === getText(cue).toUpperCase(),
  },
  {
    instruction: /^Pisahkan huruf kapital/,
    isCorrect: (candidate, { cue }) => isUpperCase(candidate) === isUpperCase(cue),
  },
  {
    instruction: /ke huruf yang sama/,
    isCorrect: (candidate, { cue }) =>
      getText(candidate).toLowerCase() === getText(cue).toLowerCase(),
  },
  {
    instruction: /abjad/,
    isCorrect: (candidate) => ALPHABET_TEXT.includes(getText(candidate).toLowerCase()),
  },
  {
    instruction: /^(Susun|Lengkapi|Sentuh) (kata|nama)$|^Ganti satu huruf/,
    isCorrect: (candidate, { cue }) =>
      getText(candidate) === getWord(getLastClipText(cue.speech, 'word')).text,
  },
  {
    instruction: /^Gabungkan bunyinya/,
    task: 'reading',
    isCorrect: (candidate, { cue }) =>
      getNames(getPicture(candidate))
        .map(findWord)
        .some((word) => word && isSpokenInParts(word, cue.speech)),
  },
  {
    instruction: /^Baca katanya. (Mana gambarnya|Tarik garis ke gambar)/,
    task: 'reading',
    isCorrect: (candidate, { cue }) => isNameOf(cue, candidate),
  },
  {
    instruction: /Mana tulisan yang cocok/,
    task: 'reading',
    isCorrect: (candidate, { cue }) => isNameOf(candidate, cue),
  },
  {
    instruction: /Geser ke kelompoknya/,
    task: 'reading',
    isCorrect: (candidate, { cue }) =>
      cue.pictures.some(({ category }) => category === getWord(getText(candidate)).category),
  },
  {
    instruction: /kata dasarnya/,
    task: 'reading',
    isCorrect: (candidate, { cue }) =>
      PREFIXES.some((prefix) => prefix + getText(candidate) === getText(cue)),
  },
  {
    instruction: /^Baca, lalu hitung/,
    task: 'reading',
    isCorrect: (candidate, { cue }) =>
      getText(cue) === `${spellNumber(candidate.count ?? 1)} ${getPicture(candidate).text}`,
  },
  {
    instruction: /^Susun kalimat ini/,
    isCorrect: (candidate, { cue }) =>
      isEquivalentSentence(candidate, getLastClipText(cue.speech, 'line')),
  },
  {
    instruction: /menjadi kalimat|Lengkapi kalimatnya/,
    task: 'reading',
    isCorrect: (candidate, { explanation }) =>
      isEquivalentSentence(candidate, getLastClipText(explanation, 'line')),
  },
  {
    instruction: /Ada berapa kata/,
    task: 'reading',
    isCorrect: (candidate, { cue }) =>
      Number(getText(candidate)) === getText(cue).split(' ').length,
  },
  {
    instruction: /titik atau tanda tanya/,
    isCorrect: (candidate, { cue }) =>
      cue.speech.some(({ text }) => text === getText(cue) + getText(candidate)),
  },
  {
    instruction: /ditulis dengan benar/,
    task: 'reading',
    isCorrect: (candidate) => SENTENCE_PATTERN.test(getText(candidate)),
  },
  {
    instruction: /^Baca (kalimatnya|ceritanya|teka-tekinya)|Mana kalimat yang cocok/,
    task: 'reading',
  },
];
