import { getLocalTime } from '../../src/domain/calendarDate';
import { selectToday } from '../../src/store/device/deviceSelectors';
import { selectUnreadInboxCount } from '../../src/store/inbox/inboxSelectors';
import { markInboxRead } from '../../src/store/inbox/inboxThunks';
import {
  selectLastUsedCurrency,
  selectNotificationToggles,
} from '../../src/store/preferences/preferenceSelectors';
import {
  setNotificationToggle,
  updatePreferences,
} from '../../src/store/preferences/preferenceThunks';
import { createRecordId } from '../../src/store/records/recordThunks';
import { signOut } from '../../src/store/session/sessionThunks';
import { runOnlineAction } from '../../src/store/sync/syncThunks';
import {
  createDeviceWithFriend,
  createLinkedPair,
} from '../support/devicePairs';
import { seedBorrowing, seedFriend } from '../support/seedRecords';
import {
  createSignedInDevice,
  createTestDevice,
  type TestDevice,
} from '../support/testDevice';
import { installFakeTimers } from '../support/timers';
import { waitUntil } from '../support/waitUntil';

const getScheduledIds = async (device: TestDevice) =>
  (await device.platform.localNotifications.getScheduled()).map(({ id }) => id);

afterEach(() => {
  jest.useRealTimers();
});

test('today changes at local midnight', async () => {
  const midnight = getLocalTime('2027-06-11', 0);
  const device = await createTestDevice({
    now: new Date(midnight.getTime() - 5_000),
  });
  installFakeTimers();
  await device.restart();

  device.platform.clock.setNow(midnight);
  jest.advanceTimersByTime(5_000);

  expect(device.select(selectToday)).toBe('2027-06-11');
});

test('today changes on return to the foreground', async () => {
  const device = await createTestDevice({ now: getLocalTime('2027-06-10', 9) });
  device.platform.appLifecycle.setIsForeground(false);

  device.platform.clock.setNow(getLocalTime('2027-06-14', 9));
  device.platform.appLifecycle.setIsForeground(true);

  expect(device.select(selectToday)).toBe('2027-06-14');
});

test('an offline edit schedules its reminder', async () => {
  const device = await createSignedInDevice({
    now: getLocalTime('2027-06-10', 9),
  });
  device.goOffline();

  await seedFriend(device, { intervalDays: 14 });
  await waitUntil(async () => (await getScheduledIds(device)).length > 0);

  expect(await getScheduledIds(device)).toContain('reachOut:2027-06-24');
});

test('switching a toggle off cancels its reminders', async () => {
  const { device } = await createDeviceWithFriend();

  await device.dispatch(setNotificationToggle('reachOuts', false));
  await device.runBackgroundRefresh();

  expect(await getScheduledIds(device)).toEqual([]);
});

test('sign-out retains the notification toggles', async () => {
  const device = await createSignedInDevice();
  await device.dispatch(setNotificationToggle('gestures', false));

  await device.dispatch(signOut());
  await device.restart();

  expect(device.select(selectNotificationToggles).gestures).toBe(false);
});

test('sign-out erases the last used currency', async () => {
  const device = await createSignedInDevice();
  await device.dispatch(updatePreferences({ lastUsedCurrency: 'EUR' }));

  await device.dispatch(signOut());
  await device.restart();

  expect(device.select(selectLastUsedCurrency)).toBeNull();
});

test('reading the Inbox clears events from the unread count, but not an unanswered proposal', async () => {
  const { first, second, firstFriendId: friendId } = await createLinkedPair();
  await seedBorrowing(first, friendId, { sharedWithUserId: second.userId });
  await first.dispatch(
    runOnlineAction(api =>
      api.sendGesture({ id: createRecordId(), friendId, kind: 'hug' }),
    ),
  );
  await second.sync();
  expect(second.select(selectUnreadInboxCount)).toBe(2);

  await second.dispatch(markInboxRead());

  expect(second.select(selectUnreadInboxCount)).toBe(1);
});
