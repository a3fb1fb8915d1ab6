import type { ActivityViewProps } from '../activityViewProps';
import type { DragModel } from './dragDefinition';
import type { QuantityModel } from './quantityDefinition';
import { QuantityDragView } from './QuantityDragView';
import type { SlotModel } from './slotDefinition';
import { SlotDragView } from './SlotDragView';

export function DragView(props: ActivityViewProps<DragModel>) {
  return props.item.variant === 'quantity' ? (
    <QuantityDragView {...(props as ActivityViewProps<QuantityModel>)} />
  ) : (
    <SlotDragView {...(props as ActivityViewProps<SlotModel>)} />
  );
}
