import { createLineClip, createSyllableClip, createWordClip } from '@/data/narration/clips';
import { spellNumber } from '@/data/numberWords';
import { getWord } from '@/data/words';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import type { Clip } from '@/types/narration';
import { getElement } from '@/utils/array';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { createPicture } from '../../common/visuals';

const CLAP = createPicture('clapping_hands');
const MAX_CLAP_COUNT = 4;

function getSyllableClips(word: string): Clip[] {
  return getWord(word).syllableSpellings.map(createSyllableClip);
}

function createClapCard(count: number): Card {
  return {
    value: `${count}-claps`,
    visual: { kind: 'group', member: CLAP, count, capacity: MAX_CLAP_COUNT },
    speech: [createLineClip(`${spellNumber(count)} tepukan`)],
  };
}

function createWordClapCard(word: string): Card {
  return createClapCard(getWord(word).syllables.length);
}

export function buildSyllableClapping(words: readonly string[]): ActivityContent {
  return {
    type: 'count',
    thumbnail: getWordPicture(getElement(words, 0)),
    items: words.map((word) => {
      const tapClips = getSyllableClips(word);
      return {
        topic: String(tapClips.length),
        prompt: [
          createWordClip(word),
          createLineClip('Ayo tepuk! Sentuh tangannya satu per satu.'),
        ],
        explanation: [createWordClip(word), ...createWordClapCard(word).speech],
        stimulus: getWordPicture(word),
        groups: [{ member: CLAP, count: tapClips.length }],
        arrangement: 'rows',
        tapClips,
      };
    }),
  };
}

export function buildClapCountChoice(words: readonly string[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createClapCard(3).visual,
    items: words.map((word) => {
      const answer = createWordClapCard(word);
      return {
        topic: answer.value,
        prompt: [createLineClip('Tepuk tanganmu. Ada berapa tepukan?'), createWordClip(word)],
        explanation: [...getSyllableClips(word), ...answer.speech],
        stimulus: getWordPicture(word),
        answer,
        distractors: [1, 2, 3].map(createClapCard).filter(({ value }) => value !== answer.value),
      };
    }),
  };
}

/** Each of `wordSets` holds words of exactly two different lengths. */
export function buildClapSorting(wordSets: readonly (readonly string[])[]): ActivityContent {
  return {
    type: 'drag',
    thumbnail: createPicture('keranjang'),
    items: wordSets.map((words) => ({
      variant: 'groups',
      prompt: [
        createLineClip('Sebut nama gambarnya sambil bertepuk. Geser ke tepukan yang cocok.'),
      ],
      tiles: words.map((word) => ({ ...createPictureCard(word), speech: getSyllableClips(word) })),
      groups: [...new Set(words.map((word) => getWord(word).syllables.length))].map((count) => ({
        label: createClapCard(count),
        expectedValues: words.filter((word) => getWord(word).syllables.length === count),
      })),
    })),
  };
}
