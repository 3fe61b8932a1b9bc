import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import Button from './Button';
import FieldError from './FieldError';
import Overlay from './Overlay';
import type { Action } from './types';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A second way to proceed, such as archiving instead of deleting. */
  alternative?: Action;
  error?: string | null;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  alternative,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Overlay isVisible={isVisible} onDismiss={onCancel} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="sheetTitle" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          <FieldError message={error} isCentered />
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              size="medium"
              onPress={onConfirm}
            />
            {alternative && (
              <Button {...alternative} variant="secondary" size="medium" />
            )}
            <Button
              label={cancelLabel}
              variant="secondary"
              size="medium"
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
    },
    dialog: {
      width: '100%',
      maxWidth: 320,
      maxHeight: '90%',
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.separator,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: 20, paddingTop: spacing.xl },
    actions: { gap: spacing.sm, marginTop: spacing.md },
  });
