import { millisecondsInDay } from 'date-fns/constants';
import { unavailableBilling } from '@/services/unavailableBilling';
import { createPurchaseFixture, respondAsServer } from '../../test/createPurchaseFixture';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createPurchaseFixture();
});

function waitForAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

const createResponder =
  (body, status = 200) =>
  async () =>
    Response.json(body, { status });

const FAULTS = {
  'no response': waitForAbort,
  'a network error': () => Promise.reject(new TypeError('Network request failed')),
  'status 503': createResponder({ productId: 'full', active: false, expiresAt: null }, 503),
  'a captive portal page': async () => new Response('<html>Login</html>'),
  'an empty object': createResponder({}),
  'a string for active': createResponder({ productId: 'full', active: 'false', expiresAt: null }),
  'another productId': createResponder({ productId: 'kelas1', active: false, expiresAt: null }),
  'a malformed expiresAt': createResponder({ productId: 'full', active: true, expiresAt: 'soon' }),
};

test('a purchase unlocks only its product, and sends only the receipt', async () => {
  expect(await app.purchaseProduct('full')).toBe('active');
  expect(['full', 'kelas1', 'worksheets_monthly'].filter(app.hasAccess)).toEqual(['full']);
  expect(app.getCache().intents).toEqual([]);
  expect(app.fetchMock.mock.calls.map(([, request]) => request)).toEqual([
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      credentials: 'omit',
      body: '{"store":"google","productId":"full","token":"fake:full:purchased:never"}',
      signal: expect.anything(),
    },
  ]);
});

test('a double tap buys once', async () => {
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  void app.getPurchaseState().purchaseProduct('full');
  await app.purchaseProduct('full');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', () => (app.settings.billingOutcome = 'cancelled')],
  ['unavailable', () => Object.assign(app.services.billing, unavailableBilling)],
])('outcome %s changes nothing, and no request follows', async (expectedOutcome, setUpBilling) => {
  const expectedCache = app.getCache();
  setUpBilling();
  expect(await app.purchaseProduct('full')).toBe(expectedOutcome);
  const restore = jest.spyOn(app.services.billing, 'restore');
  await app.launchApp();
  await app.returnToForeground();
  expect(app.getCache()).toEqual(expectedCache);
  expect(restore).not.toHaveBeenCalled();
  expect(app.fetchMock).not.toHaveBeenCalled();
});

test('no payment starts while the intent cannot be stored', async () => {
  app.failingOperations.add('setItem').add('writeText');
  expect(await app.purchaseProduct('full')).toBe('storageFailed');
  expect(app.getLastOrder()).toBeUndefined();
});

test.each(Object.keys(FAULTS))('%s grants, loses and revokes nothing', async (fault) => {
  app.fetchMock.mockImplementation(FAULTS[fault]);
  expect(await app.purchaseProduct('full')).toBe('unreachable');
  expect(app.getStatus('full')).toBe('unverified');

  // The stored receipt is enough, without Billing.
  app.settings.billingOutcome = 'unavailable';
  app.fetchMock.mockImplementation(respondAsServer);
  await app.launchApp();
  expect(app.hasAccess('full')).toBe(true);

  app.fetchMock.mockImplementation(FAULTS[fault]);
  app.shiftClock(3650 * millisecondsInDay);
  await app.launchApp();
  await app.restorePurchases();
  expect(app.hasAccess('full')).toBe(true);
});

test('a request is aborted after 8 s', async () => {
  await app.purchaseProduct('full');
  app.fetchMock.mockImplementation(waitForAbort);
  await app.launchApp();
  const [, { signal }] = app.fetchMock.mock.lastCall;
  await jest.advanceTimersByTimeAsync(7999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
});

test.each([
  ['a crash', () => new Promise(() => {})],
  ['a Billing exception', () => Promise.reject(new Error('Service disconnected'))],
])('%s between payment and verification loses no purchase', async (_name, interruptPurchase) => {
  app.services.billing.purchase = (productId) =>
    app.fakeStore.addOrder(productId).then(interruptPurchase);
  await app.purchaseProduct('kelas1');
  expect(app.hasAccess('kelas1')).toBe(false);
  await app.launchApp();
  expect(app.hasAccess('kelas1')).toBe(true);
});

test('a later cash payment unlocks, even after a second attempt was cancelled', async () => {
  app.settings.billingOutcome = 'pending';
  expect(await app.purchaseProduct('full')).toBe('pending');
  app.settings.billingOutcome = 'cancelled';
  await app.purchaseProduct('full');
  app.settings.billingOutcome = 'ok';
  app.shiftClock(29 * millisecondsInDay);
  await app.launchApp();
  expect(app.getStatus('full')).toBe('pending');

  await app.fakeStore.payOrder(app.getLastOrder());
  await app.returnToForeground();
  expect(app.hasAccess('full')).toBe(true);
});

test('an intent causes no call after 30 days', async () => {
  app.settings.billingOutcome = 'pending';
  await app.purchaseProduct('full');
  const restore = jest.spyOn(app.services.billing, 'restore');
  app.shiftClock(30 * millisecondsInDay);
  await app.launchApp();
  expect(restore).not.toHaveBeenCalled();
  expect(app.getStatus('full')).toBe('available');
});

test('a refusal grants nothing and revokes nothing, and is retried', async () => {
  const refuseReceipt = createResponder({ error: 'refused' }, 422);
  app.fetchMock.mockImplementationOnce(refuseReceipt);
  expect(await app.purchaseProduct('full')).toBe('refused');
  expect(app.getStatus('full')).toBe('refused');
  await app.returnToForeground();
  expect(app.hasAccess('full')).toBe(true);

  app.fetchMock.mockImplementation(refuseReceipt);
  expect(await app.restorePurchases()).toBe('refused');
  expect(app.hasAccess('full')).toBe(true);
});

test('a confirmed refund revokes, once no other receipt is active', async () => {
  const orders = [await app.fakeStore.addOrder('full'), await app.fakeStore.addOrder('full')];
  expect(await app.restorePurchases()).toBe('restored');
  const statuses = [];
  for (const order of orders) {
    await app.fakeStore.refundOrder(order);
    await app.launchApp();
    statuses.push(app.getStatus('full'));
  }
  expect(statuses).toEqual(['owned', 'revoked']);
  expect(app.hasAccess('full')).toBe(false);
  expect(await app.restorePurchases()).toBe('nothingToRestore');
});

test('the backup restores a purchase offline; after a reinstall, buying again restores it', async () => {
  await app.purchaseProduct('full');
  const expectedCache = app.getCache();
  app.settings.isOffline = true;
  app.entries.clear();
  await app.launchApp();
  expect(app.getCache()).toEqual(expectedCache);

  app.entries.clear();
  app.files.clear();
  await app.launchApp();
  expect(await app.restorePurchases()).toBe('offline');
  app.settings.isOffline = false;
  expect(await app.purchaseProduct('full')).toBe('restored');
  expect(app.hasAccess('full')).toBe(true);
});
