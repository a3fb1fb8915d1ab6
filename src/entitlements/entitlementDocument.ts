import * as v from 'valibot';
import type { DocumentDefinition } from '@/storage/documentFormat';
import { PRODUCT_IDS } from '@/types/purchases';

// Every time in this document is in epoch milliseconds.
const productId = v.picklist(PRODUCT_IDS);
/** `null` for a one-time or inactive purchase. */
const expiresAt = v.nullable(v.number());

const entitlementSchema = v.object({
  productId,
  active: v.boolean(),
  expiresAt,
  lastVerified: v.number(),
});

const receiptSchema = v.object({
  store: v.picklist(['google', 'apple']),
  productId,
  token: v.string(),
  status: v.picklist(['unverified', 'active', 'inactive', 'refused']),
  expiresAt,
});

/** A purchase that was started and may have been paid for. */
const intentSchema = v.object({ productId, createdAt: v.number(), isPaymentPending: v.boolean() });

const entitlementCacheSchema = v.object({
  entitlements: v.array(entitlementSchema),
  /** Newest first. */
  receipts: v.optional(v.array(receiptSchema), []),
  intents: v.optional(v.array(intentSchema), []),
  /** Set when the grace period is seen to have ended. Only an active response clears it. */
  hasSubscriptionLapsed: v.optional(v.boolean(), false),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type StoredReceipt = v.InferOutput<typeof receiptSchema>;
export type PurchaseIntent = v.InferOutput<typeof intentSchema>;
export type EntitlementCache = v.InferOutput<typeof entitlementCacheSchema>;

export const ENTITLEMENT_DOCUMENT: DocumentDefinition<EntitlementCache> = {
  name: 'entitlements',
  schemaVersion: 1,
  schema: entitlementCacheSchema,
  initialValue: { entitlements: [], receipts: [], intents: [], hasSubscriptionLapsed: false },
};
