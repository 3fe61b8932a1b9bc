import { formatCount } from '../../domain/text';
import type { SyncStatus } from '../../store/sync/syncSelectors';

export const SYNC_STATUS_LABELS: Record<SyncStatus, string> = {
  idle: 'Up to date',
  syncing: 'Syncing…',
  failed: 'Can’t sync right now',
  offline: 'Offline',
};

/** "3 changes to send". */
export function formatUnsentCount(unsentCount: number): string {
  return `${formatCount(unsentCount, 'change')} to send`;
}
