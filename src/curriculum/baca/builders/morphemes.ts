import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createPrintedWordCard, getWordPicture } from '../../common/cards';
import { createRow, createText } from '../../common/visuals';
import { mapContrastSets, pickContrastingValues } from './contrast';
import { addFixedCaption, createBlend } from './printVisuals';
import { createPictureFeedback, getPartCards, getPartSpeech } from './wordParts';

function createHalfCard(word: string): Card {
  const value = getElement(word.split('-'), 0);
  const speech = getPartSpeech(word, 'syllable');
  return {
    value,
    visual: createText(value),
    speech: speech.slice(0, speech.length / 2),
    isSilent: true,
  };
}

/** The halves of "kupu-kupu", or the one-syllable prefix and the unchanged root of "berlari". */
function getMorphemeCards(word: string): [Card, Card] {
  if (word.includes('-')) return [createHalfCard(word), createHalfCard(word)];
  const prefix = getElement(getPartCards(word, 'syllable'), 0);
  return [prefix, createPrintedWordCard(word.slice(prefix.value.length))];
}

function createMorphemeBlend(word: string): Slide {
  const [first, second] = getMorphemeCards(word);
  return {
    visual: createBlend([word.slice(0, -second.value.length), second.value]),
    speech: [...first.speech, ...second.speech, createWordClip(word)],
  };
}

/** `explanation` follows the blend. */
export function createMorphemeSlide(word: string, explanation?: string): Slide {
  const { visual, speech } = createMorphemeBlend(word);
  return {
    visual: addFixedCaption(getWordPicture(word), visual),
    speech: explanation ? [...speech, createLineClip(explanation)] : speech,
  };
}

/** Each gap gets one spare tile from the same position of another word. */
export function buildMorphemeBuilding(words: readonly string[], random: Random): ActivityContent {
  const canContrast = (first: Card, second: Card) => first.value !== second.value;
  const cardPairs = words.map(getMorphemeCards);
  return {
    type: 'drag',
    thumbnail: addFixedCaption(getWordPicture(getElement(words, 0)), createRow(null, null)),
    items: words.map((word, wordIndex) => {
      const parts = getElement(cardPairs, wordIndex);
      const tiles = [...parts];
      for (const partIndex of parts.keys()) {
        const candidates = cardPairs.map((cards) => getElement(cards, partIndex));
        tiles.push(...pickContrastingValues(candidates, tiles, 1, canContrast, random));
      }
      return {
        variant: 'row',
        prompt: [createLineClip('Susun kata'), createWordClip(word)],
        stimulus: getWordPicture(word),
        ...createPictureFeedback(word, createMorphemeBlend(word)),
        tiles,
        cells: word.includes('-') ? [null, createText('-'), null] : [null, null],
        solutions: [parts.map(({ value }) => value)],
      };
    }),
  };
}

function createRootSlide(word: string): Slide {
  const [prefix, root] = getMorphemeCards(word);
  return {
    visual: { ...createText(word), highlightRange: [prefix.value.length, word.length] },
    speech: [createWordClip(word), createLineClip('Kata dasarnya'), ...root.speech],
  };
}

export function buildRootChoice(wordSets: readonly (readonly string[])[]): ActivityContent {
  const slides = wordSets.map((words) => createRootSlide(getElement(words, 0)));
  return {
    type: 'choice',
    thumbnail: getElement(slides, 0).visual,
    introduction: slides,
    items: mapContrastSets(wordSets, (word, distractors) => {
      const { visual, speech } = createRootSlide(word);
      return {
        prompt: [createLineClip('Baca katanya. Mana kata dasarnya?')],
        explanation: speech,
        stimulus: createText(word),
        solvedStimulus: visual,
        answer: getMorphemeCards(word)[1],
        distractors: distractors.map((distractor) => getMorphemeCards(distractor)[1]),
      };
    }),
  };
}
