import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import FieldLabel from './FieldLabel';
import Icon from './Icon';
import Touchable from './Touchable';
import type { OptionGroupProps } from './types';

// In a narrower window, a label such as "Friendiversary" needs smaller type to fit its tile.
const MIN_REGULAR_WIDTH = 360;

interface OptionTilesProps<Value> extends OptionGroupProps<Value> {
  isLabelHidden?: boolean;
}

export default function OptionTiles<Value>({
  label,
  options,
  value,
  onChange,
  isLabelHidden = false,
}: OptionTilesProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <View>
      {!isLabelHidden && <FieldLabel label={label} />}
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'accentText' : 'textSecondary';
          const regularVariant = isSelected ? 'label' : 'footnoteMedium';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.tile,
                isLargeText && styles.wideTile,
                isSelected && styles.selected,
              ]}
            >
              {option.icon && (
                <Icon icon={option.icon} size={24} color={color} />
              )}
              <AppText
                variant={isNarrow ? 'captionStrong' : regularVariant}
                color={color}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: sizes.touchTarget,
      minHeight: 68,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.control,
      borderRadius: radii.field,
      backgroundColor: colors.control,
    },
    wideTile: { flexBasis: '40%' },
    selected: {
      borderColor: colors.accentText,
      backgroundColor: colors.accentTint,
    },
  });
