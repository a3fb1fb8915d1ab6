import { samplePath } from '@/geometry/path';
import { getDistance } from '@/geometry/polyline';
import { getBoundingRect } from '@/geometry/rect';
import { getGlyphIds, layOutGlyphs } from './glyphLayout';

const LOWERCASE_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

function sampleGlyph({ strokePaths }) {
  return strokePaths.flatMap((path) => samplePath(path, 8));
}

test.each([
  ['Siti Nur', 'SitiNur'],
  ["Ma'ruf", "Ma'ruf"],
  ['Ma’ruf', "Ma'ruf"],
  ['M. Rizky', 'M.Rizky'],
  ['Ni Luh-Ayu', 'NiLuh-Ayu'],
  ['André', 'Andre'],
])('%s is written as %s', (text, expectedGlyphs) => {
  expect(getGlyphIds(text).join('')).toBe(expectedGlyphs);
  expect(layOutGlyphs(text).glyphs.map(({ glyphId }) => glyphId)).toEqual([...expectedGlyphs]);
});

test('the strokes span 0 to width, also when the first glyph overhangs its origin', () => {
  const { glyphs, width } = layOutGlyphs('jeruk');
  const bounds = getBoundingRect(glyphs.flatMap(sampleGlyph));
  expect(bounds.x).toBeCloseTo(0, 1);
  expect(bounds.width).toBeCloseTo(width, 1);
});

test('a space widens the text', () => {
  expect(layOutGlyphs('Siti Nur').width).toBeGreaterThan(layOutGlyphs('SitiNur').width + 20);
});

test('no two lowercase letters touch at a stroke width of 10', () => {
  const pairs = LOWERCASE_LETTERS.flatMap((left) => LOWERCASE_LETTERS.map((right) => left + right));
  const touchingPairs = pairs.filter((pair) => {
    const [left, right] = layOutGlyphs(pair).glyphs.map(sampleGlyph);
    return left.some((point) => right.some((other) => getDistance(point, other) < 10));
  });
  expect(touchingPairs).toEqual([]);
});
