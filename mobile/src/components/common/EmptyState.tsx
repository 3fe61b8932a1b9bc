import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import LoadingState from './LoadingState';
import type { Action } from './types';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of `icon`. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Shows a spinner under the message. */
  isLoading?: boolean;
  action?: Action;
  secondaryAction?: Action;
}

export default function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  isLoading = false,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={72} />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {isLoading && (
        <View>
          <LoadingState />
        </View>
      )}
      {action && (
        <View style={[styles.actions, illustration ? styles.fullWidth : null]}>
          <Button {...action} />
          {secondaryAction && (
            <Button {...secondaryAction} variant="secondary" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  illustration: { marginBottom: spacing.sm },
  icon: { marginVertical: spacing.lg },
  message: { maxWidth: 290, marginTop: spacing.sm },
  actions: {
    minWidth: 220,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.lg,
  },
  fullWidth: { alignSelf: 'stretch' },
});
