import type { ActivityContent } from '@/types/activity';
import type { ColourItem } from '@/types/items/colour';
import type { Card, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createNamedCard, markCardSilent } from '../../common/cards';
import { addCaption } from '../../common/math/parts';
import { composeSpeech, createSlide } from '../../common/speech';
import { createDrawing } from '../../common/visuals';
import {
  createCutFood,
  createFractionSymbol,
  createShadedShape,
  FOODS,
  splitWhole,
  WHOLE_SIZE,
  type Food,
  type Partition,
  type WholeShape,
} from '../visuals/fractions';

export const FRACTION_NAMES = { 1: 'utuh', 2: 'setengah', 4: 'seperempat' };

export const EQUAL_PARTITIONS = { 1: [1], 2: [1, 1], 4: [1, 1, 1, 1] };

/** No part is a half or a quarter. */
export const UNEQUAL_PARTITIONS = { 2: [1, 5], 4: [1, 2, 5, 4] };

/** Region outlines have a fixed stroke width, which looks thinner in larger coordinates. */
const COLORING_SCALE = 2;

export const FOOD_NAMES = Object.keys(FOODS) as Food[];

export const SHAPES: readonly WholeShape[] = ['circle', 'bar', 'square'];

export const PART_COUNTS = [2, 4] as const;

export const DENOMINATORS = [1, ...PART_COUNTS] as const;

export type PartCount = (typeof PART_COUNTS)[number];

export function createJudgedCard(name: string, visual: Visual): Card {
  return markCardSilent(createNamedCard(name, visual));
}

export function createEqualityCard(
  partCount: PartCount,
  isEqual: boolean,
  draw: (partition: Partition) => Visual,
): Card {
  return isEqual
    ? createJudgedCard('sama besar', draw(EQUAL_PARTITIONS[partCount]))
    : createJudgedCard('tidak sama besar', draw(UNEQUAL_PARTITIONS[partCount]));
}

export function createCutCard(food: Food, partCount: PartCount, isEqual: boolean): Card {
  return createEqualityCard(partCount, isEqual, (partition) => createCutFood(food, partition));
}

function createFractionSlides(denominator: PartCount): Slide[] {
  const partition = EQUAL_PARTITIONS[denominator];
  return [
    createSlide(
      createCutFood('piza', partition),
      'Piza ini dibagi menjadi',
      denominator,
      'bagian',
      'sama besar',
    ),
    createSlide(
      addCaption(createCutFood('piza', partition, 1), createFractionSymbol(denominator), 44),
      `Satu bagiannya disebut ${FRACTION_NAMES[denominator]}.`,
    ),
  ];
}

export function buildFractionSearch(denominator: PartCount): ActivityContent {
  const drawers = [
    ...FOOD_NAMES.map((food) => (partition: Partition) => createCutFood(food, partition, 1)),
    ...SHAPES.map((shape) => (partition: Partition) => createShadedShape(shape, partition)),
  ];
  // The quarter is no distractor before it is taught.
  const otherDenominator = denominator === 2 ? 1 : 2;
  return {
    type: 'choice',
    thumbnail: createCutFood('piza', EQUAL_PARTITIONS[denominator], 1),
    introduction: createFractionSlides(denominator),
    items: drawers.map((draw) => ({
      prompt: composeSpeech(`Mana yang menunjukkan ${FRACTION_NAMES[denominator]}?`),
      answer: createJudgedCard(FRACTION_NAMES[denominator], draw(EQUAL_PARTITIONS[denominator])),
      distractors: [
        createJudgedCard(
          FRACTION_NAMES[otherDenominator],
          draw(EQUAL_PARTITIONS[otherDenominator]),
        ),
        createEqualityCard(denominator, false, draw),
      ],
    })),
  };
}

export function createColoringItem(
  shape: WholeShape,
  partCount: PartCount,
  denominator: PartCount,
): ColourItem {
  const polygons = splitWhole(shape, EQUAL_PARTITIONS[partCount]).map((polygon) =>
    polygon.map(([x, y]) => [x * COLORING_SCALE, y * COLORING_SCALE] as const),
  );
  const size = WHOLE_SIZE * COLORING_SCALE;
  return {
    topic: `${partCount}/${denominator}`,
    prompt: composeSpeech('Warnai', FRACTION_NAMES[denominator], 'bagian', 'dengan warna', 'biru'),
    explanation: composeSpeech(
      partCount / denominator,
      'dari',
      partCount,
      'bagian',
      'disebut',
      FRACTION_NAMES[denominator],
    ),
    backdrop: createDrawing(size, size, []),
    regions: polygons.map((polygon) => ({ polygon })),
    palette: ['blue', 'red'],
    goals: [
      {
        colorId: 'blue',
        regionIndexes: polygons.map((_, index) => index),
        count: partCount / denominator,
      },
    ],
  };
}
