import { ALPHABET, type Letter } from '@/data/alphabet';
import {
  createLetterNameClip,
  createLetterSoundClip,
  createLineClip,
  createNumberClip,
  createWordClip,
} from '@/data/narration/clips';
import { layOutGrid } from '@/geometry/grid';
import { colors } from '@/theme/tokens';
import { createHandwriting } from '@/tracing/handwriting';
import type { ActivityContent } from '@/types/activity';
import type { Layer, Visual } from '@/types/visual';
import { getCyclicElement } from '@/utils/array';
import { getWordPicture } from '../../common/cards';
import { createComposition, createLayer } from '../../common/visuals';
import {
  createInkedText,
  createStrokeContent,
  FADING_GUIDE_LEVELS,
  getStartHint,
  INK_COLORS,
} from './traceContent';

/** The second and third tracing reveal these, after the alphabet's own example word. */
const FURTHER_EXAMPLE_WORDS: Partial<Record<Letter, readonly string[]>> = {
  a: ['apel', 'anggur'],
  b: ['buku', 'bebek'],
  c: ['cabai', 'celana'],
  d: ['daun', 'donat'],
  e: ['es', 'es krim'],
  g: ['gitar', 'gunung'],
  h: ['helikopter', 'harimau'],
  j: ['jagung', 'jerapah'],
  k: ['kucing', 'kelinci'],
  l: ['lilin', 'lebah'],
  m: ['mobil', 'mangga'],
  n: ['nasi', 'naga'],
  o: ['obeng', 'ombak'],
  p: ['payung', 'panda'],
  r: ['roti', 'roket'],
  s: ['susu', 'sepeda'],
  t: ['tomat', 'telur'],
  u: ['udang', 'unta'],
};

const COUNTED_WORDS = ['apel', 'ikan', 'balon', 'bebek', 'jeruk', 'mobil', 'bunga'];
const PICTURE_TRANSITION = { delayMs: 600, durationMs: 300, from: { opacity: 0, offsetY: 8 } };
const COUNTING_INTERVAL_MS = 70;
const PLATE: Visual = {
  kind: 'drawing',
  width: 100,
  height: 100,
  paths: [
    {
      d: 'M26 3H74Q97 3 97 26V74Q97 97 74 97H26Q3 97 3 74V26Q3 3 26 3Z',
      fill: colors.childPage,
      stroke: colors.wood,
    },
  ],
};

/** `text` with its first glyph in `color`. */
function createInitialHighlight(text: string, color: string): Visual {
  return createHandwriting(text, (index) => ({ color: index === 0 ? color : colors.text }));
}

/** `glyph` is a capital or a small letter. */
export function buildLetterTrace(glyph: string): ActivityContent {
  const letter = glyph.toLowerCase() as Letter;
  const { exampleWord, soundSpelling } = ALPHABET[letter];
  const words = [exampleWord, ...(FURTHER_EXAMPLE_WORDS[letter] ?? [])];
  return createStrokeContent(
    createInkedText(glyph),
    FADING_GUIDE_LEVELS.map((guideLevel, index) => {
      const word = getCyclicElement(words, index);
      const color = getCyclicElement(INK_COLORS, index);
      const instruction = index === 0 ? 'Ayo tulis huruf' : 'Tulis lagi huruf';
      return {
        variant: 'text',
        text: glyph,
        guideLevel,
        inkColors: [color],
        prompt: [createLineClip(instruction), createLetterNameClip(letter), ...getStartHint(index)],
        explanation: [createLetterSoundClip(soundSpelling), createWordClip(word)],
        reward: createComposition(100, 136, [
          createLayer(createInitialHighlight(glyph, color), [0, 0, 100, 44]),
          createLayer(getWordPicture(word), [0, 46, 100, 62], PICTURE_TRANSITION),
          createLayer(createInitialHighlight(glyph + word.slice(1), color), [0, 110, 100, 26]),
        ]),
      };
    }),
  );
}

/** `count` copies of `member` that appear one by one, in centered rows on the plate. */
function createQuantityLayers(member: Visual, count: number): Layer[] {
  const plateRect = { x: 13, y: 55, width: 74, height: 74 };
  const rects = count > 0 ? layOutGrid(count, plateRect, { gap: 2, maxCellHeight: 48 }) : [];
  return rects.map((rect, index) => ({
    visual: member,
    rect,
    transition: {
      ...PICTURE_TRANSITION,
      delayMs: PICTURE_TRANSITION.delayMs + index * COUNTING_INTERVAL_MS,
    },
  }));
}

export function buildDigitTrace(glyph: string): ActivityContent {
  const value = Number(glyph);
  return createStrokeContent(
    createInkedText(glyph),
    FADING_GUIDE_LEVELS.map((guideLevel, index) => {
      const word = getCyclicElement(COUNTED_WORDS, value * FADING_GUIDE_LEVELS.length + index);
      const color = getCyclicElement(INK_COLORS, index);
      const instruction = index === 0 ? 'Ayo tulis angka' : 'Tulis lagi angka';
      return {
        variant: 'text',
        text: glyph,
        guideLevel,
        inkColors: [color],
        prompt: [createLineClip(instruction), createNumberClip(value), ...getStartHint(index)],
        explanation:
          value === 0
            ? [createLineClip('Nol. Tidak ada isinya.')]
            : [createNumberClip(value), createWordClip(word)],
        reward: createComposition(100, 136, [
          createLayer(createInitialHighlight(glyph, color), [0, 0, 100, 44]),
          createLayer(PLATE, [0, 48, 100, 88]),
          ...createQuantityLayers(getWordPicture(word), value),
        ]),
      };
    }),
  );
}

/** The guides fade from the first word to the third. */
export function buildWordTrace(words: readonly [string, string, string]): ActivityContent {
  return createStrokeContent(
    getWordPicture(words[0]),
    words.map((word, index) => ({
      variant: 'text',
      text: word,
      guideLevel: getCyclicElement(FADING_GUIDE_LEVELS, index),
      inkColors: INK_COLORS,
      prompt: [createLineClip('Ayo tulis kata'), createWordClip(word)],
      explanation: [createWordClip(word)],
      picture: getWordPicture(word),
      reward: createComposition(100, 116, [
        createLayer(getWordPicture(word), [0, 0, 100, 72], PICTURE_TRANSITION),
        createLayer(createInkedText(word), [0, 76, 100, 40]),
      ]),
    })),
  );
}
