import { getCenter } from '@/geometry/rect';
import type { ChoiceItem } from '@/types/items/choice';
import type { Card } from '@/types/items/item';
import { getElement } from '@/utils/array';
import { shuffleElements } from '@/utils/random';
import type { ActivityDefinitionWithCues, StageLayout } from '../activityDefinition';
import { splitStage } from '../board/stageRegions';
import { findCardCollisions } from '../board/validateCards';
import { getOptionId, layOutOptions } from './choiceLayout';

export interface ChoiceState {
  options: readonly Card[];
  answerIndex: number;
  selectedIndexes: readonly number[];
}

export interface ChoiceModel {
  item: ChoiceItem;
  state: ChoiceState;
  action: { optionIndex: number };
  layout: StageLayout;
}

export const choiceDefinition: ActivityDefinitionWithCues<ChoiceModel> = {
  createState({ answer, distractors }, random) {
    const options = shuffleElements([answer, ...distractors], random);
    return { options, answerIndex: options.indexOf(answer), selectedIndexes: [] };
  },

  gradeAction(item, state, { optionIndex }) {
    if (state.selectedIndexes.includes(optionIndex)) return null;
    const { speech, value } = getElement(state.options, optionIndex);
    const grade = {
      state: { ...state, selectedIndexes: [...state.selectedIndexes, optionIndex] },
      speech,
      targetId: getOptionId(optionIndex),
    };
    return optionIndex === state.answerIndex
      ? { ...grade, outcome: 'solved', speech: item.explanation ? [] : speech }
      : { ...grade, outcome: 'wrong', confusion: { expected: item.answer.value, selected: value } };
  },

  getNextAction: (_item, state) => ({ optionIndex: state.answerIndex }),

  getPromptCues(item, { options, selectedIndexes }) {
    const optionCues = options
      .map(({ speech }, index) => ({ speech, targetId: getOptionId(index) }))
      .filter((_, index) => item.speaksOptions && !selectedIndexes.includes(index));
    return [{ speech: item.prompt }, ...optionCues];
  },

  layOutStage(item, state, stageSize) {
    const { stimulusRect, boardRect } = splitStage(item, stageSize, 0.46);
    return { stimulusRect, targets: layOutOptions(state.options, boardRect, stageSize) };
  },

  getPointerPath: (layout, { optionIndex }) => [
    getCenter(getElement(layout.targets, optionIndex).rect),
  ],

  validateItem({ answer, distractors }) {
    if (distractors.length === 0) return ['distractors is empty'];
    return distractors.flatMap((distractor) => findCardCollisions(answer, distractor));
  },
};
