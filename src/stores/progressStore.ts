import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ProfileId } from '@/profiles/profileDocument';
import { applyAttempt } from '@/progress/applyAttempt';
import { defineProgressDocument, type Attempt, type Progress } from '@/progress/progressDocument';
import type { DocumentStorage } from '@/storage/documentStorage';
import type { AttemptResult } from '@/types/attempt';
import type { Unit } from '@/types/catalog';
import type { Clock } from '@/types/services';

interface ProgressStoreState {
  progress: Progress;
  /** Whether the parent has yet to be told that stored progress could not be recovered. */
  hasUnreportedLoss: boolean;
  /** Updates `progress` at once and saves it in the background. */
  recordAttempt(result: AttemptResult, unit: Unit): Attempt;
  acknowledgeLoss(): void;
}

export type ProgressStore = StoreApi<ProgressStoreState>;

export async function createProgressStore(
  storage: DocumentStorage,
  clock: Clock,
  profileId: ProfileId,
): Promise<ProgressStore> {
  const progressDocument = await storage.openDocument(defineProgressDocument(profileId));
  return createStore<ProgressStoreState>((set, get) => ({
    progress: progressDocument.getValue(),
    hasUnreportedLoss: progressDocument.wasUnrecoverable,
    recordAttempt(result, unit) {
      const { progress, attempt } = applyAttempt(get().progress, result, unit, clock.getTime());
      progressDocument.saveValue(progress);
      set({ progress });
      return attempt;
    },
    acknowledgeLoss: () => set({ hasUnreportedLoss: false }),
  }));
}
