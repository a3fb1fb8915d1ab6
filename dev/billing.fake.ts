import { millisecondsInDay } from 'date-fns/constants';
import {
  SUBSCRIPTION_ID,
  type Billing,
  type BillingResult,
  type Product,
  type ProductId,
  type PurchaseVerifier,
  type Receipt,
} from '@/types/purchases';
import type { Clock } from '@/types/services';
import { encodeFakeToken, type FakePurchase } from '../functions/dev/fakeToken';

const BILLING_PERIOD_MS = 30 * millisecondsInDay;
/** Long enough for the Store's busy state to be seen, as behind a real purchase sheet. */
const PURCHASE_SHEET_MS = 400;
const SLOW_RESPONSE_MS = 6000;

const PRODUCTS: Product[] = [
  { productId: 'full', displayPrice: 'Rp149.000' },
  { productId: 'kelas1', displayPrice: 'Rp79.000' },
  { productId: 'worksheets_monthly', displayPrice: 'Rp19.000' },
];

/** With `refused`, a purchase returns a token that the verifier does not accept. */
export const BILLING_OUTCOMES = [
  'ok',
  'slow',
  'cancelled',
  'failed',
  'pending',
  'refused',
  'unavailable',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeOrder extends FakePurchase {
  productId: ProductId;
  /** Constant through payment, renewal and refund, as in Google Play. */
  token: string;
}

export interface OrderStorage {
  /** Newest first. */
  readOrders(): Promise<FakeOrder[]>;
  writeOrders(orders: FakeOrder[]): Promise<void>;
}

interface FakeStoreOptions {
  orderStorage: OrderStorage;
  clock: Clock;
  getSettings(): { billingOutcome: BillingOutcome; isOffline: boolean };
  /** Calls the dev entry of `verifyPurchase`. */
  serverVerifier: PurchaseVerifier;
}

/** An app store: its `Billing`, the matching verifier, and what happens outside the app. */
export function createFakeStore({
  orderStorage: { readOrders, writeOrders },
  clock,
  getSettings,
  serverVerifier,
}: FakeStoreOptions) {
  const isExpired = ({ expiresAt }: FakeOrder) =>
    expiresAt !== null && expiresAt <= clock.getTime();
  const isActive = (order: FakeOrder) => order.state === 'purchased' && !isExpired(order);
  const getPeriodEnd = (productId: ProductId, startTime = clock.getTime()) =>
    productId === SUBSCRIPTION_ID ? startTime + BILLING_PERIOD_MS : null;

  async function delaySlowResponse() {
    if (getSettings().billingOutcome === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function getConnectionFailure(): BillingResult<never> | undefined {
    const { isOffline, billingOutcome } = getSettings();
    if (isOffline) return { status: 'failed', reason: 'offline' };
    if (billingOutcome === 'unavailable') return { status: 'failed', reason: 'unavailable' };
  }

  function getForcedResult(): BillingResult<never> | undefined {
    const { billingOutcome } = getSettings();
    if (billingOutcome === 'cancelled') return { status: 'cancelled' };
    if (billingOutcome === 'failed') return { status: 'failed', reason: 'error' };
  }

  async function addOrder(productId: ProductId, state: FakeOrder['state'] = 'purchased') {
    const orders = await readOrders();
    const token = `order:${orders.length + 1}:${clock.getTime()}`;
    const order = { productId, token, state, expiresAt: getPeriodEnd(productId) };
    await writeOrders([order, ...orders]);
    return order;
  }

  async function updateOrder({ token }: FakeOrder, changes: Partial<FakeOrder>) {
    const orders = await readOrders();
    await writeOrders(
      orders.map((order) => (order.token === token ? { ...order, ...changes } : order)),
    );
  }

  const billing: Billing = {
    async getProducts() {
      await delaySlowResponse();
      return getConnectionFailure() ?? { status: 'ok', value: PRODUCTS };
    },
    async purchase(productId) {
      await delaySlowResponse();
      await new Promise((resolve) => setTimeout(resolve, PURCHASE_SHEET_MS));
      const forcedResult = getConnectionFailure() ?? getForcedResult();
      if (forcedResult) return forcedResult;

      const lastOrder = (await readOrders()).find((order) => order.productId === productId);
      if (lastOrder && isActive(lastOrder)) return { status: 'failed', reason: 'alreadyOwned' };
      if (lastOrder?.state === 'pending') return { status: 'failed', reason: 'pending' };

      const { billingOutcome } = getSettings();
      if (billingOutcome === 'pending') {
        await addOrder(productId, 'pending');
        return { status: 'failed', reason: 'pending' };
      }
      const order =
        billingOutcome === 'refused'
          ? { productId, token: 'order:unknown' }
          : await addOrder(productId);
      return { status: 'ok', value: createReceipt(order) };
    },
    async restore() {
      await delaySlowResponse();
      const receipts = (await readOrders()).filter(isActive).map(createReceipt);
      return getConnectionFailure() ?? getForcedResult() ?? { status: 'ok', value: receipts };
    },
  };

  // The server's fake verifier is stateless, so it receives the order's current state as the token.
  const purchaseVerifier: PurchaseVerifier = {
    async verifyReceipt(receipt) {
      if (getSettings().isOffline) return { status: 'unreachable' };
      const order = (await readOrders()).find(({ token }) => token === receipt.token);
      if (!order) return serverVerifier.verifyReceipt(receipt);
      // The server's clock lacks the dev offset, but 0 is in its past too.
      const token = encodeFakeToken(isExpired(order) ? { ...order, expiresAt: 0 } : order);
      return serverVerifier.verifyReceipt({ ...receipt, token });
    },
  };

  return {
    billing,
    purchaseVerifier,
    readOrders,
    addOrder,
    payOrder: (order: FakeOrder) =>
      updateOrder(order, { state: 'purchased', expiresAt: getPeriodEnd(order.productId) }),
    refundOrder: (order: FakeOrder) => updateOrder(order, { state: 'refunded' }),
    renewOrder(order: FakeOrder) {
      const startTime = Math.max(order.expiresAt ?? 0, clock.getTime());
      return updateOrder(order, { expiresAt: getPeriodEnd(order.productId, startTime) });
    },
  };
}

function createReceipt({ productId, token }: Omit<Receipt, 'store'>): Receipt {
  return { store: 'google', productId, token };
}
