import type { ActivityViewProps } from '../activityViewProps';
import type { OrderingModel } from './ordering/orderingDefinition';
import { OrderingView } from './ordering/OrderingView';
import type { ProgramModel } from './program/programDefinition';
import { ProgramView } from './program/ProgramView';
import type { SequenceModel } from './sequenceDefinition';

export function SequenceView(props: ActivityViewProps<SequenceModel>) {
  // `state` and `layout` come from the definition of the same variant as `item`.
  return props.item.variant === 'program' ? (
    <ProgramView {...(props as ActivityViewProps<ProgramModel>)} />
  ) : (
    <OrderingView {...(props as ActivityViewProps<OrderingModel>)} />
  );
}
