import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../store/hooks';
import {
  selectSyncStatus,
  selectUnsentCount,
} from '../../store/sync/syncSelectors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Hidden during an ordinary sync, so that each edit does not shift the screen. */
export default function SyncStatusLine(): ReactElement | null {
  const status = useAppSelector(selectSyncStatus);
  const unsentCount = useAppSelector(selectUnsentCount);

  if (status !== 'offline' && status !== 'failed') {
    return null;
  }

  const cause = status === 'offline' ? 'Offline' : 'Can’t sync right now';
  const detail =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'change')} to send`
      : 'changes will sync later';

  return (
    <View accessible role="status" style={styles.line}>
      <Icon icon={CloudOff} size={14} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {cause} · {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
