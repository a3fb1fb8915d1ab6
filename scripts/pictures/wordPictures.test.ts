import { getAllWords } from '@/data/words';
import { WORD_SOURCES } from './wordPictures';

test('every word picture has an entry in the word list', () => {
  const wordPictureKeys = new Set(getAllWords().map(({ pictureKey }) => pictureKey));
  const sourceKeys = WORD_SOURCES.map(({ key }) => key);
  expect(sourceKeys.filter((key) => !wordPictureKeys.has(key))).toEqual([]);
});
