import { createReminder, loadNotifications } from './loadNotifications';

const { target } = createReminder();

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function setUpPresses() {
  const context = loadNotifications('android');
  const { EventType } = require('@notifee/react-native');

  async function displayAndCreateEvent(type = 'PRESS') {
    await context.notifications.display(createReminder());
    const [notification] =
      context.nativeModule.displayNotification.mock.lastCall;
    return { type: EventType[type], detail: { notification } };
  }

  return { ...context, displayAndCreateEvent, listener: jest.fn() };
}

test.each(['emitForegroundEvent', 'emitBackgroundEvent'] as const)(
  'delivers a press from %s',
  async emitName => {
    const context = setUpPresses();
    context.notifications.onPress(context.listener);

    await context[emitName](await context.displayAndCreateEvent());

    expect(context.listener.mock.calls).toEqual([[target]]);
  },
);

test('delivers the press that launched the app', async () => {
  const { notifications, nativeModule, displayAndCreateEvent, listener } =
    setUpPresses();
  const { detail } = await displayAndCreateEvent();
  nativeModule.getInitialNotification.mockResolvedValue(detail);

  notifications.onPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[target]]);
});

test('delivers once a press that is both an event and the initial notification', async () => {
  const context = setUpPresses();
  const event = await context.displayAndCreateEvent();
  context.nativeModule.getInitialNotification.mockResolvedValue(event.detail);
  await context.emitBackgroundEvent(event);

  context.notifications.onPress(context.listener);
  await flushPromises();

  expect(context.listener.mock.calls).toEqual([[target]]);
});

test('delivers an earlier press to the first listener only', async () => {
  const context = setUpPresses();
  const laterListener = jest.fn();
  await context.emitBackgroundEvent(await context.displayAndCreateEvent());

  context.notifications.onPress(context.listener)();
  context.notifications.onPress(laterListener);

  expect(context.listener).toHaveBeenCalledTimes(1);
  expect(laterListener).not.toHaveBeenCalled();
});

test('delivers a press on each of two notifications that share an id', async () => {
  const context = setUpPresses();
  context.notifications.onPress(context.listener);

  context.emitForegroundEvent(await context.displayAndCreateEvent());
  context.emitForegroundEvent(await context.displayAndCreateEvent());

  expect(context.listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal', async () => {
  const context = setUpPresses();
  context.notifications.onPress(context.listener);

  context.emitForegroundEvent(await context.displayAndCreateEvent('DISMISSED'));

  expect(context.listener).not.toHaveBeenCalled();
});
