import { getCaption } from '@/data/narration/caption';
import type { Activity } from '@/types/activity';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem, FreeColourItem } from '@/types/items/colour';
import type { DragItem } from '@/types/items/drag';
import type { Card, Item } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import type { SequenceItem } from '@/types/items/sequence';
import { getChoiceOptions } from '../choiceOptions';
import type { AnswerRule } from './answerRule';
import { COMPARISON_RULES, isAscending } from './comparisonRules';
import { PATTERN_RULES } from './patternRules';
import { auditProgram, ROBOT_RULES } from './robotRules';

const RULES = [...PATTERN_RULES, ...COMPARISON_RULES, ...ROBOT_RULES];

/** Throws for an unknown prompt, so that no new kind of item goes unaudited. */
function getSolver<Name extends keyof AnswerRule>(item: Item, name: Name) {
  const prompt = getCaption(item.prompt);
  const solver = RULES.find((rule) => rule.promptPattern.test(prompt))?.[name];
  if (!solver) throw new Error(`no rule has ${name} for the prompt "${prompt}"`);
  return solver;
}

function compareKeys(
  subject: string,
  authoredKey: readonly unknown[],
  expectedKey: readonly unknown[],
): string[] {
  return authoredKey.join() === expectedKey.join()
    ? []
    : [`${subject} is [${authoredKey}]; expected [${expectedKey}]`];
}

function selectValues(
  cards: readonly Card[],
  isSelected: (card: Card, index: number) => boolean,
): string[] {
  return cards.filter(isSelected).map((card) => card.value);
}

function auditChoice(item: ChoiceItem): string[] {
  const options = getChoiceOptions(item);
  const context = { stimulus: item.stimulus, prompt: getCaption(item.prompt) };
  const expectedValues = selectValues(options, ({ visual }, index) => {
    const otherOptions = options
      .filter((_, otherIndex) => otherIndex !== index)
      .map((option) => option.visual);
    return getSolver(item, 'isAnswer')(visual, { ...context, otherOptions });
  });
  return compareKeys('answer', [item.answer.value], expectedValues);
}

function auditMatch(item: MatchItem): string[] {
  const rightCards = item.pairs.map((pair) => pair.right);
  return item.pairs.flatMap(({ left, right }) => {
    const expectedValues = selectValues(rightCards, ({ visual }) =>
      getSolver(item, 'isPair')(left.visual, visual),
    );
    return compareKeys(`the match of "${left.value}"`, [right.value], expectedValues);
  });
}

function auditDrag(item: DragItem): string[] {
  if (item.variant === 'quantity') {
    return compareKeys('expectedTotal', [item.expectedTotal], [getSolver(item, 'getTotal')(item)]);
  }
  if (item.variant === 'groups') {
    return item.groups.flatMap(({ label, expectedValues }) => {
      const memberValues = selectValues(item.tiles, ({ visual }) =>
        getSolver(item, 'isPair')(visual, label.visual),
      );
      return compareKeys(`group "${label.value}"`, [...expectedValues].sort(), memberValues.sort());
    });
  }
  const gapIndexes = [...item.cells.keys()].filter((index) => !item.cells[index]);
  return gapIndexes.flatMap((cellIndex, gapIndex) => {
    const fittingValues = selectValues(item.tiles, ({ visual }) =>
      getSolver(item, 'fitsCell')(visual, cellIndex, item),
    );
    return compareKeys(
      `cell ${cellIndex}`,
      item.solutions.map((solution) => solution[gapIndex]),
      [...new Set(fittingValues)],
    );
  });
}

function auditColour(item: ColourItem | FreeColourItem): string[] {
  if (!('goals' in item)) return ['free coloring has no answer key'];
  const authoredKey = item.goals.flatMap(({ colorId, regionIndexes, count }) =>
    regionIndexes.slice(0, count).map((index) => `${index}:${colorId}`),
  );
  const colorIds = getSolver(item, 'getRegionColors')(item, getCaption(item.prompt));
  const expectedKey = colorIds.flatMap((colorId, index) =>
    colorId ? [`${index}:${colorId}`] : [],
  );
  return compareKeys('goals', authoredKey.sort(), expectedKey.sort());
}

function auditSequence(item: SequenceItem): string[] {
  const prompt = getCaption(item.prompt);
  if (item.variant === 'program') return auditProgram(item, prompt);
  const trend = getSolver(item, 'getSizeTrend')(prompt);
  const visuals = item.cards.map((card) => card.visual);
  return isAscending(trend === 'increasing' ? visuals : visuals.reverse())
    ? compareKeys('sizeTrend', [item.sizeTrend], [trend])
    : [`the drawn sizes of cards are not ${trend}`];
}

function auditItems<T>(items: readonly T[], auditItem: (item: T) => string[]): string[] {
  return items.flatMap((item, index) => {
    try {
      return auditItem(item).map((fault) => `item ${index}: ${fault}`);
    } catch (error) {
      return [`item ${index}: ${(error as Error).message}`];
    }
  });
}

function auditPool({ type, contentJson }: Activity): string[] {
  switch (type) {
    case 'choice':
      return auditItems(contentJson.items, auditChoice);
    case 'match':
      return auditItems(contentJson.items, auditMatch);
    case 'drag':
      return auditItems(contentJson.items, auditDrag);
    case 'colour':
      return auditItems(contentJson.items, auditColour);
    case 'sequence':
      return auditItems(contentJson.items, auditSequence);
    default:
      return [`type ${type} has no audit`];
  }
}

/** Recomputes each answer key from what the item displays and says. Each fault names the activity. */
export function auditPolaAnswers(activity: Activity): string[] {
  return auditPool(activity).map((fault) => `${activity.id}: ${fault}`);
}
