import { createStore, type StoreApi } from 'zustand/vanilla';
import { ENTITLEMENT_DOCUMENT, type Entitlement } from '@/entitlements/entitlementDocument';
import type { DocumentStorage } from '@/storage/documentStorage';

interface EntitlementStoreState {
  entitlements: readonly Entitlement[];
}

export type EntitlementStore = StoreApi<EntitlementStoreState>;

export async function createEntitlementStore(storage: DocumentStorage): Promise<EntitlementStore> {
  const entitlementDocument = await storage.openDocument(ENTITLEMENT_DOCUMENT);
  return createStore<EntitlementStoreState>(() => entitlementDocument.getValue());
}
