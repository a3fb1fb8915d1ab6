import { createLetterNameClip, createLineClip } from '@/data/narration/clips';
import { removeAccents } from '@/profiles/childName';
import { colors } from '@/theme/tokens';
import { getGlyphIds } from '@/tracing/glyphLayout';
import { createHandwriting } from '@/tracing/handwriting';
import type { ActivityContent } from '@/types/activity';
import type { RowDragItem } from '@/types/items/drag';
import type { TextTraceItem } from '@/types/items/trace';
import { createRange, getCyclicElement, getElement } from '@/utils/array';
import { clampValue } from '@/utils/clampValue';
import { createComposition, createLayer, createPicture, createRow } from '../../common/visuals';
import { createInkedText, createStrokeContent, getStartHint, INK_COLORS } from './traceContent';

/** A name is traced up to three times, as often as fits in this many glyphs. */
const MAX_TRACED_GLYPHS = 12;
const MAX_REPETITIONS = 3;
const MAX_GAP_COUNT = 4;
const MIN_CALL_NAME_LENGTH = 3;
/** In font units; it holds the widest letter and a descender. */
const LETTER_CELL = { width: 144, height: 176 };

function splitNameParts(childName: string): string[] {
  return removeAccents(childName).match(/[A-Za-z][A-Za-z']*/g) ?? [];
}

/** The first part that is more than an initial or a title: Rizky in `M. Rizky`. */
function getCallName(childName: string): string {
  const parts = splitNameParts(childName);
  return parts.find((part) => part.length >= MIN_CALL_NAME_LENGTH) ?? getElement(parts, 0);
}

function createNameItemFields(childName: string) {
  return {
    variant: 'text',
    guideLevel: 'full',
    explanation: [createLineClip('Ini namamu!')],
    reward: createComposition(100, 104, [
      createLayer(createPicture('mascot_cheer'), [0, 0, 100, 60]),
      createLayer(createInkedText(childName), [0, 64, 100, 40]),
    ]),
  } satisfies Partial<TextTraceItem>;
}

export function buildInitialTrace(childName: string): ActivityContent {
  const initial = getElement(splitNameParts(childName), 0).charAt(0);
  return createStrokeContent(
    createInkedText(initial),
    createRange(0, MAX_REPETITIONS - 1).map((index) => ({
      ...createNameItemFields(childName),
      text: initial,
      inkColors: [getCyclicElement(INK_COLORS, index)],
      prompt: [
        createLineClip('Tulis huruf pertama namamu.'),
        createLetterNameClip(initial),
        ...getStartHint(index),
      ],
    })),
  );
}

export function buildNameTrace(childName: string): ActivityContent {
  const fittingCount = Math.floor(MAX_TRACED_GLYPHS / getGlyphIds(childName).length);
  return createStrokeContent(
    createInkedText(childName),
    createRange(1, clampValue(fittingCount, 1, MAX_REPETITIONS)).map(() => ({
      ...createNameItemFields(childName),
      text: childName,
      inkColors: INK_COLORS,
      prompt: [createLineClip('Ayo tulis namamu.')],
    })),
  );
}

/** Every letter has the same cell, so that a row of them shares one baseline. */
function createLetterVisual(letter: string) {
  const drawing = createHandwriting(letter, () => ({ color: colors.text }));
  const { width, height } = LETTER_CELL;
  return createComposition(width, height, [createLayer(drawing, [0, 0, width, drawing.height])]);
}

function createGapItem(callName: string, gapIndexes: readonly number[]): RowDragItem {
  const missingLetters = gapIndexes.map((index) => callName.charAt(index));
  return {
    variant: 'row',
    prompt: [createLineClip('Lengkapi huruf namamu.')],
    explanation: [createLineClip('Ini namamu!')],
    stimulus: createInkedText(callName),
    cells: [...callName].map((letter, index) =>
      gapIndexes.includes(index) ? null : createLetterVisual(letter),
    ),
    tiles: missingLetters.map((letter) => ({
      value: letter,
      visual: createLetterVisual(letter),
      speech: [createLetterNameClip(letter)],
    })),
    solutions: [missingLetters],
  };
}

/** Each item leaves out one more letter than the last. */
export function buildNameAssembly(childName: string): ActivityContent {
  const callName = getCallName(childName);
  // Tiles must sound different: an apostrophe has no name, and "a" has the same one as "A".
  const isTile = (letter: string) =>
    /[A-Z]/.test(letter) || !callName.includes(letter.toUpperCase());
  const gapIndexes = createRange(0, callName.length - 1)
    .filter((index) => isTile(callName.charAt(index)))
    .slice(0, MAX_GAP_COUNT);
  const items = gapIndexes.map((_, index) =>
    createGapItem(callName, gapIndexes.slice(0, index + 1)),
  );
  return {
    type: 'drag',
    thumbnail: createRow(...getElement(items, 0).cells.slice(0, MIN_CALL_NAME_LENGTH)),
    isOrdered: true,
    items,
  };
}
