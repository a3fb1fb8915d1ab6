import type { ActivityDefinition } from '../activityDefinition';
import { directedDefinition, type DirectedModel } from './directed/directedDefinition';
import { freeDefinition, type FreeModel } from './free/freeDefinition';

export type ColourModel = DirectedModel | FreeModel;

type ColourDefinition = ActivityDefinition<ColourModel>;

/** The player only passes back the state, action and layout that the same variant produced. */
function getVariantDefinition(isFree: boolean): ColourDefinition {
  return isFree ? freeDefinition : directedDefinition;
}

function getItemDefinition(item: ColourModel['item']): ColourDefinition {
  return getVariantDefinition(item.variant === 'free');
}

export const colourDefinition: ColourDefinition = {
  createState: (item, random) => getItemDefinition(item).createState(item, random),
  gradeAction: (item, state, action) => getItemDefinition(item).gradeAction(item, state, action),
  getNextAction: (item, state) => getItemDefinition(item).getNextAction(item, state),
  getPromptCues: (item, state) =>
    getItemDefinition(item).getPromptCues?.(item, state) ?? [{ speech: item.prompt }],
  getResultOverrides: (item, state) =>
    getItemDefinition(item).getResultOverrides?.(item, state) ?? {},
  layOutStage: (item, ...parameters) => getItemDefinition(item).layOutStage(item, ...parameters),
  getPointerPath: (layout, action) =>
    getVariantDefinition('finishRect' in layout).getPointerPath(layout, action),
  validateItem: (item) => getItemDefinition(item).validateItem(item),
};
