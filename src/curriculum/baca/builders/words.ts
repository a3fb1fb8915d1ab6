import { createLineClip, createSyllableClip, createWordClip } from '@/data/narration/clips';
import { getWord } from '@/data/words';
import type { ActivityContent } from '@/types/activity';
import type { RowDragItem } from '@/types/items/drag';
import { getElement } from '@/utils/array';
import { createPictureCard, createPrintedWordCard, getWordPicture } from '../../shared/cards';
import { createText } from '../../shared/visuals';
import { createSyllableCard } from './syllables';

export function createWordBuildingItem(
  text: string,
  distractorSpellings: readonly string[],
): RowDragItem {
  const { syllables, syllableSpellings } = getWord(text);
  return {
    variant: 'row',
    prompt: [createLineClip('Susun kata'), createWordClip(text)],
    explanation: [...syllableSpellings.map(createSyllableClip), createWordClip(text)],
    stimulus: getWordPicture(text),
    tiles: [...syllableSpellings, ...distractorSpellings].map(createSyllableCard),
    cells: syllables.map(() => null),
    solutions: [syllables],
  };
}

export function buildWordPictureMatch(wordSets: readonly (readonly string[])[]): ActivityContent {
  return {
    type: 'match',
    thumbnail: createText(getElement(wordSets.flat(), 0)),
    items: wordSets.map((words) => ({
      prompt: [createLineClip('Baca katanya. Tarik garis ke gambar yang cocok.')],
      pairs: words.map((word) => ({
        left: createPrintedWordCard(word),
        right: { ...createPictureCard(word), isSilent: true },
      })),
    })),
  };
}
