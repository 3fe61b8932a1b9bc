/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';

import { addDays } from '../../src/domain/calendarDate';
import { getReminderSchedule } from '../../src/domain/reminders/reminderSchedule';
import { LEAD_DAYS_OPTIONS } from '../../src/domain/specialDates';
import {
  buildBorrowing,
  buildFriend,
  buildReminderInput,
  buildSpecialDate,
} from '../support/builders';
import { createTestReconciler } from '../support/createTestReconciler';
import { formatLocalTime, setTimeZone, TIME_ZONES } from '../support/timeZones';

const PARAMETERS = { seed: 1, numRuns: 60 };
const MS_PER_MINUTE = 60_000;

const dateArbitrary = fc
  .nat(730)
  .map(dayCount => addDays('2027-01-01', dayCount));
const nowArbitrary = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-12-31'),
  noInvalidDate: true,
});
const friendIdArbitrary = fc.nat(7).map(index => `friend-${index}`);

const friendArbitrary = fc
  .record({
    id: friendIdArbitrary,
    createdDate: dateArbitrary,
    intervalDays: fc.integer({ min: 1, max: 365 }),
    isReachOutEnabled: fc.boolean(),
    dueDateOverride: fc.option(dateArbitrary, { freq: 2 }),
    linkedBirthday: fc.constantFrom(null, '1992-02-29', '1990-01-01'),
  })
  .map(buildFriend);
const specialDateArbitrary = fc
  .record({
    id: fc.uuid(),
    friendId: friendIdArbitrary,
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 28 }),
    year: fc.constantFrom(null, 1990, 2029),
    leadDays: fc.constantFrom(...LEAD_DAYS_OPTIONS),
  })
  .map(buildSpecialDate);
const borrowingArbitrary = fc
  .record({
    id: fc.uuid(),
    friendId: friendIdArbitrary,
    dueDate: dateArbitrary,
  })
  .map(buildBorrowing);

function createListArbitrary<Item extends { id: string }>(
  item: fc.Arbitrary<Item>,
  maxLength: number,
) {
  return fc.uniqueArray(item, {
    selector: ({ id }) => id,
    maxLength,
    size: 'max',
  });
}

const inputArbitrary = fc
  .record({
    friends: createListArbitrary(friendArbitrary, 8),
    specialDates: createListArbitrary(specialDateArbitrary, 60),
    borrowings: createListArbitrary(borrowingArbitrary, 10),
    remindersPausedUntil: fc.option(dateArbitrary, { freq: 2 }),
  })
  .map(buildReminderInput);

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('every trigger is in the future, at the local hour of its category', () => {
    const property = fc.property(inputArbitrary, nowArbitrary, (input, now) => {
      const invalidReminders = getReminderSchedule(input, now).filter(
        ({ category, triggerAtMs }) =>
          triggerAtMs <= now.getTime() ||
          !formatLocalTime(triggerAtMs).endsWith(
            category === 'dates' ? '09:00' : '10:00',
          ),
      );

      expect(invalidReminders).toEqual([]);
    });

    fc.assert(property, PARAMETERS);
  });

  test('reconciling twice changes nothing, also with undelivered reminders', async () => {
    const property = fc.asyncProperty(
      inputArbitrary,
      nowArbitrary,
      fc.nat(7 * 24 * 60),
      async (input, now, elapsedMinutes) => {
        const { reconcile, clock, scheduleSpy, cancelSpy } =
          createTestReconciler(input, now);
        await reconcile();
        clock.advanceBy(elapsedMinutes * MS_PER_MINUTE);
        await reconcile();
        jest.clearAllMocks();

        await reconcile();

        expect([...scheduleSpy.mock.calls, ...cancelSpy.mock.calls]).toEqual(
          [],
        );
      },
    );

    await fc.assert(property, PARAMETERS);
  });
});

test('the schedule does not depend on the order of the records', () => {
  const property = fc.property(inputArbitrary, nowArbitrary, (input, now) => {
    const reversedInput = {
      ...input,
      friends: [...input.friends].reverse(),
      borrowings: [...input.borrowings].reverse(),
      specialDates: [...input.specialDates].reverse(),
    };

    expect(getReminderSchedule(reversedInput, now)).toEqual(
      getReminderSchedule(input, now),
    );
  });

  fc.assert(property, PARAMETERS);
});
