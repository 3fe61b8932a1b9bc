import {
  compareNames,
  formatFirstNames,
  getFirstName,
  getInitials,
} from '../../src/domain/names';

test.each([
  ['Maya Okafor', 'MO'],
  ['maya', 'M'],
  ['Ana María de la Cruz', 'AC'],
  ['Dr. Priya Nair (work)', 'PN'],
  ['🌸 Maya', 'M'],
  ['E\u0301lise', 'E\u0301'],
  ['👩🏽‍🚀🌸', '👩🏽‍🚀'],
  ['🇯🇵🇧🇷', '🇯🇵'],
  ['❤️', '❤️'],
  ['נועה כהן', 'נכ'],
  ['نور حداد', 'ن\u200cح'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Maya Okafor', 'Maya'],
  ['Dr. Priya Nair', 'Priya'],
  ['🌸 Maya', 'Maya'],
  ['🌸', '🌸'],
  ['+1 202 555 0123', '+1 202 555 0123'],
])('the first name of %j is %j', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test('compareNames ignores case and accents', () => {
  expect(['Zoe', 'Élise', 'amira', 'Elton'].sort(compareNames)).toEqual([
    'amira',
    'Élise',
    'Elton',
    'Zoe',
  ]);
});

test.each([
  [1, 'Maya'],
  [2, 'Maya and Jun'],
  [3, 'Maya, Jun and Sam'],
  [4, 'Maya, Jun and 2 others'],
])('formatFirstNames lists %i people as %s', (count, expected) => {
  const people = ['Maya Okafor', 'Jun Lee', 'Sam', 'Noor'].map(name => ({
    name,
  }));

  expect(formatFirstNames(people.slice(0, count))).toBe(expected);
});
