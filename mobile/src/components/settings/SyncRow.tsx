import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { formatCount } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSyncStatus,
  selectUnsentCount,
  type SyncStatus,
} from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import GroupRow from '../common/GroupRow';
import IconButton from '../common/IconButton';
import { showErrorToast } from '../common/showToast';

const STATUS_TEXTS: Record<SyncStatus, string> = {
  idle: 'Up to date',
  syncing: 'Syncing…',
  failed: 'Can’t sync right now',
  offline: 'Offline',
};

function formatSyncStatus(status: SyncStatus, unsentCount: number): string {
  if (unsentCount === 0) {
    return STATUS_TEXTS[status];
  }
  const unsentText = `${formatCount(unsentCount, 'change')} to send`;
  return status === 'idle'
    ? unsentText
    : `${STATUS_TEXTS[status]} · ${unsentText}`;
}

export default function SyncRow(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const unsentCount = useAppSelector(selectUnsentCount);

  function handleSync(): Promise<void> {
    return dispatch(syncNow()).catch(error =>
      showErrorToast(getErrorMessage(error)),
    );
  }

  return (
    <GroupRow
      icon={status === 'offline' || status === 'failed' ? CloudOff : CloudCheck}
      label="Sync"
      description={formatSyncStatus(status, unsentCount)}
      action={
        <IconButton
          icon={RefreshCw}
          label="Sync now"
          color="accentText"
          onPress={handleSync}
        />
      }
    />
  );
}
