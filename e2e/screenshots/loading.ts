import type { Route } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/screens';

const ONLINE_LISTS = [
  { name: 'settings/devices', route: 'Devices', url: '**/account/sessions' },
  { name: 'social/blocked', route: 'BlockedMembers', url: '**/blocks' },
] as const;

for (const { name, route, url } of ONLINE_LISTS) {
  test(`${route} loads, then fails`, async ({ api, openDevice }) => {
    const device = await openDevice(await api.createMember());
    const { page } = device;
    const heldRoutes: Route[] = [];
    await page.route(url, heldRoute => void heldRoutes.push(heldRoute));
    await device.navigate(route);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await heldRoutes[0]?.fulfill({ status: 500, json: {} });
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('tabs during the first sync', async ({ api, openDevice }) => {
  const { phone } = await api.createMember();
  const device = await openDevice({
    settings: { notificationPermission: 'granted' },
  });
  const { page } = device;
  await page.route('**/sync/pull*', () => {});
  const signInResult = device.signIn(phone).catch(() => undefined);
  const nameByTab = {
    Home: 'home/first-sync',
    Friends: 'friends/list-first-sync',
    Borrowings: 'borrowings/first-sync',
    Inbox: 'social/inbox-first-sync',
  };
  for (const [tab, name] of Object.entries(nameByTab)) {
    await openTab(page, tab);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, name);
  }

  await openTab(page, 'Home');
  await device.setOnline(false);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'home/first-sync-offline');
  await page.close();
  await signInResult;
});
