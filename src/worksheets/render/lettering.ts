import { getGlyphBounds, type GlyphId } from '@/data/glyphs/font';
import { WRITING_LINES } from '@/data/glyphs/glyph';
import { formatPolyline } from '@/geometry/path';
import type { Polyline } from '@/geometry/polyline';
import { layOutGlyphs, translateStrokes, type GlyphLayout } from '@/tracing/glyphLayout';
import type { Point } from '@/types/geometry';
import { createRange, getElement } from '@/utils/array';
import { getArrowLines, getGuideDots, getStartPoints, isContinuous } from './glyphGuides';
import { createElement, drawStroke, formatTransform, INKS, roundLength } from './svgMarkup';

const DOT_SPACING_MM = 2;
/** In font units. Keeps a small letter recognizable. */
const MAX_DOT_SPACING = 9;
const TRACING_LETTER_SPACING = 9;

export type LetteringLayer = 'solid' | 'model' | 'dots' | 'faintDots' | 'startDots' | 'arrows';

/** A line of glyphs at one size. Lengths are in millimeters. */
export interface Lettering {
  layout: GlyphLayout;
  /** Millimeters per font unit. */
  scale: number;
  width: number;
  /** From the ascender line to the baseline. */
  letterHeight: number;
  /** Includes descenders. */
  height: number;
}

/** Shrinks `maxLetterHeight` as far as `layout` needs to fit `maxWidth`. */
export function fitLettering(
  layout: GlyphLayout,
  maxLetterHeight: number,
  maxWidth = Infinity,
): Lettering {
  const scale = Math.min(maxLetterHeight / WRITING_LINES.baseline, maxWidth / layout.width);
  const bottoms = layout.glyphs
    .map(({ glyphId }) => getGlyphBounds(glyphId))
    .map(({ y, height }) => y + height);
  return {
    layout,
    scale,
    width: layout.width * scale,
    letterHeight: WRITING_LINES.baseline * scale,
    height: Math.max(WRITING_LINES.baseline, ...bottoms) * scale,
  };
}

/** `text` with room for a child's pencil between its letters. */
export function fitTracingText(
  text: string,
  maxLetterHeight: number,
  maxWidth?: number,
): Lettering {
  return fitLettering(layOutGlyphs(text, TRACING_LETTER_SPACING), maxLetterHeight, maxWidth);
}

/** `copyCount` copies, `pitch` apart, as one lettering. Each SVG element is a native view on a phone. */
export function repeatLettering(lettering: Lettering, copyCount: number, pitch: number): Lettering {
  const { layout, scale } = lettering;
  const width = lettering.width + (copyCount - 1) * pitch;
  const glyphs = createRange(0, copyCount - 1).flatMap((copyIndex) =>
    layout.glyphs.map((glyph) =>
      positionGlyph(glyph.glyphId, glyph.x + (copyIndex * pitch) / scale),
    ),
  );
  return { ...lettering, width, layout: { width: width / scale, glyphs } };
}

export function positionGlyph(glyphId: GlyphId, x: number) {
  return { glyphId, x, strokePaths: translateStrokes(glyphId, x) };
}

function shiftPoints(points: Polyline, offsetX: number): Polyline {
  return points.map(([x, y]) => [x + offsetX, y]);
}

/**
 * A round line cap turns each short segment into a dot. The result is relative to the first point,
 * so it follows a move to any position.
 */
function formatRelativeDots(points: Polyline): string {
  const [startX, startY] = getElement(points, 0);
  let [penX, penY] = [0, 0];
  return points
    .map(([x, y], index) => {
      // Integer tenths of a font unit, so that rounding errors do not accumulate.
      const [dotX, dotY] = [Math.round((x - startX) * 10), Math.round((y - startY) * 10)];
      const move = index === 0 ? '' : `m${(dotX - penX) / 10} ${(dotY - penY) / 10}`;
      [penX, penY] = [dotX + 1, dotY];
      return `${move}h.1`;
    })
    .join('');
}

const relativeDotCache = new WeakMap<Polyline, string>();

function formatDots(points: Polyline, offsetX: number): string {
  if (points.length === 0) return '';
  const [x, y] = getElement(points, 0);
  const relativeDots = relativeDotCache.get(points) ?? formatRelativeDots(points);
  relativeDotCache.set(points, relativeDots);
  return `M${(x + offsetX).toFixed(1)} ${y.toFixed(1)}${relativeDots}`;
}

function drawLayer(
  { layout: { glyphs }, scale }: Lettering,
  layer: LetteringLayer,
  isLeftHanded: boolean,
): string {
  const dotSpacing = Math.min(Math.round(DOT_SPACING_MM / scale), MAX_DOT_SPACING);
  switch (layer) {
    case 'solid':
    case 'model': {
      const pathData = glyphs.flatMap(({ strokePaths }) => strokePaths).join('');
      return layer === 'solid' ? drawStroke(pathData, 11) : drawStroke(pathData, 8, INKS.light);
    }
    case 'dots':
    case 'faintDots': {
      const pathData = glyphs
        .flatMap(({ glyphId, x }) =>
          getGuideDots(glyphId, dotSpacing).map((dots) => formatDots(dots, x)),
        )
        .join('');
      return layer === 'dots'
        ? drawStroke(pathData, dotSpacing * 0.46)
        : drawStroke(pathData, dotSpacing * 0.36, INKS.dark);
    }
    case 'startDots': {
      const dots = glyphs
        .filter(({ glyphId }, index) => index === 0 || !isContinuous(glyphId))
        .map(({ glyphId, x }) => formatDots(getStartPoints(glyphId), x));
      return drawStroke(dots.join(''), dotSpacing * 1.05);
    }
    case 'arrows': {
      const lines = glyphs.flatMap(({ glyphId, x }) =>
        getArrowLines(glyphId, isLeftHanded).map((line) => formatPolyline(shiftPoints(line, x))),
      );
      return drawStroke(lines.join(''), 1.4);
    }
  }
}

/** Draws `layers` back to front, one path each. `origin` is the left end of the ascender line. */
export function drawLettering(
  lettering: Lettering,
  layers: readonly LetteringLayer[],
  origin: Point,
  isLeftHanded = false,
): string {
  if (layers.length === 0 || lettering.layout.glyphs.length === 0) return '';
  return createElement(
    'g',
    { transform: formatTransform(origin, lettering.scale) },
    ...layers.map((layer) => drawLayer(lettering, layer, isLeftHanded)),
  );
}

/** Text for the child, in the letter shapes that the child writes, centered on a point. */
export function drawLabel(
  text: string,
  [x, y]: Point,
  maxLetterHeight: number,
  maxWidth?: number,
): string {
  const lettering = fitLettering(layOutGlyphs(text), maxLetterHeight, maxWidth);
  return drawLettering(
    lettering,
    ['solid'],
    [x - lettering.width / 2, y - lettering.letterHeight / 2],
  );
}

/** The ascender line at `y`, the dashed middle line and the baseline. */
export function drawWritingLines([x, y]: Point, width: number, letterHeight: number): string {
  const formatLine = (fontY: number) =>
    `M${roundLength(x)} ${roundLength(y + (fontY / WRITING_LINES.baseline) * letterHeight)}h${roundLength(width)}`;
  return (
    drawStroke(formatLine(WRITING_LINES.ascender), 0.2, INKS.medium) +
    drawStroke(formatLine(WRITING_LINES.xHeight), 0.15, INKS.medium, '2 2') +
    drawStroke(formatLine(WRITING_LINES.baseline), 0.3, INKS.medium)
  );
}
