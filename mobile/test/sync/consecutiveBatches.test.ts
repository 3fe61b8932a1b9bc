import { v4 as createUuid } from 'uuid';

import { MS_PER_DAY } from '../../src/domain/calendarDate';
import { selectFriendName } from '../../src/store/friends/friendSelectors';
import { selectSpecialDates } from '../../src/store/records/recordSelectors';
import { updateRecord } from '../../src/store/records/recordThunks';
import { selectFailedChanges } from '../../src/store/sync/syncSelectors';
import { LIMITS } from '../../src/types/api';
import { createDevicePair, reconnectDevices } from '../support/devicePairs';
import { failNextStatement } from '../support/failStatement';
import {
  seedBorrowing,
  seedContacts,
  seedFriend,
  seedSpecialDate,
} from '../support/seedRecords';

test('a child is not sent in the next batch while its friend is rejected for clock skew', async () => {
  const { first, second, friendId } = await createDevicePair();
  first.goOffline();
  first.platform.clock.advanceBy(MS_PER_DAY);
  const skewedFriendId = await seedFriend(first, { name: 'Jun Park' });
  first.platform.clock.advanceBy(-MS_PER_DAY);
  await seedContacts(first, friendId, LIMITS.pushChangeCount - 1);
  await seedSpecialDate(first, skewedFriendId);

  await reconnectDevices(first, second);

  expect(second.select(selectSpecialDates)).toMatchObject([
    { friendId: skewedFriendId },
  ]);
});

test('a batch whose results were not saved is repeated without a conflict with the next batch', async () => {
  const { first, friendId } = await createDevicePair();
  first.platform.appLifecycle.setIsForeground(false);
  first.goOffline();
  await first.dispatch(updateRecord('friend', friendId, { name: 'Maya Lin' }));
  await seedContacts(first, friendId, LIMITS.pushChangeCount - 1);
  await first.dispatch(updateRecord('friend', friendId, { name: 'Maya Wu' }));
  failNextStatement(first.platform.sqlite, 'DELETE FROM outbox');
  await expect(first.goOnline()).rejects.toThrow('database or disk is full');

  await first.sync();

  expect(first.select(selectFailedChanges)).toEqual([]);
  expect(first.select(selectFriendName, friendId)).toBe('Maya Wu');
});

test('a repeated share that was stored as private is not reported as a conflict', async () => {
  const { first, friendId } = await createDevicePair();
  first.platform.appLifecycle.setIsForeground(false);
  first.goOffline();
  const borrowingId = await seedBorrowing(first, friendId, {
    sharedWithUserId: createUuid(),
  });
  await seedContacts(first, friendId, LIMITS.pushChangeCount - 1);
  await first.dispatch(
    updateRecord('borrowing', borrowingId, { note: 'Hardback' }),
  );
  failNextStatement(first.platform.sqlite, 'DELETE FROM outbox');
  await expect(first.goOnline()).rejects.toThrow('database or disk is full');

  await first.sync();

  expect(first.select(selectFailedChanges)).toEqual([]);
});
