import { test as base, expect, type BrowserContext } from '@playwright/test';

import type { PreviewSettings } from '../../mobile/dev/previewHandle';
import { Api } from './Api';
import { START_TIME_MS } from './dates';
import { Device, installApp } from './Device';

export interface DeviceOptions {
  /** The account to sign in to. Default: none, so the app shows Welcome. */
  phone?: string;
  /** The time at which the device's clock starts. Default: START_TIME_MS. */
  now?: Date | string;
  /** An IANA name. Default: UTC. */
  timeZone?: string;
  colorScheme?: 'dark' | 'light';
  /** A device that starts signed in has the notification permission by default. */
  settings?: Partial<PreviewSettings>;
}

export interface Options {
  /** true: a device without `now` uses the real time. */
  hasRealClock: boolean;
}

interface Fixtures {
  api: Api;
  openDevice: (options?: DeviceOptions) => Promise<Device>;
}

function getVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set: globalSetup has not run`);
  }
  return value;
}

export const test = base.extend<Options & Fixtures>({
  hasRealClock: [false, { option: true }],

  api: ({ request }, use) => use(new Api(request)),

  openDevice: async ({ browser, api, hasRealClock }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(
      async ({
        phone,
        now,
        timeZone = 'UTC',
        colorScheme = 'dark',
        settings,
      } = {}) => {
        const context = await browser.newContext({
          timezoneId: timeZone,
          colorScheme,
        });
        contexts.push(context);
        context.on('weberror', webError =>
          uncaughtErrors.push(webError.error()),
        );
        await installApp(context, getVariable('E2E_PREVIEW_DIRECTORY'));
        if (now || !hasRealClock) {
          await context.clock.install({ time: now ?? START_TIME_MS });
        }

        const device = new Device(await context.newPage(), api);
        await device.launch();
        await device.updateSettings({
          notificationPermission: phone ? 'granted' : 'undetermined',
          ...settings,
        });
        if (phone) {
          await device.signIn(phone);
        }
        return device;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(
      uncaughtErrors.map(error => error.stack),
      'uncaught page errors',
    ).toEqual([]);
  },
});

export { expect };
