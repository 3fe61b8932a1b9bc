/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import {
  formatDateTile,
  formatDay,
  formatDayOffset,
  formatLongDate,
  formatMonthDay,
  formatShortDate,
  formatTimeAgo,
} from '../../src/domain/dateText';
import { parseLocalTime, setTimeZone, TIME_ZONES } from '../support/timeZones';

const TODAY = '2027-01-11';

describe.each([...TIME_ZONES, 'America/Bogota'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('a date of the current year has no year', () => {
    expect(formatShortDate('2027-12-18', TODAY)).toBe('18 Dec');
  });

  test('a nearby date of another year has no year', () => {
    expect(formatShortDate('2026-12-18', '2027-01-11')).toBe('18 Dec');
  });

  test('a distant date of another year has its year', () => {
    expect(formatLongDate('1990-08-01', TODAY)).toBe('1 August 1990');
  });

  test('formatDateTile returns the month and the day', () => {
    expect(formatDateTile('2027-01-01')).toEqual({ month: 'JAN', day: '1' });
  });

  test.each([
    ['2027-01-11 15:05', 'Just now'],
    ['2027-01-11 14:59', '1 minute ago'],
    ['2027-01-11 12:30', '2 hours ago'],
    ['2027-01-10 23:00', 'Yesterday'],
    ['2027-01-08 09:00', 'Friday'],
    ['2027-01-04 09:00', '4 Jan'],
  ])('formatTimeAgo writes %s as %s', (time, expected) => {
    const now = parseLocalTime('2027-01-11 15:00');

    expect(formatTimeAgo(parseLocalTime(time).toISOString(), now)).toBe(
      expected,
    );
  });
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-31', '31 Jan'],
])('formatDay writes %s as %s', (date, expected) => {
  expect(formatDay(date, TODAY)).toBe(expected);
});

test.each([
  [0, 'today'],
  [3, 'in 3 days'],
  [20, 'in 20 days'],
  [42, 'in 6 weeks'],
  [77, 'in 11 weeks'],
  [180, 'in 6 months'],
  [-5, '5 days ago'],
])('formatDayOffset writes %i as %s', (dayOffset, expected) => {
  expect(formatDayOffset(dayOffset)).toBe(expected);
});

test.each([
  [null, '14 March'],
  [1990, '14 March 1990'],
])('formatMonthDay with year %s is %s', (year, expected) => {
  expect(formatMonthDay({ month: 3, day: 14 }, year)).toBe(expected);
});
