import type { PermissionStatus, Unsubscribe } from '../../src/platform/common';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/platform/notifications';
import { ListenerSet } from './ListenerSet';

export class FakeLocalNotifications implements LocalNotifications {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The member's answer to the permission prompt. */
  permissionResponse: PermissionStatus = 'granted';
  openSettingsCount = 0;
  /** One element for each `display` call, so that a duplicate is visible. */
  displayed: LocalNotification[] = [];
  private readonly scheduledById = new Map<string, ScheduledNotification>();
  private readonly pressListeners = new ListenerSet<NotificationTarget>();
  private undeliveredPress: NotificationTarget | null = null;

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.permissionResponse;
    }
    return this.permissionStatus;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async getScheduled(): Promise<ScheduledNotification[]> {
    return [...this.scheduledById.values()].sort(
      (first, second) => first.triggerAtMs - second.triggerAtMs,
    );
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    this.scheduledById.set(notification.id, notification);
  }

  async cancelScheduled(ids: readonly string[]): Promise<void> {
    ids.forEach(id => this.scheduledById.delete(id));
  }

  async cancelAll(): Promise<void> {
    this.scheduledById.clear();
    this.displayed = [];
  }

  async display(notification: LocalNotification): Promise<void> {
    this.displayed.push(notification);
  }

  onPress(listener: (target: NotificationTarget) => void): Unsubscribe {
    const unsubscribe = this.pressListeners.add(listener);
    const target = this.undeliveredPress;
    this.undeliveredPress = null;
    if (target) {
      listener(target);
    }
    return unsubscribe;
  }

  /** Before any listener has subscribed, this simulates a cold start. */
  pressNotification(target: NotificationTarget): void {
    if (this.pressListeners.size === 0) {
      this.undeliveredPress = target;
    }
    this.pressListeners.emit(target);
  }
}
