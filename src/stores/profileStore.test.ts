import { EMPTY_PROGRESS } from '@/progress/progressDocument';
import { createTestServices } from '../../test/createTestServices';
import { createAttemptResult, SAMPLE_UNIT } from '../../test/progressFixtures';
import { createPersistedStores } from './createPersistedStores';

jest.useFakeTimers();

let device;
let stores;

const getActions = () => stores.profiles.getState();
const getProgress = () => stores.progress.getState().progress;
const getNames = () => getActions().profileList.profiles.map(({ name }) => name);
const recordAttempt = (wrong) =>
  stores.progress.getState().recordAttempt(createAttemptResult({ wrong }), SAMPLE_UNIT);

async function restartApp() {
  await stores.storage.flushWrites();
  stores.storage.closeDocuments();
  device.failingOperations.clear();
  stores = await createPersistedStores(device.services);
}

async function readStarCount(profileId) {
  expect(await getActions().activateProfile(profileId)).toBe(true);
  return getProgress().starCount;
}

// Sari has 3 stars. Budi has 2 and is active.
beforeEach(async () => {
  jest.clearAllTimers();
  device = createTestServices();
  stores = await createPersistedStores(device.services);
  getActions().updateProfile('child1', { name: 'Sari', dailyLimitMinutes: 15 });
  recordAttempt(0);
  await getActions().addProfile({ name: 'Budi', avatarId: 'frog' });
  recordAttempt(1);
  await restartApp();
});

test('each child has separate progress and settings', async () => {
  expect([await readStarCount('child1'), await readStarCount('child2')]).toEqual([3, 2]);
  expect(getActions().profileList.profiles.map((profile) => profile.dailyLimitMinutes)).toEqual([
    15,
    null,
  ]);
});

test("start-up reads only the active child's progress", async () => {
  const getItem = jest.spyOn(device.services.keyValueStorage, 'getItem');
  await restartApp();
  expect(getItem.mock.calls.flat().filter((key) => key.includes('progress'))).toEqual([
    'kunang.progress.child2',
  ]);
});

test('concurrent operations keep between one and four children', async () => {
  const additions = ['Dewi', 'Putu', 'Rani'].map((name) => getActions().addProfile({ name }));
  expect(await Promise.all(additions)).toEqual([true, true, false]);
  const deletions = ['child4', 'child1', 'child2', 'child3'].map(getActions().deleteProfile);
  expect(await Promise.all(deletions)).toEqual([true, true, true, false]);
  expect(await getActions().activateProfile('child1')).toBe(false);
  await restartApp();
  expect(getNames()).toEqual(['Dewi']);
});

test('a reset keeps the profile and the sibling, and recovery does not undo it', async () => {
  expect(await getActions().resetProgress('child2')).toBe(true);
  expect(getProgress()).toEqual(EMPTY_PROGRESS);
  expect(getNames()).toEqual(['Sari', 'Budi']);
  device.entries.clear();
  await restartApp();
  expect([await readStarCount('child1'), await readStarCount('child2')]).toEqual([3, 0]);
});

test('deleting the active child activates the sibling and removes every copy', async () => {
  await getActions().deleteProfile('child2');
  expect(getProgress().starCount).toBe(3);
  await restartApp();
  expect(JSON.stringify([...device.entries, ...device.files])).not.toMatch(/child2|Budi/);
});

test.each(['deleteFile', 'removeItem', 'setItem', 'writeText'])(
  'a reused id has no progress after a deletion that was interrupted at %s',
  async (operation) => {
    device.failingOperations.add(operation);
    await getActions().deleteProfile('child2');
    await restartApp();
    if (getNames().includes('Budi')) await getActions().deleteProfile('child2');
    await getActions().addProfile({ name: 'Dewi' });
    await restartApp();
    expect(getNames()).toEqual(['Sari', 'Dewi']);
    expect([await readStarCount('child1'), await readStarCount('child2')]).toEqual([3, 0]);
  },
);

test('a failed deletion is reported and keeps the profile', async () => {
  device.failingOperations.add('removeItem');
  expect(await getActions().deleteProfile('child2')).toBe(false);
  expect(getNames()).toEqual(['Sari', 'Budi']);
});

test('a new child does not inherit an orphaned backup', async () => {
  device.files.set(
    'backups/progress.child3.json',
    device.files.get('backups/progress.child1.json'),
  );
  await getActions().addProfile({ name: 'Dewi' });
  await restartApp();
  expect(await readStarCount('child3')).toBe(0);
});

test('a read error keeps the active child and can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  device.failingOperations.add('getItem');
  expect(await getActions().activateProfile('child1')).toBe(false);
  expect([getActions().profileList.activeProfileId, getProgress().starCount]).toEqual([
    'child2',
    2,
  ]);
  device.failingOperations.clear();
  expect(await readStarCount('child1')).toBe(3);
});
