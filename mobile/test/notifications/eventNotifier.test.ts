import { FakeClock } from '../../dev/platform/FakeClock';
import { FakeCrashReporter } from '../../dev/platform/FakeCrashReporter';
import { FakeLocalNotifications } from '../../dev/platform/FakeLocalNotifications';
import { InMemoryKeyValueStorage } from '../../dev/platform/InMemoryKeyValueStorage';
import { DEFAULT_NOTIFICATION_TOGGLES } from '../../src/domain/notificationToggles';
import type { ReceivedEvent } from '../../src/domain/receivedEvents';
import {
  createEventNotifier,
  type EventNotifierContext,
} from '../../src/notifications/createEventNotifier';
import {
  buildBorrowing,
  buildGesture,
  buildInboxNotification,
  buildLinkRequest,
  US_SEPARATORS,
} from '../support/builders';

const CONTEXT = {
  userId: 'user-1',
  toggles: DEFAULT_NOTIFICATION_TOGGLES,
  separators: US_SEPARATORS,
  getFriendName: () => 'Priya Nair',
};
const HUG: ReceivedEvent = { entity: 'gesture', record: buildGesture() };
const REQUEST: ReceivedEvent = {
  entity: 'linkRequest',
  record: buildLinkRequest(),
};

function createTestNotifier(context: EventNotifierContext | null = CONTEXT) {
  const options = {
    localNotifications: new FakeLocalNotifications(),
    keyValueStorage: new InMemoryKeyValueStorage(),
    clock: new FakeClock(new Date('2027-01-11T12:00:00Z')),
    crashReporter: new FakeCrashReporter(),
    getContext: () => context,
  };
  return { ...options, ...createEventNotifier(options) };
}

test('displays a gesture with the Inbox as its target', async () => {
  const { displayEvents, localNotifications } = createTestNotifier();

  await displayEvents([HUG]);

  expect(localNotifications.displayed).toMatchObject([
    {
      category: 'gestures',
      title: 'Priya sent you a hug',
      target: { screen: 'Inbox' },
    },
  ]);
});

test('displays an event once when two pulls deliver it concurrently', async () => {
  const { displayEvents, localNotifications } = createTestNotifier();

  await Promise.all([displayEvents([HUG]), displayEvents([HUG])]);

  expect(localNotifications.displayed).toHaveLength(1);
});

test('does not display a link request that was cancelled and resent', async () => {
  const { displayEvents, localNotifications } = createTestNotifier();
  await displayEvents([REQUEST]);

  await displayEvents([
    { entity: 'linkRequest', record: buildLinkRequest({ id: 'request-2' }) },
  ]);

  expect(localNotifications.displayed).toHaveLength(1);
});

test('does not display an event again in a new process', async () => {
  const notifier = createTestNotifier();
  await notifier.displayEvents([HUG]);

  await createEventNotifier(notifier).displayEvents([HUG]);

  expect(notifier.localNotifications.displayed).toHaveLength(1);
});

test.each<[string, ReceivedEvent]>([
  ['gestures', HUG],
  ['requests', REQUEST],
  [
    'requests',
    { entity: 'inboxNotification', record: buildInboxNotification() },
  ],
  [
    'borrowings',
    {
      entity: 'borrowing',
      record: buildBorrowing({ isIncoming: true, syncState: 'proposed' }),
    },
  ],
])('the %s toggle silences its events (case %#)', async (category, event) => {
  const toggles = { ...DEFAULT_NOTIFICATION_TOGGLES, [category]: false };
  const { displayEvents, localNotifications } = createTestNotifier({
    ...CONTEXT,
    toggles,
  });

  await displayEvents([event]);

  expect(localNotifications.displayed).toEqual([]);
});

test('ignores the member’s own borrowing', async () => {
  const { displayEvents, localNotifications } = createTestNotifier();

  await displayEvents([
    { entity: 'borrowing', record: buildBorrowing({ syncState: 'proposed' }) },
  ]);

  expect(localNotifications.displayed).toEqual([]);
});

test('displays nothing when signed out', async () => {
  const { displayEvents, localNotifications } = createTestNotifier(null);

  await displayEvents([HUG]);

  expect(localNotifications.displayed).toEqual([]);
});

test('one failed notification does not stop the next', async () => {
  const { displayEvents, localNotifications } = createTestNotifier();
  jest
    .spyOn(localNotifications, 'display')
    .mockRejectedValueOnce(new Error('display failed'));

  await displayEvents([HUG, REQUEST]);

  expect(localNotifications.displayed).toMatchObject([
    { category: 'requests' },
  ]);
});

test('clearHistory erases the stored ids', async () => {
  const { displayEvents, clearHistory, keyValueStorage } = createTestNotifier();
  await displayEvents([HUG]);

  await clearHistory();

  expect(keyValueStorage.items.size).toBe(0);
});
