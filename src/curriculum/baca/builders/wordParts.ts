import { createLetterSoundClip, createSyllableClip, createWordClip } from '@/data/narration/clips';
import { getWord } from '@/data/words';
import type { Card, Item, Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import { getWordPicture } from '../../common/cards';
import { createText } from '../../common/visuals';
import { addFixedCaption, createBlend } from './printVisuals';

/** How a word is cut into tiles. A digraph or a diphthong is one sound. */
export type PartKind = 'syllable' | 'sound';

/** A stimulus panel is wider than it is high, so a long word can use more than the picture's width. */
const STIMULUS_WIDTH = 180;

export function createPartCard(spelling: string, partKind: PartKind): Card {
  const text = spelling.replaceAll('é', 'e');
  const createClip = partKind === 'syllable' ? createSyllableClip : createLetterSoundClip;
  return { value: text, visual: createText(text), speech: [createClip(spelling)] };
}

export function getPartCards(word: string, partKind: PartKind): Card[] {
  const { syllableSpellings, soundSpellings } = getWord(word);
  const spellings = partKind === 'syllable' ? syllableSpellings : soundSpellings;
  return spellings.map((spelling) => createPartCard(spelling, partKind));
}

export function getPartSpeech(word: string, partKind: PartKind): Utterance {
  return getPartCards(word, partKind).flatMap(({ speech }) => speech);
}

/** The parts of `word` are spoken, then slide together. */
export function createWordBlend(word: string, partKind: PartKind): Slide {
  const { syllables, graphemes } = getWord(word);
  return {
    visual: createBlend(partKind === 'syllable' ? syllables : graphemes),
    speech: [...getPartSpeech(word, partKind), createWordClip(word)],
  };
}

export function createWordSlides(words: readonly string[], partKind: PartKind): Slide[] {
  return words.map((word) => {
    const { visual, speech } = createWordBlend(word, partKind);
    const { pictureKey } = getWord(word);
    return { visual: pictureKey ? addFixedCaption(getWordPicture(word), visual) : visual, speech };
  });
}

/** Once the item is solved, `blend` plays under the picture of `word`. */
export function createPictureFeedback(
  word: string,
  blend: Slide,
): Pick<Item, 'explanation' | 'solvedStimulus'> {
  return {
    explanation: blend.speech,
    solvedStimulus: addFixedCaption(getWordPicture(word), blend.visual, STIMULUS_WIDTH),
  };
}
