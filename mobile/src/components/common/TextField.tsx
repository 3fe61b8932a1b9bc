import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNumber } from '../../domain/text';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import BaseTextInput, { type BaseTextInputProps } from './BaseTextInput';
import FieldError from './FieldError';
import FieldLabel from './FieldLabel';
import Hint from './Hint';

export interface TextFieldProps extends Omit<
  BaseTextInputProps,
  'maxLength' | 'style'
> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength` it never truncates: the form reports the excess. */
  characterLimit?: number;
  /** A control on the left of the input, or above it at a large text size. */
  leading?: ReactNode;
}

export default function TextField({
  label,
  value,
  error,
  hint,
  characterLimit,
  leading,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <FieldLabel label={label} />
      <View style={isLargeText ? styles.column : styles.row}>
        {leading}
        <View
          style={[
            styles.frame,
            !isLargeText && styles.inlineFrame,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
        >
          <BaseTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            {...inputProps}
            value={value}
            multiline={multiline}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, multiline && styles.multiline]}
          />
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              align="right"
              color={value.length > characterLimit ? 'danger' : 'textSecondary'}
              style={styles.counter}
            >
              {`${formatNumber(value.length)} / ${formatNumber(characterLimit)}`}
            </AppText>
          )}
        </View>
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && <Hint text={hint} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    column: { gap: spacing.sm },
    inlineFrame: { flex: 1 },
    frame: {
      borderWidth: 1,
      borderColor: colors.control,
      borderRadius: radii.field,
      backgroundColor: colors.control,
    },
    focused: { borderColor: colors.accentText },
    invalid: { borderColor: colors.danger },
    input: {
      minHeight: sizes.field - 2,
      paddingHorizontal: 13,
      paddingVertical: spacing.sm,
    },
    multiline: {
      ...typography.body,
      minHeight: 84,
      maxHeight: 180,
      paddingTop: 11,
      textAlignVertical: 'top',
    },
    counter: {
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingBottom: 10,
    },
  });
