import { useStore } from 'zustand';
import type { ChildProfile } from '@/profiles/profileDocument';
import { useStores } from './useStores';

export function useProfiles(): readonly ChildProfile[] {
  return useStore(useStores().profiles, (state) => state.profileList.profiles);
}
