import { createDocumentStorage, type DocumentStorage } from '@/storage/documentStorage';
import type { Services } from '@/types/services';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createParentLockStore, type ParentLockStore } from './parentLockStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createProgressStore, type ProgressStore } from './progressStore';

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
    const [profiles, entitlements, parentLock] = await Promise.all([
      createProfileStore(storage, services.clock),
      createEntitlementStore(storage),
      createParentLockStore(storage, services),
    ]);
    const { activeProfileId } = profiles.getState().profileList;
    const progress = await createProgressStore(storage, services.clock, activeProfileId);
    return { storage, profiles, progress, entitlements, parentLock };
  } catch (error) {
    storage.closeDocuments();
    throw error;
  }
}
