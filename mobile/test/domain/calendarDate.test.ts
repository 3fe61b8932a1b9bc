/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import {
  addDays,
  getDaysBetween,
  getDaysInMonth,
  getLocalDate,
  getLocalTime,
  isValidMonthDay,
} from '../../src/domain/calendarDate';
import {
  formatLocalTime,
  parseLocalTime,
  setTimeZone,
  TIME_ZONES,
} from '../support/timeZones';

test.each([
  ['America/Los_Angeles', '2027-01-11 04:00'],
  ['Europe/London', '2027-01-11 12:00'],
  ['Asia/Kolkata', '2027-01-11 17:30'],
  ['Pacific/Auckland', '2027-01-12 01:00'],
  ['America/Santiago', '2027-01-11 09:00'],
])('the test environment applies %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(formatLocalTime(Date.parse('2027-01-11T12:00Z'))).toBe(expected);
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['00:01', '23:59'])(
    'getLocalDate at %s is the local date',
    time => {
      expect(getLocalDate(parseLocalTime(`2027-06-05 ${time}`))).toBe(
        '2027-06-05',
      );
    },
  );

  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-01', 60, '2027-04-30'],
    ['2027-09-01', 70, '2027-11-10'],
    ['1958-04-12', 0, '1958-04-12'],
  ])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('getDaysBetween counts whole days across a clock change', () => {
    expect(getDaysBetween('2027-04-30', '2027-03-01')).toBe(-60);
  });

  test('getLocalTime has the given hour on every day of a year', () => {
    const dates = Array.from({ length: 365 }, (_, index) =>
      addDays('2027-01-01', index),
    );

    expect(dates.map(date => formatLocalTime(getLocalTime(date, 9)))).toEqual(
      dates.map(date => `${date} 09:00`),
    );
  });
});

test.each([
  [2, 30, null, false],
  [2, 29, 2001, false],
  [2, 29, null, true],
  [2, 29, 2000, true],
  [13, 1, null, false],
  [0, 1, null, false],
  [1, 0, null, false],
])(
  'month %i, day %i, year %s has validity %s',
  (month, day, year, expected) => {
    expect(isValidMonthDay({ month, day }, year)).toBe(expected);
  },
);

test.each([
  [null, 29],
  [2027, 28],
])('February of year %s has %i days', (year, expected) => {
  expect(getDaysInMonth(2, year)).toBe(expected);
});
