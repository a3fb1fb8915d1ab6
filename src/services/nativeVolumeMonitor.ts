import { AppState } from 'react-native';
import { addVolumeListener, getVolume } from 'react-native-volume-manager';
import type { VolumeMonitor } from '@/types/services';

export const nativeVolumeMonitor: VolumeMonitor = {
  subscribe(listener) {
    // A reading is stale if anything incremented this while it was pending.
    let sequenceNumber = 0;

    function readVolume() {
      const readingNumber = ++sequenceNumber;
      getVolume().then(
        ({ volume }) => readingNumber === sequenceNumber && listener(volume),
        (error: unknown) => console.warn('getVolume failed', error),
      );
    }

    const subscriptions = [
      addVolumeListener(({ volume, type = 'music' }) => {
        // Android also reports the ring, alarm and call streams.
        if (type !== 'music') return;
        sequenceNumber += 1;
        listener(volume);
      }),
      // The library does not report changes made while the app is in the background.
      AppState.addEventListener('change', (appState) => appState === 'active' && readVolume()),
    ];
    readVolume();

    return () => {
      sequenceNumber += 1;
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
