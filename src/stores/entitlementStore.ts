import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  ENTITLEMENT_DOCUMENT,
  type Entitlement,
  type EntitlementCache,
} from '@/entitlements/entitlementDocument';
import { applyLapse, getUsableEntitlements } from '@/entitlements/subscriptionLapse';
import type { DocumentStorage } from '@/storage/documentStorage';

interface EntitlementStoreState {
  cache: EntitlementCache;
  /** The input of `canAccessTier`. It omits a subscription that was seen lapsed. */
  entitlements: readonly Entitlement[];
  /** Saves the result of `update` in the background, unless that is its argument. */
  updateCache(update: (cache: EntitlementCache) => EntitlementCache): void;
  /** Makes a lapse at `now` permanent, so that turning the clock back does not undo it. */
  recordLapse(now: number): void;
}

export type EntitlementStore = StoreApi<EntitlementStoreState>;

export async function createEntitlementStore(storage: DocumentStorage): Promise<EntitlementStore> {
  const entitlementDocument = await storage.openDocument(ENTITLEMENT_DOCUMENT);
  return createStore<EntitlementStoreState>((set, get) => ({
    cache: entitlementDocument.getValue(),
    entitlements: getUsableEntitlements(entitlementDocument.getValue()),
    updateCache(update) {
      const cache = update(get().cache);
      if (cache === get().cache) return;
      entitlementDocument.saveValue(cache);
      set({ cache, entitlements: getUsableEntitlements(cache) });
    },
    recordLapse: (now) => get().updateCache((cache) => applyLapse(cache, now)),
  }));
}
