import type { QuantityDragItem } from '@/types/items/drag';
import type { Visual } from '@/types/visual';
import { createNamedCard, createPictureCard } from '../../shared/cards';
import { createBondSpeech } from '../../shared/math/numberBonds';
import { BLUE_COUNTER, createNumeral, RED_COUNTER } from '../../shared/math/parts';
import { createComposition, createLayer, createPicture } from '../../shared/visuals';
import type { Countable } from './countables';
import { composeSpeech } from './speech';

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

/** `visual` under the pointing hand: the thumbnail of an activity in which tiles are moved. */
export function createMoveThumbnail(visual: Visual): Visual {
  return createComposition(100, 100, [
    createLayer(visual, [0, 0, 92, 80]),
    createLayer(createPicture('ui_hand'), [52, 52, 48, 48]),
  ]);
}
