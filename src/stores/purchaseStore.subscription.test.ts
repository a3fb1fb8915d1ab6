import { millisecondsInDay } from 'date-fns/constants';
import { createPurchaseFixture } from '../../test/createPurchaseFixture';

const PRODUCT_ID = 'worksheets_monthly';

let app;
let expiresAt;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createPurchaseFixture();
  await app.purchaseProduct(PRODUCT_ID);
  ({ expiresAt } = app.getLastOrder());
});

async function launchAppAt(time) {
  jest.setSystemTime(time);
  await app.launchApp();
  return [app.getStatus(PRODUCT_ID), app.hasAccess(PRODUCT_ID)];
}

test('offline, it holds until expiresAt + 3 days, and only an active response revives it', async () => {
  const graceEnd = expiresAt + 3 * millisecondsInDay;
  app.settings.isOffline = true;
  expect(await launchAppAt(expiresAt)).toEqual(['subscribed', true]);
  expect(await launchAppAt(graceEnd)).toEqual(['grace', true]);
  expect(await launchAppAt(graceEnd + 1)).toEqual(['lapsed', false]);
  expect(await launchAppAt(expiresAt - millisecondsInDay)).toEqual(['lapsed', false]);

  app.settings.isOffline = false;
  await app.fakeStore.renewOrder(app.getLastOrder());
  expect(await launchAppAt(graceEnd + 2)).toEqual(['subscribed', true]);
});

test('a renewal is picked up on foreground', async () => {
  await app.fakeStore.renewOrder(app.getLastOrder());
  await app.returnToForeground();
  expect(app.getCache().entitlements).toMatchObject([
    { active: true, expiresAt: expiresAt + 30 * millisecondsInDay },
  ]);
});

test('a confirmed expiry has no grace period, and a recovered payment resumes it', async () => {
  expect(await launchAppAt(expiresAt + 1)).toEqual(['ended', false]);
  app.settings.billingOutcome = 'unavailable';
  await app.fakeStore.renewOrder(app.getLastOrder());
  expect(await launchAppAt(expiresAt + 2)).toEqual(['subscribed', true]);
});

test('a device clock that is a year ahead does not lock a confirmed subscription', async () => {
  app.shiftClock(365 * millisecondsInDay);
  expect(await launchAppAt(Date.now())).toEqual(['subscribed', true]);

  app.settings.isOffline = true;
  app.shiftClock(-365 * millisecondsInDay);
  expect(await launchAppAt(expiresAt + 4 * millisecondsInDay)).toEqual(['lapsed', false]);
});

test('an active response without expiresAt is ignored', async () => {
  const expectedCache = app.getCache();
  app.fetchMock.mockResolvedValue(
    Response.json({ productId: PRODUCT_ID, active: true, expiresAt: null }),
  );
  await app.returnToForeground();
  expect(app.getCache()).toEqual(expectedCache);
});

test('five years of new tokens are picked up without growing storage or requests', async () => {
  const samples = [];
  for (let monthIndex = 0; monthIndex < 60; monthIndex++) {
    jest.setSystemTime(app.getLastOrder().expiresAt);
    await app.fakeStore.addOrder(PRODUCT_ID);
    app.fetchMock.mockClear();
    expect(await launchAppAt(Date.now())).toEqual(['subscribed', true]);
    samples.push([app.entries.get('kunang.entitlements').length, app.fetchMock.mock.calls.length]);
  }
  expect(samples[59]).toEqual(samples[12]);
});

test('a Restore that lists 60 active tokens keeps two, with the latest expiry', async () => {
  for (let index = 0; index < 60; index++) {
    jest.advanceTimersByTime(1000);
    await app.fakeStore.addOrder(PRODUCT_ID);
  }
  await app.restorePurchases();
  expect(app.getCache().receipts).toHaveLength(2);
  expect(app.getCache().entitlements).toMatchObject([{ expiresAt: app.getLastOrder().expiresAt }]);
});
