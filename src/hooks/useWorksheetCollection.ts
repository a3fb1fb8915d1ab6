import type { WorksheetSource } from '@/types/worksheets';
import { CATEGORIES, getWorksheets } from '@/worksheets/catalog';

export function useWorksheetCollection(source: WorksheetSource) {
  return { title: CATEGORIES[source.category].title, worksheets: getWorksheets(source.category) };
}
