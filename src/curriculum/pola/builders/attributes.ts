import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { createLineClip, createWordClip } from '@/data/narration/clips';
import { SHAPES, type ShapeId } from '@/data/shapes';
import { colors, subjectPalettes } from '@/theme/tokens';
import type { GroupsDragItem, RowDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createRange, getCyclicElement } from '@/utils/array';
import { createNamedCard } from '../../common/cards';
import { createCanvas, createDrawing, createLayer, createShape } from '../../common/visuals';
import { createCirclePath } from '../visuals/paths';
import { createShapeCard } from './attributeCards';
import { createNamedSortItem } from './classification';

export type Attribute = 'color' | 'shape';

export const ATTRIBUTES: readonly Attribute[] = ['color', 'shape'];
/** Without pink: its name, "merah muda", would make it a kind of "merah". */
const COLOR_IDS: readonly ColorId[] = ['red', 'blue', 'yellow', 'green', 'purple'];
const SHAPE_IDS: readonly ShapeId[] = ['circle', 'triangle', 'square', 'star', 'heart'];
/** One index per color, and per shape. Larger indexes wrap around. */
export const VALUE_INDEXES = [0, 1, 2, 3, 4];

const PAINT_SPLASH =
  'M44 22Q50 -2 62 10Q68 18 66 28Q88 16 92 32Q92 42 78 48Q100 60 88 72Q80 76 68 70Q70 96 54 94Q44 90 43 76Q24 94 15 78Q12 68 25 59Q0 54 7 40Q13 33 27 37Q16 16 29 13Q38 12 44 22Z';

export function getColorId(index: number): ColorId {
  return getCyclicElement(COLOR_IDS, index);
}

function getShapeId(index: number): ShapeId {
  return getCyclicElement(SHAPE_IDS, index);
}

/** A shape that is named by both attributes: "segitiga merah". */
export function createFigureCard(colorIndex: number, shapeIndex: number): Card {
  const [colorId, shapeId] = [getColorId(colorIndex), getShapeId(shapeIndex)];
  const names = [SHAPES[shapeId].name, CONTENT_COLORS[colorId].name];
  return {
    value: names.join(' '),
    visual: createShape(shapeId, colorId),
    speech: names.map(createWordClip),
  };
}

/** Figures that share the value `index` of `attribute`, one per value of the other attribute. */
export function createFigureCards(
  attribute: Attribute,
  index: number,
  otherIndexes: readonly number[],
): Card[] {
  return otherIndexes.map((otherIndex) =>
    attribute === 'color'
      ? createFigureCard(index, otherIndex)
      : createFigureCard(otherIndex, index),
  );
}

/** Shows one attribute alone: a color as a splash of paint, a shape as an outline. */
export function createAttributeLabel(attribute: Attribute, index: number): Card {
  if (attribute === 'shape') return createShapeCard(getShapeId(index), 'white');
  const { name, fill } = CONTENT_COLORS[getColorId(index)];
  const paths = [
    { d: PAINT_SPLASH, fill },
    createCirclePath([86, 88], 6, fill),
    createCirclePath([9, 19], 5, fill),
  ];
  return createNamedCard(name, createDrawing(100, 100, paths));
}

/** Every group has the same values of the other attribute, so only `attribute` separates them. */
export function createAttributeSortItem(
  attribute: Attribute,
  firstIndex: number,
  groupCount: number,
  memberCount: number,
): GroupsDragItem {
  const otherIndexes = createRange(2 * firstIndex, 2 * firstIndex + memberCount - 1);
  const groups = createRange(firstIndex, firstIndex + groupCount - 1).map((index) => ({
    label: createAttributeLabel(attribute, index),
    members: createFigureCards(attribute, index, otherIndexes),
  }));
  const line =
    attribute === 'color' ? 'Kelompokkan menurut warnanya.' : 'Kelompokkan menurut bentuknya.';
  return { ...createNamedSortItem(line, groups), topic: attribute };
}

/** A table with a row per color and a column per shape. `gapIndexes` count in reading order. */
export function createTable(firstIndex: number, sideCount: number, gapIndexes: readonly number[]) {
  const offsets = createRange(0, sideCount - 1);
  const size = (sideCount + 1) * 100;
  const createCellLayer = (visual: Visual, column: number, row: number) =>
    createLayer(visual, [column * 100 + 6, row * 100 + 6, 88, 88]);
  const entries = offsets.flatMap((row) =>
    offsets.map((column) => {
      const card = createFigureCard(firstIndex + row, 2 * firstIndex + column);
      return { card, layer: createCellLayer(card.visual, column + 1, row + 1) };
    }),
  );
  const rules = offsets.map(
    (offset) => `M${(offset + 1) * 100} 2V${size - 2}M2 ${(offset + 1) * 100}H${size - 2}`,
  );
  const paths = [
    { d: `M100 0H${size}V100H100V${size}H0V100H100Z`, fill: subjectPalettes.pola.tint },
    { d: rules.join(''), stroke: colors.borderStrong },
  ];
  const backdrop = createCanvas(size, size, paths, [
    ...offsets.flatMap((offset) => [
      createCellLayer(createAttributeLabel('color', firstIndex + offset).visual, 0, offset + 1),
      createCellLayer(createAttributeLabel('shape', 2 * firstIndex + offset).visual, offset + 1, 0),
    ]),
  ]);
  const tiles = entries.filter((_, index) => gapIndexes.includes(index)).map(({ card }) => card);
  const item: RowDragItem = {
    variant: 'row',
    prompt: [createLineClip('Lihat warna di samping dan bentuk di atas. Isi kotaknya.')],
    tiles,
    cells: entries.map(({ card }) => (tiles.includes(card) ? null : card.visual)),
    solutions: [tiles.map((tile) => tile.value)],
    diagram: { backdrop, cellRects: entries.map(({ layer }) => layer.rect) },
  };
  const solvedVisual = {
    ...backdrop,
    layers: [...backdrop.layers, ...entries.map(({ layer }) => layer)],
  };
  return { item, solvedVisual };
}
