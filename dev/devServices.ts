import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createHttpPackStore } from '@/services/httpPackStore';
import { nativeFileStorage } from '@/services/nativeFileStorage';
import { nativePrinter } from '@/services/nativePrinter';
import { randomSeedSource } from '@/services/randomSeedSource';
import type { Services } from '@/types/services';
import { browserFileStorage } from './browserFileStorage';
import { browserPrinter } from './browserPrinter';
import { devClock } from './devClock';
import { devSettings } from './devSettings';
import { devStore } from './devStore';
import { fakePackStore } from './packStore.fake';
import { fakeVolumeMonitor } from './volumeMonitor.fake';

declare global {
  /** The most recent seed, from which browser tests rebuild the items of an attempt. */
  var kunangLastSeed: number | undefined;
}

function selectPackStore() {
  const { packsBaseUrl } = devSettings.getState();
  return packsBaseUrl ? createHttpPackStore(packsBaseUrl) : fakePackStore;
}

export const devServices: Services = {
  keyValueStorage: AsyncStorage,
  fileStorage: Platform.OS === 'web' ? browserFileStorage : nativeFileStorage,
  volumeMonitor: fakeVolumeMonitor,
  billing: devStore.billing,
  purchaseVerifier: devStore.purchaseVerifier,
  packStore: {
    getManifest: (monthId) => selectPackStore().getManifest(monthId),
    download: (monthId, onProgress) => selectPackStore().download(monthId, onProgress),
  },
  printer: Platform.OS === 'web' ? browserPrinter : nativePrinter,
  clock: devClock,
  seedSource: { createSeed: () => (globalThis.kunangLastSeed = randomSeedSource.createSeed()) },
};
