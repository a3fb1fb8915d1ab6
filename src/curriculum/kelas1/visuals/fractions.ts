import { CONTENT_COLORS } from '@/data/colors';
import type { PictureKey } from '@/data/pictureKeys.generated';
import { formatPolygon } from '@/geometry/path';
import { createCirclePolygon } from '@/geometry/polygon';
import { colors } from '@/theme/tokens';
import type { Point } from '@/types/geometry';
import type { CompositionVisual, DrawingVisual } from '@/types/visual';
import { sumValues } from '@/utils/array';
import { createNumeral } from '../../common/math/parts';
import {
  createCanvas,
  createComposition,
  createDrawing,
  createLayer,
  createPicture,
} from '../../common/visuals';
import { createBoxPolygon } from './canvas';

export type WholeShape = 'circle' | 'bar' | 'square';

/** The relative size of each part. */
export type Partition = readonly number[];

export const WHOLE_SIZE = 128;

export const FOODS = {
  piza: { shape: 'circle', pictureKey: 'school_pizza' },
  cokelat: { shape: 'bar', pictureKey: 'school_chocolate' },
  semangka: { shape: 'circle', pictureKey: 'school_watermelon' },
  wafel: { shape: 'square', pictureKey: 'school_waffle' },
} satisfies Record<string, { shape: WholeShape; pictureKey: PictureKey }>;

export type Food = keyof typeof FOODS;

/** The part of `shape` between the fractions `start` and `end` of its area. */
function createPart(shape: WholeShape, start: number, end: number): Point[] {
  if (shape === 'bar') return createBoxPolygon([4 + 120 * start, 28, 120 * (end - start), 72]);
  if (shape === 'square') return createBoxPolygon([8, 8 + 112 * start, 112, 112 * (end - start)]);
  const rim = createCirclePolygon([64, 64], 60);
  if (end - start === 1) return rim;
  // The first cut is at the top.
  const getIndex = (fraction: number) => Math.round((0.75 + fraction) * rim.length) - 1;
  return [[64, 64], ...[...rim, ...rim].slice(getIndex(start), getIndex(end) + 1)];
}

export function splitWhole(shape: WholeShape, partition: Partition): Point[][] {
  if (shape === 'square' && partition.length === 4 && new Set(partition).size === 1) {
    return partition.map((_, index) =>
      createBoxPolygon([8 + (index % 2) * 56, 8 + Math.floor(index / 2) * 56, 56, 56]),
    );
  }
  const sumParts = (partCount: number) => sumValues(partition.slice(0, partCount));
  const total = sumParts(partition.length);
  return partition.map((_, index) =>
    createPart(shape, sumParts(index) / total, sumParts(index + 1) / total),
  );
}

/** The first `filledCount` parts take `fill`, and the others are blank. */
function drawParts(
  shape: WholeShape,
  partition: Partition,
  filledCount: number,
  fill?: string,
): DrawingVisual {
  const paths = splitWhole(shape, partition).map((polygon, index) => ({
    d: formatPolygon(polygon),
    fill: index < filledCount ? fill : colors.card,
    stroke: colors.text,
    strokeWidth: 2.5,
  }));
  return createDrawing(WHOLE_SIZE, WHOLE_SIZE, paths);
}

export function createShadedShape(
  shape: WholeShape,
  partition: Partition,
  shadedCount = 1,
): DrawingVisual {
  return drawParts(shape, partition, shadedCount, CONTENT_COLORS.blue.fill);
}

/** `food`, cut, of which the first `remainingCount` parts are left. */
export function createCutFood(
  food: Food,
  partition: Partition,
  remainingCount = partition.length,
): CompositionVisual {
  const { shape, pictureKey } = FOODS[food];
  return createComposition(
    WHOLE_SIZE,
    WHOLE_SIZE,
    [createPicture(pictureKey), drawParts(shape, partition, remainingCount)].map((visual) =>
      createLayer(visual, [0, 0, WHOLE_SIZE, WHOLE_SIZE]),
    ),
  );
}

/** One over `denominator`, or the numeral 1 for a whole. */
export function createFractionSymbol(denominator: number): CompositionVisual {
  if (denominator === 1)
    return createComposition(100, 100, [createLayer(createNumeral(1), [15, 15, 70, 70])]);
  return createCanvas(
    100,
    100,
    [{ d: 'M30 50H70', stroke: colors.text, strokeWidth: 4 }],
    [
      createLayer(createNumeral(1), [25, 0, 50, 50]),
      createLayer(createNumeral(denominator), [25, 50, 50, 50]),
    ],
  );
}
