import type { ColorId } from '@/data/colors';
import type { Card } from '@/types/items/item';
import { createNamedCard, createPictureCard } from '../../common/cards';
import { createPicture } from '../../common/visuals';
import { createColorCard, createShapeCard } from './attributeCards';

// What patterns are made of. In each list, neighbors differ in both color and outline.

export const BEAD_COLOR_IDS: readonly ColorId[] = [
  'red',
  'blue',
  'yellow',
  'green',
  'pink',
  'purple',
];

export function createFruitCards(): Card[] {
  return ['apel', 'pisang', 'anggur', 'jeruk', 'semangka', 'nanas'].map(createPictureCard);
}

export function createAnimalCards(): Card[] {
  return ['kucing', 'ikan', 'ayam', 'gajah', 'bebek', 'sapi'].map(createPictureCard);
}

export function createToyCards(): Card[] {
  return ['bola', 'mobil', 'boneka', 'topi', 'balon', 'payung'].map(createPictureCard);
}

export function createBeadCards(): Card[] {
  return BEAD_COLOR_IDS.map((colorId) => createColorCard('circle', colorId));
}

export function createShapeCards(): Card[] {
  return [
    createShapeCard('circle', 'red'),
    createShapeCard('square', 'blue'),
    createShapeCard('star', 'yellow'),
    createShapeCard('triangle', 'green'),
    createShapeCard('heart', 'purple'),
  ];
}

export function createMovementCards(): Card[] {
  return [
    createNamedCard('tepuk', createPicture('clapping_hands')),
    createPictureCard('senyum'),
    createNamedCard('injak', createPicture('sepatu')),
    createPictureCard('nyanyi'),
  ];
}
