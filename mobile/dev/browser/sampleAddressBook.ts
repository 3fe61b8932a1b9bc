import type { AddressBookEntry } from '../../src/platform/addressBook';

type SampleEntry = [
  name: string,
  mobileNumber: string | null,
  birthday?: AddressBookEntry['birthday'],
];

// The numbers are formatted as inconsistently as those in a real address book.
const SAMPLE_ENTRIES: SampleEntry[] = [
  ['Aaliyah Brooks', '(415) 555-0161', { month: 3, day: 22, year: 1993 }],
  ['Ben Carter', '415.555.0162'],
  ['Bríd Ní Mháille', '+353 85 012 3456', { month: 5, day: 9, year: null }],
  ['Chloé Martin', '+33 6 39 98 12 34'],
  ['Dad', '2025550163', { month: 4, day: 12, year: 1958 }],
  ['Daniel Kim', '+1 (312) 555-0164'],
  ['Farah Aziz', '1-646-555-0165', { month: 2, day: 29, year: 1996 }],
  ['Grace Mensah', '+44 7400 123456'],
  ['Hana Sato', '+81 90-1234-5678', { month: 11, day: 3, year: 1604 }],
  ['Isabel Rojas', '(305) 555-0166'],
  ['Łukasz Nowak', '+48 512 345 678'],
  ['Marcus Webb', null, { month: 8, day: 1, year: 1990 }],
  ['Noor Haddad', '(202) 555-0147'],
  ['Olivia Bennett', '(617) 555-0167'],
  ['Ravi Shankar', '+91 81234 56789'],
  ['Zoe Adams 🌻', '(503) 555-0168', { month: 6, day: 20, year: null }],
];

export const SAMPLE_ADDRESS_BOOK: AddressBookEntry[] = SAMPLE_ENTRIES.map(
  ([name, number, birthday = null], index) => ({
    id: `sample-${index}`,
    name,
    phoneNumbers: number ? [{ label: 'mobile', number }] : [],
    birthday,
  }),
);
