import type { ColorId } from '@/data/colors';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import type { Visual } from '@/types/visual';
import { getElement } from '@/utils/array';
import { createPictureCard } from '../../shared/cards';
import { createWindows } from '../../shared/sampling';
import { createComposition, createLayer, createPicture } from '../../shared/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createShapeCard, createSizeCards } from '../builders/attributeCards';
import {
  createBeadItem,
  createCopyItem,
  createExtendItem,
  createNextChoiceItems,
  createPatternSlide,
  createRow,
} from '../builders/patterns';

/** Neighbors differ in both color and outline. */
const FRUITS = ['apel', 'pisang', 'anggur', 'jeruk', 'semangka', 'nanas'];
const ANIMALS = ['kucing', 'ikan', 'ayam', 'gajah', 'bebek', 'sapi'];
const BEAD_COLOR_IDS: readonly ColorId[] = ['red', 'blue', 'yellow', 'green', 'pink', 'purple'];

function getFruitMotifs(): Card[][] {
  return createWindows(FRUITS.map(createPictureCard), 2);
}

function createCheckerThumbnail(first: Visual, second: Visual): Visual {
  return createComposition(100, 100, [
    createLayer(first, [0, 0, 48, 48]),
    createLayer(second, [52, 0, 48, 48]),
    createLayer(first, [0, 52, 48, 48]),
    createLayer(second, [52, 52, 48, 48]),
  ]);
}

/** Each item extends a pattern of two neighbors in `cards`, with the third as a distractor. */
function buildExtension(cards: readonly Card[]): ActivityContent {
  return {
    type: 'drag',
    thumbnail: createCheckerThumbnail(getElement(cards, 0).visual, getElement(cards, 1).visual),
    items: createWindows(cards, 3).map((neighbors) =>
      createExtendItem(neighbors.slice(0, 2), getElement(neighbors, 2)),
    ),
  };
}

export const FIRST_PATTERNS: UnitDefinition = {
  slug: 'ab',
  titleId: 'Pola Pertamaku',
  tier: 'free',
  skillIds: ['pattern-ab'],
  thumbnail: createCheckerThumbnail(createPicture('apel'), createPicture('pisang')),
  homeIdea:
    'Susun sendok, garpu, sendok, garpu di meja. Ucapkan polanya bersama, lalu minta anak melanjutkannya.',
  activities: {
    copy: () => ({
      type: 'drag',
      thumbnail: createRow(getElement(getFruitMotifs(), 0), true),
      introduction: [createPatternSlide(getElement(getFruitMotifs(), 0), true)],
      items: getFruitMotifs().map(createCopyItem),
    }),
    fruit: () => ({
      type: 'choice',
      thumbnail: createCheckerThumbnail(createPicture('anggur'), createPicture('jeruk')),
      items: getFruitMotifs().flatMap((motif) => createNextChoiceItems(motif, true)),
    }),
    shapes: () =>
      buildExtension([
        createShapeCard('circle', 'red'),
        createShapeCard('square', 'blue'),
        createShapeCard('star', 'yellow'),
        createShapeCard('triangle', 'green'),
        createShapeCard('heart', 'purple'),
      ]),
    sizes: () => ({
      type: 'choice',
      thumbnail: createRow(createSizeCards('bola'), false),
      items: ['bola', 'balon', 'bintang', 'ikan', 'donat', 'pohon'].flatMap((word) =>
        createNextChoiceItems(createSizeCards(word), false),
      ),
    }),
    beads: () => ({
      type: 'colour',
      thumbnail: createPicture('krayon'),
      items: createWindows(BEAD_COLOR_IDS, 3).map((colorIds, index) =>
        createBeadItem(colorIds.slice(0, 2), getElement(colorIds, 2), 2 + (index % 2)),
      ),
    }),
    review: () => buildExtension(ANIMALS.map(createPictureCard)),
  },
};
