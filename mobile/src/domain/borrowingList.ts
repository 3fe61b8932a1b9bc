import type { Borrowing } from '../types/api';
import type { CalendarDate } from './calendarDate';
import { compareStrings } from './collections';
import { formatShortDate } from './dateText';

export interface BorrowingFilter {
  status: Borrowing['status'];
  direction: Borrowing['direction'] | 'all';
}

function getOpenDueDate({ status, dueDate }: Borrowing): CalendarDate | null {
  return status === 'open' ? dueDate : null;
}

/** Open before returned; then the earliest due date; then the latest date. */
export function compareBorrowings(left: Borrowing, right: Borrowing): number {
  const leftDueDate = getOpenDueDate(left);
  const rightDueDate = getOpenDueDate(right);
  return (
    Number(left.status === 'returned') - Number(right.status === 'returned') ||
    Number(leftDueDate === null) - Number(rightDueDate === null) ||
    compareStrings(leftDueDate ?? '', rightDueDate ?? '') ||
    compareStrings(right.date, left.date) ||
    compareStrings(left.id, right.id)
  );
}

export function isPastDue(borrowing: Borrowing, today: CalendarDate): boolean {
  const dueDate = getOpenDueDate(borrowing);
  return dueDate !== null && dueDate < today;
}

/** "due 31 Jan", "due today", "was due 4 Jan", or the borrowing's date when nothing is due. */
export function formatBorrowingDate(
  borrowing: Borrowing,
  today: CalendarDate,
): string {
  const dueDate = getOpenDueDate(borrowing);
  if (dueDate === null) {
    return formatShortDate(borrowing.date, today);
  }
  if (dueDate === today) {
    return 'due today';
  }
  return `${dueDate < today ? 'was due' : 'due'} ${formatShortDate(dueDate, today)}`;
}

export function filterBorrowings(
  borrowings: readonly Borrowing[],
  { status, direction }: BorrowingFilter,
): Borrowing[] {
  return borrowings.filter(
    borrowing =>
      borrowing.status === status &&
      (direction === 'all' || borrowing.direction === direction),
  );
}
