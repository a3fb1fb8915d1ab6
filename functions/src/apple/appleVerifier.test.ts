import jwt from 'jsonwebtoken';
import { createSigningAuthority, generateKeyPair } from '../../test/appleSigning';
import {
  createActiveResponse,
  createInactiveResponse,
  REFUSED_RESPONSE,
  UNAVAILABLE_RESPONSE,
} from '../../test/httpClient';
import { getLogEntries } from '../../test/logCapture';
import {
  callFunction,
  CONNECTION_RESET,
  NO_RESPONSE,
  startStoreStub,
} from '../../test/loopbackServers';
import { createVerifyPurchase } from '../createVerifyPurchase';
import { createAppleVerifier } from './appleVerifier';

const SUBSCRIPTION_ID = 'worksheets_monthly';
const PAST_TIME = Date.UTC(2021, 1);
const FUTURE_TIME = Date.UTC(2100, 1);

const trustedAuthority = createSigningAuthority();
const untrustedAuthority = createSigningAuthority();
const apiKeyPair = generateKeyPair();
const settings = {
  bundleId: 'id.kunang.app',
  appAppleId: 1234567890,
  issuerId: 'issuer-id',
  keyId: 'key-id',
  privateKey: apiKeyPair.privateKey,
  rootCertificates: [trustedAuthority.rootCertificate],
};

function signTransaction(productId, fields = {}, authority = trustedAuthority) {
  const type = productId === SUBSCRIPTION_ID ? 'Auto-Renewable Subscription' : 'Non-Consumable';
  const { bundleId } = settings;
  return authority.signPayload({ bundleId, transactionId: '42', productId, type, ...fields });
}

function createTransactionReply(...signingArguments) {
  return [200, { signedTransactionInfo: signTransaction(...signingArguments) }];
}

function createEntry(status, fields = {}, authority = trustedAuthority) {
  const transactionFields = { expiresDate: FUTURE_TIME, ...fields };
  return {
    status,
    signedTransactionInfo: signTransaction(SUBSCRIPTION_ID, transactionFields, authority),
  };
}

function createGraceEntry(gracePeriodExpiresDate, authority = trustedAuthority) {
  const signedRenewalInfo = authority.signPayload({ gracePeriodExpiresDate });
  return { ...createEntry(4, { expiresDate: PAST_TIME }), signedRenewalInfo };
}

async function verifyWithStub(productId, reply, options = {}) {
  const {
    token = signTransaction(productId),
    environment = 'production',
    timeoutMs = 60_000,
  } = options;
  const collection = productId === SUBSCRIPTION_ID ? 'subscriptions' : 'transactions';
  const stub = await startStoreStub({ [`GET /${environment}/inApps/v1/${collection}/42`]: reply });
  const baseUrls = { Production: `${stub.url}/production`, Sandbox: `${stub.url}/sandbox` };
  const apple = createAppleVerifier({ ...settings, ...options.settings }, { baseUrls, timeoutMs });
  const verifyPurchase = createVerifyPurchase({ verifiers: { apple }, deadlineMs: 60_000 });
  const response = await callFunction(verifyPurchase, { store: 'apple', productId, token });
  return { response, requests: stub.requests };
}

/** Also asserts exactly one API call: no retry, and no call to the other environment. */
async function expectResponse(productId, reply, expectedResponse, options) {
  const { response, requests } = await verifyWithStub(productId, reply, options);
  expect(response).toEqual(expectedResponse);
  expect(requests).toHaveLength(1);
}

describe('one-time product', () => {
  test.each(['full', 'kelas1'])('unrevoked non-consumable %s is active', (productId) =>
    expectResponse(productId, createTransactionReply(productId), createActiveResponse(productId)),
  );

  test('a revocationDate in the current transaction is inactive', () => {
    const reply = createTransactionReply('full', { revocationDate: PAST_TIME });
    return expectResponse('full', reply, createInactiveResponse('full'));
  });

  test('a sandbox JWS is verified with the sandbox API only', () => {
    const token = signTransaction('full', { environment: 'Sandbox' });
    const reply = [200, { signedTransactionInfo: token }];
    return expectResponse('full', reply, createActiveResponse('full'), {
      token,
      environment: 'sandbox',
    });
  });

  test.each([
    ['a returned JWS of an untrusted root', createTransactionReply('full', {}, untrustedAuthority)],
    ['a returned JWS of a different product', createTransactionReply('kelas1')],
    ['a consumable', createTransactionReply('full', { type: 'Consumable' })],
    ['an empty reply', [200, {}]],
    ['an HTML page', [200, '<p>Maintenance</p>']],
    ['a connection reset', CONNECTION_RESET],
  ])('%s is unavailable', (_description, reply) =>
    expectResponse('full', reply, UNAVAILABLE_RESPONSE),
  );
});

describe('subscription', () => {
  const activeResponse = createActiveResponse(SUBSCRIPTION_ID, FUTURE_TIME);
  // The submitted JWS has expired, so every active result comes from a renewal.
  const token = signTransaction(SUBSCRIPTION_ID, { expiresDate: PAST_TIME });

  function expectEntries(entries, expectedResponse) {
    const data = entries.map((entry) => ({ lastTransactions: [entry] }));
    return expectResponse(SUBSCRIPTION_ID, [200, { data }], expectedResponse, { token });
  }

  test('status 1 is active until expiresDate', () =>
    expectEntries([createEntry(1)], activeResponse));

  test('status 4 is active until gracePeriodExpiresDate', () =>
    expectEntries([createGraceEntry(FUTURE_TIME)], activeResponse));

  test('the active entry that expires last is selected', () => {
    const earlierEntry = createEntry(1, { expiresDate: FUTURE_TIME - 1 });
    const otherProductEntry = createEntry(1, { productId: 'other', expiresDate: FUTURE_TIME + 1 });
    return expectEntries(
      [createEntry(2), earlierEntry, otherProductEntry, createEntry(1)],
      activeResponse,
    );
  });

  test.each([
    ['status 2', createEntry(2)],
    ['status 3', createEntry(3)],
    ['status 5', createEntry(5)],
    ['status 1 with a revocationDate', createEntry(1, { revocationDate: PAST_TIME })],
  ])('%s is inactive', (_description, entry) =>
    expectEntries([entry], createInactiveResponse(SUBSCRIPTION_ID)),
  );

  test.each([
    ['no entry', []],
    ['no entry for the product', [createEntry(1, { productId: 'other' })]],
    ['a returned JWS of an untrusted root', [createEntry(1, {}, untrustedAuthority)]],
    ['renewal info of an untrusted root', [createGraceEntry(FUTURE_TIME, untrustedAuthority)]],
    ['status 1 without expiresDate', [createEntry(1, { expiresDate: undefined })]],
    ['status 4 without gracePeriodExpiresDate', [createGraceEntry(undefined)]],
    ['an unknown status beside an expired entry', [createEntry(2), createEntry(6)]],
  ])('%s is unavailable', (_description, entries) => expectEntries(entries, UNAVAILABLE_RESPONSE));
});

describe('submitted JWS', () => {
  const [header, , signature] = signTransaction('kelas1').split('.');
  const [, payload] = signTransaction('full').split('.');

  test.each([
    ['an untrusted root', signTransaction('full', {}, untrustedAuthority)],
    ['an altered payload', [header, payload, signature].join('.')],
    ['no signature', `${header}.${payload}.`],
    ['a different product', signTransaction('kelas1')],
    ['a different bundleId', signTransaction('full', { bundleId: 'id.other.app' })],
    ['the Xcode environment', signTransaction('full', { environment: 'Xcode' })],
    ['the LocalTesting environment', signTransaction('full', { environment: 'LocalTesting' })],
    ['a signedDate after certificate expiry', signTransaction('full', { signedDate: FUTURE_TIME })],
    ['no transactionId', signTransaction('full', { transactionId: undefined })],
    ['invalid syntax', 'not-a-jws'],
  ])('with %s is refused without an API call', async (_description, token) => {
    const result = await verifyWithStub('full', createTransactionReply('full'), { token });
    expect(result).toEqual({ response: REFUSED_RESPONSE, requests: [] });
  });
});

describe('API', () => {
  test('is called with a bearer token signed by the In-App Purchase key', async () => {
    const { requests } = await verifyWithStub('full', createTransactionReply('full'));
    const bearerToken = requests[0].authorization.replace('Bearer ', '');
    expect(jwt.verify(bearerToken, apiKeyPair.publicKey, { complete: true })).toMatchObject({
      header: { kid: 'key-id' },
      payload: { iss: 'issuer-id', bid: 'id.kunang.app' },
    });
  });

  test.each([
    [401, undefined],
    [400, 4000006],
    [404, 4040010],
    [404, 4040002],
    [404, 4040004],
    [404, 4040006],
    [429, 4290000],
    [500, 5000000],
  ])('error %i %s is unavailable and logged', async (status, errorCode) => {
    const token = signTransaction('full');
    const reply = [status, { errorCode, errorMessage: token }];
    await expectResponse('full', reply, UNAVAILABLE_RESPONSE, { token });
    expect(getLogEntries()).toMatchObject([{ reason: `HTTP ${status} ${errorCode ?? 'unknown'}` }]);
  });

  test('that does not respond is unavailable after the request timeout', async () => {
    const { response } = await verifyWithStub(SUBSCRIPTION_ID, NO_RESPONSE, { timeoutMs: 50 });
    expect(response).toEqual(UNAVAILABLE_RESPONSE);
    expect(getLogEntries()).toMatchObject([{ reason: 'FetchError request-timeout' }]);
  });

  test('is unavailable with a malformed private key', async () => {
    const options = { settings: { privateKey: 'unused' } };
    const result = await verifyWithStub('full', createTransactionReply('full'), options);
    expect(result).toEqual({ response: UNAVAILABLE_RESPONSE, requests: [] });
  });
});
