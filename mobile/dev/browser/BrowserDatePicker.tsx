import { useState, type FormEvent, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '../../src/platform/datePicker';
import './BrowserDatePicker.css';

function DatePickerForm({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);

  const handleSubmit = (event: FormEvent) => {
    event.preventDefault();
    onConfirm(date);
  };

  return (
    <form className="date-picker" onSubmit={handleSubmit}>
      <div>
        <h2>{title}</h2>
        <input
          type="date"
          aria-label="Picked date"
          required
          value={date}
          min={minimumDate}
          max={maximumDate}
          onChange={event => setDate(event.target.value)}
        />
        <button type="submit">Confirm date</button>
      </div>
      <button type="button" onClick={onCancel}>
        Cancel
      </button>
    </form>
  );
}

/** The browser's date input, in a sheet that resembles the iOS picker. */
export default function BrowserDatePicker(
  props: DatePickerProps,
): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }

  return (
    <Modal transparent onRequestClose={props.onCancel}>
      <DatePickerForm {...props} />
    </Modal>
  );
}
