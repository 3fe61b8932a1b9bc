import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { selectFriendName } from '../../src/store/friends/friendSelectors';
import {
  selectFriends,
  selectSpecialDates,
} from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectFailedChanges } from '../../src/store/sync/syncSelectors';
import {
  createDevicePair,
  disconnectDevices,
  reconnectDevices,
} from '../support/devicePairs';
import { seedFriend, seedSpecialDate } from '../support/seedRecords';
import type { TestDevice } from '../support/testDevice';

const HOUR_MS = 3_600_000;

const renameFriend = (device: TestDevice, friendId: string, name: string) =>
  device.dispatch(updateRecord('friend', friendId, { name }));

test('an edit on a clock that is an hour slow persists', async () => {
  const { first, second, friendId } = await createDevicePair();
  first.goOffline();
  first.platform.clock.advanceBy(-HOUR_MS);

  await renameFriend(first, friendId, 'Maya Lin');
  await reconnectDevices(first, second);

  expect(second.select(selectFriendName, friendId)).toBe('Maya Lin');
});

test('a measured clock offset survives a restart, so a later edit on a slow clock wins', async () => {
  const { first, second, friendId } = await createDevicePair();
  second.platform.clock.advanceBy(-HOUR_MS);
  await second.sync();
  disconnectDevices(first, second);
  await second.restart();

  await renameFriend(first, friendId, 'Earlier');
  await renameFriend(second, friendId, 'Later');
  await reconnectDevices(first, second);

  expect(first.select(selectFriendName, friendId)).toBe('Later');
});

describe('on a clock that is a day fast', () => {
  async function createFastDevicePair() {
    const pair = await createDevicePair();
    pair.first.goOffline();
    pair.first.platform.clock.advanceBy(MS_PER_DAY);
    return pair;
  }

  test('successive edits are applied in order', async () => {
    const { first, second, friendId } = await createFastDevicePair();

    await renameFriend(first, friendId, 'Maya L');
    await renameFriend(first, friendId, 'Maya Lin');
    await reconnectDevices(first, second);

    expect(second.select(selectFriendName, friendId)).toBe('Maya Lin');
    expect(first.select(selectFailedChanges)).toEqual([]);
  });

  test('an edit loses to a later edit from another device', async () => {
    const { first, second, friendId } = await createFastDevicePair();
    await renameFriend(first, friendId, 'Earlier');
    second.platform.clock.advanceBy(60_000);
    await renameFriend(second, friendId, 'Later');

    await reconnectDevices(second, first);

    expect(first.select(selectFriendName, friendId)).toBe('Later');
  });

  test('an edit persists although the clock is corrected before it is sent', async () => {
    const { first, second, friendId } = await createFastDevicePair();
    await renameFriend(first, friendId, 'Maya Lin');

    first.platform.clock.advanceBy(-MS_PER_DAY);
    await reconnectDevices(first, second);

    expect(second.select(selectFriendName, friendId)).toBe('Maya Lin');
  });

  test('a deletion persists', async () => {
    const { first, second, friendId } = await createFastDevicePair();

    await first.dispatch(deleteRecord('friend', friendId));
    await reconnectDevices(first, second);

    expect(second.select(selectFriends)).toEqual([]);
  });

  test('a child stays queued while its friend is rejected for clock skew', async () => {
    const { first, second } = await createFastDevicePair();
    const friendId = await seedFriend(first, { name: 'Jun Park' });
    first.platform.clock.advanceBy(-MS_PER_DAY);
    await seedSpecialDate(first, friendId);

    await reconnectDevices(first, second);

    expect(second.select(selectSpecialDates)).toMatchObject([{ friendId }]);
  });
});
