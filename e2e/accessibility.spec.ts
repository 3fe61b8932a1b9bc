import type { Page } from '@playwright/test';

import { SAMPLE_PHONE } from './support/Api';
import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE = 44;
const TAB_NAMES = ['Home', 'Friends', 'Borrowings', 'Inbox'];
const STACK_ROUTES = [
  'AccountDeletion',
  'Backup',
  'BorrowingEdit',
  'ContactImport',
  'Dates',
  'Devices',
  'DueFriends',
  'FriendEdit',
  'LoveRecEdit',
  'LoveRecs',
  'NotificationSettings',
  'PhoneChange',
  'ProfileEdit',
  'Settings',
] as const;

/** Describes each displayed control that has no role, no name or too small a target. */
function findViolations(page: Page): Promise<string[]> {
  // react-native-web gives every Pressable a tabindex. A dialog's focus trap has the role none.
  return page
    .locator(
      '[tabindex="0"]:not([role="none"], [role="presentation"]), button, input, select, textarea',
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden="true"]'))
          .flatMap(control => {
            const name = control.ariaLabel ?? control.innerText.trim();
            const { offsetWidth, offsetHeight } = control;
            return [
              control.tagName === 'DIV' && !control.role && 'no role',
              name === '' && 'no name',
              Math.min(offsetWidth, offsetHeight) < minSize &&
                `${offsetWidth}x${offsetHeight}`,
            ]
              .filter(Boolean)
              .map(fault => `${fault}: ${name || control.outerHTML}`);
          }),
      MIN_TARGET_SIZE,
    );
}

test('every control on the main screens has a role, a name and a 44-point target', async ({
  openDevice,
}) => {
  const device = await openDevice({ phone: SAMPLE_PHONE });
  const { page } = device;
  const checkScreen = async (screenName: string) =>
    expect.soft(await findViolations(page), screenName).toEqual([]);
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();

  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('tab', { name, selected: true }).waitFor();
    await checkScreen(name);
  }

  for (const route of STACK_ROUTES) {
    await device.navigate(route);
    await page.getByRole('tablist').waitFor({ state: 'hidden' });
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await checkScreen(route);
    await pressButton(/^(Back|Close)$/);
    await page.getByRole('tablist').waitFor();
  }

  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('searchbox').fill('Jun Lee');
  await pressButton(/^Jun Lee/);
  await page.getByRole('heading', { name: 'Jun Lee' }).waitFor();
  await checkScreen('Friend');

  await pressButton('Log contact');
  await page.getByRole('radiogroup', { name: 'How', exact: true }).waitFor();
  await checkScreen('Log contact');
});

test('every control on Welcome has a role, a name and a 44-point target', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  await page.getByLabel('Your phone number').waitFor();

  expect(await findViolations(page)).toEqual([]);
});
