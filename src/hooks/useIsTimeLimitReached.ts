import { useStore } from 'zustand';
import { isTimeLimitReached } from '@/profiles/timeLimit';
import { getLocalDay } from '@/progress/localDay';
import { useActiveProfile } from './useActiveProfile';
import { useCurrentTime } from './useCurrentTime';
import { useStores } from './useStores';

export function useIsTimeLimitReached(): boolean {
  const profile = useActiveProfile();
  const today = getLocalDay(useCurrentTime());
  return useStore(useStores().progress, ({ progress }) =>
    isTimeLimitReached(profile, progress, today),
  );
}
