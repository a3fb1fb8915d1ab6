import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAudioController, type AudioController } from '@/audio/createAudioController';
import { getActiveProfile } from '@/profiles/profileList';
import { createDocumentStorage, type DocumentStorage } from '@/storage/documentStorage';
import type { Services } from '@/types/services';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createParentLockStore, type ParentLockStore } from './parentLockStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import { createProgressStore, type ProgressStore } from './progressStore';

export interface Stores {
  storage: DocumentStorage;
  lifecycle: StoreApi<{ isForeground: boolean }>;
  profiles: ProfileStore;
  progress: ProgressStore;
  entitlements: EntitlementStore;
  parentLock: ParentLockStore;
  audio: AudioController;
}

/** Resolves to hydrated stores. Rejects if a document cannot be read or has a newer schema. */
export async function createStores(services: Services): Promise<Stores> {
  const storage = createDocumentStorage(services);
  const [profiles, entitlements, parentLock] = await Promise.all([
    createProfileStore(storage, services.clock),
    createEntitlementStore(storage),
    createParentLockStore(storage, services),
  ]);
  const { activeProfileId } = profiles.getState().profileList;
  const progress = await createProgressStore(storage, services.clock, activeProfileId);

  const audio = createAudioController(services.volumeMonitor);
  audio.setSettings(getActiveProfile(profiles.getState().profileList));
  profiles.subscribe(({ profileList }) => audio.setSettings(getActiveProfile(profileList)));

  const lifecycle = createStore(() => ({ isForeground: true }));
  lifecycle.subscribe(({ isForeground }) => {
    audio.setForeground(isForeground);
    if (!isForeground) parentLock.getState().endUnlock();
    // The system may end a backgrounded app, and a returning parent may have freed storage.
    void storage.flushWrites();
  });

  return { storage, lifecycle, profiles, progress, entitlements, parentLock, audio };
}
