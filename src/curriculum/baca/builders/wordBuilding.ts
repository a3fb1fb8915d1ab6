import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { RowDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { getWordPicture } from '../../common/cards';
import { createRow } from '../../common/visuals';
import { canContrastSpellings, pickContrastingValues } from './contrast';
import { addFixedCaption, createCaptionedPicture } from './printVisuals';
import {
  createPartCard,
  createPictureFeedback,
  createWordBlend,
  getPartCards,
  type PartKind,
} from './wordParts';

/** Four tiles fit on one row of the tray. */
const PREFERRED_TILE_COUNT = 4;

export function createWordBuildingItem(
  word: string,
  partKind: PartKind,
  distractors: readonly Card[],
): RowDragItem {
  const parts = getPartCards(word, partKind);
  return {
    variant: 'row',
    prompt: [createLineClip('Susun kata'), createWordClip(word)],
    stimulus: getWordPicture(word),
    ...createPictureFeedback(word, createWordBlend(word, partKind)),
    tiles: [...parts, ...distractors],
    cells: parts.map(() => null),
    solutions: [parts.map(({ value }) => value)],
  };
}

function createRowActivity(firstWord: string, items: readonly RowDragItem[]): ActivityContent {
  const thumbnail = addFixedCaption(
    getWordPicture(firstWord),
    createRow(...getElement(items, 0).cells),
  );
  return { type: 'drag', thumbnail, items };
}

/** The spare tiles of each word come from the other `words`. */
export function buildWordBuilding(
  words: readonly string[],
  partKind: PartKind,
  random: Random,
): ActivityContent {
  const allParts = words.flatMap((word) => getPartCards(word, partKind));
  const canContrast = (first: Card, second: Card) =>
    canContrastSpellings(first.value, second.value);
  const items = words.map((word) => {
    const parts = getPartCards(word, partKind);
    const distractorCount = Math.max(0, PREFERRED_TILE_COUNT - parts.length);
    const distractors = pickContrastingValues(
      allParts,
      parts,
      distractorCount,
      canContrast,
      random,
    );
    return createWordBuildingItem(word, partKind, distractors);
  });
  return createRowActivity(getElement(words, 0), items);
}

function createCompletionItem(
  word: string,
  partKind: PartKind,
  gapIndex: number,
  distractorSpellings: readonly string[],
): RowDragItem {
  const parts = getPartCards(word, partKind);
  const answer = getElement(parts, gapIndex);
  return {
    variant: 'row',
    topic: answer.value,
    prompt: [createLineClip('Lengkapi kata'), createWordClip(word)],
    stimulus: getWordPicture(word),
    ...createPictureFeedback(word, createWordBlend(word, partKind)),
    tiles: [answer, ...distractorSpellings.map((spelling) => createPartCard(spelling, partKind))],
    cells: parts.map(({ visual }, index) => (index === gapIndex ? null : visual)),
    solutions: [[answer.value]],
  };
}

/** `tilesByWord` holds space-separated spellings: the missing part, then the distractors. */
export function buildWordCompletion(
  partKind: PartKind,
  tilesByWord: Readonly<Record<string, string>>,
): ActivityContent {
  const items = Object.entries(tilesByWord).map(([word, tiles]) => {
    const spellings = tiles.split(' ');
    const missingValue = createPartCard(getElement(spellings, 0), partKind).value;
    const gapIndex = getPartCards(word, partKind).findIndex(({ value }) => value === missingValue);
    return createCompletionItem(word, partKind, gapIndex, spellings.slice(1));
  });
  return createRowActivity(getElement(Object.keys(tilesByWord), 0), items);
}

/** One letter turns a word, and its picture, into another. */
export function buildLetterSubstitution(
  entries: readonly (readonly [sourceWord: string, targetWord: string, distractor: string])[],
): ActivityContent {
  const [firstSource, firstTarget] = getElement(entries, 0);
  return {
    type: 'drag',
    thumbnail: createRow(getWordPicture(firstSource), getWordPicture(firstTarget)),
    items: entries.map(([sourceWord, targetWord, distractor]) => {
      const gapIndex = [...sourceWord].findIndex((letter, index) => letter !== targetWord[index]);
      const distractors = [sourceWord.charAt(gapIndex), distractor];
      return {
        ...createCompletionItem(targetWord, 'sound', gapIndex, distractors),
        prompt: [
          createLineClip('Ganti satu huruf. Ubah'),
          createWordClip(sourceWord),
          createLineClip('menjadi'),
          createWordClip(targetWord),
        ],
        stimulus: createCaptionedPicture(sourceWord, [gapIndex, gapIndex + 1]),
      };
    }),
  };
}
