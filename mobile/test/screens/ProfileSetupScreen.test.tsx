import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectUser } from '../../src/store/session/sessionSelectors';
import { createPhoneNumber, signIn } from '../support/accounts';
import { findDatePicker, pickDate, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

async function renderProfileSetup(now?: Date) {
  const device = await createTestDevice({ now });
  await signIn(device, createPhoneNumber());
  await device.sync();
  await renderApp(device);
  return device;
}

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

test('saves the name without extra whitespace', async () => {
  const device = await renderProfileSetup();

  submitName('  Alex   Rivera ');

  await findHomeTab();
  expect(device.select(selectUser)?.displayName).toBe('Alex Rivera');
});

test('shares no birthday by default', async () => {
  const device = await renderProfileSetup();

  submitName('Alex');

  await findHomeTab();
  expect(device.select(selectUser)).toMatchObject({
    birthday: null,
    shareBirthday: false,
  });
});

test('saves a shared birthday', async () => {
  const device = await renderProfileSetup();
  fireEvent.press(screen.getByRole('button', { name: 'Birthday, Optional' }));
  await pickDate('1958-04-12');
  fireEvent.press(screen.getByRole('switch', { name: 'Share my birthday' }));

  submitName('Alex');

  await findHomeTab();
  expect(device.select(selectUser)).toMatchObject({
    birthday: '1958-04-12',
    shareBirthday: true,
  });
});

test('offers birthdays from 1900 until today', async () => {
  await renderProfileSetup(new Date(2027, 5, 20, 12));

  fireEvent.press(screen.getByRole('button', { name: 'Birthday, Optional' }));

  expect(await findDatePicker()).toMatchObject({
    minimumDate: '1900-01-01',
    maximumDate: '2027-06-20',
  });
});

test.each([
  ['blank', '  ', 'Enter your name'],
  ['overlong', 'a'.repeat(121), 'Keep it to 120 characters'],
])('rejects a %s name', async (_description, name, expectedMessage) => {
  await renderProfileSetup();

  submitName(name);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each(['granted', 'denied'] as const)(
  'leads to Home after the notification permission is %s',
  async response => {
    const { localNotifications } = (await renderProfileSetup()).platform;
    localNotifications.permissionResponse = response;

    submitName('Alex');

    await findHomeTab();
    expect(localNotifications.permissionStatus).toBe(response);
  },
);

test('retains the name when saving needs a connection', async () => {
  const device = await renderProfileSetup();
  act(() => device.goOffline());

  submitName('Alex');

  await screen.findByText('Needs a connection');
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex');
});

test('goes back to Welcome, for another number', async () => {
  await renderProfileSetup();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByLabelText('Your phone number')).toBeOnTheScreen();
});
