import { getPack } from '@/monthlyPacks/packList';
import type { WorksheetSource } from '@/types/worksheets';
import { CATEGORIES, getWorksheets } from '@/worksheets/catalog';
import { usePackLibrary } from './usePackLibrary';

/** A pack's worksheets are available after `openPack`. */
export function useWorksheetCollection(source: WorksheetSource) {
  const { records, worksheets } = usePackLibrary();
  return 'packId' in source
    ? { title: getPack(records, source.packId).theme, worksheets: worksheets[source.packId] ?? [] }
    : { title: CATEGORIES[source.category].title, worksheets: getWorksheets(source.category) };
}
