import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createPackStore } from '@/monthlyPacks/createPackStore';
import { parsePack } from '@/monthlyPacks/parsePack';
import { buildPackFiles } from '../../dev/packs';
import { PACK_SOURCES } from '../../dev/packs/packSources';

const OUTPUT_DIRECTORY = 'dist/packs';

async function buildPacks(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const monthId of Object.keys(PACK_SOURCES)) {
    const files = buildPackFiles(monthId);
    // The app's own validation, so that no pack is published that a phone would reject.
    const download = await createPackStore(
      async (filePath) => files.get(filePath) ?? null,
    ).download(monthId);
    const pageCount = parsePack(download).length;
    await mkdir(path.join(OUTPUT_DIRECTORY, monthId), { recursive: true });
    for (const [filePath, text] of files)
      await writeFile(path.join(OUTPUT_DIRECTORY, filePath), text);
    const kilobytes = Math.round(download.fileTexts.join('').length / 1000);
    console.log(`${OUTPUT_DIRECTORY}/${monthId}: ${pageCount} pages, ${kilobytes} KB`);
  }
}

void buildPacks();
