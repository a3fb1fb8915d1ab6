import fc from 'fast-check';
import { parseChildName, removeAccents } from './childName';
import { getNameErrorMessage } from './nameErrorMessage';

test.each([
  ['Siti Nur', 'Siti Nur'],
  ["Ma'ruf", "Ma'ruf"],
  ['Ma’ruf', "Ma'ruf"],
  ['M. Rizky', 'M. Rizky'],
  ['Ni Luh-Ayu', 'Ni Luh-Ayu'],
  ['André', 'André'],
  ['Andre\u0301', 'André'],
  ['sari', 'Sari'],
  ['SARI', 'Sari'],
  ['Siti nur', 'Siti Nur'],
  ["MA'RUF", "Ma'ruf"],
  ["'aisyah", "'Aisyah"],
  ['m.rizky', 'M.Rizky'],
  ['ni luh–ayu', 'Ni Luh-Ayu'],
  ['McKenzie', 'McKenzie'],
  ['Ali bin Umar', 'Ali bin Umar'],
  ['  Siti \u00A0\t Nur\n', 'Siti Nur'],
  ['\u200ESari\u200B', 'Sari'],
  ['a', 'A'],
  [' Muhammad Abdurrahman ', 'Muhammad Abdurrahman'],
])('%j is stored as %j', (input, name) => {
  expect(parseChildName(input)).toEqual({ name });
});

test.each([
  ['', 'kosong'],
  ['   ', 'kosong'],
  ['Sari2', 'angka'],
  ['Sari 😊', 'emoji'],
  ['Sari ❤️', 'emoji'],
  ['🇮🇩', 'emoji'],
  ['عائشة', 'Latin'],
  ['美玲', 'Latin'],
  ['ꦱꦫꦶ', 'Latin'],
  ['Саша', 'Latin'],
  ['𝓢𝓪𝓻𝓲', 'Latin'],
  ['<b>Sari', '“<”'],
  ['Sari, Budi', '“,”'],
  [". -'", 'satu huruf'],
  ['Muhammad Abdurrahmann', '21 karakter'],
])('%j is refused with a message that contains %j', (input, expectedText) => {
  expect(getNameErrorMessage(parseChildName(input).error)).toContain(expectedText);
});

test('every accepted name is traceable, and unchanged by a second parse', () => {
  const unit = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom(..."aZéÑǰİ '’.-\u0301") },
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 22, size: 'max' }), (input) => {
      const { name } = parseChildName(input);
      fc.pre(name !== undefined);
      expect(removeAccents(name)).toMatch(/^[A-Za-z '.-]{1,20}$/);
      expect(parseChildName(name)).toEqual({ name });
    }),
    { seed: 20260105, numRuns: 1000 },
  );
});
