import { ALPHABET, LETTERS } from './alphabet';
import { getPicturedWord, hasUnambiguousPicture } from './words';
import { transcribeGraphemes } from './words/phonology';

const getExampleWord = (letter) => getPicturedWord(ALPHABET[letter].exampleWord);

test('the example words start with a to z in order', () => {
  const initials = LETTERS.map((letter) => getExampleWord(letter).text[0].toLowerCase());
  expect(initials.join('')).toBe('abcdefghijklmnopqrstuvwxyz');
  expect(initials).toEqual(LETTERS);
});

test('each sound spelling is the first sound of its example word', () => {
  const expectedPhonemes = 'a b tʃ d e f g h i dʒ k l m n o p k r s t u f w s j z'.split(' ');
  expect(LETTERS.map((letter) => getExampleWord(letter).phonemes[0])).toEqual(expectedPhonemes);
  expect(
    LETTERS.map((letter) => transcribeGraphemes([ALPHABET[letter].soundSpelling, 'a'])[0]),
  ).toEqual(expectedPhonemes);
});

test('only q, v and x have an ambiguous picture', () => {
  expect(LETTERS.filter((letter) => !hasUnambiguousPicture(getExampleWord(letter)))).toEqual([
    'q',
    'v',
    'x',
  ]);
});
