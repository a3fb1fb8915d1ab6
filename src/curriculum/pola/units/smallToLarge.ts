import { createLineClip, createWordClip } from '@/data/narration/clips';
import type { Card, Slide } from '@/types/items/item';
import { createRange, getElement } from '@/utils/array';
import { createComposition, createLayer, createPicture } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createCardCollage, createNamedSortItem } from '../builders/classification';
import { createPaintBalloonItem } from '../builders/paintByAttribute';
import { createRowCard } from '../builders/patterns';
import {
  createExtremeItems,
  createRankMatchItem,
  createSeriationItem,
  createSizeSeries,
} from '../builders/seriation';

const ANIMAL_FOODS = [
  ['kelinci', 'wortel'],
  ['kucing', 'ikan'],
  ['monyet', 'pisang'],
  ['ayam', 'jagung'],
  ['gajah', 'semangka'],
  ['ulat', 'daun'],
] as const;
const TOY_PAIRS = [
  ['bola', 'boneka'],
  ['dadu', 'robot'],
  ['boneka', 'drum'],
  ['bola', 'dadu'],
  ['robot', 'drum'],
];

function createSizeSlide(series: readonly Card[]): Slide {
  const { visual, speech } = createRowCard(series);
  return { visual, speech: [createLineClip('Lihat, ukurannya berbeda.'), ...speech] };
}

export const SMALL_TO_LARGE: UnitDefinition = {
  slug: 'sizes',
  titleId: 'Kecil ke Besar',
  tier: 'core',
  skillIds: ['seriation'],
  thumbnail: createComposition(100, 100, [
    createLayer(createPicture('gajah'), [28, 8, 72, 72]),
    createLayer(createPicture('gajah'), [0, 54, 38, 38]),
  ]),
  homeIdea:
    'Jajarkan sandal anak, ibu, dan ayah. Minta anak mengurutkannya dari yang paling kecil, lalu membalik urutannya.',
  activities: {
    extremes: () => ({
      type: 'choice',
      thumbnail: createCardCollage(createSizeSeries('bola')),
      introduction: [createSizeSlide(createSizeSeries('bola'))],
      items: ['bola', 'apel', 'rumah', 'payung', 'donat'].flatMap((word) =>
        createExtremeItems(createSizeSeries(word), 'size'),
      ),
    }),
    balloons: (random) => ({
      type: 'colour',
      thumbnail: createPicture('balon'),
      items: createRange(0, 8).map((index) => createPaintBalloonItem(index % 3, index, random)),
    }),
    ascending: () => ({
      type: 'sequence',
      thumbnail: createCardCollage(createSizeSeries('bebek')),
      items: ['bebek', 'gajah', 'ikan', 'kura-kura', 'sapi', 'kupu-kupu', 'ayam'].map((word) =>
        createSeriationItem(createSizeSeries(word), 'size', 'increasing'),
      ),
    }),
    feed: () => ({
      type: 'match',
      thumbnail: createPicture('kelinci'),
      items: ANIMAL_FOODS.map(([animal, food]) =>
        createRankMatchItem(
          'Makin besar hewannya, makin besar makanannya. Ayo, pasangkan!',
          createSizeSeries(animal),
          createSizeSeries(food),
        ),
      ),
    }),
    boxes: () => ({
      type: 'drag',
      thumbnail: createPicture('kardus'),
      itemCount: 4,
      items: TOY_PAIRS.map((words) =>
        createNamedSortItem(
          'Masukkan mainan ke kardus sesuai ukurannya.',
          createSizeSeries('kardus').map((label, rank) => ({
            label: { ...label, isSilent: false },
            members: words.map((word) => ({
              ...getElement(createSizeSeries(word), rank),
              value: `${word} ${label.value}`,
              speech: [createWordClip(word), ...label.speech],
            })),
          })),
        ),
      ),
    }),
    descending: () => ({
      type: 'sequence',
      thumbnail: createCardCollage(createSizeSeries('kado').reverse()),
      introduction: [createSizeSlide(createSizeSeries('kado').reverse())],
      items: ['kado', 'ember', 'pohon', 'ketupat', 'panci', 'bus', 'durian'].map((word) =>
        createSeriationItem(createSizeSeries(word), 'size', 'decreasing'),
      ),
    }),
  },
};
