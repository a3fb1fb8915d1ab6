import { millisecondsInDay } from 'date-fns/constants';
import type { UnitTier } from '@/types/catalog';
import type { Entitlement, ProductId } from './entitlementDocument';

export type Tier = UnitTier | 'subscription';

const SUBSCRIPTION_GRACE_MS = 3 * millisecondsInDay;

const TIER_PRODUCT_IDS: Record<Exclude<Tier, 'free'>, ProductId> = {
  core: 'full',
  kelas1: 'kelas1',
  subscription: 'worksheets_monthly',
};

export function canAccessTier(
  tier: Tier,
  entitlements: readonly Entitlement[],
  now: number,
): boolean {
  if (tier === 'free') return true;
  return entitlements.some(
    ({ productId, active, expiresAt }) =>
      active &&
      productId === TIER_PRODUCT_IDS[tier] &&
      (tier !== 'subscription' || (expiresAt !== null && now <= expiresAt + SUBSCRIPTION_GRACE_MS)),
  );
}
