import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { addDays, type CalendarDate } from '../../domain/calendarDate';
import { formatLongDate, formatShortDate } from '../../domain/dateText';
import { getSnoozeOptions } from '../../domain/dueDates';
import { getFirstName } from '../../domain/names';
import { useDatePicker } from '../../hooks/useDatePicker';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import type { AppThunk } from '../../store/store';
import { LIMITS, type Friend } from '../../types/api';
import MenuSheet, { type MenuItem } from '../common/MenuSheet';
import { useSaveEdit } from '../records/useSaveEdit';
import { useUndoAction } from '../records/useUndoAction';

interface SnoozeSheetProps {
  friend: Friend;
  isVisible: boolean;
  onClose: () => void;
}

export default function SnoozeSheet({
  friend,
  isVisible,
  onClose,
}: SnoozeSheetProps): ReactElement {
  const saveEdit = useSaveEdit('snoozeFriend');
  const createUndoAction = useUndoAction();
  const today = useAppSelector(selectToday);
  const tomorrow = addDays(today, 1);
  const { openDatePicker, datePicker } = useDatePicker({
    title: 'Snooze until',
    value: tomorrow,
    minimumDate: tomorrow,
    maximumDate: addDays(today, LIMITS.maxIntervalDays),
    onChange: snoozeUntil,
  });

  function createSnoozeEdit(dueDateOverride: CalendarDate | null): AppThunk {
    return updateRecord('friend', friend.id, { dueDateOverride });
  }

  function snoozeUntil(date: CalendarDate): Promise<void> {
    return saveEdit(createSnoozeEdit(date), {
      successMessage: `Snoozed until ${formatLongDate(date, today)}`,
      successActions: [
        createUndoAction(createSnoozeEdit(friend.dueDateOverride)),
      ],
      failureMessage: 'Couldn’t snooze. Try again.',
    });
  }

  const items: MenuItem[] = [
    ...getSnoozeOptions(today).map(({ label, date }) => ({
      icon: Clock,
      label,
      value: formatShortDate(date, today),
      onPress: () => snoozeUntil(date),
    })),
    { icon: Calendar, label: 'Pick a date', onPress: openDatePicker },
  ];

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={`Remind me about ${getFirstName(friend.name)}`}
        items={items}
        onClose={onClose}
      />
      {datePicker}
    </>
  );
}
