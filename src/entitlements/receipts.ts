import { SUBSCRIPTION_ID, type Receipt, type Verification } from '@/types/purchases';
import type { EntitlementCache, StoredReceipt } from './entitlementDocument';
import { removeIntent } from './purchaseIntents';

/** Per product and status. Two cover a device that has both parents' store accounts. */
const MAX_RECEIPT_COUNT = 2;

export function getReceiptKey({ store, productId, token }: Receipt): string {
  return `${store}:${productId}:${token}`;
}

/** Stores each unknown receipt as unverified, which grants nothing. */
export function addReceipts(
  cache: EntitlementCache,
  receipts: readonly Receipt[],
): EntitlementCache {
  return { ...cache, receipts: pruneReceipts(receipts.reduce(insertReceipt, cache.receipts)) };
}

/** The only function that changes an Entitlement. */
export function applyVerification(
  cache: EntitlementCache,
  receipt: Receipt,
  verification: Verification,
  now: number,
): EntitlementCache {
  const { status } = verification;
  if (status === 'unreachable') return cache;

  const { productId } = receipt;
  const isSameReceipt = (other: Receipt) => getReceiptKey(other) === getReceiptKey(receipt);
  const previousStatus = cache.receipts.find(isSameReceipt)?.status ?? 'unverified';
  // A misconfigured server refuses valid receipts too, so a refusal overrides no earlier response.
  if (status === 'refused' && previousStatus !== 'unverified') return cache;

  const expiresAt = verification.status === 'active' ? verification.expiresAt : null;
  const receipts = pruneReceipts(
    insertReceipt(cache.receipts, receipt).map((stored) =>
      isSameReceipt(stored) ? { ...stored, status, expiresAt } : stored,
    ),
  );
  if (status !== 'active' && previousStatus !== 'active') return { ...cache, receipts };

  const [grantingReceipt] = rankReceipts(receipts, { productId, status: 'active' });
  const previous = cache.entitlements.find((entitlement) => entitlement.productId === productId);
  // An inactive response does not confirm the other receipt that still grants the product.
  const isUnconfirmed = status === 'inactive' && grantingReceipt !== undefined;
  const entitlements = [
    ...cache.entitlements.filter((entitlement) => entitlement.productId !== productId),
    {
      productId,
      active: grantingReceipt !== undefined,
      expiresAt: grantingReceipt?.expiresAt ?? null,
      lastVerified: isUnconfirmed && previous ? previous.lastVerified : now,
    },
  ];
  if (status !== 'active') return { ...cache, receipts, entitlements };
  return {
    ...removeIntent(cache, productId),
    receipts,
    entitlements,
    hasSubscriptionLapsed: cache.hasSubscriptionLapsed && productId !== SUBSCRIPTION_ID,
  };
}

function insertReceipt(receipts: StoredReceipt[], receipt: Receipt): StoredReceipt[] {
  if (receipts.map(getReceiptKey).includes(getReceiptKey(receipt))) return receipts;
  const { store, productId, token } = receipt;
  return [{ store, productId, token, status: 'unverified', expiresAt: null }, ...receipts];
}

/** The receipts with `productId` and `status`: latest `expiresAt` first, then newest first. */
function rankReceipts(
  receipts: readonly StoredReceipt[],
  { productId, status }: Pick<StoredReceipt, 'productId' | 'status'>,
): StoredReceipt[] {
  return receipts
    .filter((receipt) => receipt.productId === productId && receipt.status === status)
    .sort((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
}

/** The App Store issues a new token for every renewal, so an unpruned list would grow monthly. */
function pruneReceipts(receipts: readonly StoredReceipt[]): StoredReceipt[] {
  return receipts.filter(
    (receipt) =>
      // A refund is final, whereas a paused or unpaid subscription can resume with its token.
      (receipt.status !== 'inactive' || receipt.productId === SUBSCRIPTION_ID) &&
      rankReceipts(receipts, receipt).indexOf(receipt) < MAX_RECEIPT_COUNT,
  );
}
