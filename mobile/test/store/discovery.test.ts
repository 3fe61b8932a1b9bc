import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { selectIsMemberByPhone } from '../../src/store/discovery/discoverySelectors';
import { updateAccount } from '../../src/store/session/sessionThunks';
import { createPhoneNumber, seedMemberFriend } from '../support/accounts';
import { seedFriend } from '../support/seedRecords';
import { createSignedInDevice, type TestDevice } from '../support/testDevice';

const getMatchRequests = (device: TestDevice) =>
  device.network.getRequests('/discovery/match');

async function createDeviceWithMemberFriend() {
  const device = await createSignedInDevice();
  const member = await createSignedInDevice();
  await seedMemberFriend(device, member);
  await device.sync();
  return { device, member };
}

test("a member's number is found after it is added", async () => {
  const { device, member } = await createDeviceWithMemberFriend();

  expect(device.select(selectIsMemberByPhone)[member.phone]).toBe(true);
});

test('a number without an account is not found', async () => {
  const device = await createSignedInDevice();
  const phone = createPhoneNumber();

  await seedFriend(device, { phone });
  await device.sync();

  expect(device.select(selectIsMemberByPhone)).toEqual({ [phone]: false });
});

test('only the hash of a new number is sent', async () => {
  const { device } = await createDeviceWithMemberFriend();

  await seedFriend(device, { phone: createPhoneNumber() });
  await device.sync();

  expect(JSON.parse(getMatchRequests(device)[1].body)).toEqual({
    phoneHashes: [expect.stringMatching(/^[0-9a-f]{64}$/)],
  });
});

test('results are available offline after a restart', async () => {
  const { device, member } = await createDeviceWithMemberFriend();

  device.goOffline();
  await device.restart();

  expect(device.select(selectIsMemberByPhone)[member.phone]).toBe(true);
});

test('a known number is not checked again within a day', async () => {
  const { device } = await createDeviceWithMemberFriend();

  device.platform.clock.advanceBy(MS_PER_DAY - 1);
  await device.sync();

  expect(getMatchRequests(device)).toHaveLength(1);
});

test('the daily refresh drops a member who is no longer discoverable', async () => {
  const { device, member } = await createDeviceWithMemberFriend();
  await member.dispatch(updateAccount({ isDiscoverable: false }));

  device.platform.clock.advanceBy(MS_PER_DAY);
  await device.sync();

  expect(device.select(selectIsMemberByPhone)[member.phone]).toBe(false);
});

test('cached results stay when the discovery limit is reached', async () => {
  const { device, member } = await createDeviceWithMemberFriend();
  device.network.failNext('/discovery/match', {
    status: 429,
    code: 'discovery_limit_reached',
  });

  device.platform.clock.advanceBy(MS_PER_DAY);
  await device.sync();

  expect(device.select(selectIsMemberByPhone)[member.phone]).toBe(true);
  expect(getMatchRequests(device)).toHaveLength(2);
});
