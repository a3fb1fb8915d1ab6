import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  addFailure,
  COOLDOWN_MS,
  getRemainingCooldownMs,
  limitCooldown,
} from '@/parentLock/cooldown';
import { INITIAL_LOCK_STATE, LOCK_DOCUMENT, type ParentLockState } from '@/parentLock/lockDocument';
import { createLockPrompt, getExpectedAnswer, type LockPrompt } from '@/parentLock/lockPrompt';
import { createSheetExemption, type SheetExemption } from '@/parentLock/sheetExemption';
import type { DocumentStorage } from '@/storage/documentStorage';
import type { Services } from '@/types/services';
import { createRandom } from '@/utils/random';

const TICK_MS = 1000;

interface ParentLockStoreState {
  /** Never persisted, so every launch starts locked. */
  isUnlocked: boolean;
  prompt: LockPrompt;
  failureCount: number;
  /** 0 while answers are accepted. */
  cooldownSeconds: number;
  /** Returns whether `answer` opened the lock. */
  submitAnswer(answer: number): boolean;
  endUnlock(): void;
  runSystemSheet: SheetExemption['runSystemSheet'];
  setForeground(isForeground: boolean): void;
}

export type ParentLockStore = StoreApi<ParentLockStoreState>;

export async function createParentLockStore(
  storage: DocumentStorage,
  { clock, seedSource }: Pick<Services, 'clock' | 'seedSource'>,
): Promise<ParentLockStore> {
  const lockDocument = await storage.openDocument(LOCK_DOCUMENT);
  const random = createRandom(seedSource.createSeed());
  const { runSystemSheet, recordTransition } = createSheetExemption(clock);

  const store = createStore<ParentLockStoreState>((set, get) => ({
    isUnlocked: false,
    prompt: createLockPrompt(random),
    failureCount: 0,
    cooldownSeconds: 0,
    submitAnswer(answer) {
      const { prompt, cooldownSeconds } = get();
      if (cooldownSeconds > 0) return false;
      const isUnlocked = answer === getExpectedAnswer(prompt);
      set({ isUnlocked, prompt: createLockPrompt(random, prompt) });
      applyLockState(
        isUnlocked ? INITIAL_LOCK_STATE : addFailure(lockDocument.getValue(), clock.getTime()),
      );
      return isUnlocked;
    },
    endUnlock: () => set({ isUnlocked: false }),
    runSystemSheet,
    setForeground(isForeground) {
      if (!recordTransition(isForeground)) get().endUnlock();
    },
  }));

  /** Each tick lowers `maxRemainingMs`, so the cooldown ends on time whatever the clock does. */
  function applyLockState(state: ParentLockState, maxRemainingMs = COOLDOWN_MS) {
    const now = clock.getTime();
    const limitedState = limitCooldown(state, now, maxRemainingMs);
    if (limitedState !== lockDocument.getValue()) lockDocument.saveValue(limitedState);

    const remainingMs = getRemainingCooldownMs(limitedState, now);
    store.setState({
      failureCount: limitedState.failures,
      cooldownSeconds: Math.ceil(remainingMs / TICK_MS),
    });
    if (remainingMs === 0) return;
    const delayMs = remainingMs % TICK_MS || TICK_MS;
    setTimeout(() => applyLockState(limitedState, remainingMs - delayMs), delayMs);
  }

  applyLockState(lockDocument.getValue());
  return store;
}
