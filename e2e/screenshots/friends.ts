import type { Page } from '@playwright/test';

import { SAMPLE_PHONE } from '../support/Api';
import { captureScreen } from '../support/captureScreen';
import { getDateFromToday } from '../support/dates';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff von Hohenzol';
const LONG_NOTE = 'We walked along the river and talked about everything. '
  .repeat(37)
  .slice(0, 2_000);

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openFriend(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('friend list', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await page.getByRole('tab', { name: 'Friends' }).click();
  await captureScreen(page, 'friends/list');

  await page.getByRole('searchbox').fill('mar');
  await expect(page.getByRole('button', { name: /marathon/ })).toBeVisible();
  await captureScreen(page, 'friends/list-search');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'friends/list-no-results');
});

test('linked friend', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await openFriend(page, 'Jun Lee');
  await captureScreen(page, 'friends/page');

  await pressButton(page, 'Edit friend');
  await captureScreen(page, 'friends/edit');

  await pressButton(page, 'Delete friend');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'friends/delete');
});

test('contact log', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await openFriend(page, 'Jun Lee');
  await page
    .getByRole('button', { name: 'See all', exact: true })
    .first()
    .click();
  await expect(page.getByText('14 catch-ups')).toBeVisible();
  await captureScreen(page, 'friends/log');
});

test('overdue friend', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  await openFriend(page, 'Maya Okafor');
  await captureScreen(page, 'friends/page-overdue');

  await pressButton(page, 'More');
  await captureScreen(page, 'friends/menu');
});

test('other friend states', async ({ openDevice }) => {
  const { page } = await openDevice({ phone: SAMPLE_PHONE });
  const nameByState = {
    archived: 'Owen Price',
    'dates-only': 'Vikram Shah',
    'on-app': 'Amira Khalil',
  };
  for (const [state, name] of Object.entries(nameByState)) {
    await openFriend(page, name);
    await captureScreen(page, `friends/page-${state}`);
    await pressButton(page, 'Back');
  }
});

test('first friend', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await page.getByRole('tab', { name: 'Friends' }).click();
  await captureScreen(page, 'friends/list-empty');

  await pressButton(page, 'Add friend');
  await captureScreen(page, 'friends/new');

  await page.getByRole('textbox', { name: 'Name' }).fill('Bríd Murphy');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', { name: 'Bríd Murphy' }),
  ).toBeVisible();
  await captureScreen(page, 'friends/page-new');

  await device.navigate('Friend', { friendId: crypto.randomUUID() });
  await captureScreen(page, 'friends/not-found');
});

test('form errors', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const friendId = await member.addFriend({
    name: 'Maya Okafor',
    phone: '+13035550112',
  });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await device.navigate('ContactLog', { friendId });
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await captureScreen(page, 'friends/log-empty');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('radio', { name: 'Linked' }).click();
  await captureScreen(page, 'friends/list-empty-filter');

  await device.navigate('FriendEdit');
  await page.getByLabel('Phone number').fill('303 555 0112');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Days between catch-ups').fill('400');
  await pressButton(page, 'Save');
  await captureScreen(page, 'friends/new-errors');
});

test('long text', async ({ api, openDevice }) => {
  const member = await api.createMember();
  const friendId = await member.addFriend({
    name: LONG_NAME,
    phone: '+13035550112',
    dueDateOverride: getDateFromToday(3),
  });
  await member.addConnect(friendId, {
    localDate: getDateFromToday(-400),
    note: LONG_NOTE,
    mood: 2,
  });
  await member.addConnect(friendId, {
    localDate: getDateFromToday(-430),
    type: 'other',
  });
  await member.addFriend({
    name: 'ليلى عبد الرحمن',
    createdDate: getDateFromToday(-90),
  });
  await member.addFriend({ name: '🦊🌻', isReachOutEnabled: false });
  const device = await openDevice({ phone: member.phone });
  const { page } = device;
  await page.getByRole('tab', { name: 'Friends' }).click();
  await captureScreen(page, 'friends/list-long-text');

  await device.navigate('Friend', { friendId });
  await captureScreen(page, 'friends/page-snoozed-long-text');

  await device.navigate('ContactLog', { friendId });
  await captureScreen(page, 'friends/log-long-text');
});
