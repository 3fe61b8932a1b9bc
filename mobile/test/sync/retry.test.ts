import { selectIncomingProposals } from '../../src/store/borrowings/borrowingSelectors';
import { selectBorrowings } from '../../src/store/records/recordSelectors';
import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import {
  selectFailedChanges,
  selectFirstSyncPulledCount,
  selectIsFirstSyncComplete,
  selectSyncStatus,
  selectUnsentCount,
} from '../../src/store/sync/syncSelectors';
import { requestSync, syncNow } from '../../src/store/sync/syncThunks';
import { LIMITS } from '../../src/types/api';
import { signIn } from '../support/accounts';
import {
  createDeviceWithFriend,
  createLinkedPair,
} from '../support/devicePairs';
import {
  seedBorrowing,
  seedContact,
  seedContacts,
} from '../support/seedRecords';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { installFakeTimers } from '../support/timers';
import { waitUntil } from '../support/waitUntil';

const getPushSizes = (device: TestDevice): number[] =>
  device.network
    .getRequests('/sync/push')
    .map(({ body }) => JSON.parse(body).changes.length);

/** In the background no retry timer runs, so every attempt is one that the test starts. */
async function createBackgroundDevice() {
  const { device, friendId } = await createDeviceWithFriend();
  device.platform.appLifecycle.setIsForeground(false);
  return { device, friendId };
}

const waitForSyncFailure = (device: TestDevice) =>
  waitUntil(() => device.select(selectSyncStatus) === 'failed');

afterEach(() => {
  jest.useRealTimers();
});

test.each([429, 500, 503, 504])(
  'a change stays queued after status %i',
  async status => {
    const { device, friendId } = await createBackgroundDevice();
    device.network.failNext('/sync/push', { status });

    await seedContact(device, friendId);
    await waitForSyncFailure(device);

    expect(device.select(selectUnsentCount)).toBe(1);
    expect(device.select(selectFailedChanges)).toEqual([]);
  },
);

describe('the retry timer', () => {
  async function failPush(
    device: TestDevice,
    friendId: string,
    response: { status: number; retryAfterSeconds?: number },
  ) {
    installFakeTimers();
    device.network.failNext('/sync/push', response);
    await seedContact(device, friendId);
    await waitForSyncFailure(device);
  }

  test('sends the change again without another trigger', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    await failPush(device, friendId, { status: 503 });

    jest.advanceTimersByTime(1_000);
    await waitUntil(() => device.select(selectSyncStatus) === 'idle');

    expect(device.select(selectUnsentCount)).toBe(0);
  });

  test('waits for Retry-After', async () => {
    const { device, friendId } = await createDeviceWithFriend();
    await failPush(device, friendId, { status: 429, retryAfterSeconds: 120 });

    jest.advanceTimersByTime(119_000);

    await expect(device.dispatch(syncNow())).rejects.toMatchObject({
      status: 429,
    });
    expect(getPushSizes(device)).toEqual([1]);
  });

  test('is not set in the background', async () => {
    const { device, friendId } = await createBackgroundDevice();

    await failPush(device, friendId, { status: 503 });

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('a sync is allowed again once Retry-After has passed', async () => {
  const { device, friendId } = await createBackgroundDevice();
  device.network.failNext('/sync/push', {
    status: 429,
    retryAfterSeconds: 120,
  });
  await seedContact(device, friendId);
  await waitForSyncFailure(device);

  device.platform.clock.advanceBy(120_000);
  await device.sync();

  expect(device.select(selectUnsentCount)).toBe(0);
});

test('a push is split at the change count limit', async () => {
  const { device, friendId } = await createBackgroundDevice();

  await seedContacts(device, friendId, LIMITS.pushChangeCount + 1);
  await device.sync();

  expect(getPushSizes(device)).toEqual([LIMITS.pushChangeCount, 1]);
});

test('a push is split at the byte limit, counted in UTF-8', async () => {
  const { device, friendId } = await createBackgroundDevice();

  await seedContacts(device, friendId, 700, {
    note: '友'.repeat(LIMITS.noteLength),
  });
  await device.sync();

  const byteCounts = device.network
    .getRequests('/sync/push')
    .map(({ body }) => Buffer.byteLength(body));
  expect(byteCounts).toHaveLength(2);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(LIMITS.pushBodyBytes);
});

test.each([
  ['a timeout', 504],
  ["a proxy's size limit", 413],
])('a batch is halved after %s', async (_cause, status) => {
  const { device, friendId } = await createBackgroundDevice();
  device.network.failNext('/sync/push', { status });
  await seedContacts(device, friendId, 8);
  await waitForSyncFailure(device);

  await device.sync();

  expect(getPushSizes(device)).toEqual([8, 4, 4]);
});

test('a page is halved after a timeout, until a pull completes', async () => {
  const { device } = await createBackgroundDevice();
  device.network.failNext('/sync/pull', { status: 504 });

  await device.dispatch(requestSync());
  await device.dispatch(syncNow());
  await device.dispatch(syncNow());

  const limits = device.network
    .getRequests('/sync/pull')
    .map(({ query }) => query.limit);
  expect(limits).toEqual(['1000', '500', '1000']);
});

test('an interrupted first sync resumes after its last saved page', async () => {
  const { device, friendId } = await createBackgroundDevice();
  await seedContacts(device, friendId, LIMITS.pullPageSize);
  await device.sync();
  const second = await createTestDevice();
  second.network.passNext('/sync/pull');
  second.network.failNext('/sync/pull', {
    status: 429,
    retryAfterSeconds: 600,
  });
  await signIn(second, device.phone);
  await waitForSyncFailure(second);
  expect(second.select(selectFirstSyncPulledCount)).toBe(LIMITS.pullPageSize);

  await second.restart();
  await second.sync();

  const [, failedPull, resumedPull] = second.network.getRequests('/sync/pull');
  expect(resumedPull.query.since).toBe(failedPull.query.since);
  expect(second.select(selectIsFirstSyncComplete)).toBe(true);
});

describe('after a lost response', () => {
  test('the retry creates one borrowing, one proposal and one notification', async () => {
    const { first, second, firstFriendId } = await createLinkedPair();
    first.network.dropNextResponse('/sync/push');
    await seedBorrowing(first, firstFriendId, {
      sharedWithUserId: second.userId,
    });
    await waitForSyncFailure(first);
    await second.sync();

    await first.sync();
    await second.sync();

    expect(first.select(selectBorrowings)).toMatchObject([
      { syncState: 'proposed' },
    ]);
    expect(second.select(selectIncomingProposals)).toHaveLength(1);
    expect(second.platform.localNotifications.displayed).toHaveLength(1);
  });

  test('two edits of one field are not reported as a conflict', async () => {
    const { device, friendId } = await createBackgroundDevice();
    device.goOffline();
    await device.dispatch(updateRecord('friend', friendId, { name: 'Maya L' }));
    await device.dispatch(
      updateRecord('friend', friendId, { name: 'Maya Lin' }),
    );
    device.network.dropNextResponse('/sync/push');
    await expect(device.goOnline()).rejects.toMatchObject({
      kind: 'unreachable',
    });

    await device.sync();

    expect(device.select(selectFailedChanges)).toEqual([]);
  });

  test('a record that was created and deleted is not reported as a conflict', async () => {
    const { device, friendId } = await createBackgroundDevice();
    device.goOffline();
    await device.dispatch(
      deleteRecord('connect', await seedContact(device, friendId)),
    );
    device.network.dropNextResponse('/sync/push');
    await expect(device.goOnline()).rejects.toMatchObject({
      kind: 'unreachable',
    });

    await device.sync();

    expect(device.select(selectFailedChanges)).toEqual([]);
  });
});
