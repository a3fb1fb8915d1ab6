import { getVerifyPurchaseUrl, HEALTH_CHECK_URL } from '../../dev/emulatorUrls';
import { encodeFakeToken } from '../../dev/fakeToken';
import {
  createActiveResponse,
  createInactiveResponse,
  postJson,
  REFUSED_RESPONSE,
} from '../httpClient';

const FUNCTION_URL = getVerifyPurchaseUrl();
const SUBSCRIPTION_ID = 'worksheets_monthly';
const PAST_TIME = Date.UTC(2020, 1, 3);
const FUTURE_TIME = Date.UTC(2100, 1, 3);
const VALID_REQUEST = {
  store: 'google',
  productId: 'full',
  token: encodeFakeToken({ productId: 'full', state: 'purchased', expiresAt: null }),
};

test('the readiness probe responds', async () => {
  expect(await (await fetch(HEALTH_CHECK_URL)).text()).toBe('OK');
});

describe.each(['google', 'apple'])('fake %s receipt', (store) => {
  test.each([
    ['full', 'purchased', null, createActiveResponse('full')],
    ['kelas1', 'purchased', null, createActiveResponse('kelas1')],
    ['full', 'pending', null, createInactiveResponse('full')],
    ['full', 'refunded', null, createInactiveResponse('full')],
    [SUBSCRIPTION_ID, 'purchased', FUTURE_TIME, createActiveResponse(SUBSCRIPTION_ID, FUTURE_TIME)],
    [SUBSCRIPTION_ID, 'purchased', PAST_TIME, createInactiveResponse(SUBSCRIPTION_ID)],
    [SUBSCRIPTION_ID, 'refunded', FUTURE_TIME, createInactiveResponse(SUBSCRIPTION_ID)],
    [SUBSCRIPTION_ID, 'purchased', null, REFUSED_RESPONSE],
  ])('%s, %s, expiresAt %s', async (productId, state, expiresAt, expectedResponse) => {
    const token = encodeFakeToken({ productId, state, expiresAt });
    expect(await postJson(FUNCTION_URL, { store, productId, token })).toEqual(expectedResponse);
  });
});

test.each([
  { productId: 'kelas1' },
  { token: 'unknown-token' },
  { token: 'fake:full:gifted:never' },
])('a receipt with %j is refused', async (fields) => {
  expect(await postJson(FUNCTION_URL, { ...VALID_REQUEST, ...fields })).toEqual(REFUSED_RESPONSE);
});

describe('request validation', () => {
  const overrideFields = (fields) => ({ body: JSON.stringify({ ...VALID_REQUEST, ...fields }) });
  const overrideContentType = (contentType) => ({ headers: { 'Content-Type': contentType } });
  const padBody = (byteCount) => ({ body: JSON.stringify(VALID_REQUEST).padEnd(byteCount) });

  test.each([
    ['a charset parameter', overrideContentType('Application/JSON; charset=utf-8')],
    ['white space around the token', overrideFields({ token: ` ${VALID_REQUEST.token}\n` })],
    ['a body of exactly 32 KiB', padBody(32_768)],
  ])('accepts %s', async (_description, requestOptions) => {
    expect(await postJson(FUNCTION_URL, VALID_REQUEST, requestOptions)).toEqual(
      createActiveResponse('full'),
    );
  });

  test.each([
    ['GET', 405, 'method', { method: 'GET', body: undefined }],
    ['PUT', 405, 'method', { method: 'PUT' }],
    ['plain text', 415, 'content-type', overrideContentType('text/plain')],
    ['a form', 415, 'content-type', overrideContentType('application/x-www-form-urlencoded')],
    ['a body of 32 KiB + 1', 413, 'body', padBody(32_769)],
    ['a 5 MB token', 413, 'body', overrideFields({ token: 'a'.repeat(5_000_000) })],
    ['an empty body', 400, 'body', { body: '' }],
    ['an array', 400, 'body', { body: '[]' }],
    ['an unknown store', 400, 'store', overrideFields({ store: 'fake' })],
    ['an unknown productId', 400, 'productId', overrideFields({ productId: 'kelas2' })],
    ['a missing token', 400, 'token', overrideFields({ token: undefined })],
    ['a blank token', 400, 'token', overrideFields({ token: ' ' })],
    ['a numeric token', 400, 'token', overrideFields({ token: 42 })],
    ['an additional field', 400, 'childName', overrideFields({ childName: 'Sari' })],
  ])('rejects %s with %i and names %s', async (_description, status, field, requestOptions) => {
    expect(await postJson(FUNCTION_URL, VALID_REQUEST, requestOptions)).toEqual({
      status,
      body: { error: 'invalid_request', field, message: expect.stringContaining(`${field}: `) },
    });
  });

  test("the platform's body parser rejects malformed JSON", async () => {
    const requestOptions = { ...overrideContentType('application/json'), body: '{"store":' };
    expect((await fetch(FUNCTION_URL, { method: 'POST', ...requestOptions })).status).toBe(400);
  });
});

test('the browser build passes the CORS preflight', async () => {
  const origin = 'http://localhost:8081';
  const { headers } = await fetch(FUNCTION_URL, {
    method: 'OPTIONS',
    headers: {
      Origin: origin,
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'content-type',
    },
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(origin);
  expect(headers.get('Access-Control-Allow-Headers')).toBe('content-type');
});
