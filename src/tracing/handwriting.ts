import { getGlyphBounds } from '@/data/glyphs/font';
import { WRITING_LINES } from '@/data/glyphs/glyph';
import { transformPath } from '@/geometry/path';
import type { DrawingVisual } from '@/types/visual';
import { layOutGlyphs } from './glyphLayout';

// Lengths in font units.
const STROKE_WIDTH = 11;
const HIGHLIGHT_WIDTH = 30;
const MARGIN = 16;

/** `text` in the handwriting font. `highlightColor` outlines the glyph that it is returned for. */
export function createHandwriting(
  text: string,
  getGlyphStyle: (glyphIndex: number) => { color: string; highlightColor?: string },
): DrawingVisual {
  const { glyphs, width } = layOutGlyphs(text);
  const bottoms = glyphs
    .map(({ glyphId }) => getGlyphBounds(glyphId))
    .map(({ y, height }) => y + height);
  const styledGlyphs = glyphs.map(({ strokePaths }, glyphIndex) => ({
    d: transformPath(strokePaths.join(''), 1, [MARGIN, MARGIN]),
    ...getGlyphStyle(glyphIndex),
  }));
  return {
    kind: 'drawing',
    width: width + 2 * MARGIN,
    height: Math.max(WRITING_LINES.baseline, ...bottoms) + 2 * MARGIN,
    paths: [
      ...styledGlyphs.flatMap(({ d, highlightColor }) =>
        highlightColor ? [{ d, stroke: highlightColor, strokeWidth: HIGHLIGHT_WIDTH }] : [],
      ),
      ...styledGlyphs.map(({ d, color }) => ({ d, stroke: color, strokeWidth: STROKE_WIDTH })),
    ],
  };
}
