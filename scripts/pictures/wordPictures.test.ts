import { getAllWords } from '@/data/words';
import nouns from './sources/nouns';
import actions from './sources/wordActions';
import culture from './sources/wordCulture';
import food from './sources/wordFood';
import household from './sources/wordHousehold';
import nature from './sources/wordNature';
import people from './sources/wordPeople';

test('every word picture has an entry in the word list', () => {
  const wordPictureKeys = new Set(getAllWords().map(({ pictureKey }) => pictureKey));
  const sourceKeys = [nouns, actions, culture, food, household, nature, people]
    .flat()
    .map(({ key }) => key);
  expect(sourceKeys.filter((key) => !wordPictureKeys.has(key))).toEqual([]);
});
