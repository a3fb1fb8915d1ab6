import type { ChoiceItem } from '@/types/items/choice';
import type { RowDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { getChoiceOptions } from '../choiceOptions';
import type { AnyItem } from '../math/auditMath';
import { flattenVisual, getLeafText, getPictureKey, type Leaf } from '../math/flattenVisual';
import { checkOptions, type ItemRule } from '../math/itemRule';
import { findObjects } from '../math/readNumbers';

export type LessonRule = ItemRule<AnyItem>;

export function readTexts(visual: Visual): string[] {
  return flattenVisual(visual).map(getLeafText).filter(Boolean);
}

export function readObjects(visual: Visual | undefined): Leaf[] {
  return visual ? findObjects(flattenVisual(visual)) : [];
}

/** The word for the first object that `card` shows. */
export function readNoun({ visual }: Card): string {
  return readObjects(visual).map(getPictureKey)[0] ?? '';
}

/** `isCorrect` must hold for the answer and for no distractor. */
export function checkChoice(item: ChoiceItem, isCorrect: (card: Card) => boolean): string[] {
  return checkOptions(
    getChoiceOptions(item).map((card) => (isCorrect(card) ? 'correct' : 'incorrect')),
    'correct',
  );
}

export function checkAscending(values: readonly number[]): string[] {
  const isAscending = values.slice(1).every((value, index) => value > getElement(values, index));
  return isAscending ? [] : [`the order ${values} is not ascending`];
}

/** What the child sees once the gaps hold each of the item's solutions. */
export function fillGaps({ cells, tiles, solutions, diagram }: RowDragItem): Visual[] {
  return solutions.map((solution) => {
    const queue = solution.map((value) => tiles.find((tile) => tile.value === value)?.visual);
    const visuals = cells.map(
      (cell): Visual => cell ?? queue.shift() ?? { kind: 'text', text: '?' },
    );
    if (!diagram) return { kind: 'row', cells: visuals };
    const layers = visuals.map((visual, index) => ({
      visual,
      rect: getElement(diagram.cellRects, index),
    }));
    return { ...diagram.backdrop, layers: [...diagram.backdrop.layers, ...layers] };
  });
}
