import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  defineProfileDocument,
  type ProfileId,
  type ProfileList,
} from '@/profiles/profileDocument';
import { applyProfileChanges, type ProfileChanges } from '@/profiles/profileList';
import type { DocumentStorage } from '@/storage/documentStorage';
import type { Clock } from '@/types/services';

interface ProfileStoreState {
  profileList: ProfileList;
  updateProfile(profileId: ProfileId, changes: ProfileChanges): void;
}

export type ProfileStore = StoreApi<ProfileStoreState>;

export async function createProfileStore(
  storage: DocumentStorage,
  clock: Clock,
): Promise<ProfileStore> {
  const profileDocument = await storage.openDocument(defineProfileDocument(clock.getTime()));
  return createStore<ProfileStoreState>((set, get) => ({
    profileList: profileDocument.getValue(),
    updateProfile(profileId, changes) {
      const profileList = applyProfileChanges(get().profileList, profileId, changes);
      profileDocument.saveValue(profileList);
      set({ profileList });
    },
  }));
}
