import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { BrowserRoot } from './BrowserRoot';
import { devSettings } from './devSettings';
import { PhoneRoot } from './PhoneRoot';

const { hasHydrated, onFinishHydration, rehydrate } = devSettings.persist;

export function DevApp() {
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);
  useEffect(() => void rehydrate(), []);
  if (!isHydrated) return null;
  return Platform.OS === 'web' ? <BrowserRoot /> : <PhoneRoot />;
}
