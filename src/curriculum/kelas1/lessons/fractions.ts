import type { ActivityContent } from '@/types/activity';
import type { ColourItem } from '@/types/items/colour';
import type { Card, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createNamedCard, createPictureCard, markCardSilent } from '../../shared/cards';
import { addCaption } from '../../shared/math/parts';
import { createSortItem } from '../../shared/sorting';
import { composeSpeech, createSlide } from '../../shared/speech';
import { createDrawing, createMoveThumbnail, createPicture } from '../../shared/visuals';
import { defineLesson } from '../builders/lesson';
import { CHILD_NAMES, createOptions, createPersonCard } from '../builders/options';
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

const FRACTION_NAMES = { 1: 'utuh', 2: 'setengah', 4: 'seperempat' };
const EQUAL_PARTITIONS = { 1: [1], 2: [1, 1], 4: [1, 1, 1, 1] };
/** No part is a half or a quarter. */
const UNEQUAL_PARTITIONS = { 2: [1, 5], 4: [1, 2, 5, 4] };
/** Region outlines have a fixed stroke width, which looks thinner in larger coordinates. */
const COLORING_SCALE = 2;
const FOOD_NAMES = Object.keys(FOODS) as Food[];
const SHAPES: readonly WholeShape[] = ['circle', 'bar', 'square'];
const PART_COUNTS = [2, 4] as const;
const DENOMINATORS = [1, ...PART_COUNTS] as const;

type PartCount = (typeof PART_COUNTS)[number];

function createJudgedCard(name: string, visual: Visual): Card {
  return markCardSilent(createNamedCard(name, visual));
}

function createEqualityCard(
  partCount: PartCount,
  isEqual: boolean,
  draw: (partition: Partition) => Visual,
): Card {
  return isEqual
    ? createJudgedCard('sama besar', draw(EQUAL_PARTITIONS[partCount]))
    : createJudgedCard('tidak sama besar', draw(UNEQUAL_PARTITIONS[partCount]));
}

function createCutCard(food: Food, partCount: PartCount, isEqual: boolean): Card {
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

function buildFractionSearch(denominator: PartCount): ActivityContent {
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

function createColoringItem(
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

export const FRACTIONS = defineLesson({
  slug: 'fractions',
  titleId: 'Setengah dan Seperempat',
  skillIds: ['unit-fractions'],
  thumbnail: createCutFood('piza', EQUAL_PARTITIONS[4], 3),
  homeIdea:
    'Lipat kertas menjadi dua, lalu menjadi empat, dan warnai satu bagiannya. Saat membagi tempe atau roti, tanyakan: “Sudah sama besar? Ini setengah atau seperempat?”',
  guided: {
    'equal-parts': () => ({
      type: 'choice',
      thumbnail: createCutFood('semangka', EQUAL_PARTITIONS[2]),
      introduction: [true, false].map((isEqual) => {
        const { visual, speech } = createCutCard('semangka', 2, isEqual);
        return createSlide(visual, 'Kedua bagian ini', speech);
      }),
      items: FOOD_NAMES.flatMap((food) =>
        PART_COUNTS.map((partCount) => ({
          topic: food,
          prompt: composeSpeech('Mana yang dibagi sama besar?'),
          answer: createCutCard(food, partCount, true),
          distractors: [createCutCard(food, partCount, false)],
        })),
      ),
    }),
    half: () => buildFractionSearch(2),
    quarter: () => buildFractionSearch(4),
    color: () => ({
      type: 'colour',
      thumbnail: createShadedShape('circle', EQUAL_PARTITIONS[4]),
      introduction: (
        [
          [2, 2],
          [4, 4],
          [4, 2],
        ] as const
      ).map(([partCount, denominator]) =>
        createSlide(
          createShadedShape('circle', EQUAL_PARTITIONS[partCount], partCount / denominator),
          partCount / denominator,
          'dari',
          partCount,
          'bagian',
          'sama besar',
          'disebut',
          FRACTION_NAMES[denominator],
        ),
      ),
      items: SHAPES.flatMap((shape) => [
        createColoringItem(shape, 2, 2),
        createColoringItem(shape, 4, 4),
        createColoringItem(shape, 4, 2),
      ]),
    }),
  },
  practice: {
    'sort-equal': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createCutFood('cokelat', UNEQUAL_PARTITIONS[2])),
      items: FOOD_NAMES.map((food) =>
        createSortItem(
          composeSpeech('Pisahkan yang dibagi sama besar dan yang tidak.'),
          [true, false].map((isEqual) => ({
            label: {
              ...createEqualityCard(2, isEqual, (partition) => createShadedShape('bar', partition)),
              isSilent: false,
            },
            members: PART_COUNTS.map((partCount) => createCutCard(food, partCount, isEqual)),
          })),
        ),
      ),
    }),
    share: () => ({
      type: 'choice',
      thumbnail: createPersonCard('Edo').visual,
      items: FOOD_NAMES.flatMap((food) =>
        PART_COUNTS.map((childCount) => {
          const createShareCard = (partCount: PartCount): Card => ({
            value: `${partCount} bagian`,
            visual: createCutFood(food, EQUAL_PARTITIONS[partCount]),
            speech: composeSpeech(partCount, 'bagian', 'sama besar'),
          });
          return {
            topic: String(childCount),
            prompt: composeSpeech(
              'Setiap anak mendapat satu potong yang sama besar, tanpa sisa. Mana yang cocok?',
            ),
            explanation: composeSpeech('Setiap anak mendapat', FRACTION_NAMES[childCount]),
            stimulus: {
              kind: 'row',
              cells: CHILD_NAMES.slice(0, childCount).map((name) => createPersonCard(name).visual),
            },
            answer: createShareCard(childCount),
            distractors: [
              createShareCard(childCount === 2 ? 4 : 2),
              createCutCard(food, childCount, false),
            ],
          };
        }),
      ),
    }),
    name: (random) => ({
      type: 'choice',
      thumbnail: createFractionSymbol(2),
      items: FOOD_NAMES.flatMap((food) =>
        PART_COUNTS.map((denominator) => ({
          ...createOptions(
            denominator,
            DENOMINATORS,
            (option) => createNamedCard(FRACTION_NAMES[option], createFractionSymbol(option)),
            random,
          ),
          prompt: composeSpeech('Makanan ini utuh, tinggal setengah, atau tinggal seperempat?'),
          stimulus: createCutFood(food, EQUAL_PARTITIONS[denominator], 1),
          speaksOptions: true,
        })),
      ),
    }),
    'match-shapes': () => ({
      type: 'match',
      thumbnail: createCutFood('wafel', EQUAL_PARTITIONS[4], 1),
      itemCount: 3,
      items: FOOD_NAMES.flatMap((food) =>
        SHAPES.filter((shape) => shape !== FOODS[food].shape).map((shape) => ({
          topic: food,
          prompt: composeSpeech('Utuh, setengah, atau seperempat? Tarik garis ke pasangannya.'),
          pairs: DENOMINATORS.map((denominator) => ({
            left: createJudgedCard(
              FRACTION_NAMES[denominator],
              createCutFood(food, EQUAL_PARTITIONS[denominator], 1),
            ),
            right: createJudgedCard(
              FRACTION_NAMES[denominator],
              createShadedShape(shape, EQUAL_PARTITIONS[denominator]),
            ),
          })),
        })),
      ),
    }),
    'half-of-set': () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createPicture('apel')),
      itemCount: 3,
      items: ['apel', 'donat'].flatMap((noun) =>
        [1, 2, 3].map((shareCount) => ({
          ...createSortItem(
            composeSpeech('Bagikan sama banyak.', 'Setiap anak mendapat', 'setengah'),
            CHILD_NAMES.slice(0, 2).map((name) => ({
              label: createPersonCard(name),
              members: Array<Card>(shareCount).fill(createPictureCard(noun)),
            })),
          ),
          topic: String(shareCount),
          explanation: composeSpeech('Setengah dari', 2 * shareCount, 'adalah', shareCount),
        })),
      ),
    }),
    'color-both': () => ({
      type: 'colour',
      thumbnail: createShadedShape('square', EQUAL_PARTITIONS[4], 2),
      itemCount: 3,
      items: SHAPES.flatMap((shape) =>
        (
          [
            [2, 4],
            [4, 2],
          ] as const
        ).map(([blueDenominator, redDenominator]): ColourItem => {
          const item = createColoringItem(shape, 4, blueDenominator);
          return {
            ...item,
            topic: shape,
            prompt: composeSpeech(
              item.prompt,
              'lalu',
              FRACTION_NAMES[redDenominator],
              'bagian',
              'dengan warna',
              'merah',
            ),
            goals: [
              ...item.goals,
              { colorId: 'red', regionIndexes: [0, 1, 2, 3], count: 4 / redDenominator },
            ],
          };
        }),
      ),
    }),
  },
  review: {
    'match-symbols': () => ({
      type: 'match',
      thumbnail: createFractionSymbol(4),
      items: SHAPES.map((shape) => ({
        prompt: composeSpeech('Utuh, setengah, atau seperempat? Tarik garis ke pasangannya.'),
        pairs: DENOMINATORS.map((denominator) => ({
          left: createJudgedCard(
            FRACTION_NAMES[denominator],
            createShadedShape(shape, EQUAL_PARTITIONS[4], 4 / denominator),
          ),
          right: createNamedCard(FRACTION_NAMES[denominator], createFractionSymbol(denominator)),
        })),
      })),
    }),
    'review-fractions': ['half', 'quarter', 'equal-parts', 'share', 'name'],
  },
});
