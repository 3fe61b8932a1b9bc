import { selectFriends } from '../../src/store/records/recordSelectors';
import {
  selectNeedsProfileSetup,
  selectSessionStatus,
} from '../../src/store/session/sessionSelectors';
import { requestCode, verifyCode } from '../../src/store/session/sessionThunks';
import { selectUnsentCount } from '../../src/store/sync/syncSelectors';
import {
  createPhoneNumber,
  getSmsCode,
  getWrongCode,
  signIn,
} from '../support/accounts';
import { createDeviceWithFriend } from '../support/devicePairs';
import { failNextStatement } from '../support/failStatement';
import { seedContact } from '../support/seedRecords';
import { createSignedInDevice, createTestDevice } from '../support/testDevice';

describe('launch', () => {
  test('a fresh install is signed out', async () => {
    const device = await createTestDevice();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });

  test('a member who left during profile setup returns to it', async () => {
    const device = await createTestDevice();
    await signIn(device, createPhoneNumber());

    await device.restart();

    expect(device.select(selectNeedsProfileSetup)).toBe(true);
  });

  test('a keychain token left over from an uninstall is discarded', async () => {
    const previousInstall = await createSignedInDevice();
    const device = await createTestDevice();
    device.platform.tokenStorage.token =
      previousInstall.platform.tokenStorage.token;

    await device.restart();
    await device.runBackgroundRefresh();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
    expect(device.platform.tokenStorage.token).toBeNull();
  });

  test('a locked keychain does not sign out', async () => {
    const { device } = await createDeviceWithFriend();
    device.platform.tokenStorage.isLocked = true;

    await device.restart();
    await device.runBackgroundRefresh();

    expect(device.select(selectFriends)).toHaveLength(1);
  });

  test('sync resumes once the keychain is unlocked', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.platform.tokenStorage.isLocked = true;
    await device.restart();
    await seedContact(device, friendId);
    await device.runBackgroundRefresh();

    device.platform.tokenStorage.isLocked = false;
    await device.runBackgroundRefresh();

    expect(device.select(selectUnsentCount)).toBe(0);
  });

  test('start can be repeated after a failure', async () => {
    const { device } = await createDeviceWithFriend();
    failNextStatement(device.platform.sqlite, 'PRAGMA user_version');
    await device.restart();
    expect(device.select(selectSessionStatus)).toBe('startFailed');

    await device.start();

    expect(device.select(selectSessionStatus)).toBe('signedIn');
  });
});

describe('sign-in', () => {
  test('a wrong code reports the remaining attempts', async () => {
    const device = await createTestDevice();
    const phone = createPhoneNumber();
    await device.dispatch(requestCode(phone));
    const wrongCode = getWrongCode(await getSmsCode(phone));

    await expect(
      device.dispatch(verifyCode(phone, wrongCode)),
    ).rejects.toMatchObject({
      code: 'wrong_code',
      remainingAttempts: 4,
    });
  });

  test.each(['', '📱'.repeat(200)])(
    'device name %# does not block it',
    async deviceName => {
      const device = await createTestDevice();
      device.platform.deviceInfo.deviceName = deviceName;

      await signIn(device, createPhoneNumber());

      expect(device.select(selectSessionStatus)).toBe('signedIn');
    },
  );

  test('the push token is registered once', async () => {
    const device = await createSignedInDevice();

    await device.sync();

    expect(device.network.getRequests('/account/push-token')).toMatchObject([
      {
        body: JSON.stringify({
          pushToken: device.platform.pushGateway.pushToken,
        }),
      },
    ]);
  });
});
