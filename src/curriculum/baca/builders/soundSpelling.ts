import {
  createLetterNameClip,
  createLetterSoundClip,
  createLineClip,
  createWordClip,
} from '@/data/narration/clips';
import { getWord } from '@/data/words';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { pickDistractors } from '../../common/sampling';
import { createRow, createText } from '../../common/visuals';
import { pickWords } from './listening';
import { addFixedCaption, createBlend, createCaptionedPicture } from './printVisuals';
import {
  groupBySound,
  mapFamilyWords,
  pickOtherFamilies,
  type SoundFamily,
  type SoundFeature,
} from './soundFeatures';

/** The letters join when the narrator says that they do. */
const DIGRAPH_BLEND_DELAY_MS = 2000;

function createFamilyCard({ spelling, speech }: SoundFamily): Card {
  return { value: spelling, visual: createText(spelling), speech };
}

/** The letters are named, not sounded, because a digraph is not a blend of their sounds. */
export function createDigraphSlide(digraph: string): Slide {
  return {
    visual: createBlend([...digraph], DIGRAPH_BLEND_DELAY_MS),
    speech: [
      ...[...digraph].map(createLetterNameClip),
      createLineClip('Dua huruf ini bergabung menjadi satu bunyi.'),
      createLetterSoundClip(digraph),
    ],
  };
}

/** `word` under its picture, with the letters of the feature highlighted. */
export function createSpellingSlide(feature: SoundFeature, word: string): Slide {
  const { graphemes } = getWord(word);
  const [start, end] = feature.findRange(getWord(word));
  const getOffset = (index: number) => graphemes.slice(0, index).join('').length;
  return {
    visual: createCaptionedPicture(word, [getOffset(start), getOffset(end)]),
    speech: [createWordClip(word), ...getElement(groupBySound(feature, [word]), 0).speech],
  };
}

/** Hear a word and tap the letters of the sound that `question` asks for. */
export function buildSpellingChoice(
  feature: SoundFeature,
  question: string,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  const items = mapFamilyWords(families, (word, family) => {
    const { visual, speech } = createSpellingSlide(feature, word);
    return {
      prompt: [createWordClip(word), createLineClip(question), createWordClip(word)],
      explanation: speech,
      stimulus: getWordPicture(word),
      solvedStimulus: visual,
      answer: createFamilyCard(family),
      distractors: pickOtherFamilies(families, family, 2, random).map(createFamilyCard),
    };
  });
  return { type: 'choice', thumbnail: getElement(items, 0).solvedStimulus, items };
}

/** Sort spoken pictures under the letters of their sound. */
export function buildSpellingSorting(
  feature: SoundFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  const labels = families.slice(0, 2).map(({ spelling }) => spelling);
  return {
    type: 'drag',
    thumbnail: addFixedCaption(createText(labels.join(' ')), createRow(null, null)),
    items: mapFamilyWords(families, (word, family) => {
      const otherFamily = getElement(pickOtherFamilies(families, family, 1, random), 0);
      const groups = [
        {
          label: createFamilyCard(family),
          expectedValues: [word, ...pickDistractors(family.words, word, 1, random)],
        },
        { label: createFamilyCard(otherFamily), expectedValues: pickWords(otherFamily, 2, random) },
      ];
      return {
        variant: 'groups' as const,
        prompt: [createLineClip('Dengarkan nama gambarnya. Geser ke bunyi yang kamu dengar.')],
        tiles: groups.flatMap(({ expectedValues }) => expectedValues.map(createPictureCard)),
        groups,
      };
    }),
  };
}
