import { buildQuestions } from '@/books/bookUnits';
import { getAllActivities, getAllUnits } from '@/curriculum/catalog';
import { getAllBooks } from '@/data/books';
import { composeScene } from '@/data/scenes/composeScene';
import { listNestedObjects } from '../listNestedObjects';
import { readAppSource } from '../readAppSource';

/** The values of the content's `pictureKey`, `backgroundKey` and similar properties. */
function listContentKeys(): unknown[] {
  const books = getAllBooks();
  const scenes = books.flatMap(({ cover, pages }) => [cover, ...pages]).map(composeScene);
  return listNestedObjects([getAllUnits(), getAllActivities(), books.map(buildQuestions), scenes])
    .flatMap((object) => Object.entries(object))
    .filter(([propertyName]) => propertyName.endsWith('Key'))
    .map(([, value]) => value);
}

/**
 * The `pictureKeys` that the content shows or that `sourceCode` names. Code names a key in a string
 * literal, or every key with a prefix in a template literal such as `sticker_${stickerId}`.
 */
export function filterUsedKeys(
  pictureKeys: readonly string[],
  sourceCode = readAppSource(),
): string[] {
  const literals = sourceCode.match(/(?<=['"])\w+(?=['"])/g) ?? [];
  const prefixes = sourceCode.match(/(?<=`)\w+_(?=\$\{)/g) ?? [];
  const namedKeys = new Set([...listContentKeys(), ...literals]);
  return pictureKeys.filter(
    (key) => namedKeys.has(key) || prefixes.some((prefix) => key.startsWith(prefix)),
  );
}
