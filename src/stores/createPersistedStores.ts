import { createDocumentStorage, type DocumentStorage } from '@/storage/documentStorage';
import type { Services } from '@/types/services';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createParentLockStore, type ParentLockStore } from './parentLockStore';
import { createProfileStores, type ProfileStore } from './profileStore';
import type { ProgressStore } from './progressStore';

export interface PersistedStores {
  storage: DocumentStorage;
  profiles: ProfileStore;
  progress: ProgressStore;
  entitlements: EntitlementStore;
  parentLock: ParentLockStore;
}

/** Rejects if a document cannot be read or has a newer `schemaVersion`. */
export async function createPersistedStores(services: Services): Promise<PersistedStores> {
  const storage = createDocumentStorage(services);
  try {
    const [{ profiles, progress }, entitlements, parentLock] = await Promise.all([
      createProfileStores(storage, services.clock),
      createEntitlementStore(storage),
      createParentLockStore(storage, services),
    ]);
    return { storage, profiles, progress, entitlements, parentLock };
  } catch (error) {
    storage.closeDocuments();
    throw error;
  }
}
