import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** The default is explicit, so that a right-to-left name stays aligned with its row. */
  align?: 'left' | 'center' | 'right';
}

export default function AppText({
  variant = 'body',
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // iOS fits the height too. A fixed lineHeight never shrinks, so a rounding error would reduce the font to its minimum.
  fitted: { lineHeight: undefined },
});
