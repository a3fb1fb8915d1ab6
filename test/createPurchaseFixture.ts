import { createStore } from 'zustand/vanilla';
import { canAccessTier, PRODUCT_TIERS } from '@/entitlements/canAccessTier';
import { getProductStatus } from '@/entitlements/productStatus';
import { createHttpPurchaseVerifier, VERIFY_TIMEOUT_MS } from '@/services/httpPurchaseVerifier';
import { createPersistedStores } from '@/stores/createPersistedStores';
import { openPurchaseStore } from '@/stores/purchaseStore';
import { createFakeStore } from '../dev/billing.fake';
import { classifyFakeReceipt } from '../functions/dev/storeVerifier.fake';
import { verifyRequestSchema } from '../functions/src/contract';
import { createTestServices } from './createTestServices';

/** A `fetch` that answers as the dev entry of `verifyPurchase` does. */
export async function respondAsServer(_url, { body }) {
  const request = verifyRequestSchema.parse(JSON.parse(body));
  const { status, expiresAt = null } = classifyFakeReceipt(request, Date.now());
  if (status === 'refused') return Response.json({ error: 'refused' }, { status: 422 });
  return Response.json({ productId: request.productId, active: status === 'active', expiresAt });
}

/** The app's real stores and HTTP client, on the fake store and a mocked `fetch`. Needs fake timers. */
export async function createPurchaseFixture() {
  const device = createTestServices();
  const { services } = device;
  const settings = { billingOutcome: 'ok', isOffline: false };
  let orders = [];
  const fakeStore = createFakeStore({
    orderStorage: {
      readOrders: async () => orders,
      writeOrders: async (next) => void (orders = next),
    },
    // The store's clock is correct whatever `shiftClock` does to the device's.
    clock: { getTime: () => Date.now() },
    getSettings: () => settings,
    serverVerifier: createHttpPurchaseVerifier('http://127.0.0.1/verifyPurchase'),
  });
  Object.assign(services, {
    billing: fakeStore.billing,
    purchaseVerifier: fakeStore.purchaseVerifier,
  });
  const getPurchaseState = () => openPurchaseStore(fixture.stores, services).getState();

  async function finishOperation() {
    await jest.advanceTimersByTimeAsync(VERIFY_TIMEOUT_MS + 1000);
    return getPurchaseState().operation.outcome;
  }

  const fixture = {
    ...device,
    settings,
    fakeStore,
    getPurchaseState,
    fetchMock: jest.spyOn(globalThis, 'fetch').mockReset().mockImplementation(respondAsServer),
    stores: undefined,
    getLastOrder: () => orders[0],
    getCache: () => fixture.stores.entitlements.getState().cache,
    getStatus: (productId) =>
      getProductStatus(fixture.getCache(), productId, services.clock.getTime()).kind,
    hasAccess(productId) {
      const { entitlements } = fixture.stores.entitlements.getState();
      return canAccessTier(PRODUCT_TIERS[productId], entitlements, services.clock.getTime());
    },
    /** Drops the timers and memory of the previous launch, as a crash does. */
    async launchApp() {
      jest.useFakeTimers({ now: Date.now() });
      const lifecycle = createStore(() => ({ isForeground: true }));
      fixture.stores = { ...(await createPersistedStores(services)), lifecycle };
      openPurchaseStore(fixture.stores, services);
      await jest.advanceTimersByTimeAsync(0);
    },
    async returnToForeground() {
      for (const isForeground of [false, true]) fixture.stores.lifecycle.setState({ isForeground });
      await jest.advanceTimersByTimeAsync(0);
    },
    purchaseProduct(productId) {
      void getPurchaseState().purchaseProduct(productId);
      return finishOperation();
    },
    restorePurchases() {
      void getPurchaseState().restorePurchases();
      return finishOperation();
    },
  };
  await fixture.launchApp();
  return fixture;
}
