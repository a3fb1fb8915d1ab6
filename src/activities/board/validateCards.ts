import type { Card } from '@/types/items/item';

/** Faults that would make `card` and `otherCard` both right: a shared value, look or sound. */
export function findCardCollisions(card: Card, otherCard: Card): string[] {
  return (['value', 'visual', 'speech'] as const)
    .filter((field) => JSON.stringify(card[field]) === JSON.stringify(otherCard[field]))
    .map((field) => `cards "${card.value}" and "${otherCard.value}" have the same ${field}`);
}

/** Collisions between each pair of `cards`. */
export function findAllCollisions(cards: readonly Card[]): string[] {
  return cards.flatMap((card, index) =>
    cards.slice(index + 1).flatMap((otherCard) => findCardCollisions(card, otherCard)),
  );
}
