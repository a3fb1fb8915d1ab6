import type { Card, Item } from './item';

export interface MatchPair {
  left: Card;
  right: Card;
}

export interface MatchItem extends Item {
  pairs: readonly MatchPair[];
}
