import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';
import { Platform } from 'react-native';
import { nativeFileStorage } from '@/services/nativeFileStorage';
import { randomSeedSource } from '@/services/randomSeedSource';
import { systemClock } from '@/services/systemClock';
import type { Services } from '@/types/services';
import { devSettings } from './devSettings';
import { browserFileStorage } from './browserFileStorage';
import { fakeVolumeMonitor } from './volumeMonitor.fake';

declare global {
  /** The most recent seed, from which browser tests rebuild the items of an attempt. */
  var kunangLastSeed: number | undefined;
}

export const devServices: Services = {
  keyValueStorage: AsyncStorage,
  fileStorage: Platform.OS === 'web' ? browserFileStorage : nativeFileStorage,
  volumeMonitor: fakeVolumeMonitor,
  clock: {
    getTime: () =>
      systemClock.getTime() + devSettings.getState().clockOffsetDays * millisecondsInDay,
  },
  seedSource: { createSeed: () => (globalThis.kunangLastSeed = randomSeedSource.createSeed()) },
};
