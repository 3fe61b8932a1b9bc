const DAY_MS = 24 * 60 * 60 * 1_000;

/** 12:00 UTC on the date when this worker started. Devices start at this time, so no test crosses midnight or a reminder's hour. */
export const START_TIME_MS = new Date().setUTCHours(12, 0, 0, 0);

/** Returns the calendar date `dayOffset` days from START_TIME_MS in UTC, the default time zone of a device. */
export function getDateFromToday(dayOffset: number): string {
  return new Date(START_TIME_MS + dayOffset * DAY_MS)
    .toISOString()
    .slice(0, 10);
}
