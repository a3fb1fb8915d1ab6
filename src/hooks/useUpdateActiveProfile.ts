import type { ProfileChanges } from '@/profiles/profileList';
import { useActiveProfile } from './useActiveProfile';
import { useStores } from './useStores';

export function useUpdateActiveProfile(): (changes: ProfileChanges) => void {
  const { profiles } = useStores();
  const { id } = useActiveProfile();
  return (changes) => profiles.getState().updateProfile(id, changes);
}
