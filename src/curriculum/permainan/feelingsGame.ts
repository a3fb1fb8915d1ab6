import { FEELINGS, type Feeling } from '@/data/feelings/feelings';
import { FEELING_STORIES, getStoriesOfChild, type FeelingStoryId } from '@/data/feelings/stories';
import {
  composeFeelingFace,
  composeFeelingFigure,
  composePage,
} from '@/data/feelings/storyPictures';
import type { FeelingStory } from '@/data/feelings/types';
import { CHILD_IDS } from '@/data/scenes/cast';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import { getCyclicElement, getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createNamedCard } from '../common/cards';
import { buildMatch } from '../common/matching';
import { pickDistractors } from '../common/sampling';
import { composeSpeech, createSlide } from '../common/speech';
import type { ActivityBuilder } from '../unitDefinition';
import {
  createCauseItem,
  createFaceCard,
  createInferenceItem,
  createNamingItem,
  createResponseItem,
} from './feelingItems';
import type { GameDefinition, LevelDefinition } from './gameDefinition';

type StoryItemFactory = (story: FeelingStory) => ChoiceItem;

function buildFaceChoice(feelings: readonly Feeling[], random: Random): ActivityContent {
  return {
    type: 'choice',
    thumbnail: composeFeelingFace('sari', getElement(feelings, 0)),
    introduction: feelings.map((feeling, index) =>
      createSlide(
        composeFeelingFigure(getElement(CHILD_IDS, index), feeling),
        FEELINGS[feeling].description,
      ),
    ),
    items: CHILD_IDS.flatMap((childId) =>
      feelings.map((feeling) => ({
        topic: feeling,
        prompt: composeSpeech('Mana wajah yang', feeling),
        answer: createFaceCard(childId, feeling),
        distractors: pickDistractors(feelings, feeling, 1, random).map((other) =>
          createFaceCard(childId, other),
        ),
      })),
    ),
  };
}

/** The two columns show different children, so only the feeling connects them. */
function buildPoseMatch(random: Random): ActivityContent {
  const getChildId = (index: number) => getCyclicElement(CHILD_IDS, index);
  return buildMatch(
    'Tarik garis ke teman yang perasaannya sama.',
    Object.keys(FEELINGS) as Feeling[],
    random,
    (feeling, itemIndex) => ({
      left: createNamedCard(feeling, composeFeelingFigure(getChildId(itemIndex), feeling)),
      right: createFaceCard(getChildId(itemIndex + 1), feeling),
    }),
  );
}

function buildStoryChoice(
  createItem: StoryItemFactory,
  stories: readonly FeelingStory[],
): ActivityContent {
  const firstStory = getElement(stories, 0);
  return {
    type: 'choice',
    thumbnail: composePage(firstStory, firstStory.opening),
    items: stories.map(createItem),
    itemCount: stories.length,
    skipsExample: true,
  };
}

function createStoryActivity(
  createItem: StoryItemFactory,
  ...storyIds: FeelingStoryId[]
): ActivityBuilder {
  return () =>
    buildStoryChoice(
      createItem,
      storyIds.map((storyId) => FEELING_STORIES[storyId]),
    );
}

function createActivityPerChild(createItem: StoryItemFactory): LevelDefinition['activities'] {
  return Object.fromEntries(
    CHILD_IDS.map((childId) => [
      childId,
      () => buildStoryChoice(createItem, getStoriesOfChild(childId)),
    ]),
  );
}

export const FEELINGS_GAME: GameDefinition = {
  id: 'feelings',
  skillLabels: {
    'feeling-naming': 'Mengenali perasaan dari wajah dan gerak tubuh',
    'feeling-inference': 'Menebak perasaan dari suatu kejadian',
    'feeling-causes': 'Memahami penyebab perasaan',
    'feeling-responses': 'Menenangkan diri dan peduli kepada teman',
  },
  levels: [
    {
      titleId: 'Nama Perasaan',
      homeIdea:
        'Peragakan wajah senang, sedih, atau kaget bergantian di depan cermin, lalu saling menebak.',
      skillIds: ['feeling-naming'],
      thumbnail: composeFeelingFace('sari', 'senang'),
      activities: {
        'first-faces': (random) => buildFaceChoice(['senang', 'sedih', 'marah'], random),
        'first-stories': createStoryActivity(createNamingItem, 'gift', 'iceCream', 'book'),
        'more-faces': (random) => buildFaceChoice(['takut', 'kaget', 'malu'], random),
        'more-stories': createStoryActivity(createNamingItem, 'burst', 'thunder', 'shop'),
        poses: buildPoseMatch,
      },
    },
    {
      titleId: 'Tebak Perasaan',
      homeIdea:
        'Saat bercerita, berhentilah sejenak dan tanyakan, “Bagaimana perasaan tokohnya sekarang?”',
      skillIds: ['feeling-inference'],
      thumbnail: composeFeelingFace('edo', 'kaget'),
      activities: {
        balloon: createStoryActivity(createInferenceItem, 'balloon', 'bicycle', 'rooster'),
        tower: createStoryActivity(createInferenceItem, 'tower', 'flower', 'toyCar'),
        box: createStoryActivity(createInferenceItem, 'box', 'doll', 'spider'),
        swing: createStoryActivity(createInferenceItem, 'swing', 'newClass', 'farewell'),
        mango: createStoryActivity(createInferenceItem, 'mango', 'song', 'thunder'),
      },
    },
    {
      titleId: 'Cari Sebabnya',
      homeIdea: 'Sebelum tidur, bergantian melengkapi kalimat, “Hari ini aku merasa … karena ….”',
      skillIds: ['feeling-causes'],
      thumbnail: composeFeelingFace('lina', 'sedih'),
      activities: createActivityPerChild(createCauseItem),
    },
    {
      titleId: 'Teman yang Peduli',
      homeIdea:
        'Berlatih menenangkan diri: tarik napas seperti mencium bunga, embuskan seperti meniup lilin.',
      skillIds: ['feeling-responses'],
      thumbnail: composeFeelingFace('qila', 'malu'),
      activities: createActivityPerChild(createResponseItem),
    },
  ],
};
