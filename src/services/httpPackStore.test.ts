import { fetch } from 'expo/fetch';
import { CorruptPackError } from '@/monthlyPacks/manifest';
import { parsePack } from '@/monthlyPacks/parsePack';
import { readPackFile } from '../../dev/packs';
import { createHttpPackStore, FILE_TIMEOUT_MS } from './httpPackStore';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const BASE_URL = 'https://packs.invalid/v1/';
const packStore = createHttpPackStore(BASE_URL);

beforeEach(() => {
  jest.useRealTimers();
  fetch.mockReset().mockImplementation(async (url) => {
    const text = readPackFile(url.slice(BASE_URL.length));
    return new Response(text, { status: text === null ? 404 : 200 });
  });
});

test('downloads the built files without credentials', async () => {
  expect(parsePack(await packStore.download('2027-08'))).toHaveLength(8);
  expect(fetch.mock.calls[0]).toEqual([
    `${BASE_URL}2027-08/manifest.json`,
    { credentials: 'omit', signal: expect.any(AbortSignal) },
  ]);
});

test('status 404 is an unpublished month, and any other status is a failure', async () => {
  expect(await packStore.getManifest('2040-01')).toBeNull();
  fetch.mockResolvedValue(new Response('', { status: 503 }));
  await expect(packStore.getManifest('2027-08')).rejects.toThrow('status 503');
});

test.each([undefined, '', 'http://packs.invalid'])(
  'baseUrl %j makes no request',
  async (baseUrl) => {
    await expect(createHttpPackStore(baseUrl).getManifest('2027-08')).rejects.toThrow('HTTPS');
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('aborts an endless response at the size limit', async () => {
  fetch.mockResolvedValue(
    new Response(new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(30_000)) })),
  );
  await expect(packStore.getManifest('2027-08')).rejects.toThrow(CorruptPackError);
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

test('aborts a stalled request at the timeout', async () => {
  jest.useFakeTimers();
  fetch.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => (signal.onabort = () => reject(new Error('aborted')))),
  );
  const request = packStore.getManifest('2027-08');
  jest.advanceTimersByTime(FILE_TIMEOUT_MS);
  await expect(request).rejects.toThrow('aborted');
});
