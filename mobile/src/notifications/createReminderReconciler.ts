import isEqual from 'es-toolkit/compat/isEqual';

import { createJsonStorage } from '../database/jsonStorage';
import { MS_PER_DAY } from '../domain/calendarDate';
import type { ReminderInput } from '../domain/reminders/reminderInput';
import {
  getReminderSchedule,
  limitReminders,
} from '../domain/reminders/reminderSchedule';
import { MAX_PENDING_COUNT } from '../domain/reminders/triggers';
import { createTaskQueue } from '../domain/taskQueue';
import type { Clock, CrashReporter } from '../platform/device';
import type {
  LocalNotifications,
  ScheduledNotification,
} from '../platform/notifications';
import type { KeyValueStorage } from '../platform/storage';

export interface ReminderReconcilerOptions {
  localNotifications: LocalNotifications;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  crashReporter: CrashReporter;
  /** Returns null while no member's records are loaded. Pending reminders then stay unchanged. */
  getInput(): ReminderInput | null;
}

/** Both methods report a failure to the crash reporter and never reject. */
export interface ReminderReconciler {
  /** Calls made before a pass starts share that pass, which reads the latest input. */
  reconcile(): Promise<void>;
  /** Cancels every scheduled and displayed notification, after any queued pass. */
  cancelAll(): Promise<void>;
}

type Trigger = Pick<ScheduledNotification, 'id' | 'triggerAtMs'>;

const MAX_DELIVERY_DELAY_MS = MS_PER_DAY;
// Longer than the 26 hours between the easternmost and westernmost time zones.
const FIRED_RETENTION_MS = 2 * MS_PER_DAY;

/**
 * Returns the `unplanned` reminders that are still valid but whose time has passed.
 * Android delivers an inexact alarm late, and travel eastward can skip a local hour.
 */
function getDelayedReminders(
  unplanned: readonly ScheduledNotification[],
  input: ReminderInput,
  nowMs: number,
): ScheduledNotification[] {
  const recent = unplanned.filter(
    ({ triggerAtMs }) => Math.abs(triggerAtMs - nowMs) < MAX_DELIVERY_DELAY_MS,
  );
  if (recent.length === 0) {
    return [];
  }
  const earlierTime = new Date(nowMs - MAX_DELIVERY_DELAY_MS);
  const validIds = getIds(getReminderSchedule(input, earlierTime));
  return recent.filter(({ id }) => validIds.has(id));
}

function getIds(triggers: readonly Trigger[]): Set<string> {
  return new Set(triggers.map(({ id }) => id));
}

export function createReminderReconciler({
  localNotifications,
  keyValueStorage,
  clock,
  crashReporter,
  getInput,
}: ReminderReconcilerOptions): ReminderReconciler {
  const reportError = (error: unknown) =>
    crashReporter.reportError(error, 'reconcileReminders');
  const enqueueTask = createTaskQueue();
  const triggerStorage = createJsonStorage<{ triggers: Trigger[] }>(
    keyValueStorage,
    'reminderTriggers',
    { triggers: [] },
  );
  let queuedPass: Promise<void> | null = null;

  async function runPass(): Promise<void> {
    const { triggers: storedTriggers } = await triggerStorage.load();
    const pending = await localNotifications.getScheduled();
    const input = getInput();
    if (input === null) {
      return;
    }
    const now = clock.getNow();
    const nowMs = now.getTime();

    // After travel westward, the local hour of a fired reminder comes a second time.
    const fired = storedTriggers.filter(
      ({ triggerAtMs }) =>
        triggerAtMs <= nowMs && triggerAtMs > nowMs - FIRED_RETENTION_MS,
    );
    const firedIds = getIds(fired);
    const upcoming = getReminderSchedule(input, now).filter(
      ({ id }) => !firedIds.has(id),
    );
    const upcomingIds = getIds(upcoming);
    const unplanned = pending.filter(({ id }) => !upcomingIds.has(id));
    const delayed = getDelayedReminders(unplanned, input, nowMs);
    const planned = limitReminders(
      upcoming,
      MAX_PENDING_COUNT - delayed.length,
    );

    await applyDifferences(pending, [...delayed, ...planned]);
    const triggers = [...fired, ...planned].map(({ id, triggerAtMs }) => ({
      id,
      triggerAtMs,
    }));
    if (!isEqual(triggers, storedTriggers)) {
      await triggerStorage.save({ triggers });
    }
  }

  async function applyDifferences(
    pending: readonly ScheduledNotification[],
    expected: readonly ScheduledNotification[],
  ): Promise<void> {
    const expectedIds = getIds(expected);
    const obsoleteIds = pending
      .map(({ id }) => id)
      .filter(id => !expectedIds.has(id));
    // Cancel first, so that the number of pending reminders never exceeds the limit.
    if (obsoleteIds.length > 0) {
      await localNotifications.cancelScheduled(obsoleteIds);
    }
    const pendingById = new Map(pending.map(item => [item.id, item]));
    await Promise.all(
      expected
        .filter(reminder => !isEqual(reminder, pendingById.get(reminder.id)))
        .map(reminder =>
          localNotifications.schedule(reminder).catch(reportError),
        ),
    );
  }

  return {
    reconcile() {
      queuedPass ??= enqueueTask(() => {
        queuedPass = null;
        return runPass();
      }).catch(reportError);
      return queuedPass;
    },
    cancelAll() {
      // A later call of reconcile needs a pass that runs after the cancellation.
      queuedPass = null;
      return enqueueTask(async () => {
        await localNotifications.cancelAll();
        await triggerStorage.clear();
      }).catch(reportError);
    },
  };
}
