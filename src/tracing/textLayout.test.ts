import { samplePath } from '@/geometry/path';
import { getDistance, getPolylineBounds } from '@/geometry/polyline';
import { getGlyphIds, layOutText } from './textLayout';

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
  expect(layOutText(text).glyphs.map(({ glyphId }) => glyphId)).toEqual([...expectedGlyphs]);
});

test('the strokes span 0 to width, also when the first glyph overhangs its origin', () => {
  const { glyphs, width } = layOutText('jeruk');
  const bounds = getPolylineBounds(glyphs.flatMap(sampleGlyph));
  expect(bounds.x).toBeCloseTo(0, 1);
  expect(bounds.width).toBeCloseTo(width, 1);
});

test('a space widens the text', () => {
  expect(layOutText('Siti Nur').width).toBeGreaterThan(layOutText('SitiNur').width + 20);
});

test('no two lowercase letters touch at a stroke width of 10', () => {
  const pairs = LOWERCASE_LETTERS.flatMap((left) => LOWERCASE_LETTERS.map((right) => left + right));
  const touchingPairs = pairs.filter((pair) => {
    const [left, right] = layOutText(pair).glyphs.map(sampleGlyph);
    return left.some((point) => right.some((other) => getDistance(point, other) < 10));
  });
  expect(touchingPairs).toEqual([]);
});
