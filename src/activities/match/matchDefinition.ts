import { getCenter } from '@/geometry/rect';
import type { Card } from '@/types/items/item';
import type { MatchItem } from '@/types/items/match';
import { createRange, getElement } from '@/utils/array';
import { shuffleElements } from '@/utils/random';
import type { ActivityDefinition } from '../activityDefinition';
import { shuffleUnsolved } from '../board/shuffleUnsolved';
import { findAllCollisions } from '../board/validateCards';
import {
  getCardId,
  layOutMatchStage,
  MATCH_SIDES,
  type MatchLayout,
  type MatchSide,
  type MatchState,
} from './matchLayout';

export interface MatchModel {
  item: MatchItem;
  state: MatchState;
  /** The row of each end of a line, and the column in which the child ended it. */
  action: Record<MatchSide, number> & { endSide: MatchSide };
  layout: MatchLayout;
}

export function getMatchCard(
  item: MatchItem,
  state: MatchState,
  side: MatchSide,
  rowIndex: number,
): Card {
  return getElement(item.pairs, getElement(state.columns[side], rowIndex))[side];
}

export const matchDefinition: ActivityDefinition<MatchModel> = {
  createState({ pairs }, random) {
    const left = shuffleElements(createRange(0, pairs.length - 1), random);
    // Two pairs have only one unaligned order, which would make crossed lines always right.
    const right =
      pairs.length === 2
        ? shuffleElements(left, random)
        : shuffleUnsolved(left, random, (order) => order.join() === left.join());
    return { columns: { left, right }, matchedPairIndexes: [] };
  },

  gradeAction(item, state, action) {
    const { endSide } = action;
    const startSide = endSide === 'left' ? 'right' : 'left';
    const startPairIndex = getElement(state.columns[startSide], action[startSide]);
    const endPairIndex = getElement(state.columns[endSide], action[endSide]);
    if ([startPairIndex, endPairIndex].some((index) => state.matchedPairIndexes.includes(index))) {
      return null;
    }

    const selectedCard = getElement(item.pairs, endPairIndex)[endSide];
    const grade = { speech: selectedCard.speech, targetId: getCardId(endSide, action[endSide]) };
    if (startPairIndex !== endPairIndex) {
      const expected = getElement(item.pairs, startPairIndex)[endSide].value;
      const confusion = { expected, selected: selectedCard.value };
      return { ...grade, outcome: 'wrong', state, confusion };
    }
    const matchedPairIndexes = [...state.matchedPairIndexes, startPairIndex];
    const outcome = matchedPairIndexes.length === item.pairs.length ? 'solved' : 'correct';
    return { ...grade, outcome, state: { ...state, matchedPairIndexes } };
  },

  getNextAction(_item, { columns, matchedPairIndexes }) {
    const left = columns.left.findIndex((pairIndex) => !matchedPairIndexes.includes(pairIndex));
    return { left, right: columns.right.indexOf(getElement(columns.left, left)), endSide: 'right' };
  },

  layOutStage: layOutMatchStage,

  getPointerPath({ cardRects }, action) {
    const path = MATCH_SIDES.map((side) => getCenter(getElement(cardRects[side], action[side])));
    return action.endSide === 'right' ? path : path.reverse();
  },

  validateItem({ pairs }) {
    if (pairs.length < 2) return [`pairs has length ${pairs.length}; the minimum is 2`];
    return MATCH_SIDES.flatMap((side) => findAllCollisions(pairs.map((pair) => pair[side])));
  },
};
