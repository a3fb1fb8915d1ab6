import { setTimeout } from 'node:timers/promises';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { ErrorResponse, ProductId, VerifyRequest, VerifyResponse } from './contract';
import { describeError } from './describeError';
import { parseRequest } from './parseRequest';
import type { StoreVerifier, StoreVerifiers, VerificationResult } from './verification';

/** Leaves 2 s of the app's 8 s timeout for the network. */
const DEADLINE_MS = 6000;

const HTTPS_OPTIONS: HttpsOptions = {
  region: 'asia-southeast2',
  maxInstances: 3,
  concurrency: 40,
  timeoutSeconds: 15,
  cors: false,
  invoker: 'public',
};

const LOG_SEVERITIES: Record<VerificationResult['status'], logger.LogSeverity> = {
  active: 'INFO',
  inactive: 'INFO',
  refused: 'WARNING',
  unavailable: 'ERROR',
};

async function verifyWithinDeadline(
  verifyReceipt: StoreVerifier,
  request: VerifyRequest,
  deadlineMs: number,
): Promise<VerificationResult> {
  const { store, productId } = request;
  const deadline = setTimeout(deadlineMs, `Deadline of ${deadlineMs} ms exceeded`, { ref: false });
  const createUnavailableResult = (reason: string) => ({ status: 'unavailable', reason }) as const;
  const result = await Promise.race([
    verifyReceipt(request).catch((error) => createUnavailableResult(describeError(error))),
    deadline.then(createUnavailableResult),
  ]);

  // Awaited because an instance gets no CPU after its response. A failure leaves the paid
  // purchase active, and the next verification repeats the acknowledgement.
  if (result.status === 'active' && result.acknowledgePurchase) {
    const reason = await Promise.race([
      result.acknowledgePurchase().catch(describeError),
      deadline,
    ]);
    if (reason) {
      logger.write({
        severity: 'ERROR',
        message: 'Acknowledgement failed',
        store,
        productId,
        reason,
      });
    }
  }

  logger.write({
    severity: LOG_SEVERITIES[result.status],
    message: 'Verification finished',
    store,
    productId,
    status: result.status,
    reason: result.status === 'active' ? undefined : result.reason,
  });
  return result;
}

function createHttpResponse(
  productId: ProductId,
  result: VerificationResult,
): [httpStatus: number, body: VerifyResponse | ErrorResponse] {
  switch (result.status) {
    case 'active':
      return [200, { productId, active: true, expiresAt: result.expiresAt?.toISOString() ?? null }];
    case 'inactive':
      return [200, { productId, active: false, expiresAt: null }];
    case 'refused':
      return [
        422,
        { error: 'refused', field: 'token', message: `token: Not a receipt for ${productId}` },
      ];
    case 'unavailable':
      return [503, { error: 'unavailable', message: 'Store verification is unavailable' }];
  }
}

interface VerifyPurchaseOptions {
  verifiers: StoreVerifiers;
  httpsOptions?: HttpsOptions;
  deadlineMs?: number;
}

export function createVerifyPurchase({
  verifiers,
  httpsOptions,
  deadlineMs = DEADLINE_MS,
}: VerifyPurchaseOptions): HttpsFunction {
  return onRequest({ ...HTTPS_OPTIONS, ...httpsOptions }, async (httpRequest, httpResponse) => {
    httpResponse.set({ Allow: 'POST', 'Cache-Control': 'no-store' });
    const parsed = parseRequest(httpRequest);
    if (!parsed.isValid) {
      const { httpStatus, field, message } = parsed;
      const body: ErrorResponse = { error: 'invalid_request', field, message };
      httpResponse.status(httpStatus).json(body);
      return;
    }

    const { request } = parsed;
    const result = await verifyWithinDeadline(verifiers[request.store], request, deadlineMs);
    const [httpStatus, body] = createHttpResponse(request.productId, result);
    httpResponse.status(httpStatus).json(body);
  });
}
