import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// The library ships no mock, so its JavaScript runs on a stand-in for its native module.
const eventMethods = { addListener() {}, removeListeners() {} };
NativeModules.VolumeManager = { ...eventMethods, getVolume: async () => ({ volume: 0.5 }) };
NativeModules.VolumeManagerSilentListener = eventMethods;

const emitVolume = (event) => DeviceEventEmitter.emit('RNVMEventVolume', event);

let volumes;
let unsubscribe;

function subscribeToVolume() {
  const { nativeVolumeMonitor } = jest.requireActual('./nativeVolumeMonitor');
  volumes = [];
  unsubscribe = nativeVolumeMonitor.subscribe((volume) => volumes.push(volume));
}

afterEach(() => unsubscribe());

test('reports the initial media volume and its changes, until unsubscribed', async () => {
  subscribeToVolume();
  await flushPromises();
  emitVolume({ volume: 0.9, type: 'ring' });
  emitVolume({ volume: 0, type: 'music' });
  emitVolume({ volume: 0.2 });
  unsubscribe();
  emitVolume({ volume: 1 });
  expect(volumes).toEqual([0.5, 0, 0.2]);
});

test('a late reading does not replace a newer change', async () => {
  subscribeToVolume();
  emitVolume({ volume: 0 });
  await flushPromises();
  expect(volumes).toEqual([0]);
});

test('reads the volume again when the app returns to the foreground', async () => {
  subscribeToVolume();
  emitVolume({ volume: 0 });
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  await flushPromises();
  expect(volumes).toEqual([0, 0.5]);
});
