import {
  formatBorrowingParty,
  formatBorrowingTitle,
  getBorrowingTotals,
} from '../../src/domain/borrowings';
import {
  buildBorrowing,
  buildItemBorrowing,
  US_SEPARATORS,
} from '../support/builders';

test('totals are per currency, with the most used currency first', () => {
  const borrowings = [
    buildBorrowing({ amountMinor: 3000, currency: 'CHF' }),
    buildBorrowing({ amountMinor: 4200 }),
    buildBorrowing({ amountMinor: 2250 }),
    buildItemBorrowing(),
  ];

  expect(getBorrowingTotals(borrowings, 'lent')).toEqual({
    amounts: [
      { currency: 'EUR', amountMinor: 6450 },
      { currency: 'CHF', amountMinor: 3000 },
    ],
    itemCount: 1,
  });
});

test.each([
  { direction: 'borrowed' },
  { status: 'returned' },
  { isIncoming: true, syncState: 'proposed' },
] as const)('lent totals exclude %j', overrides => {
  expect(getBorrowingTotals([buildBorrowing(overrides)], 'lent')).toEqual({
    amounts: [],
    itemCount: 0,
  });
});

test.each([
  { syncState: 'proposed' },
  { syncState: 'declined' },
  { isIncoming: true, syncState: 'confirmed' },
] as const)('totals include %j', overrides => {
  expect(
    getBorrowingTotals([buildItemBorrowing(overrides)], 'lent').itemCount,
  ).toBe(1);
});

test.each([
  ['€42.00', buildBorrowing()],
  ['Catan', buildItemBorrowing()],
])('formatBorrowingTitle returns %s', (expected, borrowing) => {
  expect(formatBorrowingTitle(borrowing, US_SEPARATORS)).toBe(expected);
});

test.each([
  ['lent', 'Lent to Maya'],
  ['borrowed', 'Borrowed from Maya'],
] as const)('the party of a %s borrowing is %s', (direction, expected) => {
  expect(formatBorrowingParty(direction, 'Maya Okafor')).toBe(expected);
});
