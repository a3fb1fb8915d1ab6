import { getGlyph, getGlyphBounds } from '@/data/glyphs/font';
import type { PatternId } from '@/data/glyphs/patterns';
import { spellNumber } from '@/data/numberWords';
import { layOutCells } from '@/geometry/grid';
import { isNearVertex } from '@/geometry/polyline';
import { getCenter, insetRect, splitLeftRight, splitTopBottom } from '@/geometry/rect';
import { layOutGlyphs, type GlyphLayout } from '@/tracing/glyphLayout';
import type { Point, Rect } from '@/types/geometry';
import type { BodyOfKind, PageOptions } from '@/types/worksheets';
import { createRange, getElement } from '@/utils/array';
import { divideRect } from './divideRect';
import { getStrokes } from './glyphGuides';
import {
  drawLabel,
  drawLettering,
  drawWritingLines,
  fitLettering,
  fitTracingText,
  positionGlyph,
} from './lettering';
import { drawFadingRows, drawPracticeRow, ROW_PADDING, ROW_STAGES } from './practiceRows';
import { drawArt, drawBox, drawDisc, drawDottedLine, drawRing, INKS } from './svgMarkup';

const PANEL_HEIGHT = 64;
const PANEL_GAP = 9;
const MODEL_WIDTH = 68;
const STROKE_NUMBER_RADIUS = 2.4;

/** A large glyph with arrows, and the number of each stroke at its start. */
function drawModelGlyph(character: string, bounds: Rect, isLeftHanded: boolean): string {
  const layout = layOutGlyphs(character);
  const heightRatio = fitLettering(layout, 1).height;
  const lettering = fitLettering(
    layout,
    Math.min(44, (bounds.height - 12) / heightRatio),
    bounds.width - 18,
  );
  const [centerX, centerY] = getCenter(bounds);
  const [left, top] = [centerX - lettering.width / 2, centerY - lettering.height / 2];
  const numberPoints: Point[] = [];
  for (const stroke of getStrokes(getElement(layout.glyphs, 0).glyphId)) {
    const points = stroke.map(([x, y]): Point => [
      left + (x + getElement(layout.glyphs, 0).x) * lettering.scale,
      top + y * lettering.scale,
    ]);
    // Where two strokes share a start, the later number moves along its stroke.
    const freePoint = points.find(
      (point) => !isNearVertex(numberPoints, point, 2.1 * STROKE_NUMBER_RADIUS),
    );
    numberPoints.push(freePoint ?? getElement(points, 0));
  }
  return [
    drawBox(bounds),
    drawWritingLines([bounds.x + 3, top], bounds.width - 6, lettering.letterHeight),
    drawLettering(lettering, ['model', 'arrows'], [left, top], isLeftHanded),
    ...numberPoints.flatMap((point, index) => [
      drawDisc(point, STROKE_NUMBER_RADIUS, INKS.white),
      drawRing(point, STROKE_NUMBER_RADIUS),
      drawLabel(String(index + 1), point, 2.6),
    ]),
  ].join('');
}

function drawGlyphBody(
  character: string,
  word: string,
  drawPicture: (bounds: Rect) => string,
  bounds: Rect,
  { isLeftHanded }: PageOptions,
): string {
  const [panel, rows] = splitTopBottom(bounds, PANEL_HEIGHT, PANEL_GAP);
  const [model, example] = splitLeftRight(panel, MODEL_WIDTH, 4);
  const [picture, label] = splitTopBottom(insetRect(example, 3), 44, 0);
  return [
    drawModelGlyph(character, model, isLeftHanded),
    drawBox(example),
    drawPicture(picture),
    drawLabel(word, getCenter(label), 8, label.width),
    drawFadingRows(fitTracingText(character, 20), rows, isLeftHanded),
  ].join('');
}

export function drawLetterBody(
  { letter, word, art }: BodyOfKind<'letter'>,
  bounds: Rect,
  options: PageOptions,
): string {
  return drawGlyphBody(letter, word, (rect) => drawArt(art, rect), bounds, options);
}

export function drawDigitBody(
  { digit, art }: BodyOfKind<'digit'>,
  bounds: Rect,
  options: PageOptions,
): string {
  const drawTenFrame = (rect: Rect) =>
    layOutCells(10, { columnCount: 5, cellSize: { width: 21, height: 21 }, gap: 1 }, rect)
      .map(
        (cell, index) =>
          drawBox(cell, INKS.light) + (index < digit ? drawArt(art, insetRect(cell, 1.5)) : ''),
      )
      .join('');
  return drawGlyphBody(String(digit), spellNumber(digit), drawTenFrame, bounds, options);
}

export function drawNameBody(
  { letterHeight, isUppercase, art }: BodyOfKind<'name'>,
  bounds: Rect,
  { childName, isLeftHanded }: PageOptions,
): string {
  const text = isUppercase ? childName.toUpperCase() : childName;
  const [panel, rows] = splitTopBottom(bounds, 44, PANEL_GAP);
  const [picture, label] = splitLeftRight(insetRect(panel, 5), 34, 6);
  return [
    drawBox(panel),
    drawArt(art, picture),
    text
      ? drawLabel(text, getCenter(label), 19, label.width - 4)
      : drawDottedLine([label.x, label.y + label.height - 6], label.width - 2),
    drawFadingRows(
      fitTracingText(text, letterHeight, rows.width - 2 * ROW_PADDING),
      rows,
      isLeftHanded,
    ),
  ].join('');
}

export function drawWordsBody(
  { entries }: BodyOfKind<'words'>,
  bounds: Rect,
  { isLeftHanded }: PageOptions,
): string {
  return divideRect(bounds, entries.length, 1, 5)
    .flatMap((row, index) => {
      const { word, art } = getElement(entries, index);
      const [card, lines] = splitLeftRight(row, 46, 4);
      const [picture, label] = splitTopBottom(insetRect(card, 3), card.height - 16, 0);
      const lettering = fitTracingText(word, 17, lines.width - 2 * ROW_PADDING);
      return [
        drawBox(card),
        drawArt(art, picture),
        drawLabel(word, getCenter(label), 5.5, label.width),
        ...[ROW_STAGES.guided, ROW_STAGES.prompted].map((stage, stageIndex) =>
          drawPracticeRow(
            lettering,
            stage,
            [lines.x, lines.y + 2 + (stageIndex * lines.height) / 2],
            lines.width,
            isLeftHanded,
          ),
        ),
      ];
    })
    .join('');
}

function layOutPattern(patternId: PatternId, copyCount: number): GlyphLayout {
  const { advanceWidth } = getGlyph(patternId);
  const bounds = getGlyphBounds(patternId);
  return {
    width: (copyCount - 1) * advanceWidth + bounds.width,
    glyphs: createRange(0, copyCount - 1).map((index) =>
      positionGlyph(patternId, index * advanceWidth - bounds.x),
    ),
  };
}

const PATTERN_ROW_COUNT = 6;
/** A row holds the fewest copies that reach this width in font units and this width ÷ height. */
const MIN_PATTERN_WIDTH = 270;
const MIN_PATTERN_ASPECT_RATIO = 4.5;

export function drawLinesBody(
  { patternId, start, goal }: BodyOfKind<'lines'>,
  bounds: Rect,
  { isLeftHanded }: PageOptions,
): string {
  const glyphBounds = getGlyphBounds(patternId);
  const minWidth = Math.max(MIN_PATTERN_WIDTH, glyphBounds.height * MIN_PATTERN_ASPECT_RATIO);
  const copyCount =
    1 + Math.ceil((minWidth - glyphBounds.width) / getGlyph(patternId).advanceWidth);
  const layout = layOutPattern(patternId, copyCount);
  return divideRect(bounds, PATTERN_ROW_COUNT, 1, 2)
    .flatMap((row, rowIndex) => {
      const [startRect, remainder] = splitLeftRight(insetRect(row, 3), 25, 6);
      const [track, goalRect] = splitLeftRight(remainder, remainder.width - 31, 6);
      const lettering = fitLettering(layout, Infinity, track.width);
      const firstCopy = fitLettering(layOutPattern(patternId, 1), lettering.letterHeight);
      const origin: Point = [
        track.x,
        getCenter(track)[1] - getCenter(glyphBounds)[1] * lettering.scale,
      ];
      // The child continues the last row without a guide.
      const dottedPart = rowIndex === PATTERN_ROW_COUNT - 1 ? firstCopy : lettering;
      return [
        drawBox(row, INKS.light),
        drawArt(start, startRect),
        drawArt(goal, goalRect),
        drawLettering(lettering, rowIndex === 0 ? ['model'] : [], origin),
        drawLettering(dottedPart, [rowIndex < 3 ? 'dots' : 'faintDots', 'startDots'], origin),
        drawLettering(firstCopy, rowIndex < 3 ? ['arrows'] : [], origin, isLeftHanded),
      ];
    })
    .join('');
}
