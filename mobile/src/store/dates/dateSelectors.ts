import { createSelector } from '@reduxjs/toolkit';

import {
  getFriendDates,
  getNextOccurrences,
  getUpcomingOccurrences,
  getVisibleDates,
  groupOccurrencesByMonth,
} from '../../domain/specialDates';
import { selectToday } from '../device/deviceSelectors';
import { selectFriendById } from '../friends/friendSelectors';
import { selectFriends, selectSpecialDates } from '../records/recordSelectors';
import type { RootState } from '../store';

const selectVisibleDates = createSelector(
  [selectFriends, selectSpecialDates],
  getVisibleDates,
);

export const selectUpcomingOccurrences = createSelector(
  [selectVisibleDates, selectToday],
  getUpcomingOccurrences,
);

export const selectMonthSections = createSelector(
  [selectVisibleDates, selectToday],
  (dates, today) =>
    groupOccurrencesByMonth(getNextOccurrences(dates, today), today),
);

/** Includes the dates of an archived friend. Empty for an unknown friend id. */
export const selectFriendDates = createSelector(
  [selectSpecialDates, selectFriendById],
  (specialDates, friend) =>
    friend
      ? getFriendDates(
          friend,
          specialDates.filter(({ friendId }) => friendId === friend.id),
        )
      : [],
);

export function selectHasBirthday(state: RootState, friendId: string): boolean {
  return selectFriendDates(state, friendId).some(
    ({ kind }) => kind === 'birthday',
  );
}
