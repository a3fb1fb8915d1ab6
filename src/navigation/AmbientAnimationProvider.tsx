import type { ReactNode } from 'react';
import { AmbientAnimationContext } from '@/components/AmbientView';
import { useDeferredModules } from './useDeferredModules';

export function AmbientAnimationProvider({ children }: { children: ReactNode }) {
  return (
    <AmbientAnimationContext value={useDeferredModules()?.loadAmbientAnimation()}>
      {children}
    </AmbientAnimationContext>
  );
}
