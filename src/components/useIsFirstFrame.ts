import { useDeferredValue } from 'react';

/**
 * True until an interruptible render that follows the mount. Each batch of a FlatList restarts that
 * render, so a list keeps `windowSize` at 1 while this is true.
 */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
