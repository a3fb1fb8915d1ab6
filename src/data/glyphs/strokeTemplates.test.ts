import { getGlyphBounds, GLYPH_IDS } from './font';
import { WRITING_LINES } from './glyph';
import { getStrokeTemplate } from './strokeTemplates';

const { ascender, xHeight, baseline, descender } = WRITING_LINES;

test('every template lies inside the glyph box, with a margin for the ink', () => {
  for (const glyphId of GLYPH_IDS) {
    const coordinates = getStrokeTemplate(glyphId).strokes.flatMap(({ points }) => points.flat());
    expect([glyphId, coordinates.every((value) => value > 0.09 && value < 0.91)]).toEqual([
      glyphId,
      true,
    ]);
  }
});

test.each([
  ['ABCDEFGHIJKLMNOPRSTUVWXYZ0123456789bdfhkl', ascender, baseline],
  ['acemnorsuvwxz', xHeight, baseline],
  ['gpqy', xHeight, descender],
])('%s span y = %i to %i', (glyphIds, expectedTop, expectedBottom) => {
  const misalignedIds = [...glyphIds].filter((glyphId) => {
    const { y, height } = getGlyphBounds(glyphId);
    return Math.abs(y - expectedTop) > 0.5 || Math.abs(y + height - expectedBottom) > 0.5;
  });
  expect(misalignedIds).toEqual([]);
});

test.each([...'CGOQacdgoq09'])('the first stroke of %s turns counterclockwise', (glyphId) => {
  const { points } = getStrokeTemplate(glyphId).strokes[0];
  const [[x0, y0], [x1, y1], [x2, y2]] = [points[0], points[6], points[12]];
  // With y downwards, a negative cross product is a counterclockwise turn.
  expect((x1 - x0) * (y2 - y1) - (y1 - y0) * (x2 - x1)).toBeLessThan(0);
});
