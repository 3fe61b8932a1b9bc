import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Clock, CrashReporter } from '../../device';
import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from '../../notifications';
import type { KeyValueStorage } from '../../storage';
import {
  ANDROID_CHANNELS,
  fromNotifeeNotification,
  toNotifeeNotification,
} from './notifeeNotification';
import { createNotificationPermission } from './notificationPermission';
import { observePresses } from './pressEvents';

// Android usually fires an inexact alarm within an hour of its time, and later in Doze.
const MAX_ALARM_DELAY_MS = 3 * 60 * 60 * 1000;

/** Registers Notifee's background handler, so call it while the entry module loads. */
export function createLocalNotifications(
  keyValueStorage: KeyValueStorage,
  clock: Clock,
  crashReporter: CrashReporter,
): LocalNotifications {
  // A force-stop deletes Android's alarms but not Notifee's records of them.
  let shouldRestoreAlarms = Platform.OS === 'android';
  let hasCreatedChannels = false;

  function getRemainingMs({ triggerAtMs }: ScheduledNotification): number {
    return triggerAtMs - clock.getNow().getTime();
  }

  function isAwaitingLateAlarm(notification: ScheduledNotification): boolean {
    const remainingMs = getRemainingMs(notification);
    return remainingMs <= 0 && remainingMs > -MAX_ALARM_DELAY_MS;
  }

  async function createChannelsOnce(): Promise<void> {
    if (!hasCreatedChannels) {
      await notifee.createChannels(ANDROID_CHANNELS);
      hasCreatedChannels = true;
    }
  }

  async function display(notification: LocalNotification): Promise<void> {
    await createChannelsOnce();
    await notifee.displayNotification(toNotifeeNotification(notification));
  }

  async function schedule(notification: ScheduledNotification): Promise<void> {
    await createChannelsOnce();
    // The time can pass while a batch is being scheduled, and Notifee rejects a past timestamp.
    if (getRemainingMs(notification) <= 0) {
      await display(notification);
      return;
    }
    await notifee.createTriggerNotification(
      toNotifeeNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAtMs,
        // Notifee's default is an exact alarm, which it drops silently without SCHEDULE_EXACT_ALARM.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  async function getScheduled(): Promise<ScheduledNotification[]> {
    const notifications = (await notifee.getTriggerNotifications()).map(
      ({ notification }) =>
        fromNotifeeNotification<ScheduledNotification>(notification),
    );
    if (shouldRestoreAlarms) {
      await Promise.all(
        notifications
          .filter(notification => getRemainingMs(notification) > 0)
          .map(schedule),
      );
      shouldRestoreAlarms = false;
    }
    // The caller cancels what is no longer in its schedule, which must not include a reminder that is about to fire.
    return notifications.filter(
      notification => !isAwaitingLateAlarm(notification),
    );
  }

  return {
    ...createNotificationPermission(keyValueStorage),
    getScheduled,
    schedule,
    display,
    async cancelScheduled(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications([...ids]);
      }
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: observePresses(crashReporter),
  };
}
