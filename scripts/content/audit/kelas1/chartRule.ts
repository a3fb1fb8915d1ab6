import { getCenter } from '@/geometry/rect';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { flattenVisual, getLeafText } from '../math/flattenVisual';
import { readCardNumber } from '../math/numberRules';
import { checkChoice, fillGaps, type LessonRule } from './lessonRule';

/** With `unknownValue` for "?", each step right adds 1 and each step down adds 10. */
function isValidChart(visual: Visual, unknownValue?: number): boolean {
  const leaves = flattenVisual(visual);
  const { visual: grid, rect: gridRect } = getElement(leaves, 0);
  if (grid.kind !== 'drawing') return false;
  const cellSize =
    (Number(/h(\d+)/.exec(getElement(grid.paths, 0).d)?.[1]) * gridRect.width) / grid.width;
  const origins = leaves.filter(getLeafText).map((leaf) => {
    const index = Number(getLeafText(leaf).replace('?', String(unknownValue))) - 1;
    const [x, y] = getCenter(leaf.rect);
    const [column, row] = [
      Math.floor((x - gridRect.x) / cellSize),
      Math.floor((y - gridRect.y) / cellSize),
    ];
    return `${(index % 10) - column},${Math.floor(index / 10) - row}`;
  });
  return new Set(origins).size === 1;
}

export const checkHundredChart: LessonRule = (item, text) => {
  if (!text.includes('papan 100')) return undefined;
  if ('solutions' in item)
    return fillGaps(item).every((visual) => isValidChart(visual))
      ? []
      : [`one of the solutions ${JSON.stringify(item.solutions)} does not fit the hundred chart`];
  const { stimulus } = item;
  return stimulus && 'answer' in item
    ? checkChoice(item, (card) => isValidChart(stimulus, readCardNumber(card)))
    : undefined;
};
