import { androidpublisher, auth, type GlobalOptions } from '@googleapis/androidpublisher';
import { isSubscription, type VerifyRequest } from '../contract';
import { LoggableError } from '../describeError';
import type { GoogleSettings } from '../settings';
import type { StoreVerifier, VerificationResult } from '../verification';
import {
  classifyError,
  classifyProduct,
  classifySubscription,
  describeGoogleError,
} from './googleResults';

/** The lookup and the acknowledgement both fit in the function's deadline. */
const REQUEST_TIMEOUT_MS = 2500;
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** The token becomes a URL path segment, in which the library would resolve `.` and `..`. */
const TOKEN_PATTERN = /^(?!\.)[\w.+/=-]+$/;

function addAcknowledgement(
  result: VerificationResult,
  { acknowledgementState }: { acknowledgementState?: string | null },
  sendAcknowledgement: () => Promise<unknown>,
): VerificationResult {
  if (result.status !== 'active' || acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') {
    return result;
  }
  return {
    ...result,
    async acknowledgePurchase() {
      try {
        await sendAcknowledgement();
      } catch (error) {
        throw new LoggableError(describeGoogleError(error));
      }
    },
  };
}

export function createGoogleVerifier(
  { packageName }: GoogleSettings,
  clientOptions?: GlobalOptions,
): StoreVerifier {
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: new auth.GoogleAuth({ scopes: OAUTH_SCOPE }),
    fetchImplementation: fetch,
    retry: false,
    timeout: REQUEST_TIMEOUT_MS,
    ...clientOptions,
  });

  async function verifyProduct({ productId, token }: VerifyRequest) {
    const { data } = await purchases.productsv2.getproductpurchasev2({ packageName, token });
    return addAcknowledgement(classifyProduct(data, productId), data, () =>
      purchases.products.acknowledge({ packageName, productId, token, requestBody: {} }),
    );
  }

  async function verifySubscription({ productId, token }: VerifyRequest) {
    const { data } = await purchases.subscriptionsv2.get({ packageName, token });
    return addAcknowledgement(classifySubscription(data, productId, new Date()), data, () =>
      purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token,
        requestBody: {},
      }),
    );
  }

  return async (request) => {
    if (!TOKEN_PATTERN.test(request.token)) return { status: 'refused', reason: 'Malformed token' };
    const verifyReceipt = isSubscription(request.productId) ? verifySubscription : verifyProduct;
    return verifyReceipt(request).catch(classifyError);
  };
}
