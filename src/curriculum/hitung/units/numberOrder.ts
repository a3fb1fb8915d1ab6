import { DOT_PICTURES } from '@/data/dotPictures';
import { drawFinishedPicture } from '@/data/dotPictures/dotGeometry';
import type { ActivityContent } from '@/types/activity';
import { createRange, getElement } from '@/utils/array';
import { createNumberCard, getWordPicture } from '../../common/cards';
import { createDotsItem } from '../../common/dots';
import { createBlockTower } from '../../common/math/builders/comparisons';
import {
  buildHiddenNumber,
  buildNeighborChoice,
  createNumberGapItem,
  createOrderingItem,
  createStreetDiagram,
  createTrainDiagram,
} from '../../common/math/builders/ordering';
import { createEquation } from '../../common/math/equations';
import { addCaption, createNumeral } from '../../common/math/parts';
import { createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
  createRow,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';

function buildCountdown(firstValues: readonly number[]): ActivityContent<'sequence'> {
  const createCountdown = (firstValue: number) => createRange(firstValue - 4, firstValue).reverse();
  const example = createCountdown(getElement(firstValues, 0));
  return {
    type: 'sequence',
    thumbnail: getWordPicture('roket'),
    introduction: [
      createSlide(
        addCaption(getWordPicture('roket'), createRow(...example.map(createNumeral))),
        'Ayo hitung mundur!',
        ...example,
      ),
    ],
    items: firstValues.map((value) => ({
      ...createOrderingItem(createCountdown(value)),
      givenIndexes: [0],
    })),
  };
}

/** An attempt joins one picture for each of `numberLists`. */
function buildDotToDot(numberLists: readonly (readonly number[])[]): ActivityContent<'dots'> {
  const items = numberLists.flatMap((numbers) =>
    DOT_PICTURES[numbers.length === 20 ? 20 : 10].map((picture) => ({
      ...createDotsItem(picture, numbers),
      topic: numbers.join(),
    })),
  );
  return {
    type: 'dots',
    thumbnail: drawFinishedPicture(getElement(items, 0).picture),
    itemCount: numberLists.length,
    items,
  };
}

export const ORDER_TO_TEN: UnitDefinition = {
  slug: 'order-ten',
  titleId: 'Urutan Bilangan',
  tier: 'core',
  skillIds: ['number-ordering'],
  thumbnail: createPicture('math_locomotive'),
  homeIdea:
    'Tulis angka 1 sampai 10 pada potongan kertas dan urutkan bersama. Saat anak menutup mata, ambil satu. Angka berapa yang hilang?',
  activities: {
    towers: () => {
      const createTowerCard = (count: number) => createNumberCard(count, createBlockTower(count));
      const counts = createRange(1, 5);
      const staircase = createComposition(
        220,
        196,
        counts.map((count) => createLayer(createBlockTower(count), [(count - 1) * 40, 0, 60, 196])),
      );
      return {
        type: 'sequence',
        thumbnail: staircase,
        introduction: [createSlide(staircase, 'Ayo naik tangga bilangan!', ...counts)],
        isOrdered: true,
        items: [[1, 2, 3], [3, 4, 5], [1, 2, 3, 4], [2, 3, 4, 5], counts].map((values) => ({
          ...createOrderingItem(values, createTowerCard),
          sizeTrend: 'increasing',
        })),
      };
    },
    line: (random) => buildHiddenNumber([0, 10], random),
    train: (random) => ({
      type: 'drag',
      thumbnail: createPicture('math_locomotive'),
      items: createRange(1, 7).map((start) =>
        createNumberGapItem(start, createTrainDiagram(), random),
      ),
    }),
    forwards: () => ({
      type: 'sequence',
      thumbnail: createEquation([1, 2, 3]),
      items: createRange(2, 7).map((start) => createOrderingItem(createRange(start, start + 3))),
    }),
    backwards: () => buildCountdown([5, 4, 6, 7, 8, 9, 10]),
    dots: () => buildDotToDot([createRange(1, 10), createRange(1, 10).reverse()]),
    neighbors: (random) => buildNeighborChoice([0, 10], random),
  },
};

export const ORDER_TO_TWENTY: UnitDefinition = {
  slug: 'order-twenty',
  titleId: 'Urutkan sampai Dua Puluh',
  tier: 'core',
  skillIds: ['number-ordering'],
  thumbnail: createPicture('katak'),
  homeIdea:
    'Lihat tanggal 1 sampai 20 di kalender. Tutup satu tanggal dengan jari, lalu minta anak menebaknya dan menyebut tanggal sebelum dan sesudahnya.',
  activities: {
    line: (random) => buildHiddenNumber([10, 20], random),
    houses: (random) => ({
      type: 'drag',
      thumbnail: getWordPicture('rumah'),
      items: createRange(8, 16).map((start) =>
        createNumberGapItem(start, createStreetDiagram(), random),
      ),
    }),
    forwards: () => ({
      type: 'sequence',
      thumbnail: createMoveThumbnail(createNumeral(11)),
      items: createRange(9, 17).map((start) => createOrderingItem(createRange(start, start + 3))),
    }),
    neighbors: (random) => buildNeighborChoice([10, 20], random),
    backwards: () => buildCountdown([20, 19, 17, 16, 15, 13, 12]),
    dots: () => buildDotToDot([createRange(1, 20), createRange(11, 20).reverse()]),
    scattered: () => ({
      type: 'sequence',
      thumbnail: createMoveThumbnail(createNumeral(20)),
      items: [
        [2, 9, 12, 20],
        [7, 11, 14, 17],
        [5, 10, 15, 20],
        [8, 13, 16, 18],
        [3, 9, 13, 19],
        [6, 10, 12, 16],
      ].map((values) => createOrderingItem(values)),
    }),
  },
};
