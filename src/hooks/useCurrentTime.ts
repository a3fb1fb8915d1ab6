import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from './useServices';
import { useStores } from './useStores';

const REFRESH_INTERVAL_MS = 60_000;
/** A smaller change is not worth a render. */
const RESOLUTION_MS = 1000;

/**
 * The time for rendering a screen, refreshed on focus, on foregrounding and every minute.
 * React Compiler would cache a `clock.getTime()` call in a component for the component's lifetime.
 */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const { lifecycle } = useStores();
  const [time, setTime] = useState(() => clock.getTime());

  useFocusEffect(
    useCallback(() => {
      function refreshTime() {
        const now = clock.getTime();
        setTime((previous) => (Math.abs(now - previous) < RESOLUTION_MS ? previous : now));
      }
      refreshTime();
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(refreshTime);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [clock, lifecycle]),
  );

  return time;
}
