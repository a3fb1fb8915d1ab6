import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { PACK_CALENDAR } from '@/data/packCalendar';
import type { MonthlyPack } from '@/types/monthlyPacks';
import { createRange } from '@/utils/array';
import { formatDate } from '@/utils/formatDate';
import { getManifestPath } from './manifest';
import type { PackRecords } from './packDocument';

/** Bounds the requests of one refresh, however old the installed release is. */
const DISCOVERY_MONTH_COUNT = 12;

/** The recent months after the bundled calendar whose manifests have not been read. */
export function getUndiscoveredIds(records: PackRecords, now: number): string[] {
  const calendarIds = Object.keys(PACK_CALENDAR);
  return createRange(0, DISCOVERY_MONTH_COUNT - 1)
    .map((monthOffset) => lightFormat(subMonths(now, monthOffset), 'yyyy-MM'))
    .filter((id) => !records[id] && calendarIds.every((calendarId) => id > calendarId));
}

export function getPack(records: PackRecords, id: string): MonthlyPack {
  const theme = PACK_CALENDAR[id]?.theme ?? 'Paket Bulanan';
  return {
    id,
    theme,
    releaseDate: `${id}-01`,
    manifestUrl: getManifestPath(id),
    downloaded: false,
    ...records[id],
  };
}

/** The released packs, newest first. A downloaded pack stays listed if the clock moves back. */
export function listPacks(
  records: PackRecords,
  unpublishedIds: readonly string[],
  now: number,
): MonthlyPack[] {
  const today = lightFormat(now, 'yyyy-MM-dd');
  const presumedIds = getUndiscoveredIds(records, now).filter((id) => !unpublishedIds.includes(id));
  return [...Object.keys({ ...PACK_CALENDAR, ...records }), ...presumedIds]
    .sort()
    .reverse()
    .map((id) => getPack(records, id))
    .filter(({ releaseDate, downloaded }) => downloaded || releaseDate <= today);
}

/** "Januari 2027" */
export function formatMonth(monthId: string): string {
  return formatDate(parseISO(monthId), 'MMMM yyyy');
}
