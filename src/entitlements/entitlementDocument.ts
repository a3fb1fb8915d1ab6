import * as z from 'zod/mini';
import type { DocumentDefinition } from '@/storage/documentFormat';

const entitlementSchema = z.object({
  productId: z.enum(['full', 'kelas1', 'worksheets_monthly']),
  active: z.boolean(),
  /** Epoch milliseconds; `null` for a one-time purchase. */
  expiresAt: z.nullable(z.number()),
  /** Epoch milliseconds. */
  lastVerified: z.number(),
});

const entitlementCacheSchema = z.object({ entitlements: z.array(entitlementSchema) });

export type Entitlement = z.infer<typeof entitlementSchema>;
export type ProductId = Entitlement['productId'];

export const ENTITLEMENT_DOCUMENT: DocumentDefinition<z.infer<typeof entitlementCacheSchema>> = {
  name: 'entitlements',
  schemaVersion: 1,
  schema: entitlementCacheSchema,
  initialValue: { entitlements: [] },
};
