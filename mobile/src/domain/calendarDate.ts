import memoize from 'es-toolkit/compat/memoize';
import moment from 'moment';

import { LIMITS } from '../types/api';

/** `YYYY-MM-DD`, without a time zone. Two values compare chronologically with `<` and `>`. */
export type CalendarDate = string;

/** `month` is 1-based. */
export interface MonthDay {
  month: number;
  day: number;
}

export interface DateParts extends MonthDay {
  year: number;
}

export const DAYS_PER_WEEK = 7;
export const MS_PER_DAY = 86_400_000;
export const MIN_CALENDAR_DATE: CalendarDate = `${LIMITS.minYear}-01-01`;
export const MAX_CALENDAR_DATE: CalendarDate = `${LIMITS.maxYear}-12-31`;
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const LEAP_YEAR = 2000;

function padNumber(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

export function joinDateParts({ year, month, day }: DateParts): CalendarDate {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

export function getDateParts(date: CalendarDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/**
 * A moment in UTC mode, where every day has 24 hours, so no result depends on the device's zone.
 * `Date.parse` reads a date-only string as UTC, several times faster than moment's parser.
 */
export function toMoment(date: CalendarDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

/** The date of `instant` in the device's time zone. Given the current time, this is "today". */
export function getLocalDate(instant: Date): CalendarDate {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** The instant at which the device's clock shows `hour`:00 on `date`. */
export function getLocalTime(date: CalendarDate, hour: number): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, hour);
}

/** Memoized: every change recomputes the due date of every friend, from nearly the same arguments. */
export const addDays: (date: CalendarDate, dayCount: number) => CalendarDate =
  memoize(
    (date: CalendarDate, dayCount: number) =>
      toMoment(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT),
    (date, dayCount) => `${date}+${dayCount}`,
  );

/** Negative when `toDate` is earlier than `fromDate`. */
export function getDaysBetween(
  fromDate: CalendarDate,
  toDate: CalendarDate,
): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

export function getLaterDate(
  left: CalendarDate,
  right: CalendarDate,
): CalendarDate {
  return left > right ? left : right;
}

/** Without a year, February has 29 days. */
export function getDaysInMonth(month: number, year: number | null): number {
  return moment.utc([year ?? LEAP_YEAR, month - 1]).daysInMonth();
}

export function isSupportedYear(year: number): boolean {
  return (
    Number.isInteger(year) && year >= LIMITS.minYear && year <= LIMITS.maxYear
  );
}

/** Without a year, 29 February is valid. */
export function isValidMonthDay(
  { month, day }: MonthDay,
  year: number | null,
): boolean {
  return day >= 1 && moment.utc([year ?? LEAP_YEAR, month - 1, day]).isValid();
}
