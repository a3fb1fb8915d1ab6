import type { ReactNode } from 'react';
import { useIsFirstFrame } from './useIsFirstFrame';

/** Mounts `children` in an interruptible render after the first frame, so a screen opens sooner. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useIsFirstFrame() ? null : children;
}
