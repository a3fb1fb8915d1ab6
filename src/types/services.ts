import type { PackStore } from './monthlyPacks';
import type { Billing, PurchaseVerifier } from './purchases';
import type { Printer } from './worksheets';

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Text files in the app's private directory. `path` is relative and uses `/`. */
export interface FileStorage {
  /** Resolves to `null` if the file does not exist, and rejects if it cannot be read. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. An interrupted write leaves the previous text readable. */
  writeText(path: string, text: string): Promise<void>;
  /** Resolves also if the file does not exist. */
  deleteFile(path: string): Promise<void>;
}

export interface VolumeMonitor {
  /** Reports the device volume (0–1) now and on each change. Returns the unsubscribe function. */
  subscribe(listener: (volume: number) => void): () => void;
}

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
}

export interface SeedSource {
  /** A 32-bit seed for `createRandom`. */
  createSeed(): number;
}

/** What an entry point hands to `App`. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  volumeMonitor: VolumeMonitor;
  billing: Billing;
  purchaseVerifier: PurchaseVerifier;
  packStore: PackStore;
  printer: Printer;
  clock: Clock;
  seedSource: SeedSource;
}
