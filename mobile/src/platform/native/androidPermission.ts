import { type Permission, PermissionsAndroid } from 'react-native';
import type { PermissionStatus } from '../common';
import type { KeyValueStorage } from '../storage';

export interface AndroidPermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Android reports only whether a permission is granted, so a stored flag separates `undetermined` from `denied`. */
export function createAndroidPermission(
  permission: Permission,
  keyValueStorage: KeyValueStorage,
): AndroidPermission {
  const requestedKey = `hasRequested:${permission}`;

  async function getStatus(): Promise<PermissionStatus> {
    if (await PermissionsAndroid.check(permission)) {
      return 'granted';
    }
    const hasRequested = (await keyValueStorage.getItem(requestedKey)) !== null;
    return hasRequested ? 'denied' : 'undetermined';
  }

  return {
    getStatus,
    async requestPermission() {
      await PermissionsAndroid.request(permission);
      await keyValueStorage.setItem(requestedKey, 'true');
      return getStatus();
    },
  };
}
