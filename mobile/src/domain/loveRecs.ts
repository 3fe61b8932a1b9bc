import type { LoveRec } from '../types/api';
import { compareStrings } from './collections';
import { formatLeadingName } from './names';

/** `unsent` is a share that the server has not received yet. */
export type LoveRecSharing =
  'private' | 'unsent' | 'sent' | 'received' | 'unlinked';

/** A field with the value `all` matches every record. */
export type LoveRecFilter = {
  [Field in 'direction' | 'category' | 'status']: LoveRec[Field] | 'all';
};

export const DEFAULT_LOVE_REC_FILTER: LoveRecFilter = {
  direction: 'all',
  category: 'all',
  status: 'all',
};

export function getLoveRecSharing({
  syncState,
  isIncoming,
  sharedWithUserId,
}: LoveRec): LoveRecSharing {
  if (sharedWithUserId === null) {
    return syncState === 'unlinked' ? 'unlinked' : 'private';
  }
  if (syncState !== 'confirmed') {
    return 'unsent';
  }
  return isIncoming ? 'received' : 'sent';
}

/** Newest first. */
export function compareLoveRecs(left: LoveRec, right: LoveRec): number {
  return (
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

export function filterLoveRecs(
  loveRecs: readonly LoveRec[],
  { direction, category, status }: LoveRecFilter,
): LoveRec[] {
  return loveRecs.filter(
    loveRec =>
      (direction === 'all' || loveRec.direction === direction) &&
      (category === 'all' || loveRec.category === category) &&
      (status === 'all' || loveRec.status === status),
  );
}

/** "You love it", "Jun loves it", "Recommended to Jun", "Recommended by Jun". */
export function formatLoveRecSource(
  { type, direction }: LoveRec,
  firstName: string,
): string {
  if (type === 'love') {
    return direction === 'given'
      ? 'You love it'
      : `${formatLeadingName(firstName)} loves it`;
  }
  return `Recommended ${direction === 'given' ? 'to' : 'by'} ${firstName}`;
}
