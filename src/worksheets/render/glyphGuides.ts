import { getGlyph, type GlyphId } from '@/data/glyphs/font';
import { PATTERN_GLYPHS } from '@/data/glyphs/patterns';
import { getGlyphBox, getStrokeTemplate } from '@/data/glyphs/strokeTemplates';
import { getDistance, getEndPoint, isNearVertex, type Polyline } from '@/geometry/polyline';
import { createGuideDots, createStrokeArrows, DOT_INTERVAL } from '@/tracing/strokeGuides';
import type { Point } from '@/types/geometry';
import { getElement } from '@/utils/array';

// The guides of the tracing screen, converted from the glyph box to font units.

const guideCache = new Map<string, Polyline[]>();

function getCachedGuides(key: string, createGuides: () => Polyline[]): Polyline[] {
  const guides = guideCache.get(key) ?? createGuides();
  guideCache.set(key, guides);
  return guides;
}

function convertToFontUnits(glyphId: GlyphId, points: Polyline): Polyline {
  const box = getGlyphBox(glyphId);
  return points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
}

function scalePoints(points: Polyline, scale: number): Polyline {
  return points.map(([x, y]) => [x * scale, y * scale]);
}

export function getStrokes(glyphId: GlyphId): Polyline[] {
  return getCachedGuides(`strokes ${glyphId}`, () =>
    getStrokeTemplate(glyphId).strokes.map(({ points }) => convertToFontUnits(glyphId, points)),
  );
}

/** The dots of each stroke, without those that would touch a dot of an earlier stroke. */
export function getGuideDots(glyphId: GlyphId, spacing: number): Polyline[] {
  return getCachedGuides(`dots ${glyphId} ${spacing}`, () => {
    const scale = DOT_INTERVAL / spacing;
    const strokeDots: Polyline[] = [];
    for (const stroke of getStrokes(glyphId)) {
      const earlierDots = strokeDots.flat();
      const dots = scalePoints(createGuideDots(scalePoints(stroke, scale)), 1 / scale);
      strokeDots.push(dots.filter((dot) => !isNearVertex(earlierDots, dot, spacing / 2)));
    }
    return strokeDots;
  });
}

/** The shaft and the head of every direction arrow. */
export function getArrowLines(glyphId: GlyphId, isLeftHanded: boolean): Polyline[] {
  return getCachedGuides(`arrows ${glyphId} ${isLeftHanded}`, () => {
    const strokes = getStrokeTemplate(glyphId).strokes.map(({ points }) => points);
    return strokes
      .flatMap((stroke) => createStrokeArrows(stroke, strokes, isLeftHanded))
      .flatMap(({ shaft, head }) => [shaft, head])
      .map((line) => convertToFontUnits(glyphId, line));
  });
}

/** A character has one start dot, because several would not show which stroke comes first. */
export function getStartPoints(glyphId: GlyphId): Point[] {
  const points = getStrokes(glyphId).map((stroke) => getElement(stroke, 0));
  return glyphId in PATTERN_GLYPHS ? points : points.slice(0, 1);
}

/** Whether a copy of the glyph starts where the previous copy ends, as a wave does. */
export function isContinuous(glyphId: GlyphId): boolean {
  const stroke = getElement(getStrokes(glyphId), 0);
  const [x, y] = getElement(stroke, 0);
  return getDistance([x + getGlyph(glyphId).advanceWidth, y], getEndPoint(stroke)) < 1;
}
