import { createSelector } from '@reduxjs/toolkit';

import { compareBorrowings } from '../../domain/borrowingList';
import {
  getBorrowingTotals,
  isIncomingProposal,
} from '../../domain/borrowings';
import { selectBorrowings } from '../records/recordSelectors';
import type { RootState } from '../store';

/** Sorted for display, without the incoming proposals. */
export const selectListedBorrowings = createSelector(
  [selectBorrowings],
  borrowings =>
    borrowings
      .filter(borrowing => !isIncomingProposal(borrowing))
      .sort(compareBorrowings),
);

export const selectFriendBorrowings = createSelector(
  [selectListedBorrowings, (_state: RootState, friendId: string) => friendId],
  (borrowings, friendId) =>
    borrowings.filter(borrowing => borrowing.friendId === friendId),
);

export const selectBorrowingTotals = createSelector(
  [selectBorrowings],
  borrowings => ({
    lent: getBorrowingTotals(borrowings, 'lent'),
    borrowed: getBorrowingTotals(borrowings, 'borrowed'),
  }),
);

export const selectIncomingProposals = createSelector(
  [selectBorrowings],
  borrowings => borrowings.filter(isIncomingProposal),
);
