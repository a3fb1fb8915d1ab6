import { auditDecodability } from './auditDecodability';

test.each([
  ['ini bola', 6],
  ['Ini bola Sari.', 10],
  ['“Terima kasih!” kata Edo.', 18],
  ['Lina makan es krim.', 26],
  ['Kupu-kupu itu terbang.', 27],
])('"%s" is decodable from unit %d', (text, unitOrder) => {
  expect(auditDecodability(text, unitOrder)).toEqual([]);
  expect(auditDecodability(text, unitOrder - 1)).not.toEqual([]);
});

test('names each word and its fault', () => {
  expect(auditDecodability('ikan, méja, xyz, syal', 15)).toEqual([
    '"ikan" needs unit 18, but is printed at unit 15',
    '"méja" shows a diacritic',
    '"xyz" is not in the word list',
    '"syal" needs unit Infinity, but is printed at unit 15',
  ]);
});
