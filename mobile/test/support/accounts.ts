import { randomInt } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { requireUser } from '../../src/store/session/sessionSelectors';
import { requestCode, verifyCode } from '../../src/store/session/sessionThunks';
import { runOnlineAction } from '../../src/store/sync/syncThunks';
import { seedFriend } from './seedRecords';
import type { TestDevice } from './testDevice';

export function getServerUrl(): string {
  return String(process.env.TEST_SERVER_URL);
}

/** A valid US number that no other test of this Jest run has. */
export function createPhoneNumber(): string {
  const phone = `+1303${randomInt(6_200_000, 7_000_000)}`;
  // Creating a directory is atomic across workers; it returns undefined if it exists.
  const createdPath = mkdirSync(
    path.join(String(process.env.TEST_PHONE_DIRECTORY), phone),
    { recursive: true },
  );
  return createdPath ? phone : createPhoneNumber();
}

export async function getSmsCode(phone: string): Promise<string> {
  const response = await fetch(
    `${getServerUrl()}/dev/sms?phone=${encodeURIComponent(phone)}`,
  );
  return (await response.json()).code;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

export async function signIn(device: TestDevice, phone: string): Promise<void> {
  await device.dispatch(requestCode(phone));
  await device.dispatch(verifyCode(phone, await getSmsCode(phone)));
}

/** Adds the member of `other` to the friends of `device`, and returns the friend's id. */
export function seedMemberFriend(
  device: TestDevice,
  other: TestDevice,
): Promise<string> {
  const { displayName, phone } = requireUser(other.getState());
  return seedFriend(device, { name: String(displayName), phone });
}

/** Returns each member's record of the other. The notifications of the linking are cleared. */
export async function linkMembers(
  first: TestDevice,
  second: TestDevice,
): Promise<{ firstFriendId: string; secondFriendId: string }> {
  const firstFriendId = await seedMemberFriend(first, second);
  const secondFriendId = await seedMemberFriend(second, first);
  const request = await first.dispatch(
    runOnlineAction(api => api.createLinkRequest({ friendId: firstFriendId })),
  );
  await second.dispatch(
    runOnlineAction(api =>
      api.acceptLinkRequest(request.id, { friendId: secondFriendId }),
    ),
  );
  for (const device of [first, second]) {
    await device.sync();
    device.platform.localNotifications.displayed = [];
  }
  return { firstFriendId, secondFriendId };
}

export function revokeOtherSessions(device: TestDevice): Promise<void> {
  return device.dispatch(
    runOnlineAction(async api => {
      const { sessions } = await api.listSessions();
      for (const session of sessions.filter(({ isCurrent }) => !isCurrent)) {
        await api.revokeSession(session.id);
      }
    }),
  );
}
