import type { Friend, LeadDays, SpecialDate } from '../types/api';
import {
  addDays,
  type CalendarDate,
  getDateParts,
  getDaysInMonth,
  joinDateParts,
  type MonthDay,
} from './calendarDate';
import { compareStrings, groupBy } from './collections';
import { formatMonth } from './dateText';
import { compareNames } from './names';

/** A specialDate record, or the birthday that a linked friend shares. */
export interface VisibleDate extends Pick<
  SpecialDate,
  'id' | 'kind' | 'label' | 'month' | 'day' | 'year' | 'leadDays'
> {
  friend: Friend;
  /** A shared birthday has no record: it is read-only, and `friend.linkedBirthdayLeadDays` holds its lead time. */
  isShared: boolean;
}

export interface Occurrence {
  visibleDate: VisibleDate;
  date: CalendarDate;
  /** The age or number of years. Null without a year, and on the original date. */
  yearCount: number | null;
}

export interface MonthSection {
  title: string;
  data: Occurrence[];
}

export const LEAD_DAYS_OPTIONS: readonly LeadDays[] = [0, 1, 3, 7, 14];
export const DEFAULT_LEAD_DAYS: LeadDays = 3;
export const UPCOMING_DAY_COUNT = 14;

export function isUnlabelledBirthday({ kind, label }: VisibleDate): boolean {
  return kind === 'birthday' && label === '';
}

/** `specialDates` are this friend's records. A shared birthday replaces the birthday among them. */
export function getFriendDates(
  friend: Friend,
  specialDates: readonly SpecialDate[],
): VisibleDate[] {
  const ownDates = specialDates.map(
    ({ id, kind, label, month, day, year, leadDays }) => ({
      id,
      kind,
      label,
      month,
      day,
      year,
      leadDays,
      friend,
      isShared: false,
    }),
  );
  if (friend.linkedBirthday === null) {
    return ownDates;
  }
  const ownBirthday = findBirthday(ownDates);
  const sharedBirthday: VisibleDate = {
    id: `shared-${friend.id}`,
    kind: 'birthday',
    label: '',
    ...getDateParts(friend.linkedBirthday),
    leadDays:
      friend.linkedBirthdayLeadDays ??
      ownBirthday?.leadDays ??
      DEFAULT_LEAD_DAYS,
    friend,
    isShared: true,
  };
  const otherDates = ownDates.filter(
    date => date !== ownBirthday && !isUnlabelledBirthday(date),
  );
  return [sharedBirthday, ...otherDates];
}

/**
 * The friend's own birthday among the dates of one friend. A labelled birthday can be
 * someone else's, such as a child's, so a shared or unlabelled one comes first.
 */
export function findBirthday(
  dates: readonly VisibleDate[],
): VisibleDate | undefined {
  // The id decides between duplicates, so that every device picks the same one.
  const birthdays = dates
    .filter(date => date.kind === 'birthday')
    .sort((left, right) => compareStrings(left.id, right.id));
  return birthdays.find(isUnlabelledBirthday) ?? birthdays[0];
}

/** The dates of all friends who are not archived. */
export function getVisibleDates(
  friends: readonly Friend[],
  specialDates: readonly SpecialDate[],
): VisibleDate[] {
  const datesByFriendId = groupBy(specialDates, date => date.friendId);
  const dates: VisibleDate[] = [];
  for (const friend of friends) {
    if (friend.archivedAt === null) {
      dates.push(
        ...getFriendDates(friend, datesByFriendId.get(friend.id) ?? []),
      );
    }
  }
  return dates;
}

/** 29 February falls on 28 February in a common year. */
function getDateInYear({ month, day }: MonthDay, year: number): CalendarDate {
  const isLeapDay = month === 2 && day === 29;
  return joinDateParts({
    year,
    month,
    day: isLeapDay ? getDaysInMonth(month, year) : day,
  });
}

export function getOccurrenceInYear(
  visibleDate: VisibleDate,
  year: number,
): Occurrence {
  const firstYear = visibleDate.year ?? year;
  return {
    visibleDate,
    date: getDateInYear(visibleDate, year),
    yearCount: year > firstYear ? year - firstYear : null,
  };
}

/** Today counts as next. A date with a future year, such as a wedding, first occurs in that year. */
export function getNextOccurrence(
  visibleDate: VisibleDate,
  today: CalendarDate,
): Occurrence {
  const year = Math.max(getDateParts(today).year, visibleDate.year ?? 0);
  const occurrence = getOccurrenceInYear(visibleDate, year);
  return occurrence.date >= today
    ? occurrence
    : getOccurrenceInYear(visibleDate, year + 1);
}

function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    compareStrings(left.date, right.date) ||
    compareNames(left.visibleDate.friend.name, right.visibleDate.friend.name)
  );
}

/** Nearest first. */
export function getNextOccurrences(
  dates: readonly VisibleDate[],
  today: CalendarDate,
): Occurrence[] {
  return dates
    .map(date => getNextOccurrence(date, today))
    .sort(compareOccurrences);
}

/** From today to 14 days ahead, nearest first. */
export function getUpcomingOccurrences(
  dates: readonly VisibleDate[],
  today: CalendarDate,
): Occurrence[] {
  const lastDate = addDays(today, UPCOMING_DAY_COUNT);
  return dates
    .map(date => getNextOccurrence(date, today))
    .filter(occurrence => occurrence.date <= lastDate)
    .sort(compareOccurrences);
}

/** Returns SectionList sections, in the order of `occurrences`. */
export function groupOccurrencesByMonth(
  occurrences: readonly Occurrence[],
  today: CalendarDate,
): MonthSection[] {
  const groups = groupBy(occurrences, ({ date }) => `${date.slice(0, 8)}01`);
  return Array.from(groups, ([firstDate, data]) => ({
    title: formatMonth(firstDate, today),
    data,
  }));
}
