import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  isSyncInterrupted,
  selectFirstSyncPulledCount,
  selectSyncStatus,
} from '../../store/sync/syncSelectors';
import { requestSync } from '../../store/sync/syncThunks';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import Orbit from '../common/Orbit';
import { FRIEND_SATELLITES } from '../common/satellites';

export default function FirstSyncState(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const pulledCount = useAppSelector(selectFirstSyncPulledCount);

  if (isSyncInterrupted(status)) {
    return (
      <ErrorState
        title="Your friends aren’t here yet"
        message={
          status === 'offline'
            ? 'Connect once to bring them to this phone. After that, Fondly works offline.'
            : 'We couldn’t reach Fondly. We’ll keep trying.'
        }
        onRetry={() => dispatch(requestSync())}
      />
    );
  }

  return (
    <EmptyState
      illustration={<Orbit satellites={FRIEND_SATELLITES} />}
      title="Bringing your friends over…"
      message={
        pulledCount > 0
          ? `${formatCount(pulledCount, 'item')} so far`
          : 'This happens once on each phone.'
      }
      isLoading
    />
  );
}
