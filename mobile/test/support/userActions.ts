import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCurrentRoute } from './renderApp';

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Also waits for the promise that the press handler returns, so it does not fit a held response. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

/** Opens the wheel of the `PickerRow` labelled `label`, selects the option at `index`, and closes it. */
export async function selectPickerIndex(
  label: string,
  index: number,
): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  const picker = await waitFor(() => screen.UNSAFE_getByType(Picker));
  await act(async () => fireEvent(picker, 'valueChange', undefined, index));
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Done')).not.toBeOnTheScreen());
}

/** Presses Save and waits until the form's screen has closed. */
export async function saveAndClose(): Promise<void> {
  const formRouteName = getCurrentRoute().name;
  await pressButton('Save');
  await waitFor(() => expect(getCurrentRoute().name).not.toBe(formRouteName));
}

/** Also keeps the sheet's exit timer from outliving the test. */
export async function waitUntilLogSheetCloses(): Promise<void> {
  await waitFor(() =>
    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen(),
  );
}
