import { formatNextReminder, getContactTime } from '../../src/domain/contacts';
import { buildFriend } from '../support/builders';

describe('getContactTime', () => {
  const now = new Date(2027, 8, 5, 20);

  test('uses the current time for today', () => {
    expect(getContactTime('2027-09-05', now).at).toBe(now.toISOString());
  });

  test('uses local noon for an earlier date', () => {
    expect(getContactTime('2027-09-01', now).at).toBe(
      new Date(2027, 8, 1, 12).toISOString(),
    );
  });
});

describe('formatNextReminder', () => {
  const today = '2027-01-11';

  test('names the end of a break that outlasts the interval', () => {
    const friend = buildFriend({ intervalDays: 14 });

    expect(
      formatNextReminder(friend, today, {
        today,
        remindersPausedUntil: '2027-02-10',
      }),
    ).toBe('Next reminder on 10 February');
  });

  test('returns null for a dates-only friend', () => {
    const friend = buildFriend({ isReachOutEnabled: false });

    expect(
      formatNextReminder(friend, today, { today, remindersPausedUntil: null }),
    ).toBeNull();
  });
});
