import type { Clock } from '@/types/services';

const MAX_BACKGROUND_MS = 120_000;
/** How long a sheet whose promise resolves on opening may take to background the app. */
const SHEET_LAUNCH_MS = 3000;

export interface SheetExemption {
  /**
   * Runs `openSheet`, which opens a print, share or purchase sheet. One return from the background
   * within 120 s then keeps the unlock. Set `resolvesOnOpen` if the promise does not wait for the
   * sheet to close, as with Android's print dialog.
   */
  runSystemSheet<Result>(
    openSheet: () => Promise<Result>,
    options?: { resolvesOnOpen: boolean },
  ): Promise<Result>;
  /** Records a foreground or background transition. Returns whether the unlock survives it. */
  recordTransition(isForeground: boolean): boolean;
}

export function createSheetExemption(clock: Clock): SheetExemption {
  let unusedExemption: symbol | undefined;
  let backgroundedAt: number | undefined;

  return {
    async runSystemSheet(openSheet, options) {
      const exemption = Symbol();
      unusedExemption = exemption;
      function expireExemption() {
        if (unusedExemption === exemption) unusedExemption = undefined;
      }
      try {
        return await openSheet();
      } finally {
        if (options?.resolvesOnOpen) setTimeout(expireExemption, SHEET_LAUNCH_MS);
        else expireExemption();
      }
    },
    recordTransition(isForeground) {
      const now = clock.getTime();
      if (!isForeground) {
        backgroundedAt = unusedExemption ? now : undefined;
        unusedExemption = undefined;
      }
      if (backgroundedAt === undefined) return false;
      return now >= backgroundedAt && now - backgroundedAt <= MAX_BACKGROUND_MS;
    },
  };
}
