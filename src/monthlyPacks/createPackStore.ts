import type { PackStore } from '@/types/monthlyPacks';
import { CorruptPackError, createManifestSchema, getManifestPath, parsePackJson } from './manifest';

/** `readFile` resolves to the text at a path below the host's base URL, or to `null` if there is none. */
export function createPackStore(readFile: (path: string) => Promise<string | null>): PackStore {
  async function getManifest(monthId: string) {
    const path = getManifestPath(monthId);
    const text = await readFile(path);
    return text === null ? null : parsePackJson(createManifestSchema(monthId), text, path);
  }

  return {
    getManifest,
    async download(monthId, onProgress) {
      const manifest = await getManifest(monthId);
      if (!manifest) throw new Error(`No pack is published for monthId ${monthId}`);
      const fileTexts: string[] = [];
      for (const { name } of manifest.files) {
        const text = await readFile(`${monthId}/${name}`);
        if (text === null) throw new CorruptPackError(`Missing file: ${monthId}/${name}`);
        fileTexts.push(text);
        onProgress?.(fileTexts.length / manifest.files.length);
      }
      return { manifest, fileTexts };
    },
  };
}
