import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MIN_CALENDAR_DATE,
  type CalendarDate,
} from '../../domain/calendarDate';
import { formatDay } from '../../domain/dateText';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';

interface ContactFormHeaderProps {
  title: string;
  friendId: string;
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export default function ContactFormHeader({
  title,
  friendId,
  date,
  onDateChange,
}: ContactFormHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  const today = useAppSelector(selectToday);
  const friendName = useAppSelector(state => selectFriendName(state, friendId));
  const { openDatePicker, datePicker } = useDatePicker({
    title: 'When was it?',
    value: date,
    minimumDate: MIN_CALENDAR_DATE,
    maximumDate: today,
    onChange: onDateChange,
  });

  const dateLabel = formatDay(date, today);

  return (
    <View>
      <View style={styles.header}>
        <Avatar id={friendId} name={friendName} />
        <View style={[styles.texts, isLargeText && styles.wideTexts]}>
          <AppText role="heading" variant="sheetTitle">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            with {friendName}
          </AppText>
        </View>
        <Button
          label={dateLabel}
          accessibilityLabel={`Date, ${dateLabel}`}
          icon={Calendar}
          variant="secondary"
          size="small"
          onPress={openDatePicker}
        />
      </View>
      {datePicker}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  // Moves the date button to a line of its own.
  wideTexts: { minWidth: '70%' },
});
