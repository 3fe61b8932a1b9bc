/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { getLocalDate } from '../../src/domain/calendarDate';
import {
  findBirthday,
  getFriendDates,
  getNextOccurrence,
  getNextOccurrences,
  getUpcomingOccurrences,
  getVisibleDates,
  groupOccurrencesByMonth,
} from '../../src/domain/specialDates';
import {
  formatLeadDays,
  formatOccurrenceLabel,
  formatOccurrenceSubtitle,
  formatOccurrenceTitle,
} from '../../src/domain/specialDateText';
import type { SpecialDate } from '../../src/types/api';
import { buildFriend, buildSpecialDate } from '../support/builders';
import { parseLocalTime, setTimeZone, TIME_ZONES } from '../support/timeZones';

function buildDates(...overrides: Partial<SpecialDate>[]) {
  return getFriendDates(buildFriend(), overrides.map(buildSpecialDate));
}

function getOccurrence(overrides: Partial<SpecialDate>, today: string) {
  return getNextOccurrence(buildDates(overrides)[0]!, today);
}

describe.each([...TIME_ZONES, 'America/Bogota'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-02-20', '2027-02-28'],
    ['2028-02-20', '2028-02-29'],
  ])('on %s, 29 February is listed as %s', (today, date) => {
    expect(
      getUpcomingOccurrences(buildDates({ month: 2, day: 29 }), today),
    ).toMatchObject([{ date }]);
  });

  test('a shared birthday of 1990-08-01 occurs on 1 August', () => {
    const dates = getFriendDates(
      buildFriend({ linkedBirthday: '1990-08-01' }),
      [],
    );

    expect(getNextOccurrences(dates, '2027-01-11')).toMatchObject([
      { date: '2027-08-01', yearCount: 37 },
    ]);
  });

  test.each([
    ['2027-11-11 22:45', '2027-11-11'],
    ['2027-11-12 00:00', '2028-11-11'],
  ])('at %s, 11 November next occurs on %s', (time, expected) => {
    const today = getLocalDate(parseLocalTime(time));

    expect(getOccurrence({ month: 11, day: 11 }, today).date).toBe(expected);
  });

  test('upcoming dates end 14 days ahead, also across the new year', () => {
    const dates = buildDates(
      { month: 1, day: 9 },
      { month: 1, day: 8 },
      { month: 12, day: 25 },
      { month: 12, day: 24 },
    );

    expect(
      getUpcomingOccurrences(dates, '2027-12-25').map(({ date }) => date),
    ).toEqual(['2027-12-25', '2028-01-08']);
  });
});

test('a date with a future year first occurs in that year', () => {
  expect(
    getOccurrence({ kind: 'other', year: 2029 }, '2027-01-11'),
  ).toMatchObject({ date: '2029-06-20', yearCount: null });
});

describe('a shared birthday', () => {
  const linkedBirthday = '1995-01-14';

  test('replaces every unlabelled birthday record', () => {
    const records = [buildSpecialDate(), buildSpecialDate({ id: 'duplicate' })];

    expect(
      getFriendDates(buildFriend({ linkedBirthday }), records),
    ).toMatchObject([{ isShared: true, month: 1, day: 14 }]);
  });

  test('leaves an additional, labelled birthday', () => {
    const records = [
      buildSpecialDate({ label: 'Son Leo' }),
      buildSpecialDate(),
    ];

    expect(
      getFriendDates(buildFriend({ linkedBirthday }), records),
    ).toMatchObject([{ isShared: true }, { label: 'Son Leo' }]);
  });

  test('is the birthday that findBirthday returns', () => {
    const dates = getFriendDates(buildFriend({ linkedBirthday }), [
      buildSpecialDate(),
    ]);

    expect(findBirthday(dates)?.isShared).toBe(true);
  });

  test.each([
    [0, [7], 0],
    [null, [7], 7],
    [null, [], 3],
  ] as const)(
    'with lead time %s and record lead times %j uses %i',
    (linkedBirthdayLeadDays, recordLeadDays, leadDays) => {
      const friend = buildFriend({ linkedBirthday, linkedBirthdayLeadDays });
      const records = recordLeadDays.map(days =>
        buildSpecialDate({ leadDays: days }),
      );

      expect(getFriendDates(friend, records)).toMatchObject([{ leadDays }]);
    },
  );
});

test('getVisibleDates omits the dates of archived and unknown friends', () => {
  const friend = buildFriend({ archivedAt: '2027-01-02T00:00:00.000Z' });

  expect(
    getVisibleDates(
      [friend],
      [buildSpecialDate(), buildSpecialDate({ friendId: 'unknown' })],
    ),
  ).toEqual([]);
});

test('groupOccurrencesByMonth separates the same month of two years', () => {
  const today = '2027-01-11';
  const dates = buildDates(
    { month: 1, day: 2 },
    { month: 1, day: 14 },
    { month: 1, day: 22 },
  );

  const sections = groupOccurrencesByMonth(
    getNextOccurrences(dates, today),
    today,
  );

  expect(sections.map(({ title, data }) => [title, data.length])).toEqual([
    ['January', 2],
    ['January 2028', 1],
  ]);
});

describe('text', () => {
  const today = '2027-06-17';

  test.each([
    [{ year: 1995 }, 'Jun turns 32'],
    [{ year: null }, 'Jun’s birthday'],
    [{ kind: 'friendiversary', year: 2017 }, '10 years with Jun'],
    [{ kind: 'friendiversary' }, 'Friendiversary with Jun'],
    [{ kind: 'other', label: 'Wedding', year: 2026 }, 'Jun: Wedding · 1 year'],
    [{ label: 'Son Leo', year: 2022 }, 'Jun: Son Leo · turns 5'],
  ] as const)('the title of %j is %s', (overrides, expected) => {
    expect(formatOccurrenceTitle(getOccurrence(overrides, today))).toBe(
      expected,
    );
  });

  test.each([
    [1995, 'Birthday · turns 32'],
    [null, 'Birthday'],
  ])('the label with year %s is %s', (year, expected) => {
    expect(formatOccurrenceLabel(getOccurrence({ year }, today))).toBe(
      expected,
    );
  });

  test('the subtitle has the kind and the distance', () => {
    expect(formatOccurrenceSubtitle(getOccurrence({}, today), today)).toBe(
      'Birthday · in 3 days',
    );
  });

  test('a lead time of 0 is on the day', () => {
    expect(formatLeadDays(0)).toBe('on the day');
  });
});
