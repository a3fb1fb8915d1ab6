import { onRequest } from 'firebase-functions/https';
import { createVerifyPurchase } from '../src/createVerifyPurchase';
import type { StoreVerifier } from '../src/verification';
import { classifyFakeReceipt } from './storeVerifier.fake';

// Anyone can encode a fake token. `demo-` projects exist only in the emulator, so this check
// makes `firebase deploy --config firebase.dev.json` fail.
const projectId = process.env.GCLOUD_PROJECT;
if (!projectId?.startsWith('demo-')) {
  throw new Error(`The dev entry requires a "demo-" project ID, received "${projectId}"`);
}

const verifyFakeReceipt: StoreVerifier = async (request) =>
  classifyFakeReceipt(request, Date.now());

export const verifyPurchase = createVerifyPurchase({
  verifiers: { google: verifyFakeReceipt, apple: verifyFakeReceipt },
  httpsOptions: { cors: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ },
});

/** A readiness probe: the emulator opens its port before it has loaded any function. */
export const checkHealth = onRequest((_request, response) => {
  response.sendStatus(200);
});
