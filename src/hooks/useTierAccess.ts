import { useStore } from 'zustand';
import { canAccessTier } from '@/entitlements/canAccessTier';
import type { Tier } from '@/types/purchases';
import { useCurrentTime } from './useCurrentTime';
import { useStores } from './useStores';

export function useTierAccess(): (tier: Tier) => boolean {
  const entitlements = useStore(useStores().entitlements, (state) => state.entitlements);
  const now = useCurrentTime();
  return (tier) => canAccessTier(tier, entitlements, now);
}
