import { getCenter } from '@/geometry/rect';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { flattenVisual, getLeafText, getPictureKey } from '../math/flattenVisual';
import { checkPairs, checkSorting, compareValues } from '../math/itemRule';
import { readCardNumber } from '../math/numberRules';
import { checkAscending, checkChoice, readNoun, readObjects, type LessonRule } from './lessonRule';

function listNouns(visual: Visual | undefined): string[] {
  return readObjects(visual).map(getPictureKey).sort();
}

/** The pictures of `noun`; in a labeled chart, only those in the row or column of its label. */
function countPictures(visual: Visual | undefined, noun: string): number {
  const labels = visual ? flattenVisual(visual).filter(getLeafText) : [];
  const label = labels.find((leaf) => getLeafText(leaf) === noun);
  return readObjects(visual).filter((leaf) => {
    const isAligned =
      label &&
      ([0, 1] as const).some(
        (axis) => Math.abs(getCenter(leaf.rect)[axis] - getCenter(label.rect)[axis]) < 1,
      );
    return getPictureKey(leaf) === noun && (labels.length === 0 || isAligned);
  }).length;
}

function checkPictogramChoice(
  item: ChoiceItem,
  text: string,
  readCount: (card: Card) => number,
): string[] | undefined {
  const { stimulus } = item;
  const listCounts = (visual: Visual | undefined) =>
    listNouns(visual)
      .map((noun) => `${noun} ${countPictures(visual, noun)}`)
      .join();
  if (text.startsWith('diagram mana'))
    return checkChoice(item, ({ visual }) => listCounts(visual) === listCounts(stimulus));
  const [, first, second] = /(?:selisih|banyaknya) (\w+)(?: dan (\w+))?$/.exec(text) ?? [];
  if (!first) return undefined;
  const expected =
    Number(first) ||
    Math.abs(countPictures(stimulus, first) - (second ? countPictures(stimulus, second) : 0));
  return checkChoice(item, (card) => readCount(card) === expected);
}

export const checkPictograms: LessonRule = (item, text) => {
  const readCount = (card: Card) =>
    readCardNumber(card) ?? countPictures(item.stimulus, readNoun(card));
  if ('answer' in item) return checkPictogramChoice(item, text, readCount);
  if ('arrangement' in item && item.question) {
    const tappedNouns = item.groups.flatMap(({ member, count }) =>
      listNouns({ kind: 'group', member, count, capacity: count }),
    );
    return [
      ...compareValues('groups', tappedNouns.sort(), listNouns(item.stimulus)),
      ...checkChoice(item.question, (card) => readCount(card) === tappedNouns.length),
    ];
  }
  if ('pairs' in item) return checkPairs(item, readCount);
  if ('supplies' in item)
    return compareValues(
      'expectedTotal',
      item.expectedTotal,
      countPictures(item.stimulus, /setiap (\w+)$/.exec(text)?.[1] ?? ''),
    );
  if ('cards' in item && text.includes('paling banyak'))
    return checkAscending(item.cards.map(readCount).reverse());
  return 'tiles' in item && item.variant === 'groups' ? checkSorting(item, readNoun) : undefined;
};
