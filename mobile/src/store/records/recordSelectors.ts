import { createSelector } from '@reduxjs/toolkit';

import type { RecordByEntity } from '../../types/records';
import type { RootState } from '../store';
import type { StoredEntity } from './recordsSlice';

function createListSelector<Name extends StoredEntity>(
  entity: Name,
): (state: RootState) => RecordByEntity[Name][] {
  return createSelector(
    [(state: RootState) => state.records.tables[entity]],
    (table): RecordByEntity[Name][] => Object.values(table),
  );
}

// Each list is memoized, holds no deleted record, and has no defined order.
export const selectFriends = createListSelector('friend');
export const selectSpecialDates = createListSelector('specialDate');
export const selectBorrowings = createListSelector('borrowing');
export const selectLoveRecs = createListSelector('loveRec');
export const selectLinkRequests = createListSelector('linkRequest');
export const selectGestures = createListSelector('gesture');
export const selectInboxNotifications = createListSelector('inboxNotification');

export function selectRecord<Name extends StoredEntity>(
  state: RootState,
  entity: Name,
  id: string | null | undefined,
): RecordByEntity[Name] | undefined {
  const table: Record<string, RecordByEntity[Name]> =
    state.records.tables[entity];
  return id ? table[id] : undefined;
}
