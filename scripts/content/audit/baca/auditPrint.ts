import { findWord, getDecodableUnitOrder } from '@/data/words';
import { parseWordEntry } from '@/data/words/parseWordEntry';
import type { Slide } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import { auditDecodability, splitWords } from '../auditDecodability';
import { getClipTexts, getTexts } from './observation';
import { getOptionSets, type BacaItem } from './questions';

const ORAL_UNIT_ORDERS = [3, 5, 11, 16];
/** A letter, a digraph or one syllable. */
const FRAGMENT_PATTERN = /^[b-df-hj-np-tv-z]*(ai|au|oi|ei|[aiueo])?[b-df-hj-np-tv-z]*$/;

function auditFragment(text: string, speech: Utterance, unitOrder: number): string[] {
  const isSchwa = getClipTexts(speech, 'syllable', 'letterSound').includes(text);
  const fragment = parseWordEntry(isSchwa ? text : text.replace('e', 'é'));
  // A lone consonant is not a closed syllable.
  const syllables = /[aiueo]/.test(text) ? fragment.syllables : [];
  const requiredOrder = getDecodableUnitOrder({ ...fragment, syllables, category: 'function' });
  return requiredOrder <= unitOrder
    ? []
    : [`"${text}" needs unit ${requiredOrder}, but is printed at unit ${unitOrder}`];
}

function auditText(text: string, speech: Utterance, unitOrder: number): string[] {
  if (ORAL_UNIT_ORDERS.includes(unitOrder)) return [`the oral unit prints "${text}"`];
  const isSentence = /[a-z]{3} | [a-z]{3}/i.test(text);
  if (isSentence || getClipTexts(speech, 'word').includes(text))
    return auditDecodability(text, unitOrder);
  return splitWords(text).flatMap((token) => {
    // A letter is taught in both cases at once: "B", "Bb".
    const fragment = /^(.)\1?$/i.test(token) ? token.charAt(0).toLowerCase() : token;
    const syllableCount = findWord(token)?.syllables.length ?? 1;
    if (syllableCount === 1 && FRAGMENT_PATTERN.test(fragment))
      return auditFragment(fragment, speech, unitOrder);
    const isHalfWord = !findWord(token) && findWord(`${token}-${token}`);
    return auditDecodability(isHalfWord ? `${token}-${token}` : token, unitOrder);
  });
}

function auditVisual({ visual, speech }: Slide, unitOrder: number): string[] {
  return getTexts(visual).flatMap((text) => auditText(text, speech, unitOrder));
}

/** A letter's example word, spoken after its first sound, is not for the child to read. */
export function auditSlidePrint({ visual, speech }: Slide, unitOrder: number): string[] {
  const hasExample =
    getClipTexts(speech, 'letterSound', 'syllable').length === 1 &&
    !ORAL_UNIT_ORDERS.includes(unitOrder);
  const exampleWords = hasExample ? getClipTexts(speech, 'word').filter(findWord) : [];
  return getTexts(visual)
    .filter((text) => !exampleWords.includes(text))
    .flatMap((text) => auditText(text, speech, unitOrder));
}

/** Everything that `item` prints is decodable at `unitOrder` and has no diacritic. */
export function auditPrint(item: BacaItem, unitOrder: number): string[] {
  const { stimulus, solvedStimulus, explanation = [], slides = [] } = item;
  const unspokenVisuals = [stimulus, ...('cells' in item ? item.cells : [])].flatMap((visual) =>
    visual ? { visual, speech: [] } : [],
  );
  const feedback = solvedStimulus ? [{ visual: solvedStimulus, speech: explanation }] : [];
  return [
    ...[...getOptionSets(item).flat(), ...unspokenVisuals].flatMap((card) =>
      auditVisual(card, unitOrder),
    ),
    ...[...slides, ...feedback].flatMap((slide) => auditSlidePrint(slide, unitOrder)),
  ];
}
