import { createNumberClip } from '@/data/narration/clips';
import { getCenter } from '@/geometry/rect';
import type { CountGroup, CountItem } from '@/types/items/count';
import { getElement } from '@/utils/array';
import type { ActivityDefinition } from '../activityDefinition';
import { choiceDefinition, type ChoiceModel } from '../choice/choiceDefinition';
import {
  createScatterPositions,
  getObjectId,
  isAllCounted,
  layOutCountStage,
  type CountLayout,
  type CountState,
} from './countLayout';

export interface CountModel {
  item: CountItem;
  state: CountState;
  action: { objectIndex: number } | ChoiceModel['action'];
  layout: CountLayout;
}

/** The group of each object, by object index. */
export function getObjectGroups(item: CountItem): CountGroup[] {
  return item.groups.flatMap((group) => Array<CountGroup>(group.count).fill(group));
}

/** The total after each tap in `countedIndexes`. */
export function getRunningTotals(item: CountItem, countedIndexes: readonly number[]): number[] {
  const objectGroups = getObjectGroups(item);
  let total = 0;
  return countedIndexes.map((index) => (total += getElement(objectGroups, index).increment ?? 1));
}

export const countDefinition: ActivityDefinition<CountModel> = {
  createState: (item, random) => ({
    scatterPositions: createScatterPositions(getObjectGroups(item).length, random),
    countedIndexes: [],
    questionState: item.question && choiceDefinition.createState(item.question, random),
  }),

  gradeAction(item, state, action) {
    if ('optionIndex' in action) {
      if (!item.question || !state.questionState || !isAllCounted(state)) return null;
      const grade = choiceDefinition.gradeAction(item.question, state.questionState, action);
      return grade && { ...grade, state: { ...state, questionState: grade.state } };
    }
    if (state.countedIndexes.includes(action.objectIndex)) return null;

    const tapIndex = state.countedIndexes.length;
    const nextState = { ...state, countedIndexes: [...state.countedIndexes, action.objectIndex] };
    const total = getElement(getRunningTotals(item, nextState.countedIndexes), tapIndex);
    const isLastObject = isAllCounted(nextState);
    const questionPrompt = isLastObject ? (item.question?.prompt ?? []) : [];
    return {
      outcome: isLastObject && !item.question ? 'solved' : 'correct',
      state: nextState,
      speech: [item.tapClips?.[tapIndex] ?? createNumberClip(total), ...questionPrompt],
      targetId: getObjectId(action.objectIndex),
    };
  },

  getNextAction(item, state) {
    if (item.question && state.questionState && isAllCounted(state)) {
      return choiceDefinition.getNextAction(item.question, state.questionState);
    }
    const { scatterPositions, countedIndexes } = state;
    return {
      objectIndex: scatterPositions.findIndex((_, index) => !countedIndexes.includes(index)),
    };
  },

  getPromptCues: (item, state) =>
    item.question && state.questionState && isAllCounted(state)
      ? choiceDefinition.getPromptCues(item.question, state.questionState)
      : [{ speech: item.prompt }],

  layOutStage: layOutCountStage,

  getPointerPath: (layout, action) =>
    'optionIndex' in action
      ? choiceDefinition.getPointerPath(layout, action)
      : [getCenter(getElement(layout.objectRects, action.objectIndex))],

  validateItem(item) {
    const objectCount = getObjectGroups(item).length;
    const faults = item.question ? choiceDefinition.validateItem(item.question) : [];
    if (objectCount === 0) faults.push('groups holds no object');
    if (item.tapClips && item.tapClips.length !== objectCount) {
      faults.push(`tapClips has ${item.tapClips.length} clips for ${objectCount} objects`);
    }
    return faults;
  },
};
