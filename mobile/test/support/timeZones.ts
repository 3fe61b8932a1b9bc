import moment from 'moment';

// Defined by TimeZoneEnvironment.js, which a test file selects with a @jest-environment docblock.
declare function setProcessTimeZone(timeZone: string): void;

export const TIME_ZONES = [
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
  // Its clocks change at midnight, so one day a year has no 00:00.
  'America/Santiago',
];

export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

/** Reads `YYYY-MM-DD HH:mm` in the current time zone. */
export function parseLocalTime(text: string) {
  return moment(text, 'YYYY-MM-DD HH:mm', true).toDate();
}

export function formatLocalTime(instant: Date | number) {
  return moment(instant).format('YYYY-MM-DD HH:mm');
}
