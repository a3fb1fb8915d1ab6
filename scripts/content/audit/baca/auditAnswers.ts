import { findWord } from '@/data/words';
import type { Word } from '@/types/word';
import type { AnswerRule } from './answerRule';
import { getClipTexts, getTexts, observeVisual, type Observation } from './observation';
import { PRINT_RULES } from './printRules';
import { getOptionSets, getQuestions, type BacaItem, type Question } from './questions';
import { SOUND_RULES } from './soundRules';

const RULES = [...SOUND_RULES, ...PRINT_RULES];

function getObservations({ cue, candidates }: Question): Observation[] {
  return [cue, ...candidates];
}

function auditKey({ isCorrect }: AnswerRule, question: Question): string[] {
  if (!isCorrect) {
    const texts = getObservations(question).flatMap((observation) => observation.texts);
    return texts.some((text) => / .*[.?!]$/.test(text))
      ? []
      : [`a question about meaning prints no sentence: ${JSON.stringify(texts)}`];
  }
  const faults = question.candidates
    .filter((candidate) => candidate.isAccepted !== isCorrect(candidate, question))
    .map(
      ({ label, isAccepted }) =>
        `"${label}" is ${isAccepted ? 'accepted but wrong' : 'right but rejected'}`,
    );
  return question.candidates.some(({ isAccepted }) => isAccepted)
    ? faults
    : [`no response is accepted: ${JSON.stringify(question.candidates.map(({ label }) => label))}`];
}

/** A competing name outside the word list has no phonemes, so it counts as changing the answer. */
function isChangedByCompetingName(rule: AnswerRule, question: Question, word: Word): boolean {
  if (!word.competingName) return false;
  const competingWord = findWord(word.competingName);
  if (!competingWord) return true;
  const renamePicture = <T extends Observation>(observation: T): T => ({
    ...observation,
    pictures: observation.pictures.map((picture) => (picture === word ? competingWord : picture)),
  });
  const candidates = question.candidates.map(renamePicture);
  return auditKey(rule, { ...question, cue: renamePicture(question.cue), candidates }).length > 0;
}

function auditQuestion(rule: AnswerRule, question: Question): string[] {
  const pictures = getObservations(question).flatMap((observation) => observation.pictures);
  // The basket of a collecting item is a container, not a word to listen to.
  const askedPictures = pictures.filter(({ text }) => text !== 'keranjang');
  const faults = [...auditKey(rule, question), ...(rule.auditPictures?.(askedPictures) ?? [])];
  if (faults.length > 0 || rule.task !== 'listening') return faults;
  return pictures
    .filter((word) => isChangedByCompetingName(rule, question, word))
    .map(({ text, competingName }) => `calling "${text}" "${competingName}" changes the answer`);
}

function auditSpeech(rule: AnswerRule, item: BacaItem): string[] {
  const faults: string[] = [];
  const cards = getOptionSets(item).flat();
  const [spokenWord] = getClipTexts(item.prompt, 'word');
  const [picture] = observeVisual(item.stimulus, []).pictures;
  const speaksOptions = 'answer' in item && item.speaksOptions;

  if (picture && (spokenWord || rule.task === 'listening') && picture.text !== spokenWord) {
    faults.push(`the prompt does not name the picture "${picture.text}"`);
  }
  if (rule.task === 'listening') {
    for (const { value, visual, isSilent } of cards) {
      const isSpoken = 'answer' in item ? speaksOptions : !isSilent;
      if (visual.kind === 'picture' && !isSpoken)
        faults.push(`the picture "${value}" is not spoken`);
    }
  }
  if (rule.task === 'reading') {
    const visuals = [item.stimulus ?? [], cards.map(({ visual }) => visual)].flat();
    const printedTexts = visuals.flatMap(getTexts);
    if (
      spokenWord ||
      speaksOptions ||
      item.prompt.some(({ clipKind, text }) => clipKind === 'line' && printedTexts.includes(text))
    ) {
      faults.push(`the text to read is spoken before the answer: ${JSON.stringify(printedTexts)}`);
    }
  }
  return faults;
}

/** Recomputes the answer key from what `item` shows and says. */
export function auditAnswers(item: BacaItem): string[] {
  const instruction = getClipTexts(item.prompt, 'line').join(' ');
  const rule = RULES.find((candidateRule) => candidateRule.instruction.test(instruction));
  if (!rule) return [`no rule checks the instruction "${instruction}"`];
  try {
    return [
      ...getQuestions(item).flatMap((question) => auditQuestion(rule, question)),
      ...auditSpeech(rule, item),
    ];
  } catch (error) {
    return [`cannot check "${instruction}": ${(error as Error).message}`];
  }
}
