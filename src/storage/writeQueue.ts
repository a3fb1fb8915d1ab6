const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
/** A single failure is usually transient, so it is retried without being reported. */
const REPORTED_FAILURE_COUNT = 2;

type Write = () => Promise<void>;

export interface WriteQueue {
  /** Replaces the pending write, if any, so each write must store the complete state. */
  enqueueWrite(write: Write): void;
  /** Runs the pending write without its retry delay. Resolves to whether nothing is left unsaved. */
  flushWrites(): Promise<boolean>;
  /** Drops the pending write and every later one. */
  closeQueue(): void;
}

/** Runs one write at a time, and retries a failed one with exponential backoff until it succeeds. */
export function createWriteQueue(onStatusChange: (isFailing: boolean) => void): WriteQueue {
  let pendingWrite: Write | undefined;
  let activeRun: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  async function runPendingWrites(): Promise<boolean> {
    try {
      while (pendingWrite && !isClosed) {
        const write = pendingWrite;
        await write();
        if (pendingWrite === write) pendingWrite = undefined;
      }
      failureCount = 0;
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(flushWrites, delayMs);
      failureCount += 1;
    }
    activeRun = undefined;
    onStatusChange(failureCount >= REPORTED_FAILURE_COUNT);
    return failureCount === 0;
  }

  function flushWrites(): Promise<boolean> {
    clearTimeout(retryTimer);
    // The microtask coalesces writes that are enqueued in one tick.
    activeRun ??= Promise.resolve().then(runPendingWrites);
    return activeRun;
  }

  return {
    enqueueWrite(write) {
      pendingWrite = write;
      void flushWrites();
    },
    flushWrites,
    closeQueue() {
      isClosed = true;
    },
  };
}
