import { createPackStore } from '@/monthlyPacks/createPackStore';
import { parsePack } from '@/monthlyPacks/parsePack';
import { getAllWorksheets } from '@/worksheets/catalog';
import { createPrintDocument } from '@/worksheets/printDocument';
import { readPackFile } from '../../dev/packs';
import { PACK_SOURCES } from '../../dev/packs/packSources';
import { printHtml } from './pdf';

export const WORKSHEET_LOADERS = {
  bundled: async () => getAllWorksheets(),
  async pack() {
    const packStore = createPackStore(async (path) => readPackFile(path));
    const downloads = await Promise.all(
      Object.keys(PACK_SOURCES).map((monthId) => packStore.download(monthId)),
    );
    return downloads.flatMap(parsePack);
  },
};

/** Prints `worksheets` as one document. */
export function printWorksheets(
  context,
  worksheets,
  { childName = 'Sari', isLeftHanded = false, pixelsPerMm = 2 } = {},
) {
  const pages = worksheets.map(({ createPage }) => createPage());
  return printHtml(
    context,
    createPrintDocument('Semua', pages, { childName, isLeftHanded }).html,
    pixelsPerMm,
  );
}
