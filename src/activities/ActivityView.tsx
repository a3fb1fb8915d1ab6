import type { ComponentType } from 'react';
import type { ActivityType } from '@/types/activity';
import type { ActivityViewProps } from './activityViewProps';
import { ChoiceView } from './choice/ChoiceView';
import { ColourView } from './colour/ColourView';
import { CountView } from './count/CountView';
import type { ModelByType } from './definitions';
import { DotsView } from './dots/DotsView';
import { DragView } from './drag/DragView';
import { MatchView } from './match/MatchView';
import { SequenceView } from './sequence/SequenceView';
import { TraceView } from './trace/TraceView';

const VIEWS: { [Type in ActivityType]: ComponentType<ActivityViewProps<ModelByType[Type]>> } = {
  choice: ChoiceView,
  colour: ColourView,
  count: CountView,
  dots: DotsView,
  drag: DragView,
  match: MatchView,
  sequence: SequenceView,
  trace: TraceView,
};

export function ActivityView({ type, ...props }: ActivityViewProps & { type: ActivityType }) {
  // The player only passes back what this type's own definition produced.
  const View = VIEWS[type] as unknown as ComponentType<ActivityViewProps>;
  return <View {...props} />;
}
