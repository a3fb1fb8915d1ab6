import { createLineClip, createNumberClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { createNumberCard, createPrintedWordCard } from '../../common/cards';
import { createRow, createText } from '../../common/visuals';
import { SENTENCE_SCENES, type Sentence } from '../texts/sentences';
import { mapContrastSets } from './contrast';
import { addFixedCaption } from './printVisuals';
import { createSentenceCard, getSentenceScene, type SentenceSets } from './sentenceReading';
import { createIllustratedText } from './sentenceVisuals';

const WORD_COUNT_OPTIONS = [2, 3, 4, 5];

/** The capital and the period are on the tiles, so only the words around "dan" can swap. */
function getValidOrders(words: readonly string[]): (readonly string[])[] {
  const index = words.indexOf('dan');
  if (index < 0) return [words];
  const swappedWords = words.slice(index - 1, index + 2).reverse();
  return [words, [...words.slice(0, index - 1), ...swappedWords, ...words.slice(index + 2)]];
}

/** With `source` `scene`, the sentence is not spoken until the child has built it. */
export function buildSentenceBuilding(
  source: 'dictation' | 'scene',
  sentences: readonly Sentence[],
): ActivityContent {
  const items = sentences.map((sentence) => {
    const words = sentence.split(' ');
    const lines =
      source === 'dictation'
        ? ['Susun kalimat ini.', sentence]
        : ['Lihat gambarnya. Susun kata-katanya menjadi kalimat.'];
    return {
      variant: 'row' as const,
      prompt: lines.map(createLineClip),
      explanation: [createLineClip(sentence)],
      stimulus: getSentenceScene(sentence),
      tiles: words.map(createPrintedWordCard),
      cells: words.map(() => null),
      solutions: getValidOrders(words),
    };
  });
  const { stimulus, cells } = getElement(items, 0);
  return { type: 'drag', thumbnail: addFixedCaption(stimulus, createRow(...cells)), items };
}

/** The gap is the last word in which a sentence differs from all others of its set. */
export function buildSentenceCompletion(sentenceSets: SentenceSets): ActivityContent {
  const items = mapContrastSets(sentenceSets, (sentence, distractors) => {
    const words = sentence.split(' ');
    const getOtherWords = (index: number) =>
      distractors.map((other) => getElement(other.split(' '), index));
    const gapIndex = words
      .map((word, index) => getOtherWords(index).includes(word))
      .lastIndexOf(false);
    const answer = getElement(words, gapIndex);
    return {
      variant: 'row' as const,
      prompt: [createLineClip('Lihat gambarnya. Lengkapi kalimatnya.')],
      explanation: [createLineClip(sentence)],
      stimulus: getSentenceScene(sentence),
      tiles: [answer, ...getOtherWords(gapIndex)].map(createPrintedWordCard),
      cells: words.map((word, index) => (index === gapIndex ? null : createText(word))),
      solutions: [[answer]],
    };
  });
  const { stimulus } = getElement(items, 2);
  return { type: 'drag', thumbnail: addFixedCaption(stimulus, createRow(null)), items };
}

export function buildWordCountChoice(sentences: readonly Sentence[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: addFixedCaption(getSentenceScene(getElement(sentences, 0)), createText('1 2 3')),
    items: sentences.map((sentence) => {
      const words = sentence.split(' ');
      return {
        topic: String(words.length),
        prompt: [createLineClip('Baca kalimatnya. Ada berapa kata?')],
        explanation: [
          ...words.map(createWordClip),
          createNumberClip(words.length),
          createWordClip('kata'),
        ],
        stimulus: createIllustratedText(SENTENCE_SCENES[sentence], sentence),
        answer: createNumberCard(words.length),
        distractors: WORD_COUNT_OPTIONS.filter((count) => count !== words.length).map((count) =>
          createNumberCard(count),
        ),
      };
    }),
  };
}

function createDescribedCard(text: string, description: string): Card {
  return { ...createSentenceCard(text), speech: [createLineClip(description)] };
}

export function buildPunctuationChoice(sentences: readonly Sentence[]): ActivityContent {
  const period = createDescribedCard('.', 'Titik.');
  const questionMark = createDescribedCard('?', 'Tanda tanya.');
  return {
    type: 'choice',
    thumbnail: createText('. ?'),
    items: sentences.map((sentence) => {
      const [answer, distractor] = sentence.endsWith('?')
        ? [questionMark, period]
        : [period, questionMark];
      return {
        prompt: [sentence, 'Pakai titik atau tanda tanya?'].map(createLineClip),
        stimulus: createIllustratedText(SENTENCE_SCENES[sentence], sentence.slice(0, -1)),
        solvedStimulus: createIllustratedText(SENTENCE_SCENES[sentence], sentence),
        answer,
        distractors: [distractor],
      };
    }),
  };
}

/** A wrong option says what it lacks. */
export function buildSentenceFormChoice(sentences: readonly Sentence[]): ActivityContent {
  return {
    type: 'choice',
    thumbnail: { ...createText(getElement(sentences, 0)), highlightRange: [0, 1] },
    items: sentences.map((sentence) => ({
      prompt: [createLineClip('Mana kalimat yang ditulis dengan benar?')],
      stimulus: getSentenceScene(sentence),
      answer: createSentenceCard(sentence),
      distractors: [
        createDescribedCard(
          sentence.charAt(0).toLowerCase() + sentence.slice(1),
          'Huruf pertamanya belum kapital.',
        ),
        createDescribedCard(sentence.slice(0, -1), 'Titiknya belum ada.'),
      ],
    })),
  };
}
