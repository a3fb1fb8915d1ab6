import { getActiveProfile } from '@/profiles/profileList';
import { createTestServices } from '../../test/createTestServices';
import { createAttemptResult, SAMPLE_UNIT } from '../../test/progressFixtures';
import { createPersistedStores } from './createPersistedStores';

jest.useFakeTimers();

let device;
let savedProgress;

const getProfile = (stores) => getActiveProfile(stores.profiles.getState().profileList);

beforeEach(async () => {
  jest.clearAllTimers();
  device = createTestServices();
  const { profiles, progress, storage } = await createPersistedStores(device.services);
  profiles.getState().updateProfile('child1', { name: 'Sari', handedness: 'left' });
  progress.getState().recordAttempt(createAttemptResult({ wrong: 1 }), SAMPLE_UNIT);
  savedProgress = progress.getState().progress;
  await storage.flushWrites();
});

test('an attempt counts at once, and the name and the progress survive a restart', async () => {
  expect(savedProgress.starCount).toBe(2);
  const stores = await createPersistedStores(device.services);
  expect(getProfile(stores).name).toBe('Sari');
  expect(stores.progress.getState().progress).toEqual(savedProgress);
});

test('after key-value storage is wiped, everything but the name returns', async () => {
  device.entries.clear();
  const stores = await createPersistedStores(device.services);
  expect(getProfile(stores)).toMatchObject({ name: '', handedness: 'left' });
  expect(stores.progress.getState().progress).toEqual(savedProgress);
});

test('progress returns even if the profile list and its backup are both lost', async () => {
  device.entries.clear();
  expect(device.files.delete('backups/profiles.json')).toBe(true);
  const stores = await createPersistedStores(device.services);
  expect(stores.progress.getState().progress).toEqual(savedProgress);
});

test('four children return without their names, and only the active one is loaded', async () => {
  const { data } = JSON.parse(device.entries.get('kunang.profiles'));
  const profiles = ['Sari', 'Budi', 'Dewi', 'Putu'].map((name, index) => ({
    ...data.profiles[0],
    id: `child${index + 1}`,
    name,
    volume: index / 4,
  }));
  device.entries.set(
    'kunang.profiles',
    JSON.stringify({ schemaVersion: 1, data: { activeProfileId: 'child3', profiles } }),
  );
  const stores = await createPersistedStores(device.services);
  stores.profiles.getState().updateProfile('child3', { name: 'Dewi Ayu' });
  stores.progress.getState().recordAttempt(createAttemptResult(), SAMPLE_UNIT);
  await stores.storage.flushWrites();

  device.entries.clear();
  const restoredStores = await createPersistedStores(device.services);
  expect(restoredStores.profiles.getState().profileList.profiles).toEqual(
    profiles.map((profile) => ({ ...profile, name: '' })),
  );
  expect(restoredStores.progress.getState().progress.starCount).toBe(3);
  expect(JSON.parse(device.files.get('backups/progress.child1.json')).data).toEqual(savedProgress);
});

test('no file holds the name, even after the profile list is quarantined', async () => {
  device.entries.set('kunang.profiles', device.entries.get('kunang.profiles').slice(0, -1));
  const { storage } = await createPersistedStores(device.services);
  await storage.flushWrites();
  expect(device.entries.get('kunang.profiles.quarantine')).toContain('Sari');
  expect(JSON.stringify([...device.files])).not.toContain('Sari');
});

test('a write left over from a failed launch cannot overwrite a later save', async () => {
  device.entries.clear();
  device.failingOperations.add('setItem');
  const { fileStorage } = device.services;
  const readText = (path) =>
    path.includes('progress') ? Promise.reject(new Error('EIO')) : fileStorage.readText(path);
  await expect(
    createPersistedStores({ ...device.services, fileStorage: { ...fileStorage, readText } }),
  ).rejects.toThrow('EIO');

  device.failingOperations.clear();
  const { profiles } = await createPersistedStores(device.services);
  profiles.getState().updateProfile('child1', { name: 'Sari' });
  await jest.runAllTimersAsync();
  expect(getProfile(await createPersistedStores(device.services)).name).toBe('Sari');
});

test('a document that opens after its launch has failed cannot overwrite a later save', async () => {
  device.entries.delete('kunang.progress.child1');
  device.failingOperations.add('setItem');
  const { keyValueStorage } = device.services;
  async function getItem(key) {
    if (key === 'kunang.entitlements') throw new Error('EIO');
    await new Promise((resolve) => setTimeout(resolve, 10));
    return keyValueStorage.getItem(key);
  }
  await expect(
    createPersistedStores({ ...device.services, keyValueStorage: { ...keyValueStorage, getItem } }),
  ).rejects.toThrow('EIO');
  await jest.advanceTimersByTimeAsync(100);

  device.failingOperations.clear();
  const { progress } = await createPersistedStores(device.services);
  progress.getState().recordAttempt(createAttemptResult(), SAMPLE_UNIT);
  await jest.runAllTimersAsync();
  const restartedStores = await createPersistedStores(device.services);
  expect(restartedStores.progress.getState().progress.starCount).toBe(5);
});
