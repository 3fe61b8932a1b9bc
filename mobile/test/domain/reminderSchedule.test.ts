/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { addDays } from '../../src/domain/calendarDate';
import { DEFAULT_NOTIFICATION_TOGGLES } from '../../src/domain/notificationToggles';
import type { ReminderInput } from '../../src/domain/reminders/reminderInput';
import { getReminderSchedule } from '../../src/domain/reminders/reminderSchedule';
import type { ScheduledNotification } from '../../src/platform/notifications';
import type { Borrowing, SpecialDate } from '../../src/types/api';
import {
  formatLocalTime,
  parseLocalTime,
  setTimeZone,
  TIME_ZONES,
} from '../support/timeZones';
import {
  buildBorrowing,
  buildFriend,
  buildItemBorrowing,
  buildReminderInput,
  buildSpecialDate,
} from './builders';

const DATES_ONLY_FRIEND = buildFriend({ isReachOutEnabled: false });

function getSchedule(time: string, overrides: Partial<ReminderInput>) {
  return getReminderSchedule(
    buildReminderInput(overrides),
    parseLocalTime(time),
  );
}

function getDateSchedule(time: string, ...dates: Partial<SpecialDate>[]) {
  return getSchedule(time, {
    friends: [DATES_ONLY_FRIEND],
    specialDates: dates.map(buildSpecialDate),
  });
}

function getBorrowingSchedule(time: string, borrowings: Borrowing[]) {
  return getSchedule(time, { friends: [DATES_ONLY_FRIEND], borrowings });
}

function getFirstTimes(schedule: ScheduledNotification[], count: number) {
  return schedule
    .slice(0, count)
    .map(({ triggerAtMs }) => formatLocalTime(triggerAtMs));
}

function buildDueFriend(name: string, dueDateOverride: string) {
  return buildFriend({ id: name, name, dueDateOverride });
}

/** One borrowing is due on each day from 1 February 2027, listed latest first. */
function buildDailyBorrowings(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildBorrowing({
      id: `borrowing-${index}`,
      dueDate: addDays('2027-02-01', index),
    }),
  ).reverse();
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('a reach-out is at 10:00 on the due date, also after a clock change', () => {
    const schedule = getSchedule('2027-10-25 12:00', {
      friends: [buildFriend({ intervalDays: 14 })],
      lastContactDateByFriendId: { 'friend-1': '2027-10-25' },
    });

    expect(getFirstTimes(schedule, 1)).toEqual(['2027-11-08 10:00']);
  });

  test.each([
    ['09:59', '2027-05-03 10:00'],
    ['10:00', '2027-05-08 10:00'],
  ])('at %s on the due date, the next reach-out is at %s', (time, expected) => {
    const schedule = getSchedule(`2027-05-03 ${time}`, {
      friends: [buildDueFriend('Maya', '2027-05-03')],
    });

    expect(getFirstTimes(schedule, 1)).toEqual([expected]);
  });

  test('overdue friends share one follow-up a week', () => {
    const schedule = getSchedule('2027-05-04 12:00', {
      friends: [
        buildDueFriend('Maya', '2027-05-01'),
        buildDueFriend('Sam', '2027-05-03'),
      ],
    });

    expect(getFirstTimes(schedule, 3)).toEqual([
      '2027-05-08 10:00',
      '2027-05-15 10:00',
      '2027-05-22 10:00',
    ]);
  });

  test('the first follow-up does not come the day after the reach-out', () => {
    const schedule = getSchedule('2027-05-01 12:00', {
      friends: [buildDueFriend('Maya', '2027-05-07')],
    });

    expect(getFirstTimes(schedule, 2)).toEqual([
      '2027-05-07 10:00',
      '2027-05-15 10:00',
    ]);
  });

  test('a break postpones reach-outs and follow-ups to its end', () => {
    const schedule = getSchedule('2027-05-04 12:00', {
      friends: [
        buildDueFriend('Maya', '2027-04-01'),
        buildDueFriend('Sam', '2027-05-10'),
      ],
      remindersPausedUntil: '2027-06-01',
    });

    expect(getFirstTimes(schedule, 2)).toEqual([
      '2027-06-01 10:00',
      '2027-06-05 10:00',
    ]);
  });

  test('a date is reminded at 09:00, at its lead time and on the day, every year', () => {
    const schedule = getDateSchedule('2027-01-11 12:00', {
      month: 6,
      day: 20,
      leadDays: 3,
    });

    expect(getFirstTimes(schedule, 3)).toEqual([
      '2027-06-17 09:00',
      '2027-06-20 09:00',
      '2028-06-17 09:00',
    ]);
  });

  test('29 February is reminded relative to 28 February in a common year', () => {
    const schedule = getDateSchedule('2027-02-20 12:00', {
      month: 2,
      day: 29,
      leadDays: 3,
    });

    expect(getFirstTimes(schedule, 4)).toEqual([
      '2027-02-25 09:00',
      '2027-02-28 09:00',
      '2028-02-26 09:00',
      '2028-02-29 09:00',
    ]);
  });

  test('a lead time that has passed leaves the reminder on the day', () => {
    const schedule = getDateSchedule('2027-06-18 12:00', {
      month: 6,
      day: 20,
      leadDays: 7,
    });

    expect(getFirstTimes(schedule, 1)).toEqual(['2027-06-20 09:00']);
  });

  test('a lead time of 0 gives one reminder a year', () => {
    const schedule = getDateSchedule('2027-06-18 12:00', {
      month: 6,
      day: 20,
      leadDays: 0,
    });

    expect(getFirstTimes(schedule, 2)).toEqual([
      '2027-06-20 09:00',
      '2028-06-20 09:00',
    ]);
  });

  test('an open borrowing is reminded at 10:00 on its due date only', () => {
    const schedule = getBorrowingSchedule('2027-01-11 12:00', [
      buildBorrowing({ dueDate: '2027-01-31' }),
    ]);

    expect(getFirstTimes(schedule, 2)).toEqual(['2027-01-31 10:00']);
  });
});

describe('content', () => {
  const time = '2027-05-01 12:00';

  test('a reach-out for one friend opens that friend', () => {
    expect(
      getSchedule(time, { friends: [buildDueFriend('Maya', '2027-05-03')] })[0],
    ).toMatchObject({
      title: 'Time to reach out to Maya',
      target: { screen: 'Friend', friendId: 'Maya' },
    });
  });

  test('friends due on one day share a reach-out that opens Home', () => {
    const friends = [
      buildDueFriend('Sam', '2027-05-03'),
      buildDueFriend('Maya', '2027-05-03'),
    ];

    expect(getSchedule(time, { friends })[0]).toMatchObject({
      title: 'Time to reach out to Maya and Sam',
      target: { screen: 'Home' },
    });
  });

  test('a reach-out on a follow-up day includes the follow-up', () => {
    const friends = [
      buildDueFriend('Maya', '2027-04-01'),
      buildDueFriend('Sam', '2027-05-08'),
    ];

    expect(getSchedule(time, { friends })[0]).toMatchObject({
      title: 'Time to reach out to Sam',
      body: expect.stringContaining('Maya'),
    });
  });

  test.each([
    [1995, 'Jun turns 32'],
    [null, 'Jun’s birthday'],
  ])('a birthday with year %s has the title %s', (year, title) => {
    expect(getDateSchedule(time, { year })[0]).toMatchObject({
      title,
      body: 'Birthday · in 3 days, 20 June',
    });
  });

  test('a borrowing reminder has no note', () => {
    const borrowing = buildItemBorrowing({
      dueDate: '2027-05-03',
      note: 'Private',
    });

    expect(getBorrowingSchedule(time, [borrowing])).toMatchObject([
      {
        title: '“Catan” is due back today',
        body: 'Lent to Jun',
        target: { screen: 'BorrowingEdit', borrowingId: borrowing.id },
      },
    ]);
  });
});

describe('exclusions', () => {
  const time = '2027-01-11 12:00';
  const records = {
    friends: [buildFriend()],
    specialDates: [buildSpecialDate()],
    borrowings: [buildBorrowing({ dueDate: '2027-01-31' })],
  };

  function getCategories(overrides: Partial<ReminderInput>) {
    const categories = getSchedule(time, { ...records, ...overrides }).map(
      ({ category }) => category,
    );
    return [...new Set(categories)].sort();
  }

  test.each([
    ['reachOuts', ['borrowings', 'dates']],
    ['dates', ['borrowings', 'reachOuts']],
    ['borrowings', ['dates', 'reachOuts']],
  ])('the %s toggle leaves %j', (category, expected) => {
    expect(
      getCategories({
        toggles: { ...DEFAULT_NOTIFICATION_TOGGLES, [category]: false },
      }),
    ).toEqual(expected);
  });

  test('date and borrowing reminders continue during a break', () => {
    expect(getCategories({ remindersPausedUntil: '2100-01-01' })).toEqual([
      'borrowings',
      'dates',
    ]);
  });

  test('an archived friend has no reminders', () => {
    expect(
      getCategories({
        friends: [buildFriend({ archivedAt: '2027-01-02T00:00:00.000Z' })],
      }),
    ).toEqual([]);
  });

  test('records without their friend have no reminders', () => {
    expect(getCategories({ friends: [] })).toEqual([]);
  });

  test.each([
    { status: 'returned' },
    { dueDate: null },
    { dueDate: '2027-01-10' },
    { isIncoming: true, syncState: 'proposed' },
  ] as const)('a borrowing with %j has no reminder', overrides => {
    expect(
      getBorrowingSchedule(time, [
        buildBorrowing({ dueDate: '2027-01-31', ...overrides }),
      ]),
    ).toEqual([]);
  });
});

describe('the limit of 50', () => {
  const time = '2027-01-11 12:00';

  function getOpenAppIndex(schedule: ScheduledNotification[]) {
    return schedule.findIndex(({ body }) => body.includes('Open Fondly'));
  }

  test('of 80 reminders, the nearest 50 are scheduled in order', () => {
    const schedule = getBorrowingSchedule(time, buildDailyBorrowings(80));

    expect(getFirstTimes(schedule, 80)).toEqual(
      Array.from(
        { length: 50 },
        (_, index) => `${addDays('2027-02-01', index)} 10:00`,
      ),
    );
  });

  test.each([
    [50, -1],
    [51, 49],
  ])(
    'with %i reminders, the request to open the app is at index %i',
    (count, expected) => {
      expect(
        getOpenAppIndex(
          getBorrowingSchedule(time, buildDailyBorrowings(count)),
        ),
      ).toBe(expected);
    },
  );

  test('follow-ups end with the request to open the app', () => {
    expect(
      getOpenAppIndex(getSchedule(time, { friends: [buildFriend()] })),
    ).toBe(49);
  });

  test('yearly dates end with the request to open the app', () => {
    expect(getOpenAppIndex(getDateSchedule(time, { leadDays: 0 }))).toBe(49);
  });

  test('the lead reminder of a January date precedes 60 dates in late December', () => {
    const decemberDates = Array.from({ length: 60 }, (_, index) => ({
      id: `date-${index}`,
      month: 12,
      day: 28,
      leadDays: 0 as const,
    }));

    const schedule = getDateSchedule(time, ...decemberDates, {
      id: 'january',
      month: 1,
      day: 5,
      leadDays: 14,
    });

    expect(getFirstTimes(schedule, 1)).toEqual(['2027-12-22 09:00']);
  });
});
