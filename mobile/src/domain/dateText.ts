import moment from 'moment';

import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getDateParts,
  getDaysBetween,
  getLocalDate,
  type MonthDay,
  toMoment,
} from './calendarDate';
import { formatCount } from './text';

/** January is at index 0. */
export const MONTH_NAMES: readonly string[] = moment.months();

const MAX_DAYS_WITHOUT_YEAR = 120;
const MAX_SPAN_IN_DAYS = 30;
const MAX_SPAN_IN_WEEKS = 90;
const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;

const DAY_NAME_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function isInCurrentYear(date: CalendarDate, today: CalendarDate): boolean {
  return getDateParts(date).year === getDateParts(today).year;
}

function formatDate(
  date: CalendarDate,
  today: CalendarDate,
  format: string,
): string {
  const isYearImplied =
    isInCurrentYear(date, today) ||
    Math.abs(getDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
  return toMoment(date).format(isYearImplied ? format : `${format} YYYY`);
}

/** "18 Dec", or "18 Dec 2025" for a distant date in another year. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return formatDate(date, today, 'D MMM');
}

/** "25 January", or "25 January 2028" for a distant date in another year. */
export function formatLongDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return formatDate(date, today, 'D MMMM');
}

/** "March", or "March 2028" in another year. */
export function formatMonth(date: CalendarDate, today: CalendarDate): string {
  return toMoment(date).format(
    isInCurrentYear(date, today) ? 'MMMM' : 'MMMM YYYY',
  );
}

/** "14 March", or "14 March 1990" when `year` is given. */
export function formatMonthDay(
  { month, day }: MonthDay,
  year: number | null,
): string {
  const text = `${day} ${MONTH_NAMES[month - 1]}`;
  return year === null ? text : `${text} ${year}`;
}

/** The two lines of a calendar tile: "JAN" and "14". */
export function formatDateTile(date: CalendarDate): {
  month: string;
  day: string;
} {
  const value = toMoment(date);
  return { month: value.format('MMM').toUpperCase(), day: value.format('D') };
}

/** "Today", "Yesterday", "Tomorrow", otherwise the short date. */
export function formatDay(date: CalendarDate, today: CalendarDate): string {
  return (
    DAY_NAME_BY_OFFSET.get(getDaysBetween(today, date)) ??
    formatShortDate(date, today)
  );
}

/** Like `formatDay`, for a list that already shows the year in a heading. */
export function formatDayWithoutYear(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return (
    DAY_NAME_BY_OFFSET.get(getDaysBetween(today, date)) ??
    toMoment(date).format('D MMM')
  );
}

function formatDaySpan(dayCount: number): string {
  if (dayCount <= MAX_SPAN_IN_DAYS) {
    return formatCount(dayCount, 'day');
  }
  if (dayCount <= MAX_SPAN_IN_WEEKS) {
    return formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week');
  }
  return formatCount(Math.round(dayCount / AVERAGE_DAYS_PER_MONTH), 'month');
}

/** "today", "tomorrow", "in 3 days", "in 6 weeks", "yesterday", "4 months ago". */
export function formatDayOffset(dayOffset: number): string {
  const dayName = DAY_NAME_BY_OFFSET.get(dayOffset);
  if (dayName) {
    return dayName.toLowerCase();
  }
  const span = formatDaySpan(Math.abs(dayOffset));
  return dayOffset > 0 ? `in ${span}` : `${span} ago`;
}

/** "Just now", "5 minutes ago", "2 hours ago", "Yesterday", "Friday", then the short date. */
export function formatTimeAgo(dateTime: string, now: Date): string {
  const instant = new Date(dateTime);
  const minuteCount = moment(now).diff(instant, 'minutes');
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60) {
    return `${formatCount(minuteCount, 'minute')} ago`;
  }
  const date = getLocalDate(instant);
  const today = getLocalDate(now);
  const dayCount = getDaysBetween(date, today);
  if (dayCount === 0) {
    return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  }
  return dayCount > 1 && dayCount < DAYS_PER_WEEK
    ? toMoment(date).format('dddd')
    : formatDay(date, today);
}
