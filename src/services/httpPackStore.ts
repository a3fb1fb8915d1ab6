import { fetch } from 'expo/fetch';
import { createPackStore } from '@/monthlyPacks/createPackStore';
import { CorruptPackError, MAX_FILE_BYTES } from '@/monthlyPacks/manifest';
import type { PackStore } from '@/types/monthlyPacks';

export const FILE_TIMEOUT_MS = 20_000;

/** Stops at `MAX_FILE_BYTES`, so an oversized reply costs neither memory nor mobile data. */
async function readLimitedText(body: ReadableStream<Uint8Array>, path: string): Promise<string> {
  const reader = body.getReader();
  const bytes = new Uint8Array(MAX_FILE_BYTES);
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > MAX_FILE_BYTES) {
      throw new CorruptPackError(`${path} exceeds ${MAX_FILE_BYTES} bytes`);
    }
    bytes.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
  }
  return new TextDecoder().decode(bytes.slice(0, byteCount));
}

/** Reads the static files that `npm run packs:build` writes, from below `baseUrl`. */
export function createHttpPackStore(baseUrl: string | undefined): PackStore {
  return createPackStore(async (path) => {
    if (!baseUrl?.startsWith('https://'))
      throw new Error(`baseUrl is not an HTTPS URL: ${baseUrl}`);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), FILE_TIMEOUT_MS);
    try {
      const url = `${baseUrl.replace(/\/+$/, '')}/${path}`;
      const { status, body } = await fetch(url, { credentials: 'omit', signal: controller.signal });
      if (status === 404) return null;
      if (status !== 200 || !body) throw new Error(`${path} returned status ${status}`);
      return await readLimitedText(body, path);
    } catch (error) {
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  });
}
