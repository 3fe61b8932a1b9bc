const DAY_MS = 24 * 60 * 60 * 1_000;

/** Returns the calendar date `dayOffset` days from today in UTC, the default time zone of a device. */
export function getDateFromToday(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}
