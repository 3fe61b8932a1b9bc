import Calendar from 'lucide-react-native/icons/calendar';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';

import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import { formatLongDate, formatShortDate } from '../../domain/dateText';
import { isOnBreak } from '../../domain/dueDates';
import { useDatePicker } from '../../hooks/useDatePicker';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { selectDueContext } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import GroupRow from '../common/GroupRow';
import MenuSheet, { type MenuItem } from '../common/MenuSheet';
import { showErrorToast } from '../common/showToast';
import { useAccountUpdate } from './useAccountUpdate';

const BREAK_PRESETS = [
  { label: 'For a week', dayCount: 7 },
  { label: 'For 2 weeks', dayCount: 14 },
  { label: 'For a month', dayCount: 30 },
];
const MAX_BREAK_DAYS = 365;

export default function BreakRow(): ReactElement {
  const dueContext = useAppSelector(selectDueContext);
  const isOnline = useAppSelector(selectIsOnline);
  const { pendingUpdate, saveUpdate } = useAccountUpdate();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { today } = dueContext;
  const endDate = isOnBreak(dueContext)
    ? dueContext.remindersPausedUntil
    : null;
  const tomorrow = addDays(today, 1);
  const { openDatePicker, datePicker } = useDatePicker({
    title: 'Take a break until',
    value: endDate ?? tomorrow,
    minimumDate: tomorrow,
    maximumDate: addDays(today, MAX_BREAK_DAYS),
    onChange: startBreak,
  });

  function startBreak(date: CalendarDate): Promise<void> {
    return saveUpdate(
      { remindersPausedUntil: date },
      `On a break until ${formatLongDate(date, today)}`,
    );
  }

  function endBreak(): Promise<void> {
    return saveUpdate({ remindersPausedUntil: null }, 'Welcome back');
  }

  function handlePress(): void {
    if (!isOnline) {
      showErrorToast(OFFLINE_MESSAGE);
    } else if (!pendingUpdate) {
      setIsSheetVisible(true);
    }
  }

  const presetItems = BREAK_PRESETS.map(({ label, dayCount }): MenuItem => {
    const date = addDays(today, dayCount);
    return {
      icon: Moon,
      label,
      value: `Until ${formatShortDate(date, today)}`,
      onPress: () => startBreak(date),
    };
  });
  const items: MenuItem[] = [
    ...(endDate ? [{ icon: Sun, label: 'End break', onPress: endBreak }] : []),
    ...presetItems,
    { icon: Calendar, label: 'Pick a date', onPress: openDatePicker },
  ];
  const statusText = endDate
    ? `Until ${formatShortDate(endDate, today)}`
    : 'Off';

  return (
    <>
      <GroupRow
        icon={Moon}
        label="Take a break"
        value={pendingUpdate ? 'Saving…' : statusText}
        onPress={handlePress}
      />
      <MenuSheet
        isVisible={isSheetVisible}
        title={
          endDate
            ? `Your break ends on ${formatLongDate(endDate, today)}`
            : 'Take a break'
        }
        items={items}
        onClose={() => setIsSheetVisible(false)}
      />
      {datePicker}
    </>
  );
}
