import { createRect, fitRect } from '@/geometry/rect';
import { getAspectRatio, getSharedFontSize } from '@/geometry/visualSize';
import { radii } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import type { Card } from '@/types/items/item';

export const CARD_BORDER_WIDTH = 2;

export function getCardDepth({ width, height }: Size): number {
  return Math.min(width, height) < 100 ? 5 : 8;
}

export function getCardRadius({ width, height }: Size): number {
  return Math.min(radii.card * 1.5, width * 0.2, height * 0.2);
}

/** The room that a card of `cardSize` has for its visual. */
export function getCardContentSize(cardSize: Size): Size {
  const padding = Math.min(cardSize.width, cardSize.height) * 0.07 + CARD_BORDER_WIDTH;
  return {
    width: cardSize.width - 2 * padding,
    height: cardSize.height - 2 * padding - getCardDepth(cardSize) + CARD_BORDER_WIDTH,
  };
}

export function isSceneCard({ visual }: Card): boolean {
  return visual.kind === 'composition' && Boolean(visual.isScene);
}

/** A scene fills its card, so that card stretches only by its raised edge. */
export function getMaxStretch(cards: readonly Card[], defaultStretch: number): number {
  return cards.every(isSceneCard) ? 1.04 : defaultStretch;
}

/** The largest size of the scene of `card` inside the borders of a card of `cardSize`. */
export function getCardSceneSize({ visual }: Card, cardSize: Size): Size {
  const width = cardSize.width - 2 * CARD_BORDER_WIDTH;
  const height = cardSize.height - CARD_BORDER_WIDTH - getCardDepth(cardSize);
  return fitRect({ width: getAspectRatio(visual), height: 1 }, createRect({ width, height }));
}

export function getCardFontSize(cards: readonly Card[], cardSize: Size): number {
  const visuals = cards.map((card) => card.visual);
  return getSharedFontSize(visuals, getCardContentSize(cardSize));
}
