import { createStore, type StoreApi } from 'zustand/vanilla';
import { createPurchaseClient, type PurchaseOutcome } from '@/entitlements/purchaseClient';
import type { BillingResult, Product, ProductId } from '@/types/purchases';
import type { Services } from '@/types/services';
import type { Stores } from './createStores';

interface Operation {
  target: ProductId | 'all';
  /** `undefined` while the operation runs. */
  outcome?: PurchaseOutcome;
}

interface PurchaseStoreState {
  /** `undefined` while prices load. */
  products?: BillingResult<Product[]>;
  /** The running or most recent operation. Another one is ignored while `isBusy`. */
  operation?: Operation;
  isBusy: boolean;
  loadProducts(): Promise<void>;
  purchaseProduct(productId: ProductId): Promise<void>;
  /** Restores every product. The outcome covers only `productId`, if given. */
  restorePurchases(productId?: ProductId): Promise<void>;
  clearOutcome(): void;
}

type PurchaseStore = StoreApi<PurchaseStoreState>;

const purchaseStores = new WeakMap<Stores, PurchaseStore>();

/**
 * Returns the one purchase store of `stores`. It is not part of `createStores`, so start-up does not
 * load it. The first call verifies stored purchases, as does each later return to the foreground.
 */
export function openPurchaseStore(stores: Stores, services: Services): PurchaseStore {
  const store = purchaseStores.get(stores) ?? createPurchaseStore(stores, services);
  purchaseStores.set(stores, store);
  return store;
}

function createPurchaseStore(
  { entitlements, storage, parentLock, lifecycle }: Stores,
  services: Services,
): PurchaseStore {
  const { updateCache, recordLapse } = entitlements.getState();
  const client = createPurchaseClient(services, {
    getCache: () => entitlements.getState().cache,
    updateCache,
    flushWrites: storage.flushWrites,
    runSystemSheet: parentLock.getState().runSystemSheet,
  });

  function handleLifecycleChange() {
    recordLapse(services.clock.getTime());
    if (lifecycle.getState().isForeground) void client.syncPurchases();
  }
  lifecycle.subscribe(handleLifecycleChange);
  // The caller may be rendering, when no store may change.
  void Promise.resolve().then(handleLifecycleChange);

  return createStore<PurchaseStoreState>((set, get) => {
    async function runOperation(target: Operation['target'], run: () => Promise<PurchaseOutcome>) {
      if (get().isBusy) return;
      set({ operation: { target }, isBusy: true });
      set({ operation: { target, outcome: await run() }, isBusy: false });
    }

    return {
      isBusy: false,
      async loadProducts() {
        if (get().products?.status !== 'ok') set({ products: undefined });
        set({ products: await client.getProducts() });
      },
      purchaseProduct: (productId) =>
        runOperation(productId, () => client.purchaseProduct(productId)),
      restorePurchases: (productId) =>
        runOperation(productId ?? 'all', () => client.restorePurchases(productId)),
      clearOutcome() {
        if (!get().isBusy) set({ operation: undefined });
      },
    };
  });
}
