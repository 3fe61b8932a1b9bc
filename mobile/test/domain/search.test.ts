import { createSearchMatcher } from '../../src/domain/search';

const PEOPLE = [
  { name: 'Bríd O’Neill', phone: '+447911123456' },
  { name: 'Łukasz Nowak', phone: '+12025550123' },
  { name: 'Maya Okafor', phone: null },
];

function searchNames(query: string) {
  return PEOPLE.filter(createSearchMatcher(query)).map(({ name }) => name);
}

test.each([
  ['brid', 'Bríd O’Neill'],
  ['lukasz', 'Łukasz Nowak'],
  ["o'neill", 'Bríd O’Neill'],
  [' OKAFOR  máya ', 'Maya Okafor'],
])('the name query %j finds %s', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test.each([
  ['(202) 555-01', 'Łukasz Nowak'],
  ['\u202d+1 202 555 0123\u202c', 'Łukasz Nowak'],
  ['٢٠٢٥٥٥', 'Łukasz Nowak'],
  ['07911 123', 'Bríd O’Neill'],
  ['0044 7911', 'Bríd O’Neill'],
  ['+44 (0)7911', 'Bríd O’Neill'],
])('the phone query %j finds %s', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test('the last four digits retain their leading zero', () => {
  expect(searchNames('0123')).toEqual(['Łukasz Nowak']);
});

test('a blank query matches everyone', () => {
  expect(searchNames('  ')).toHaveLength(PEOPLE.length);
});

test.each(['.*', '%', '(', 'maya 202'])(
  'the query %j matches nobody',
  query => {
    expect(searchNames(query)).toEqual([]);
  },
);
