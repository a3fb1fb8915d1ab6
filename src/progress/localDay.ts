import { millisecondsInDay } from 'date-fns/constants';

/** The local calendar date of `time`, as days since 1970-01-01. Consecutive dates differ by 1. */
export function getLocalDay(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}
