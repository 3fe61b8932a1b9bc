import {
  getImportCandidates,
  parseAddressBookEntry,
  spreadFirstDueDates,
} from '../../src/domain/addressBookImport';
import { groupBy } from '../../src/domain/collections';
import type { AddressBookEntry } from '../../src/platform/addressBook';
import { LIMITS, type Friend } from '../../src/types/api';
import { buildFriend } from '../support/builders';

const MOBILE = { label: 'mobile', number: '(202) 555-0123' };
const HOME = { label: 'home', number: '202 555 0199' };

function getCandidates(
  entries: Partial<AddressBookEntry>[],
  friends: Friend[] = [],
) {
  const parsedEntries = entries.map((overrides, index) =>
    parseAddressBookEntry(
      {
        id: `entry-${index}`,
        name: 'Maya Okafor',
        phoneNumbers: [MOBILE],
        birthday: null,
        ...overrides,
      },
      'US',
    ),
  );
  return getImportCandidates(parsedEntries, friends);
}

describe('phone', () => {
  test('the mobile number is preferred', () => {
    expect(getCandidates([{ phoneNumbers: [HOME, MOBILE] }])).toMatchObject([
      { phone: '+12025550123' },
    ]);
  });

  test('another number is used when the mobile number does not parse', () => {
    expect(
      getCandidates([{ phoneNumbers: [{ ...MOBILE, number: '555' }, HOME] }]),
    ).toMatchObject([{ phone: '+12025550199', unparsedPhone: null }]);
  });

  test('a number that does not parse is reported as written', () => {
    expect(
      getCandidates([{ phoneNumbers: [{ ...MOBILE, number: '555-01' }] }]),
    ).toMatchObject([{ phone: null, unparsedPhone: '555-01' }]);
  });

  test('a fax number is ignored', () => {
    expect(
      getCandidates([{ phoneNumbers: [{ ...HOME, label: 'home fax' }] }]),
    ).toMatchObject([{ phone: null, unparsedPhone: null }]);
  });
});

describe('name', () => {
  test('a nameless entry is named by its number', () => {
    expect(getCandidates([{ name: ' ' }])).toMatchObject([
      { name: '+1 202 555 0123' },
    ]);
  });

  test('an entry without name or number is omitted', () => {
    expect(getCandidates([{ name: '', phoneNumbers: [] }])).toEqual([]);
  });

  test('a name is cut to the limit', () => {
    expect(getCandidates([{ name: 'a'.repeat(300) }])).toMatchObject([
      { name: 'a'.repeat(LIMITS.shortTextLength) },
    ]);
  });

  test('candidates are sorted by name', () => {
    expect(
      getCandidates([{ name: 'Zoe' }, { name: 'Élise', phoneNumbers: [HOME] }]),
    ).toMatchObject([{ name: 'Élise' }, { name: 'Zoe' }]);
  });
});

describe('birthday', () => {
  test.each([
    [5, 9, 1990, 1990],
    [5, 9, null, null],
    [5, 9, 1604, null],
    [2, 29, 2001, null],
  ])(
    'month %i, day %i, year %s has year %s',
    (month, day, year, expectedYear) => {
      expect(getCandidates([{ birthday: { month, day, year } }])).toMatchObject(
        [{ birthday: { month, day, year: expectedYear } }],
      );
    },
  );

  test('30 February is dropped', () => {
    expect(
      getCandidates([{ birthday: { month: 2, day: 30, year: null } }]),
    ).toMatchObject([{ birthday: null }]);
  });
});

describe('duplicates', () => {
  test('entries with the same number merge into one candidate', () => {
    const birthday = { month: 5, day: 9, year: null };
    const duplicate = {
      name: 'Okafor, Maya',
      phoneNumbers: [{ ...HOME, number: '+1 202 555 0123' }],
      birthday,
    };

    expect(getCandidates([{}, duplicate])).toMatchObject([
      { name: 'Maya Okafor', birthday },
    ]);
  });

  test('any number of an entry identifies an existing friend', () => {
    expect(
      getCandidates(
        [{ phoneNumbers: [MOBILE, HOME] }],
        [buildFriend({ phone: '+12025550199' })],
      ),
    ).toMatchObject([{ existingFriendId: 'friend-1' }]);
  });

  test('a reordered name identifies a friend without a number', () => {
    expect(
      getCandidates([{ name: 'Lee, Jun' }], [buildFriend({ name: 'Jun Lee' })]),
    ).toMatchObject([{ existingFriendId: 'friend-1' }]);
  });

  test('the same name with another number is another person', () => {
    expect(
      getCandidates(
        [{}],
        [buildFriend({ name: 'Maya Okafor', phone: '+12025550199' })],
      ),
    ).toMatchObject([{ existingFriendId: null }]);
  });
});

describe('spreadFirstDueDates', () => {
  test('at most 3 of 80 friends are due on one day of a 30-day interval', () => {
    const groups = groupBy(
      spreadFirstDueDates(80, 30, '2027-01-01'),
      date => date,
    );

    expect(
      Math.max(...Array.from(groups.values(), group => group.length)),
    ).toBe(3);
  });

  test('the dates are evenly spaced up to the end of the interval', () => {
    expect(spreadFirstDueDates(3, 30, '2027-01-01')).toEqual([
      '2027-01-11',
      '2027-01-21',
      '2027-01-31',
    ]);
  });
});
