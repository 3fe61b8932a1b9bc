import type { Borrowing, Friend, SyncState } from '../types/api';

/** `unsent` is a share that the server has not received yet. */
export type SharingState = SyncState | 'unsent';

export function isShared(borrowing: Borrowing): boolean {
  return borrowing.sharedWithUserId !== null;
}

export function getSharingState(borrowing: Borrowing): SharingState {
  const { syncState } = borrowing;
  const hasCounterpart = syncState === 'proposed' || syncState === 'confirmed';
  return isShared(borrowing) && !hasCounterpart ? 'unsent' : syncState;
}

export function canShare(borrowing: Borrowing, friend: Friend): boolean {
  return friend.linkedUserId !== null && !isShared(borrowing);
}
