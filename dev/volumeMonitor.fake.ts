import type { VolumeMonitor } from '@/types/services';
import { devSettings } from './devSettings';

/** Neither a browser nor Expo Go can read the device volume. */
export const fakeVolumeMonitor: VolumeMonitor = {
  subscribe(listener) {
    const reportVolume = () => listener(devSettings.getState().isMuted ? 0 : 1);
    reportVolume();
    return devSettings.subscribe(reportVolume);
  },
};
