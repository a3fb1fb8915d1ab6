import * as v from 'valibot';
import {
  SUBSCRIPTION_ID,
  type ProductId,
  type PurchaseVerifier,
  type Verification,
} from '@/types/purchases';

export const VERIFY_TIMEOUT_MS = 8000;

/** Calls the `verifyPurchase` function at `url`. Every unrecognized reply is `unreachable`. */
export function createHttpPurchaseVerifier(url: string | undefined): PurchaseVerifier {
  return {
    async verifyReceipt({ store, productId, token }) {
      if (!url) return { status: 'unreachable' };
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), VERIFY_TIMEOUT_MS);
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          // A cookie would identify the device.
          credentials: 'omit',
          body: JSON.stringify({ store, productId, token }),
          signal: controller.signal,
        });
        if (response.status === 422) return { status: 'refused' };
        if (response.status !== 200) return { status: 'unreachable' };
        return parseResponseBody(await response.json(), productId);
      } catch {
        return { status: 'unreachable' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}

/** Throws unless `body` is a complete response for `productId`. */
function parseResponseBody(body: unknown, productId: ProductId): Verification {
  const schema = v.object({
    productId: v.literal(productId),
    active: v.boolean(),
    expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  });
  const { active, expiresAt } = v.parse(schema, body);
  if (!active) return { status: 'inactive' };
  if (productId !== SUBSCRIPTION_ID) return { status: 'active', expiresAt: null };
  if (expiresAt === null) throw new Error(`expiresAt is null for active productId ${productId}`);
  return { status: 'active', expiresAt: Date.parse(expiresAt) };
}
