import type { NumberSeparators } from '../platform/device';
import type { Borrowing, BorrowingTerms } from '../types/api';
import { formatAmount } from './amountText';
import { compareStrings, groupBy } from './collections';
import { getFirstName } from './names';

export interface CurrencyTotal {
  currency: string;
  amountMinor: number;
}

export interface BorrowingTotals {
  /** The currency with the most records first. */
  amounts: CurrencyTotal[];
  itemCount: number;
}

type BorrowingSubject = Pick<
  BorrowingTerms,
  'amountMinor' | 'currency' | 'itemName'
>;

export function isIncomingProposal(
  borrowing: Pick<Borrowing, 'isIncoming' | 'syncState'>,
): boolean {
  return borrowing.isIncoming && borrowing.syncState === 'proposed';
}

/** Whether a borrowing counts in totals and gets a reminder. */
export function isOutstanding(borrowing: Borrowing): boolean {
  return borrowing.status === 'open' && !isIncomingProposal(borrowing);
}

/**
 * Sums are exact up to 2^53 minor units. Passing that takes more than 9,000 open
 * borrowings in one currency, each of the maximum amount of 10^12.
 */
export function getBorrowingTotals(
  borrowings: readonly Borrowing[],
  direction: Borrowing['direction'],
): BorrowingTotals {
  const outstanding = borrowings.filter(
    borrowing => borrowing.direction === direction && isOutstanding(borrowing),
  );
  const moneyBorrowings = outstanding.filter(({ kind }) => kind === 'money');
  const groups = groupBy(moneyBorrowings, ({ currency }) => currency ?? '');
  const amounts = Array.from(groups)
    .sort(
      ([leftCurrency, left], [rightCurrency, right]) =>
        right.length - left.length ||
        compareStrings(leftCurrency, rightCurrency),
    )
    .map(([currency, group]) => ({
      currency,
      amountMinor: group.reduce(
        (sum, { amountMinor }) => sum + (amountMinor ?? 0),
        0,
      ),
    }));
  return { amounts, itemCount: outstanding.length - moneyBorrowings.length };
}

/** "€42.00" or "Piranesi". */
export function formatBorrowingTitle(
  { amountMinor, currency, itemName }: BorrowingSubject,
  separators: NumberSeparators,
): string {
  return amountMinor && currency
    ? formatAmount(amountMinor, currency, separators)
    : (itemName ?? '');
}

/** The title inside a sentence, where an item name is quoted: €42.00 or “Piranesi”. */
export function formatBorrowingSubject(
  subject: BorrowingSubject,
  separators: NumberSeparators,
): string {
  const title = formatBorrowingTitle(subject, separators);
  return subject.itemName ? `“${title}”` : title;
}

/** "Lent to Maya" or "Borrowed from Priya". */
export function formatBorrowingParty(
  direction: Borrowing['direction'],
  friendName: string,
): string {
  const verb = direction === 'lent' ? 'Lent to' : 'Borrowed from';
  return `${verb} ${getFirstName(friendName)}`;
}
