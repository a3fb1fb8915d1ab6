import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAudioController, type AudioController } from '@/audio/createAudioController';
import { getActiveProfile } from '@/profiles/profileList';
import type { Services } from '@/types/services';
import { createPersistedStores, type PersistedStores } from './createPersistedStores';

export interface Stores extends PersistedStores {
  lifecycle: StoreApi<{ isForeground: boolean }>;
  audio: AudioController;
}

/** Resolves to hydrated stores, connected to each other. */
export async function createStores(services: Services): Promise<Stores> {
  const persistedStores = await createPersistedStores(services);
  const { storage, profiles, parentLock } = persistedStores;

  const audio = createAudioController(services.volumeMonitor);
  audio.setSettings(getActiveProfile(profiles.getState().profileList));
  profiles.subscribe(({ profileList }) => audio.setSettings(getActiveProfile(profileList)));

  const lifecycle = createStore(() => ({ isForeground: true }));
  lifecycle.subscribe(({ isForeground }) => {
    parentLock.getState().setForeground(isForeground);
    // The system may end a backgrounded app, and a returning parent may have freed storage.
    void storage.flushWrites();
    audio.setForeground(isForeground);
  });

  return { ...persistedStores, lifecycle, audio };
}
