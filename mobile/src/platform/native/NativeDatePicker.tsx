import { type ReactElement, useCallback } from 'react';
import { StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { getLocalDate, getLocalTime } from '../../domain/calendarDate';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { DatePickerProps } from '../datePicker';

// Hermes and the OS can disagree about a historical UTC offset, which would move midnight to another day.
function toLocalNoon(calendarDate: string): Date {
  return getLocalTime(calendarDate, 12);
}

export default function NativeDatePicker({
  isVisible,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();

  const renderHeader = useCallback(
    () => (
      <Text
        accessibilityRole="header"
        style={[styles.title, { color: colors.text }]}
      >
        {title}
      </Text>
    ),
    [colors, title],
  );

  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      date={toLocalNoon(value)}
      // Given only maximumDate, Android's picker starts at 1970.
      minimumDate={toLocalNoon(minimumDate)}
      maximumDate={toLocalNoon(maximumDate)}
      isDarkModeEnabled={isDark}
      buttonTextColorIOS={colors.accentText}
      confirmTextIOS="Done"
      customHeaderIOS={renderHeader}
      onConfirm={date => onConfirm(getLocalDate(date))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    ...typography.headline,
    paddingTop: spacing.lg,
    textAlign: 'center',
  },
});
