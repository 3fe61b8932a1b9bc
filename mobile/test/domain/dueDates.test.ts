/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { getLocalDate } from '../../src/domain/calendarDate';
import {
  compareByDueDate,
  formatDueStatus,
  getDueState,
  getNextDueDate,
  getSnoozeOptions,
  isDue,
} from '../../src/domain/dueDates';
import { buildFriend } from '../support/builders';
import { parseLocalTime, setTimeZone, TIME_ZONES } from '../support/timeZones';

const CONTEXT = { today: '2027-01-11', remindersPausedUntil: null };

function getStateDueOn(
  dueDateOverride: string,
  remindersPausedUntil: string | null = null,
) {
  return getDueState(buildFriend({ dueDateOverride }), null, {
    ...CONTEXT,
    remindersPausedUntil,
  });
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('a contact logged at 20:00 makes the friend due 14 days after the local date', () => {
    const today = getLocalDate(parseLocalTime('2027-09-05 20:00'));

    expect(getNextDueDate(buildFriend({ intervalDays: 14 }), today)).toBe(
      '2027-09-19',
    );
  });

  test('without a contact, the interval starts on the creation date', () => {
    expect(
      getNextDueDate(buildFriend({ createdDate: '2027-06-10' }), null),
    ).toBe('2027-07-10');
  });

  test.each([
    ['2026-12-11', 'It’s been a while'],
    ['2026-12-12', '30 days overdue'],
    ['2027-01-10', '1 day overdue'],
    ['2027-01-11', 'Due today'],
    ['2027-01-12', 'Due tomorrow'],
    ['2027-02-22', 'Due in 6 weeks'],
  ])('the status of a friend due on %s is %s', (dueDate, expected) => {
    expect(formatDueStatus(getStateDueOn(dueDate))).toBe(expected);
  });
});

test('dueDateOverride replaces the computed date', () => {
  expect(
    getNextDueDate(
      buildFriend({ dueDateOverride: '2027-01-14' }),
      '2027-01-10',
    ),
  ).toBe('2027-01-14');
});

test.each([
  ['2027-01-10', true],
  ['2027-01-11', true],
  ['2027-01-12', false],
])('isDue for %s is %s', (dueDate, expected) => {
  expect(isDue(getStateDueOn(dueDate))).toBe(expected);
});

test.each([
  ['2026-12-01', 1],
  ['2027-01-26', 0.5],
  ['2027-06-01', 0],
])('progress towards %s is %d', (dueDate, expected) => {
  expect(getStateDueOn(dueDate).progress).toBe(expected);
});

test('an overdue friend is paused during a break', () => {
  expect(getStateDueOn('2027-01-01', '2027-01-12').status).toBe('paused');
});

test('a break is over on remindersPausedUntil', () => {
  expect(getStateDueOn('2027-01-01', '2027-01-11').status).toBe('overdue');
});

test.each([
  ['datesOnly', { isReachOutEnabled: false }],
  ['archived', { archivedAt: '2027-01-02T00:00:00.000Z' }],
])('the status %s has no progress', (status, overrides) => {
  expect(
    getDueState(buildFriend(overrides), '2026-01-01', CONTEXT),
  ).toMatchObject({ status, progress: 0 });
});

test('compareByDueDate sorts the most overdue first, then by name', () => {
  const states = [
    buildFriend({ name: 'Tomás', dueDateOverride: '2027-01-08' }),
    buildFriend({ name: 'Amira', dueDateOverride: '2027-01-08' }),
    buildFriend({ name: 'Maya', dueDateOverride: '2027-01-01' }),
  ].map(friend => ({ friend, dueState: getDueState(friend, null, CONTEXT) }));

  expect(
    states.sort(compareByDueDate).map(({ friend }) => friend.name),
  ).toEqual(['Maya', 'Amira', 'Tomás']);
});

test('snooze offers tomorrow, 3 days and a week', () => {
  expect(getSnoozeOptions('2027-01-30').map(({ date }) => date)).toEqual([
    '2027-01-31',
    '2027-02-02',
    '2027-02-06',
  ]);
});
