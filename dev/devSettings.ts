import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { BillingOutcome } from './billing.fake';

/** Outside the app's key prefix, so the settings survive a simulated reinstall. */
export const DEV_SETTINGS_KEY = 'dev.settings';

/** What the dev controls set and the stand-ins read. `DevApp` hydrates it before the app mounts. */
export const devSettings = createStore(
  persist(
    () => ({
      isMuted: false,
      isOffline: false,
      billingOutcome: 'ok' as BillingOutcome,
      clockOffsetDays: 0,
    }),
    {
      name: DEV_SETTINGS_KEY,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
