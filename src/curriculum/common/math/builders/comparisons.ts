import { CONTENT_COLORS } from '@/data/colors';
import { palettes } from '@/theme/tokens';
import type { ChoiceItem } from '@/types/items/choice';
import type { GroupsDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { Utterance } from '@/types/narration';
import type { CompositionVisual, Visual } from '@/types/visual';
import { createRange } from '@/utils/array';
import { createSortItem } from '../../sorting';
import { createNumeral } from '../parts';
import { composeSpeech } from '../../speech';
import { createCanvas, createComposition, createLayer, createPicture } from '../../visuals';
import { createNumeralCard, type CardFactory } from './numberCards';

/** Asks for the largest of `values` or, unless `isMaximum`, the smallest. */
export function createExtremeOptions(
  values: readonly number[],
  isMaximum: boolean,
  createCard: CardFactory,
): Pick<ChoiceItem, 'topic' | 'answer' | 'distractors'> {
  const extreme = isMaximum ? Math.max(...values) : Math.min(...values);
  return {
    topic: isMaximum ? 'maximum' : 'minimum',
    answer: createCard(extreme),
    distractors: values.filter((value) => value !== extreme).map((value) => createCard(value)),
  };
}

/** "Lima lebih banyak daripada tiga." */
export function createComparisonSpeech(
  values: readonly number[],
  adjective: 'banyak' | 'sedikit' | 'besar' | 'kecil',
): Utterance {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const relation = `lebih ${adjective} daripada`;
  return adjective === 'banyak' || adjective === 'besar'
    ? composeSpeech(max, relation, min)
    : composeSpeech(min, relation, max);
}

/** Two rows of up to five, with a line between the members of each pair. */
export function createPairedRows(
  topMember: Visual,
  topCount: number,
  bottomMember: Visual,
  bottomCount: number,
): CompositionVisual {
  const width = 62 * Math.max(topCount, bottomCount);
  const createRowLayers = (member: Visual, count: number, y: number) =>
    createRange(0, count - 1).map((index) => createLayer(member, [index * 62 + 2, y, 58, 58]));
  const d = createRange(1, Math.min(topCount, bottomCount))
    .map((position) => `M${position * 62 - 31} 65v22`)
    .join('');
  const paths = [{ d, stroke: palettes.success.base, strokeWidth: 5 }];
  return createCanvas(width, 152, paths, [
    ...createRowLayers(topMember, topCount, 0),
    ...createRowLayers(bottomMember, bottomCount, 94),
  ]);
}

function createBlock(index: number): Visual {
  return createPicture(index < 5 ? 'math_block_red' : 'math_block_blue');
}

/** The numeral and a bar of up to ten blocks; the bars of stacked cards start at one edge. */
export function createBlockBar(count: number): CompositionVisual {
  return createComposition(340, 90, [
    createLayer(createNumeral(count), [0, 13, 64, 64]),
    ...createRange(0, count - 1).map((index) =>
      createLayer(createBlock(index), [68 + index * 27, 31, 28, 28]),
    ),
  ]);
}

/** A tower of up to five blocks above its numeral. */
export function createBlockTower(count: number): CompositionVisual {
  return createComposition(60, 196, [
    ...createRange(0, count - 1).map((index) =>
      createLayer(createBlock(index), [15, 116 - index * 29, 30, 30]),
    ),
    createLayer(createNumeral(count), [0, 146, 60, 50]),
  ]);
}

export function createPairItem(
  values: readonly [number, number],
  isMaximum: boolean,
  createCard: CardFactory,
): ChoiceItem {
  const adjective = isMaximum ? 'besar' : 'kecil';
  return {
    ...createExtremeOptions(values, isMaximum, createCard),
    prompt: composeSpeech(`Mana bilangan yang lebih ${adjective}?`),
    explanation: createComparisonSpeech(values, adjective),
  };
}

/** `pivot` with an arrow towards the smaller or the larger numbers of a number line. */
export function createSideLabel(pivot: number, isLarger: boolean): Card {
  const d = isLarger ? 'M60 30H112M96 14L112 30L96 46' : 'M60 30H8M24 14L8 30L24 46';
  const paths = [{ d, stroke: CONTENT_COLORS[isLarger ? 'blue' : 'red'].fill, strokeWidth: 8 }];
  const relation = `lebih ${isLarger ? 'besar' : 'kecil'} daripada`;
  return {
    value: relation,
    speech: composeSpeech(relation, pivot),
    visual: createCanvas(120, 60, paths, [
      createLayer(createNumeral(pivot), [isLarger ? 0 : 64, 0, 56, 60]),
    ]),
  };
}

/** Sorts numerals to either side of `pivot`. `pickDistances` is called once for each side. */
export function createSideSortItem(pivot: number, pickDistances: () => number[]): GroupsDragItem {
  const prompt = composeSpeech(
    'Pisahkan bilangan yang',
    'lebih kecil daripada',
    pivot,
    'dan yang',
    'lebih besar daripada',
    pivot,
  );
  const groups = [-1, 1].map((direction) => ({
    label: createSideLabel(pivot, direction > 0),
    members: pickDistances().map((distance) => createNumeralCard(pivot + direction * distance)),
  }));
  return createSortItem(prompt, groups);
}
