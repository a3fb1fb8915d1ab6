import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { NewerSchemaError } from '@/storage/documentFormat';
import { createStores, type Stores } from '@/stores/createStores';
import type { Services } from '@/types/services';

export type HydrationFailure = 'readFailed' | 'newerSchema';

interface Hydration {
  stores?: Stores;
  failure?: HydrationFailure;
  isLoading: boolean;
}

/** Creates the app's stores, and feeds them the foreground state. */
export function useStoreHydration(services: Services) {
  const [hydration, setHydration] = useState<Hydration>({ isLoading: true });
  const { stores, isLoading } = hydration;

  useEffect(() => {
    if (!isLoading) return;
    createStores(services).then(
      (hydratedStores) => setHydration({ stores: hydratedStores, isLoading: false }),
      (error: unknown) => {
        console.warn('createStores failed', error);
        const failure = error instanceof NewerSchemaError ? 'newerSchema' : 'readFailed';
        setHydration({ failure, isLoading: false });
      },
    );
  }, [services, isLoading]);

  useEffect(() => {
    if (!stores) return;
    const { lifecycle, audio } = stores;
    function updateLifecycle(appState: string) {
      // iOS reports 'inactive' under a system sheet, while the app is still on screen.
      const isForeground = appState !== 'background';
      if (isForeground !== lifecycle.getState().isForeground) lifecycle.setState({ isForeground });
    }
    updateLifecycle(AppState.currentState);
    const subscription = AppState.addEventListener('change', updateLifecycle);
    return () => {
      subscription.remove();
      // Android can recreate its activity, and so the stores, in a process that keeps the players.
      audio.release();
      // Fast Refresh runs this cleanup without unmounting, and then needs new stores.
      setHydration({ isLoading: true });
    };
  }, [stores]);

  return { ...hydration, retryHydration: () => setHydration({ ...hydration, isLoading: true }) };
}
