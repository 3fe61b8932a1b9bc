import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import AppText from './AppText';
import Wordmark from './Wordmark';

interface LargeHeaderProps {
  /** Without a title the header shows the wordmark. */
  title?: string;
  actions?: ReactNode;
}

export default function LargeHeader({
  title,
  actions,
}: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {title === undefined ? (
          <Wordmark />
        ) : (
          <AppText
            role="heading"
            variant="largeTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    marginBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
