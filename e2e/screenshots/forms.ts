import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Member } from '../support/Member';

async function deleteFriend(member: Member, friendId: string): Promise<void> {
  const now = new Date().toISOString();
  await member.call('POST', '/sync/push', {
    changes: [
      {
        entity: 'friend',
        record: { id: friendId, updatedAt: now, deletedAt: now },
      },
    ],
  });
}

const FORMS = [
  {
    directory: 'friends',
    route: 'FriendEdit',
    createParams: async (_member: Member, friendId: string) => ({ friendId }),
  },
  {
    directory: 'dates',
    route: 'DateEdit',
    createParams: async (member: Member, friendId: string) => ({
      specialDateId: await member.addSpecialDate(friendId, {
        kind: 'friendiversary',
        month: 9,
        day: 7,
        year: 2019,
      }),
    }),
  },
  {
    directory: 'borrowings',
    route: 'BorrowingEdit',
    createParams: async (member: Member, friendId: string) => ({
      borrowingId: await member.addBorrowing(friendId, {
        itemName: 'Tent',
        status: 'returned',
      }),
    }),
  },
  {
    directory: 'love-recs',
    route: 'LoveRecEdit',
    createParams: async (member: Member, friendId: string) => ({
      loveRecId: await member.addLoveRec(friendId, {
        type: 'love',
        title: 'The lido at dusk',
        category: 'place',
      }),
    }),
  },
] as const;

for (const { directory, route, createParams } of FORMS) {
  test(`${route} with a record that another device deletes`, async ({
    api,
    openDevice,
  }) => {
    const member = await api.createMember();
    const friendId = await member.addFriend({ name: 'Maya Okafor' });
    const params = await createParams(member, friendId);
    const device = await openDevice(member);
    const { page } = device;
    await device.navigate(route, params);
    await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
    await captureScreen(page, `${directory}/edit-stored`);

    await deleteFriend(member, friendId);
    await expect(page.getByText(/was deleted$/)).toBeVisible();
    await captureScreen(page, `${directory}/edit-deleted-elsewhere`);
  });
}

test('a changed form asks before it closes', async ({ api, openDevice }) => {
  const device = await openDevice(await api.createMember());
  const { page } = device;
  await device.navigate('FriendEdit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'friends/discard');
});
