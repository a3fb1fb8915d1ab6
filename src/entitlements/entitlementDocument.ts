import * as v from 'valibot';
import type { DocumentDefinition } from '@/storage/documentFormat';
import { PRODUCT_IDS } from '@/types/purchases';

const entitlementSchema = v.object({
  productId: v.picklist(PRODUCT_IDS),
  active: v.boolean(),
  /** Epoch milliseconds; `null` for a one-time purchase. */
  expiresAt: v.nullable(v.number()),
  /** Epoch milliseconds. */
  lastVerified: v.number(),
});

const entitlementCacheSchema = v.object({ entitlements: v.array(entitlementSchema) });

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const ENTITLEMENT_DOCUMENT: DocumentDefinition<
  v.InferOutput<typeof entitlementCacheSchema>
> = {
  name: 'entitlements',
  schemaVersion: 1,
  schema: entitlementCacheSchema,
  initialValue: { entitlements: [] },
};
