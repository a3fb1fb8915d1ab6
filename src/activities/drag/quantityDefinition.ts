import { createNumberClip } from '@/data/narration/clips';
import { QUANTITY_LINES } from '@/data/narration/lines/quantity';
import { getCenter } from '@/geometry/rect';
import type { QuantityDragItem } from '@/types/items/drag';
import { createRange, getElement } from '@/utils/array';
import type { ActivityDefinition, Grade } from '../activityDefinition';
import { layOutQuantityStage, SUBMIT_ID, type QuantityLayout } from './quantityLayout';
import {
  getExpectedCounts,
  getFixedCount,
  getTotal,
  type QuantityState,
  type SupplyState,
} from './quantityState';

/** The largest number that has a clip. */
const MAX_TOTAL = 100;

type TileMove =
  | { kind: 'add'; supplyIndex: number; cellIndex?: number }
  | { kind: 'remove'; supplyIndex: number; cellIndex: number };

export interface QuantityModel {
  item: QuantityDragItem;
  state: QuantityState;
  /** An added tile always takes the next free cell; its `cellIndex` only guides the hand. */
  action: TileMove | { kind: 'submit' };
  layout: QuantityLayout;
}

function moveTile(
  item: QuantityDragItem,
  state: QuantityState,
  move: TileMove,
): SupplyState | null {
  const { tileKeys, placedCount } = getElement(state.supplies, move.supplyIndex);
  if (move.kind === 'add') {
    return placedCount < tileKeys.length ? { tileKeys, placedCount: placedCount + 1 } : null;
  }
  const fixedCount = getFixedCount(getElement(item.supplies, move.supplyIndex));
  if (move.cellIndex < fixedCount || move.cellIndex >= placedCount) return null;
  const reorderedKeys = [...tileKeys];
  reorderedKeys.splice(placedCount - 1, 0, ...reorderedKeys.splice(move.cellIndex, 1));
  return { tileKeys: reorderedKeys, placedCount: placedCount - 1 };
}

function gradeTotal(item: QuantityDragItem, state: QuantityState): Grade<QuantityState> {
  const total = getTotal(item, state);
  const grade = { state: { ...state, hasChanged: false }, targetId: SUBMIT_ID };
  if (total === item.expectedTotal) {
    return {
      ...grade,
      outcome: 'solved',
      speech: item.explanation ? [] : [createNumberClip(total)],
    };
  }
  const advice = total < item.expectedTotal ? QUANTITY_LINES.tooFew : QUANTITY_LINES.tooMany;
  const speech = [createNumberClip(total), advice];
  // A double tap, or a press before any move, leads to help but is not another answer.
  if (!state.hasChanged) return { ...grade, outcome: 'wrong', speech, isUnscored: true };
  const confusion = { expected: String(item.expectedTotal), selected: String(total) };
  return { ...grade, outcome: 'wrong', speech, confusion };
}

export const quantityDefinition: ActivityDefinition<QuantityModel> = {
  createState: (item) => ({
    supplies: item.supplies.map(({ tileCount, initialCount = 0 }) => ({
      tileKeys: createRange(0, tileCount - 1),
      placedCount: initialCount,
    })),
    hasChanged: false,
  }),

  gradeAction(item, state, action) {
    if (action.kind === 'submit') return gradeTotal(item, state);
    const movedSupply = moveTile(item, state, action);
    if (!movedSupply) return null;
    const supplies = state.supplies.map((supply, index) =>
      index === action.supplyIndex ? movedSupply : supply,
    );
    const nextState = { supplies, hasChanged: true };
    // Every move is neutral: feedback must not tell the child when to stop.
    const speech = [createNumberClip(getTotal(item, nextState))];
    return { outcome: 'neutral', state: nextState, speech };
  },

  getNextAction(item, state) {
    if (getTotal(item, state) === item.expectedTotal) return { kind: 'submit' };
    const expectedCounts = getExpectedCounts(item) ?? [];
    const supplyIndex = state.supplies.findIndex(
      ({ placedCount }, index) => placedCount !== expectedCounts[index],
    );
    const { placedCount } = getElement(state.supplies, supplyIndex);
    return placedCount < getElement(expectedCounts, supplyIndex)
      ? { kind: 'add', supplyIndex, cellIndex: placedCount }
      : { kind: 'remove', supplyIndex, cellIndex: placedCount - 1 };
  },

  getPromptCues: (item) => [
    { speech: item.prompt },
    { speech: [QUANTITY_LINES.pressTick], targetId: SUBMIT_ID },
  ],

  layOutStage: (item, _state, stageSize) => layOutQuantityStage(item, stageSize),

  getPointerPath(layout, action) {
    if (action.kind === 'submit') return [getCenter(layout.submitRect)];
    const { pileRect, cellRects } = getElement(layout.supplies, action.supplyIndex);
    const path = [getCenter(pileRect), getCenter(getElement(cellRects, action.cellIndex ?? 0))];
    return action.kind === 'add' ? path : path.reverse();
  },

  validateItem(item) {
    const faults: string[] = [];
    let maxTotal = 0;
    for (const { tile, tileCount, initialCount = 0, increment = 1 } of item.supplies) {
      maxTotal += tileCount * increment;
      if (initialCount > tileCount) {
        faults.push(
          `supply "${tile.value}" has initialCount ${initialCount} of ${tileCount} tiles`,
        );
      }
    }
    if (maxTotal > MAX_TOTAL)
      faults.push(`supplies total ${maxTotal}; the maximum is ${MAX_TOTAL}`);
    if (!getExpectedCounts(item))
      faults.push(`supplies cannot make expectedTotal ${item.expectedTotal}`);
    return faults;
  },
};
