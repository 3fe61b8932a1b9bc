import type { Friend } from '../types/api';
import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getDaysBetween,
} from './calendarDate';
import { formatDayOffset } from './dateText';
import { compareNames } from './names';
import { formatCount } from './text';

/** `paused` replaces `overdue` and `dueToday` during a break. */
export type DueStatus =
  'overdue' | 'dueToday' | 'upcoming' | 'paused' | 'datesOnly' | 'archived';

export interface DueState {
  status: DueStatus;
  lastContactDate: CalendarDate | null;
  nextDueDate: CalendarDate;
  /** Negative when overdue. */
  daysUntilDue: number;
  /** The elapsed fraction of the interval, from 0 to 1. It is 0 for `datesOnly` and `archived`. */
  progress: number;
}

export interface DueContext {
  today: CalendarDate;
  remindersPausedUntil: CalendarDate | null;
}

export interface FriendDueState {
  friend: Friend;
  dueState: DueState;
}

export interface SnoozeOption {
  label: string;
  date: CalendarDate;
}

const MAX_COUNTED_OVERDUE_DAYS = 30;

/** `lastContactDate` is the greatest `localDate` among the friend's contacts. */
export function getNextDueDate(
  friend: Pick<Friend, 'createdDate' | 'intervalDays' | 'dueDateOverride'>,
  lastContactDate: CalendarDate | null,
): CalendarDate {
  return (
    friend.dueDateOverride ??
    addDays(lastContactDate ?? friend.createdDate, friend.intervalDays)
  );
}

export function hasReachOuts(
  friend: Pick<Friend, 'isReachOutEnabled' | 'archivedAt'>,
): boolean {
  return friend.isReachOutEnabled && friend.archivedAt === null;
}

/** Reminders resume on `remindersPausedUntil` itself. */
export function isOnBreak({
  today,
  remindersPausedUntil,
}: DueContext): boolean {
  return remindersPausedUntil !== null && today < remindersPausedUntil;
}

function getDueStatus(
  friend: Friend,
  daysUntilDue: number,
  context: DueContext,
): DueStatus {
  if (friend.archivedAt !== null) {
    return 'archived';
  }
  if (!friend.isReachOutEnabled) {
    return 'datesOnly';
  }
  if (daysUntilDue > 0) {
    return 'upcoming';
  }
  if (isOnBreak(context)) {
    return 'paused';
  }
  return daysUntilDue === 0 ? 'dueToday' : 'overdue';
}

export function getDueState(
  friend: Friend,
  lastContactDate: CalendarDate | null,
  context: DueContext,
): DueState {
  const nextDueDate = getNextDueDate(friend, lastContactDate);
  const daysUntilDue = getDaysBetween(context.today, nextDueDate);
  const progress = 1 - daysUntilDue / friend.intervalDays;
  return {
    status: getDueStatus(friend, daysUntilDue, context),
    lastContactDate,
    nextDueDate,
    daysUntilDue,
    progress: hasReachOuts(friend) ? Math.min(Math.max(progress, 0), 1) : 0,
  };
}

export function isDue({ status }: DueState): boolean {
  return status === 'overdue' || status === 'dueToday';
}

/** Most overdue first, then by name. */
export function compareByDueDate(
  left: FriendDueState,
  right: FriendDueState,
): number {
  return (
    left.dueState.daysUntilDue - right.dueState.daysUntilDue ||
    compareNames(left.friend.name, right.friend.name)
  );
}

export function formatDueStatus({ status, daysUntilDue }: DueState): string {
  switch (status) {
    case 'archived':
      return 'Archived';
    case 'datesOnly':
      return 'Dates only';
    case 'paused':
      return 'Whenever you’re ready';
    case 'overdue':
      return -daysUntilDue > MAX_COUNTED_OVERDUE_DAYS
        ? 'It’s been a while'
        : `${formatCount(-daysUntilDue, 'day')} overdue`;
    case 'dueToday':
    case 'upcoming':
      return `Due ${formatDayOffset(daysUntilDue)}`;
  }
}

/** Each `date` is a value for `dueDateOverride`. */
export function getSnoozeOptions(today: CalendarDate): SnoozeOption[] {
  return [
    { label: 'Tomorrow', date: addDays(today, 1) },
    { label: 'In 3 days', date: addDays(today, 3) },
    { label: 'In a week', date: addDays(today, DAYS_PER_WEEK) },
  ];
}
