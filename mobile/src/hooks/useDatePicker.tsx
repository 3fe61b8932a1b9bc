import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../store/hooks';

/** Every date is a local calendar date, `YYYY-MM-DD`. */
export interface DatePickerOptions {
  title: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  onChange: (date: string) => void;
}

interface DatePickerControl {
  openDatePicker: () => void;
  datePicker: ReactElement;
}

export function useDatePicker({
  onChange,
  ...pickerProps
}: DatePickerOptions): DatePickerControl {
  const { DatePicker } = usePlatform();
  const [isVisible, setIsVisible] = useState(false);

  function openDatePicker(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  function handleConfirm(date: string): void {
    setIsVisible(false);
    onChange(date);
  }

  return {
    openDatePicker,
    datePicker: (
      <DatePicker
        {...pickerProps}
        isVisible={isVisible}
        onConfirm={handleConfirm}
        onCancel={() => setIsVisible(false)}
      />
    ),
  };
}
