import type { SequenceItem } from '@/types/items/sequence';
import type { ActivityDefinition } from '../activityDefinition';
import { orderingDefinition, type OrderingModel } from './ordering/orderingDefinition';
import { programDefinition, type ProgramModel } from './program/programDefinition';

export type SequenceModel = OrderingModel | ProgramModel;

function getVariant({ variant }: Pick<SequenceItem, 'variant'>): ActivityDefinition<SequenceModel> {
  return variant === 'program' ? programDefinition : orderingDefinition;
}

/** Delegates to the item's variant. The player only passes back what that variant produced. */
export const sequenceDefinition: ActivityDefinition<SequenceModel> = {
  createState: (item, random) => getVariant(item).createState(item, random),
  gradeAction: (item, state, action) => getVariant(item).gradeAction(item, state, action),
  getNextAction: (item, state) => getVariant(item).getNextAction(item, state),
  getPromptCues: (item, state) =>
    getVariant(item).getPromptCues?.(item, state) ?? [{ speech: item.prompt }],
  layOutStage: (item, state, stageSize) => getVariant(item).layOutStage(item, state, stageSize),
  getPointerPath: (layout, action) =>
    getVariant({ variant: 'runRect' in layout ? 'program' : 'ordering' }).getPointerPath(
      layout,
      action,
    ),
  validateItem: (item) => getVariant(item).validateItem(item),
};
