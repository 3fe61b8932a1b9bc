import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FailedDetail } from '../../domain/failedChangeText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';

/** The texts are complete and selectable, so that the member can copy what cannot be reapplied. */
export default function FailedDetailRow({
  label,
  text,
  storedText,
}: FailedDetail): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={!isLargeText && styles.row}>
      <AppText
        variant="footnote"
        color="textSecondary"
        style={!isLargeText && styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.values, !isLargeText && styles.inlineValues]}>
        <AppText selectable>{text}</AppText>
        {storedText !== undefined && (
          <AppText selectable variant="footnote" color="textSecondary">
            Now: {storedText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { width: 76 },
  values: { gap: 2 },
  inlineValues: { flex: 1 },
});
