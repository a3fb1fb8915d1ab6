import { ALPHABET, type Letter } from '@/data/alphabet';
import {
  createLetterNameClip,
  createLetterSoundClip,
  createLineClip,
  createWordClip,
} from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { createCasePairText, createLetterCard } from '../../common/letterCards';
import { createWindows, pickDistractors } from '../../common/sampling';
import { createComposition, createLayer, createPicture, createText } from '../../common/visuals';
import { mapContrastSets } from './contrast';
import { createCaptionedPicture } from './printVisuals';
import { TAP_SOUND_LINE } from './syllables';

/** A letter and pictured words that start with its sound. */
export interface LetterWords {
  letter: Letter;
  words: readonly string[];
}

function createSoundAndWord(letter: Letter, word: string): Utterance {
  return [createLetterSoundClip(ALPHABET[letter].soundSpelling), createWordClip(word)];
}

function createExamplePicture(word: string): Visual {
  return createCaptionedPicture(word, [0, 1]);
}

export function createLetterSlide(letter: Letter): Slide {
  const { exampleWord } = ALPHABET[letter];
  return {
    visual: createComposition(100, 130, [
      createLayer(createCasePairText(letter), [0, 0, 100, 54]),
      createLayer(createExamplePicture(exampleWord), [0, 54, 100, 76], {
        delayMs: 700,
        durationMs: 400,
        from: { opacity: 0, offsetY: 10 },
      }),
    ]),
    speech: [
      createLineClip('Ini huruf'),
      createLetterNameClip(letter),
      // The name of a vowel is its sound.
      ...('aiueo'.includes(letter) ? [] : [createLineClip('Bunyinya')]),
      ...createSoundAndWord(letter, exampleWord),
    ],
  };
}

/** Once the letter is tapped, the gift opens into the letter's picture. */
function createLetterItem(letter: Letter, distractors: readonly Letter[]): ChoiceItem {
  return {
    topic: letter,
    prompt: [createLineClip('Sentuh huruf'), createLetterNameClip(letter)],
    explanation: createSoundAndWord(letter, ALPHABET[letter].exampleWord),
    stimulus: createPicture('kado'),
    solvedStimulus: createExamplePicture(ALPHABET[letter].exampleWord),
    answer: createLetterCard(letter),
    distractors: distractors.map(createLetterCard),
  };
}

/** Hear a letter's name and tap it, out of two. */
export function buildSpokenLetterChoice(letters: readonly Letter[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createText(getElement(letters, 0)),
    introduction: letters.map(createLetterSlide),
    items: mapContrastSets([letters], (letter, distractors) =>
      distractors.map((distractor) => createLetterItem(letter, [distractor])),
    ).flat(),
  };
}

/** Introduces `letters`, then asks for each once by its name and once by its sound. */
export function buildLetterLesson(letters: readonly Letter[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createText(letters.join(' ')),
    introduction: letters.map(createLetterSlide),
    items: mapContrastSets([letters], (letter, distractors) => {
      const item = createLetterItem(letter, distractors);
      const soundClip = createLetterSoundClip(ALPHABET[letter].soundSpelling);
      return [item, { ...item, prompt: [TAP_SOUND_LINE, soundClip] }];
    }).flat(),
  };
}

/** `description` says how the shape of `letter` differs from its look-alikes. */
export function createLetterShapeSlide(letter: Letter, description: string): Slide {
  const { exampleWord } = ALPHABET[letter];
  return {
    visual: createComposition(100, 130, [
      createLayer(createText(letter), [0, 0, 100, 76]),
      createLayer(createExamplePicture(exampleWord), [0, 78, 100, 52]),
    ]),
    speech: [
      createLineClip('Ini huruf'),
      createLetterNameClip(letter),
      createLineClip(description),
      ...createSoundAndWord(letter, exampleWord),
    ],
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
      solvedStimulus: createExamplePicture(word),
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
    thumbnail: createExamplePicture(ALPHABET[getElement(entries, 1).letter].exampleWord),
    items: createWindows(entries, 3).map((windowEntries) => ({
      prompt: [createLineClip('Dengarkan nama gambarnya. Tarik garis ke huruf pertamanya.')],
      pairs: windowEntries.map(({ letter, words }) => ({
        left: createPictureCard(pickElement(words, random)),
        right: createLetterCard(letter),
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
