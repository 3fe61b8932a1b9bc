import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import type { CrashReporter } from '../../device';
import type {
  LocalNotifications,
  NotificationTarget,
} from '../../notifications';
import { fromNotifeeNotification } from './notifeeNotification';

/**
 * Notifee reports a press as a foreground event, a background event or the
 * initial notification, and a cold start can produce two of them.
 */
export function observePresses(
  crashReporter: CrashReporter,
): LocalNotifications['onPress'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  const handledInstanceIds = new Set<unknown>();
  let pendingTarget: NotificationTarget | null = null;

  function deliverPendingTarget(): void {
    const target = pendingTarget;
    if (target !== null && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    const instanceId = notification?.data?.instanceId;
    if (!notification || handledInstanceIds.has(instanceId)) {
      return;
    }
    handledInstanceIds.add(instanceId);
    pendingTarget = fromNotifeeNotification(notification).target;
    deliverPendingTarget();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    listeners.add(listener);
    deliverPendingTarget();
    notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification))
      .catch(error =>
        crashReporter.reportError(error, 'notifications.getInitial'),
      );
    return () => {
      listeners.delete(listener);
    };
  };
}
