import type { ActivityType } from '@/types/activity';
import type { ActivityDefinition } from './activityDefinition';
import { choiceDefinition, type ChoiceModel } from './choice/choiceDefinition';
import { colourDefinition, type ColourModel } from './colour/colourDefinition';
import { countDefinition, type CountModel } from './count/countDefinition';
import { dotsDefinition, type DotsModel } from './dots/dotsDefinition';
import { dragDefinition, type DragModel } from './drag/dragDefinition';
import { matchDefinition, type MatchModel } from './match/matchDefinition';
import { sequenceDefinition, type SequenceModel } from './sequence/sequenceDefinition';
import { traceDefinition, type TraceModel } from './trace/traceDefinition';

export interface ModelByType {
  choice: ChoiceModel;
  colour: ColourModel;
  count: CountModel;
  dots: DotsModel;
  drag: DragModel;
  match: MatchModel;
  sequence: SequenceModel;
  trace: TraceModel;
}

const DEFINITIONS: { [Type in ActivityType]: ActivityDefinition<ModelByType[Type]> } = {
  choice: choiceDefinition,
  colour: colourDefinition,
  count: countDefinition,
  dots: dotsDefinition,
  drag: dragDefinition,
  match: matchDefinition,
  sequence: sequenceDefinition,
  trace: traceDefinition,
};

export function getDefinition(type: ActivityType): ActivityDefinition {
  return DEFINITIONS[type];
}
