export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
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
  volumeMonitor: VolumeMonitor;
  clock: Clock;
  seedSource: SeedSource;
}
