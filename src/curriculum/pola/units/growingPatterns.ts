import type { ColorId } from '@/data/colors';
import { createLineClip, createNumberClip } from '@/data/narration/clips';
import type { Card, Slide } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { createRange, getCyclicElement, getElement } from '@/utils/array';
import {
  createNamedCard,
  createNumberCard,
  getWordPicture,
  markCardSilent,
} from '../../common/cards';
import { createPicture, createShape } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  createGrowthOptions,
  createGrowthQuestion,
  createMemberRow,
  createRowStack,
  createTower,
  createTowerRow,
} from '../builders/growth';
import { createSeriationItem } from '../builders/seriation';

const TOWER_COLOR_IDS: readonly ColorId[] = ['red', 'blue', 'green'];
const MAX_COUNT = 6;
const GROWING_COUNTS = [
  [1, 2, 3, 4],
  [2, 3, 4, 5],
  [1, 2, 3, 4, 5],
  [3, 4, 5, 6],
];
const SHRINKING_COUNTS = [
  [4, 3, 2, 1],
  [5, 4, 3, 2],
  [6, 5, 4, 3],
];

function createTowerCard(count: number, capacity: number, colorId: ColorId): Card {
  return markCardSilent(createNumberCard(count, createTower(count, capacity, colorId)));
}

function createStepSpeech(step: number) {
  return [
    createLineClip(step > 0 ? 'Selalu bertambah' : 'Selalu berkurang'),
    createNumberClip(Math.abs(step)),
  ];
}

function createGrowthSlide(
  counts: readonly number[],
  createStages: (counts: readonly number[]) => Visual,
): Slide {
  const step = getElement(counts, 1) - getElement(counts, 0);
  return {
    visual: createStages(counts),
    speech: [...counts.map(createNumberClip), ...createStepSpeech(step)],
  };
}

export const GROWING_PATTERNS: UnitDefinition = {
  slug: 'growing',
  titleId: 'Pola Bertumbuh',
  tier: 'core',
  skillIds: ['growing-pattern'],
  thumbnail: createPicture('prop_blocks_tower'),
  homeIdea:
    'Buat tangga dari balok mainan: satu, dua, lalu tiga. Minta anak membuat anak tangga berikutnya dan menceritakan berapa yang bertambah.',
  activities: {
    towers: () => ({
      type: 'choice',
      thumbnail: createTowerRow([1, 2, 3], 3, 'red'),
      introduction: [
        createGrowthSlide([1, 2, 3, 4], (counts) => createTowerRow(counts, 4, 'blue', 1)),
      ],
      items: GROWING_COUNTS.flatMap((counts) =>
        TOWER_COLOR_IDS.map((colorId) => ({
          ...createGrowthQuestion(counts, 'Mana menara berikutnya?', (stages) =>
            createTowerRow(stages, Math.max(...counts), colorId),
          ),
          ...createGrowthOptions(counts, MAX_COUNT, (count) =>
            createTowerCard(count, MAX_COUNT, colorId),
          ),
        })),
      ),
    }),
    stairs: () => ({
      type: 'sequence',
      thumbnail: createTowerRow([2, 3, 4], 4, 'green'),
      items: TOWER_COLOR_IDS.flatMap((colorId, index) => {
        const series = createRange(1, 5).map((count) => createTowerCard(count, 5, colorId));
        return [[0, index + 1], [index]].map((givenIndexes) =>
          createSeriationItem(series, 'height', 'increasing', givenIndexes),
        );
      }),
    }),
    rows: () => ({
      type: 'choice',
      thumbnail: createRowStack([1, 2, 3], 3, getWordPicture('bebek')),
      items: GROWING_COUNTS.filter((counts) => counts.length === 4).flatMap((counts) =>
        ['bebek', 'ikan', 'kumbang'].map((word) => ({
          ...createGrowthQuestion(counts, 'Ada berapa di baris berikutnya?', (stages) =>
            createRowStack(stages, Math.max(...counts), getWordPicture(word)),
          ),
          ...createGrowthOptions(counts, MAX_COUNT + 1, createNumberCard),
        })),
      ),
    }),
    shrinking: () => ({
      type: 'choice',
      thumbnail: createRowStack([3, 2, 1], 3, getWordPicture('donat')),
      introduction: [
        createGrowthSlide([4, 3, 2, 1], (counts) =>
          createRowStack(counts, 4, getWordPicture('apel')),
        ),
      ],
      items: SHRINKING_COUNTS.flatMap((counts) =>
        ['donat', 'stroberi', 'jeruk'].map(getWordPicture).map((member) => ({
          ...createGrowthQuestion(counts, 'Mana baris berikutnya?', (stages) =>
            createRowStack(stages, Math.max(...counts), member),
          ),
          ...createGrowthOptions(counts, 4, (count) =>
            createNumberCard(count, createMemberRow(member, count, 4)),
          ),
        })),
      ),
    }),
    build: () => ({
      type: 'drag',
      thumbnail: createTowerRow([1, 2, null], 3, 'blue'),
      items: [...GROWING_COUNTS, ...SHRINKING_COUNTS.slice(0, 2)].map((counts, index) => {
        const colorId = getCyclicElement(TOWER_COLOR_IDS, index);
        return {
          ...createGrowthQuestion(
            counts,
            'Ambil balok untuk menara berikutnya, lalu sentuh tanda centang.',
            (stages) => createTowerRow(stages, Math.max(...counts), colorId),
          ),
          variant: 'quantity',
          supplies: [
            { tile: createNamedCard('balok', createShape('square', colorId)), tileCount: 8 },
          ],
          expectedTotal: getElement(counts, counts.length - 1),
          backgroundKey: 'field_mat',
        };
      }),
    }),
    step: () => ({
      type: 'choice',
      thumbnail: createTowerRow([1, 3, 5], 5, 'blue', 2),
      introduction: [
        createGrowthSlide([1, 3, 5], (counts) => createTowerRow(counts, 5, 'blue', 2)),
      ],
      items: [
        [1, 2, 3],
        [2, 3, 4],
        [3, 4, 5],
        [1, 3, 5],
        [2, 4, 6],
        [1, 4, 7],
      ].map((counts, index) => {
        const step = getElement(counts, 1) - getElement(counts, 0);
        const colorId = getCyclicElement(TOWER_COLOR_IDS, index);
        return {
          topic: String(step),
          prompt: [
            ...counts.map(createNumberClip),
            createLineClip('Baloknya selalu bertambah berapa?'),
          ],
          explanation: createStepSpeech(step),
          stimulus: createTowerRow(counts, Math.max(...counts), colorId, step),
          ...createGrowthOptions([step], 3, createNumberCard),
        };
      }),
    }),
  },
};
