import { createSelector } from '@reduxjs/toolkit';

import { compareLoveRecs } from '../../domain/loveRecs';
import { selectLoveRecs } from '../records/recordSelectors';
import type { RootState } from '../store';

/** Newest first. An undefined `friendId` selects the records of all friends. */
export const selectLoveRecHistory = createSelector(
  [
    selectLoveRecs,
    (_state: RootState, friendId: string | undefined) => friendId,
  ],
  (loveRecs, friendId) =>
    loveRecs
      .filter(
        loveRec => friendId === undefined || loveRec.friendId === friendId,
      )
      .sort(compareLoveRecs),
);
