import { ALPHABET, type Letter } from '@/data/alphabet';
import {
  createLetterNameClip,
  createLetterSoundClip,
  createLineClip,
  createWordClip,
} from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';
import { createPictureCard, getWordPicture } from '../../shared/cards';
import { createWindows, pickDistractors } from '../../shared/sampling';
import { createComposition, createLayer, createPicture, createText } from '../../shared/visuals';

/** A letter and pictured words that start with its sound. */
export interface LetterWords {
  letter: Letter;
  words: readonly string[];
}

function createLetterCard(letter: string): Card {
  return { value: letter, visual: createText(letter), speech: [createLetterNameClip(letter)] };
}

function createSoundAndWord(letter: Letter, word: string): Utterance {
  return [createLetterSoundClip(ALPHABET[letter].soundSpelling), createWordClip(word)];
}

/** The word's picture above its spelling, with the first letter highlighted. */
function createCaptionedPicture(word: string): Visual {
  return createComposition(100, 100, [
    createLayer(getWordPicture(word), [0, 0, 100, 72]),
    createLayer({ ...createText(word), highlightRange: [0, 1] }, [0, 72, 100, 28]),
  ]);
}

export function createLetterSlide(letter: Letter): Slide {
  const { exampleWord } = ALPHABET[letter];
  return {
    visual: createComposition(100, 130, [
      createLayer(createText(`${letter.toUpperCase()}${letter}`), [0, 0, 100, 54]),
      createLayer(createCaptionedPicture(exampleWord), [0, 54, 100, 76], {
        delayMs: 700,
        durationMs: 400,
        from: { opacity: 0, offsetY: 10 },
      }),
    ]),
    speech: [
      createLineClip('Ini huruf'),
      createLetterNameClip(letter),
      ...createSoundAndWord(letter, exampleWord),
    ],
  };
}

/** Hear a letter and tap it; the gift then opens into the letter's picture. */
export function buildSpokenLetterChoice(letters: readonly Letter[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createText(getElement(letters, 0)),
    introduction: letters.map(createLetterSlide),
    items: letters.flatMap((letter) =>
      letters
        .filter((distractor) => distractor !== letter)
        .map((distractor) => ({
          topic: letter,
          prompt: [createLineClip('Sentuh huruf'), createLetterNameClip(letter)],
          explanation: createSoundAndWord(letter, ALPHABET[letter].exampleWord),
          stimulus: createPicture('kado'),
          solvedStimulus: createCaptionedPicture(ALPHABET[letter].exampleWord),
          answer: createLetterCard(letter),
          distractors: [createLetterCard(distractor)],
        })),
    ),
  };
}

export function buildInitialLetterChoice(
  entries: readonly LetterWords[],
  optionLetters: readonly Letter[],
  random: Random,
): ActivityContent {
  const items = entries.flatMap(({ letter, words }) =>
    words.map((word) => ({
      topic: letter,
      prompt: [createWordClip(word), createLineClip('Apa huruf pertamanya?'), createWordClip(word)],
      explanation: createSoundAndWord(letter, word),
      stimulus: getWordPicture(word),
      solvedStimulus: createCaptionedPicture(word),
      answer: createLetterCard(letter),
      distractors: pickDistractors(optionLetters, letter, 2, random).map(createLetterCard),
    })),
  );
  return { type: 'choice', thumbnail: getElement(items, 0).stimulus, items };
}

export function buildLetterPictureMatch(
  entries: readonly LetterWords[],
  random: Random,
): ActivityContent {
  return {
    type: 'match',
    thumbnail: createCaptionedPicture(ALPHABET[getElement(entries, 1).letter].exampleWord),
    items: createWindows(entries, 3).map((windowEntries) => ({
      prompt: [createLineClip('Dengarkan nama gambarnya. Tarik garis ke huruf pertamanya.')],
      pairs: windowEntries.map(({ letter, words }) => ({
        left: createPictureCard(pickElement(words, random)),
        right: createLetterCard(letter),
      })),
    })),
  };
}

export function buildLetterCaseMatch(letters: readonly Letter[]): ActivityContent {
  const createPairText = (letter: Letter) => createText(`${letter.toUpperCase()}${letter}`);
  return {
    type: 'match',
    thumbnail: createPairText(getElement(letters, 0)),
    items: createWindows(letters, 3).map((windowLetters) => ({
      prompt: [createLineClip('Tarik garis dari huruf besar ke huruf kecilnya.')],
      pairs: windowLetters.map((letter) => ({
        left: createLetterCard(letter.toUpperCase()),
        right: { ...createLetterCard(letter), isSilent: true },
      })),
    })),
  };
}

export function buildInitialPictureChoice(
  entries: readonly LetterWords[],
  random: Random,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createText(entries.map(({ letter }) => letter).join(' ')),
    items: entries.flatMap((entry) =>
      entry.words.map((word) => ({
        topic: entry.letter,
        prompt: [
          createLineClip('Mana yang diawali bunyi'),
          createLetterSoundClip(ALPHABET[entry.letter].soundSpelling),
        ],
        explanation: createSoundAndWord(entry.letter, word),
        stimulus: createText(entry.letter),
        speaksOptions: true,
        answer: createPictureCard(word),
        distractors: pickDistractors(entries, entry, 2, random).map(({ words }) =>
          createPictureCard(pickElement(words, random)),
        ),
      })),
    ),
  };
}
