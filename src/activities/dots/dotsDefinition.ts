import { getDotPoints } from '@/data/dotPictures/dotGeometry';
import { createNumberClip } from '@/data/narration/clips';
import type { DotsItem } from '@/types/items/dots';
import { findDuplicates, getElement } from '@/utils/array';
import type { ActivityDefinition } from '../activityDefinition';
import { getDotId, layOutDotsStage, type DotsLayout, type DotsState } from './dotsLayout';

export interface DotsModel {
  item: DotsItem;
  state: DotsState;
  action: { dotIndex: number };
  layout: DotsLayout;
}

export const dotsDefinition: ActivityDefinition<DotsModel> = {
  createState: (item) => ({ dotPoints: getDotPoints(item.picture), joinedCount: 0 }),

  gradeAction({ numbers }, state, { dotIndex }) {
    if (dotIndex < state.joinedCount) return null;
    const selectedNumber = getElement(numbers, dotIndex);
    const grade = { speech: [createNumberClip(selectedNumber)], targetId: getDotId(dotIndex) };
    if (dotIndex > state.joinedCount) {
      const expected = String(getElement(numbers, state.joinedCount));
      return {
        ...grade,
        outcome: 'wrong',
        state,
        confusion: { expected, selected: String(selectedNumber) },
      };
    }
    // The last dot closes the outline, because a return to the first is not in number order.
    const joinedCount = dotIndex + 1;
    const outcome = joinedCount === numbers.length ? 'solved' : 'correct';
    return { ...grade, outcome, state: { ...state, joinedCount } };
  },

  getNextAction: (_item, { joinedCount }) => ({ dotIndex: joinedCount }),

  layOutStage: (_item, state, stageSize) => layOutDotsStage(state, stageSize),

  getPointerPath: ({ dotCenters }, { dotIndex }) =>
    dotCenters.slice(Math.max(0, dotIndex - 1), dotIndex + 1),

  validateItem({ picture, numbers }) {
    const faults = findDuplicates(numbers).map((number) => `numbers repeats ${number}`);
    const dotCount = getDotPoints(picture).length;
    if (numbers.length !== dotCount) {
      faults.push(
        `numbers has length ${numbers.length}; picture ${picture.slug} has ${dotCount} dots`,
      );
    }
    return faults;
  },
};
