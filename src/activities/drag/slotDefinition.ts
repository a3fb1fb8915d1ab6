import { getCenter } from '@/geometry/rect';
import type { SlotDragItem } from '@/types/items/drag';
import { getElement } from '@/utils/array';
import type { ActivityDefinition } from '../activityDefinition';
import { shuffleUnsolved } from '../board/shuffleUnsolved';
import { findAllCollisions } from '../board/validateCards';
import { layOutDragStage, type DragLayout } from './dragLayout';
import { getOpenSolutions, getSolutions, subtractValues } from './dragSolutions';
import { getTileId, isTilePlaced, type DragState } from './dragState';

export interface SlotModel {
  item: SlotDragItem;
  state: DragState;
  action: { tileIndex: number; slotIndex: number };
  layout: DragLayout;
}

export const slotDefinition: ActivityDefinition<SlotModel> = {
  createState(item, random) {
    const solutions = getSolutions(item);
    const tiles = shuffleUnsolved(item.tiles, random, (order) =>
      solutions.some((solution) => solution.join() === order.map((tile) => tile.value).join()),
    );
    return { tiles, slots: getElement(solutions, 0).map(() => []) };
  },

  gradeAction(item, state, { tileIndex, slotIndex }) {
    const isGapFilled = item.variant === 'row' && getElement(state.slots, slotIndex).length > 0;
    if (isGapFilled || isTilePlaced(state, tileIndex)) return null;

    const tile = getElement(state.tiles, tileIndex);
    const grade = { speech: tile.speech, targetId: getTileId(tileIndex) };
    const slots = state.slots.map((tileIndexes, index) =>
      index === slotIndex ? [...tileIndexes, tileIndex] : tileIndexes,
    );
    const [openSolution] = getOpenSolutions(item, { ...state, slots });
    if (openSolution) {
      const outcome = openSolution.flat().length === 0 ? 'solved' : 'correct';
      // A row's explanation reads it from the start, so the last tile would be heard out of order.
      const isExplained = outcome === 'solved' && item.variant === 'row' && item.explanation;
      const speech = isExplained ? [] : tile.speech;
      return { ...grade, outcome, speech, state: { ...state, slots } };
    }
    // A group expects many tiles, so only a gap shows which two the child confused.
    const expected = item.variant === 'row' && getOpenSolutions(item, state)[0]?.[slotIndex]?.[0];
    const confusion = expected ? { expected, selected: tile.value } : undefined;
    return { ...grade, outcome: 'wrong', state, confusion };
  },

  getNextAction(item, state) {
    const openSolution = getElement(getOpenSolutions(item, state), 0);
    const slotIndex = openSolution.findIndex((values) => values.length > 0);
    const missingValues = getElement(openSolution, slotIndex);
    const tileIndex = state.tiles.findIndex(
      (tile, index) => missingValues.includes(tile.value) && !isTilePlaced(state, index),
    );
    return { tileIndex, slotIndex };
  },

  layOutStage: layOutDragStage,

  getPointerPath: ({ tileRects, slots }, { tileIndex, slotIndex }) => [
    getCenter(getElement(tileRects, tileIndex)),
    getCenter(getElement(slots, slotIndex).rect),
  ],

  validateItem(item) {
    const tileValues = item.tiles.map((tile) => tile.value);
    const distinctTiles = item.tiles.filter(
      ({ value }, index) => tileValues.indexOf(value) === index,
    );
    const faults = findAllCollisions(distinctTiles);
    const gapCount = item.variant === 'row' ? item.cells.filter((cell) => !cell).length : undefined;
    for (const solution of getSolutions(item)) {
      if (!subtractValues(tileValues, solution.flat())) {
        faults.push(`tiles [${tileValues}] cannot form the solution [${solution}]`);
      }
      if (gapCount !== undefined && solution.length !== gapCount) {
        faults.push(`solution [${solution}] does not fit ${gapCount} gaps`);
      }
    }
    return faults;
  },
};
