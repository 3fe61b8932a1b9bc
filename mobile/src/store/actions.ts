import { createAction } from '@reduxjs/toolkit';

import type { ListedRecords } from '../database/records';
import type { SavedEdits } from '../sync/localEdits';
import type { PulledPage, PushedBatch } from '../sync/syncContext';
import type { User } from '../types/api';
import type { FailedChange, LatestContact } from '../types/records';
import type { DiscoveryState } from './discovery/discoverySlice';

// The actions that more than one slice handles.

export interface AccountSnapshot {
  user: User;
  records: ListedRecords;
  latestContacts: LatestContact[];
  deletedFriendNames: Record<string, string>;
  unsentRecordIds: string[];
  failedChanges: FailedChange[];
  lastSyncAtMs: number | null;
  discovery: DiscoveryState;
}

export const accountLoaded = createAction<AccountSnapshot>('accountLoaded');
export const signedOut = createAction<{ isSessionExpired: boolean }>(
  'signedOut',
);
export const editsSaved = createAction<SavedEdits>('editsSaved');
export const batchPushed = createAction<PushedBatch>('batchPushed');
export const pagePulled = createAction<PulledPage>('pagePulled');
