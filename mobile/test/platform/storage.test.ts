import * as Keychain from 'react-native-keychain';
import {
  createKeyValueStorage,
  tokenStorage,
} from '../../src/platform/native/storage';

const mockPasswords = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockPasswords.has(service) && { password: mockPasswords.get(service) },
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockPasswords.set(service, password);
    return { service };
  }),
  resetGenericPassword: jest.fn(async ({ service }) =>
    mockPasswords.delete(service),
  ),
}));

beforeEach(() => mockPasswords.clear());

test('returns the stored token', async () => {
  await tokenStorage.setToken('token');

  expect(await tokenStorage.getToken()).toBe('token');
});

test('returns null after the token is cleared', async () => {
  await tokenStorage.setToken('token');

  await tokenStorage.clearToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('stores the token for background access on this device only', async () => {
  await tokenStorage.setToken('token');

  expect(
    jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2],
  ).toMatchObject({ accessible: 'afterFirstUnlock', storage: 'noAuth' });
});

test('rejects, instead of returning null, while the keychain is locked', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(tokenStorage.getToken()).rejects.toThrow('not allowed');
});

test('rejects when the keychain does not store the token', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('token')).rejects.toThrow('failed');
});

test('a new key-value storage reads what an earlier one wrote', async () => {
  await createKeyValueStorage().setItem('cursor', '42');

  expect(await createKeyValueStorage().getItem('cursor')).toBe('42');
});
