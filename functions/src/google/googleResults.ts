import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as z from 'zod';
import type { ProductId } from '../contract';
import { describeError, errorCodeSchema } from '../describeError';
import type { VerificationResult } from '../verification';

/** Any other error can result from our own configuration or an outage, so it is `unavailable`. */
const ERROR_STATUSES = new Map<string, 'refused' | 'inactive'>([
  ['HTTP 400 invalid', 'refused'],
  ['HTTP 400 invalidValue', 'refused'],
  ['HTTP 404 notFound', 'refused'],
  ['HTTP 404 purchaseTokenNotFound', 'refused'],
  ['HTTP 410 purchaseTokenNoLongerValid', 'refused'],
  ['HTTP 410 subscriptionNoLongerAvailable', 'inactive'],
  ['HTTP 410 subscriptionPurchaseNoLongerAvailable', 'inactive'],
]);

const httpErrorSchema = z.object({
  response: z.object({ status: z.number(), data: z.unknown().optional() }),
});
const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: errorCodeSchema })) }),
});

export function describeGoogleError(error: unknown): string {
  const response = httpErrorSchema.safeParse(error).data?.response;
  if (!response) return describeError(error);
  const reason = errorBodySchema.safeParse(response.data).data?.error.errors[0]?.reason;
  return `HTTP ${response.status} ${reason ?? 'unknown'}`;
}

export function classifyError(error: unknown): VerificationResult {
  const reason = describeGoogleError(error);
  return { status: ERROR_STATUSES.get(reason) ?? 'unavailable', reason };
}

function classifyProductMismatch(lineItems: { productId?: string | null }[]): VerificationResult {
  return lineItems.some((lineItem) => lineItem.productId)
    ? { status: 'refused', reason: 'Token belongs to a different productId' }
    : { status: 'unavailable', reason: 'Response has no productId' };
}

export function classifyProduct(
  { productLineItem = [], purchaseStateContext }: androidpublisher_v3.Schema$ProductPurchaseV2,
  productId: ProductId,
): VerificationResult {
  if (!productLineItem.some((lineItem) => lineItem.productId === productId)) {
    return classifyProductMismatch(productLineItem);
  }
  const purchaseState = purchaseStateContext?.purchaseState;
  switch (purchaseState) {
    case 'PURCHASED':
      return { status: 'active', expiresAt: null };
    case 'CANCELLED':
    case 'PENDING':
      return { status: 'inactive', reason: purchaseState };
    default:
      return { status: 'unavailable', reason: 'Unrecognized purchaseState' };
  }
}

export function classifySubscription(
  { lineItems = [], subscriptionState }: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  productId: ProductId,
  now: Date,
): VerificationResult {
  const lineItem = lineItems.find((candidate) => candidate.productId === productId);
  if (!lineItem) return classifyProductMismatch(lineItems);

  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
    case 'SUBSCRIPTION_STATE_CANCELED': {
      const expiresAt = new Date(lineItem.expiryTime ?? NaN);
      if (Number.isNaN(expiresAt.getTime())) {
        return { status: 'unavailable', reason: 'Missing or invalid expiryTime' };
      }
      if (expiresAt > now) return { status: 'active', expiresAt };
      // A renewing subscription with a past expiryTime is inconsistent, and must not revoke.
      return {
        status: subscriptionState === 'SUBSCRIPTION_STATE_CANCELED' ? 'inactive' : 'unavailable',
        reason: `${subscriptionState} with a past expiryTime`,
      };
    }
    case 'SUBSCRIPTION_STATE_PENDING':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_EXPIRED':
      return { status: 'inactive', reason: subscriptionState };
    default:
      return { status: 'unavailable', reason: 'Unrecognized subscriptionState' };
  }
}
