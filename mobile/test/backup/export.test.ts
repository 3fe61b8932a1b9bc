import { randomUUID } from 'node:crypto';

import { parseBackup } from '../../src/domain/backup/parseBackup';
import { selectFriends } from '../../src/store/records/recordSelectors';
import { deleteRecord } from '../../src/store/records/recordThunks';
import { exportText } from '../support/backups';
import { seedContact, seedFriend } from '../support/seedRecords';
import { createConfirmedBorrowing } from '../support/sharedBorrowings';
import { createOfflineDevice } from '../support/testDevice';

test('an offline export holds unsent changes', async () => {
  const device = await createOfflineDevice();
  await seedFriend(device, { name: 'Maya' });

  const { records } = JSON.parse(await exportText(device));

  expect(records.friend).toMatchObject([{ name: 'Maya' }]);
});

test('an export names the deleted friend of a remaining copy', async () => {
  const { ada, friendId } = await createConfirmedBorrowing();
  const [{ name }] = ada.select(selectFriends);
  await ada.dispatch(deleteRecord('friend', friendId));
  await ada.sync();

  const { records } = await parseBackup(await exportText(ada));

  expect(records.deletedFriend).toEqual([{ id: friendId, name }]);
});

test('an export stays valid when a contact was pulled before its friend', async () => {
  const device = await createOfflineDevice();
  await seedContact(device, randomUUID());

  const { records } = await parseBackup(await exportText(device));

  expect(records.connect).toHaveLength(1);
});
