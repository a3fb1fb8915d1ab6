import { useStore } from 'zustand';
import { useStores } from './useStores';

export function useIsForeground(): boolean {
  return useStore(useStores().lifecycle, (state) => state.isForeground);
}
