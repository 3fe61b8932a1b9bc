import { addDays } from '../../src/domain/calendarDate';
import { DEFAULT_NOTIFICATION_TOGGLES } from '../../src/domain/notificationToggles';
import type { ReminderInput } from '../../src/domain/reminders/reminderInput';
import type { ScheduledNotification } from '../../src/platform/notifications';
import {
  buildBorrowing,
  buildFriend,
  buildItemBorrowing,
  buildSpecialDate,
} from '../support/builders';
import {
  buildDueFriend,
  getBorrowingSchedule,
  getDateSchedule,
  getFirstTimes,
  getSchedule,
} from '../support/reminderSchedules';

/** One borrowing is due on each day from 1 February 2027, listed latest first. */
function buildDailyBorrowings(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildBorrowing({
      id: `borrowing-${index}`,
      dueDate: addDays('2027-02-01', index),
    }),
  ).reverse();
}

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

  test('the open borrowing of a deleted friend has a reminder that names them', () => {
    const borrowing = buildItemBorrowing({
      dueDate: '2027-05-03',
      syncState: 'unlinked',
    });

    expect(
      getSchedule(time, {
        borrowings: [borrowing],
        deletedFriendNames: { [borrowing.friendId]: 'Jun Lee' },
      }),
    ).toMatchObject([{ body: 'Lent to Jun' }]);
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
