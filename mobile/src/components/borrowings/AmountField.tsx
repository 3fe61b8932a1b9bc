import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
  type TextInput,
} from 'react-native';

import { getCurrencySymbol } from '../../domain/currencies';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';
import AppText from '../common/AppText';
import BaseTextInput from '../common/BaseTextInput';
import FieldError from '../common/FieldError';
import { getFittedFontSize } from './getFittedFontSize';

const MAX_FONT_SIZE = 56;
const MIN_FONT_SIZE = 15;
const LINE_HEIGHT = 68;
const PLACEHOLDER = '0';

interface AmountFieldProps {
  /** Lets the form focus the input when it is invalid. */
  ref: Ref<Pick<TextInput, 'focus'>>;
  value: string;
  currency: string;
  error?: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

export default function AmountField({
  ref,
  value,
  currency,
  error,
  autoFocus,
  onChangeText,
}: AmountFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const { width } = useWindowDimensions();
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  const symbol = getCurrencySymbol(currency);
  const visibleText = value || PLACEHOLDER;
  const fittedFontSize = getFittedFontSize(
    symbol + visibleText,
    width - 4 * spacing.gutter,
    MAX_FONT_SIZE,
  );
  const fontSize = Math.max(fittedFontSize, MIN_FONT_SIZE);
  const textStyle = [styles.text, { fontSize }];

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={styles.line}
      >
        <AppText
          aria-hidden
          allowFontScaling={false}
          color="textSecondary"
          style={textStyle}
        >
          {symbol}
        </AppText>
        <View style={styles.inputFrame}>
          {/* An input has no intrinsic width. This invisible copy gives it that of its text, which centres the line. */}
          <AppText
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[textStyle, styles.invisible]}
          >
            {visibleText}
          </AppText>
          <BaseTextInput
            ref={inputRef}
            aria-label="Amount"
            accessibilityHint={error ?? `In ${currency}`}
            value={value}
            placeholder={PLACEHOLDER}
            inputMode="decimal"
            autoComplete="off"
            autoFocus={autoFocus}
            allowFontScaling={false}
            onChangeText={onChangeText}
            style={[styles.input, { fontSize }]}
          />
        </View>
      </Pressable>
      <FieldError message={error} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 22, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', justifyContent: 'center', overflow: 'hidden' },
  text: { fontFamily: fonts.bold, lineHeight: LINE_HEIGHT },
  inputFrame: { flexShrink: 1 },
  invisible: { opacity: 0 },
  // Extends past the frame, so that the caret and the next digit never scroll the text.
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -MAX_FONT_SIZE,
    fontFamily: fonts.bold,
  },
});
