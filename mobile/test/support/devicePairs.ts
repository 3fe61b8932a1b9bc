import { linkMembers } from './accounts';
import { seedFriend } from './seedRecords';
import {
  createOfflineDevice,
  createSignedInDevice,
  type TestDevice,
} from './testDevice';

export async function createDeviceWithFriend() {
  const device = await createSignedInDevice();
  const friendId = await seedFriend(device, { name: 'Maya Chen' });
  await device.sync();
  device.network.requests.length = 0;
  return { device, friendId };
}

export async function createOfflineDeviceWithFriend(now?: Date) {
  const device = await createOfflineDevice(now);
  return { device, friendId: await seedFriend(device, { name: 'Maya Chen' }) };
}

export function createSecondDevice(device: TestDevice): Promise<TestDevice> {
  return createSignedInDevice({ phone: device.phone });
}

/** Two devices of one member, which share one friend. */
export async function createDevicePair() {
  const { device: first, friendId } = await createDeviceWithFriend();
  return { first, second: await createSecondDevice(first), friendId };
}

export async function createLinkedPair(
  firstName = 'Ada Park',
  secondName = 'Noor Haddad',
) {
  const first = await createSignedInDevice({ displayName: firstName });
  const second = await createSignedInDevice({ displayName: secondName });
  return { first, second, ...(await linkMembers(first, second)) };
}

/** Takes both devices offline. An edit on `later` is then a minute later than one on `earlier`. */
export function disconnectDevices(
  earlier: TestDevice,
  later: TestDevice,
): void {
  earlier.goOffline();
  later.goOffline();
  later.platform.clock.advanceBy(60_000);
}

/** Pushes the devices' queues in the given order, and leaves both up to date. */
export async function reconnectDevices(
  first: TestDevice,
  second: TestDevice,
): Promise<void> {
  await first.goOnline();
  await second.goOnline();
  await first.sync();
}
