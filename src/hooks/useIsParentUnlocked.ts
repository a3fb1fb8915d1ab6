import { useStore } from 'zustand';
import { useStores } from './useStores';

export function useIsParentUnlocked(): boolean {
  return useStore(useStores().parentLock, (state) => state.isUnlocked);
}
