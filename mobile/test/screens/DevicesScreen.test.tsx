import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { signIn } from '../support/accounts';
import { renderApp } from '../support/renderApp';
import { createSignedInDevice, createTestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

async function renderWithSecondDevice() {
  const device = await createSignedInDevice();
  const secondDevice = await createTestDevice();
  secondDevice.platform.deviceInfo.deviceName = 'Pixel 9';
  await signIn(secondDevice, device.phone);
  await renderApp(device, 'Devices');
  await screen.findByText('Pixel 9');
  return device;
}

test('lists this device before a more recently used one', async () => {
  await renderWithSecondDevice();

  const [firstButton, secondButton] = screen.getAllByRole('button', {
    name: /^Sign out/,
  });

  expect(firstButton).toHaveAccessibleName('Sign out this device');
  expect(secondButton).toHaveAccessibleName('Sign out Pixel 9');
});

test('removes a device that was signed out', async () => {
  await renderWithSecondDevice();

  await pressButton('Sign out Pixel 9');
  await pressButton('Sign it out');

  await screen.findByText('That device is signed out');
  expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen();
});

test('shows a failed sign-out in the dialog', async () => {
  const device = await renderWithSecondDevice();
  await pressButton('Sign out Pixel 9');
  await act(async () => device.goOffline());

  await pressButton('Sign it out');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Needs a connection',
  );
});

test('signs this device out', async () => {
  await renderWithSecondDevice();

  await pressButton('Sign out this device');
  const dialog = within(screen.getByLabelText('Sign out?'));
  fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByLabelText('Your phone number')).toBeOnTheScreen();
});

test('loads the list when the connection returns', async () => {
  const device = await createSignedInDevice();
  device.goOffline();
  await renderApp(device, 'Devices');
  await screen.findByText('Needs a connection');

  await act(() => device.goOnline());

  expect(await screen.findByText('This device')).toBeOnTheScreen();
});
