import { useStore } from 'zustand';
import { openPackLibrary } from '@/stores/packLibraryStore';
import { useServices } from './useServices';
import { useStores } from './useStores';

export function usePackLibrary() {
  return useStore(openPackLibrary(useStores(), useServices()));
}
