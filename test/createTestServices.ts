import { createPackStore } from '@/monthlyPacks/createPackStore';
import { unavailableBilling } from '@/services/unavailableBilling';
import type { Services } from '@/types/services';

export type StorageOperation = keyof Services['keyValueStorage'] | keyof Services['fileStorage'];

/** In-memory services. A storage operation rejects while `failingOperations` contains its name. */
export function createTestServices() {
  const entries = new Map<string, string>();
  const files = new Map<string, string>();
  const failingOperations = new Set<StorageOperation>();
  let clockOffsetMs = 0;
  let seed = 0;

  async function runOperation<Result>(operation: StorageOperation, getResult: () => Result) {
    if (failingOperations.has(operation)) throw new Error(`${operation} failed`);
    return getResult();
  }

  const services: Services = {
    keyValueStorage: {
      getItem: (key) => runOperation('getItem', () => entries.get(key) ?? null),
      setItem: (key, value) => runOperation('setItem', () => void entries.set(key, value)),
      removeItem: (key) => runOperation('removeItem', () => void entries.delete(key)),
    },
    fileStorage: {
      readText: (path) => runOperation('readText', () => files.get(path) ?? null),
      writeText: (path, text) => runOperation('writeText', () => void files.set(path, text)),
      deleteFile: (path) => runOperation('deleteFile', () => void files.delete(path)),
    },
    volumeMonitor: {
      subscribe(listener) {
        listener(1);
        return () => {};
      },
    },
    billing: unavailableBilling,
    purchaseVerifier: { verifyReceipt: async () => ({ status: 'unreachable' }) },
    packStore: createPackStore(async () => null),
    printer: {
      printDocument: async () => {},
      shareDocument: async () => {},
      deleteDocuments: async () => {},
    },
    clock: { getTime: () => Date.now() + clockOffsetMs },
    seedSource: { createSeed: () => ++seed },
  };

  return {
    services,
    entries,
    files,
    failingOperations,
    getLastSeed: () => seed,
    /** Changes the device clock without advancing timers. */
    shiftClock: (offsetMs: number) => void (clockOffsetMs += offsetMs),
  };
}
