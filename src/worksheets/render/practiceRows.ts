import type { Point, Rect } from '@/types/geometry';
import { createRange, getElement } from '@/utils/array';
import {
  drawLettering,
  drawWritingLines,
  fitTracingText,
  repeatLettering,
  type Lettering,
  type LetteringLayer,
} from './lettering';

/** Clear space at each end of a row, in millimeters. */
export const ROW_PADDING = 5;
const MIN_ROW_GAP = 3.5;
const MAX_ROW_COUNT = 8;

/** What the first copy in a row shows, and what the others show. */
type RowStage = readonly [first: readonly LetteringLayer[], others: readonly LetteringLayer[]];

export const ROW_STAGES = {
  model: [
    ['model', 'dots', 'startDots', 'arrows'],
    ['model', 'dots', 'startDots'],
  ],
  guided: [
    ['model', 'startDots', 'arrows'],
    ['dots', 'startDots'],
  ],
  dotted: [
    ['dots', 'startDots'],
    ['dots', 'startDots'],
  ],
  faint: [
    ['faintDots', 'startDots'],
    ['faintDots', 'startDots'],
  ],
  started: [['faintDots', 'startDots'], ['startDots']],
  prompted: [['faintDots', 'startDots'], []],
  blank: [[], []],
} satisfies Record<string, RowStage>;

/** Writing lines from `origin`, with as many copies of `lettering` as fit in `width`. */
export function drawPracticeRow(
  lettering: Lettering,
  [firstLayers, otherLayers]: RowStage,
  origin: Point,
  width: number,
  isLeftHanded: boolean,
): string {
  const minGap = lettering.letterHeight * (lettering.layout.glyphs.length > 1 ? 0.8 : 0.55);
  const innerWidth = width - 2 * ROW_PADDING;
  const copyWidth = Math.max(lettering.width, lettering.letterHeight * 0.4);
  const copyCount = Math.max(1, Math.floor((innerWidth + minGap) / (copyWidth + minGap)));
  const pitch = (innerWidth + minGap) / copyCount;
  const otherCopies = repeatLettering(lettering, copyCount - 1, pitch);
  const [x, y] = origin;
  return (
    drawWritingLines(origin, width, lettering.letterHeight) +
    drawLettering(lettering, firstLayers, [x + ROW_PADDING, y], isLeftHanded) +
    drawLettering(otherCopies, otherLayers, [x + ROW_PADDING + pitch, y])
  );
}

/** Fills `bounds` with rows that fade from a model to blank lines. */
export function drawFadingRows(lettering: Lettering, bounds: Rect, isLeftHanded: boolean): string {
  const { model, dotted, faint, started, prompted, blank } = ROW_STAGES;
  // The start dots of a whole word would not show which letter each belongs to.
  const stages = [
    model,
    dotted,
    dotted,
    faint,
    lettering.layout.glyphs.length === 1 ? started : prompted,
    blank,
  ];
  const minPitch = Math.max(lettering.height + MIN_ROW_GAP, lettering.letterHeight * 1.35);
  const span = bounds.height - lettering.height;
  const lastIndex = Math.min(Math.floor(span / minPitch), MAX_ROW_COUNT - 1);
  return createRange(0, lastIndex)
    .map((index) => {
      const fraction = index / lastIndex;
      const stage = getElement<RowStage>(stages, Math.round(fraction * (stages.length - 1)));
      return drawPracticeRow(
        lettering,
        stage,
        [bounds.x, bounds.y + fraction * span],
        bounds.width,
        isLeftHanded,
      );
    })
    .join('');
}

/** One centered copy of `text` to trace, below a picture. */
export function drawCaptionRow(text: string, bounds: Rect): string {
  const lettering = fitTracingText(text, 22, bounds.width - 2 * ROW_PADDING);
  const y = bounds.y + (bounds.height - lettering.height) / 2;
  return (
    drawWritingLines([bounds.x, y], bounds.width, lettering.letterHeight) +
    drawLettering(
      lettering,
      ['dots', 'startDots'],
      [bounds.x + (bounds.width - lettering.width) / 2, y],
    )
  );
}
