import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useAppSelector } from '../../store/hooks';
import {
  selectSyncStatus,
  selectUnsentCount,
  type SyncStatus,
} from '../../store/sync/syncSelectors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

// An ordinary push ends sooner, so an edit does not shift the screen.
const SLOW_PUSH_THRESHOLD_MS = 2_000;

const FAILURE_LABELS: Partial<Record<SyncStatus, string>> = {
  offline: 'Offline',
  failed: 'Can’t sync right now',
};

export default function SyncStatusLine(): ReactElement | null {
  const status = useAppSelector(selectSyncStatus);
  const unsentCount = useAppSelector(selectUnsentCount);
  const isPushSlow = useDelayedFlag(unsentCount > 0, SLOW_PUSH_THRESHOLD_MS);

  const failureLabel = FAILURE_LABELS[status];
  if (!failureLabel && !isPushSlow) {
    return null;
  }

  const detail =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'change')} to send`
      : 'changes will sync later';

  return (
    <View accessible role="status" style={styles.line}>
      <Icon
        icon={failureLabel ? CloudOff : CloudUpload}
        size={14}
        color="textSecondary"
      />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {failureLabel ?? 'Syncing'} · {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
