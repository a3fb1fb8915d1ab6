import { millisecondsInDay } from 'date-fns/constants';
import { SUBSCRIPTION_ID } from '@/types/purchases';
import type { Entitlement, EntitlementCache } from './entitlementDocument';

export const SUBSCRIPTION_GRACE_MS = 3 * millisecondsInDay;

export function isPastGracePeriod(
  { productId, expiresAt, lastVerified }: Entitlement,
  now: number,
): boolean {
  if (productId !== SUBSCRIPTION_ID) return false;
  if (expiresAt === null) return true;
  // A device clock that is far ahead must not end a subscription that the store just confirmed.
  const wasRecentlyVerified = Math.abs(now - lastVerified) <= SUBSCRIPTION_GRACE_MS;
  const graceEnd = expiresAt + SUBSCRIPTION_GRACE_MS;
  return now > graceEnd && !(lastVerified > graceEnd && wasRecentlyVerified);
}

/** Returns `cache` itself unless the subscription has newly lapsed. */
export function applyLapse(cache: EntitlementCache, now: number): EntitlementCache {
  const isNewLapse = getUsableEntitlements(cache).some((entry) => isPastGracePeriod(entry, now));
  return isNewLapse ? { ...cache, hasSubscriptionLapsed: true } : cache;
}

export function getUsableEntitlements(cache: EntitlementCache): Entitlement[] {
  return cache.entitlements.filter(
    ({ active, productId }) =>
      active && !(productId === SUBSCRIPTION_ID && cache.hasSubscriptionLapsed),
  );
}
