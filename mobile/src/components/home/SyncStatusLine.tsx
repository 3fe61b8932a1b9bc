import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useAppSelector } from '../../store/hooks';
import {
  isSyncInterrupted,
  selectSyncStatus,
  selectUnsentCount,
} from '../../store/sync/syncSelectors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { formatUnsentCount, SYNC_STATUS_LABELS } from '../sync/syncStatusText';

// An ordinary push ends sooner, so an edit does not shift the screen.
const SLOW_PUSH_THRESHOLD_MS = 2_000;

export default function SyncStatusLine(): ReactElement | null {
  const status = useAppSelector(selectSyncStatus);
  const unsentCount = useAppSelector(selectUnsentCount);
  const isPushSlow = useDelayedFlag(unsentCount > 0, SLOW_PUSH_THRESHOLD_MS);

  const isInterrupted = isSyncInterrupted(status);
  if (!isInterrupted && !isPushSlow) {
    return null;
  }

  const detail =
    unsentCount > 0
      ? formatUnsentCount(unsentCount)
      : 'changes will sync later';

  return (
    <View accessible role="status" style={styles.line}>
      <Icon
        icon={isInterrupted ? CloudOff : CloudUpload}
        size={14}
        color="textSecondary"
      />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {isInterrupted ? SYNC_STATUS_LABELS[status] : 'Syncing'} · {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
