import {
  createHitAreas,
  findVisibleRegionIndex,
  type RegionHitArea,
} from '@/data/coloringPictures/regionHitTest';
import type { ColorId } from '@/data/colors';
import { COLORING_LINES } from '@/data/narration/lines/coloring';
import { PLAYER_LINES } from '@/data/narration/lines/player';
import { getCenter } from '@/geometry/rect';
import type { FreeColourItem } from '@/types/items/colour';
import { findDuplicates, getElement } from '@/utils/array';
import type { Grade, ActivityDefinition } from '../../activityDefinition';
import { createColorClip } from '../crayonCard';
import { getSwatchId } from '../targetIds';
import {
  FINISH_ID,
  FREE_PALETTE,
  layOutFreeStage,
  PICTURE_ID,
  UNDO_ID,
  type FreeLayout,
} from './freeLayout';

const MAX_UNDO_COUNT = 100;

interface FreeState {
  /** Kept here so that no tap samples the outlines again. */
  hitAreas: readonly RegionHitArea[];
  selectedColorId?: ColorId;
  /** By region id; unpainted regions are absent. */
  regionColors: Readonly<Record<string, ColorId>>;
  /** Earlier values of `regionColors`, the latest first. */
  undoStack: readonly FreeState['regionColors'][];
  /** The check mark was pressed once since the picture last changed. */
  isFinishRequested?: boolean;
}

export interface FreeModel {
  item: FreeColourItem;
  state: FreeState;
  action: { paletteIndex: number } | { regionIndex: number } | { command: 'undo' | 'finish' };
  layout: FreeLayout;
}

export function countPaintedRegions({ regionColors }: FreeState): number {
  return Object.keys(regionColors).length;
}

/** Stored ids that this release does not know are dropped. */
function getInitialColors({ picture, initialColors }: FreeColourItem): FreeState['regionColors'] {
  return Object.fromEntries(
    picture.regions.flatMap(({ id }) => {
      const colorId = FREE_PALETTE.find((candidateId) => candidateId === initialColors?.[id]);
      return colorId ? [[id, colorId]] : [];
    }),
  );
}

function paintRegion(
  { picture }: FreeColourItem,
  state: FreeState,
  regionIndex: number,
): Grade<FreeState> | null {
  const { selectedColorId, regionColors, undoStack } = state;
  if (!selectedColorId)
    return { outcome: 'neutral', state, speech: [PLAYER_LINES.selectColorFirst] };
  const { id } = getElement(picture.regions, regionIndex);
  if (regionColors[id] === selectedColorId) return null;

  const isLastBlank =
    !regionColors[id] && countPaintedRegions(state) === picture.regions.length - 1;
  return {
    outcome: 'correct',
    state: {
      ...state,
      regionColors: { ...regionColors, [id]: selectedColorId },
      undoStack: [regionColors, ...undoStack].slice(0, MAX_UNDO_COUNT),
      isFinishRequested: false,
    },
    // A quick tap interrupts the name that the crayon began, so painting says it too.
    speech: [
      createColorClip(selectedColorId),
      ...(isLastBlank ? [COLORING_LINES.tapCheckMark] : []),
    ],
  };
}

function undoPaint(state: FreeState): Grade<FreeState> | null {
  const [regionColors, ...undoStack] = state.undoStack;
  if (!regionColors) return null;
  return {
    outcome: 'neutral',
    state: { ...state, regionColors, undoStack, isFinishRequested: false },
    speech: [],
    targetId: UNDO_ID,
  };
}

/** With regions left blank it takes two presses, so that a stray tap does not end the picture. */
function finishPicture({ picture }: FreeColourItem, state: FreeState): Grade<FreeState> {
  const paintedCount = countPaintedRegions(state);
  if (paintedCount === 0) return { outcome: 'neutral', state, speech: [COLORING_LINES.tapPicture] };
  if (paintedCount === picture.regions.length || state.isFinishRequested) {
    return { outcome: 'solved', state, speech: [], targetId: PICTURE_ID };
  }
  return {
    outcome: 'neutral',
    state: { ...state, isFinishRequested: true },
    speech: [COLORING_LINES.confirmFinish],
    targetId: FINISH_ID,
  };
}

export const freeDefinition: ActivityDefinition<FreeModel> = {
  createState: (item) => ({
    hitAreas: createHitAreas(item.picture),
    regionColors: getInitialColors(item),
    undoStack: [],
  }),

  gradeAction(item, state, action) {
    if ('regionIndex' in action) return paintRegion(item, state, action.regionIndex);
    if ('paletteIndex' in action) {
      const selectedColorId = getElement(FREE_PALETTE, action.paletteIndex);
      return {
        outcome: 'neutral',
        state: { ...state, selectedColorId },
        speech: [createColorClip(selectedColorId)],
        targetId: getSwatchId(action.paletteIndex),
      };
    }
    return action.command === 'undo' ? undoPaint(state) : finishPicture(item, state);
  },

  /** Suggests the sample colors, unless the child has just selected a new one. */
  getNextAction({ picture }, { selectedColorId, regionColors }) {
    const regionIndex = picture.regions.findIndex(({ id }) => !regionColors[id]);
    if (regionIndex < 0) return { command: 'finish' };
    const { sampleColorId } = getElement(picture.regions, regionIndex);
    const isUnusedColor = selectedColorId && !Object.values(regionColors).includes(selectedColorId);
    return selectedColorId === sampleColorId || isUnusedColor
      ? { regionIndex }
      : { paletteIndex: FREE_PALETTE.indexOf(sampleColorId) };
  },

  getPromptCues(item, state) {
    const paintedCount = countPaintedRegions(state);
    if (paintedCount === 0) return [{ speech: item.prompt }];
    const finishCue = { speech: [COLORING_LINES.tapCheckMark], targetId: FINISH_ID };
    return paintedCount < item.picture.regions.length
      ? [{ speech: [COLORING_LINES.tapPicture] }, finishCue]
      : [finishCue];
  },

  // An attempt without answers does not count towards mastery.
  getResultOverrides: ({ picture }, { regionColors }) => ({
    correct: 0,
    coloring: { pictureSlug: picture.slug, regionColors },
  }),

  layOutStage: (item, _state, stageSize) => layOutFreeStage(item, stageSize),

  getPointerPath({ regionPoints, swatchRects, undoRect, finishRect }, action) {
    if ('regionIndex' in action) return [getElement(regionPoints, action.regionIndex)];
    if ('paletteIndex' in action) return [getCenter(getElement(swatchRects, action.paletteIndex))];
    return [getCenter(action.command === 'undo' ? undoRect : finishRect)];
  },

  validateItem({ picture }) {
    const hitAreas = createHitAreas(picture);
    return [
      ...findDuplicates(picture.regions.map(({ id }) => id)).map((id) => `region id ${id} repeats`),
      ...picture.regions
        .filter(({ touchPoint }, index) => findVisibleRegionIndex(hitAreas, touchPoint) !== index)
        .map(({ id, touchPoint }) => `region ${id} is not visible at touchPoint ${touchPoint}`),
    ];
  },
};
