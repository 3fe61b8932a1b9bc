import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import {
  addDays,
  getLaterDate,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
} from '../../domain/calendarDate';
import { formatDay } from '../../domain/dateText';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import DateRow from '../common/DateRow';
import RowGroup from '../common/RowGroup';
import FriendPickerRow from '../friends/FriendPickerRow';
import type { BorrowingValues } from './borrowingSchema';
import CurrencyRow from './CurrencyRow';

/** The due date picker opens this many days ahead. */
const SUGGESTED_DURATION_DAYS = 14;

interface BorrowingDetailRowsProps {
  control: Control<BorrowingValues>;
  isFriendLocked: boolean;
}

export default function BorrowingDetailRows({
  control,
  isFriendLocked,
}: BorrowingDetailRowsProps): ReactElement {
  const today = useAppSelector(selectToday);
  const kind = useWatch({ control, name: 'kind' });
  const friendId = useController({ control, name: 'friendId' });
  const currency = useController({
    control,
    name: 'currency',
    rules: { deps: 'amountText' },
  }).field;
  const date = useController({
    control,
    name: 'date',
    rules: { deps: 'dueDate' },
  }).field;
  const { field: dueDate, fieldState: dueDateState } = useController({
    control,
    name: 'dueDate',
  });

  const pickerDueDate = getLaterDate(
    date.value,
    dueDate.value ?? addDays(today, SUGGESTED_DURATION_DAYS),
  );

  return (
    <RowGroup>
      <FriendPickerRow
        friendId={friendId.field.value}
        error={friendId.fieldState.error?.message}
        isDisabled={isFriendLocked}
        onChange={friendId.field.onChange}
      />
      {kind === 'money' && (
        <CurrencyRow value={currency.value} onChange={currency.onChange} />
      )}
      <DateRow
        icon={Calendar}
        label="Date"
        value={date.value}
        valueLabel={formatDay(date.value, today)}
        minimumDate={MIN_CALENDAR_DATE}
        maximumDate={MAX_CALENDAR_DATE}
        onChange={date.onChange}
      />
      <DateRow
        icon={CalendarClock}
        label="Due back"
        value={pickerDueDate}
        valueLabel={
          dueDate.value ? formatDay(dueDate.value, today) : 'Optional'
        }
        minimumDate={date.value}
        maximumDate={MAX_CALENDAR_DATE}
        error={dueDateState.error?.message}
        onChange={dueDate.onChange}
        onClear={dueDate.value ? () => dueDate.onChange(null) : undefined}
      />
    </RowGroup>
  );
}
