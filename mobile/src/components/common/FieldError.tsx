import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';
import FootnoteIcon from './FootnoteIcon';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | null | undefined;
  isCentered?: boolean;
}

export default function FieldError({
  message,
  isCentered = false,
}: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }

  return (
    <View
      accessible
      role="alert"
      style={[styles.row, isCentered && styles.centered]}
    >
      <FootnoteIcon icon={CircleAlert} color="danger" />
      <AppText variant="footnote" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: spacing.sm },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
