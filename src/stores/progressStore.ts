import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyAttempt } from '@/progress/applyAttempt';
import type { Attempt, Progress } from '@/progress/progressDocument';
import type { PersistedDocument } from '@/storage/persistedDocument';
import type { AttemptResult } from '@/types/attempt';
import type { Unit } from '@/types/catalog';
import type { Clock } from '@/types/services';

interface ProgressStoreState {
  progress: Progress;
  /** Whether the parent has yet to be told that stored progress could not be recovered. */
  hasUnreportedLoss: boolean;
  /** Updates `progress` at once and saves it in the background. */
  recordAttempt(result: AttemptResult, unit: Unit): Attempt;
  /**
   * Stores an open attempt as if it ended now, in case the process ends. `progress` is unchanged, so
   * nothing renders, and the next checkpoint or `recordAttempt` replaces the stored value.
   */
  saveCheckpoint(result: AttemptResult, unit: Unit): void;
  acknowledgeLoss(): void;
  /** Reads and writes `nextDocument` from now on. Only the profile store calls it. */
  attachDocument(nextDocument: PersistedDocument<Progress>): void;
}

export type ProgressStore = StoreApi<ProgressStoreState>;

export function createProgressStore(
  initialDocument: PersistedDocument<Progress>,
  clock: Clock,
): ProgressStore {
  let progressDocument = initialDocument;
  return createStore<ProgressStoreState>((set, get) => ({
    progress: progressDocument.getValue(),
    hasUnreportedLoss: progressDocument.wasUnrecoverable,
    recordAttempt(result, unit) {
      const { progress, attempt } = applyAttempt(get().progress, result, unit, clock.getTime());
      progressDocument.saveValue(progress);
      set({ progress });
      return attempt;
    },
    saveCheckpoint(result, unit) {
      const { progress } = applyAttempt(get().progress, result, unit, clock.getTime());
      progressDocument.saveValue(progress);
    },
    acknowledgeLoss() {
      progressDocument.wasUnrecoverable = false;
      set({ hasUnreportedLoss: false });
    },
    attachDocument(nextDocument) {
      progressDocument = nextDocument;
      set({ progress: nextDocument.getValue(), hasUnreportedLoss: nextDocument.wasUnrecoverable });
    },
  }));
}
