import type { ColourItem } from '@/types/items/colour';
import type { Card } from '@/types/items/item';
import { createNamedCard, createPictureCard } from '../../common/cards';
import { createSortItem } from '../../common/sorting';
import { composeSpeech, createSlide } from '../../common/speech';
import { createMoveThumbnail, createPicture } from '../../common/visuals';
import {
  buildFractionSearch,
  createColoringItem,
  createCutCard,
  createEqualityCard,
  createJudgedCard,
  DENOMINATORS,
  EQUAL_PARTITIONS,
  FOOD_NAMES,
  FRACTION_NAMES,
  PART_COUNTS,
  SHAPES,
  UNEQUAL_PARTITIONS,
  type PartCount,
} from '../builders/fractions';
import { defineLesson } from '../builders/lesson';
import { CHILD_NAMES, createOptions, createPersonCard } from '../builders/options';
import {
  createCutFood,
  createFractionSymbol,
  createShadedShape,
  FOODS,
} from '../visuals/fractions';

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
