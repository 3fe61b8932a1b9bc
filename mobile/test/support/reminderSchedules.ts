import type { ReminderInput } from '../../src/domain/reminders/reminderInput';
import { getReminderSchedule } from '../../src/domain/reminders/reminderSchedule';
import type { ScheduledNotification } from '../../src/platform/notifications';
import type { Borrowing, SpecialDate } from '../../src/types/api';
import { formatLocalTime, parseLocalTime } from './timeZones';
import { buildFriend, buildReminderInput, buildSpecialDate } from './builders';

const DATES_ONLY_FRIEND = buildFriend({ isReachOutEnabled: false });

export function getSchedule(time: string, overrides: Partial<ReminderInput>) {
  return getReminderSchedule(
    buildReminderInput(overrides),
    parseLocalTime(time),
  );
}

export function getDateSchedule(
  time: string,
  ...dates: Partial<SpecialDate>[]
) {
  return getSchedule(time, {
    friends: [DATES_ONLY_FRIEND],
    specialDates: dates.map(buildSpecialDate),
  });
}

export function getBorrowingSchedule(time: string, borrowings: Borrowing[]) {
  return getSchedule(time, { friends: [DATES_ONLY_FRIEND], borrowings });
}

export function getFirstTimes(
  schedule: ScheduledNotification[],
  count: number,
) {
  return schedule
    .slice(0, count)
    .map(({ triggerAtMs }) => formatLocalTime(triggerAtMs));
}

export function buildDueFriend(name: string, dueDateOverride: string) {
  return buildFriend({ id: name, name, dueDateOverride });
}
