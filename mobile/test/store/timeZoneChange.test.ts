/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { seedFriend, seedSpecialDate } from '../support/seedRecords';
import { createSignedInDevice } from '../support/testDevice';
import { setTimeZone } from '../support/timeZones';
import { waitUntil } from '../support/waitUntil';

test('a time zone change moves a date reminder to 09:00 in the new zone', async () => {
  setTimeZone('Europe/London');
  const device = await createSignedInDevice({
    now: new Date('2026-06-01T12:00:00Z'),
  });
  const friendId = await seedFriend(device, { isReachOutEnabled: false });
  await seedSpecialDate(device, friendId, { month: 6, day: 20, leadDays: 3 });
  await device.sync();
  device.goOffline();
  const { appLifecycle, localNotifications } = device.platform;
  const getFirstTriggerAtMs = async () =>
    Math.min(
      ...(await localNotifications.getScheduled()).map(
        ({ triggerAtMs }) => triggerAtMs,
      ),
    );
  const londonTriggerAtMs = await getFirstTriggerAtMs();
  appLifecycle.setIsForeground(false);

  setTimeZone('Asia/Kolkata');
  appLifecycle.setIsForeground(true);

  await waitUntil(
    async () => (await getFirstTriggerAtMs()) < londonTriggerAtMs,
  );
  expect(await getFirstTriggerAtMs()).toBe(
    Date.parse('2026-06-17T09:00:00+05:30'),
  );
});
