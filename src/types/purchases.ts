import type { UnitTier } from './catalog';

export type Tier = UnitTier | 'subscription';

export const PRODUCT_IDS = ['full', 'kelas1', 'worksheets_monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const SUBSCRIPTION_ID = 'worksheets_monthly' satisfies ProductId;

export interface Product {
  productId: ProductId;
  /** As the store formats it, with the currency. */
  displayPrice: string;
}

export interface Receipt {
  store: 'google' | 'apple';
  productId: ProductId;
  /** A Google Play purchase token, or a StoreKit 2 signed transaction (JWS). */
  token: string;
}

export type BillingFailureReason = 'pending' | 'alreadyOwned' | 'offline' | 'unavailable' | 'error';

export type BillingResult<Value> =
  | { status: 'ok'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: BillingFailureReason };

/** The app stores' billing. docs/release.md states the contract that an adapter must meet. */
export interface Billing {
  getProducts(): Promise<BillingResult<Product[]>>;
  purchase(productId: ProductId): Promise<BillingResult<Receipt>>;
  restore(): Promise<BillingResult<Receipt[]>>;
}

export type Verification =
  /** `expiresAt` is in epoch milliseconds, and `null` for a one-time purchase. */
  | { status: 'active'; expiresAt: number | null }
  | { status: 'inactive' | 'refused' | 'unreachable' };

export interface PurchaseVerifier {
  /** Never rejects. */
  verifyReceipt(receipt: Receipt): Promise<Verification>;
}
