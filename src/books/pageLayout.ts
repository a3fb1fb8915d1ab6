import { isNarratedBook } from '@/data/books';
import type { BookDefinition, BookPage } from '@/data/books/types';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/data/scenes/sceneLayout';
import { createRect, fitRect, insetRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import { measureText } from '@/geometry/textLayout';
import { sizes } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';

/** On each side of a word. */
export const WORD_PADDING_EM = 0.18;
const SCENE_SIZE = { width: SCENE_WIDTH, height: SCENE_HEIGHT };
const MIN_TEXT_HEIGHT = 176;
/** The text area holds at least this many lines of touch targets. */
const MIN_LINE_CAPACITY = 3;
/** A column beside the picture is narrow but tall, so it takes shorter lines of larger text. */
const WIDE_STAGE_TEXT_SCALE = 1.15;
const MIN_LINE_HEIGHT_EM = 1.35;
const PREFERRED_LINE_HEIGHT_EM = 1.6;

export interface PageTextLayout {
  rect: Rect;
  fontSize: number;
  /** The least width and height of a word; 0 for narration, which takes no taps. */
  minWordSize: number;
}

export interface PageLayout {
  pictureRect: Rect;
  text: PageTextLayout;
  targetWordRect?: Rect;
}

function wrapWords(
  words: readonly string[],
  { rect, fontSize, minWordSize }: PageTextLayout,
  maxWidth = rect.width,
): string[][] {
  const lines: string[][] = [];
  let lineWidth = Infinity;
  for (const word of words) {
    const width = Math.max(minWordSize, (measureText(word) + 2 * WORD_PADDING_EM) * fontSize);
    const fitsOnLine = lineWidth + width <= maxWidth;
    if (fitsOnLine) lines.at(-1)?.push(word);
    else lines.push([word]);
    lineWidth = fitsOnLine ? lineWidth + width : width;
  }
  return lines;
}

/** Wraps at the least width that needs no further line, which evens out the line lengths. */
function balanceLines(text: string, layout: PageTextLayout): string[][] {
  const words = text.split(' ');
  let lines = wrapWords(words, layout);
  for (let width = layout.rect.width; width > 0; width -= layout.fontSize) {
    const narrowerLines = wrapWords(words, layout, width);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

function canFitLines(lines: string[][], { rect, fontSize, minWordSize }: PageTextLayout): boolean {
  const widestWord = Math.max(...lines.flat().map(measureText)) + 2 * WORD_PADDING_EM;
  const minLineHeight = Math.max(minWordSize, fontSize * MIN_LINE_HEIGHT_EM);
  return widestWord * fontSize <= rect.width && lines.length * minLineHeight <= rect.height;
}

/** Each sentence starts a line where there is room for that. */
export function layOutLines(text: string, layout: PageTextLayout) {
  const sentences = text.replace(/([.!?]”?) /g, '$1\n').split('\n');
  const sentenceLines = sentences.flatMap((sentence) => balanceLines(sentence, layout));
  const lines = canFitLines(sentenceLines, layout) ? sentenceLines : balanceLines(text, layout);
  const preferredHeight = Math.max(layout.minWordSize, layout.fontSize * PREFERRED_LINE_HEIGHT_EM);
  return { lines, lineHeight: Math.min(preferredHeight, layout.rect.height / lines.length) };
}

/** Reduces `fontSize` until every page fits, so that it stays the same throughout a book. */
function fitText(pages: readonly BookPage[], layout: PageTextLayout): PageTextLayout {
  const fits = pages.every(({ text }) => canFitLines(wrapWords(text.split(' '), layout), layout));
  return fits || layout.fontSize <= 1
    ? layout
    : fitText(pages, { ...layout, fontSize: layout.fontSize - 1 });
}

/** The picture lies above the text, or beside it on a wide stage. */
export function layOutPage(book: BookDefinition, stageSize: Size, targetSize: number): PageLayout {
  const minWordSize = isNarratedBook(book) ? 0 : Math.min(targetSize, sizes.childTarget);
  const margin = Math.min(stageSize.width, stageSize.height) / 48;
  const bounds = insetRect(createRect(stageSize), margin);
  const pictureHeight = Math.min(
    (bounds.width * SCENE_HEIGHT) / SCENE_WIDTH,
    bounds.height - Math.max(MIN_TEXT_HEIGHT, MIN_LINE_CAPACITY * minWordSize + margin),
  );
  const isWide = bounds.width > bounds.height;
  const [pictureBounds, rect] = isWide
    ? splitLeftRight(bounds, bounds.width * 0.6, margin)
    : splitTopBottom(bounds, pictureHeight, margin / 2);
  const pictureRect = fitRect(SCENE_SIZE, pictureBounds);
  const textWidth = rect.width * (isWide ? WIDE_STAGE_TEXT_SCALE : 1);

  if (!isNarratedBook(book)) {
    const fontSize = Math.round(Math.min(textWidth / 10.5, 60));
    return {
      pictureRect,
      text: fitText(book.pages, { rect, fontSize, minWordSize }),
    };
  }
  const [narrationRect, wordBounds] = splitTopBottom(rect, rect.height * 0.5, 0);
  return {
    pictureRect,
    text: fitText(book.pages, {
      rect: narrationRect,
      fontSize: Math.round(Math.min(textWidth / 15, 34)),
      minWordSize,
    }),
    targetWordRect: fitRect(
      { width: 2.3, height: 1 },
      insetRect(wordBounds, wordBounds.height * 0.08),
    ),
  };
}
