import type { SheetExemption } from '@/parentLock/sheetExemption';
import type {
  BillingFailureReason,
  BillingResult,
  ProductId,
  Receipt,
  Verification,
} from '@/types/purchases';
import type { Services } from '@/types/services';
import type { EntitlementCache } from './entitlementDocument';
import {
  addIntent,
  mayHaveMissedReceipt,
  removeExpiredIntents,
  removeIntent,
} from './purchaseIntents';
import { addReceipts, applyVerification, getReceiptKey } from './receipts';

export type PurchaseOutcome =
  | Verification['status']
  | BillingFailureReason
  | 'cancelled'
  | 'restored'
  | 'nothingToRestore'
  | 'storageFailed';

interface ClientContext extends Pick<SheetExemption, 'runSystemSheet'> {
  getCache(): EntitlementCache;
  updateCache(update: (cache: EntitlementCache) => EntitlementCache): void;
  /** Resolves to whether every update has reached storage. */
  flushWrites(): Promise<boolean>;
}

/** The purchase, restore and re-verification flows. None of them rejects. */
export function createPurchaseClient(
  { billing, purchaseVerifier, clock }: Pick<Services, 'billing' | 'purchaseVerifier' | 'clock'>,
  { getCache, updateCache, flushWrites, runSystemSheet }: ClientContext,
) {
  // One request per receipt at a time, so that a late response never overwrites a newer one.
  const activeRequests = new Map<string, Promise<Verification['status']>>();

  function verifyReceipt(receipt: Receipt) {
    const key = getReceiptKey(receipt);
    const request =
      activeRequests.get(key) ??
      purchaseVerifier.verifyReceipt(receipt).then((verification) => {
        activeRequests.delete(key);
        updateCache((cache) => applyVerification(cache, receipt, verification, clock.getTime()));
        return verification.status;
      });
    activeRequests.set(key, request);
    return request;
  }

  async function verifyStoredReceipts() {
    await Promise.all(getCache().receipts.map(verifyReceipt));
  }

  /** Verifies every receipt that the store lists. The outcome covers only `productId`, if given. */
  async function importReceipts(productId?: ProductId): Promise<PurchaseOutcome> {
    const result = await callBilling(() => billing.restore());
    if (result.status !== 'ok') return result.status === 'failed' ? result.reason : 'cancelled';

    const receipts = result.value;
    updateCache((cache) => addReceipts(cache, receipts));
    const statuses = (await Promise.all(receipts.map(verifyReceipt))).filter(
      (_, index) => !productId || receipts[index]?.productId === productId,
    );
    if (statuses.includes('unreachable')) return 'unreachable';
    if (statuses.includes('refused')) return 'refused';
    return statuses.includes('active') ? 'restored' : 'nothingToRestore';
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const previousIntent = getCache().intents.find((intent) => intent.productId === productId);
    const isPaymentPending = previousIntent?.isPaymentPending ?? false;
    const intent = { productId, createdAt: clock.getTime(), isPaymentPending };

    /** For an `outcome` that rules out a payment. An earlier cash payment may still arrive. */
    function revertIntent(outcome: PurchaseOutcome) {
      if (!getCache().intents.includes(intent)) return outcome;
      updateCache((cache) =>
        previousIntent ? addIntent(cache, previousIntent) : removeIntent(cache, productId),
      );
      return outcome;
    }

    updateCache((cache) => addIntent(cache, intent));
    if (!(await flushWrites())) return revertIntent('storageFailed');

    const result = await runSystemSheet(() => callBilling(() => billing.purchase(productId)));
    if (result.status === 'ok') {
      updateCache((cache) => addReceipts(cache, [result.value]));
      return verifyReceipt(result.value);
    }
    if (result.status === 'cancelled') return revertIntent('cancelled');
    if (result.reason === 'unavailable') return revertIntent('unavailable');
    if (result.reason === 'alreadyOwned') {
      const outcome = await importReceipts(productId);
      return outcome === 'nothingToRestore' ? 'alreadyOwned' : outcome;
    }
    if (result.reason === 'pending') {
      updateCache((cache) => addIntent(cache, { ...intent, isPaymentPending: true }));
    }
    return result.reason;
  }

  return {
    getProducts: () => callBilling(() => billing.getProducts()),
    purchaseProduct,
    async restorePurchases(productId?: ProductId): Promise<PurchaseOutcome> {
      // The store does not list a refunded purchase, so stored receipts are verified too.
      const [outcome] = await Promise.all([importReceipts(productId), verifyStoredReceipts()]);
      return outcome;
    },
    /** Makes no call while there is neither a receipt nor an intent. */
    async syncPurchases(): Promise<void> {
      updateCache((cache) => removeExpiredIntents(cache, clock.getTime()));
      await verifyStoredReceipts();
      if (mayHaveMissedReceipt(getCache())) await importReceipts();
    },
  };
}

async function callBilling<Value>(
  call: () => Promise<BillingResult<Value>>,
): Promise<BillingResult<Value>> {
  try {
    return await call();
  } catch {
    return { status: 'failed', reason: 'error' };
  }
}
