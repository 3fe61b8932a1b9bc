import type { ScheduledNotification } from '../../platform/notifications';
import { compareStrings } from '../collections';
import { getBorrowingReminders } from './borrowingReminders';
import { getDateReminders } from './dateReminders';
import { getReachOutReminders } from './reachOutReminders';
import type { ReminderInput } from './reminderInput';
import { MAX_PENDING_COUNT } from './triggers';

const OPEN_APP_BODY = 'Open Fondly to keep your reminders coming.';

/** Keeps the first `maxCount` reminders. If any is dropped, the last one asks to open the app. */
export function limitReminders(
  reminders: readonly ScheduledNotification[],
  maxCount: number,
): ScheduledNotification[] {
  const isTruncated = reminders.length > maxCount;
  return reminders
    .slice(0, maxCount)
    .map((reminder, index) =>
      isTruncated && index === maxCount - 1
        ? { ...reminder, body: OPEN_APP_BODY }
        : reminder,
    );
}

/**
 * The reminders after `now`, nearest first. Follow-ups and special dates recur without
 * end, so a schedule with either is always full and ends by asking to open the app.
 */
export function getReminderSchedule(
  input: ReminderInput,
  now: Date,
): ScheduledNotification[] {
  const { toggles } = input;
  const reminders = [
    ...(toggles.reachOuts ? getReachOutReminders(input, now) : []),
    ...(toggles.dates ? getDateReminders(input, now) : []),
    ...(toggles.borrowings ? getBorrowingReminders(input, now) : []),
  ].sort(
    (left, right) =>
      left.triggerAtMs - right.triggerAtMs || compareStrings(left.id, right.id),
  );
  return limitReminders(reminders, MAX_PENDING_COUNT);
}
