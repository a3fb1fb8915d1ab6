import { FEELINGS, type Feeling } from '@/data/feelings/feelings';
import { getStoriesOfChild } from '@/data/feelings/stories';
import {
  applyFeeling,
  composeFeelingFace,
  composePage,
  maskFace,
} from '@/data/feelings/storyPictures';
import type { FeelingStory, StoryPage } from '@/data/feelings/types';
import { createUnkindResponses } from '@/data/feelings/unkindResponses';
import type { ChildId } from '@/data/scenes/cast';
import { getWord } from '@/data/words';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card, Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import { getElement } from '@/utils/array';
import { createNamedCard } from '../common/cards';
import { composeSpeech, createSlide } from '../common/speech';

export function createFaceCard(childId: ChildId, feeling: Feeling): Card {
  return createNamedCard(feeling, composeFeelingFace(childId, feeling));
}

function getChildName(childId: ChildId): string {
  return getWord(childId).text;
}

/** "Sari merasa sedih." */
function createFeelingSpeech({ childId, feeling }: FeelingStory): Utterance {
  return composeSpeech(`${getChildName(childId)} merasa`, feeling);
}

function createPageSlide(story: FeelingStory, page: StoryPage): Slide {
  return createSlide(composePage(story, page), page.text);
}

function createStorySlides(story: FeelingStory): Slide[] {
  return [story.opening, story.event, story.reaction].map((page) => createPageSlide(story, page));
}

/** The whole story, then a choice between two faces. */
export function createNamingItem(story: FeelingStory): ChoiceItem {
  const { childId, feeling, distractorFeelings } = story;
  return {
    slides: createStorySlides(story),
    prompt: composeSpeech(`Bagaimana perasaan ${getChildName(childId)} sekarang?`),
    explanation: composeSpeech(createFeelingSpeech(story), FEELINGS[feeling].reassurance),
    stimulus: composePage(story, story.reaction),
    speaksOptions: true,
    answer: createFaceCard(childId, feeling),
    distractors: [createFaceCard(childId, distractorFeelings[0])],
  };
}

/** The story stops at its event, with the face masked. The answer reveals the last picture. */
export function createInferenceItem(story: FeelingStory): ChoiceItem {
  const { childId, event, reaction } = story;
  const { stimulus, explanation = [], ...namingItem } = createNamingItem(story);
  const maskedScene = maskFace(composePage(story, event), childId);
  return {
    ...namingItem,
    slides: [createPageSlide(story, story.opening), createSlide(maskedScene, event.text)],
    explanation: composeSpeech(reaction.text, explanation),
    stimulus: maskedScene,
    solvedStimulus: stimulus,
    distractors: story.distractorFeelings.map((feeling) => createFaceCard(childId, feeling)),
  };
}

/** Every option has the same face, so only what happens in it identifies the cause. */
export function createCauseItem(story: FeelingStory): ChoiceItem {
  const { childId, feeling, distractorFeelings } = story;
  const createCauseCard = (sourceStory: FeelingStory, page: StoryPage): Card => ({
    value: page.text,
    visual: applyFeeling(composePage(sourceStory, page), childId, feeling),
    speech: composeSpeech('karena', page.text),
  });
  const contrastStory = getElement(
    getStoriesOfChild(childId).filter((other) => distractorFeelings.includes(other.feeling)),
    0,
  );
  const answer = createCauseCard(story, story.event);
  return {
    slides: createStorySlides(story),
    prompt: composeSpeech('mengapa', createFeelingSpeech(story)),
    explanation: composeSpeech(createFeelingSpeech(story), answer.speech),
    speaksOptions: true,
    answer,
    distractors: [
      createCauseCard(story, story.opening),
      createCauseCard(contrastStory, contrastStory.event),
    ],
  };
}

export function createResponseItem(story: FeelingStory): ChoiceItem {
  const { childId, friendId, feeling, response } = story;
  const [actorId, targetId] = feeling === 'marah' ? [childId, friendId] : [friendId, childId];
  const unkindResponses = createUnkindResponses(actorId, targetId);
  const createResponseCard = (page: StoryPage): Card => ({
    value: page.text,
    ...createPageSlide(story, page),
  });
  return {
    slides: createStorySlides(story),
    prompt: composeSpeech(
      createFeelingSpeech(story),
      `Apa yang sebaiknya dilakukan ${getChildName(actorId)}?`,
    ),
    explanation: composeSpeech(response.text, FEELINGS[feeling].reassurance),
    speaksOptions: true,
    answer: createResponseCard(response),
    distractors: story.unkindResponseIds.map((id) => createResponseCard(unkindResponses[id])),
  };
}
