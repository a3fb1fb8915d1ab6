import { addVolumeListener, getVolume } from 'react-native-volume-manager';
import type { VolumeMonitor } from '@/types/services';

export const nativeVolumeMonitor: VolumeMonitor = {
  subscribe(listener) {
    let needsInitialVolume = true;
    const subscription = addVolumeListener(({ volume, type = 'music' }) => {
      // Android also reports the ring, alarm and call streams.
      if (type !== 'music') return;
      needsInitialVolume = false;
      listener(volume);
    });
    getVolume().then(
      ({ volume }) => needsInitialVolume && listener(volume),
      (error: unknown) => console.warn('getVolume failed', error),
    );
    return () => {
      needsInitialVolume = false;
      subscription.remove();
    };
  },
};
