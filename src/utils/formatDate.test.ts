import { formatDate } from './formatDate';

test.each([
  ['EEE', 'Sen'],
  ['d MMM', '17 Agt'],
  ['d MMMM yyyy', '17 Agustus 2026'],
])('the pattern %s gives %s', (pattern, expectedText) => {
  expect(formatDate(new Date(2026, 7, 17), pattern)).toBe(expectedText);
});
