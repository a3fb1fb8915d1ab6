import { createLineClip } from '@/data/narration/clips';
import type { Card, Slide } from '@/types/items/item';
import { createRange } from '@/utils/array';
import { pickElements } from '@/utils/random';
import { createPicture, createShape } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  createAttributeLabel,
  createFigureCard,
  createTable,
  VALUE_INDEXES,
} from '../builders/attributes';
import { createCardCollage } from '../builders/classification';
import { createPaintShapesItem, PAINTABLE_SHAPE_IDS } from '../builders/paintByAttribute';
import { createCollage } from '../visuals/arrangements';

function createLabels(colorIndex: number, shapeIndex: number): Card[] {
  return [createAttributeLabel('shape', shapeIndex), createAttributeLabel('color', colorIndex)];
}

function createFigureSlide(colorIndex: number, shapeIndex: number): Slide {
  const figure = createFigureCard(colorIndex, shapeIndex);
  return {
    visual: createCardCollage([...createLabels(colorIndex, shapeIndex), figure]),
    speech: [createLineClip('Lihat bentuknya, lihat warnanya. Ini'), ...figure.speech],
  };
}

/** One distractor shares the color and one the shape, so a single attribute is not enough. */
function createOptions(colorIndex: number, shapeIndex: number) {
  return {
    answer: createFigureCard(colorIndex, shapeIndex),
    distractors: [
      createFigureCard(colorIndex, shapeIndex + 1),
      createFigureCard(colorIndex + 1, shapeIndex),
      createFigureCard(colorIndex + 1, shapeIndex + 1),
    ],
  };
}

/** Two figures per color. */
function mapFigures<T>(createItem: (colorIndex: number, shapeIndex: number) => T): T[] {
  return VALUE_INDEXES.flatMap((index) => [createItem(index, index), createItem(index, index + 2)]);
}

export const TWO_ATTRIBUTES: UnitDefinition = {
  slug: 'two-attributes',
  titleId: 'Dua Ciri',
  tier: 'core',
  skillIds: ['multi-attribute-classification'],
  thumbnail: createCollage([
    createShape('star', 'yellow'),
    createShape('heart', 'yellow'),
    createShape('star', 'green'),
    createShape('heart', 'green'),
  ]),
  homeIdea:
    'Bermainlah detektif di ruang tamu. Beri dua petunjuk sekaligus, misalnya “bundar dan putih”, lalu minta anak mencari bendanya. Setelah itu, bertukar peran.',
  activities: {
    listen: () => ({
      type: 'choice',
      thumbnail: createFigureCard(0, 1).visual,
      introduction: [createFigureSlide(0, 1), createFigureSlide(1, 1)],
      items: mapFigures(createOptions).map((options) => ({
        prompt: [createLineClip('Ayo, cari'), ...options.answer.speech],
        ...options,
      })),
    }),
    combine: () => ({
      type: 'choice',
      thumbnail: createFigureSlide(3, 4).visual,
      items: mapFigures((colorIndex, shapeIndex) => ({
        prompt: [createLineClip('Mana yang bentuk dan warnanya seperti ini?')],
        stimulus: createCardCollage(createLabels(colorIndex, shapeIndex)),
        ...createOptions(colorIndex, shapeIndex),
      })),
    }),
    describe: () => ({
      type: 'match',
      thumbnail: createCardCollage(createLabels(1, 3)),
      items: mapFigures((colorIndex, shapeIndex) => ({
        prompt: [createLineClip('Tarik garis dari gambar ke dua cirinya.')],
        pairs: (
          [
            [colorIndex, shapeIndex],
            [colorIndex + 1, shapeIndex],
            [colorIndex, shapeIndex + 1],
          ] as const
        ).map(([pairColorIndex, pairShapeIndex]) => {
          const left = createFigureCard(pairColorIndex, pairShapeIndex);
          return {
            left,
            right: {
              ...left,
              visual: createCardCollage(createLabels(pairColorIndex, pairShapeIndex)),
            },
          };
        }),
      })),
    }),
    'small-table': () => {
      const { solvedVisual } = createTable(0, 2, []);
      return {
        type: 'drag',
        thumbnail: solvedVisual,
        introduction: [
          {
            visual: solvedVisual,
            speech: [createLineClip('Ke samping, warnanya sama. Ke bawah, bentuknya sama.')],
          },
        ],
        items: VALUE_INDEXES.map((index) => createTable(index, 2, createRange(0, 3)).item),
      };
    },
    paint: (random) => ({
      type: 'colour',
      thumbnail: createPicture('krayon'),
      items: PAINTABLE_SHAPE_IDS.flatMap((shapeId) => [
        createPaintShapesItem(shapeId, random, 'besar'),
        createPaintShapesItem(shapeId, random, 'kecil'),
      ]),
    }),
    'large-table': (random) => ({
      type: 'drag',
      thumbnail: createTable(1, 3, []).solvedVisual,
      items: VALUE_INDEXES.map(
        (index) => createTable(index, 3, pickElements(createRange(0, 8), 4, random)).item,
      ),
    }),
  },
};
