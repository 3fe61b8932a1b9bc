import type { Connect, Friend } from '../types/api';
import {
  type CalendarDate,
  getLaterDate,
  getLocalDate,
  getLocalTime,
} from './calendarDate';
import { formatLongDate, formatShortDate } from './dateText';
import { type DueContext, getNextDueDate, hasReachOuts } from './dueDates';
import { getFirstName } from './names';

const BACKDATED_HOUR = 12;

export const CONTACT_TYPE_LABELS: Record<Connect['type'], string> = {
  call: 'Call',
  message: 'Message',
  meet: 'Met up',
  other: 'Catch-up',
};

/** The label of mood `n` is at index `n - 1`. */
export const MOOD_LABELS = ['Hard', 'Low', 'Okay', 'Good', 'Great'] as const;

/** A backdated contact has no known time, so its `at` is local noon. */
export function getContactTime(
  localDate: CalendarDate,
  now: Date,
): Pick<Connect, 'at' | 'localDate'> {
  const time =
    localDate === getLocalDate(now)
      ? now
      : getLocalTime(localDate, BACKDATED_HOUR);
  return { at: time.toISOString(), localDate };
}

/** A contact dated before the latest one changes no due date, so it leaves a snooze in effect. */
export function shouldEndSnooze(
  contactDate: CalendarDate,
  lastContactDate: CalendarDate | undefined,
): boolean {
  return lastContactDate === undefined || contactDate >= lastContactDate;
}

/** Returns null for a friend who has no reach-out reminders. */
export function formatNextReminder(
  friend: Friend,
  lastContactDate: CalendarDate,
  { today, remindersPausedUntil }: DueContext,
): string | null {
  if (!hasReachOuts(friend)) {
    return null;
  }
  const reminderDate = getLaterDate(
    getNextDueDate(friend, lastContactDate),
    remindersPausedUntil ?? today,
  );
  return reminderDate > today
    ? `Next reminder on ${formatLongDate(reminderDate, today)}`
    : `${getFirstName(friend.name)} will still be due`;
}

/** "Last time · call, 18 Dec". */
export function formatLastContact(
  { type, localDate }: Pick<Connect, 'type' | 'localDate'>,
  today: CalendarDate,
): string {
  return `Last time · ${CONTACT_TYPE_LABELS[type].toLowerCase()}, ${formatShortDate(localDate, today)}`;
}
