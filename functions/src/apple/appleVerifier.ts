import {
  Environment,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { isSubscription, type ProductId } from '../contract';
import type { AppleSettings } from '../settings';
import type { StoreVerifier, VerificationResult } from '../verification';
import { createAppleClients, type AppleApiOptions, type AppleClients } from './appleClients';
import {
  classifySubscriptionEntries,
  classifyTransaction,
  describeAppleError,
  type SubscriptionEntry,
} from './appleResults';

/** The submitted transaction, with the clients of the environment that signed it. */
interface DecodedReceipt {
  clients: AppleClients;
  transaction: JWSTransactionDecodedPayload;
}

async function decodeReceipt(clients: AppleClients, token: string): Promise<DecodedReceipt> {
  return { clients, transaction: await clients.jwsVerifier.verifyAndDecodeTransaction(token) };
}

function isEnvironmentMismatch(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.INVALID_ENVIRONMENT
  );
}

async function fetchTransaction({ apiClient, jwsVerifier }: AppleClients, transactionId: string) {
  const { signedTransactionInfo = '' } = await apiClient.getTransactionInfo(transactionId);
  return jwsVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
}

async function fetchSubscriptionEntries(
  { apiClient, jwsVerifier }: AppleClients,
  transactionId: string,
): Promise<SubscriptionEntry[]> {
  const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(transactionId);
  return Promise.all(
    groups
      .flatMap((group) => group.lastTransactions ?? [])
      .map(async ({ status, signedTransactionInfo = '', signedRenewalInfo = '' }) => ({
        status,
        transaction: await jwsVerifier.verifyAndDecodeTransaction(signedTransactionInfo),
        renewalInfo:
          status === Status.BILLING_GRACE_PERIOD
            ? await jwsVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
            : undefined,
      })),
  );
}

/** A JWS predates later refunds and renewals, so only the API's current state grants access. */
async function verifyCurrentState(
  { clients, transaction }: DecodedReceipt,
  productId: ProductId,
): Promise<VerificationResult> {
  const { transactionId } = transaction;
  if (transaction.productId !== productId || !transactionId) {
    return { status: 'refused', reason: 'JWS is not a transaction for productId' };
  }
  try {
    return isSubscription(productId)
      ? classifySubscriptionEntries(
          await fetchSubscriptionEntries(clients, transactionId),
          productId,
        )
      : classifyTransaction(await fetchTransaction(clients, transactionId), productId);
  } catch (error) {
    return { status: 'unavailable', reason: describeAppleError(error) };
  }
}

export function createAppleVerifier(
  settings: AppleSettings,
  apiOptions?: AppleApiOptions,
): StoreVerifier {
  const productionClients = createAppleClients(Environment.PRODUCTION, settings, apiOptions);
  const sandboxClients = createAppleClients(Environment.SANDBOX, settings, apiOptions);

  return async ({ productId, token }) => {
    let receipt: DecodedReceipt;
    try {
      receipt = await decodeReceipt(productionClients, token).catch((error) => {
        // App Review makes sandbox purchases with the release build.
        if (isEnvironmentMismatch(error)) return decodeReceipt(sandboxClients, token);
        throw error;
      });
    } catch (error) {
      return { status: 'refused', reason: describeAppleError(error) };
    }
    return verifyCurrentState(receipt, productId);
  };
}
