import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectUser } from '../../src/store/session/sessionSelectors';
import { updateAccount } from '../../src/store/session/sessionThunks';
import { renderApp } from '../support/renderApp';
import { createSignedInDevice } from '../support/testDevice';
import { enterText, pressButton } from '../support/userActions';

async function renderWithName(name: string) {
  const device = await createSignedInDevice();
  await renderApp(device, 'ProfileEdit');
  await enterText('Your name', name);
  return device;
}

test('saves a name without surrounding whitespace', async () => {
  const device = await renderWithName('  Ada King ');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(device.select(selectUser)?.displayName).toBe('Ada King');
});

test('rejects a blank name', async () => {
  await renderWithName(' ');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name');
});

test('preserves a birthday that another device set while the form was open', async () => {
  const device = await renderWithName('Ada King');
  const otherDevice = await createSignedInDevice({ phone: device.phone });
  await otherDevice.dispatch(updateAccount({ birthday: '1990-12-10' }));

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(device.select(selectUser)?.birthday).toBe('1990-12-10');
});

test('retains the typed name when the save fails offline', async () => {
  const device = await renderWithName('Ada King');
  await act(async () => device.goOffline());

  await pressButton('Save');

  await screen.findByText('Needs a connection');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ada King');
});

test('asks before discarding a change', async () => {
  await renderWithName('Ada King');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    await screen.findByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});
