import { createJsonStorage } from '../database/jsonStorage';
import { getLocalDate } from '../domain/calendarDate';
import type { NotificationToggles } from '../domain/notificationToggles';
import {
  getEventCategory,
  getEventTarget,
  isIncomingEvent,
  type ReceivedEvent,
} from '../domain/receivedEvents';
import {
  describeEvent,
  type EventTextContext,
} from '../domain/receivedEventText';
import { createTaskQueue } from '../domain/taskQueue';
import type { Clock, CrashReporter } from '../platform/device';
import type { LocalNotifications } from '../platform/notifications';
import type { KeyValueStorage } from '../platform/storage';
import { LIMITS } from '../types/api';

export interface EventNotifierContext extends Omit<EventTextContext, 'today'> {
  userId: string;
  toggles: NotificationToggles;
}

export interface EventNotifierOptions {
  localNotifications: LocalNotifications;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  crashReporter: CrashReporter;
  /** Returns null when no member is signed in. Nothing is displayed then. */
  getContext(): EventNotifierContext | null;
}

/** Both methods report a failure to the crash reporter and never reject. */
export interface EventNotifier {
  /** Takes the rows of a committed pull, and displays each incoming event among them once. */
  displayEvents(events: readonly ReceivedEvent[]): Promise<void>;
  /** Erases the ids of displayed events, for sign-out. */
  clearHistory(): Promise<void>;
}

// Covers the replay of one whole pull page.
const MAX_HISTORY_LENGTH = LIMITS.pullPageSize;

/** A cancelled and resent link request has a new id, but keeps its `createdAt` for 30 days. */
function getNotificationId({ entity, record }: ReceivedEvent): string {
  return entity === 'linkRequest'
    ? `event:${entity}:${record.fromUserId}:${record.createdAt}`
    : `event:${entity}:${record.id}`;
}

export function createEventNotifier({
  localNotifications,
  keyValueStorage,
  clock,
  crashReporter,
  getContext,
}: EventNotifierOptions): EventNotifier {
  const reportError = (error: unknown) =>
    crashReporter.reportError(error, 'displayEvents');
  const enqueueTask = createTaskQueue();
  const historyStorage = createJsonStorage<{ ids: string[] }>(
    keyValueStorage,
    'displayedEvents',
    { ids: [] },
  );

  async function displayEvent(id: string, event: ReceivedEvent): Promise<void> {
    // Read for each event, because the member can sign out between two.
    const context = getContext();
    const category = getEventCategory(event);
    if (context?.toggles[category]) {
      const today = getLocalDate(clock.getNow());
      await localNotifications.display({
        id,
        category,
        ...describeEvent(event, { ...context, today }),
        target: getEventTarget(event),
      });
    }
  }

  async function displayNewEvents(
    events: readonly ReceivedEvent[],
  ): Promise<void> {
    const context = getContext();
    const now = clock.getNow();
    const incomingEvents = events.filter(
      event => context && isIncomingEvent(event, context.userId, now),
    );
    if (incomingEvents.length === 0) {
      return;
    }
    const history = await historyStorage.load();
    const displayedIds = new Set(history.ids);
    for (const event of incomingEvents) {
      const id = getNotificationId(event);
      if (!displayedIds.has(id)) {
        displayedIds.add(id);
        await displayEvent(id, event).catch(reportError);
      }
    }
    await historyStorage.save({
      ids: Array.from(displayedIds).slice(-MAX_HISTORY_LENGTH),
    });
  }

  return {
    displayEvents: events =>
      enqueueTask(() => displayNewEvents(events)).catch(reportError),
    clearHistory: () => enqueueTask(historyStorage.clear).catch(reportError),
  };
}
