import svgpath from 'svgpath';
import { SPACE_ADVANCE_WIDTH } from '@/data/glyphs/characters';
import { getGlyph, getGlyphBounds, isGlyphId, type GlyphId } from '@/data/glyphs/font';
import { removeAccents } from '@/profiles/childName';

interface PositionedGlyph {
  glyphId: GlyphId;
  /** The x coordinate of the glyph's origin. */
  x: number;
  /** The glyph's strokes, translated by `x`. */
  strokePaths: readonly string[];
}

/** One line of text in font units. The stroke center lines span x = 0 to `width`. */
export interface GlyphLayout {
  width: number;
  glyphs: readonly PositionedGlyph[];
}

const relativeStrokeCache = new Map<GlyphId, { startX: number; suffix: string }[]>();

/** In relative path data only the first number moves, so each glyph is parsed once. */
export function translateStrokes(glyphId: GlyphId, offsetX: number): string[] {
  const strokes =
    relativeStrokeCache.get(glyphId) ??
    getGlyph(glyphId).strokePaths.map((path) => {
      const relativePath = svgpath(path).rel().round(2).toString();
      return {
        startX: parseFloat(relativePath.slice(1)),
        suffix: relativePath.replace(/^M-?[\d.]+/, ''),
      };
    });
  relativeStrokeCache.set(glyphId, strokes);
  return strokes.map(({ startX, suffix }) => `M${(startX + offsetX).toFixed(2)}${suffix}`);
}

function splitCharacters(text: string): string[] {
  return [...removeAccents(text).replace(/’/g, "'")];
}

/** The glyphs that spell `text`. An accented letter is its base letter; spaces have no glyph. */
export function getGlyphIds(text: string): GlyphId[] {
  return splitCharacters(text).filter(isGlyphId);
}

export function layOutGlyphs(text: string, letterSpacing = 0): GlyphLayout {
  const glyphs: PositionedGlyph[] = [];
  let x = 0;
  let width = 0;
  for (const character of splitCharacters(text)) {
    if (character === ' ') x += SPACE_ADVANCE_WIDTH;
    if (!isGlyphId(character)) continue;
    const bounds = getGlyphBounds(character);
    if (glyphs.length === 0) x = -bounds.x;
    glyphs.push({
      glyphId: character,
      x,
      strokePaths: translateStrokes(character, x),
    });
    width = x + bounds.x + bounds.width;
    x += getGlyph(character).advanceWidth + letterSpacing;
  }
  return { width, glyphs };
}
