import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { get, set } from 'idb-keyval';
import { Platform } from 'react-native';
import { createHttpPurchaseVerifier } from '@/services/httpPurchaseVerifier';
import { getVerifyPurchaseUrl } from '../functions/dev/emulatorUrls';
import { createFakeStore, type OrderStorage } from './billing.fake';
import { devClock } from './devClock';
import { devSettings, isDeviceOffline } from './devSettings';

const ORDERS_KEY = 'dev.orders';
const isBrowser = Platform.OS === 'web';

/** IndexedDB keeps the orders when a reinstall is simulated by clearing localStorage. */
const browserOrderStorage: OrderStorage = {
  readOrders: async () => (await get(ORDERS_KEY)) ?? [],
  writeOrders: (orders) => set(ORDERS_KEY, orders),
};

const phoneOrderStorage: OrderStorage = {
  readOrders: async () => JSON.parse((await AsyncStorage.getItem(ORDERS_KEY)) ?? '[]'),
  writeOrders: (orders) => AsyncStorage.setItem(ORDERS_KEY, JSON.stringify(orders)),
};

/** On a phone, the emulator runs on the machine that serves the bundle. */
const emulatorHostname = isBrowser ? undefined : Constants.expoConfig?.hostUri?.split(':')[0];

export const devStore = createFakeStore({
  orderStorage: isBrowser ? browserOrderStorage : phoneOrderStorage,
  clock: devClock,
  getSettings: () => ({
    billingOutcome: devSettings.getState().billingOutcome,
    isOffline: isDeviceOffline(),
  }),
  serverVerifier: createHttpPurchaseVerifier(getVerifyPurchaseUrl(emulatorHostname)),
});
