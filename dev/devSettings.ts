import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { BillingOutcome } from './billing.fake';

/** Outside the app's key prefix, so the settings survive a simulated reinstall. */
export const DEV_SETTINGS_KEY = 'dev.settings';

export const PACK_OUTCOMES = ['ok', 'slow', 'interrupted', 'corrupt'] as const;

/** What the dev controls set and the stand-ins read. `DevApp` hydrates it before the app mounts. */
export const devSettings = createStore(
  persist(
    () => ({
      isMuted: false,
      isOffline: false,
      billingOutcome: 'ok' as BillingOutcome,
      packOutcome: 'ok' as (typeof PACK_OUTCOMES)[number],
      /** If set, packs come from this HTTPS host through the production client. */
      packsBaseUrl: '',
      clockOffsetDays: 0,
    }),
    {
      name: DEV_SETTINGS_KEY,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

/** By the dev control, or because the browser itself is offline. */
export function isDeviceOffline(): boolean {
  return devSettings.getState().isOffline || (Platform.OS === 'web' && !navigator.onLine);
}
