import { CONTENT_COLORS } from '@/data/colors';
import type { Point } from '@/types/geometry';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getCyclicElement, sumValues } from '@/utils/array';
import { flattenVisual } from '../math/flattenVisual';
import { checkPairs, checkSorting, compareValues } from '../math/itemRule';
import { getVertices } from '../math/readGeometry';
import { checkChoice, readTexts, type LessonRule } from './lessonRule';

const PERCENTAGES: Readonly<Record<string, number>> = { utuh: 100, setengah: 50, seperempat: 25 };

/** Shoelace formula. */
function calculateArea(polygon: readonly Point[]): number {
  const products = polygon.map(([x, y], index) => {
    const [nextX, nextY] = getCyclicElement(polygon, index + 1);
    return x * nextY - nextX * y;
  });
  return Math.abs(sumValues(products)) / 2;
}

function calculatePercentage(partAreas: readonly number[], areas: readonly number[]): number {
  return Math.round((100 * sumValues(partAreas)) / sumValues(areas));
}

/** A white part is unshaded, or has been eaten. */
function readAreas(visual: Visual, { includesWhite = true } = {}): number[] {
  return flattenVisual(visual)
    .flatMap((leaf) => (leaf.visual.kind === 'drawing' ? leaf.visual.paths : []))
    .filter(({ fill }) => includesWhite || fill !== CONTENT_COLORS.white.fill)
    .map(({ d }) => calculateArea(getVertices(d)));
}

function hasEqualParts({ visual }: Card): boolean {
  const areas = readAreas(visual);
  return new Set(areas.map((area) => calculatePercentage([area], areas))).size === 1;
}

function readPercentage({ visual }: Pick<Card, 'visual'>): number {
  const [numerator, denominator = 1] = readTexts(visual).map(Number);
  return numerator
    ? (100 * numerator) / denominator
    : calculatePercentage(readAreas(visual, { includesWhite: false }), readAreas(visual));
}

function checkFractionChoice(item: ChoiceItem, text: string): string[] | undefined {
  const { stimulus } = item;
  const name = /menunjukkan (\w+)/.exec(text)?.[1];
  if (name) return checkChoice(item, (card) => readPercentage(card) === PERCENTAGES[name]);
  if (text.includes('dibagi sama besar')) return checkChoice(item, hasEqualParts);
  if (!stimulus) return undefined;
  if (text.includes('setiap anak'))
    return checkChoice(
      item,
      (card) =>
        hasEqualParts(card) && readAreas(card.visual).length === flattenVisual(stimulus).length,
    );
  return checkChoice(item, (card) => readPercentage(card) === readPercentage({ visual: stimulus }));
}

function checkFractionColoring({ regions, goals }: ColourItem, text: string): string[] {
  const areas = regions.map(({ polygon }) => calculateArea(polygon));
  const expected = [...text.matchAll(/(\w+) bagian dengan warna (\w+)/g)].map(
    ([, name = '', colorName]) => `${PERCENTAGES[name]}% ${colorName}`,
  );
  const actual = goals.map(({ colorId, count }) => {
    const percentages = new Set(areas.map((area) => calculatePercentage([area * count], areas)));
    return `${[...percentages].join(' or ')}% ${CONTENT_COLORS[colorId].name}`;
  });
  return [
    ...compareValues('goals', actual, expected),
    ...goals.flatMap(({ regionIndexes }) =>
      compareValues('the accepted region count', regionIndexes.length, regions.length),
    ),
  ];
}

export const checkFractions: LessonRule = (item, text) => {
  if ('answer' in item) return checkFractionChoice(item, text);
  if ('goals' in item) return checkFractionColoring(item, text);
  if ('pairs' in item) return checkPairs(item, readPercentage);
  if (!('tiles' in item) || item.variant !== 'groups') return undefined;
  return text.includes('mendapat setengah')
    ? item.groups.flatMap(({ expectedValues }) =>
        compareValues('a share', expectedValues.length, item.tiles.length / 2),
      )
    : checkSorting(item, hasEqualParts);
};
