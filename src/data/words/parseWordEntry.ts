import type { Word } from '@/types/word';
import { splitGraphemes, transcribeGraphemes } from './phonology';

const ENTRY_PATTERN = /^([A-ZÉa-zé ~-]+)(?:=([a-zé-]+))?(\+)?(\*)?(#)?(?:(\?)|\/([a-z -]+))?$/;

function removeDiacritics(spelling: string): string {
  return spelling.replace(/é/g, 'e').replace(/É/g, 'E');
}

/** The printed form of `entry`, without the cost of a full parse. */
export function getEntryText(entry: string): string {
  return removeDiacritics(entry.replace(/-|[=+*#?/].*/g, '')).replace('~', '-');
}

/**
 * In an entry, `-` separates spoken syllables, `~` is a printed hyphen, "é" is /e/ and "e" is /ə/.
 * Optional marks follow, in this order:
 *
 * - `=ba-jai`: the pronunciation of an irregular spelling
 * - `+`: affixed
 * - `*`: dictionaries hyphenate it differently
 * - `#`: the picture shows several objects
 * - `?` for an unfamiliar picture, or `/kodok` for the picture's competing name
 */
export function parseWordEntry(
  entry: string,
): Omit<Word, 'category' | 'classifier' | 'pictureKey'> {
  const [
    ,
    spelling,
    respelling,
    affixMark,
    hyphenationMark,
    pluralMark,
    unfamiliarMark,
    competingName,
  ] = ENTRY_PATTERN.exec(entry) ?? [];
  if (spelling === undefined) throw new Error(`Malformed word entry: "${entry}"`);

  const syllables = removeDiacritics(spelling).split(/[ ~-]/);
  const spokenParts = (respelling ?? spelling)
    .toLowerCase()
    .split(/[ ~]/)
    .map((part) => part.split('-'));
  const soundsByPart = spokenParts.map((part) => part.flatMap(splitGraphemes));
  return {
    text: getEntryText(entry),
    syllables,
    syllableSpellings: spokenParts.flat(),
    graphemes: syllables.flatMap(splitGraphemes),
    phonemes: soundsByPart.flatMap(transcribeGraphemes),
    soundSpellings: soundsByPart.flat(),
    competingName,
    hasPluralPicture: pluralMark !== undefined,
    isUnfamiliar: unfamiliarMark !== undefined,
    hasDifferentHyphenation: hyphenationMark !== undefined,
    hasIrregularSpelling: respelling !== undefined,
    isAffixed: affixMark !== undefined,
  };
}
