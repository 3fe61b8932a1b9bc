import { randomUUID } from 'node:crypto';

import omit from 'es-toolkit/compat/omit';
import sortBy from 'es-toolkit/compat/sortBy';

import { parseBackup } from '../../src/domain/backup/parseBackup';
import { planRestore } from '../../src/domain/backup/planRestore';
import { getRestoredId } from '../../src/domain/restoredId';
import {
  selectBorrowings,
  selectFriends,
  selectSpecialDates,
} from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  loadAllRecords,
  updateRecord,
} from '../../src/store/records/recordThunks';
import {
  selectFailedChanges,
  selectUnsentCount,
} from '../../src/store/sync/syncSelectors';
import { LIMITS } from '../../src/types/api';
import {
  editBackup,
  exportText,
  restoreText,
  VERSION_1_TEXT,
} from '../support/backups';
import { failNextStatement } from '../support/failStatement';
import {
  seedBorrowing,
  seedContact,
  seedFriend,
  seedFriends,
  seedLoveRec,
  seedSpecialDate,
} from '../support/seedRecords';
import {
  createConfirmedBorrowing,
  createProposal,
} from '../support/sharedBorrowings';
import {
  createOfflineDevice,
  createSignedInDevice,
  type TestDevice,
} from '../support/testDevice';

async function loadOwnRecords(device: TestDevice) {
  const { friend, connect, specialDate, borrowing, loveRec } =
    await device.dispatch(loadAllRecords());
  return sortBy(
    [...friend, ...connect, ...specialDate, ...borrowing, ...loveRec],
    'id',
  ).map(record => omit(record, 'updatedAt'));
}

/** The version 1 file with `count` copies of its first contact. */
function createContactsBackup(count: number): string {
  return editBackup(({ records }) => {
    records.connect = Array.from({ length: count }, () => ({
      ...records.connect[0],
      id: randomUUID(),
    }));
  });
}

test('a restore into a new account gives every record to its second device', async () => {
  const source = await createSignedInDevice();
  const friendId = await seedFriend(source, { phone: '+13035550101' });
  await seedContact(source, friendId, {
    mood: 4,
    note: 'Line 1\n"2" \\ 🌻 \ufffd',
  });
  await seedSpecialDate(source, friendId, { year: 1990 });
  await seedBorrowing(source, friendId, { kind: 'money' });
  await seedLoveRec(source, friendId);
  await source.sync();
  const target = await createSignedInDevice();

  await restoreText(target, await exportText(source));
  await target.sync();

  const secondDevice = await createSignedInDevice({ phone: target.phone });
  const expectedRecords = await loadOwnRecords(source);
  expect(expectedRecords).toHaveLength(5);
  expect(await loadOwnRecords(secondDevice)).toEqual(expectedRecords);
});

test('a version 1 file restores as private records that the server accepts', async () => {
  const device = await createSignedInDevice();

  await restoreText(device, VERSION_1_TEXT);
  await device.sync();

  const privateValues = {
    sharedWithUserId: null,
    isIncoming: false,
    syncState: 'local',
  };
  expect(device.select(selectFailedChanges)).toEqual([]);
  expect(await loadOwnRecords(device)).toMatchObject([
    {
      name: 'Tomás Beltrán',
      phone: '+13035550101',
      intervalDays: 14,
      linkedUserId: null,
    },
    { name: 'Zoë 🌻', archivedAt: '2026-12-01T10:00:00.000Z' },
    { name: 'Owen Price', archivedAt: '2027-01-10T12:00:00.000Z' },
    {
      localDate: '2027-01-09',
      mood: 5,
      note: 'Ramen after climbing.\nHe said "Lisbon in May".',
    },
    { localDate: '2026-11-20', mood: null },
    { kind: 'birthday', month: 2, day: 29, year: null },
    { amountMinor: 4250, currency: 'EUR', ...privateValues },
    { itemName: 'Pasta machine', ...privateValues },
    { title: 'Past Lives', direction: 'received', ...privateValues },
  ]);
});

test('a deleted friend stays deleted while the remaining copy exists', async () => {
  const { ada, friendId } = await createConfirmedBorrowing();
  await ada.dispatch(deleteRecord('friend', friendId));

  await restoreText(ada, await exportText(ada));

  expect(ada.select(selectFriends)).toEqual([]);
});

test('a second restore queues nothing', async () => {
  const device = await createSignedInDevice();
  await restoreText(device, VERSION_1_TEXT);
  await device.sync();
  device.goOffline();

  await restoreText(device, VERSION_1_TEXT);

  expect(device.select(selectUnsentCount)).toBe(0);
});

test('a restore does not overwrite a later edit', async () => {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device, { name: 'Maya' });
  const text = await exportText(device);
  await device.dispatch(updateRecord('friend', friendId, { name: 'Maya O.' }));

  await restoreText(device, text);

  expect(device.select(selectFriends)).toMatchObject([{ name: 'Maya O.' }]);
});

test('a deleted friend and their contact return once, under derived ids', async () => {
  const device = await createSignedInDevice();
  const friendId = await seedFriend(device);
  const connectId = await seedContact(device, friendId);
  const text = await exportText(device);
  await device.dispatch(deleteRecord('friend', friendId));
  await device.sync();
  const secondDevice = await createSignedInDevice({ phone: device.phone });

  await restoreText(secondDevice, text);
  await restoreText(secondDevice, text);
  await secondDevice.sync();
  await device.sync();

  expect(await device.dispatch(loadAllRecords())).toMatchObject({
    friend: [{ id: getRestoredId(friendId) }],
    connect: [
      { id: getRestoredId(connectId), friendId: getRestoredId(friendId) },
    ],
  });
});

test('a friend who was deleted again after a restore returns again', async () => {
  const device = await createOfflineDevice();
  const friendId = await seedFriend(device);
  const text = await exportText(device);
  await device.dispatch(deleteRecord('friend', friendId));
  await restoreText(device, text);
  await device.dispatch(deleteRecord('friend', getRestoredId(friendId)));

  await restoreText(device, text);

  expect(device.select(selectFriends)).toMatchObject([
    { id: getRestoredId(getRestoredId(friendId)) },
  ]);
});

test('records join the friend who already has the number', async () => {
  const source = await createOfflineDevice();
  await seedBorrowing(
    source,
    await seedFriend(source, { phone: '+13035550101' }),
  );
  const target = await createOfflineDevice();
  const friendId = await seedFriend(target, {
    name: 'M',
    phone: '+13035550101',
  });

  await restoreText(target, await exportText(source));

  expect(target.select(selectFriends)).toMatchObject([
    { id: friendId, name: 'M' },
  ]);
  expect(target.select(selectBorrowings)).toMatchObject([{ friendId }]);
});

test('a birthday that the friend already has is not added again', async () => {
  const source = await createOfflineDevice();
  const target = await createOfflineDevice();
  for (const device of [source, target]) {
    await seedSpecialDate(
      device,
      await seedFriend(device, { phone: '+13035550101' }),
    );
  }

  await restoreText(target, await exportText(source));

  expect(target.select(selectSpecialDates)).toHaveLength(1);
});

test('an incoming proposal is not restored', async () => {
  const { ben } = await createProposal();
  const target = await createOfflineDevice();

  const plan = await restoreText(target, await exportText(ben));

  expect(plan.proposalCount).toBe(1);
  expect(target.select(selectBorrowings)).toEqual([]);
});

test('a restore past the friend limit saves nothing', async () => {
  const device = await createOfflineDevice();
  await seedFriends(device, LIMITS.friendCount - 2);

  await expect(restoreText(device, VERSION_1_TEXT)).rejects.toMatchObject({
    problem: { kind: 'friendLimit', excessCount: 1 },
  });
  expect(await loadOwnRecords(device)).toHaveLength(LIMITS.friendCount - 2);
});

test('a plan past the record limit is rejected', async () => {
  const device = await createOfflineDevice();
  const records = await device.dispatch(loadAllRecords());
  records.connect = Array(LIMITS.recordCount).fill({ id: randomUUID() });
  const backup = await parseBackup(VERSION_1_TEXT);

  expect(() => planRestore(backup, { records, deletedIds: new Set() })).toThrow(
    'recordLimit',
  );
});

test('progress is reported after each batch', async () => {
  const onProgress = jest.fn();

  // The file has 7 other records to restore.
  await restoreText(
    await createOfflineDevice(),
    createContactsBackup(1_993),
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('a second run completes an interrupted restore', async () => {
  const device = await createOfflineDevice();
  const text = createContactsBackup(1_500);
  const failNextBatch = () =>
    failNextStatement(device.platform.sqlite, 'INSERT INTO connects');
  await expect(restoreText(device, text, failNextBatch)).rejects.toThrow(
    'disk is full',
  );

  await restoreText(device, text);

  expect((await device.dispatch(loadAllRecords())).connect).toHaveLength(1_500);
});
