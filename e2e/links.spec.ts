import type { Api } from './support/Api';
import { getDateFromToday } from './support/dates';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import type { Member } from './support/Member';
import { getButton, getVisibleText, openTab } from './support/screens';
import { requestLink } from './support/social';

async function createMembers(api: Api): Promise<{ ada: Member; noor: Member }> {
  return {
    ada: await api.createMember({ displayName: 'Ada Park' }),
    noor: await api.createMember({
      displayName: 'Noor Haddad',
      // 1992 is a leap year, so every month and day is valid in it.
      birthday: `1992${getDateFromToday(7).slice(4)}`,
      shareBirthday: true,
    }),
  };
}

async function confirmFriendAction(
  { page }: Device,
  label: string,
): Promise<void> {
  await getButton(page, /^More/).click();
  await getButton(page, label).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: label })
    .click();
}

test('acceptance check 9: a discovered member accepts a link and shares a birthday', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  await noor.call('PATCH', '/account', { birthday: '1992-03-14' });
  await ada.addFriend({ name: 'Noor Haddad', phone: noor.phone });
  await noor.addFriend({ name: 'Ada Park', phone: ada.phone });
  const { page: adaPage } = await openDevice(ada);
  const { page: noorPage } = await openDevice(noor);

  await openTab(adaPage, 'Friends');
  await expect(getVisibleText(adaPage, 'on the app')).toBeVisible();
  await getButton(adaPage, 'Link with Noor Haddad').click();
  await expect(getVisibleText(adaPage, 'Requested')).toBeVisible();

  await openTab(noorPage, 'Inbox, 1 new');
  await expect(noorPage.getByText('· in your friends')).toBeVisible();
  await getButton(noorPage, 'Accept Ada Park').click();

  await expect(getVisibleText(adaPage, 'linked')).toBeVisible();
  await getButton(adaPage, /^Noor Haddad/).click();
  await expect(
    getButton(adaPage, /^Birthday.*14 March.*Shared by Noor/),
  ).toBeVisible();
});

test('crossed requests link both members at once', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  await ada.addFriend({ name: 'Noor Haddad', phone: noor.phone });
  await requestLink(noor, ada, 'Ada Park');
  const { page: adaPage } = await openDevice(ada);
  const { page: noorPage } = await openDevice(noor);
  await openTab(adaPage, 'Friends');
  await openTab(noorPage, 'Friends');

  await getButton(adaPage, 'Link with Noor Haddad').click();

  await expect(getVisibleText(adaPage, 'linked')).toBeVisible();
  await expect(getVisibleText(noorPage, 'linked')).toBeVisible();
});

test('a declined request still shows Requested to its sender', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  await requestLink(ada, noor, 'Noor Haddad');
  const { page: noorPage } = await openDevice(noor);
  await openTab(noorPage, 'Inbox');

  await getButton(noorPage, 'Decline Ada Park').click();
  await expect(noorPage.getByText('All quiet here')).toBeVisible();

  const { page: adaPage } = await openDevice(ada);
  await openTab(adaPage, 'Friends');
  await expect(getVisibleText(adaPage, 'Requested')).toBeVisible();
});

test('a cancelled request leaves the recipient’s Inbox', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  await requestLink(ada, noor, 'Noor Haddad');
  const { page: adaPage } = await openDevice(ada);
  const { page: noorPage } = await openDevice(noor);
  await openTab(noorPage, 'Inbox, 1 new');
  await openTab(adaPage, 'Friends');

  await getButton(adaPage, 'Requested to link with Noor Haddad').click();
  await getButton(adaPage, 'Cancel request').click();

  await expect(getButton(adaPage, 'Link with Noor Haddad')).toBeVisible();
  await expect(noorPage.getByText('All quiet here')).toBeVisible();
});

test('a blocked member’s request arrives only after Unblock', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  const { friendId, otherFriendId } = await ada.linkWith(noor);
  const device = await openDevice(noor);
  const { page } = device;
  await device.navigate('Friend', { friendId: otherFriendId });
  await confirmFriendAction(device, 'Block');
  await expect(getButton(page, 'Hug')).toBeHidden();

  const blockedRequest = await ada.call<{ id: string }>('POST', '/links', {
    friendId,
  });
  const newDevice = await openDevice(noor);
  await openTab(newDevice.page, 'Inbox');
  await expect(newDevice.page.getByText('All quiet here')).toBeVisible();

  await device.navigate('BlockedMembers');
  await getButton(page, 'Unblock Ada Park').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await ada.call('DELETE', `/links/${blockedRequest.id}`);
  await ada.call('POST', '/links', { friendId });
  await expect(getButton(newDevice.page, 'Accept Ada Park')).toBeVisible();
});

test('a shared birthday appears on Home and has reminders', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  const friendId = await ada.addFriend({
    name: 'Noor Haddad',
    phone: noor.phone,
  });
  const request = await ada.call<{ id: string }>('POST', '/links', {
    friendId,
  });
  const device = await openDevice(ada);

  await noor.call('POST', `/links/${request.id}/accept`, {});

  await expect(getVisibleText(device.page, /^Noor turns/)).toBeVisible();
  await expect.poll(() => device.getReminders('dates')).not.toEqual([]);
});

test('a shared birthday sets the zodiac sign', async ({ api, openDevice }) => {
  const { ada, noor } = await createMembers(api);
  const { friendId } = await ada.linkWith(noor, { showZodiac: true });
  const device = await openDevice(ada);
  await device.navigate('Friend', { friendId });

  await noor.call('PATCH', '/account', { birthday: '1992-02-18' });

  await expect(getVisibleText(device.page, 'Aquarius')).toBeVisible();
});

test('Unlink removes the shared birthday and its reminders from the other member', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  const { otherFriendId } = await ada.linkWith(noor);
  const adaDevice = await openDevice(ada);
  const noorDevice = await openDevice(noor);
  await expect(getVisibleText(adaDevice.page, /^Noor turns/)).toBeVisible();
  await noorDevice.navigate('Friend', { friendId: otherFriendId });

  await confirmFriendAction(noorDevice, 'Unlink');

  await expect(getButton(noorDevice.page, 'Hug')).toBeHidden();
  await expect(getVisibleText(adaDevice.page, /^Noor turns/)).toBeHidden();
  await expect.poll(() => adaDevice.getReminders('dates')).toEqual([]);
});

test('a birthday disappears when its owner stops sharing it', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  await ada.linkWith(noor);
  const device = await openDevice(ada);
  await expect(getVisibleText(device.page, /^Noor turns/)).toBeVisible();

  await noor.call('PATCH', '/account', { shareBirthday: false });

  await expect(getVisibleText(device.page, /^Noor turns/)).toBeHidden();
  await expect.poll(() => device.getReminders('dates')).toEqual([]);
});

test('offline, the cached badge stays and Link shows that it needs a connection', async ({
  api,
  openDevice,
}) => {
  const { ada, noor } = await createMembers(api);
  await ada.addFriend({ name: 'Noor Haddad', phone: noor.phone });
  const device = await openDevice(ada);
  const { page } = device;
  await openTab(page, 'Friends');
  await expect(getVisibleText(page, 'on the app')).toBeVisible();
  await device.setOnline(false);
  await device.launch();
  await openTab(page, 'Friends');
  await device.suspendLongTimers();

  await getButton(page, 'Link with Noor Haddad').click();

  await expect(page.getByRole('alert')).toHaveText('Needs a connection');
  await expect(getVisibleText(page, 'on the app')).toBeVisible();
});
