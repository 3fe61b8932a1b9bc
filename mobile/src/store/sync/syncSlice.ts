import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { FailedChange } from '../../types/records';
import {
  accountLoaded,
  batchPushed,
  editsSaved,
  pagePulled,
  signedOut,
} from '../actions';

interface SyncSliceState {
  /** The outcome of the last attempt stays while a retry runs, so that a banner does not flicker. */
  status: 'idle' | 'syncing' | 'failed';
  /** One element for each outbox entry. */
  unsentRecordIds: string[];
  failedChanges: FailedChange[];
  firstSyncPulledCount: number;
  /** null until the first sync on this device is complete. */
  lastSyncAtMs: number | null;
}

const initialState: SyncSliceState = {
  status: 'idle',
  unsentRecordIds: [],
  failedChanges: [],
  firstSyncPulledCount: 0,
  lastSyncAtMs: null,
};

/** Removes one occurrence from `ids` for each element of `removedIds`. */
function removeOccurrences(
  ids: readonly string[],
  removedIds: readonly string[],
): string[] {
  const removalCounts = new Map<string, number>();
  removedIds.forEach(id =>
    removalCounts.set(id, (removalCounts.get(id) ?? 0) + 1),
  );
  return ids.filter(id => {
    const removalCount = removalCounts.get(id) ?? 0;
    if (removalCount > 0) {
      removalCounts.set(id, removalCount - 1);
    }
    return removalCount === 0;
  });
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      if (state.status === 'idle') {
        state.status = 'syncing';
      }
    },
    syncSucceeded(state, action: PayloadAction<number>) {
      state.status = 'idle';
      state.lastSyncAtMs = action.payload;
    },
    syncFailed(state) {
      state.status = 'failed';
    },
    failedChangeRemoved(state, action: PayloadAction<number>) {
      state.failedChanges = state.failedChanges.filter(
        failedChange => failedChange.id !== action.payload,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountLoaded, (_state, { payload }) => ({
        ...initialState,
        unsentRecordIds: payload.unsentRecordIds,
        failedChanges: payload.failedChanges,
        lastSyncAtMs: payload.lastSyncAtMs,
      }))
      .addCase(signedOut, () => initialState)
      // `current` avoids a proxy access for each of thousands of ids.
      .addCase(editsSaved, (state, { payload }) => {
        state.unsentRecordIds = current(state).unsentRecordIds.concat(
          payload.queuedRecordIds,
        );
      })
      .addCase(batchPushed, (state, { payload }) => {
        state.unsentRecordIds = removeOccurrences(
          current(state).unsentRecordIds,
          payload.acknowledgedRecordIds,
        );
        state.failedChanges.push(...payload.failedChanges);
      })
      .addCase(pagePulled, (state, { payload }) => {
        if (payload.isFirstSync) {
          state.firstSyncPulledCount += payload.changeCount;
        }
      }),
});

export const { syncStarted, syncSucceeded, syncFailed, failedChangeRemoved } =
  syncSlice.actions;
