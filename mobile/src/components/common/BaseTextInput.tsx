import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import type { Theme } from '../../theme/theme';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { useThemedStyles } from '../../theme/useThemedStyles';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, borderless `TextInput`. The enclosing field draws the frame and the focus state. */
export default function BaseTextInput({
  style,
  ...inputProps
}: BaseTextInputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      // Android draws the selection at the colour's own opacity, and an opaque one would hide the text.
      selectionColor={
        Platform.OS === 'android' ? colors.accentTint : colors.accentText
      }
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // No lineHeight: it misaligns the text of a single-line input on iOS.
    input: {
      minWidth: 0,
      padding: 0,
      fontFamily: fonts.regular,
      fontSize: 17,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
