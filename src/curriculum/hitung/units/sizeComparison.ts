import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { createNamedCard, getWordPicture } from '../../common/cards';
import {
  createBuilding,
  createCandle,
  createPalm,
  createPencil,
  createScaledPicture,
  createSizeItems,
  createSizeSlides,
  createTrain,
  createWorm,
  type Dimension,
  type SizedVisualFactory,
} from '../../common/math/builders/sizes';
import { createSortItem } from '../../common/sorting';
import { composeSpeech } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

const SIZE: Dimension = ['kecil', 'besar'];
const LENGTH: Dimension = ['pendek', 'panjang'];
const HEIGHT: Dimension = ['pendek', 'tinggi'];
const THREE_SIZES = Object.entries({ kecil: 0.38, sedang: 0.66, besar: 1 });
const ANIMAL_FOODS = Object.entries({
  kelinci: 'wortel',
  kucing: 'ikan',
  beruang: 'madu',
  ayam: 'jagung',
  gajah: 'semangka',
});

function buildPairChoice(
  factories: readonly SizedVisualFactory[],
  dimension: Dimension,
): ActivityContent {
  const introduction = createSizeSlides(getElement(factories, 0), dimension);
  return {
    type: 'choice',
    thumbnail: getElement(introduction, 0).visual,
    introduction,
    items: factories.flatMap((createVisual, index) =>
      createSizeItems(createVisual, dimension, [0.45 + index * 0.05, 1]),
    ),
  };
}

function createSizeCard(noun: string, [name, fraction]: readonly [string, number]): Card {
  return createNamedCard(name, createScaledPicture(noun)(fraction));
}

export const SIZE_COMPARISON: UnitDefinition = {
  slug: 'sizes',
  titleId: 'Besar dan Kecil',
  tier: 'core',
  skillIds: ['size-comparison'],
  thumbnail: createComposition(100, 100, [
    createLayer(createPicture('gajah'), [24, 4, 76, 76]),
    createLayer(createPicture('gajah'), [0, 58, 38, 38]),
  ]),
  homeIdea:
    'Jajarkan sandal seluruh keluarga dengan tumit menempel ke dinding. Tanyakan mana yang paling panjang dan paling pendek, lalu bandingkan tinggi pemiliknya.',
  activities: {
    size: () => buildPairChoice(['gajah', 'bola', 'ikan', 'durian'].map(createScaledPicture), SIZE),
    sort: () => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(getWordPicture('bola')),
      items: ['bola', 'mangga', 'kado', 'boneka', 'kura-kura', 'topi'].map((noun) =>
        createSortItem(
          composeSpeech('Pisahkan yang besar dan yang kecil.'),
          Object.entries({ besar: 1, kecil: 0.5 }).map((size) => {
            const card = createSizeCard(noun, size);
            return { label: createSizeCard('keranjang', size), members: [card, card] };
          }),
        ),
      ),
    }),
    length: () => buildPairChoice([createPencil, createWorm, createTrain], LENGTH),
    height: () => buildPairChoice([createPalm, createCandle, createBuilding], HEIGHT),
    feed: () => ({
      type: 'match',
      thumbnail: getWordPicture('beruang'),
      items: ANIMAL_FOODS.map(([animal, food]) => ({
        prompt: composeSpeech('Kecil, sedang, besar. Tarik garis ke makanan yang ukurannya cocok.'),
        pairs: THREE_SIZES.map((size) => ({
          left: createSizeCard(animal, size),
          right: createSizeCard(food, size),
        })),
      })),
    }),
    extremes: () => {
      const fractions = [0.45, 0.72, 1];
      return {
        type: 'choice',
        thumbnail: getWordPicture('jerapah'),
        items: [
          ...createSizeItems(createScaledPicture('ayam'), SIZE, fractions),
          ...[createWorm, createTrain].flatMap((factory) =>
            createSizeItems(factory, LENGTH, fractions),
          ),
          ...[createPalm, createCandle].flatMap((factory) =>
            createSizeItems(factory, HEIGHT, fractions),
          ),
        ],
      };
    },
  },
};
