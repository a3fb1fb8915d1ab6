import type { DragItem } from '@/types/items/drag';
import type { ActivityDefinition } from '../activityDefinition';
import { quantityDefinition, type QuantityModel } from './quantityDefinition';
import { slotDefinition, type SlotModel } from './slotDefinition';

export type DragModel = SlotModel | QuantityModel;

/** The player only passes back the state, action and layout that the same variant produced. */
function getVariantDefinition(isQuantity: boolean): ActivityDefinition<DragModel> {
  return isQuantity ? quantityDefinition : slotDefinition;
}

function getItemDefinition(item: DragItem): ActivityDefinition<DragModel> {
  return getVariantDefinition(item.variant === 'quantity');
}

export const dragDefinition: ActivityDefinition<DragModel> = {
  createState: (item, random) => getItemDefinition(item).createState(item, random),
  gradeAction: (item, state, action) => getItemDefinition(item).gradeAction(item, state, action),
  getNextAction: (item, state) => getItemDefinition(item).getNextAction(item, state),
  layOutStage: (item, ...parameters) => getItemDefinition(item).layOutStage(item, ...parameters),
  getPointerPath: (layout, action) =>
    getVariantDefinition('containerRect' in layout).getPointerPath(layout, action),
  validateItem: (item) => getItemDefinition(item).validateItem(item),
};
