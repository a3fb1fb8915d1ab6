import { createLineClip } from '@/data/narration/clips';
import type { Card, Slide } from '@/types/items/item';
import { createRange, getElement } from '@/utils/array';
import { createPicture, createShape } from '../../common/visuals';
import type { UnitDefinition } from '../../unitDefinition';
import {
  ATTRIBUTES,
  createAttributeLabel,
  createAttributeSortItem,
  createFigureCards,
  VALUE_INDEXES,
  type Attribute,
} from '../builders/attributes';
import { createCardCollage, createJoinItem } from '../builders/classification';
import { createPaintShapesItem, PAINTABLE_SHAPE_IDS } from '../builders/paintByAttribute';
import { createCollage } from '../visuals/arrangements';

const LINES = {
  color: { shared: 'Warnanya sama. Semuanya', odd: 'Mana yang warnanya berbeda?' },
  shape: { shared: 'Bentuknya sama. Semuanya', odd: 'Mana yang bentuknya berbeda?' },
};

function createMembers(attribute: Attribute, index: number): Card[] {
  return createFigureCards(attribute, index, createRange(index, index + 2));
}

function createFigure(attribute: Attribute, index: number, otherIndex: number): Card {
  return getElement(createFigureCards(attribute, index, [otherIndex]), 0);
}

function createGroupSlide(attribute: Attribute, index: number): Slide {
  return {
    visual: createCardCollage(createMembers(attribute, index)),
    speech: [
      createLineClip(LINES[attribute].shared),
      ...createAttributeLabel(attribute, index).speech,
    ],
  };
}

/** One item for each value of each attribute. */
function mapAttributeValues<T>(createItem: (attribute: Attribute, index: number) => T): T[] {
  return ATTRIBUTES.flatMap((attribute) =>
    VALUE_INDEXES.map((index) => ({ ...createItem(attribute, index), topic: attribute })),
  );
}

export const COLOR_AND_SHAPE: UnitDefinition = {
  slug: 'attributes',
  titleId: 'Warna dan Bentuk',
  tier: 'core',
  skillIds: ['attribute-classification'],
  thumbnail: createCollage([
    createShape('circle', 'red'),
    createShape('triangle', 'red'),
    createShape('circle', 'blue'),
    createShape('triangle', 'blue'),
  ]),
  homeIdea:
    'Ajak anak memilah balok atau tutup wadah menurut warnanya. Campur lagi, lalu pilah benda yang sama menurut bentuknya.',
  activities: {
    colors: () => ({
      type: 'drag',
      thumbnail: createAttributeLabel('color', 0).visual,
      introduction: [0, 1].map((index) => createGroupSlide('color', index)),
      items: VALUE_INDEXES.map((index) => createAttributeSortItem('color', index, 2, 2)),
    }),
    shapes: () => ({
      type: 'drag',
      thumbnail: createGroupSlide('shape', 1).visual,
      introduction: [0, 1, 2].map((index) => createGroupSlide('shape', index)),
      items: VALUE_INDEXES.map((index) => createAttributeSortItem('shape', index, 2, 2)),
    }),
    paint: (random) => ({
      type: 'colour',
      thumbnail: createPicture('krayon'),
      items: [...PAINTABLE_SHAPE_IDS, ...PAINTABLE_SHAPE_IDS].map((shapeId) =>
        createPaintShapesItem(shapeId, random),
      ),
    }),
    odd: () => ({
      type: 'choice',
      thumbnail: createCardCollage([...createMembers('color', 1), createFigure('color', 2, 4)]),
      items: mapAttributeValues((attribute, index) => ({
        prompt: [createLineClip(LINES[attribute].odd)],
        answer: createFigure(attribute, index + 1, index + 3),
        distractors: createMembers(attribute, index),
      })),
    }),
    labels: () => ({
      type: 'match',
      thumbnail: createCardCollage(
        [0, 1].flatMap((index) =>
          ATTRIBUTES.map((attribute) => createAttributeLabel(attribute, index + 2)),
        ),
      ),
      // Two groups share one attribute and the third shares the other, which no member of theirs has.
      items: mapAttributeValues((attribute, index) => {
        const otherAttribute = attribute === 'color' ? 'shape' : 'color';
        const createPair = (
          pairAttribute: Attribute,
          valueIndex: number,
          firstOtherIndex: number,
        ) => {
          const label = createAttributeLabel(pairAttribute, valueIndex);
          const members = createFigureCards(
            pairAttribute,
            valueIndex,
            createRange(firstOtherIndex, firstOtherIndex + 2),
          );
          return {
            left: { ...label, visual: createCardCollage(members), isSilent: true },
            right: label,
          };
        };
        return {
          prompt: [createLineClip('Apa yang sama di setiap kelompok? Tarik garis ke tandanya.')],
          pairs: [
            createPair(attribute, index, index + 1),
            createPair(attribute, index + 1, index + 2),
            createPair(otherAttribute, index, index + 2),
          ],
        };
      }),
    }),
    join: () => ({
      type: 'choice',
      thumbnail: createGroupSlide('shape', 3).visual,
      items: mapAttributeValues((attribute, index) => ({
        ...createJoinItem(
          createMembers(attribute, index),
          createFigure(attribute, index, index + 3),
          [
            createFigure(attribute, index + 1, index + 3),
            createFigure(attribute, index + 2, index + 4),
          ],
        ),
        explanation: createGroupSlide(attribute, index).speech,
      })),
    }),
    review: () => ({
      type: 'drag',
      thumbnail: createPicture('keranjang'),
      itemCount: 4,
      items: mapAttributeValues((attribute, index) =>
        createAttributeSortItem(attribute, index, 3, 2),
      ),
    }),
  },
};
