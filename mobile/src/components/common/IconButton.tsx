import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import type { ColorRole } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import Icon from './Icon';
import Touchable from './Touchable';
import type { Action } from './types';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: 'plain' | 'filled' | 'round';
  color?: ColorRole;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'round' ? 'accentText' : 'text',
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { isPending, handlePress } = useAsyncPress(onPress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending}
      onPress={handlePress}
      style={[styles.button, styles[variant]]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} size={variant === 'plain' ? 22 : 20} color={color} />
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: { borderRadius: radii.full },
    filled: { borderRadius: radii.control, backgroundColor: colors.control },
    round: { borderRadius: radii.full, backgroundColor: colors.surface },
  });
