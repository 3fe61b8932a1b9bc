import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import type { Action } from './types';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export default function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="text" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  // At a large text size, the padding keeps the next row off the descenders.
  title: { flexShrink: 1, paddingVertical: spacing.sm },
});
