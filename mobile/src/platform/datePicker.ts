import type { ComponentType } from 'react';

/** Every date is a local calendar date, `YYYY-MM-DD`. */
export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export type DatePicker = ComponentType<DatePickerProps>;
