import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { addDays } from '../../src/domain/calendarDate';
import { selectToday } from '../../src/store/device/deviceSelectors';
import { selectFriends } from '../../src/store/records/recordSelectors';
import { selectUser } from '../../src/store/session/sessionSelectors';
import { updateAccount } from '../../src/store/session/sessionThunks';
import { getCurrentRoute, pickDate, renderApp } from '../support/renderApp';
import { seedFriend } from '../support/seedRecords';
import { createSignedInDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

const getDiscoverySwitch = () =>
  screen.getByRole('switch', { name: 'Let friends find me' });

async function confirmSignOut() {
  await pressButton('Sign out');
  const dialog = within(await screen.findByLabelText('Sign out?'));
  fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
}

async function renderSettings() {
  const device = await createSignedInDevice();
  await renderApp(device, 'Settings');
  return device;
}

test.each([
  ['Edit profile, Ada Lovelace', 'ProfileEdit'],
  ['Notifications, On', 'NotificationSettings'],
  ['Blocked members', 'BlockedMembers'],
  ['Privacy', 'Privacy'],
  ['Choose from contacts', 'ContactImport'],
  ['Backup', 'Backup'],
])('the row "%s" opens %s', async (rowName, routeName) => {
  await renderSettings();

  await pressButton(rowName);

  await waitFor(() => expect(getCurrentRoute().name).toBe(routeName));
});

describe('account switches', () => {
  test('saves birthday sharing', async () => {
    const device = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Share my birthday' }));

    await waitFor(() =>
      expect(device.select(selectUser)?.shareBirthday).toBe(true),
    );
  });

  test('shows the pending value before the response arrives', async () => {
    const device = await renderSettings();
    const response = device.network.holdNextResponse('/account');

    fireEvent.press(getDiscoverySwitch());

    expect(getDiscoverySwitch()).not.toBeChecked();
    expect(getDiscoverySwitch()).toBeBusy();
    response.release();
    await waitFor(() => expect(getDiscoverySwitch()).not.toBeBusy());
  });

  test('reverts with a message after a server error', async () => {
    const device = await renderSettings();
    device.network.failNext('/account', { status: 500 });

    fireEvent.press(getDiscoverySwitch());

    await screen.findByText('Something went wrong. Try again.');
    await waitFor(() => expect(getDiscoverySwitch()).toBeChecked());
  });

  test('needs a connection', async () => {
    const device = await renderSettings();
    await act(async () => device.goOffline());

    fireEvent.press(getDiscoverySwitch());

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('break', () => {
  test('lasts until a picked date', async () => {
    const device = await renderSettings();
    const endDate = addDays(device.select(selectToday), 45);

    await pressButton('Take a break, Off');
    await pressButton('Pick a date');
    await pickDate(endDate);

    await screen.findByText(/^On a break until/);
    expect(device.select(selectUser)?.remindersPausedUntil).toBe(endDate);
  });

  test('is off on its end date', async () => {
    const device = await createSignedInDevice();
    await device.dispatch(
      updateAccount({ remindersPausedUntil: device.select(selectToday) }),
    );

    await renderApp(device, 'Settings');

    expect(
      screen.getByRole('button', { name: 'Take a break, Off' }),
    ).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const device = await renderSettings();
    await act(async () => device.goOffline());

    await pressButton('Take a break, Off');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('sync state', () => {
  test('counts unsent changes offline', async () => {
    const device = await createSignedInDevice();
    device.goOffline();
    await seedFriend(device);

    await renderApp(device, 'Settings');

    expect(screen.getByText('Offline · 1 change to send')).toBeOnTheScreen();
  });

  test('opens the failed changes', async () => {
    const device = await createSignedInDevice();
    await seedFriend(device, { intervalDays: 0 });
    await device.sync();
    await renderApp(device, 'Settings');

    await pressButton('Changes to review, 1');

    expect(getCurrentRoute().name).toBe('SyncIssues');
  });
});

describe('sign-out', () => {
  test('sends a queued change first', async () => {
    const device = await createSignedInDevice();
    const { phone } = device;
    await renderApp(device, 'Settings');
    device.network.failNext('/sync/push', { status: 500 });
    await act(() => seedFriend(device, { name: 'Maya' }));
    await screen.findByText('Can’t sync right now · 1 change to send');

    await confirmSignOut();

    await screen.findByLabelText('Your phone number');
    const otherDevice = await createSignedInDevice({ phone });
    expect(otherDevice.select(selectFriends)).toMatchObject([{ name: 'Maya' }]);
  });

  test('retains an unsent change when the member stays signed in', async () => {
    const device = await createSignedInDevice();
    device.goOffline();
    await seedFriend(device);
    await renderApp(device, 'Settings');

    await confirmSignOut();
    await pressButton('Stay signed in');

    expect(device.select(selectFriends)).toHaveLength(1);
  });

  test('offers an export of unsent changes', async () => {
    const device = await createSignedInDevice();
    device.goOffline();
    await seedFriend(device);
    await renderApp(device, 'Settings');

    await confirmSignOut();
    await pressButton('Export first');

    expect(getCurrentRoute().name).toBe('Backup');
  });

  test('offers a review of failed changes', async () => {
    const device = await createSignedInDevice();
    await seedFriend(device, { intervalDays: 0 });
    await device.sync();
    await renderApp(device, 'Settings');

    await confirmSignOut();
    await pressButton('Review changes');

    expect(getCurrentRoute().name).toBe('SyncIssues');
  });
});
