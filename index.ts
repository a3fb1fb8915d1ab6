import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { nativeFileStorage } from '@/services/nativeFileStorage';
import { nativeVolumeMonitor } from '@/services/nativeVolumeMonitor';
import { randomSeedSource } from '@/services/randomSeedSource';
import { systemClock } from '@/services/systemClock';
import type { Services } from '@/types/services';

const services: Services = {
  keyValueStorage: AsyncStorage,
  fileStorage: nativeFileStorage,
  volumeMonitor: nativeVolumeMonitor,
  clock: systemClock,
  seedSource: randomSeedSource,
};

registerRootComponent(() => createElement(App, { services }));
