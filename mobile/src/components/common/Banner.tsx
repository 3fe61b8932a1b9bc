import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconButton from './IconButton';
import IconTile from './IconTile';
import type { Action } from './types';

interface BannerProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
}

const MIN_INLINE_WIDTH = 360;

export default function Banner({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();

  const isActionInline = width / fontScale >= MIN_INLINE_WIDTH;
  const actionButton = action && (
    <Button {...action} variant="text" size="small" />
  );

  return (
    <Card style={[styles.banner, onDismiss && styles.dismissible]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {message}
          </AppText>
        )}
        {!isActionInline && actionButton && (
          <View style={styles.stackedAction}>{actionButton}</View>
        )}
      </View>
      <View style={styles.controls}>
        {isActionInline && actionButton}
        {onDismiss && (
          <IconButton
            icon={X}
            label="Dismiss"
            color="textSecondary"
            onPress={onDismiss}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  dismissible: { paddingRight: spacing.xs },
  texts: {
    flex: 1,
    gap: 1,
    paddingVertical: 2,
    marginLeft: spacing.md,
    marginRight: spacing.sm,
  },
  stackedAction: { alignItems: 'flex-start', marginVertical: -spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
