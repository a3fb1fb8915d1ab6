import type { QuantityDragItem } from '@/types/items/drag';
import { createNamedCard, createPictureCard } from '../../cards';
import { createBondSpeech } from '../numberBonds';
import { BLUE_COUNTER, createNumeral, RED_COUNTER } from '../parts';
import { composeSpeech } from '../../speech';
import type { Countable } from './countables';

type ContainerFields = Omit<QuantityDragItem, 'prompt'>;

/** A basket, pond or meadow that must end up holding `expectedTotal` tiles. */
export function createBasket(
  countable: Countable,
  expectedTotal: number,
  initialCount = 0,
  tileCount = 10,
): ContainerFields {
  const { noun, backgroundKey } = countable;
  return {
    variant: 'quantity',
    topic: String(expectedTotal),
    supplies: [{ tile: createPictureCard(noun), tileCount, initialCount }],
    expectedTotal,
    backgroundKey: backgroundKey === 'field_mat' ? 'field_basket' : backgroundKey,
  };
}

/** A frame with `redCount` fixed counters, to be filled with blue ones up to `expectedTotal`. */
export function createFrameFillItem(
  redCount: number,
  expectedTotal: number,
  tileCount: 5 | 10 | 20,
): QuantityDragItem {
  const tile = createNamedCard('titik', BLUE_COUNTER);
  return {
    variant: 'quantity',
    topic: String(expectedTotal - redCount),
    prompt: composeSpeech('Sudah ada', redCount, 'Lengkapi sampai', expectedTotal),
    explanation: createBondSpeech(redCount, expectedTotal - redCount),
    stimulus: createNumeral(expectedTotal),
    supplies: [{ tile, tileCount, initialCount: redCount, fixedVisual: RED_COUNTER }],
    expectedTotal,
  };
}
