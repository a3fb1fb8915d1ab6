import type { PictureKey } from '@/data/pictureKeys.generated';
import { SHAPES } from '@/data/shapes';
import type { ActivityContent } from '@/types/activity';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { pickElement, type Random } from '@/utils/random';
import { createNamedCard, createPictureCard, getWordPicture } from '../../common/cards';
import { createUnknownBox } from '../../common/math/parts';
import { createSortItem } from '../../common/sorting';
import { composeSpeech, createSlide } from '../../common/speech';
import {
  createComposition,
  createLayer,
  createMoveThumbnail,
  createPicture,
  createShape,
} from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import { createShapePictures, type PlaneShapeId } from '../builders/shapePictures';
import {
  createShapeColourItems,
  createShapeOptions,
  createShapeVariantCard,
  pickDistractorShapeIds,
  PLANE_SHAPE_IDS,
} from '../builders/shapes';

const SHAPE_FACTS: Record<
  PlaneShapeId,
  { fact: string; riddle: string; nouns: readonly string[] }
> = {
  circle: {
    fact: 'Lingkaran itu bundar dan tidak punya sudut.',
    riddle: 'Mana yang tidak punya sudut?',
    nouns: ['roda', 'donat', 'kancing'],
  },
  triangle: {
    fact: 'Segitiga punya tiga sisi dan tiga sudut.',
    riddle: 'Mana yang punya tiga sudut?',
    nouns: ['rambu', 'penggaris'],
  },
  square: {
    fact: 'Persegi punya empat sisi yang sama panjang.',
    riddle: 'Mana yang punya empat sisi?',
    nouns: ['jendela', 'ubin'],
  },
  rectangle: {
    fact: 'Persegi panjang ini punya dua sisi panjang dan dua sisi pendek.',
    riddle: 'Mana yang punya empat sisi?',
    nouns: ['pintu', 'amplop'],
  },
};
const OBJECT_PICTURES: Readonly<Record<string, PictureKey>> = {
  kancing: 'shape_button',
  rambu: 'shape_road_sign',
  penggaris: 'shape_set_square',
  ubin: 'shape_floor_tile',
  amplop: 'surat',
};

function createObjectCard(noun: string): Card {
  const pictureKey = OBJECT_PICTURES[noun];
  return pictureKey ? createNamedCard(noun, createPicture(pictureKey)) : createPictureCard(noun);
}

function buildShapeNaming(
  shapeIds: readonly PlaneShapeId[],
  distractorCount: number,
  random: Random,
): ActivityContent {
  return {
    type: 'choice',
    thumbnail: createShape(getElement(shapeIds, 0), 'blue'),
    introduction: shapeIds.map((shapeId) =>
      createSlide(
        createShapeVariantCard(shapeId, random).visual,
        'Ini',
        SHAPES[shapeId].name,
        SHAPE_FACTS[shapeId].fact,
      ),
    ),
    items: shapeIds.flatMap((shapeId) =>
      [0, 1, 2].map((variantIndex) => {
        const options = createShapeOptions(shapeId, random, variantIndex);
        return {
          ...options,
          prompt: composeSpeech('Sentuh gambar', SHAPES[shapeId].name),
          distractors: options.distractors.slice(0, distractorCount),
        };
      }),
    ),
  };
}

const SORTED_PAIRS: readonly (readonly PlaneShapeId[])[] = [
  ['circle', 'triangle'],
  ['square', 'circle'],
  ['triangle', 'square'],
  ['circle', 'rectangle'],
  ['rectangle', 'triangle'],
];

export const PLANE_SHAPES: UnitDefinition = {
  slug: 'shapes',
  titleId: 'Mengenal Bentuk',
  tier: 'core',
  skillIds: ['plane-shapes'],
  thumbnail: createComposition(100, 100, [
    createLayer(createShape('triangle', 'green'), [23, 0, 54, 54]),
    createLayer(createShape('circle', 'red'), [0, 50, 50, 50]),
    createLayer(createShape('square', 'blue'), [50, 50, 50, 50]),
  ]),
  homeIdea:
    'Bentuk segitiga dan persegi dari stik es krim, lalu lingkaran dari tali. Ajak anak meraba sisinya, menghitung sudutnya, dan mencari bentuk yang sama di rumah.',
  activities: {
    'circle-triangle': (random) => buildShapeNaming(['circle', 'triangle'], 1, random),
    'square-rectangle': (random) => buildShapeNaming(['square', 'rectangle'], 2, random),
    colour: (random) => ({
      type: 'colour',
      thumbnail: getWordPicture('krayon'),
      items: createShapePictures().flatMap((picture) => createShapeColourItems(picture, random)),
    }),
    sort: (random) => ({
      type: 'drag',
      thumbnail: createMoveThumbnail(createShape('triangle', 'orange')),
      items: SORTED_PAIRS.map((shapeIds) =>
        createSortItem(
          composeSpeech('Kumpulkan bentuk yang sama.'),
          shapeIds.map((shapeId) => ({
            label: createNamedCard(SHAPES[shapeId].name, createShape(shapeId, 'gray')),
            members: [1, 2].map((variantIndex) =>
              createShapeVariantCard(shapeId, random, variantIndex),
            ),
          })),
        ),
      ),
    }),
    objects: (random) => ({
      type: 'match',
      thumbnail: getWordPicture('roda'),
      items: [...PLANE_SHAPE_IDS, ...PLANE_SHAPE_IDS].map((firstShapeId) => ({
        prompt: composeSpeech('Tarik garis dari benda ke bentuknya.'),
        pairs: [firstShapeId, ...pickDistractorShapeIds(firstShapeId, random)].map((shapeId) => ({
          left: createObjectCard(pickElement(SHAPE_FACTS[shapeId].nouns, random)),
          right: createShapeVariantCard(shapeId, random),
        })),
      })),
    }),
    riddles: (random) => ({
      type: 'choice',
      thumbnail: createUnknownBox(),
      items: PLANE_SHAPE_IDS.flatMap((shapeId) =>
        [1, 2].map((variantIndex) => ({
          ...createShapeOptions(shapeId, random, variantIndex),
          prompt: composeSpeech(SHAPE_FACTS[shapeId].riddle),
          explanation: composeSpeech(SHAPE_FACTS[shapeId].fact),
        })),
      ),
    }),
  },
};
