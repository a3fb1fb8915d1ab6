import type { RowDragItem } from '@/types/items/drag';
import type { Card } from '@/types/items/item';
import type { OrderingItem } from '@/types/items/sequence';

/** The drag item whose only solution is `cards` in their order. */
export function createRowItem(cards: readonly Card[]): RowDragItem {
  return {
    variant: 'row',
    prompt: [],
    tiles: cards,
    cells: cards.map(() => null),
    solutions: [cards.map((card) => card.value)],
  };
}

/** The cards that start in the tray. */
export function getOpenCards({ cards, givenIndexes }: OrderingItem): Card[] {
  return cards.filter((_, index) => !givenIndexes?.includes(index));
}
