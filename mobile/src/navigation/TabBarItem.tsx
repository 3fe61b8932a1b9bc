import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import { opacities, radii, sizes, spacing } from '../theme/metrics';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { useThemedStyles } from '../theme/useThemedStyles';

const MAX_BADGE_COUNT = 99;
// The bar has a fixed height, like the system's tab bar.
const MAX_FONT_SCALE = 1.15;

interface TabBarItemProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export default function TabBarItem({
  label,
  icon: Icon,
  isSelected,
  badgeCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const hasBadge = badgeCount > 0 && !isSelected;

  return (
    <Pressable
      role="tab"
      aria-label={hasBadge ? `${label}, ${badgeCount} new` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.item,
        isSelected ? styles.selected : styles.unselected,
        pressed && styles.pressed,
      ]}
    >
      <View>
        <Icon
          size={22}
          color={isSelected ? colors.onSelected : colors.textSecondary}
          strokeWidth={isSelected ? 2.2 : 1.9}
        />
        {hasBadge && (
          <View style={styles.badge}>
            <AppText
              variant="captionStrong"
              color="onAccent"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </AppText>
          </View>
        )}
      </View>
      {isSelected && (
        <AppText
          variant="label"
          color="onSelected"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      borderRadius: radii.full,
    },
    selected: { paddingHorizontal: 18, backgroundColor: colors.selected },
    unselected: { width: 64, minWidth: sizes.touchTarget, flexShrink: 1 },
    pressed: { opacity: opacities.pressed },
    label: { fontSize: 14 },
    badge: {
      position: 'absolute',
      top: -8,
      right: -10,
      minWidth: 18,
      height: 18,
      paddingHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
  });
