import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createDefaultProfile,
  defineProfileDocument,
  type ProfileId,
  type ProfileList,
} from '@/profiles/profileDocument';
import {
  applyProfileChanges,
  findUnusedProfileId,
  type ProfileChanges,
} from '@/profiles/profileList';
import { defineProgressDocument, type Progress } from '@/progress/progressDocument';
import type { DocumentStorage } from '@/storage/documentStorage';
import type { PersistedDocument } from '@/storage/persistedDocument';
import type { Clock } from '@/types/services';
import { createProgressStore, type ProgressStore } from './progressStore';

/** The asynchronous operations run one at a time, and resolve to whether they succeeded. */
interface ProfileStoreState {
  profileList: ProfileList;
  updateProfile(profileId: ProfileId, changes: ProfileChanges): void;
  /** Makes the child active, and loads their progress into the progress store. */
  activateProfile(profileId: ProfileId): Promise<boolean>;
  /** The new child becomes active. Fails if the list is full. */
  addProfile(changes: ProfileChanges): Promise<boolean>;
  /** Fails for the only child. */
  deleteProfile(profileId: ProfileId): Promise<boolean>;
  /** Deletes the child's progress and its backup, and keeps the profile. */
  resetProgress(profileId: ProfileId): Promise<boolean>;
}

export type ProfileStore = StoreApi<ProfileStoreState>;

/** Creates the profile store, and the progress store that follows its active child. */
export async function createProfileStores(
  storage: DocumentStorage,
  clock: Clock,
): Promise<{ profiles: ProfileStore; progress: ProgressStore }> {
  const profileDocument = await storage.openDocument(defineProfileDocument(clock.getTime()));
  const getList = profileDocument.getValue;
  const progressDocuments = new Map<ProfileId, PersistedDocument<Progress>>();
  const progress = createProgressStore(await openProgress(getList().activeProfileId), clock);
  let lastOperation = Promise.resolve(true);

  async function openProgress(profileId: ProfileId) {
    const progressDocument =
      progressDocuments.get(profileId) ??
      (await storage.openDocument(defineProgressDocument(profileId)));
    progressDocuments.set(profileId, progressDocument);
    return progressDocument;
  }

  async function deleteProgress(profileId: ProfileId) {
    const progressDocument = await openProgress(profileId);
    const deletion = progressDocument.deleteValue();
    if (profileId === getList().activeProfileId)
      progress.getState().attachDocument(progressDocument);
    return deletion;
  }

  function saveList(changes: Partial<ProfileList>) {
    profileDocument.saveValue({ ...getList(), ...changes });
    profiles.setState({ profileList: getList() });
  }

  function enqueueOperation(runOperation: () => Promise<boolean>) {
    lastOperation = lastOperation.then(runOperation).catch((error: unknown) => {
      console.warn('Profile operation failed', error);
      return false;
    });
    return lastOperation;
  }

  const profiles = createStore<ProfileStoreState>((_set, get) => ({
    profileList: getList(),

    updateProfile: (profileId, changes) =>
      saveList(applyProfileChanges(getList(), profileId, changes)),

    activateProfile: (profileId) =>
      enqueueOperation(async () => {
        if (!getList().profiles.some(({ id }) => id === profileId)) return false;
        progress.getState().attachDocument(await openProgress(profileId));
        saveList({ activeProfileId: profileId });
        return true;
      }),

    addProfile: (changes) =>
      enqueueOperation(async () => {
        const profileId = findUnusedProfileId(getList().profiles);
        // The id may have been used before, so whatever is stored under it is deleted first.
        if (!profileId || !(await deleteProgress(profileId))) return false;
        const profile = { ...createDefaultProfile(profileId, clock.getTime()), ...changes };
        progress.getState().attachDocument(await openProgress(profileId));
        saveList({ activeProfileId: profileId, profiles: [...getList().profiles, profile] });
        return true;
      }),

    deleteProfile: (profileId) =>
      enqueueOperation(async () => {
        const getSiblings = () => getList().profiles.filter(({ id }) => id !== profileId);
        const { activeProfileId } = getList();
        const nextProfileId =
          profileId === activeProfileId ? getSiblings()[0]?.id : activeProfileId;
        if (!nextProfileId) return false;
        const nextDocument = await openProgress(nextProfileId);
        // The profile is removed last, so an interruption never leaves progress without an owner.
        if (!(await deleteProgress(profileId))) return false;
        progress.getState().attachDocument(nextDocument);
        saveList({ activeProfileId: nextProfileId, profiles: getSiblings() });
        return true;
      }),

    resetProgress: (profileId) =>
      enqueueOperation(() => {
        // An extension is relative to the daily totals that are being deleted.
        get().updateProfile(profileId, { timeExtension: null });
        return deleteProgress(profileId);
      }),
  }));

  return { profiles, progress };
}
