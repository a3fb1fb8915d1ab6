import type { ColorId } from '@/data/colors';
import { PLAYER_LINES } from '@/data/narration/lines/player';
import { getCenter } from '@/geometry/rect';
import type { ColourGoal, ColourItem } from '@/types/items/colour';
import { getElement } from '@/utils/array';
import { shuffleElements } from '@/utils/random';
import type { ActivityDefinition, Grade } from '../../activityDefinition';
import { createColorClip } from '../crayonCard';
import { getRegionId, getSwatchId } from '../targetIds';
import { layOutDirectedStage, type DirectedLayout } from './directedLayout';

interface DirectedState {
  palette: readonly ColorId[];
  selectedColorId?: ColorId;
  regionColorIds: readonly (ColorId | undefined)[];
}

export interface DirectedModel {
  item: ColourItem;
  state: DirectedState;
  action: { paletteIndex: number } | { regionIndex: number };
  layout: DirectedLayout;
}

function getOpenGoals(item: ColourItem, { regionColorIds }: DirectedState): ColourGoal[] {
  return item.goals.filter(
    ({ colorId, regionIndexes, count }) =>
      regionIndexes.filter((index) => regionColorIds[index] === colorId).length < count,
  );
}

function gradePaint(
  item: ColourItem,
  state: DirectedState,
  regionIndex: number,
): Grade<DirectedState> | null {
  const { selectedColorId } = state;
  if (state.regionColorIds[regionIndex]) return null;
  if (!selectedColorId) {
    return { outcome: 'neutral', state, speech: [PLAYER_LINES.selectColorFirst] };
  }

  const grade = {
    speech: [createColorClip(selectedColorId)],
    targetId: getRegionId(regionIndex),
  };
  const meetsGoal = getOpenGoals(item, state).some(
    (goal) => goal.colorId === selectedColorId && goal.regionIndexes.includes(regionIndex),
  );
  if (!meetsGoal) return { ...grade, outcome: 'wrong', state };

  const regionColorIds = state.regionColorIds.map((colorId, index) =>
    index === regionIndex ? selectedColorId : colorId,
  );
  const nextState = { ...state, regionColorIds };
  const outcome = getOpenGoals(item, nextState).length === 0 ? 'solved' : 'correct';
  return { ...grade, outcome, state: nextState };
}

export const directedDefinition: ActivityDefinition<DirectedModel> = {
  createState: (item, random) => ({
    palette: shuffleElements(item.palette, random),
    regionColorIds: item.regions.map((region) => region.givenColorId),
  }),

  gradeAction(item, state, action) {
    if ('regionIndex' in action) return gradePaint(item, state, action.regionIndex);
    const selectedColorId = getElement(state.palette, action.paletteIndex);
    return {
      outcome: 'neutral',
      state: { ...state, selectedColorId },
      speech: [createColorClip(selectedColorId)],
      targetId: getSwatchId(action.paletteIndex),
    };
  },

  getNextAction(item, state) {
    const { colorId, regionIndexes } = getElement(getOpenGoals(item, state), 0);
    if (state.selectedColorId !== colorId) return { paletteIndex: state.palette.indexOf(colorId) };
    const blankIndexes = regionIndexes.filter((index) => !state.regionColorIds[index]);
    return { regionIndex: getElement(blankIndexes, 0) };
  },

  layOutStage: (item, _state, stageSize) => layOutDirectedStage(item, stageSize),

  getPointerPath({ regionTargets, paletteTargets }, action) {
    const target =
      'regionIndex' in action
        ? getElement(regionTargets, action.regionIndex)
        : getElement(paletteTargets, action.paletteIndex);
    return [getCenter(target.rect)];
  },

  validateItem({ goals, palette, regions }) {
    if (goals.length === 0) return ['goals is empty'];
    return goals.flatMap(({ colorId, regionIndexes, count }) => {
      if (!palette.includes(colorId)) return [`palette lacks colorId ${colorId}`];
      const blankCount = regionIndexes.filter((index) => !regions[index]?.givenColorId).length;
      return count > blankCount ? [`goal ${colorId} needs ${count} of ${blankCount} regions`] : [];
    });
  },
};
