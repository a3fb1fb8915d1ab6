import type { Finding } from '@/progress/findings';
import type { Worksheet } from '@/types/worksheets';
import { getWorksheets } from './catalog';

/** The sheet of each letter or digit in a finding. */
export function getFindingWorksheets({ kind, values }: Finding): Worksheet[] {
  const [category, idPrefix] =
    kind === 'letters' ? (['letters', 'letters-lower'] as const) : (['digits', 'digits'] as const);
  const worksheetIds = [...values.join('')].map((character) => `${idPrefix}-${character}`);
  return getWorksheets(category).filter(({ id }) => worksheetIds.includes(id));
}
