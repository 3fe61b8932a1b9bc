import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';

interface LoadingStateProps {
  message?: string;
}

export default function LoadingState({
  message,
}: LoadingStateProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? 'Loading'}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
