import { createLineClip, createNumberClip, createWordClip } from '@/data/narration/clips';
import { spellNumber } from '@/data/numberWords';
import { getWord } from '@/data/words';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import {
  createNamedCard,
  createPictureCard,
  createPrintedWordCard,
  createQuantityCard,
  getWordPicture,
  markCardSilent,
} from '../../common/cards';
import { createWindows } from '../../common/sampling';
import { createRow, createText } from '../../common/visuals';
import { mapContrastSets } from './contrast';
import { addFixedCaption, createCaptionedPicture, createTextStrip } from './printVisuals';
import { LISTENING_PICTURE } from './syllables';
import { createWordBlend, getPartSpeech, type PartKind } from './wordParts';

type WordSets = readonly (readonly string[])[];

const WORD_STRIP_HEIGHT = 28;
const MAX_PHRASE_COUNT = 4;

const CATEGORY_LABELS = {
  animal: { name: 'hewan', exampleWords: ['kucing', 'sapi'] },
  fruit: { name: 'buah', exampleWords: ['pisang', 'anggur'] },
};

function createSilentPictureCard(word: string): Card {
  return markCardSilent(createPictureCard(word));
}

export function buildWordPictureMatch(wordSets: WordSets): ActivityContent {
  return {
    type: 'match',
    thumbnail: createText(getElement(wordSets.flat(), 0)),
    items: wordSets.map((words) => ({
      prompt: [createLineClip('Baca katanya. Tarik garis ke gambar yang cocok.')],
      pairs: words.map((word) => ({
        left: createPrintedWordCard(word),
        right: createSilentPictureCard(word),
      })),
    })),
  };
}

/** Read one word and tap its picture. */
export function buildWordToPictureChoice(wordSets: WordSets): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createCaptionedPicture(getElement(wordSets.flat(), 0)),
    items: mapContrastSets(wordSets, (word, distractors) => ({
      prompt: [createLineClip('Baca katanya. Mana gambarnya?')],
      stimulus: createTextStrip(word, WORD_STRIP_HEIGHT),
      answer: createSilentPictureCard(word),
      distractors: distractors.map(createSilentPictureCard),
    })),
  };
}

/** See a picture and find its name among similar words. A word without a picture only distracts. */
export function buildPictureToWordChoice(wordSets: WordSets): ActivityContent {
  const items = mapContrastSets(wordSets, (word, distractors) => ({ word, distractors }))
    .filter(({ word }) => getWord(word).pictureKey)
    .map(({ word, distractors }) => ({
      prompt: [createLineClip('Lihat gambarnya. Mana tulisan yang cocok?')],
      stimulus: getWordPicture(word),
      answer: createPrintedWordCard(word),
      distractors: distractors.map(createPrintedWordCard),
    }));
  return { type: 'choice', thumbnail: getElement(items, 0).stimulus, items };
}

/** Hear a word and find it among similar ones; this reaches words that have no picture. */
export function buildSpokenWordChoice(wordSets: WordSets): ActivityContent {
  return {
    type: 'choice',
    thumbnail: addFixedCaption(LISTENING_PICTURE, createText(getElement(wordSets.flat(), 0))),
    items: mapContrastSets(wordSets, (word, distractors) => ({
      prompt: [createLineClip('Sentuh kata'), createWordClip(word)],
      stimulus: LISTENING_PICTURE,
      answer: createPrintedWordCard(word),
      distractors: distractors.map(createPrintedWordCard),
    })),
  };
}

/** Reading for meaning. In `words`, animals and fruits alternate. */
export function buildWordMeaningSorting(words: readonly string[]): ActivityContent {
  return {
    type: 'drag',
    thumbnail: createRow(getWordPicture('kucing'), getWordPicture('pisang')),
    items: createWindows(words, 4).map((windowWords) => ({
      variant: 'groups',
      prompt: [createLineClip('Baca katanya. Hewan atau buah? Geser ke kelompoknya.')],
      tiles: windowWords.map(createPrintedWordCard),
      groups: Object.entries(CATEGORY_LABELS).map(([category, { name, exampleWords }]) => ({
        label: createNamedCard(name, createRow(...exampleWords.map(getWordPicture))),
        expectedValues: windowWords.filter((word) => getWord(word).category === category),
      })),
    })),
  };
}

/** The options cross two nouns with two numbers, so the child must read both words. */
export function buildPhraseChoice(nouns: readonly string[]): ActivityContent {
  const createGroupCard = (count: number, noun: string): Card => ({
    ...createQuantityCard(getWordPicture(noun), count, MAX_PHRASE_COUNT),
    value: `${spellNumber(count)} ${noun}`,
    speech: [createNumberClip(count), createWordClip(noun)],
  });
  const items = createWindows(nouns, 2).map((nounPair, index) => {
    const counts = [index, index + 1].map(
      (offset) => MAX_PHRASE_COUNT - (offset % MAX_PHRASE_COUNT),
    );
    const cards = nounPair.flatMap((noun) => counts.map((count) => createGroupCard(count, noun)));
    const answer = getElement(cards, 0);
    return {
      prompt: [createLineClip('Baca, lalu hitung. Mana gambarnya?')],
      stimulus: createTextStrip(answer.value),
      answer,
      distractors: cards.slice(1),
    };
  });
  return { type: 'choice', thumbnail: getElement(items, 0).answer.visual, items };
}

/** Hear a word in parts, blend them by ear and tap the picture; the print follows. */
export function buildOralBlending(wordSets: WordSets, partKind: PartKind): ActivityContent {
  return {
    type: 'choice',
    thumbnail: LISTENING_PICTURE,
    items: mapContrastSets(wordSets, (word, distractors) => {
      const { visual, speech } = createWordBlend(word, partKind);
      return {
        prompt: [
          createLineClip('Gabungkan bunyinya. Jadi kata apa?'),
          ...getPartSpeech(word, partKind),
        ],
        explanation: speech,
        stimulus: LISTENING_PICTURE,
        solvedStimulus: visual,
        answer: createSilentPictureCard(word),
        distractors: distractors.map(createSilentPictureCard),
      };
    }),
  };
}
