import { hasRegularFinalSound } from '@/data/words';
import type { Word } from '@/types/word';
import type { AnswerRule } from './answerRule';
import { getClipTexts, getPicture, getText, type Observation } from './observation';
import {
  formatPhonemes,
  getFinalSyllable,
  getNuclei,
  isSpokenInParts,
  transcribePrint,
  transcribeSpeech,
} from './phonemes';

function transcribePicture(observation: Observation): string {
  return formatPhonemes(getPicture(observation).phonemes);
}

function transcribeLetter(observation: Observation): string {
  const text = getText(observation);
  if (/[qvx]/i.test(text)) throw new Error(`"${text}" cannot be identified by ear`);
  return transcribePrint(text);
}

function auditInitialSounds(pictures: readonly Word[]): string[] {
  return pictures
    .filter(({ graphemes }) => graphemes[0]?.length !== 1)
    .map(({ text }) => `"${text}" does not start with the sound of its first letter`);
}

function auditFinalSounds(pictures: readonly Word[]): string[] {
  return pictures
    .filter((word) => !hasRegularFinalSound(word) || word.graphemes.at(-1)?.length !== 1)
    .map(({ text }) => `"${text}" does not end with the sound of its last letter`);
}

function auditNearRhymes(pictures: readonly Word[]): string[] {
  return pictures.flatMap((word, index) =>
    pictures
      .slice(index + 1)
      .filter((other) => getFinalSyllable(other) !== getFinalSyllable(word))
      .filter((other) => getNuclei(other).at(-1) === getNuclei(word).at(-1))
      .map((other) => `"${word.text}" and "${other.text}" share only their final vowel`),
  );
}

/** The rules for "the same as this picture" and for "the odd one out". */
function createComparisonRules(
  [sameInstruction, differentInstruction]: readonly [RegExp, RegExp],
  getSound: (word: Word) => string | undefined,
  auditPictures?: AnswerRule['auditPictures'],
): AnswerRule[] {
  const isSame = (first: Observation, second: Observation) =>
    getSound(getPicture(first)) === getSound(getPicture(second));
  const rule = { task: 'listening', auditPictures } as const;
  return [
    {
      ...rule,
      instruction: sameInstruction,
      isCorrect: (candidate, { cue }) => isSame(candidate, cue),
    },
    {
      ...rule,
      instruction: differentInstruction,
      isCorrect: (candidate, { candidates }) =>
        candidates.filter((other) => isSame(candidate, other)).length === 1,
    },
  ];
}

/** Among spellings, ng does not stand for the start of ngg or ngk. */
function isSpellingOf(spelling: Observation, picture: Observation): boolean {
  return new RegExp(`${transcribePrint(getText(spelling))}(?![gk] )`).test(
    transcribePicture(picture),
  );
}

function isClappedCorrectly(picture: Observation, claps: Observation): boolean {
  const word = getPicture(picture);
  const syllableSpeeches = [picture.speech, claps.speech].filter(
    (speech) => getClipTexts(speech, 'syllable').length > 0,
  );
  return (
    claps.count === getNuclei(word).length &&
    syllableSpeeches.every((speech) => isSpokenInParts(word, speech))
  );
}

export const SOUND_RULES: readonly AnswerRule[] = [
  {
    instruction: /^(Sentuh yang berbunyi|Susun suku kata)$/,
    isCorrect: (candidate, { cue }) => transcribeLetter(candidate) === transcribeSpeech(cue.speech),
  },
  {
    instruction: /huruf pertamanya/,
    task: 'listening',
    auditPictures: auditInitialSounds,
    isCorrect: (candidate, { cue }) =>
      transcribePicture(cue).startsWith(transcribeLetter(candidate)),
  },
  {
    instruction: /huruf terakhirnya/,
    task: 'listening',
    auditPictures: auditFinalSounds,
    isCorrect: (candidate, { cue }) => transcribePicture(cue).endsWith(transcribeLetter(candidate)),
  },
  {
    instruction: /diawali bunyi$/,
    task: 'listening',
    auditPictures: auditInitialSounds,
    isCorrect: (candidate, { cue }) =>
      transcribePicture(candidate).startsWith(transcribeSpeech(cue.speech)),
  },
  {
    instruction: /diakhiri bunyi$/,
    task: 'listening',
    auditPictures: auditFinalSounds,
    isCorrect: (candidate, { cue }) =>
      transcribePicture(candidate).endsWith(transcribeSpeech(cue.speech)),
  },
  {
    instruction: /punya bunyi$/,
    task: 'listening',
    isCorrect: (candidate, { cue }) =>
      transcribePicture(candidate).includes(transcribeSpeech(cue.speech)),
  },
  {
    instruction: /diawali suku kata ini/,
    task: 'listening',
    isCorrect: (candidate, { cue }) =>
      transcribePicture(candidate).startsWith(transcribePrint(getText(cue))),
  },
  ...createComparisonRules(
    [/awalnya sama/, /awalnya berbeda/],
    (word) => word.phonemes[0],
    auditInitialSounds,
  ),
  ...createComparisonRules(
    [/akhirnya sama/, /akhirnya berbeda/],
    (word) => word.phonemes.at(-1),
    auditFinalSounds,
  ),
  ...createComparisonRules([/yang berima/, /tidak berima/], getFinalSyllable, auditNearRhymes),
  {
    instruction: /E-nya sama/,
    task: 'listening',
    isCorrect: (candidate, { cue }) =>
      ['e', 'ə'].some((phoneme) =>
        [candidate, cue].every((picture) => getPicture(picture).phonemes.includes(phoneme)),
      ),
  },
  {
    instruction: /Mana bunyi yang kamu dengar/,
    task: 'listening',
    isCorrect: (candidate, { cue }) => isSpellingOf(candidate, cue),
  },
  {
    instruction: /ke bunyi yang kamu dengar/,
    task: 'listening',
    isCorrect: (candidate, { cue }) => isSpellingOf(cue, candidate),
  },
  {
    instruction: /^Ayo tepuk|berapa tepukan/,
    task: 'listening',
    isCorrect: (candidate, { cue }) => isClappedCorrectly(cue, candidate),
  },
  {
    instruction: /ke tepukan yang cocok/,
    task: 'listening',
    isCorrect: (candidate, { cue }) => isClappedCorrectly(candidate, cue),
  },
];
