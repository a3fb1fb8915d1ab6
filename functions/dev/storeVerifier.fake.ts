import { isSubscription, type VerifyRequest } from '../src/contract';
import type { VerificationResult } from '../src/verification';
import { decodeFakeToken } from './fakeToken';

/** Stateless: the token itself describes the purchase. `now` is in epoch milliseconds. */
export function classifyFakeReceipt(
  { productId, token }: VerifyRequest,
  now: number,
): VerificationResult {
  const purchase = decodeFakeToken(token);
  if (purchase?.productId !== productId) {
    return { status: 'refused', reason: 'Not a fake token for productId' };
  }
  const { state, expiresAt } = purchase;
  if (state !== 'purchased') return { status: 'inactive', reason: state };
  if (!isSubscription(productId)) return { status: 'active', expiresAt: null };
  if (expiresAt === null) return { status: 'refused', reason: 'Subscription without expiresAt' };
  return expiresAt > now
    ? { status: 'active', expiresAt: new Date(expiresAt) }
    : { status: 'inactive', reason: 'expired' };
}
