import type { ProductId, Tier } from '@/types/purchases';
import type { Entitlement } from './entitlementDocument';
import { isPastGracePeriod } from './subscriptionLapse';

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
    (entitlement) =>
      entitlement.active &&
      PRODUCT_TIERS[entitlement.productId] === tier &&
      !isPastGracePeriod(entitlement, now),
  );
}
