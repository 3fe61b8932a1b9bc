import { loadContactLog } from '../../src/store/contacts/contactLogThunks';
import {
  selectFriendName,
  selectFriendSummary,
} from '../../src/store/friends/friendSelectors';
import {
  loadAllRecords,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { signOut } from '../../src/store/session/sessionThunks';
import { selectUnsentCount } from '../../src/store/sync/syncSelectors';
import { LIMITS } from '../../src/types/api';
import {
  createDevicePair,
  createDeviceWithFriend,
  createSecondDevice,
} from '../support/devicePairs';
import { failNextStatement } from '../support/failStatement';
import { seedContact, seedContacts } from '../support/seedRecords';

describe('a saved edit', () => {
  test('is still shown and queued after a restart', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();
    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );

    await device.restart();

    expect(device.select(selectFriendName, friendId)).toBe('Maya Lin');
    expect(device.select(selectUnsentCount)).toBe(1);
  });

  test('reaches a second device after a restart', async () => {
    const { first, second, friendId } = await createDevicePair();
    first.goOffline();
    await seedContact(first, friendId, { note: 'Coffee' });
    await first.restart();

    await first.goOnline();
    await second.sync();

    const { connects } = await second.dispatch(loadContactLog(friendId, 10));
    expect(connects).toMatchObject([{ note: 'Coffee' }]);
  });

  test('has an outbox entry of its own', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();

    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );
    await device.dispatch(
      updateRecord('friend', friendId, { intervalDays: 7 }),
    );

    expect(device.select(selectUnsentCount)).toBe(2);
  });
});

describe('an edit whose transaction fails', () => {
  async function failEdit() {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();
    failNextStatement(device.platform.sqlite, 'COMMIT');
    await expect(
      device.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' })),
    ).rejects.toThrow('disk is full');
    return { device, friendId };
  }

  test('does not change the store', async () => {
    const { device, friendId } = await failEdit();

    expect(device.select(selectFriendName, friendId)).toBe('Maya Chen');
  });

  test('leaves neither a row nor an outbox entry', async () => {
    const { device, friendId } = await failEdit();

    await device.restart();

    expect(device.select(selectFriendName, friendId)).toBe('Maya Chen');
    expect(device.select(selectUnsentCount)).toBe(0);
  });
});

describe('replay', () => {
  test('a page whose transaction fails is pulled again', async () => {
    const { first, second, friendId } = await createDevicePair();
    await first.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );
    await first.sync();
    failNextStatement(second.platform.sqlite, 'COMMIT');
    await expect(second.sync()).rejects.toThrow('disk is full');

    await second.restart();
    await second.sync();

    expect(second.select(selectFriendName, friendId)).toBe('Maya Lin');
  });

  test('a page that is pulled twice leaves the records identical', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    const { items } = device.platform.keyValueStorage;
    const earlierCheckpoint = String(items.get('syncCheckpoint'));
    await seedContact(device, friendId);
    await device.sync();
    const expectedRecords = await device.dispatch(loadAllRecords());

    items.set('syncCheckpoint', earlierCheckpoint);
    await device.restart();
    await device.sync();

    expect(await device.dispatch(loadAllRecords())).toEqual(expectedRecords);
  });

  test('a sign-out that fails midway has already cleared the cursor', async () => {
    const { device } = await createDeviceWithFriend();
    failNextStatement(device.platform.sqlite, 'DELETE FROM records');

    await expect(device.dispatch(signOut())).rejects.toThrow('disk is full');

    expect(device.platform.keyValueStorage.items.has('syncCheckpoint')).toBe(
      false,
    );
  });

  test('a contact that arrives a page before its friend counts as the latest contact', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    await seedContacts(device, friendId, LIMITS.pullPageSize, {
      localDate: '2026-05-01',
    });
    await device.sync();
    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );
    await device.sync();

    const second = await createSecondDevice(device);

    expect(second.select(selectFriendSummary, friendId)).toMatchObject({
      latestContact: { localDate: '2026-05-01' },
    });
  });
});
