import { encodeFakeToken } from '../dev/fakeToken';
import { createSigningAuthority, generateKeyPair } from '../test/appleSigning';
import { REFUSED_RESPONSE, UNAVAILABLE_RESPONSE } from '../test/httpClient';
import { getLogEntries } from '../test/logCapture';
import { callFunction } from '../test/loopbackServers';

const LIBRARY_NAMES = {
  google: '@googleapis/androidpublisher',
  apple: '@apple/app-store-server-library',
};
const PARAMETERS = {
  ANDROID_PACKAGE_NAME: 'id.kunang.app',
  APPLE_BUNDLE_ID: 'id.kunang.app',
  APPLE_APP_ID: '1234567890',
  APPLE_ISSUER_ID: 'issuer-id',
  APPLE_KEY_ID: 'key-id',
  APPLE_PRIVATE_KEY: generateKeyPair().privateKey,
  APPLE_ROOT_CERTIFICATES: [createSigningAuthority(), createSigningAuthority()]
    .map(({ rootCertificate }) => rootCertificate.toString('base64'))
    .join(', '),
};

let verifyPurchase;
let loadedLibraries;

beforeEach(() => {
  jest.replaceProperty(process, 'env', {
    ...PARAMETERS,
    // Authentication fails locally, so no request can reach Google or a metadata server.
    GOOGLE_APPLICATION_CREDENTIALS: 'missing-credentials.json',
    METADATA_SERVER_DETECTION: 'none',
  });
  jest.resetModules();
  loadedLibraries = [];
  for (const libraryName of Object.values(LIBRARY_NAMES)) {
    jest.doMock(libraryName, () => {
      loadedLibraries.push(libraryName);
      return jest.requireActual(libraryName);
    });
  }
  ({ verifyPurchase } = jest.requireActual('./index'));
});

function sendFakeReceipt(store, productId = 'full', expiresAt = null) {
  const token = encodeFakeToken({ productId, state: 'purchased', expiresAt });
  return callFunction(verifyPurchase, { store, productId, token });
}

test.each(['google', 'apple'])('refuses fake %s receipts', async (store) => {
  expect(await sendFakeReceipt(store, 'full')).toEqual(REFUSED_RESPONSE);
  expect(await sendFakeReceipt(store, 'kelas1')).toEqual(REFUSED_RESPONSE);
  expect(await sendFakeReceipt(store, 'worksheets_monthly', Date.UTC(2100))).toEqual(
    REFUSED_RESPONSE,
  );
});

test.each(['google', 'apple'])('loads only the %s library, on its first request', async (store) => {
  expect(loadedLibraries).toEqual([]);
  await sendFakeReceipt(store);
  expect(loadedLibraries).toEqual([LIBRARY_NAMES[store]]);
});

test.each([
  ['APPLE_PRIVATE_KEY', 'apple', 'google'],
  ['APPLE_ROOT_CERTIFICATES', 'apple', 'google'],
  ['ANDROID_PACKAGE_NAME', 'google', 'apple'],
])('without %s, only %s is unavailable', async (parameterName, store, otherStore) => {
  delete process.env[parameterName];
  expect(await sendFakeReceipt(store)).toEqual(UNAVAILABLE_RESPONSE);
  expect(getLogEntries().at(-1).reason).toBe(`Parameter ${parameterName} is not set`);
  expect(await sendFakeReceipt(otherStore)).toEqual(REFUSED_RESPONSE);
});

test('a malformed root certificate is unavailable, not a refusal', async () => {
  process.env.APPLE_ROOT_CERTIFICATES = 'bm90IGEgY2VydGlmaWNhdGU=';
  expect(await sendFakeReceipt('apple')).toEqual(UNAVAILABLE_RESPONSE);
});

test('a well-formed Google token is unavailable without credentials', async () => {
  const request = { store: 'google', productId: 'full', token: 'purchase.token-1234' };
  expect(await callFunction(verifyPurchase, request)).toEqual(UNAVAILABLE_RESPONSE);
  expect(getLogEntries()).toMatchObject([{ reason: 'Error ENOENT' }]);
});
