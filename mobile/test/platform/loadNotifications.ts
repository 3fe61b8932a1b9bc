import { FakeClock } from '../../dev/platform/FakeClock';
import { FakeCrashReporter } from '../../dev/platform/FakeCrashReporter';
import { InMemoryKeyValueStorage } from '../../dev/platform/InMemoryKeyValueStorage';
import type {
  LocalNotifications,
  ScheduledNotification,
} from '../../src/platform/notifications';

export const HOUR_MS = 60 * 60 * 1000;
const NOW = new Date('2027-06-17T08:00:00Z');
const EVENT_NAME = 'app.notifee.notification-event';

export function createReminder(
  overrides: Partial<ScheduledNotification> = {},
): ScheduledNotification {
  return {
    id: 'reach-out',
    category: 'reachOuts',
    title: 'Maya Okafor',
    body: 'Time to say hello',
    target: { screen: 'Friend', friendId: 'maya' },
    triggerAtMs: NOW.getTime() + HOUR_MS,
    ...overrides,
  };
}

function createFakeNativeModule(apiLevel: number) {
  const triggers = new Map();
  return {
    ANDROID_API_LEVEL: apiLevel,
    triggers,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    getTriggerNotifications: async () => [...triggers.values()],
    cancelAllNotificationsWithIds: async (ids: string[]) =>
      ids.forEach(id => triggers.delete(id)),
    cancelAllNotifications: async () => triggers.clear(),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    openNotificationSettings: jest.fn(),
  };
}

/** Loads the adapter and Notifee's real JavaScript layer, with its validators, over a fake native module. */
export function loadNotifications(os: 'ios' | 'android', apiLevel = 36) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW.getTime());

  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: apiLevel },
  });
  const nativeModule = createFakeNativeModule(apiLevel);
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const headlessTaskProviders = new Map();
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provider) =>
      headlessTaskProviders.set(name, provider),
    );

  const {
    createLocalNotifications,
  } = require('../../src/platform/native/notifications/localNotifications');
  const clock = new FakeClock(NOW);
  const createAdapter = (): LocalNotifications =>
    createLocalNotifications(
      new InMemoryKeyValueStorage(),
      clock,
      new FakeCrashReporter(),
    );

  return {
    notifications: createAdapter(),
    createAdapter,
    nativeModule,
    reactNative,
    clock,
    emitForegroundEvent: (event: object) =>
      reactNative.DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: (event: object) =>
      headlessTaskProviders.get(EVENT_NAME)()(event),
  };
}
