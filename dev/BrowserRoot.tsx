import { useEffect } from 'react';
import { App } from '@/App';
import { LazyDevControls } from './controls/LazyDevControls';
import { devServices } from './devServices';
import { DEV_SETTINGS_KEY, devSettings } from './devSettings';

const RESTART_KEY = 'dev.restartedAt';

function openApp() {
  location.assign('/');
}

function restartAllTabs() {
  localStorage.setItem(RESTART_KEY, String(Date.now()));
  openApp();
}

/** Controls in a second tab apply to the running app at once. */
function handleStorageEvent({ key }: StorageEvent) {
  if (key === DEV_SETTINGS_KEY) void devSettings.persist.rehydrate();
  if (key === RESTART_KEY) location.reload();
}

/** Shows the app, or the dev controls at `/?controls`. */
export function BrowserRoot() {
  useEffect(() => {
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  }, []);

  return new URLSearchParams(location.search).has('controls') ? (
    <LazyDevControls onClose={openApp} onRestart={restartAllTabs} />
  ) : (
    <App services={devServices} />
  );
}
