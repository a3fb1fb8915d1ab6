import { NewerSchemaError } from '@/storage/documentFormat';
import { getDocumentLocation, KEY_PREFIX } from '@/storage/documentLocation';
import { createRange } from '@/utils/array';
import { createDevice, SCENARIO_STEPS } from './familyScenario';
import { launchApp, readStoredState, redactNames } from './storedState';
import packFile from './v1/packFile.json';

jest.useFakeTimers();

const NEWER_TEXT = '{"schemaVersion":1000,"data":{}}';

/** Each returns the result that replaces a write, if any. `offset` is 0 at the first such write. */
const WRITE_FAULTS = {
  'one failed write': (offset) => offset === 0 && Promise.reject(new Error('EIO')),
  'full storage': (offset, isDeletion) =>
    offset >= 0 && !isDeletion && Promise.reject(new Error('ENOSPC')),
  'an interruption': (offset) => offset >= 0 && new Promise(() => {}),
};

/** For each step of a run without faults: its write count, and snapshots before and after it. */
const checkpoints = [];

/** Replaces each write for which `getFault` returns a promise. Returns a function that undoes it. */
function interceptWrites({ services: { keyValueStorage, fileStorage } }, getFault) {
  let writeIndex = 0;
  let isEnabled = true;
  for (const [storage, method, isDeletion] of [
    [keyValueStorage, 'setItem', false],
    [keyValueStorage, 'removeItem', true],
    [fileStorage, 'writeText', false],
    [fileStorage, 'deleteFile', true],
  ]) {
    const write = storage[method];
    storage[method] = (...args) =>
      (isEnabled && getFault(writeIndex++, isDeletion)) || write(...args);
  }
  return () => void (isEnabled = false);
}

/** Reads a copy of `device` whose storage is full. An unpaid intent grants nothing and is omitted. */
async function readState(device) {
  const { services, failingOperations } = createDevice(device);
  failingOperations.add('setItem').add('writeText');
  const state = await readStoredState(services);
  return { ...state, entitlements: { ...state.entitlements, intents: [] } };
}

/** Starts each step once for each of its writes, with the fault beginning at that write. */
async function* injectWriteFaults(faultName) {
  for (const { step, writeCount, before, after } of checkpoints) {
    for (const faultIndex of createRange(0, writeCount - 1)) {
      jest.clearAllTimers();
      const device = createDevice(before.device);
      const app = await launchApp(device.services);
      const clearFault = interceptWrites(device, (writeIndex, isDeletion) =>
        WRITE_FAULTS[faultName](writeIndex - faultIndex, isDeletion),
      );
      const stepResult = step.run(app);
      await jest.advanceTimersByTimeAsync(0);
      const label = `${step.name}, write ${faultIndex}`;
      yield { label, step, before, after, device, app, stepResult, clearFault };
    }
  }
}

/** Yields a new device for each document that is stored after each step. */
function* listStoredDocuments() {
  for (const { step, after } of checkpoints) {
    for (const key of after.device.entries.keys()) {
      const name = key.slice(KEY_PREFIX.length);
      const label = `${name} after ${step.name}`;
      const device = createDevice(after.device);
      yield { label, name, device, state: after.state, ...getDocumentLocation(name) };
    }
  }
}

/** `label` identifies the case in a failure's diff. */
function expectEqual(label, actual, expected) {
  expect({ [label]: actual }).toEqual({ [label]: expected });
}

function expectEachDocumentInOneOf(label, state, expectedStates) {
  for (const [name, value] of Object.entries(state)) {
    const candidates = expectedStates.map((expected) => [label, name, expected[name]]);
    expect(candidates).toContainEqual([label, name, value]);
  }
}

beforeAll(async () => {
  const device = createDevice();
  const app = await launchApp(device.services);
  const takeSnapshot = async () => ({
    device: createDevice(device),
    state: await readState(device),
  });
  let writeCount;
  interceptWrites(device, () => void writeCount++);
  for (const step of SCENARIO_STEPS) {
    const before = await takeSnapshot();
    writeCount = 0;
    expect(await step.run(app)).not.toBe(false);
    await app.storage.flushWrites();
    const after = await takeSnapshot();
    expect(after.state).not.toEqual(before.state);
    checkpoints.push({ step, writeCount, before, after });
  }
});

test('without a fault, the scenario stores two children, a purchase and a pack', () => {
  expect(checkpoints.at(-1).after.state).toMatchObject({
    profiles: { activeProfileId: 'child2', profiles: [{ name: 'Sari' }, { name: 'Budi' }] },
    'progress.child1': { starCount: 3, attempts: [{ completed: true }, { completed: false }] },
    'progress.child2': { starCount: 3, attempts: [{ activityId: 'baca.sample.i' }] },
    entitlements: { entitlements: [{ active: true }] },
    parentLock: { failures: 1 },
    packPages: packFile.content.fileTexts.map((text) => JSON.parse(text)),
  });
});

test.each(Object.keys(WRITE_FAULTS))(
  'a restart after %s at any write finds each copy as before or after the step, and every payment',
  async (faultName) => {
    for await (const { label, before, after, device, app } of injectWriteFaults(faultName)) {
      app.storage.closeDocuments();
      const isPaid = device.paidReceipts.length > before.device.paidReceipts.length;
      const expectedStates = isPaid ? [after.state] : [before.state, after.state];
      expectEachDocumentInOneOf(label, await readState(device), expectedStates);
      const backupState = await readState({ ...device, entries: [] });
      expectEachDocumentInOneOf(`${label}, backup`, backupState, expectedStates.map(redactNames));
    }
  },
);

test.each(['one failed write', 'full storage'])(
  'after %s at any write, a retry stores both copies',
  async (faultName) => {
    for await (const faultCase of injectWriteFaults(faultName)) {
      const { label, step, after, device, app, stepResult, clearFault } = faultCase;
      clearFault();
      if ((await stepResult) === false) await step.run(app);
      await jest.runAllTimersAsync();
      expectEqual(
        label,
        [device.entries, device.files],
        [after.device.entries, after.device.files],
      );
    }
  },
);

test('a corrupt primary copy of any document is quarantined, and loses only names', async () => {
  for (const { label, name, device, state, key, quarantineKey } of listStoredDocuments()) {
    const corruptText = device.entries.get(key).slice(0, -9);
    device.entries.set(key, corruptText);
    const expectedState = name === 'profiles' ? redactNames(state) : state;
    expectEqual(label, await readStoredState(device.services), expectedState);
    expectEqual(label, device.entries.get(quarantineKey), corruptText);
  }
});

test('a corrupt backup of any document loses nothing', async () => {
  for (const { label, device, state, backupPath } of listStoredDocuments()) {
    device.files.set(backupPath, '{');
    expectEqual(label, await readStoredState(device.services), state);
  }
});

test('two corrupt copies of any document change no other key or file', async () => {
  for (const { label, device, key, backupPath } of listStoredDocuments()) {
    device.entries.delete(key);
    device.files.delete(backupPath);
    const otherCopies = [...device.entries, ...device.files];
    device.entries.set(key, '{');
    device.files.set(backupPath, '{');
    await readStoredState(device.services);
    expectEqual(label, [...device.entries, ...device.files], expect.arrayContaining(otherCopies));
  }
});

test('no step changes any document that has a newer schemaVersion', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  for (const { label, name, device, key, backupPath } of listStoredDocuments()) {
    const paths = name === 'packs' ? [backupPath, packFile.path] : [backupPath];
    device.entries.set(key, NEWER_TEXT);
    for (const path of paths) device.files.set(path, NEWER_TEXT);
    const app = await launchApp(device.services).catch((error) =>
      expect(error).toBeInstanceOf(NewerSchemaError),
    );
    // A launch reads neither `packs` nor the progress of an inactive child.
    if (app) for (const step of SCENARIO_STEPS) await step.run(app);
    await jest.runAllTimersAsync();
    const texts = [device.entries.get(key), ...paths.map((path) => device.files.get(path))];
    expectEqual(label, new Set(texts), new Set([NEWER_TEXT]));
  }
});
