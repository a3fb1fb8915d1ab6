import { getWord } from '@/data/words';
import type { Activity, ActivityType, ItemByType, ItemPool } from '@/types/activity';
import type { Card, Item, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import {
  checkDotNumbers,
  checkNumberGroups,
  checkNumberOrder,
  checkNumberRow,
} from './arrangementRules';
import {
  checkShapeChoice,
  checkShapeColouring,
  checkShapeMatch,
  checkShapeSorting,
  checkSizeChoice,
  checkSizeMatch,
  checkSizeSorting,
} from './geometryRules';
import { compareValues, type ItemRule } from './itemRule';
import {
  checkCardNumber,
  checkColourCounts,
  checkCount,
  checkExtremeChoice,
  checkNumberChoice,
  checkNumberMatch,
  checkQuantity,
} from './numberRules';
import { readNumbers, type Reading } from './readNumbers';
import { findFalseStatements, findNumbers, transcribeSpeech, transcribeTask } from './readSpeech';

export type AnyItem = ItemByType[ActivityType];

const ALTERNATE_PICTURE_KEYS: Readonly<Record<string, string>> = {
  ayam: 'chick',
  ikan: 'tropical_fish',
};

function applyRules<RuleItem extends Item>(
  item: RuleItem,
  rules: readonly ItemRule<RuleItem>[],
): string[] | undefined {
  const text = transcribeTask(item);
  for (const rule of rules) {
    const faults = rule(item, text);
    if (faults) return faults;
  }
  return undefined;
}

/** The faults of the answer key, or `undefined` if no rule can recompute it. */
export function checkAnswerKey(item: AnyItem): string[] | undefined {
  if ('answer' in item)
    return applyRules(item, [
      checkExtremeChoice,
      checkNumberChoice,
      checkShapeChoice,
      checkSizeChoice,
    ]);
  if ('arrangement' in item) return applyRules(item, [checkCount]);
  if ('pairs' in item) return applyRules(item, [checkNumberMatch, checkShapeMatch, checkSizeMatch]);
  if ('goals' in item) return applyRules(item, [checkColourCounts, checkShapeColouring]);
  if ('numbers' in item) return applyRules(item, [checkDotNumbers]);
  if ('supplies' in item) return applyRules(item, [checkQuantity]);
  if ('solutions' in item) return applyRules(item, [checkNumberRow]);
  if ('groups' in item)
    return applyRules(item, [checkNumberGroups, checkShapeSorting, checkSizeSorting]);
  return 'cards' in item ? applyRules(item, [checkNumberOrder]) : undefined;
}

function findCards(value: unknown): Card[] {
  if (typeof value !== 'object' || value === null || 'kind' in value) return [];
  const isCard = 'value' in value && 'visual' in value && 'speech' in value;
  return isCard ? [value as Card] : Object.values(value).flatMap(findCards);
}

function checkStatements(item: Item): string[] {
  const cards = [...new Set(findCards(item))];
  const utterances = [item.explanation ?? [], ...cards.map(({ speech }) => speech)];
  return [
    ...[transcribeTask(item), ...utterances.map(transcribeSpeech)].flatMap(findFalseStatements),
    ...cards.flatMap(checkCardNumber),
  ];
}

function checkConsistency(visual: Visual): string[] {
  const [first, ...others] = readNumbers(visual);
  if (first && Number.isNaN(first.value)) return [`${first.source} is inconsistent`];
  return others.flatMap(({ source, value }) => compareValues(source, value, first?.value));
}

/** Narration over a quantity names that quantity, or ends the change that led to it. */
function checkSlide({ visual, speech }: Slide, previousSlides: readonly Slide[]): string[] {
  const spokenNumbers = findNumbers(transcribeTask({ slides: previousSlides, prompt: speech }));
  const isSpoken = ({ value, operation }: Reading) =>
    operation && spokenNumbers.length === 2
      ? String(findNumbers(operation)) === String(spokenNumbers)
      : spokenNumbers.includes(value);
  const speechFaults = readNumbers(visual)
    .filter((reading) => spokenNumbers.length > 0 && !isSpoken(reading))
    .map(
      ({ source, value, operation }) =>
        `${source} of a slide is ${operation ?? value}; the narrator says ${spokenNumbers}`,
    );
  return [...checkConsistency(visual), ...speechFaults];
}

function checkWording(item: Item): string[] {
  const text = `${transcribeTask(item)}. ${transcribeSpeech(item.explanation ?? [])}`;
  const serializedItem = JSON.stringify(item);
  const faults = [...text.matchAll(/\d (ekor|buah|butir) ([a-z-]+)/g)].flatMap(
    ([, classifier, noun = '']) => {
      const word = getWord(noun);
      const isPictured = [word.pictureKey, ALTERNATE_PICTURE_KEYS[noun]].some((key) =>
        serializedItem.includes(`"pictureKey":"${key}"`),
      );
      return isPictured
        ? compareValues(`the classifier of "${noun}"`, classifier, word.classifier)
        : [`"${noun}" is spoken but not pictured`];
    },
  );
  return text.includes('kosong') ? [...faults, 'zero is "nol", never "kosong"'] : faults;
}

function checkHitungItem(item: AnyItem): string[] {
  const { slides = [], solvedStimulus } = item;
  return [
    ...(checkAnswerKey(item) ?? [`no rule can check the answer key of "${transcribeTask(item)}"`]),
    ...slides.flatMap((slide, index) => checkSlide(slide, slides.slice(0, index))),
    ...(solvedStimulus ? checkConsistency(solvedStimulus) : []),
    ...checkWording(item),
  ];
}

/**
 * Recomputes answer keys from what each item displays and says; it imports no curriculum builder.
 * Other subjects are checked wherever a rule applies, but a Hitung item without a rule is a fault.
 */
export function auditMath({ id, contentJson }: Activity): string[] {
  const { items, introduction = [] }: ItemPool<AnyItem> = contentJson;
  const isHitung = id.startsWith('hitung.');
  const introductionFaults = introduction.flatMap((slide) => [
    ...findFalseStatements(transcribeSpeech(slide.speech)),
    ...(isHitung ? checkSlide(slide, []) : []),
  ]);
  const itemFaults = items.flatMap((item, index) => {
    const keyFaults = isHitung ? checkHitungItem(item) : (checkAnswerKey(item) ?? []);
    return [...keyFaults, ...checkStatements(item)].map((fault) => `item ${index}: ${fault}`);
  });
  const faults = new Set([
    ...introductionFaults.map((fault) => `introduction: ${fault}`),
    ...itemFaults,
  ]);
  return [...faults].map((fault) => `${id}: ${fault}`);
}
