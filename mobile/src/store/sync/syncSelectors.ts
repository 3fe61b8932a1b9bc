import type { FailedChange } from '../../types/records';
import type { RootState } from '../store';

export type SyncStatus = 'idle' | 'syncing' | 'failed' | 'offline';

export function isSyncInterrupted(status: SyncStatus): boolean {
  return status === 'offline' || status === 'failed';
}

export const selectSyncStatus = (state: RootState): SyncStatus =>
  state.device.isOnline ? state.sync.status : 'offline';

export const selectUnsentCount = (state: RootState): number =>
  state.sync.unsentRecordIds.length;

export const selectFailedChanges = (state: RootState): FailedChange[] =>
  state.sync.failedChanges;

export const selectIsFirstSyncComplete = (state: RootState): boolean =>
  state.sync.lastSyncAtMs !== null;

export const selectFirstSyncPulledCount = (state: RootState): number =>
  state.sync.firstSyncPulledCount;

export const selectLastSyncAtMs = (state: RootState): number | null =>
  state.sync.lastSyncAtMs;
