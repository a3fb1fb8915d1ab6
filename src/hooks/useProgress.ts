import { useStore } from 'zustand';
import type { Progress } from '@/progress/progressDocument';
import { useStores } from './useStores';

/** The progress of the active profile. */
export function useProgress(): Progress {
  return useStore(useStores().progress, (state) => state.progress);
}
