import { SUBSCRIPTION_ID, type ProductId } from '@/types/purchases';
import type { EntitlementCache } from './entitlementDocument';
import {
  getUsableEntitlements,
  isPastGracePeriod,
  SUBSCRIPTION_GRACE_MS,
} from './subscriptionLapse';

export type ProductStatus =
  /** `endsAt` is in epoch milliseconds: the end of the paid period, or of the grace period. */
  | { kind: 'subscribed' | 'grace'; endsAt: number }
  | {
      kind:
        | 'owned'
        | 'unverified'
        | 'pending'
        | 'refused'
        | 'lapsed'
        | 'ended'
        | 'revoked'
        | 'available';
    };

/** What the Store shows for `productId`, between operations. */
export function getProductStatus(
  cache: EntitlementCache,
  productId: ProductId,
  now: number,
): ProductStatus {
  const isForProduct = (record: { productId: ProductId }) => record.productId === productId;
  const usableEntitlement = getUsableEntitlements(cache).find(isForProduct);
  if (usableEntitlement && !isPastGracePeriod(usableEntitlement, now)) {
    const { expiresAt, lastVerified } = usableEntitlement;
    if (expiresAt === null) return { kind: 'owned' };
    return now <= expiresAt || lastVerified > expiresAt
      ? { kind: 'subscribed', endsAt: expiresAt }
      : { kind: 'grace', endsAt: expiresAt + SUBSCRIPTION_GRACE_MS };
  }

  const receiptStatuses = cache.receipts.filter(isForProduct).map(({ status }) => status);
  if (receiptStatuses.includes('unverified')) return { kind: 'unverified' };
  if (cache.intents.find(isForProduct)?.isPaymentPending) return { kind: 'pending' };
  if (receiptStatuses[0] === 'refused') return { kind: 'refused' };

  const entitlement = cache.entitlements.find(isForProduct);
  if (!entitlement) return { kind: 'available' };
  if (entitlement.active) return { kind: 'lapsed' };
  return { kind: productId === SUBSCRIPTION_ID ? 'ended' : 'revoked' };
}

export function isOwned({ kind }: ProductStatus): boolean {
  return kind === 'owned' || kind === 'subscribed' || kind === 'grace';
}

/** Whether checking with the store again could unlock the product without a new payment. */
export function canRecheck({ kind }: ProductStatus): boolean {
  return kind === 'unverified' || kind === 'pending' || kind === 'refused' || kind === 'lapsed';
}
