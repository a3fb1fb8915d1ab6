import * as z from 'zod/mini';
import type { DocumentDefinition } from '@/storage/documentFormat';
import { PRODUCT_IDS } from '@/types/purchases';

const entitlementSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  active: z.boolean(),
  /** Epoch milliseconds; `null` for a one-time purchase. */
  expiresAt: z.nullable(z.number()),
  /** Epoch milliseconds. */
  lastVerified: z.number(),
});

const entitlementCacheSchema = z.object({ entitlements: z.array(entitlementSchema) });

export type Entitlement = z.infer<typeof entitlementSchema>;

export const ENTITLEMENT_DOCUMENT: DocumentDefinition<z.infer<typeof entitlementCacheSchema>> = {
  name: 'entitlements',
  schemaVersion: 1,
  schema: entitlementCacheSchema,
  initialValue: { entitlements: [] },
};
