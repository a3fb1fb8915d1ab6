import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { ActivityContent } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card, Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { pickElement, pickElements, type Random } from '@/utils/random';
import { createPictureCard, getWordPicture } from '../../common/cards';
import { pickDistractors } from '../../common/sampling';
import { createComposition, createLayer, createPicture, createRow } from '../../common/visuals';
import { addFixedCaption } from './printVisuals';
import {
  groupBySound,
  mapFamilyWords,
  pickOtherFamilies,
  RHYME,
  type OralFeature,
  type SoundFamily,
  type SoundFeature,
} from './soundFeatures';
import { LISTENING_PICTURE } from './syllables';

const SPOKEN_EXAMPLE_MS = 1000;

export function pickWords(family: SoundFamily, count: number, random: Random): string[] {
  return pickElements(family.words, count, random);
}

function pickPairedWord(family: SoundFamily, word: string, random: Random): string {
  return getElement(pickDistractors(family.words, word, 1, random), 0);
}

/** Two pictures outside `family`, from two different families where there are that many. */
function pickOtherCards(
  families: readonly SoundFamily[],
  family: SoundFamily,
  random: Random,
): Card[] {
  const otherFamilies = pickOtherFamilies(families, family, 2, random);
  return otherFamilies
    .flatMap((other) => pickWords(other, 2 / otherFamilies.length, random))
    .map(createPictureCard);
}

function createExampleSpeech(family: SoundFamily, words: readonly string[]): Utterance {
  return words.flatMap((word) => [createWordClip(word), ...family.speech]);
}

/** Two pictures on a diagonal, which draws them larger than a row does. */
function createPicturePair(first: Visual, second: Visual, secondDelayMs?: number): Visual {
  const transition = secondDelayMs
    ? { delayMs: secondDelayMs, durationMs: 300, from: { opacity: 0, offsetX: 10 } }
    : undefined;
  return createComposition(100, 100, [
    createLayer(first, [0, 0, 54, 54]),
    createLayer(second, [46, 46, 54, 54], transition),
  ]);
}

/** One slide for each pair of `words` that share their sound. */
export function createSoundSlides(feature: OralFeature, words: readonly string[]): Slide[] {
  return groupBySound(feature, words).map((family) => {
    const pictures = family.words.map(getWordPicture);
    return {
      visual: createPicturePair(
        getElement(pictures, 0),
        getElement(pictures, 1),
        SPOKEN_EXAMPLE_MS,
      ),
      speech: [
        ...createExampleSpeech(family, family.words),
        createLineClip(`Dua kata ini ${feature.samePhrase}.`),
      ],
    };
  });
}

/** Hear a sound and find the picture that has it. */
export function buildSoundSearch(
  feature: SoundFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  return {
    type: 'choice',
    thumbnail: createPicturePair(LISTENING_PICTURE, getWordPicture(getElement(words, 0))),
    items: mapFamilyWords(families, (word, family) => ({
      prompt: [createLineClip(`Mana yang ${feature.searchPhrase}`), ...family.speech],
      explanation: createExampleSpeech(family, [word]),
      speaksOptions: true,
      answer: createPictureCard(word),
      distractors: pickOtherCards(families, family, random),
    })),
  };
}

function createWordPairItem(
  [word, partner]: readonly [string, string],
  family: SoundFamily,
  distractors: readonly Card[],
): Omit<ChoiceItem, 'prompt'> {
  return {
    explanation: createExampleSpeech(family, [word, partner]),
    stimulus: getWordPicture(word),
    solvedStimulus: createRow(getWordPicture(word), getWordPicture(partner)),
    speaksOptions: true,
    answer: createPictureCard(partner),
    distractors,
  };
}

/** Hear a word and find another with the same sound. */
export function buildSameSoundChoice(
  feature: OralFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  return {
    type: 'choice',
    thumbnail: createRow(getWordPicture(getElement(words, 0)), null),
    items: mapFamilyWords(families, (word, family) => ({
      prompt: [createLineClip(`Mana yang ${feature.samePhrase} dengan`), createWordClip(word)],
      ...createWordPairItem(
        [word, pickPairedWord(family, word, random)],
        family,
        pickOtherCards(families, family, random),
      ),
    })),
  };
}

/** Finish a nonsense verse, "Ada sapi memakai …", with the picture that rhymes. */
export function buildVerseCompletion(
  verses: readonly (readonly [word: string, phrase: string, rhymingWord: string])[],
  random: Random,
): ActivityContent {
  const families = groupBySound(
    RHYME,
    verses.flatMap(([word, , partner]) => [word, partner]),
  );
  const items = verses.map(([word, phrase, partner]) => {
    const family = getElement(
      families.filter(({ words }) => words.includes(word)),
      0,
    );
    const verse = [createLineClip('Ada'), createWordClip(word), createLineClip(phrase)];
    return {
      ...createWordPairItem([word, partner], family, pickOtherCards(families, family, random)),
      prompt: [
        createLineClip('Lanjutkan dengan kata yang berima.'),
        ...verse,
        createLineClip('apa?'),
      ],
      explanation: [...verse, createWordClip(partner)],
    };
  });
  return { type: 'choice', thumbnail: createPicture('nyanyi'), items };
}

export function buildOddSoundChoice(
  feature: OralFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  const items = mapFamilyWords(families, (word, family) => {
    const otherFamily = getElement(pickOtherFamilies(families, family, 1, random), 0);
    const otherWords = pickWords(otherFamily, 2, random);
    return {
      prompt: [createLineClip(`Mana yang ${feature.differentPhrase}?`)],
      explanation: [
        ...createExampleSpeech(otherFamily, otherWords),
        ...createExampleSpeech(family, [word]),
      ],
      speaksOptions: true,
      answer: createPictureCard(word),
      distractors: otherWords.map(createPictureCard),
    };
  });
  return { type: 'choice', thumbnail: getElement(items, items.length - 1).answer.visual, items };
}

export function buildSoundMatch(
  feature: OralFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  const createPair = (word: string, family: SoundFamily) => ({
    left: createPictureCard(word),
    right: createPictureCard(pickPairedWord(family, word, random)),
  });
  const items = mapFamilyWords(families, (word, family) => ({
    prompt: [createLineClip(`Dengarkan nama gambarnya. Hubungkan yang ${feature.samePhrase}.`)],
    pairs: [
      createPair(word, family),
      ...pickOtherFamilies(families, family, 2, random).map((other) =>
        createPair(pickElement(other.words, random), other),
      ),
    ],
  }));
  const { left, right } = getElement(getElement(items, 0).pairs, 1);
  return { type: 'match', thumbnail: createPicturePair(left.visual, right.visual), items };
}

/** Sort pictures under two key pictures. */
export function buildSoundSorting(
  feature: OralFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  const createGroup = (word: string, family: SoundFamily) => ({
    label: createPictureCard(word),
    expectedValues: pickDistractors(family.words, word, 2, random),
  });
  const items = mapFamilyWords(families, (word, family) => {
    const otherFamily = getElement(pickOtherFamilies(families, family, 1, random), 0);
    const otherWord = pickElement(otherFamily.words, random);
    const groups = [createGroup(word, family), createGroup(otherWord, otherFamily)];
    return {
      variant: 'groups' as const,
      prompt: [
        createLineClip(`Geser ke gambar yang ${feature.samePhrase}.`),
        createWordClip(word),
        createLineClip('atau'),
        createWordClip(otherWord),
      ],
      tiles: groups.flatMap(({ expectedValues }) => expectedValues.map(createPictureCard)),
      groups,
    };
  });
  const labels = getElement(items, 1).groups.map(({ label }) => label.visual);
  return {
    type: 'drag',
    thumbnail: addFixedCaption(createRow(...labels), createRow(null, null)),
    items,
  };
}

/** Put the two pictures that have a sound into the basket, and leave the other two. */
export function buildSoundCollecting(
  feature: SoundFeature,
  words: readonly string[],
  random: Random,
): ActivityContent {
  const families = groupBySound(feature, words);
  const basket = createPictureCard('keranjang');
  return {
    type: 'drag',
    thumbnail: basket.visual,
    items: mapFamilyWords(families, (word, family) => {
      const expectedValues = [word, pickPairedWord(family, word, random)];
      return {
        variant: 'groups' as const,
        prompt: [
          createLineClip(`Isi keranjang dengan dua gambar yang ${feature.searchPhrase}`),
          ...family.speech,
        ],
        explanation: createExampleSpeech(family, expectedValues),
        tiles: [
          ...expectedValues.map(createPictureCard),
          ...pickOtherCards(families, family, random),
        ],
        groups: [{ label: basket, expectedValues }],
      };
    }),
  };
}
