import { auth } from '@googleapis/androidpublisher';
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
import { createGoogleVerifier } from './googleVerifier';

const SUBSCRIPTION_ID = 'worksheets_monthly';
const TOKEN = 'hkcbdjfnmeoplgai.AO-J1Oy7_x3Qe9TzLw-0Vb2';
const FUTURE_TIME = '2100-02-03T04:05:06.789Z';
const PAST_TIME = '2020-02-03T04:05:06.789Z';

const BASE_PATH = '/androidpublisher/v3/applications/id.kunang.app/purchases';
const LOOKUP_ROUTES = {
  full: `GET ${BASE_PATH}/productsv2/tokens/${TOKEN}`,
  kelas1: `GET ${BASE_PATH}/productsv2/tokens/${TOKEN}`,
  [SUBSCRIPTION_ID]: `GET ${BASE_PATH}/subscriptionsv2/tokens/${TOKEN}`,
};

function getAcknowledgeRoute(productId) {
  const collection = productId === SUBSCRIPTION_ID ? 'subscriptions' : 'products';
  return `POST ${BASE_PATH}/${collection}/${productId}/tokens/${TOKEN}:acknowledge`;
}

const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

function createProductReply(purchaseState, productId = 'full') {
  return [
    200,
    {
      ...UNACKNOWLEDGED,
      purchaseStateContext: { purchaseState },
      productLineItem: [{ productId }],
    },
  ];
}

function createSubscriptionReply(state, expiryTime, productId = SUBSCRIPTION_ID) {
  const lineItems = [
    { productId: 'add_on', expiryTime: '2200-01-01T00:00:00Z' },
    { productId, expiryTime },
  ];
  return [200, { ...UNACKNOWLEDGED, subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems }];
}

function createErrorReply(code, reason) {
  const message = `Request for ${TOKEN} failed`;
  return [code, { error: { code, message, errors: [{ reason, message }] } }];
}

async function verifyWithStub(productId, lookupReply, options = {}) {
  const {
    acknowledgeReply = [204],
    token = TOKEN,
    timeout = 60_000,
    deadlineMs = 60_000,
  } = options;
  const stub = await startStoreStub({
    [LOOKUP_ROUTES[productId]]: lookupReply,
    [getAcknowledgeRoute(productId)]: acknowledgeReply,
  });
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'access-token', expiry_date: Date.parse(FUTURE_TIME) });
  const google = createGoogleVerifier(
    { packageName: 'id.kunang.app' },
    { auth: authClient, rootUrl: stub.url, noProxy: [stub.url], timeout },
  );
  const verifyPurchase = createVerifyPurchase({ verifiers: { google }, deadlineMs });
  const response = await callFunction(verifyPurchase, { store: 'google', productId, token });
  return { response, routes: stub.getRoutes() };
}

/** Also asserts one lookup, an acknowledgement if and only if active, and no consume call. */
async function expectResponse(productId, lookupReply, expectedResponse) {
  const acknowledgeRoutes = expectedResponse.body.active ? [getAcknowledgeRoute(productId)] : [];
  expect(await verifyWithStub(productId, lookupReply)).toEqual({
    response: expectedResponse,
    routes: [LOOKUP_ROUTES[productId], ...acknowledgeRoutes],
  });
}

describe('one-time product', () => {
  test.each(['full', 'kelas1'])('PURCHASED %s is active without an expiry', (productId) =>
    expectResponse(
      productId,
      createProductReply('PURCHASED', productId),
      createActiveResponse(productId),
    ),
  );

  test.each(['CANCELLED', 'PENDING'])('%s is inactive', (state) =>
    expectResponse('full', createProductReply(state), createInactiveResponse('full')),
  );

  test('a token of a different product is refused', () =>
    expectResponse('full', createProductReply('PURCHASED', 'kelas1'), REFUSED_RESPONSE));
});

describe('subscription', () => {
  const inactiveResponse = createInactiveResponse(SUBSCRIPTION_ID);
  const expectState = (state, expiryTime, expectedResponse) =>
    expectResponse(SUBSCRIPTION_ID, createSubscriptionReply(state, expiryTime), expectedResponse);

  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    '%s is active until a future expiryTime',
    (state) => expectState(state, FUTURE_TIME, createActiveResponse(SUBSCRIPTION_ID, FUTURE_TIME)),
  );

  test.each(['ACTIVE', 'IN_GRACE_PERIOD'])('%s with a past expiryTime is unavailable', (state) =>
    expectState(state, PAST_TIME, UNAVAILABLE_RESPONSE),
  );

  test('CANCELED with a past expiryTime is inactive', () =>
    expectState('CANCELED', PAST_TIME, inactiveResponse));

  test.each([
    ['PENDING', undefined],
    ['PENDING_PURCHASE_CANCELED', undefined],
    ['ON_HOLD', PAST_TIME],
    ['PAUSED', PAST_TIME],
    ['EXPIRED', PAST_TIME],
    ['EXPIRED', FUTURE_TIME],
  ])('%s with expiryTime %s is inactive', (state, expiryTime) =>
    expectState(state, expiryTime, inactiveResponse),
  );

  test('a token of a different product is refused', () =>
    expectResponse(
      SUBSCRIPTION_ID,
      createSubscriptionReply('ACTIVE', FUTURE_TIME, 'other'),
      REFUSED_RESPONSE,
    ));
});

describe('API error', () => {
  test.each([
    [400, 'invalidValue'],
    [400, 'invalid'],
    [404, 'notFound'],
    [404, 'purchaseTokenNotFound'],
    [410, 'purchaseTokenNoLongerValid'],
  ])('%i %s is refused', (code, reason) =>
    expectResponse('full', createErrorReply(code, reason), REFUSED_RESPONSE),
  );

  test.each(['subscriptionNoLongerAvailable', 'subscriptionPurchaseNoLongerAvailable'])(
    '410 %s is inactive',
    (reason) =>
      expectResponse(
        SUBSCRIPTION_ID,
        createErrorReply(410, reason),
        createInactiveResponse(SUBSCRIPTION_ID),
      ),
  );

  test.each([
    [400, 'purchaseTokenDoesNotMatchPackageName'],
    [404, 'applicationNotFound'],
    [410, 'gone'],
    [401, 'permissionDenied'],
    [403, 'quotaExceeded'],
    [409, 'concurrentUpdate'],
    [429, 'rateLimitExceeded'],
    [500, 'invalid'],
    [503, 'backendError'],
  ])('%i %s is unavailable and logged', async (code, reason) => {
    await expectResponse(SUBSCRIPTION_ID, createErrorReply(code, reason), UNAVAILABLE_RESPONSE);
    expect(getLogEntries()).toMatchObject([
      { severity: 'ERROR', reason: `HTTP ${code} ${reason}` },
    ]);
  });
});

describe('unrecognized reply', () => {
  test.each([
    ['an empty product', 'full', [200, {}]],
    ['an empty subscription', SUBSCRIPTION_ID, [200, {}]],
    ['an HTML page', 'full', [200, `<p>${TOKEN}</p>`]],
    ['an HTML 404 page', 'full', [404, `<p>${TOKEN}</p>`]],
    ['a reason that holds the token', 'full', createErrorReply(400, TOKEN)],
    ['an unknown purchaseState', 'full', createProductReply('PURCHASE_STATE_UNSPECIFIED')],
    ['an unknown subscriptionState', SUBSCRIPTION_ID, createSubscriptionReply('NEW', FUTURE_TIME)],
    ['CANCELED without expiryTime', SUBSCRIPTION_ID, createSubscriptionReply('CANCELED', null)],
    ['a connection reset', 'full', CONNECTION_RESET],
  ])('%s is unavailable', (_description, productId, reply) =>
    expectResponse(productId, reply, UNAVAILABLE_RESPONSE),
  );

  test('an unresponsive API is unavailable after the request timeout', async () => {
    const { response } = await verifyWithStub('full', NO_RESPONSE, { timeout: 50 });
    expect(response).toEqual(UNAVAILABLE_RESPONSE);
    expect(getLogEntries()).toMatchObject([{ reason: expect.stringContaining('TimeoutError') }]);
  });
});

describe.each([
  ['full', createProductReply('PURCHASED'), null],
  [SUBSCRIPTION_ID, createSubscriptionReply('ACTIVE', FUTURE_TIME), FUTURE_TIME],
])('acknowledgement of %s', (productId, lookupReply, expiryTime) => {
  const activeResponse = createActiveResponse(productId, expiryTime);

  test('is not repeated', async () => {
    const purchase = {
      ...lookupReply[1],
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    };
    expect(await verifyWithStub(productId, [200, purchase])).toEqual({
      response: activeResponse,
      routes: [LOOKUP_ROUTES[productId]],
    });
  });

  test('logs a failure and leaves the purchase active', async () => {
    const acknowledgeReply = createErrorReply(400, 'invalid');
    const { response } = await verifyWithStub(productId, lookupReply, { acknowledgeReply });
    expect(response).toEqual(activeResponse);
    expect(getLogEntries()).toContainEqual({
      severity: 'ERROR',
      message: 'Acknowledgement failed',
      store: 'google',
      productId,
      reason: 'HTTP 400 invalid',
    });
  });
});

test.each(['..', '../../voidedpurchases', 'token?alt=media', 'two words'])(
  'malformed token %j is refused without an API call',
  async (token) => {
    expect(await verifyWithStub('full', createProductReply('PURCHASED'), { token })).toEqual({
      response: REFUSED_RESPONSE,
      routes: [],
    });
  },
);
