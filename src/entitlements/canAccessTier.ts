import { millisecondsInDay } from 'date-fns/constants';
import type { ProductId, Tier } from '@/types/purchases';
import type { Entitlement } from './entitlementDocument';

const SUBSCRIPTION_GRACE_MS = 3 * millisecondsInDay;

export const PRODUCT_TIERS: Record<ProductId, Tier> = {
  full: 'core',
  kelas1: 'kelas1',
  worksheets_monthly: 'subscription',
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
      PRODUCT_TIERS[productId] === tier &&
      (tier !== 'subscription' || (expiresAt !== null && now <= expiresAt + SUBSCRIPTION_GRACE_MS)),
  );
}
