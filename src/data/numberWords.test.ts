import { spellNumber } from './numberWords';

it.each([
  [0, 'nol'],
  [8, 'delapan'],
  [10, 'sepuluh'],
  [11, 'sebelas'],
  [12, 'dua belas'],
  [20, 'dua puluh'],
  [91, 'sembilan puluh satu'],
  [100, 'seratus'],
])('spells %i as "%s"', (value, expectedWords) => {
  expect(spellNumber(value)).toBe(expectedWords);
});

it.each([-1, 101, 1.5, NaN])('rejects %d', (value) => {
  expect(() => spellNumber(value)).toThrow(RangeError);
});
