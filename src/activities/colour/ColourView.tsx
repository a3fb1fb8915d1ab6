import type { ActivityViewProps } from '../activityViewProps';
import type { ColourModel } from './colourDefinition';
import { DirectedColourView } from './directed/DirectedColourView';
import type { DirectedModel } from './directed/directedDefinition';
import { FreeColourView } from './free/FreeColourView';
import type { FreeModel } from './free/freeDefinition';

export function ColourView(props: ActivityViewProps<ColourModel>) {
  return props.item.variant === 'free' ? (
    <FreeColourView {...(props as ActivityViewProps<FreeModel>)} />
  ) : (
    <DirectedColourView {...(props as ActivityViewProps<DirectedModel>)} />
  );
}
