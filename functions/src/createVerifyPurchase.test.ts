import { createActiveResponse, UNAVAILABLE_RESPONSE } from '../test/httpClient';
import { getLogEntries } from '../test/logCapture';
import { callFunction } from '../test/loopbackServers';
import { createVerifyPurchase } from './createVerifyPurchase';

const REQUEST = { store: 'google', productId: 'full', token: 'purchase.token-1234' };

const waitIndefinitely = () => new Promise(() => {});

function callWithVerifier(google, request = REQUEST) {
  return callFunction(createVerifyPurchase({ verifiers: { google }, deadlineMs: 20 }), request);
}

test('a verification logs only the store, productId and status', async () => {
  await callWithVerifier(async () => ({ status: 'active', expiresAt: null }));
  expect(getLogEntries()).toEqual([
    {
      severity: 'INFO',
      message: 'Verification finished',
      store: 'google',
      productId: 'full',
      status: 'active',
    },
  ]);
});

test('a verifier that exceeds the deadline is unavailable', async () => {
  expect(await callWithVerifier(waitIndefinitely)).toEqual(UNAVAILABLE_RESPONSE);
  expect(getLogEntries()).toMatchObject([{ reason: 'Deadline of 20 ms exceeded' }]);
});

test.each([
  ['exceeds the deadline', waitIndefinitely],
  ['throws an error that holds the token', () => Promise.reject(new Error(REQUEST.token))],
])(
  'an acknowledgement that %s leaves the purchase active',
  async (_description, acknowledgePurchase) => {
    const result = { status: 'active', expiresAt: null, acknowledgePurchase };
    expect(await callWithVerifier(async () => result)).toEqual(createActiveResponse('full'));
    expect(getLogEntries()[0]).toMatchObject({
      severity: 'ERROR',
      message: 'Acknowledgement failed',
    });
  },
);

test.each([
  ['message', new TypeError(REQUEST.token), 'TypeError'],
  ['cause', new Error('Request failed', { cause: REQUEST }), 'Error'],
  ['name and code', { name: REQUEST.token, code: REQUEST.token }, 'Error'],
  ['string value', REQUEST.token, 'Error'],
])(
  'an exception with the token in its %s is logged without it',
  async (_property, error, reason) => {
    expect(await callWithVerifier(() => Promise.reject(error))).toEqual(UNAVAILABLE_RESPONSE);
    expect(getLogEntries()).toMatchObject([{ severity: 'ERROR', reason }]);
  },
);

test('an invalid request reaches neither the verifier nor the log', async () => {
  const verifyReceipt = jest.fn();
  const response = await callWithVerifier(verifyReceipt, { ...REQUEST, productId: REQUEST.token });
  expect(response).toMatchObject({ status: 400, body: { field: 'productId' } });
  expect(verifyReceipt).not.toHaveBeenCalled();
  expect(getLogEntries()).toEqual([]);
});
