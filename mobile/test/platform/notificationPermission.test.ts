import { loadNotifications } from './loadNotifications';

function loadAndroid13(isGrantedOnRequest: boolean) {
  const { notifications, reactNative } = loadNotifications('android', 33);
  const check = jest
    .spyOn(reactNative.PermissionsAndroid, 'check')
    .mockResolvedValue(false);
  jest
    .spyOn(reactNative.PermissionsAndroid, 'request')
    .mockImplementation(async () => {
      check.mockResolvedValue(isGrantedOnRequest);
    });
  return notifications;
}

test('is undetermined on Android 13 before the first request', async () => {
  expect(await loadAndroid13(false).getPermissionStatus()).toBe('undetermined');
});

test('stays denied on Android 13 after a refused request', async () => {
  const notifications = loadAndroid13(false);

  await notifications.requestPermission();

  expect(await notifications.getPermissionStatus()).toBe('denied');
});

test('is granted on Android 13 after an accepted request', async () => {
  expect(await loadAndroid13(true).requestPermission()).toBe('granted');
});

test('is denied on Android 12 when notifications are off in the system settings', async () => {
  const { notifications, nativeModule } = loadNotifications('android', 31);
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: 0,
  });

  expect(await notifications.getPermissionStatus()).toBe('denied');
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps iOS status %i to %s', async (authorizationStatus, expected) => {
  const { notifications, nativeModule } = loadNotifications('ios');
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('opens the system settings through Linking on iOS', async () => {
  const { notifications, reactNative } = loadNotifications('ios');

  await notifications.openSettings();

  expect(reactNative.Linking.openSettings).toHaveBeenCalled();
});
