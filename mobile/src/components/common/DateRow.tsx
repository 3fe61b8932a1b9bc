import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  useDatePicker,
  type DatePickerOptions,
} from '../../hooks/useDatePicker';
import GroupRow from './GroupRow';
import IconButton from './IconButton';

interface DateRowProps extends Omit<DatePickerOptions, 'title'> {
  icon: LucideIcon;
  label: string;
  /** The text in the row. `value` is the date at which the picker opens. */
  valueLabel: string;
  /** Shows a button that removes an optional date. */
  onClear?: () => void;
  error?: string;
}

export default function DateRow({
  icon,
  label,
  valueLabel,
  onClear,
  error,
  ...pickerOptions
}: DateRowProps): ReactElement {
  const { openDatePicker, datePicker } = useDatePicker({
    ...pickerOptions,
    title: label,
  });

  return (
    <View>
      <GroupRow
        icon={icon}
        label={label}
        value={valueLabel}
        error={error}
        onPress={openDatePicker}
        action={
          onClear && (
            <IconButton
              icon={CircleX}
              label={`Remove ${label.toLowerCase()}`}
              color="textSecondary"
              onPress={onClear}
            />
          )
        }
      />
      {datePicker}
    </View>
  );
}
