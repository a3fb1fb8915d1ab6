import { STORIES } from '@/data/kelas1/stories';
import { TRIAL_UNIT_SLUG, type StorySlug } from '@/data/kelas1/trial';
import type { PictureKey } from '@/data/pictureKeys.generated';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { createNamedCard, createPictureCard } from '../../common/cards';
import { composeSpeech, createSlide } from '../../common/speech';
import { createPicture } from '../../common/visuals';
import type { ActivityBuilder } from '../../unitDefinition';
import { defineLesson } from '../builders/lesson';
import { createPersonCard, isPersonName } from '../builders/options';
import { createPageOrderItem, createPageSlide } from '../builders/storyPages';

/** Options that must look as they do in the scenes, instead of like their word picture. */
const SCENE_PICTURES: Readonly<Record<string, PictureKey>> = {
  ayam: 'school_rooster',
  dapur: 'scene_kitchen',
  handuk: 'prop_towel',
  kamar: 'scene_bedroom',
  kelas: 'scene_classroom',
  nasi: 'prop_plate_rice',
  pasar: 'scene_market',
  sekolah: 'scene_school_yard',
  taman: 'scene_garden',
  warung: 'scene_warung',
};

function createOptionCard(name: string): Card {
  if (isPersonName(name)) return createPersonCard(name);
  const pictureKey = SCENE_PICTURES[name];
  return pictureKey ? createNamedCard(name, createPicture(pictureKey)) : createPictureCard(name);
}

/** A guided question keeps its page in view; the others are answered from memory. */
function defineQuestions(
  slug: StorySlug,
  thumbnailKey: PictureKey,
  { isGuided = false } = {},
): ActivityBuilder {
  return () => {
    const slides = STORIES[slug].pages.map(createPageSlide);
    return {
      type: 'choice',
      thumbnail: createPicture(thumbnailKey),
      isOrdered: true,
      skipsExample: true,
      introduction: [
        createSlide(
          createPicture('mascot_point'),
          isGuided
            ? 'Dengarkan ceritanya. Setelah itu, jawab pertanyaannya.'
            : 'Dengarkan dan ingat ceritanya, ya.',
        ),
      ],
      items: STORIES[slug].questions.map(
        ({ text, pageIndex, options: [answer, ...distractors] }, index) => {
          const page = getElement(slides, pageIndex);
          const reminderSlides = isGuided ? [page] : [];
          return {
            slides: index === 0 ? slides : reminderSlides,
            prompt: composeSpeech(text),
            explanation: page.speech,
            stimulus: isGuided ? page.visual : createPicture('mascot_think'),
            solvedStimulus: page.visual,
            answer: createOptionCard(answer),
            distractors: distractors.map(createOptionCard),
            speaksOptions: true,
          };
        },
      ),
    };
  };
}

/** Tells each story, then asks for the order of its pictures. */
function defineRetelling(slugs: readonly StorySlug[], thumbnailKey: PictureKey): ActivityBuilder {
  return () => ({
    type: 'sequence',
    thumbnail: createPicture(thumbnailKey),
    isOrdered: true,
    items: slugs.map((slug) => ({
      ...createPageOrderItem(STORIES[slug].pages),
      slides: STORIES[slug].pages.map(createPageSlide),
    })),
  });
}

export const EVERYDAY_STORIES = defineLesson({
  slug: TRIAL_UNIT_SLUG,
  titleId: 'Cerita Sehari-hari',
  tier: 'free',
  skillIds: ['listening-comprehension'],
  thumbnail: createPicture('buku'),
  homeIdea:
    'Sebelum tidur, ceritakan tiga kejadian hari ini. Tanyakan siapa, apa, dan di mana, lalu minta anak menceritakannya kembali secara urut.',
  guided: {
    waking: defineQuestions('waking', 'school_rooster', { isGuided: true }),
    bathing: defineQuestions('bathing', 'gayung', { isGuided: true }),
    breakfast: defineQuestions('breakfast', 'prop_plate_rice', { isGuided: true }),
    packing: defineQuestions('packing', 'tas', { isGuided: true }),
  },
  practice: {
    traveling: defineQuestions('traveling', 'sepeda'),
    greeting: defineQuestions('greeting', 'sekolah'),
    queuing: defineQuestions('queuing', 'school_books'),
    sharing: defineQuestions('sharing', 'donat'),
    warung: defineQuestions('warung', 'warung'),
    rain: defineQuestions('rain', 'prop_umbrella'),
  },
  review: {
    tidying: defineRetelling(['tidying', 'breakfast', 'warung'], 'prop_toy_box'),
    bedtime: defineRetelling(['bedtime', 'traveling', 'rain'], 'prop_bed'),
  },
});
