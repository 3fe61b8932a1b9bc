import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';

export default function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      padding: 14,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
  });
