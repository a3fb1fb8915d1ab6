import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

/** A stored day further ahead of today than this was recorded while the clock was wrong. */
export const MAX_DAYS_AHEAD = 30;

/** 1970-01-05. */
const FIRST_MONDAY = 4;

/** The local calendar date of `time`, as days since 1970-01-01. Consecutive dates differ by 1. */
export function getLocalDay(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

/** The start of `day`: the inverse of `getLocalDay`. */
export function getLocalDate(day: number): Date {
  return new Date(1970, 0, 1 + day);
}

/** The local day of the Monday on or before `day`. */
export function getWeekStart(day: number): number {
  return FIRST_MONDAY + Math.floor((day - FIRST_MONDAY) / daysInWeek) * daysInWeek;
}
