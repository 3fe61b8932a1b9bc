import { screen } from '@testing-library/react-native';

import { DEFAULT_NOTIFICATION_TOGGLES } from '../../src/domain/notificationToggles';
import { selectNotificationToggles } from '../../src/store/preferences/preferenceSelectors';
import { renderApp } from '../support/renderApp';
import { createSignedInDevice } from '../support/testDevice';
import { pressControl } from '../support/userActions';

test.each([
  ['Time to reach out', 'reachOuts'],
  ['Special dates', 'dates'],
  ['Borrowings', 'borrowings'],
  ['Gestures', 'gestures'],
  ['Link requests', 'requests'],
])('the switch "%s" disables only %s', async (switchName, category) => {
  const device = await createSignedInDevice();
  await renderApp(device, 'NotificationSettings');

  await pressControl('switch', switchName);

  expect(device.select(selectNotificationToggles)).toEqual({
    ...DEFAULT_NOTIFICATION_TOGGLES,
    [category]: false,
  });
});

test('reverts a switch that cannot be stored', async () => {
  const device = await createSignedInDevice();
  await renderApp(device, 'NotificationSettings');
  jest
    .spyOn(device.platform.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Storage is full'));

  await pressControl('switch', 'Gestures');

  await screen.findByText('Couldn’t save. Try again.');
  expect(screen.getByRole('switch', { name: 'Gestures' })).toBeChecked();
});

test('links to the system settings when the permission is denied', async () => {
  const device = await createSignedInDevice();
  device.platform.localNotifications.permissionStatus = 'denied';
  await device.sync();

  await renderApp(device, 'NotificationSettings');

  expect(
    screen.getByRole('button', { name: 'Notification settings' }),
  ).toBeOnTheScreen();
});
