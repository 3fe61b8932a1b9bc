import path from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import type {
  PreviewHandle,
  PreviewSettings,
} from '../../mobile/dev/previewHandle';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../../mobile/src/platform/notifications';
import type { Api } from './Api';

const APP_PATH = '/phone.html';
const MIN_LONG_DELAY_MS = 2_000;

/** One phone: a browser context with its own database, storage and connection. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly api: Api,
  ) {}

  /** Starts the app in a new process. The stored data stays, also while the device is offline. */
  async launch(): Promise<void> {
    await this.page.goto(APP_PATH);
    await this.page.waitForFunction(() => window.fondlyPreview?.getIsReady());
  }

  /** Signs in without the sign-in screens, and waits for the first sync. */
  async signIn(phone: string): Promise<void> {
    const code = await this.api.requestCode(phone);
    await this.page.evaluate(
      credentials => window.fondlyPreview.signIn(credentials),
      { phone, code },
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
    await this.page.waitForFunction(
      expected => navigator.onLine === expected,
      isOnline,
    );
  }

  /** Until the next launch, a new toast, banner, "Sent" label or gesture overlay stays, however slow the test is. */
  async suspendLongTimers(): Promise<void> {
    await this.page.evaluate(minDelayMs => {
      const setRealTimeout = window.setTimeout;
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs = 0, ...values: unknown[]) =>
          setRealTimeout(
            delayMs < minDelayMs ? callback : () => {},
            delayMs,
            ...values,
          ),
      });
    }, MIN_LONG_DELAY_MS);
  }

  /** Stops timers and animations until `page.clock.runFor`. */
  async pauseClock(): Promise<void> {
    const nowMs = await this.page.evaluate(() => Date.now());
    // `pauseAt` refuses a time that the running clock has already passed.
    await this.page.clock.pauseAt(nowMs + 60_000);
  }

  async navigate(
    ...route: Parameters<PreviewHandle['navigate']>
  ): Promise<void> {
    await this.page.evaluate(
      parameters => window.fondlyPreview.navigate(...parameters),
      route,
    );
  }

  /** Confirms `date` (YYYY-MM-DD) in the open date picker. */
  async pickDate(date: string): Promise<void> {
    await this.page.getByLabel('Picked date').fill(date);
    await this.page.getByRole('button', { name: 'Confirm date' }).click();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.fondlyPreview.setForeground(value),
      isForeground,
    );
  }

  async updateSettings(settings: Partial<PreviewSettings>): Promise<void> {
    await this.page.evaluate(
      values => window.fondlyPreview.updateSettings(values),
      settings,
    );
  }

  getScheduledNotifications(): Promise<ScheduledNotification[]> {
    return this.page.evaluate(() =>
      window.fondlyPreview.getScheduledNotifications(),
    );
  }

  /** Returns the scheduled notifications of `category`, earliest first. */
  async getReminders(
    category: ScheduledNotification['category'],
  ): Promise<ScheduledNotification[]> {
    return (await this.getScheduledNotifications())
      .filter(notification => notification.category === category)
      .sort((left, right) => left.triggerAtMs - right.triggerAtMs);
  }

  getDisplayedNotifications(): Promise<LocalNotification[]> {
    return this.page.evaluate(() =>
      window.fondlyPreview.getDisplayedNotifications(),
    );
  }

  async pressNotification(target: NotificationTarget): Promise<void> {
    await this.page.evaluate(
      value => window.fondlyPreview.pressNotification(value),
      target,
    );
  }

  /** Starts the app in a new process, as a press on a notification does while the app is closed. */
  async launchFromNotification(target: NotificationTarget): Promise<void> {
    await this.page.evaluate(
      value => window.fondlyPreview.setLaunchNotification(value),
      target,
    );
    await this.launch();
  }
}

/** Serves the app's files from disk, because an installed app also starts without a connection. */
export async function installApp(
  context: BrowserContext,
  buildDirectory: string,
): Promise<void> {
  // A page that is served from disk has no loopback address, so its WebSocket to the test server needs this permission.
  await context.grantPermissions(['local-network-access']);
  await context.route(
    ({ pathname }) => pathname === APP_PATH || pathname.startsWith('/assets/'),
    route =>
      route.fulfill({
        path: path.join(
          buildDirectory,
          new URL(route.request().url()).pathname,
        ),
      }),
  );
}
