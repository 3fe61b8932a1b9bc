import type { Api } from './support/Api';
import { expect, test } from './support/fixtures';
import type { Member } from './support/Member';
import {
  getButton,
  getVisibleText,
  openFriend,
  openTab,
} from './support/screens';
import { sendGesture } from './support/social';

/** `friendId` is Ada's record of Noor. */
async function createLinkedMembers(
  api: Api,
): Promise<{ ada: Member; noor: Member; friendId: string }> {
  const ada = await api.createMember({ displayName: 'Ada Park' });
  const noor = await api.createMember({ displayName: 'Noor Haddad' });
  const { friendId } = await ada.linkWith(noor);
  return { ada, noor, friendId };
}

test('acceptance check 8: a hug notifies the linked friend and offers no reply', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createLinkedMembers(api);
  const adaDevice = await openDevice(ada);
  const noorDevice = await openDevice(noor);
  await openFriend(adaDevice.page, 'Noor Haddad');
  await adaDevice.suspendLongTimers();

  await getButton(adaDevice.page, 'Hug').click();

  await expect(getVisibleText(adaDevice.page, 'Sent')).toBeVisible();
  await expect
    .poll(() => noorDevice.getDisplayedNotifications())
    .toEqual([
      {
        id: expect.any(String),
        category: 'gestures',
        title: 'Ada sent you a hug',
        body: 'No reply needed.',
        target: { screen: 'Inbox' },
      },
    ]);
  await noorDevice.pressNotification({ screen: 'Inbox' });
  await expect(
    noorDevice.page.getByText('No reply needed. Just enjoy them.'),
  ).toBeVisible();
});

test('touches pass through a received gesture', async ({ api, openDevice }) => {
  const { ada, noor, friendId } = await createLinkedMembers(api);
  const device = await openDevice(noor);
  await device.suspendLongTimers();

  await sendGesture(ada, friendId, 'love_surge');

  await expect(
    device.page.getByRole('status', { name: 'Ada sent a love surge' }),
  ).toHaveCSS('pointer-events', 'none');
});

test('with reduced motion a received gesture is still shown', async ({
  api,
  openDevice,
}) => {
  const { ada, noor, friendId } = await createLinkedMembers(api);
  await sendGesture(ada, friendId, 'hug');
  const device = await openDevice(noor);
  await device.page.emulateMedia({ reducedMotion: 'reduce' });
  await device.launch();
  await openTab(device.page, 'Inbox');
  await expect(getButton(device.page, /^Ada sent you a hug/)).toBeVisible();
  await device.pauseClock();
  const overlay = device.page.getByRole('status', {
    name: 'Ada sent you a hug',
  });

  await getButton(device.page, /^Ada sent you a hug/).click();
  await expect(overlay).toBeAttached();
  await device.page.clock.runFor(1_000);

  await expect(overlay).toHaveCSS('opacity', '1');
});

test('a gesture missed while offline is displayed once after reconnecting', async ({
  api,
  openDevice,
}) => {
  const { ada, noor, friendId } = await createLinkedMembers(api);
  const device = await openDevice(noor);
  await device.setOnline(false);
  await sendGesture(ada, friendId, 'thinking_of_you');

  await device.setOnline(true);
  await expect(
    device.page.getByRole('tab', { name: 'Inbox, 1 new' }),
  ).toBeVisible();
  await sendGesture(ada, friendId, 'hug');

  await expect
    .poll(() => device.getDisplayedNotifications())
    .toMatchObject([
      { title: 'Ada is thinking of you' },
      { title: 'Ada sent you a hug' },
    ]);
});

test('offline, a gesture shows that it needs a connection', async ({
  api,
  openDevice,
}) => {
  const { ada, friendId } = await createLinkedMembers(api);
  const device = await openDevice(ada);
  await device.navigate('Friend', { friendId });
  await device.setOnline(false);
  await device.suspendLongTimers();

  await getButton(device.page, 'Hug').click();

  await expect(device.page.getByRole('alert')).toHaveText('Needs a connection');
});
