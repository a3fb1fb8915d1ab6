import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first frame, so a screen opens sooner. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
