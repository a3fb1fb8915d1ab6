import * as v from 'valibot';
import { createTestServices } from '../../test/createTestServices';
import { NewerSchemaError, serializeDocument } from './documentFormat';
import { getDocumentLocation } from './documentLocation';
import { createDocumentStorage } from './documentStorage';

jest.useFakeTimers();

const definition = { name: 'counter', schemaVersion: 1, schema: v.number(), initialValue: 0 };
const { key, quarantineKey, backupPath } = getDocumentLocation(definition.name);
const NEWER_TEXT = '{"schemaVersion":2,"data":{"count":7}}';

let device;
let storage;

const serializeCount = (count) => serializeDocument(definition, count);
const getStoredCopies = () => [device.entries.get(key), device.files.get(backupPath)];

function storeCopies(primaryText, backupText) {
  if (primaryText !== undefined) device.entries.set(key, primaryText);
  if (backupText !== undefined) device.files.set(backupPath, backupText);
}

beforeEach(() => {
  jest.clearAllTimers();
  device = createTestServices();
  storage = createDocumentStorage(device.services);
});

describe('opening', () => {
  test('a fresh install has the initial value and writes nothing', async () => {
    const counter = await storage.openDocument(definition);
    await storage.flushWrites();
    expect([counter.getValue(), counter.wasUnrecoverable]).toEqual([0, false]);
    expect(getStoredCopies()).toEqual([undefined, undefined]);
  });

  test('a valid document needs no backup', async () => {
    storeCopies(serializeCount(7));
    device.failingOperations.add('readText');
    expect((await storage.openDocument(definition)).getValue()).toBe(7);
  });

  test.each([
    undefined,
    '',
    'null',
    '{"schemaVersion":1,"da',
    '{"data":3}',
    '{"schemaVersion":1,"data":"x"}',
  ])('the stored text %j is quarantined, then restored from the backup', async (primaryText) => {
    storeCopies(primaryText, serializeCount(7));
    const counter = await storage.openDocument(definition);
    await storage.flushWrites();
    expect([counter.getValue(), counter.wasUnrecoverable]).toEqual([7, false]);
    expect(device.entries.get(quarantineKey)).toBe(primaryText);
    expect(device.entries.get(key)).toBe(serializeCount(7));
  });

  test.each([
    ['{primary', undefined],
    ['{primary', '{backup'],
    [undefined, '{backup'],
  ])(
    'the copies %j and %j are quarantined and reported as lost, once',
    async (primaryText, backupText) => {
      storeCopies(primaryText, backupText);
      expect((await storage.openDocument(definition)).wasUnrecoverable).toBe(true);
      await storage.flushWrites();
      expect(device.entries.get(quarantineKey)).toBe(primaryText ?? backupText);
      const reopened = await createDocumentStorage(device.services).openDocument(definition);
      expect(reopened.wasUnrecoverable).toBe(false);
    },
  );

  test('corrupt text is not replaced until it has been quarantined', async () => {
    storeCopies('{primary', serializeCount(7));
    jest
      .spyOn(device.services.keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await storage.openDocument(definition);
    await jest.advanceTimersByTimeAsync(0);
    expect(device.entries.get(key)).toBe('{primary');
    await jest.runAllTimersAsync();
    expect(device.entries.get(quarantineKey)).toBe('{primary');
  });

  test.each([
    ['getItem', serializeCount(8)],
    ['readText', undefined],
    ['readText', '{primary'],
  ])('a failed %s with the stored text %j overwrites nothing', async (operation, primaryText) => {
    storeCopies(primaryText, serializeCount(7));
    device.failingOperations.add(operation);
    await expect(storage.openDocument(definition)).rejects.toThrow(`${operation} failed`);
    await storage.flushWrites();
    expect(getStoredCopies()).toEqual([primaryText, serializeCount(7)]);
  });

  test.each([
    [NEWER_TEXT, serializeCount(7)],
    [undefined, NEWER_TEXT],
    ['{primary', NEWER_TEXT],
  ])('the copies %s and %s are left untouched for a newer release', async (...copies) => {
    storeCopies(...copies);
    await expect(storage.openDocument(definition)).rejects.toThrow(NewerSchemaError);
    await storage.flushWrites();
    expect(getStoredCopies()).toEqual(copies);
  });
});

describe('saving', () => {
  test('saves during a slow write wait for it, and only the last is written', async () => {
    const counter = await storage.openDocument(definition);
    const setItem = jest
      .spyOn(device.services.keyValueStorage, 'setItem')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    for (const count of [1, 2, 3, 4]) {
      counter.saveValue(count);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(setItem).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    expect(setItem).toHaveBeenCalledTimes(2);
    expect(getStoredCopies()).toEqual([serializeCount(4), serializeCount(4)]);
  });

  test.each(['setItem', 'writeText'])(
    'a failing %s is reported, and retried until it succeeds',
    async (operation) => {
      const counter = await storage.openDocument(definition);
      device.failingOperations.add(operation);
      counter.saveValue(1);
      await jest.advanceTimersByTimeAsync(0);
      expect(storage.status.getState().hasFailingWrite).toBe(false);
      expect(getStoredCopies()).toContain(serializeCount(1));

      await jest.advanceTimersByTimeAsync(600_000);
      expect(storage.status.getState().hasFailingWrite).toBe(true);
      expect(await storage.flushWrites()).toBe(false);

      device.failingOperations.clear();
      await jest.advanceTimersByTimeAsync(30_000);
      expect(storage.status.getState().hasFailingWrite).toBe(false);
      expect(getStoredCopies()).toEqual([serializeCount(1), serializeCount(1)]);
    },
  );
});

describe('deleting', () => {
  test('removes the document, its backup and its quarantined text', async () => {
    storeCopies(serializeCount(7), serializeCount(7));
    device.entries.set(quarantineKey, '{primary');
    const counter = await storage.openDocument(definition);
    counter.saveValue(8);
    expect(await counter.deleteValue()).toBe(true);
    expect([counter.getValue(), device.entries.size, device.files.size]).toEqual([0, 0, 0]);
  });

  test.each(['deleteFile', 'removeItem'])(
    'a failed %s never leaves only the backup',
    async (operation) => {
      storeCopies(serializeCount(7), serializeCount(7));
      const counter = await storage.openDocument(definition);
      device.failingOperations.add(operation);
      expect(await counter.deleteValue()).toBe(false);
      expect(device.entries.has(key)).toBe(true);

      device.failingOperations.clear();
      await jest.runAllTimersAsync();
      expect(getStoredCopies()).toEqual([undefined, undefined]);
    },
  );
});
