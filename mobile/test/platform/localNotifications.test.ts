import {
  createReminder,
  HOUR_MS,
  loadNotifications,
} from './loadNotifications';

test('schedules an inexact alarm that fires in Doze', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  const { AlarmType } = require('@notifee/react-native');
  const reminder = createReminder();

  await notifications.schedule(reminder);

  expect(nativeModule.triggers.get(reminder.id).trigger).toMatchObject({
    timestamp: reminder.triggerAtMs,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('displays on a channel that it has created', async () => {
  const { notifications, nativeModule } = loadNotifications('android');

  await notifications.display(createReminder({ category: 'gestures' }));

  const [channels] = nativeModule.createChannels.mock.calls[0];
  const [{ android }] = nativeModule.displayNotification.mock.calls[0];
  expect(android.channelId).toBe('gestures');
  expect(channels).toContainEqual(expect.objectContaining({ id: 'gestures' }));
});

test('a notification opens the app and has no action buttons', async () => {
  const { notifications, nativeModule } = loadNotifications('android');

  await notifications.display(createReminder());

  const [{ android }] = nativeModule.displayNotification.mock.calls[0];
  expect(android.pressAction.launchActivity).toBe('default');
  expect(android.actions).toBeUndefined();
});

test('displays a notification with an empty body', async () => {
  const { notifications, nativeModule } = loadNotifications('android');

  await notifications.display(createReminder({ body: '' }));

  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'Sam &amp; Jo &lt;3'],
  ['ios', 'Sam & Jo <3'],
] as const)('on %s, passes a name with markup as %s', async (os, expected) => {
  const { notifications, nativeModule } = loadNotifications(os);

  await notifications.display(createReminder({ title: 'Sam & Jo <3' }));

  expect(nativeModule.displayNotification.mock.calls[0][0].title).toBe(
    expected,
  );
});

test.each(['android', 'ios'] as const)(
  'on %s, returns a scheduled notification unchanged',
  async os => {
    const { notifications } = loadNotifications(os);
    const reminder = createReminder({ title: 'Sam & Jo <3' });

    await notifications.schedule(reminder);

    expect(await notifications.getScheduled()).toEqual([reminder]);
  },
);

test('displays a reminder whose time passed before it was scheduled', async () => {
  const { notifications, nativeModule, clock } = loadNotifications('android');
  clock.advanceBy(HOUR_MS);

  await notifications.schedule(createReminder());

  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  expect(nativeModule.triggers.size).toBe(0);
});

test('omits a reminder whose alarm is late, so that it is not cancelled', async () => {
  const { notifications, clock } = loadNotifications('android');
  await notifications.schedule(createReminder());

  clock.advanceBy(1.5 * HOUR_MS);

  expect(await notifications.getScheduled()).toEqual([]);
});

test('lists a reminder whose alarm never fired, so that it can be cancelled', async () => {
  const { notifications, clock } = loadNotifications('android');
  await notifications.schedule(createReminder());

  clock.advanceBy(24 * HOUR_MS);

  expect(await notifications.getScheduled()).toEqual([createReminder()]);
});

test('restores Android alarms once in a new process', async () => {
  const { notifications, createAdapter, nativeModule } =
    loadNotifications('android');
  await notifications.schedule(createReminder());
  nativeModule.createTriggerNotification.mockClear();

  const restartedAdapter = createAdapter();
  await restartedAdapter.getScheduled();
  await restartedAdapter.getScheduled();

  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
});

test('cancels only the given ids', async () => {
  const { notifications, nativeModule } = loadNotifications('android');
  await notifications.schedule(createReminder({ id: 'first' }));
  await notifications.schedule(createReminder({ id: 'second' }));

  await notifications.cancelScheduled(['first']);

  expect([...nativeModule.triggers.keys()]).toEqual(['second']);
});

test('cancelAll leaves nothing scheduled', async () => {
  const { notifications } = loadNotifications('android');
  await notifications.schedule(createReminder());

  await notifications.cancelAll();

  expect(await notifications.getScheduled()).toEqual([]);
});
