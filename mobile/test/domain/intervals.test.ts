import { formatCatchUpLoad, formatInterval } from '../../src/domain/intervals';
import { buildFriend } from '../support/builders';

test.each([
  [1, 'daily'],
  [7, 'weekly'],
  [10, 'every 10 days'],
  [28, 'every 4 weeks'],
  [30, 'monthly'],
  [90, 'every 3 months'],
  [365, 'yearly'],
])('an interval of %i days is %s', (intervalDays, expected) => {
  expect(formatInterval(intervalDays)).toBe(expected);
});

test.each([
  [[7, 7, 7, 14, 14], 'about 4 catch-ups a week'],
  [[30], 'about 1 catch-up a month'],
  [[90], 'about 4 catch-ups a year'],
])('the load of intervals %j is %s', (intervals, expected) => {
  expect(
    formatCatchUpLoad(
      intervals.map(intervalDays => buildFriend({ intervalDays })),
    ),
  ).toBe(expected);
});

test('the load excludes archived and dates-only friends', () => {
  const friends = [
    buildFriend({ isReachOutEnabled: false }),
    buildFriend({ archivedAt: '2027-01-02T00:00:00.000Z' }),
  ];

  expect(formatCatchUpLoad(friends)).toBe('no regular catch-ups');
});
