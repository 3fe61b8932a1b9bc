import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { CalendarDate } from '../domain/calendarDate';
import { usePlatform } from './usePlatform';

export interface DatePickerOptions {
  title: string;
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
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

  function handleConfirm(date: CalendarDate): void {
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
