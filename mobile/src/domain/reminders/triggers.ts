import {
  addDays,
  type CalendarDate,
  getLocalDate,
  getLocalTime,
} from '../calendarDate';

/** Notifee documents a limit of 50 on Android. iOS keeps 64. */
export const MAX_PENDING_COUNT = 50;

/** Each kind supplies its nearest reminders. One above the limit shows that the schedule continues. */
export const CANDIDATE_COUNT = MAX_PENDING_COUNT + 1;

export function getTriggerAtMs(date: CalendarDate, hour: number): number {
  return getLocalTime(date, hour).getTime();
}

/** Today while the local `hour` is still ahead, otherwise tomorrow. */
export function getFirstTriggerDate(now: Date, hour: number): CalendarDate {
  const today = getLocalDate(now);
  return getTriggerAtMs(today, hour) > now.getTime()
    ? today
    : addDays(today, 1);
}
