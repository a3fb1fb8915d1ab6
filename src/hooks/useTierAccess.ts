import { useEffect } from 'react';
import { useStore } from 'zustand';
import { canAccessTier } from '@/entitlements/canAccessTier';
import type { Tier } from '@/types/purchases';
import { useCurrentTime } from './useCurrentTime';
import { useStores } from './useStores';

export function useTierAccess(): (tier: Tier) => boolean {
  const store = useStores().entitlements;
  const entitlements = useStore(store, (state) => state.entitlements);
  const now = useCurrentTime();
  useEffect(() => store.getState().recordLapse(now), [store, now]);
  return (tier) => canAccessTier(tier, entitlements, now);
}
