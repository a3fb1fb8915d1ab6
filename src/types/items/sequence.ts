import type { Card, Item } from './item';

/** Put three to five cards in order. */
export interface OrderingItem extends Item {
  variant: 'ordering';
  /** In the right order, from first to last. */
  cards: readonly Card[];
  /** Indexes into `cards` of those that start in their slots. */
  givenIndexes?: readonly number[];
  /** Set when the order is by drawn size: all cards share one scale, and the gaps show the trend. */
  sizeTrend?: 'increasing' | 'decreasing';
}

export type SequenceItem = OrderingItem;
