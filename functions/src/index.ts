import { createVerifyPurchase } from './createVerifyPurchase';
import {
  applePrivateKey,
  readAppleSettings,
  readGoogleSettings,
  serviceAccountEmail,
} from './settings';
import type { StoreVerifier } from './verification';

/**
 * Defers a store's library and settings to its first request, so a cold start loads neither
 * library and one store's missing settings do not affect the other.
 */
function createLazyVerifier(loadVerifier: () => Promise<StoreVerifier>): StoreVerifier {
  let verifyReceipt: StoreVerifier | undefined;
  return async (request) => {
    verifyReceipt ??= await loadVerifier();
    return verifyReceipt(request);
  };
}

export const verifyPurchase = createVerifyPurchase({
  httpsOptions: { secrets: [applePrivateKey], serviceAccount: serviceAccountEmail },
  verifiers: {
    google: createLazyVerifier(async () => {
      const { createGoogleVerifier } = await import('./google/googleVerifier');
      return createGoogleVerifier(readGoogleSettings());
    }),
    apple: createLazyVerifier(async () => {
      const { createAppleVerifier } = await import('./apple/appleVerifier');
      return createAppleVerifier(readAppleSettings());
    }),
  },
});
