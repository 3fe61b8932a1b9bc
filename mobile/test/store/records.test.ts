import { getLocalTime } from '../../src/domain/calendarDate';
import {
  logContact,
  undoLogContact,
} from '../../src/store/contacts/contactLogThunks';
import {
  selectFriendName,
  selectFriendSummariesByDueDate,
  selectFriendSummariesByName,
  selectFriendSummary,
} from '../../src/store/friends/friendSelectors';
import { selectFriends } from '../../src/store/records/recordSelectors';
import {
  createRecord,
  createRecordId,
  deleteRecord,
  loadDeletedIds,
  saveRecordEdits,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectUnsentCount } from '../../src/store/sync/syncSelectors';
import { RecordNotFoundError } from '../../src/sync/localEdits';
import {
  createDeviceWithFriend,
  createOfflineDeviceWithFriend,
} from '../support/devicePairs';
import {
  createContactFields,
  createFriendFields,
  seedContact,
  seedFriend,
} from '../support/seedRecords';

/** Today is 2027-06-10, and the interval is 30 days. */
async function createMonthlyFriend() {
  const { device, friendId } = await createOfflineDeviceWithFriend(
    getLocalTime('2027-06-10', 9),
  );
  const getDueDate = () =>
    device.select(selectFriendSummary, friendId)?.dueState.nextDueDate;
  return { device, friendId, getDueDate };
}

describe('updateRecord', () => {
  test('sends only the fields that differ from the stored record', async () => {
    const { device, friendId } = await createDeviceWithFriend();

    await device.dispatch(
      updateRecord('friend', friendId, {
        name: 'Maya Chen',
        showZodiac: true,
        phone: undefined,
      }),
    );
    await device.sync();

    const [{ body }] = device.network.getRequests('/sync/push');
    expect(JSON.parse(body).changes).toMatchObject([
      { changedFields: ['showZodiac'] },
    ]);
  });

  test('queues nothing when no field differs', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    device.goOffline();

    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Chen' }),
    );

    expect(device.select(selectUnsentCount)).toBe(0);
  });
});

test('creating a record twice with one id retains the first', async () => {
  const { device, friendId } = await createMonthlyFriend();
  const fields = { ...createFriendFields('2027-06-10'), name: 'Duplicate' };

  await device.dispatch(createRecord('friend', fields, friendId));

  expect(device.select(selectFriends)).toMatchObject([{ name: 'Maya Chen' }]);
});

test('saveRecordEdits saves nothing when one edit names a missing record', async () => {
  const { device, friendId } = await createMonthlyFriend();

  const saving = device.dispatch(
    saveRecordEdits([
      {
        type: 'update',
        entity: 'friend',
        id: friendId,
        patch: { name: 'Maya Lin' },
      },
      {
        type: 'update',
        entity: 'friend',
        id: createRecordId(),
        patch: { name: 'Jun' },
      },
    ]),
  );

  await expect(saving).rejects.toThrow(RecordNotFoundError);
  expect(device.select(selectFriendName, friendId)).toBe('Maya Chen');
});

test('loadDeletedIds includes the records that were deleted with their friend', async () => {
  const { device, friendId } = await createMonthlyFriend();
  const contactId = await seedContact(device, friendId);

  await device.dispatch(deleteRecord('friend', friendId));

  expect(await device.dispatch(loadDeletedIds())).toEqual(
    new Set([friendId, contactId]),
  );
});

describe('the due date', () => {
  test('is not moved back by a backdated contact', async () => {
    const { device, friendId, getDueDate } = await createMonthlyFriend();
    await seedContact(device, friendId, { localDate: '2027-06-10' });

    await seedContact(device, friendId, { localDate: '2027-05-01' });

    expect(getDueDate()).toBe('2027-07-10');
  });

  test('moves back when the latest contact is deleted', async () => {
    const { device, friendId, getDueDate } = await createMonthlyFriend();
    await seedContact(device, friendId, { localDate: '2027-05-01' });
    const latestId = await seedContact(device, friendId, {
      localDate: '2027-06-10',
    });

    await device.dispatch(deleteRecord('connect', latestId));

    expect(getDueDate()).toBe('2027-05-31');
  });

  test('orders friends with the most overdue first', async () => {
    const { device } = await createMonthlyFriend();
    await seedFriend(device, { name: 'Ana', createdDate: '2027-05-08' });
    await seedFriend(device, { name: 'Zoe', createdDate: '2027-05-01' });

    const summaries = device.select(selectFriendSummariesByDueDate);

    expect(summaries.map(({ friend }) => friend.name)).toEqual([
      'Zoe',
      'Ana',
      'Maya Chen',
    ]);
  });
});

describe('a snooze', () => {
  async function createSnoozedFriend() {
    const context = await createMonthlyFriend();
    await context.device.dispatch(
      updateRecord('friend', context.friendId, {
        dueDateOverride: '2027-06-13',
      }),
    );
    return context;
  }

  test('ends when a contact is logged', async () => {
    const { device, friendId, getDueDate } = await createSnoozedFriend();

    await device.dispatch(
      logContact(createContactFields(friendId, '2027-06-09')),
    );

    expect(getDueDate()).toBe('2027-07-09');
  });

  test('stays when a contact older than the latest one is logged', async () => {
    const { device, friendId, getDueDate } = await createSnoozedFriend();
    await seedContact(device, friendId, { localDate: '2027-05-01' });

    await device.dispatch(
      logContact(createContactFields(friendId, '2027-04-01')),
    );

    expect(getDueDate()).toBe('2027-06-13');
  });

  test('returns when that contact is undone', async () => {
    const { device, friendId, getDueDate } = await createSnoozedFriend();
    const contact = await device.dispatch(
      logContact(createContactFields(friendId, '2027-06-09')),
    );

    await device.dispatch(undoLogContact(contact));

    expect(getDueDate()).toBe('2027-06-13');
  });

  test('ends when the interval changes', async () => {
    const { device, friendId, getDueDate } = await createSnoozedFriend();

    await device.dispatch(
      updateRecord('friend', friendId, { intervalDays: 7 }),
    );

    expect(getDueDate()).toBe('2027-06-17');
  });
});

test("logging a contact retains the identity of other friends' summaries", async () => {
  const { device, friendId } = await createMonthlyFriend();
  const otherId = await seedFriend(device, { name: 'Jun Park' });
  const otherSummary = device.select(selectFriendSummary, otherId);

  await device.dispatch(
    logContact(createContactFields(friendId, '2027-06-10')),
  );

  expect(device.select(selectFriendSummariesByName)[0]).toBe(otherSummary);
});
