import { millisecondsInDay } from 'date-fns/constants';
import { SUBSCRIPTION_ID, type ProductId } from '@/types/purchases';
import type { EntitlementCache, PurchaseIntent } from './entitlementDocument';

const MAX_INTENT_AGE_MS = 30 * millisecondsInDay;

export function removeIntent(cache: EntitlementCache, productId: ProductId): EntitlementCache {
  return { ...cache, intents: cache.intents.filter((intent) => intent.productId !== productId) };
}

/** Replaces the product's earlier intent, if any. */
export function addIntent(cache: EntitlementCache, intent: PurchaseIntent): EntitlementCache {
  return { ...cache, intents: [...removeIntent(cache, intent.productId).intents, intent] };
}

/** Returns `cache` itself if no intent has expired. */
export function removeExpiredIntents(cache: EntitlementCache, now: number): EntitlementCache {
  const intents = cache.intents.filter(
    ({ createdAt }) => Math.abs(now - createdAt) <= MAX_INTENT_AGE_MS,
  );
  return intents.length === cache.intents.length ? cache : { ...cache, intents };
}

/**
 * Whether the store may hold a receipt that `cache` lacks: that of an unfinished purchase, or the
 * new token of an ended subscription that was restarted in the store's own app.
 */
export function mayHaveMissedReceipt(cache: EntitlementCache): boolean {
  return (
    cache.intents.length > 0 ||
    cache.hasSubscriptionLapsed ||
    cache.entitlements.some(({ productId, active }) => productId === SUBSCRIPTION_ID && !active)
  );
}
