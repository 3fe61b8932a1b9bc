import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  isSyncInterrupted,
  selectSyncStatus,
  selectUnsentCount,
  type SyncStatus,
} from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import GroupRow from '../common/GroupRow';
import IconButton from '../common/IconButton';
import { showErrorToast } from '../common/showToast';
import { formatUnsentCount, SYNC_STATUS_LABELS } from '../sync/syncStatusText';

function formatSyncStatus(status: SyncStatus, unsentCount: number): string {
  if (unsentCount === 0) {
    return SYNC_STATUS_LABELS[status];
  }
  const unsentText = formatUnsentCount(unsentCount);
  return status === 'idle'
    ? unsentText
    : `${SYNC_STATUS_LABELS[status]} · ${unsentText}`;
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
      icon={isSyncInterrupted(status) ? CloudOff : CloudCheck}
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
