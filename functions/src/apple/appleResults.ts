import {
  APIException,
  Status,
  Type,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { ProductId } from '../contract';
import { describeError } from '../describeError';
import type { VerificationResult } from '../verification';

/** An element of `lastTransactions`, with its JWS fields verified and decoded. */
export interface SubscriptionEntry {
  status: number | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewalInfo: JWSRenewalInfoDecodedPayload | undefined;
}

const REVOKED_RESULT = { status: 'inactive', reason: 'Transaction has a revocationDate' } as const;
const NO_MATCH_RESULT = { status: 'unavailable', reason: 'No entry matches productId' } as const;

export function describeAppleError(error: unknown): string {
  if (error instanceof VerificationException) return `JWS ${VerificationStatus[error.status]}`;
  if (error instanceof APIException)
    return `HTTP ${error.httpStatusCode} ${Number(error.apiError) || 'unknown'}`;
  return describeError(error);
}

export function classifyTransaction(
  transaction: JWSTransactionDecodedPayload,
  productId: ProductId,
): VerificationResult {
  if (transaction.productId !== productId) return NO_MATCH_RESULT;
  if (transaction.revocationDate !== undefined) return REVOKED_RESULT;
  return transaction.type === Type.NON_CONSUMABLE
    ? { status: 'active', expiresAt: null }
    : { status: 'unavailable', reason: `Transaction type is not ${Type.NON_CONSUMABLE}` };
}

function classifyEntry({
  status,
  transaction,
  renewalInfo,
}: SubscriptionEntry): VerificationResult {
  if (transaction.revocationDate !== undefined) return REVOKED_RESULT;
  switch (status) {
    case Status.ACTIVE:
    case Status.BILLING_GRACE_PERIOD: {
      const expiryTime =
        status === Status.ACTIVE ? transaction.expiresDate : renewalInfo?.gracePeriodExpiresDate;
      return expiryTime === undefined
        ? { status: 'unavailable', reason: `Status ${Status[status]} without an expiry date` }
        : { status: 'active', expiresAt: new Date(expiryTime) };
    }
    case Status.EXPIRED:
    case Status.BILLING_RETRY:
    case Status.REVOKED:
      return { status: 'inactive', reason: `Status ${Status[status]}` };
    default:
      return { status: 'unavailable', reason: 'Unrecognized subscription status' };
  }
}

/** Selects the active entry that expires last; `inactive` requires every entry to be inactive. */
export function classifySubscriptionEntries(
  entries: SubscriptionEntry[],
  productId: ProductId,
): VerificationResult {
  const results = entries
    .filter(({ transaction }) => transaction.productId === productId)
    .map(classifyEntry);
  const [latestActiveResult] = results
    .filter((result) => result.status === 'active')
    .sort((first, second) => Number(second.expiresAt) - Number(first.expiresAt));
  const unavailableResult = results.find(({ status }) => status === 'unavailable');
  return latestActiveResult ?? unavailableResult ?? results[0] ?? NO_MATCH_RESULT;
}
