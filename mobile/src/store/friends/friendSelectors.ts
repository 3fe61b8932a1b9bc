import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../domain/calendarDate';
import {
  compareByDueDate,
  getDueState,
  type DueContext,
  type FriendDueState,
} from '../../domain/dueDates';
import { compareNames, UNKNOWN_FRIEND_NAME } from '../../domain/names';
import type { Friend } from '../../types/api';
import type { LatestContact } from '../../types/records';
import { selectToday } from '../device/deviceSelectors';
import { selectFriends, selectRecord } from '../records/recordSelectors';
import type { RootState } from '../store';

export interface FriendSummary extends FriendDueState {
  latestContact: LatestContact | undefined;
}

export const selectLatestContacts = (
  state: RootState,
): Record<string, LatestContact> => state.records.latestContacts;

export const selectRemindersPausedUntil = (
  state: RootState,
): CalendarDate | null => state.session.user?.remindersPausedUntil ?? null;

export const selectDueContext = createSelector(
  [selectToday, selectRemindersPausedUntil],
  (today, remindersPausedUntil): DueContext => ({
    today,
    remindersPausedUntil,
  }),
);

// Memoized for each friend, so that a change to one friend re-renders one row.
const getFriendSummary = weakMapMemoize(
  (
    friend: Friend,
    context: DueContext,
    latestContact: LatestContact | undefined,
  ): FriendSummary => ({
    friend,
    latestContact,
    dueState: getDueState(friend, latestContact?.localDate ?? null, context),
  }),
);

function summarizeFriends(
  friends: readonly Friend[],
  context: DueContext,
  latestContacts: Record<string, LatestContact>,
): FriendSummary[] {
  return friends.map(friend =>
    getFriendSummary(friend, context, latestContacts[friend.id]),
  );
}

export const selectFriendById = (
  state: RootState,
  friendId: string | null | undefined,
): Friend | undefined => selectRecord(state, 'friend', friendId);

export function selectFriendSummary(
  state: RootState,
  friendId: string,
): FriendSummary | undefined {
  const friend = selectFriendById(state, friendId);
  return (
    friend &&
    getFriendSummary(
      friend,
      selectDueContext(state),
      selectLatestContacts(state)[friendId],
    )
  );
}

// Each list includes archived friends.
export const selectFriendsByName = createSelector([selectFriends], friends =>
  [...friends].sort((first, second) => compareNames(first.name, second.name)),
);

export const selectFriendSummariesByName = createSelector(
  [selectFriendsByName, selectDueContext, selectLatestContacts],
  summarizeFriends,
);

export const selectFriendSummariesByDueDate = createSelector(
  [selectFriends, selectDueContext, selectLatestContacts],
  (friends, context, latestContacts) =>
    summarizeFriends(friends, context, latestContacts).sort(compareByDueDate),
);

/** Also names a deleted friend that a shared copy still refers to. */
export const selectFriendName = (state: RootState, friendId: string): string =>
  selectFriendById(state, friendId)?.name ??
  selectDeletedFriendNames(state)[friendId] ??
  UNKNOWN_FRIEND_NAME;

export const selectDeletedFriendNames = (
  state: RootState,
): Record<string, string> => state.records.deletedFriendNames;

export const selectFriendCount = (state: RootState): number =>
  selectFriends(state).length;
