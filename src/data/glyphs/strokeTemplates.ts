import { samplePath } from '@/geometry/path';
import { centerRect, getCenter } from '@/geometry/rect';
import type { Rect } from '@/types/geometry';
import { getGlyph, getGlyphBounds, type GlyphId } from './font';
import { WRITING_LINES, type StrokeTemplate } from './glyph';
import { PATTERN_GLYPHS, type PatternId } from './patterns';

/** Fraction of the box side that the longer side of the glyph fills. */
const BOX_FILL_RATIO = 0.8;
/** In font units. Keeps a letter without ascender or descender visibly smaller than a capital. */
const MIN_BOX_SIDE = 80;
/** In box units. */
const MAX_POINT_SPACING = 0.02;
/** The height of the picture around a pattern, in box units. It is one box wide. */
export const SCENE_HEIGHT = 1.4;

/** The square, in font units, that the glyph's template maps to 0–1. */
export function getGlyphBox(glyphId: GlyphId): Rect {
  const bounds = getGlyphBounds(glyphId);
  const topLine = glyphId in PATTERN_GLYPHS ? WRITING_LINES.ascender : WRITING_LINES.xHeight;
  const top = Math.min(bounds.y, topLine);
  const bottom = Math.max(bounds.y + bounds.height, WRITING_LINES.baseline);
  const side = Math.max(MIN_BOX_SIDE, Math.max(bounds.width, bottom - top) / BOX_FILL_RATIO);
  return {
    x: bounds.x + (bounds.width - side) / 2,
    y: (top + bottom - side) / 2,
    width: side,
    height: side,
  };
}

/** What the picture around a pattern spans, in font units. */
export function getSceneRect(patternId: PatternId): Rect {
  const box = getGlyphBox(patternId);
  return centerRect(getCenter(box), { width: box.width, height: box.height * SCENE_HEIGHT });
}

function sampleGlyph(glyphId: GlyphId): StrokeTemplate {
  const box = getGlyphBox(glyphId);
  return {
    glyph: glyphId,
    strokes: getGlyph(glyphId).strokePaths.map((path, strokeIndex) => ({
      order: strokeIndex + 1,
      points: samplePath(path, MAX_POINT_SPACING * box.width).map((point) => [
        (point[0] - box.x) / box.width,
        (point[1] - box.y) / box.height,
      ]),
    })),
  };
}

const templateCache = new Map<GlyphId, StrokeTemplate>();

export function getStrokeTemplate(glyphId: GlyphId): StrokeTemplate {
  const template = templateCache.get(glyphId) ?? sampleGlyph(glyphId);
  templateCache.set(glyphId, template);
  return template;
}
