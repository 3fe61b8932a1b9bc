import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import type { Action } from './types';

const VARIANT_ROLES = {
  primary: { fill: 'accent', foreground: 'onAccent' },
  secondary: { fill: 'control', foreground: 'text' },
  danger: { fill: 'dangerTint', foreground: 'danger' },
  text: { fill: null, foreground: 'accentText' },
  muted: { fill: 'control', foreground: 'textSecondary' },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_ROLES;
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, handlePress } = useAsyncPress(onPress);

  const isBusy = isLoading || isPending;
  const isText = variant === 'text';
  const { fill, foreground } = VARIANT_ROLES[isDisabled ? 'muted' : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View
        style={
          isText
            ? null
            : [
                styles.shape,
                styles[size],
                fill && { backgroundColor: colors[fill] },
              ]
        }
      >
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && (
            <Icon
              icon={icon}
              size={size === 'small' ? 16 : 18}
              color={foreground}
            />
          )}
          <AppText
            variant="bodyStrong"
            color={foreground}
            align="center"
            style={[styles.label, labelStyles[size]]}
          >
            {label}
          </AppText>
        </View>
        {isBusy && (
          <ActivityIndicator
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  shape: {
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.field, borderRadius: radii.field },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  small: { minHeight: sizes.compactControl, borderRadius: 10 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});

const labelStyles = StyleSheet.create({
  large: { fontSize: 16 },
  medium: { fontSize: 15 },
  small: { fontSize: 14 },
});
