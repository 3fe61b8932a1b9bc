import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function Chip({
  label,
  isSelected,
  onPress,
  style,
}: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="label"
          align="center"
          color={isSelected ? 'onSelected' : 'text'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      minHeight: sizes.compactControl,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.full,
    },
    selected: {
      borderColor: colors.selected,
      backgroundColor: colors.selected,
    },
  });
