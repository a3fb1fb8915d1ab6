import { PICTURE_KEYS, type PictureKey } from '@/data/pictureKeys.generated';
import type { PicturedWord, Word, WordGroup } from '@/types/word';
import { BOOK_WORD_GROUPS } from './bookWords';
import { NOUN_GROUPS } from './nouns';
import { getEntryText, parseWordEntry } from './parseWordEntry';
import { SENTENCE_WORD_GROUPS } from './sentenceWords';

export { getDecodableUnitOrder } from './decodability';
export { hasRegularFinalSound, splitGraphemes } from './phonology';

interface IndexRecord {
  entry: string;
  group: WordGroup;
  cachedWord?: Word;
}

let cachedIndex: Map<string, IndexRecord> | undefined;

function buildIndex(): Map<string, IndexRecord> {
  const index = new Map<string, IndexRecord>();
  for (const group of [...NOUN_GROUPS, ...SENTENCE_WORD_GROUPS, ...BOOK_WORD_GROUPS]) {
    for (const entry of group.entries.split(/,\s*/)) {
      const key = getEntryText(entry).toLowerCase();
      if (index.has(key)) throw new Error(`Duplicate word entry: "${entry}"`);
      index.set(key, { entry, group });
    }
  }
  return index;
}

function getIndex(): Map<string, IndexRecord> {
  return (cachedIndex ??= buildIndex());
}

function isPictureKey(key: string): key is PictureKey {
  return (PICTURE_KEYS as readonly string[]).includes(key);
}

function createWord({ entry, group: { category, classifier } }: IndexRecord): Word {
  const parsedEntry = parseWordEntry(entry);
  const key = parsedEntry.text.toLowerCase().replace(/[ -]/g, '_');
  return { ...parsedEntry, category, classifier, pictureKey: isPictureKey(key) ? key : undefined };
}

function resolveWord(record: IndexRecord): Word {
  return (record.cachedWord ??= createWord(record));
}

/** Ignores the case of `text`, so the first word of a sentence is found too. */
export function findWord(text: string): Word | undefined {
  const record = getIndex().get(text.toLowerCase());
  return record && resolveWord(record);
}

export function getWord(text: string): Word {
  const word = findWord(text);
  if (!word) throw new Error(`Unknown word text: "${text}"`);
  return word;
}

export function getAllWords(): Word[] {
  return Array.from(getIndex().values(), resolveWord);
}

export function hasPicture(word: Word): word is PicturedWord {
  return word.pictureKey !== undefined;
}

/** Whether a child who sees the picture alone is expected to say `word`. */
export function hasUnambiguousPicture(word: Word): word is PicturedWord {
  return hasPicture(word) && word.competingName === undefined && !word.isUnfamiliar;
}

export function getPicturedWord(text: string): PicturedWord {
  const word = getWord(text);
  if (!hasPicture(word)) throw new Error(`Word "${text}" has no pictureKey`);
  return word;
}
