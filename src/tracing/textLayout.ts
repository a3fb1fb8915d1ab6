import { SPACE_ADVANCE_WIDTH } from '@/data/glyphs/characters';
import { getGlyph, getGlyphBounds, isGlyphId, type GlyphId } from '@/data/glyphs/font';
import { transformPath } from '@/geometry/path';
import { removeAccents } from '@/profiles/childName';

interface PositionedGlyph {
  glyphId: GlyphId;
  /** The x coordinate of the glyph's origin. */
  x: number;
  /** The glyph's strokes, translated by `x`. */
  strokePaths: readonly string[];
}

/** One line of text in font units. The stroke center lines span x = 0 to `width`. */
export interface TextLayout {
  width: number;
  glyphs: readonly PositionedGlyph[];
}

function splitCharacters(text: string): string[] {
  return [...removeAccents(text).replace(/’/g, "'")];
}

/** The glyphs that spell `text`. An accented letter is its base letter; spaces have no glyph. */
export function getGlyphIds(text: string): GlyphId[] {
  return splitCharacters(text).filter(isGlyphId);
}

export function layOutText(text: string, letterSpacing = 0): TextLayout {
  const glyphs: PositionedGlyph[] = [];
  let x = 0;
  let width = 0;
  for (const character of splitCharacters(text)) {
    if (character === ' ') x += SPACE_ADVANCE_WIDTH;
    if (!isGlyphId(character)) continue;
    const bounds = getGlyphBounds(character);
    if (glyphs.length === 0) x = -bounds.x;
    const { advanceWidth, strokePaths } = getGlyph(character);
    glyphs.push({
      glyphId: character,
      x,
      strokePaths: strokePaths.map((path) => transformPath(path, 1, [x, 0])),
    });
    width = x + bounds.x + bounds.width;
    x += advanceWidth + letterSpacing;
  }
  return { width, glyphs };
}
