import { createHash } from 'node:crypto';
import { createPackStore } from '@/monthlyPacks/createPackStore';
import { listPacks } from '@/monthlyPacks/packList';
import { getAllWorksheets } from '@/worksheets/catalog';
import { createTestServices } from '../../test/createTestServices';
import { createPersistedStores } from './createPersistedStores';
import { openPackLibrary } from './packLibraryStore';

const MONTH_ID = '2028-02';
const MANIFEST_PATH = `${MONTH_ID}/manifest.json`;
const PAGE_PATH = `${MONTH_ID}/page-1.json`;
const STORED_PATH = `packs/${MONTH_ID}.json`;
const NOW = new Date(2028, 1, 10).getTime();
const ART = [['shape', 'M0 0H9V9Z']];
const PAGE = {
  kind: 'maze',
  title: 'Labirin',
  instruction: 'Cari jalan.',
  size: 5,
  start: ART,
  goal: ART,
  seed: 1,
};

function createHostedFiles(pages = [PAGE, PAGE], manifestChanges = {}, fileChanges = {}) {
  const texts = pages.map((page) => JSON.stringify(page));
  const files = texts.map((text, index) => ({
    name: `page-${index}.json`,
    byteCount: Buffer.byteLength(text),
    sha256: createHash('sha256').update(text).digest('hex'),
    ...fileChanges,
  }));
  const manifest = {
    formatVersion: 1,
    id: MONTH_ID,
    theme: 'Kabisat',
    releaseDate: '2028-02-01',
    files,
    ...manifestChanges,
  };
  return {
    [MANIFEST_PATH]: JSON.stringify(manifest),
    ...Object.fromEntries(texts.map((text, index) => [`${MONTH_ID}/${files[index].name}`, text])),
  };
}

/** A value of `hostedFiles` that is an `Error` makes its request fail. */
async function launchApp(
  hostedFiles,
  { testServices = createTestServices(), expiresAt = NOW + 1 } = {},
) {
  const readFile = jest.fn(async (path) => {
    if (hostedFiles[path] instanceof Error) throw hostedFiles[path];
    return hostedFiles[path] ?? null;
  });
  const services = {
    ...testServices.services,
    clock: { getTime: () => NOW },
    packStore: createPackStore(readFile),
  };
  const stores = await createPersistedStores(services);
  stores.entitlements.setState({
    entitlements: [{ productId: 'worksheets_monthly', active: true, expiresAt, lastVerified: 0 }],
  });
  const library = openPackLibrary(stores, services);
  const getPacks = (now = NOW) =>
    listPacks(library.getState().records, library.getState().unpublishedIds, now);
  return {
    ...testServices,
    ...library.getState(),
    testServices,
    stores,
    library,
    readFile,
    getPacks,
  };
}

test('a download reports progress, runs once, and opens after a restart without a request', async () => {
  const app = await launchApp(createHostedFiles());
  const fractions = new Set();
  app.library.subscribe(({ operations }) => fractions.add(operations[MONTH_ID]?.progress));
  await Promise.all([app.downloadPack(MONTH_ID), app.downloadPack(MONTH_ID)]);
  expect(fractions).toEqual(new Set([0, 0.5, 1, undefined]));
  expect(app.readFile).toHaveBeenCalledTimes(3);
  await app.stores.storage.flushWrites();

  const restartedApp = await launchApp({}, app);
  expect(await restartedApp.openPack(MONTH_ID)).toBe(true);
  const [worksheet] = restartedApp.library.getState().worksheets[MONTH_ID];
  expect(worksheet).toMatchObject({ category: 'maze', tier: 'subscription', packId: MONTH_ID });
  expect(worksheet.createPage()).toEqual(PAGE);
  expect(restartedApp.readFile).not.toHaveBeenCalled();
  await restartedApp.refreshPacks();
  expect(restartedApp.getPacks(0)).toMatchObject([{ id: MONTH_ID, downloaded: true }]);
});

test('a pack can hold every kind of page that the app bundles', async () => {
  const allPages = getAllWorksheets().map(({ createPage }) => createPage());
  const pages = [...new Map(allPages.map((page) => [page.kind, page])).values()];
  const app = await launchApp(createHostedFiles(pages));
  await app.downloadPack(MONTH_ID);
  expect(app.library.getState().worksheets[MONTH_ID].map(({ createPage }) => createPage())).toEqual(
    pages,
  );
});

test('a lapsed subscription downloads nothing', async () => {
  const app = await launchApp(createHostedFiles(), { expiresAt: 0 });
  await app.downloadPack(MONTH_ID);
  expect(app.readFile).not.toHaveBeenCalled();
});

const replaceFile = (path, text) => ({ ...createHostedFiles(), [path]: text });
const changePage = (changes) => createHostedFiles([{ ...PAGE, ...changes }]);

test.each([
  ['no connection', replaceFile(MANIFEST_PATH, new Error('offline')), 'network'],
  ['an interruption', replaceFile(PAGE_PATH, new Error('reset')), 'network'],
  ['an unpublished month', {}, 'network'],
  ['a Wi-Fi login page', replaceFile(MANIFEST_PATH, '<html>'), 'corrupt'],
  ['a missing file', replaceFile(PAGE_PATH, null), 'corrupt'],
  ['a wrong checksum', replaceFile(PAGE_PATH, JSON.stringify({ ...PAGE, size: 6 })), 'corrupt'],
  ['the manifest of another month', createHostedFiles([PAGE], { id: '2028-01' }), 'corrupt'],
  ['a path in a file name', createHostedFiles([PAGE], {}, { name: '../page.json' }), 'corrupt'],
  ['an oversized file', changePage({ padding: ' '.repeat(100_000) }), 'corrupt'],
  ['too many files', createHostedFiles(Array(17).fill(PAGE)), 'corrupt'],
  ['an unknown kind', changePage({ kind: 'html' }), 'corrupt'],
  ['markup in a title', changePage({ title: '<b>' }), 'corrupt'],
  ['markup in path data', changePage({ goal: [['line', 'M0 0"/><b>']] }), 'corrupt'],
  ['incomplete path data', changePage({ goal: [['line', 'M0 0L1']] }), 'corrupt'],
  ['an oversized maze', changePage({ size: 5000 }), 'corrupt'],
  [
    'an empty count range',
    changePage({ kind: 'count', pictures: [ART], minCount: 5, maxCount: 2 }),
    'corrupt',
  ],
])('%s fails the download and stores nothing', async (_cause, hostedFiles, expectedFailure) => {
  const app = await launchApp(hostedFiles);
  await app.downloadPack(MONTH_ID);
  await app.stores.storage.flushWrites();
  expect(app.library.getState().operations[MONTH_ID]).toEqual({ failure: expectedFailure });
  expect([...app.files.keys(), ...app.entries.keys()]).toEqual([]);
  expect(app.library.getState().worksheets).toEqual({});
});

test('full storage leaves the pack undownloaded, and a retry succeeds', async () => {
  const app = await launchApp(createHostedFiles());
  app.failingOperations.add('writeText');
  await app.downloadPack(MONTH_ID);
  expect(app.library.getState().operations[MONTH_ID]).toEqual({ failure: 'storage' });
  expect(app.getPacks()[0].downloaded).toBe(false);
  app.failingOperations.clear();
  await app.downloadPack(MONTH_ID);
  expect(app.getPacks()[0].downloaded).toBe(true);
});

test.each([
  ['read', ({ failingOperations }) => failingOperations.add('readText'), true],
  [
    'corrupt',
    ({ files }) => files.set(STORED_PATH, files.get(STORED_PATH).replace('H9', 'H8')),
    false,
  ],
  ['corrupt', ({ files }) => files.delete(STORED_PATH), false],
])(
  'a %s failure on opening is reported',
  async (expectedFailure, damageStorage, expectedDownloaded) => {
    const firstApp = await launchApp(createHostedFiles());
    await firstApp.downloadPack(MONTH_ID);
    await firstApp.stores.storage.flushWrites();
    const app = await launchApp({}, firstApp);
    await app.refreshPacks();
    damageStorage(app);
    expect(await app.openPack(MONTH_ID)).toBe(false);
    expect(app.library.getState().operations[MONTH_ID]).toEqual({ failure: expectedFailure });
    expect(app.getPacks()[0]).toMatchObject({ theme: 'Kabisat', downloaded: expectedDownloaded });
  },
);

test.each([
  ['newerSchema', () => '{"schemaVersion":1000}'],
  ['read', () => Promise.reject(new Error('EIO'))],
])(
  'a %s failure of the document is reported, and keeps the pack file',
  async (expectedFailure, readDocument) => {
    const testServices = createTestServices();
    testServices.files.set(STORED_PATH, 'unknown format');
    testServices.services.keyValueStorage.getItem = async (key) =>
      key === 'kunang.packs' ? readDocument() : null;
    const app = await launchApp(createHostedFiles(), { testServices });
    await app.refreshPacks();
    expect(app.library.getState().isOffline).toBe(false);
    for (const runOperation of [app.downloadPack, app.openPack]) {
      await runOperation(MONTH_ID);
      expect(app.files.get(STORED_PATH)).toBe('unknown format');
      expect(app.library.getState().operations[MONTH_ID]).toEqual({ failure: expectedFailure });
    }
  },
);

test('a calendar pack appears at local midnight of its release date, without a request', async () => {
  const { getPacks, readFile } = await launchApp({});
  expect(getPacks(new Date(2027, 0, 31, 23, 59).getTime()).map(({ id }) => id)).toEqual([
    '2027-01',
    '2026-12',
    '2026-11',
  ]);
  expect(getPacks(new Date(2027, 1, 1).getTime())[0].theme).toBe('Imlek dan Ramadan');
  expect(readFile).not.toHaveBeenCalled();
});

test('a month after the calendar takes its theme and releaseDate from the host', async () => {
  const { getPacks, refreshPacks } = await launchApp(
    createHostedFiles([PAGE], { releaseDate: '2028-02-14' }),
  );
  expect(
    getPacks()
      .slice(0, 3)
      .map(({ id }) => id),
  ).toEqual([MONTH_ID, '2028-01', '2027-12']);
  await refreshPacks();
  expect(getPacks()[0].id).toBe('2027-12');
  expect(getPacks(new Date(2028, 1, 14).getTime())[0]).toMatchObject({
    id: MONTH_ID,
    theme: 'Kabisat',
  });
});
