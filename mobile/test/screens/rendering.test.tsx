import { act, screen } from '@testing-library/react-native';

import { logContact } from '../../src/store/contacts/contactLogThunks';
import { selectToday } from '../../src/store/device/deviceSelectors';
import { createLinkedDevices } from '../support/linkedDevices';
import { renderApp } from '../support/renderApp';
import {
  createContactFields,
  seedBorrowing,
  seedContact,
  seedContacts,
  seedFriend,
  seedFriends,
  seedLoveRec,
  seedOverdueFriend,
} from '../support/seedRecords';
import { createSignedInDevice, type TestDevice } from '../support/testDevice';

const LONG_LIST_LENGTH = 200;
const MAX_MOUNTED_COUNT = 25;

/** React gives an element a new props object whenever its row renders. */
function getTextProps(text: string | RegExp) {
  return screen.getAllByText(text).map(element => element.props);
}

async function logCall(device: TestDevice, friendId: string, note = '') {
  const fields = createContactFields(friendId, device.select(selectToday));
  await act(async () => {
    await device.dispatch(logContact({ ...fields, note }));
    await device.sync();
  });
}

async function createDeviceWithOverdueFriends() {
  const device = await createSignedInDevice();
  await seedOverdueFriend(device, 'Ines', 3);
  await seedOverdueFriend(device, 'Jun', 2);
  const mayaId = await seedOverdueFriend(device, 'Maya', 1);
  await device.sync();
  return { device, mayaId };
}

function countRerenders(text: string | RegExp, earlierProps: object[]) {
  return getTextProps(text).filter(props => !earlierProps.includes(props))
    .length;
}

describe('a logged contact', () => {
  test("re-renders its friend's row on Friends", async () => {
    const { device, mayaId } = await createDeviceWithOverdueFriends();
    await renderApp(device, 'Friends');
    const earlierProps = getTextProps('Maya');

    await logCall(device, mayaId);

    expect(countRerenders('Maya', earlierProps)).toBe(1);
  });

  test.each(['Home', 'Friends', 'DueFriends'] as const)(
    're-renders no other friend on %s',
    async routeName => {
      const { device, mayaId } = await createDeviceWithOverdueFriends();
      await renderApp(device, routeName);
      const earlierProps = getTextProps(/^(Ines|Jun)$/);

      await logCall(device, mayaId);

      expect(countRerenders(/^(Ines|Jun)$/, earlierProps)).toBe(0);
    },
  );

  test('re-renders no earlier contact in the log', async () => {
    const device = await createSignedInDevice();
    const friendId = await seedFriend(device);
    await seedContact(device, friendId, { note: 'Earlier note' });
    await renderApp(device, 'ContactLog', { friendId });
    await screen.findByText('Earlier note');
    const earlierProps = getTextProps('Earlier note');

    await logCall(device, friendId, 'New note');
    await screen.findByText('New note');

    expect(countRerenders('Earlier note', earlierProps)).toBe(0);
  });
});

describe('a long list mounts only its first rows', () => {
  async function countMountedRows(text: string | RegExp) {
    return (await screen.findAllByText(text)).length;
  }

  test("in Home's tray", async () => {
    const device = await createSignedInDevice();
    await seedFriends(device, LONG_LIST_LENGTH);

    await renderApp(device);

    expect(await countMountedRows(/^Friend/)).toBeLessThan(MAX_MOUNTED_COUNT);
  });

  test('on Borrowings', async () => {
    const device = await createSignedInDevice();
    device.goOffline();
    const friendId = await seedFriend(device);
    for (let index = 0; index < LONG_LIST_LENGTH; index += 1) {
      await seedBorrowing(device, friendId, { itemName: 'Ladder' });
    }

    await renderApp(device, 'Borrowings');

    expect(await countMountedRows('Ladder')).toBeLessThan(MAX_MOUNTED_COUNT);
  });

  test('in the Inbox', async () => {
    const { sender, recipient, friendId } = await createLinkedDevices();
    sender.goOffline();
    for (let index = 0; index < LONG_LIST_LENGTH; index += 1) {
      await seedLoveRec(sender, friendId, {
        title: 'Piranesi',
        sharedWithUserId: recipient.userId,
      });
    }
    await sender.goOnline();
    await recipient.sync();

    await renderApp(recipient, 'Inbox');

    expect(await countMountedRows(/Piranesi/)).toBeLessThan(MAX_MOUNTED_COUNT);
  });

  test('in the contact log', async () => {
    const device = await createSignedInDevice();
    const friendId = await seedFriend(device);
    await seedContacts(device, friendId, LONG_LIST_LENGTH, { note: 'Tea' });

    await renderApp(device, 'ContactLog', { friendId });

    expect(await countMountedRows('Tea')).toBeLessThan(MAX_MOUNTED_COUNT);
  });
});
