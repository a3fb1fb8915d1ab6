import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createRange, getElement } from '@/utils/array';
import { pickElement, shuffleElements, type Random } from '@/utils/random';
import { createPictureCard } from '../../common/cards';
import { createNumberOptions, createNumeralCard } from '../../common/math/builders/numberCards';
import { createEquationSpeech } from '../../common/math/equations';
import { addCaption } from '../../common/math/parts';
import { createSortItem } from '../../common/sorting';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
} from '../../common/visuals';
import { defineLesson } from '../builders/lesson';
import { createOptions } from '../builders/options';
import {
  createColumnPictogram,
  createMixedPile,
  createRowPictogram,
  MAX_CATEGORY_COUNT,
  type Category,
} from '../visuals/pictograms';

const THEMES = [
  ['apel', 'jeruk', 'nanas'],
  ['ayam', 'bebek', 'kucing'],
  ['bola', 'robot', 'boneka'],
  ['bus', 'mobil', 'sepeda'],
  ['buku', 'pensil', 'tas'],
  ['donat', 'roti', 'telur'],
];
const EXAMPLE: readonly Category[] = [
  { noun: 'apel', count: 3 },
  { noun: 'jeruk', count: 5 },
  { noun: 'nanas', count: 2 },
];

/** One data set per theme. Its counts are drawn from `counts` without repetition. */
function createDataSets(random: Random, counts = createRange(1, MAX_CATEGORY_COUNT)): Category[][] {
  return THEMES.map((nouns) => {
    const shuffledCounts = shuffleElements(counts, random);
    return nouns.map((noun, index) => ({ noun, count: getElement(shuffledCounts, index) }));
  });
}

function sortDescending(categories: readonly Category[]): Category[] {
  return [...categories].sort((first, second) => second.count - first.count);
}

function createCategoryCard({ noun }: Category): Card {
  return createPictureCard(noun);
}

function createCountSpeech({ noun, count }: Category) {
  return composeSpeech(noun, 'ada', count);
}

function createExtremeItem(
  categories: readonly Category[],
  adjective: 'banyak' | 'sedikit',
  stimulus: Visual,
  random: Random,
): ChoiceItem {
  const category = getElement(
    sortDescending(categories),
    adjective === 'banyak' ? 0 : categories.length - 1,
  );
  return {
    ...createOptions(category, categories, createCategoryCard, random),
    topic: adjective,
    prompt: composeSpeech('Lihat diagramnya.', `Mana yang paling ${adjective}?`),
    explanation: createCountSpeech(category),
    stimulus,
  };
}

export const PICTOGRAMS = defineLesson({
  slug: 'pictograms',
  titleId: 'Diagram Gambar',
  skillIds: ['pictogram-reading'],
  thumbnail: createComposition(
    96,
    96,
    (['nanas', 'jeruk', 'apel'] as const).flatMap((key, column) =>
      createRange(0, column).map((row) =>
        createLayer(createPicture(key), [column * 32, 64 - row * 32, 32, 32]),
      ),
    ),
  ),
  homeIdea:
    'Ajak anak menanyakan buah kesukaan setiap anggota keluarga. Gambar satu buah untuk setiap jawaban dalam baris yang rapi, lalu cari yang paling banyak dipilih.',
  guided: {
    sort: (random) => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createPicture('jeruk')),
      itemCount: 3,
      introduction: [
        createSlide(
          createMixedPile(EXAMPLE, random),
          'Benda yang tercampur sulit dihitung. Ayo kita kelompokkan!',
        ),
      ],
      items: createDataSets(random, [1, 2, 3]).map((categories) => ({
        ...createSortItem(
          composeSpeech('Kelompokkan yang sama.'),
          categories.map((category) => ({
            label: createCategoryCard(category),
            members: Array<Card>(category.count).fill(createCategoryCard(category)),
          })),
        ),
        explanation: categories.flatMap(createCountSpeech),
      })),
    }),
    read: (random) => ({
      type: 'choice',
      thumbnail: createRowPictogram(EXAMPLE),
      introduction: [
        createSlide(
          addCaption(createMixedPile(EXAMPLE, random), createRowPictogram(EXAMPLE), 50),
          'Ini diagram gambar. Setiap gambar mewakili satu benda.',
        ),
        createSlide(createRowPictogram(EXAMPLE), ...EXAMPLE.map(createCountSpeech)),
      ],
      items: createDataSets(random).map((categories) => {
        const category = pickElement(categories, random);
        return {
          ...createNumberOptions(category.count, [1, 6], random),
          prompt: composeSpeech('Lihat diagramnya.', 'Hitung banyaknya', category.noun),
          explanation: createCountSpeech(category),
          stimulus: createRowPictogram(categories),
        };
      }),
    }),
    columns: (random) => ({
      type: 'choice',
      thumbnail: createColumnPictogram(EXAMPLE),
      introduction: [
        createSlide(
          createColumnPictogram(EXAMPLE),
          'Diagram juga bisa tegak. Makin tinggi susunannya, makin banyak bendanya.',
        ),
      ],
      items: createDataSets(random).map((categories, index) =>
        createExtremeItem(
          categories,
          index % 2 === 0 ? 'banyak' : 'sedikit',
          createColumnPictogram(categories),
          random,
        ),
      ),
    }),
    difference: (random) => ({
      type: 'choice',
      thumbnail: createPicture('math_minus'),
      introduction: [
        createSlide(
          createRowPictogram(EXAMPLE.slice(0, 2)),
          'Pasangkan apel dengan jeruk. Dua jeruk tidak punya pasangan. Jadi, selisihnya dua.',
        ),
      ],
      items: createDataSets(random).map((categories) => {
        const pair = categories.slice(0, 2);
        const [larger, smaller] = [
          getElement(sortDescending(pair), 0),
          getElement(sortDescending(pair), 1),
        ];
        return {
          ...createNumberOptions(larger.count - smaller.count, [1, 5], random),
          prompt: composeSpeech('Hitung selisih', larger.noun, 'dan', smaller.noun),
          explanation: createEquationSpeech([larger.count, '−', smaller.count]),
          stimulus: createRowPictogram(pair),
        };
      }),
    }),
  },
  practice: {
    'build-row': (random) => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createRowPictogram(EXAMPLE)),
      itemCount: 4,
      items: createDataSets(random, [2, 3, 4]).map((categories) => {
        const category = pickElement(categories, random);
        return {
          variant: 'quantity',
          prompt: composeSpeech(
            'Isi baris diagramnya. Taruh satu gambar untuk setiap',
            category.noun,
          ),
          explanation: createCountSpeech(category),
          stimulus: createMixedPile(categories, random),
          supplies: [{ tile: createCategoryCard(category), tileCount: MAX_CATEGORY_COUNT }],
          expectedTotal: category.count,
        };
      }),
    }),
    'find-count': (random) => ({
      type: 'choice',
      thumbnail: createPicture('fingers_4'),
      items: createDataSets(random).map((categories) => {
        const category = pickElement(categories, random);
        return {
          ...createOptions(category, categories, createCategoryCard, random),
          prompt: composeSpeech('Lihat diagramnya.', 'Sentuh yang banyaknya', category.count),
          explanation: createCountSpeech(category),
          stimulus: createColumnPictogram(categories),
        };
      }),
    }),
    'match-counts': (random) => ({
      type: 'match',
      thumbnail: createPicture('bus'),
      itemCount: 4,
      items: createDataSets(random).map((categories) => ({
        prompt: composeSpeech('Lihat diagramnya.', 'Tarik garis ke angkanya.'),
        stimulus: createRowPictogram(categories),
        pairs: categories.map((category) => ({
          left: createCategoryCard(category),
          right: createNumeralCard(category.count),
        })),
      })),
    }),
    total: (random) => ({
      type: 'count',
      thumbnail: createPicture('math_plus'),
      itemCount: 3,
      items: createDataSets(random).map(([, ...categories]) => ({
        prompt: composeSpeech('Sentuh dan hitung gambar di semua baris.'),
        stimulus: createRowPictogram(categories),
        groups: categories.map((category) => ({
          member: createCategoryCard(category).visual,
          count: category.count,
        })),
        arrangement: 'rows',
        question: {
          ...createNumberOptions(
            categories.reduce((sum, { count }) => sum + count, 0),
            [2, 10],
            random,
          ),
          prompt: composeSpeech('Ada berapa semuanya?'),
        },
      })),
    }),
    'choose-chart': (random) => ({
      type: 'choice',
      thumbnail: createMixedPile(EXAMPLE, random),
      itemCount: 4,
      items: createDataSets(random).map((categories) => {
        const pair = categories.slice(1);
        const createChartCard = (rows: readonly Category[]): Card => ({
          value: rows.map(({ noun, count }) => `${count} ${noun}`).join(', '),
          visual: createRowPictogram(rows),
          speech: rows.flatMap(createCountSpeech),
        });
        return {
          prompt: composeSpeech('Diagram mana yang cocok dengan gambar ini?'),
          stimulus: createMixedPile(pair, random),
          answer: createChartCard(pair),
          distractors: [
            createChartCard(
              pair.map(({ noun }, index) => ({ noun, count: getElement(pair, 1 - index).count })),
            ),
          ],
        };
      }),
    }),
    rank: (random) => ({
      type: 'sequence',
      thumbnail: createPicture('piala'),
      itemCount: 4,
      items: createDataSets(random).map((categories) => ({
        variant: 'ordering',
        prompt: composeSpeech('Lihat diagramnya.', 'Urutkan dari yang paling banyak.'),
        stimulus: createRowPictogram(categories),
        cards: sortDescending(categories).map(createCategoryCard),
      })),
    }),
  },
  review: {
    'review-reading': ['columns', 'read', 'find-count', 'choose-chart', 'difference'],
    'review-building': ['build-row', 'sort'],
  },
});
