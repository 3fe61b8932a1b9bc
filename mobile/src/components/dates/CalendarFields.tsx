import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import Hint from '../common/Hint';
import PickerRow from '../common/PickerRow';
import RowGroup from '../common/RowGroup';
import TextField from '../common/TextField';
import FriendPickerRow from '../friends/FriendPickerRow';
import { DAY_OPTIONS, MONTH_OPTIONS } from './dateOptions';
import type { DateValues } from './dateSchema';

interface CalendarFieldsProps {
  control: Control<DateValues>;
  isFriendLocked: boolean;
}

/** The friend, month, day and year of the date form. */
export default function CalendarFields({
  control,
  isFriendLocked,
}: CalendarFieldsProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  const friendId = useController({
    control,
    name: 'friendId',
    rules: { deps: 'kind' },
  });
  const month = useController({
    control,
    name: 'month',
    rules: { deps: ['day', 'yearText'] },
  });
  const day = useController({
    control,
    name: 'day',
    rules: { deps: 'yearText' },
  });
  const year = useController({ control, name: 'yearText' });

  const isLeapDay = month.field.value === 2 && day.field.value === 29;

  return (
    <>
      <View>
        <RowGroup>
          <FriendPickerRow
            friendId={friendId.field.value || null}
            error={friendId.fieldState.error?.message}
            isDisabled={isFriendLocked}
            onChange={friendId.field.onChange}
          />
          <PickerRow
            icon={Calendar}
            label="Month"
            options={MONTH_OPTIONS}
            value={month.field.value}
            onChange={month.field.onChange}
          />
          <PickerRow
            icon={CalendarDays}
            label="Day"
            options={DAY_OPTIONS}
            value={day.field.value}
            error={day.fieldState.error?.message}
            onChange={day.field.onChange}
          />
        </RowGroup>
        {isLeapDay && (
          <Hint
            icon={Info}
            text="Outside leap years, we keep it on 28 February."
          />
        )}
      </View>
      <TextField
        ref={year.field.ref}
        label="Year"
        placeholder={
          kind === 'birthday'
            ? 'Optional, to show their age'
            : 'Optional, to count the years'
        }
        keyboardType="number-pad"
        value={year.field.value}
        error={year.fieldState.error?.message}
        onChangeText={year.field.onChange}
      />
    </>
  );
}
