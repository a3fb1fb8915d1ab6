import type { ActivityViewProps } from '../activityViewProps';
import { RouteBoard } from './route/RouteBoard';
import { StrokeBoard } from './strokes/StrokeBoard';
import type { TraceModel } from './traceDefinition';

export function TraceView({ state, layout, ...props }: ActivityViewProps<TraceModel>) {
  if (state.kind === 'strokes' && layout.kind === 'strokes') {
    return <StrokeBoard state={state} layout={layout} {...props} />;
  }
  if (state.kind === 'route' && layout.kind === 'route') {
    return <RouteBoard state={state} layout={layout} {...props} />;
  }
  throw new Error(`layout.kind ${layout.kind} does not match state.kind ${state.kind}`);
}
