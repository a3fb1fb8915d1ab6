import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { nativeFileStorage } from '@/services/nativeFileStorage';
import { randomSeedSource } from '@/services/randomSeedSource';
import { systemClock } from '@/services/systemClock';
import type { Services } from '@/types/services';
import { browserFileStorage } from './fileStorage.browser';

declare global {
  /** The most recent seed, from which browser tests rebuild the items of an attempt. */
  var kunangLastSeed: number | undefined;
}

export const devServices: Services = {
  keyValueStorage: AsyncStorage,
  fileStorage: Platform.OS === 'web' ? browserFileStorage : nativeFileStorage,
  volumeMonitor: {
    subscribe(listener) {
      listener(1);
      return () => {};
    },
  },
  clock: systemClock,
  seedSource: { createSeed: () => (globalThis.kunangLastSeed = randomSeedSource.createSeed()) },
};
