import type { OrderingItem } from '@/types/items/sequence';
import { getElement } from '@/utils/array';
import type { ActivityDefinition } from '../../activityDefinition';
import { findAllCollisions } from '../../board/validateCards';
import { slotDefinition, type SlotModel } from '../../drag/slotDefinition';
import { layOutOrderingStage, type OrderingLayout } from './orderingLayout';
import { createRowItem, getOpenCards } from './rowItem';

const MIN_CARD_COUNT = 3;
const MAX_CARD_COUNT = 5;

export interface OrderingModel extends Pick<SlotModel, 'state' | 'action'> {
  item: OrderingItem;
  layout: OrderingLayout;
}

/** A drag row of gaps, in which the given cards start as placed tiles. */
export const orderingDefinition: ActivityDefinition<OrderingModel> = {
  createState(item, random) {
    const state = slotDefinition.createState(createRowItem(getOpenCards(item)), random);
    const givenCards = (item.givenIndexes ?? []).map((index) => getElement(item.cards, index));
    const tiles = [...state.tiles, ...givenCards];
    const slots = item.cards.map((card) =>
      givenCards.includes(card) ? [tiles.indexOf(card)] : [],
    );
    return { ...state, tiles, slots };
  },

  gradeAction: ({ cards, explanation }, state, action) =>
    slotDefinition.gradeAction({ ...createRowItem(cards), explanation }, state, action),

  getNextAction: (item, state) => slotDefinition.getNextAction(createRowItem(item.cards), state),

  layOutStage: layOutOrderingStage,

  getPointerPath: slotDefinition.getPointerPath,

  validateItem(item) {
    const { cards, givenIndexes = [] } = item;
    const faults = findAllCollisions(cards);
    if (cards.length < MIN_CARD_COUNT || cards.length > MAX_CARD_COUNT) {
      faults.push(`cards has length ${cards.length}; expected ${MIN_CARD_COUNT}–${MAX_CARD_COUNT}`);
    }
    if (getOpenCards(item).length + givenIndexes.length !== cards.length) {
      faults.push(`givenIndexes [${givenIndexes}] has a duplicate or an index out of range`);
    }
    if (getOpenCards(item).length < 2) faults.push('fewer than 2 cards are left to order');
    return faults;
  },
};
