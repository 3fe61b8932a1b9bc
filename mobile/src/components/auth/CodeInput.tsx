import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import {
  CodeField,
  type RenderCellOptions,
} from 'react-native-confirmation-code-field';

import { extractCode } from './extractCode';
import { opacities, radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { LIMITS } from '../../types/api';
import AppText from '../common/AppText';

// Room for a pasted message: the default, cellCount, would truncate "123 456" to five digits.
const MAX_INPUT_LENGTH = 300;

interface CodeInputProps {
  ref: Ref<TextInput>;
  code: string;
  isInvalid: boolean;
  isEnabled: boolean;
  onChange: (code: string) => void;
}

export default function CodeInput({
  ref,
  code,
  isInvalid,
  isEnabled,
  onChange,
}: CodeInputProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  const renderCell = ({ index, symbol, isFocused }: RenderCellOptions) => (
    <View
      key={index}
      aria-hidden
      style={[
        styles.cell,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {isFocused && isEnabled ? (
        <View style={styles.cursor} />
      ) : (
        <AppText variant="largeTitle" maxFontSizeMultiplier={1.3}>
          {symbol}
        </AppText>
      )}
    </View>
  );

  return (
    <CodeField
      ref={ref}
      aria-label={`${LIMITS.codeLength}-digit code`}
      autoFocus
      cellCount={LIMITS.codeLength}
      keyboardType="number-pad"
      maxLength={MAX_INPUT_LENGTH}
      textContentType="oneTimeCode"
      value={code}
      onChangeText={text => onChange(extractCode(text, code))}
      renderCell={renderCell}
      rootStyle={[styles.cells, !isEnabled && styles.disabled]}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cells: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 400,
      gap: spacing.sm,
    },
    cell: {
      flex: 1,
      aspectRatio: 0.88,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.control,
      borderRadius: radii.field,
      backgroundColor: colors.control,
    },
    disabled: { opacity: opacities.disabled },
    invalid: { borderColor: colors.danger },
    focused: { borderColor: colors.accentText },
    cursor: {
      width: 2,
      height: 26,
      borderRadius: radii.full,
      backgroundColor: colors.accentText,
    },
  });
