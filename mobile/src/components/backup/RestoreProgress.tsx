import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import ProgressRing from '../common/ProgressRing';

const RING_SIZE = 112;

interface RestoreProgressProps {
  /** From 0 to 1. */
  progress: number;
}

export default function RestoreProgress({
  progress,
}: RestoreProgressProps): ReactElement {
  const percent = Math.floor(progress * 100);

  return (
    <EmptyState
      illustration={
        <View
          accessible
          role="progressbar"
          aria-label="Restored"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.ring}
        >
          <ProgressRing
            progress={progress}
            size={RING_SIZE}
            strokeWidth={6}
            color="accentText"
          />
          <AppText variant="title" maxFontSizeMultiplier={1.4}>
            {percent}%
          </AppText>
        </View>
      }
      title="Bringing it all back"
      message="Keep Fondly open for a moment."
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
});
