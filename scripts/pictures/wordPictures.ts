import nouns from './sources/nouns';
import actions from './sources/wordActions';
import clothing from './sources/wordClothing';
import culture from './sources/wordCulture';
import food from './sources/wordFood';
import fruit from './sources/wordFruit';
import household from './sources/wordHousehold';
import nature from './sources/wordNature';
import people from './sources/wordPeople';

export const WORD_SOURCES = [
  nouns,
  actions,
  clothing,
  culture,
  food,
  fruit,
  household,
  nature,
  people,
].flat();

/** The SVG elements of a word picture, in a 128 × 128 box. */
export function getWordDrawing(key: string): string {
  const source = WORD_SOURCES.find((candidate) => candidate.key === key);
  if (!source) throw new Error(`Unknown word picture key: ${key}`);
  return source.svg.replace(/^<svg[^>]*>|<\/svg>$/g, '');
}
