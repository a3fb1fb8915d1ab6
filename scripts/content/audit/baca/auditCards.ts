import type { Card } from '@/types/items/item';
import { getClipTexts, observeVisual } from './observation';
import { getOptionSets, type BacaItem } from './questions';

const SIMILAR_LETTERS_UNIT_ORDER = 20;
const CONFUSABLE_LETTER_PATTERNS = [/[bdpq]/g, /[mn]/g, /[nu]/g];
const SOUND_ALIKE_PATTERNS = [/[fv]/g, /[kq]/g, /[sx]/g];
/** Letters and syllables are told apart by their first letter. */
const MAX_FRAGMENT_LENGTH = 3;

function getLetters(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('é', 'e')
    .replace(/[^a-z]/g, '');
}

/** Whether only the letters of `pattern` tell `first` from `second`. */
function isContrastedBy(pattern: RegExp, first: string, second: string): boolean {
  const areFragments = Math.max(first.length, second.length) <= MAX_FRAGMENT_LENGTH;
  if (
    areFragments &&
    first.length + second.length > 2 &&
    isContrastedBy(pattern, first.charAt(0), second.charAt(0))
  )
    return true;
  return first !== second && first.replace(pattern, '*') === second.replace(pattern, '*');
}

function auditContrasts(
  cards: readonly Card[],
  patterns: readonly RegExp[],
  reason: string,
): string[] {
  const texts = cards.flatMap(({ visual }) =>
    visual.kind === 'text' ? getLetters(visual.text) : [],
  );
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => patterns.some((pattern) => isContrastedBy(pattern, first, second)))
      .map((second) => `"${first}" and "${second}" ${reason}`),
  );
}

function auditCardSpeech({ value, visual, speech, isSilent }: Card): string[] {
  const { texts, pictures } = observeVisual(visual, speech);
  const shownText = visual.kind === 'picture' ? pictures[0]?.text : texts[0];
  const clipKind = speech[0]?.clipKind;
  if (!shownText || !clipKind) return [];

  const faults: string[] = [];
  if (visual.kind === 'text' && (clipKind === 'word' || clipKind === 'line') && !isSilent) {
    faults.push(`the printed "${shownText}" is spoken before the answer`);
  }
  // A line may describe its card, and a number is spelled out.
  const spokenText = getClipTexts(speech, clipKind).join('');
  if (
    clipKind !== 'line' &&
    clipKind !== 'number' &&
    getLetters(spokenText) !== getLetters(shownText)
  ) {
    faults.push(`card "${value}" shows "${shownText}" but says "${spokenText}"`);
  }
  return faults;
}

/** Each card says what it shows, and no two cards are too alike for `unitOrder`. */
export function auditCards(item: BacaItem, unitOrder: number): string[] {
  const confusablePatterns =
    unitOrder < SIMILAR_LETTERS_UNIT_ORDER ? CONFUSABLE_LETTER_PATTERNS : [];
  return getOptionSets(item).flatMap((cards) => [
    ...cards.flatMap(auditCardSpeech),
    ...auditContrasts(
      cards,
      confusablePatterns,
      `look alike before unit ${SIMILAR_LETTERS_UNIT_ORDER}`,
    ),
    ...auditContrasts(cards, SOUND_ALIKE_PATTERNS, 'sound alike'),
  ]);
}
