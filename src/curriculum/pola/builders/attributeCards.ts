import { CONTENT_COLORS, type ColorId } from '@/data/colors';
import { SHAPES, type ShapeId } from '@/data/shapes';
import type { Card } from '@/types/items/item';
import { createNamedCard, getWordPicture } from '../../common/cards';
import { createShape } from '../../common/visuals';

/** A shape that is named by its form. */
export function createShapeCard(shapeId: ShapeId, colorId: ColorId): Card {
  return createNamedCard(SHAPES[shapeId].name, createShape(shapeId, colorId));
}

/** A shape that is named by its color. */
export function createColorCard(shapeId: ShapeId, colorId: ColorId): Card {
  return createNamedCard(CONTENT_COLORS[colorId].name, createShape(shapeId, colorId));
}

export function createSizeCards(word: string): [large: Card, small: Card] {
  const picture = getWordPicture(word);
  return [createNamedCard('besar', picture), createNamedCard('kecil', { ...picture, scale: 0.5 })];
}
