import { format } from 'date-fns/format';
import { id as indonesianLocale } from 'date-fns/locale/id';

/** Formats in Indonesian with a date-fns `pattern`. Intl would load locale data on the tap path. */
export function formatDate(date: Date | number, pattern: string): string {
  return format(date, pattern, { locale: indonesianLocale });
}
