import { createLineClip, createWordClip } from '@/data/narration/clips';
import { splitGraphemes } from '@/data/words';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { createPictureCard } from '../../common/cards';
import { pickDistractors } from '../../common/sampling';
import { createPicture, createRow } from '../../common/visuals';
import { canContrastSpellings, mapContrastSets, pickContrastingValues } from './contrast';
import { createBlend, createCaptionedPicture } from './printVisuals';
import { createPartCard, getPartCards } from './wordParts';

const VOWEL_SPELLINGS = ['a', 'i', 'u', 'é', 'o'];

export const TAP_SOUND_LINE = createLineClip('Sentuh yang berbunyi');
/** Stands in for a stimulus that is only heard. */
export const LISTENING_PICTURE = createPicture('baca_listening');

function createSyllableCard(spelling: string): Card {
  return createPartCard(spelling, 'syllable');
}

function getSoundCards(spelling: string): Card[] {
  return splitGraphemes(spelling).map((grapheme) => createPartCard(grapheme, 'sound'));
}

/** The consonant with each vowel: ma, mi, mu, mé, mo. */
export function getOpenSyllables(consonant: string): string[] {
  return VOWEL_SPELLINGS.map((vowel) => consonant + vowel);
}

export function createSyllableSlide(spelling: string): Slide {
  const soundCards = getSoundCards(spelling);
  // A lone diphthong is blended from its two vowels.
  const cards = soundCards.length > 1 ? soundCards : [...spelling].flatMap(getSoundCards);
  return {
    visual: createBlend(cards.map(({ value }) => value)),
    speech: [...cards, createSyllableCard(spelling)].flatMap(({ speech }) => speech),
  };
}

export function createOpenSyllableSlides(consonant: string): Slide[] {
  return getOpenSyllables(consonant).map(createSyllableSlide);
}

export function buildSpokenSyllableChoice(
  spellings: readonly string[],
  random: Random,
): ActivityContent<'choice'> {
  const cards = spellings.map(createSyllableCard);
  return {
    type: 'choice',
    thumbnail: getElement(cards, 0).visual,
    items: cards.map((answer) => ({
      prompt: [TAP_SOUND_LINE, ...answer.speech],
      answer,
      distractors: pickDistractors(cards, answer, cards.length > 5 ? 3 : 2, random),
    })),
  };
}

/** Hear one of a set of similar syllables and tap it; its sounds then slide together. */
export function buildSyllableContrast(
  spellingSets: readonly (readonly string[])[],
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createSyllableCard(getElement(spellingSets, 0).slice(0, 2).join(' ')).visual,
    items: mapContrastSets(spellingSets, (spelling, distractors) => {
      const answer = createSyllableCard(spelling);
      const { visual, speech } = createSyllableSlide(spelling);
      return {
        topic: spelling,
        prompt: [TAP_SOUND_LINE, ...answer.speech],
        explanation: speech,
        stimulus: LISTENING_PICTURE,
        solvedStimulus: visual,
        answer,
        distractors: distractors.map(createSyllableCard),
      };
    }),
  };
}

/** Spell a spoken syllable from four letter tiles. */
export function buildSyllableBuilding(
  spellings: readonly string[],
  random: Random,
): ActivityContent {
  return {
    type: 'drag',
    thumbnail: createRow(getElement(getSoundCards(getElement(spellings, 0)), 0).visual, null),
    items: spellings.map((spelling) => {
      const sounds = splitGraphemes(spelling);
      const distractors = [VOWEL_SPELLINGS, ['s', 't', 'l']].flatMap((candidates) =>
        pickContrastingValues(candidates, sounds, 1, canContrastSpellings, random),
      );
      const { visual, speech } = createSyllableSlide(spelling);
      return {
        variant: 'row',
        prompt: [createLineClip('Susun suku kata'), ...createSyllableCard(spelling).speech],
        explanation: speech,
        stimulus: LISTENING_PICTURE,
        solvedStimulus: visual,
        tiles: [...sounds, ...distractors].slice(0, 4).flatMap(getSoundCards),
        cells: sounds.map(() => null),
        solutions: [getSoundCards(spelling).map(({ value }) => value)],
      };
    }),
  };
}

/** Read a syllable and find the picture whose name starts with it. */
export function buildFirstSyllableChoice(
  wordSets: readonly (readonly string[])[],
): ActivityContent {
  const items = mapContrastSets(wordSets, (word, distractors) => {
    const { value, visual, speech } = getElement(getPartCards(word, 'syllable'), 0);
    return {
      prompt: [createLineClip('Coba baca. Mana yang diawali suku kata ini?')],
      explanation: [...speech, createWordClip(word)],
      stimulus: visual,
      solvedStimulus: createCaptionedPicture(word, [0, value.length]),
      speaksOptions: true,
      answer: createPictureCard(word),
      distractors: distractors.map(createPictureCard),
    };
  });
  return { type: 'choice', thumbnail: getElement(items, 0).solvedStimulus, items };
}
