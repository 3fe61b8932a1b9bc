import { createSelector } from '@reduxjs/toolkit';

import { hasReachOuts, isDue } from '../../domain/dueDates';
import {
  selectFriendSummariesByDueDate,
  type FriendSummary,
} from '../friends/friendSelectors';
import { selectFriends } from '../records/recordSelectors';
import type { RootState } from '../store';
import {
  isSyncInterrupted,
  selectIsFirstSyncComplete,
  selectSyncStatus,
} from '../sync/syncSelectors';

export type HomeContent = 'firstSync' | 'noFriends' | 'friends';

/**
 * Due dates are wrong until the first sync has pulled every contact, so friends
 * appear before its end only when it is interrupted.
 */
export function selectHomeContent(state: RootState): HomeContent {
  const hasFriends = selectFriends(state).length > 0;
  if (selectIsFirstSyncComplete(state)) {
    return hasFriends ? 'friends' : 'noFriends';
  }
  const isInterrupted = isSyncInterrupted(selectSyncStatus(state));
  return hasFriends && isInterrupted ? 'friends' : 'firstSync';
}

/** Most overdue first. */
export const selectDueFriends = createSelector(
  [selectFriendSummariesByDueDate],
  summaries => summaries.filter(({ dueState }) => isDue(dueState)),
);

export const selectNextDueFriend = (
  state: RootState,
): FriendSummary | undefined =>
  selectFriendSummariesByDueDate(state).find(
    ({ dueState }) => dueState.status === 'upcoming',
  );

/** By due date, followed by the friends who are kept for dates only. */
export const selectTrayFriends = createSelector(
  [selectFriendSummariesByDueDate],
  summaries => [
    ...summaries.filter(({ friend }) => hasReachOuts(friend)),
    ...summaries.filter(({ dueState }) => dueState.status === 'datesOnly'),
  ],
);
