import { samplePath } from '@/geometry/path';
import { getBoundingRect } from '@/geometry/rect';
import type { Rect } from '@/types/geometry';
import { DIGIT_GLYPHS, LOWERCASE_GLYPHS, PUNCTUATION_GLYPHS, UPPERCASE_GLYPHS } from './characters';
import type { Glyph } from './glyph';
import { PATTERN_GLYPHS } from './patterns';

const GLYPHS = {
  ...UPPERCASE_GLYPHS,
  ...LOWERCASE_GLYPHS,
  ...DIGIT_GLYPHS,
  ...PUNCTUATION_GLYPHS,
  ...PATTERN_GLYPHS,
};

/** A character, or the id of a pre-writing pattern. */
export type GlyphId = keyof typeof GLYPHS;

export function isGlyphId(value: string): value is GlyphId {
  return Object.hasOwn(GLYPHS, value);
}

export const GLYPH_IDS = Object.keys(GLYPHS).filter(isGlyphId);

export function getGlyph(glyphId: GlyphId): Glyph {
  return GLYPHS[glyphId];
}

const BOUNDS_SAMPLE_SPACING = 3;
const boundsCache = new Map<GlyphId, Rect>();

/** The bounds of the stroke center lines, in font units. */
export function getGlyphBounds(glyphId: GlyphId): Rect {
  const bounds =
    boundsCache.get(glyphId) ??
    getBoundingRect(
      GLYPHS[glyphId].strokePaths.flatMap((path) => samplePath(path, BOUNDS_SAMPLE_SPACING)),
    );
  boundsCache.set(glyphId, bounds);
  return bounds;
}
