import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { createNamedCard, createPictureCard } from '../../common/cards';
import {
  createComposition,
  createLayer,
  createPicture,
  createRow,
  createText,
} from '../../common/visuals';
import { SENTENCE_SCENES, type Sentence } from '../texts/sentences';
import { mapContrastSets } from './contrast';
import { addFixedCaption, createTextStrip } from './printVisuals';
import { createIllustratedText, createSquareScene } from './sentenceVisuals';

/** In a set, each sentence is true of its own scene only. */
export type SentenceSets = readonly (readonly Sentence[])[];

export function getSentenceScene(sentence: Sentence): Visual {
  return createSquareScene(SENTENCE_SCENES[sentence]);
}

export function createSentenceCard(sentence: string, visual: Visual = createText(sentence)): Card {
  return { value: sentence, visual, speech: [createLineClip(sentence)], isSilent: true };
}

/** `explanation` follows the sentence. */
export function createSentenceSlide(sentence: Sentence, explanation?: string): Slide {
  return {
    visual: createComposition(100, 128, [
      createLayer(getSentenceScene(sentence), [0, 0, 100, 100]),
      createLayer(createText(sentence), [0, 104, 100, 22]),
    ]),
    speech: (explanation ? [sentence, explanation] : [sentence]).map(createLineClip),
  };
}

export function buildSentenceToSceneChoice(sentenceSets: SentenceSets): ActivityContent {
  const createSceneCard = (sentence: Sentence) =>
    createSentenceCard(sentence, getSentenceScene(sentence));
  const items = mapContrastSets(sentenceSets, (sentence, distractors) => ({
    prompt: [createLineClip('Baca kalimatnya. Mana gambarnya?')],
    stimulus: createTextStrip(sentence),
    answer: createSceneCard(sentence),
    distractors: distractors.map(createSceneCard),
  }));
  return { type: 'choice', thumbnail: getElement(items, 0).answer.visual, items };
}

export function buildSceneToSentenceChoice(sentenceSets: SentenceSets): ActivityContent {
  const items = mapContrastSets(sentenceSets, (sentence, distractors) => ({
    prompt: [createLineClip('Lihat gambarnya. Mana kalimat yang cocok?')],
    stimulus: getSentenceScene(sentence),
    answer: createSentenceCard(sentence),
    distractors: distractors.map((distractor) => createSentenceCard(distractor)),
  }));
  return { type: 'choice', thumbnail: getElement(items, items.length - 1).stimulus, items };
}

/** Each scene appears once with its own sentence and once with another from its set. */
export function buildSentenceVerification(sentenceSets: SentenceSets): ActivityContent {
  const thumbsUp = createPicture('baca_thumbs_up');
  const thumbsDown = createPicture('baca_thumbs_down');
  const yesCard = createNamedCard('ya', addFixedCaption(thumbsUp, createText('ya')));
  const noCard = createNamedCard('tidak', addFixedCaption(thumbsDown, createText('tidak')));
  return {
    type: 'choice',
    thumbnail: createRow(thumbsUp, thumbsDown),
    items: mapContrastSets(sentenceSets, (sentence, distractors) =>
      [sentence, getElement(distractors, 0)].map((printedSentence) => {
        const [answer, distractor] =
          printedSentence === sentence ? [yesCard, noCard] : [noCard, yesCard];
        return {
          topic: sentence,
          prompt: [createLineClip('Baca kalimatnya. Apakah cocok dengan gambarnya?')],
          explanation: [...answer.speech, createLineClip(sentence)],
          stimulus: createIllustratedText(SENTENCE_SCENES[sentence], printedSentence),
          solvedStimulus: createIllustratedText(SENTENCE_SCENES[sentence], sentence),
          answer,
          distractors: [distractor],
        };
      }),
    ).flat(),
  };
}

/** `optionsByRiddle` holds pictured words, the answer first. */
export function buildRiddleChoice(
  optionsByRiddle: Readonly<Record<string, readonly [string, ...string[]]>>,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createText('?'),
    items: Object.entries(optionsByRiddle).map(([riddle, [answer, ...distractors]]) => ({
      prompt: [createLineClip('Baca teka-tekinya. Mana jawabannya?')],
      explanation: [createLineClip(riddle), createWordClip(answer)],
      stimulus: createText(riddle),
      answer: createPictureCard(answer),
      distractors: distractors.map(createPictureCard),
    })),
  };
}
