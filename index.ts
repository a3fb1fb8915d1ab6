import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { PACKS_BASE_URL, VERIFY_PURCHASE_URL } from '@/config';
import { createHttpPackStore } from '@/services/httpPackStore';
import { createHttpPurchaseVerifier } from '@/services/httpPurchaseVerifier';
import { nativeFileStorage } from '@/services/nativeFileStorage';
import { nativePrinter } from '@/services/nativePrinter';
import { nativeVolumeMonitor } from '@/services/nativeVolumeMonitor';
import { randomSeedSource } from '@/services/randomSeedSource';
import { systemClock } from '@/services/systemClock';
import { unavailableBilling } from '@/services/unavailableBilling';
import type { Services } from '@/types/services';

const services: Services = {
  keyValueStorage: AsyncStorage,
  fileStorage: nativeFileStorage,
  volumeMonitor: nativeVolumeMonitor,
  billing: unavailableBilling,
  purchaseVerifier: createHttpPurchaseVerifier(VERIFY_PURCHASE_URL),
  packStore: createHttpPackStore(PACKS_BASE_URL),
  printer: nativePrinter,
  clock: systemClock,
  seedSource: randomSeedSource,
};

registerRootComponent(() => createElement(App, { services }));
