import { createLetterSoundClip, createLineClip, createSyllableClip } from '@/data/narration/clips';
import { LINE_HEIGHT_EM, measureText } from '@/geometry/textLayout';
import { colors } from '@/theme/tokens';
import type { ActivityContent } from '@/types/activity';
import type { Card, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import type { Random } from '@/utils/random';
import { pickDistractors } from '../../shared/sampling';
import { createComposition, createLayer, createText } from '../../shared/visuals';

const VOWEL_SPELLINGS = ['a', 'i', 'u', 'é', 'o'];
/** Distance between the parts before they slide together, in em. */
const BLEND_GAP = 0.6;
const BLEND_DELAY_PER_PART_MS = 550;

export function createSyllableCard(spelling: string): Card {
  const text = spelling.replaceAll('é', 'e');
  return { value: text, visual: createText(text), speech: [createSyllableClip(spelling)] };
}

/** The consonant with each vowel: ma, mi, mu, mé, mo. */
export function getOpenSyllables(consonant: string): string[] {
  return VOWEL_SPELLINGS.map((vowel) => consonant + vowel);
}

/** `parts`, in alternating colors, slide together after they have been spoken. */
export function createBlend(parts: readonly string[]): Visual {
  const gapsWidth = BLEND_GAP * (parts.length - 1);
  const layers = parts.map((part, index) =>
    createLayer(
      { ...createText(part), color: index % 2 === 0 ? colors.text : colors.accentText },
      [
        gapsWidth / 2 + measureText(parts.slice(0, index).join('')),
        0,
        measureText(part),
        LINE_HEIGHT_EM,
      ],
      {
        delayMs: BLEND_DELAY_PER_PART_MS * parts.length,
        durationMs: 450,
        from: { offsetX: BLEND_GAP * index - gapsWidth / 2 },
      },
    ),
  );
  return createComposition(measureText(parts.join('')) + gapsWidth, LINE_HEIGHT_EM, layers);
}

export function createSyllableSlide(spelling: string): Slide {
  const { value, speech } = createSyllableCard(spelling);
  return {
    visual: createBlend([...value]),
    speech: [...[...spelling].map(createLetterSoundClip), ...speech],
  };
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
      prompt: [createLineClip('Sentuh yang berbunyi'), ...answer.speech],
      answer,
      distractors: pickDistractors(cards, answer, cards.length > 5 ? 3 : 2, random),
    })),
  };
}
