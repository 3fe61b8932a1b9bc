import type { Locator } from '@playwright/test';

import { SAMPLE_PHONE } from '../support/Api';
import { capturePausedFrame, captureScreen } from '../support/captureScreen';
import { getDateFromToday } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openTab } from '../support/screens';
import { requestLink, sendGesture } from '../support/social';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

test('inbox', async ({ openDevice }) => {
  const device = await openDevice({ phone: SAMPLE_PHONE });
  const { page } = device;
  await openTab(page, 'Inbox');
  await expect(page.getByText('Noor Haddad wants to link')).toBeVisible();
  await captureScreen(page, 'social/inbox');

  await device.setOnline(false);
  await expect(getVisibleText(page, 'Needs a connection')).toBeVisible();
  await captureScreen(page, 'social/inbox-offline');
});

test('empty inbox', async ({ api, openDevice }) => {
  const { page } = await openDevice(await api.createMember());
  await openTab(page, 'Inbox');
  await expect(page.getByText('All quiet here')).toBeVisible();
  await captureScreen(page, 'social/inbox-empty');
});

test('unread items', async ({ api, openDevice }) => {
  const alex = await api.createMember();
  const jun = await api.createMember({ displayName: 'Jun Lee' });
  // A notification would cover the header.
  const { page } = await openDevice({
    phone: alex.phone,
    settings: { notificationPermission: 'denied' },
  });
  const { otherFriendId } = await alex.linkWith(jun);
  await sendGesture(jun, otherFriendId, 'hug');
  await jun.addLoveRec(otherFriendId, {
    title: 'The Hundred-Year-Old Man Who Climbed Out of the Window',
    sharedWithUserId: alex.id,
  });
  await jun.addBorrowing(otherFriendId, {
    itemName: 'Catan',
    dueDate: getDateFromToday(20),
    sharedWithUserId: alex.id,
  });
  await expect(page.getByRole('tab', { name: 'Inbox, 4 new' })).toBeVisible();
  await openTab(page, 'Inbox');
  await expect(page.getByRole('status', { name: 'Jun sent' })).toBeHidden();
  await captureScreen(page, 'social/inbox-unread');
});

test('requests and blocks', async ({ api, openDevice }) => {
  const alex = await api.createMember();
  for (const displayName of ['🌸🌸', 'ليلى حداد', LONG_NAME]) {
    const sender = await api.createMember({ displayName });
    await requestLink(sender, alex);
  }
  await alex.addFriend({ name: 'Elin Wikström', phone: '+46701234567' });
  await alex.addFriend({ name: 'Maximiliana' });
  const device = await openDevice(alex);
  const { page } = device;
  await openTab(page, 'Inbox');
  await captureScreen(page, 'social/requests');

  await getButton(page, `Accept ${LONG_NAME}`).click();
  await expect(page.getByText('Which friend is this?')).toBeVisible();
  await captureScreen(page, 'social/friend-choice');
  await page.keyboard.press('Escape');

  await getButton(page, `More options for ${LONG_NAME}`).click();
  await getButton(page, 'Block').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'social/block-dialog');
  await getButton(page, 'Block').click();
  await expect(page.getByRole('alertdialog')).toBeHidden();

  await device.navigate('BlockedMembers');
  await expect(getButton(page, `Unblock ${LONG_NAME}`)).toBeVisible();
  await captureScreen(page, 'social/blocked');
  await getButton(page, `Unblock ${LONG_NAME}`).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'social/blocked-empty');
});

test('gesture buttons', async ({ api, openDevice }) => {
  const alex = await api.createMember();
  const { friendId } = await alex.linkWith(
    await api.createMember({ displayName: 'Jun Lee' }),
  );
  for (let count = 0; count < 9; count += 1) {
    await sendGesture(alex, friendId, 'hug');
  }
  const device = await openDevice(alex);
  const { page } = device;
  await device.navigate('Friend', { friendId });
  await getButton(page, 'Love surge').click();
  await expect(getVisibleText(page, 'Sent')).toBeVisible();

  await getButton(page, 'Hug').click();
  await expect(page.getByText('plenty of love')).toBeVisible();
  await captureScreen(page, 'social/gesture-limit');

  await device.setOnline(false);
  await expect(getVisibleText(page, 'Needs a connection')).toBeVisible();
  await captureScreen(page, 'social/gesture-offline');
});

/** Presses `button` with the clock paused, so that the animation stops at one frame. */
async function captureAnimationFrame(
  button: Locator,
  name: string,
  elapsedMs: number,
): Promise<void> {
  const page = button.page();
  await button.scrollIntoViewIfNeeded();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button.click();
  await page.clock.runFor(elapsedMs);
  await capturePausedFrame(page, `social/${name}`);
}

for (const { kind, label, title } of [
  { kind: 'hug', label: 'Hug', title: 'Priya sent you a hug' },
  { kind: 'love-surge', label: 'Love surge', title: 'Maya sent a love surge' },
  {
    kind: 'thinking',
    label: 'Thinking of you',
    title: 'Jun is thinking of you',
  },
]) {
  test(`receiving ${kind}`, async ({ openDevice }) => {
    const { page } = await openDevice({ phone: SAMPLE_PHONE, now: new Date() });
    await openTab(page, 'Inbox');
    const row = page.getByRole('button', { name: title });
    await expect(row).toBeVisible();
    await captureAnimationFrame(row, `receiving-${kind}`, 800);
  });

  test(`sending ${kind}`, async ({ api, openDevice }) => {
    const alex = await api.createMember();
    const { friendId } = await alex.linkWith(
      await api.createMember({ displayName: 'Jun Lee' }),
    );
    const device = await openDevice({ phone: alex.phone, now: new Date() });
    await device.navigate('Friend', { friendId });
    const button = getButton(device.page, label);
    await expect(button).toBeVisible();
    await captureAnimationFrame(button, `sending-${kind}`, 450);
  });
}
