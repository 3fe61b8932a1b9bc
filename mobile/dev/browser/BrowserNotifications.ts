import type { PermissionStatus } from '../../src/platform/common';
import type {
  LocalNotification,
  NotificationTarget,
} from '../../src/platform/notifications';
import { FakeLocalNotifications } from '../platform/FakeLocalNotifications';
import { getSettings, updateSettings } from './previewSettings';
import { showBanner } from './showBanner';

const LAUNCH_TARGET_KEY = 'preview.launchTarget';
const TRIGGER_CHECK_INTERVAL_MS = 10_000;

/** Displays notifications as banners, and scheduled ones when they are due while the page is open. */
export class BrowserNotifications extends FakeLocalNotifications {
  constructor() {
    super();
    setInterval(() => this.displayDue(), TRIGGER_CHECK_INTERVAL_MS);

    const launchTarget = sessionStorage.getItem(LAUNCH_TARGET_KEY);
    sessionStorage.removeItem(LAUNCH_TARGET_KEY);
    if (launchTarget) {
      this.pressNotification(JSON.parse(launchTarget));
    }
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return getSettings().notificationPermission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    const settings = getSettings();
    if (settings.notificationPermission === 'undetermined') {
      updateSettings({
        notificationPermission: settings.notificationPermissionResponse,
      });
    }
    return this.getPermissionStatus();
  }

  async openSettings(): Promise<void> {
    showBanner('Settings', 'A phone would open the notification settings.');
  }

  async display(notification: LocalNotification): Promise<void> {
    if ((await this.getPermissionStatus()) === 'granted') {
      await super.display(notification);
      showBanner(notification.title, notification.body, () =>
        this.pressNotification(notification.target),
      );
    }
  }

  setLaunchTarget(target: NotificationTarget): void {
    sessionStorage.setItem(LAUNCH_TARGET_KEY, JSON.stringify(target));
  }

  private async displayDue(): Promise<void> {
    for (const notification of await this.getScheduled()) {
      if (notification.triggerAtMs <= Date.now()) {
        await this.cancelScheduled([notification.id]);
        await this.display(notification);
      }
    }
  }
}
