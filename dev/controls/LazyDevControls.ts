import { createElement, type ComponentProps } from 'react';
import type { DevControls } from './DevControls';

/** Evaluates the controls when they open, so that they add nothing to a measured start-up. */
export function LazyDevControls(props: ComponentProps<typeof DevControls>) {
  return createElement(require('./DevControls').DevControls, props);
}
