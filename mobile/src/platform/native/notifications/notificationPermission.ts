import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '../../common';
import type { LocalNotifications } from '../../notifications';
import type { KeyValueStorage } from '../../storage';
import { createAndroidPermission } from '../androidPermission';

type NotificationPermission = Pick<
  LocalNotifications,
  'getPermissionStatus' | 'requestPermission' | 'openSettings'
>;

const ANDROID_13_API_LEVEL = 33;

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export function createNotificationPermission(
  keyValueStorage: KeyValueStorage,
): NotificationPermission {
  // Notifee's openNotificationSettings does nothing on iOS.
  const openSettings = (): Promise<void> =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings();

  // Since Android 13 this is a runtime permission, and Notifee reports DENIED before the first request.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
    const permission = createAndroidPermission(
      'android.permission.POST_NOTIFICATIONS',
      keyValueStorage,
    );
    return {
      getPermissionStatus: permission.getStatus,
      requestPermission: permission.requestPermission,
      openSettings,
    };
  }

  return {
    async getPermissionStatus() {
      const settings = await notifee.getNotificationSettings();
      return PERMISSION_STATUSES[settings.authorizationStatus];
    },
    async requestPermission() {
      const settings = await notifee.requestPermission();
      return PERMISSION_STATUSES[settings.authorizationStatus];
    },
    openSettings,
  };
}
