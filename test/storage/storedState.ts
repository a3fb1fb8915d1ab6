import { createStore } from 'zustand/vanilla';
import { PROFILE_IDS } from '@/profiles/profileDocument';
import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createPersistedStores } from '@/stores/createPersistedStores';
import { openPackLibrary } from '@/stores/packLibraryStore';
import { openPurchaseStore } from '@/stores/purchaseStore';
import { createTestServices } from '../createTestServices';

/** Opens every store that owns a document. Needs fake timers. */
export async function launchApp(services) {
  const lifecycle = createStore(() => ({ isForeground: true }));
  const stores = { ...(await createPersistedStores(services)), lifecycle };
  const purchases = openPurchaseStore(stores, services);
  const packs = openPackLibrary(stores, services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...stores, purchases, packs };
}

/** Returns an offline device with a copy of `entries` and `files`. */
export function cloneDevice({ entries, files }) {
  const device = createTestServices();
  for (const [key, text] of entries) device.entries.set(key, text);
  for (const [path, text] of files) device.files.set(path, text);
  return device;
}

/** Returns what the stores load, by document name, and the pages of the downloaded packs. */
export async function readStoredState(services) {
  const app = await launchApp(services);
  const { profileList, activateProfile } = app.profiles.getState();
  const { failureCount, cooldownSeconds } = app.parentLock.getState();
  const { records, openPack } = app.packs.getState();
  for (const [monthId, { downloaded }] of Object.entries(records)) {
    if (downloaded) expect(await openPack(monthId)).toBe(true);
  }
  const state = {
    profiles: profileList,
    entitlements: app.entitlements.getState().cache,
    parentLock: {
      failures: failureCount,
      lockedUntil: cooldownSeconds > 0 ? Date.now() + cooldownSeconds * 1000 : null,
    },
    packs: records,
    packPages: Object.values(app.packs.getState().worksheets)
      .flat()
      .map(({ createPage }) => createPage()),
  };
  for (const profileId of PROFILE_IDS) {
    const isActive = await activateProfile(profileId);
    state[`progress.${profileId}`] = isActive ? app.progress.getState().progress : EMPTY_PROGRESS;
  }
  await activateProfile(profileList.activeProfileId);
  await app.storage.flushWrites();
  app.storage.closeDocuments();
  return state;
}

/** Returns `state` as it is after `profiles` has been restored from its backup. */
export function redactNames(state) {
  const profiles = state.profiles.profiles.map((profile) => ({ ...profile, name: '' }));
  return { ...state, profiles: { ...state.profiles, profiles } };
}
