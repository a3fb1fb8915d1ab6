import { LETTERS, type Letter } from '@/data/alphabet';
import { createLetterNameClip, createLineClip, createWordClip } from '@/data/narration/clips';
import type { ChildId } from '@/data/scenes/cast';
import { composeFace } from '@/data/scenes/composeScene';
import { getWord } from '@/data/words';
import type { ActivityContent } from '@/types/activity';
import type { Slide } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { markCardSilent } from '../../common/cards';
import {
  CASE_NAMES,
  createCaseCard,
  createCaseSlide,
  createLetterCard,
  getLetterCase,
  type LetterCase,
} from '../../common/letterCards';
import { createComposition, createLayer, createRow, createText } from '../../common/visuals';
import { canContrastSpellings, pickContrastingValues } from './contrast';
import { addFixedCaption, createTextStrip } from './printVisuals';

const ALPHABET_SLIDE_ROWS = [
  ['ABC', 'DEF', 'GHI'],
  ['JKL', 'MNO', 'PQR'],
  ['STU', 'VWX', 'YZ'],
];
const LETTER_NAME_MS = 520;

/** See a letter and find it in `answerCase`. */
export function buildLetterCaseChoice(
  letters: readonly Letter[],
  answerCase: LetterCase,
  random: Random,
): ActivityContent {
  const items = letters.map((letter) => {
    const { visual, speech } = createCaseSlide(letter);
    return {
      prompt: [createLineClip(`Mana huruf ${CASE_NAMES[answerCase]}nya?`)],
      explanation: speech,
      stimulus: createText(answerCase === 'upper' ? letter : letter.toUpperCase()),
      solvedStimulus: visual,
      answer: createCaseCard(letter, answerCase),
      distractors: pickContrastingValues(letters, [letter], 3, canContrastSpellings, random).map(
        (distractor) => createCaseCard(distractor, answerCase),
      ),
    };
  });
  return {
    type: 'choice',
    thumbnail: createRow(getElement(items, 0).stimulus, null),
    introduction: letters.map(createCaseSlide),
    items,
  };
}

/** Each of `tileSets` holds one character per tile. */
export function buildLetterCaseSorting(tileSets: readonly string[]): ActivityContent {
  return {
    type: 'drag',
    thumbnail: createText('A E a e'),
    items: tileSets.map(([...letters]) => ({
      variant: 'groups',
      prompt: [createLineClip('Pisahkan huruf kapital dan huruf kecil.')],
      tiles: letters.map((letter) => markCardSilent(createCaseCard(letter))),
      groups: ['A B C', 'a b c'].map((text) => ({
        label: {
          value: text,
          visual: createTextStrip(text, 40),
          speech: [createLineClip(`huruf ${CASE_NAMES[getLetterCase(text)]}`)],
        },
        expectedValues: letters.filter((letter) => getLetterCase(letter) === getLetterCase(text)),
      })),
    })),
  };
}

/** Each of `tileSets` holds one character per tile, of two different letters in either case. */
export function buildLetterSorting(tileSets: readonly string[]): ActivityContent {
  const getDistinctLetters = (tiles: string) => [...new Set(tiles.toLowerCase())];
  const firstLetters = getDistinctLetters(getElement(tileSets, 0));
  return {
    type: 'drag',
    thumbnail: addFixedCaption(createRow(...firstLetters.map(createText)), createRow(null, null)),
    items: tileSets.map((tiles) => ({
      variant: 'groups',
      prompt: [createLineClip('Geser setiap huruf ke huruf yang sama.')],
      tiles: [...tiles].map((letter) => markCardSilent(createCaseCard(letter))),
      groups: getDistinctLetters(tiles).map((letter) => ({
        label: createLetterCard(letter),
        expectedValues: [...tiles].filter((tile) => tile.toLowerCase() === letter),
      })),
    })),
  };
}

/** A name starts with a capital, so its small letter is a distractor. */
export function buildNameCompletion(characters: readonly ChildId[]): ActivityContent {
  const rule = createLineClip('Nama orang diawali huruf kapital, yaitu huruf besar.');
  const items = characters.map((character) => {
    const name = getWord(character).text;
    const face = composeFace({ character, expression: 'happy' });
    const answer = createCaseCard(name.charAt(0));
    return {
      variant: 'row' as const,
      prompt: [createLineClip('Lengkapi nama'), createWordClip(name)],
      explanation: [createWordClip(name)],
      stimulus: face,
      solvedStimulus: addFixedCaption(face, { ...createText(name), highlightRange: [0, 1] }),
      tiles: [answer, createCaseCard(character.charAt(0)), createCaseCard('T')],
      cells: [null, ...[...name.slice(1)].map(createText)],
      solutions: [[answer.value]],
    };
  });
  const { solvedStimulus, explanation } = getElement(items, 0);
  return {
    type: 'drag',
    thumbnail: solvedStimulus,
    introduction: [{ visual: solvedStimulus, speech: [...explanation, rule] }],
    items,
  };
}

/** Each letter appears as its name is spoken. */
function createAlphabetSlide(rows: readonly string[]): Slide {
  const letters = [...rows.join('')];
  const layers = rows.flatMap((row, rowIndex) =>
    [...row].map((letter, columnIndex) =>
      createLayer(createText(letter), [columnIndex, rowIndex, 1, 1], {
        delayMs: letters.indexOf(letter) * LETTER_NAME_MS,
        durationMs: 200,
        from: { opacity: 0.15 },
      }),
    ),
  );
  return { visual: createComposition(3, 3, layers), speech: letters.map(createLetterNameClip) };
}

/** Each of `runs` is consecutive capitals; the gap is its last letter but one. */
export function buildAlphabetCompletion(runs: readonly string[], random: Random): ActivityContent {
  const items = runs.map(([...letters]) => {
    const answer = getElement(letters, letters.length - 2);
    const smallLetters = letters.map((letter) => letter.toLowerCase());
    const distractors = pickContrastingValues(
      LETTERS,
      smallLetters,
      2,
      canContrastSpellings,
      random,
    );
    return {
      variant: 'row' as const,
      prompt: [createLineClip('Ingat urutan abjad. Huruf apa yang hilang?')],
      explanation: letters.map(createLetterNameClip),
      tiles: [answer, ...distractors].map((letter) => createLetterCard(letter.toUpperCase())),
      cells: letters.map((letter) => (letter === answer ? null : createText(letter))),
      solutions: [[answer]],
    };
  });
  return {
    type: 'drag',
    thumbnail: createRow(...getElement(items, 0).cells),
    introduction: ALPHABET_SLIDE_ROWS.map(createAlphabetSlide),
    items,
  };
}

/** Each of `runs` is consecutive capitals; its first letter is given. */
export function buildAlphabetOrdering(runs: readonly string[]): ActivityContent {
  return {
    type: 'sequence',
    thumbnail: createText('ABC'),
    introduction: ALPHABET_SLIDE_ROWS.map(createAlphabetSlide),
    items: runs.map(([...letters]) => ({
      variant: 'ordering',
      prompt: [createLineClip('Urutkan hurufnya sesuai abjad.')],
      explanation: letters.map(createLetterNameClip),
      cards: letters.map(createLetterCard),
      givenIndexes: [0],
    })),
  };
}
