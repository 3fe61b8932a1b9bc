import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toneRoles, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export default function Badge({
  label,
  tone = 'accent',
  icon,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = toneRoles[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 2.5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
