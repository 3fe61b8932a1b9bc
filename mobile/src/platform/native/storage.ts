import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStorage } from '../storage';

const service = 'app.fondly.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('session', token, {
      service,
      // A background refresh reads the token while the phone is locked, and no backup carries it to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('settings');
}
