import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { SHAPES } from '@/data/shapes';
import type { ChoiceItem } from '@/types/items/choice';
import type { ColourItem } from '@/types/items/colour';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';
import { createNamedCard } from '../../common/cards';
import { composeSpeech } from '../../common/speech';
import { createDrawing } from '../../common/visuals';
import type { PlaneShapeId, ShapePicture } from './shapePictures';

export const PLANE_SHAPE_IDS: readonly PlaneShapeId[] = [
  'circle',
  'triangle',
  'square',
  'rectangle',
];
const SHAPE_COLOR_IDS: readonly ColorId[] = ['red', 'blue', 'green', 'orange', 'purple'];

/** Small, narrow and turned examples, so that a name is not tied to one look. */
const VARIANT_PATHS: Record<PlaneShapeId, readonly string[]> = {
  circle: [
    'M22 50a28 28 0 1 0 56 0a28 28 0 1 0 -56 0Z',
    'M13 50a37 37 0 1 0 74 0a37 37 0 1 0 -74 0Z',
  ],
  triangle: ['M22 8H78L50 94Z', 'M12 14V88H94Z'],
  square: ['M24 24H76V76H24Z', 'M28 8L92 28L72 92L8 72Z'],
  rectangle: ['M30 5H70V95H30Z', 'M4 52L80 14L96 46L20 84Z'],
};

/** A square is a rectangle too, so the two never compete in one item. */
export function pickDistractorShapeIds(shapeId: PlaneShapeId, random: Random): PlaneShapeId[] {
  if (shapeId === 'square' || shapeId === 'rectangle') return ['circle', 'triangle'];
  return [
    shapeId === 'circle' ? 'triangle' : 'circle',
    pickElement(['square', 'rectangle'] as const, random),
  ];
}

/** `variantIndex` 0 is the familiar upright shape. The color is random, so it is never a clue. */
export function createShapeVariantCard(
  shapeId: PlaneShapeId,
  random: Random,
  variantIndex = 0,
): Card {
  const { name, path } = SHAPES[shapeId];
  const { fill, edge } = CONTENT_COLORS[pickElement(SHAPE_COLOR_IDS, random)];
  const d = getElement([path, ...VARIANT_PATHS[shapeId]], variantIndex);
  const paths = [{ d, fill, stroke: edge, strokeWidth: 4 }];
  return createNamedCard(name, createDrawing(100, 100, paths));
}

export function createShapeOptions(
  shapeId: PlaneShapeId,
  random: Random,
  variantIndex = 0,
): Pick<ChoiceItem, 'topic' | 'answer' | 'distractors'> {
  return {
    topic: shapeId,
    answer: createShapeVariantCard(shapeId, random, variantIndex),
    distractors: pickDistractorShapeIds(shapeId, random).map((id) =>
      createShapeVariantCard(id, random, variantIndex),
    ),
  };
}

export function createShapeColourItems(
  { backdrop, regions }: ShapePicture,
  random: Random,
): ColourItem[] {
  return [...new Set(regions.map(({ shapeId }) => shapeId))].map((shapeId) => {
    const colorId = pickElement(SHAPE_COLOR_IDS, random);
    const regionIndexes = regions.flatMap((region, index) =>
      region.shapeId === shapeId ? [index] : [],
    );
    return {
      topic: shapeId,
      prompt: composeSpeech('Warnai semua', SHAPES[shapeId].name),
      backdrop,
      regions: regions.map(({ polygon }) => ({ polygon })),
      palette: [colorId],
      goals: [{ colorId, regionIndexes, count: regionIndexes.length }],
    };
  });
}
