import { useStore } from 'zustand';
import type { ChildProfile } from '@/profiles/profileDocument';
import { getActiveProfile } from '@/profiles/profileList';
import { useStores } from './useStores';

export function useActiveProfile(): ChildProfile {
  return useStore(useStores().profiles, (state) => getActiveProfile(state.profileList));
}
