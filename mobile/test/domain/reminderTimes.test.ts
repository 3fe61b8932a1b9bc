/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { buildBorrowing, buildFriend } from '../support/builders';
import {
  buildDueFriend,
  getBorrowingSchedule,
  getDateSchedule,
  getFirstTimes,
  getSchedule,
} from '../support/reminderSchedules';
import { setTimeZone, TIME_ZONES } from '../support/timeZones';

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
