import { act, screen } from '@testing-library/react-native';

import {
  deleteRecord,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { loadContacts } from '../support/readRecords';
import { renderApp } from '../support/renderApp';
import {
  seedBorrowing,
  seedContact,
  seedFriend,
  seedLoveRec,
  seedSpecialDate,
} from '../support/seedRecords';
import { createSignedInDevice, type TestDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

/** Both devices hold one friend with one contact, and `device` is offline. */
async function createDivergingDevices() {
  const device = await createSignedInDevice();
  const friendId = await seedFriend(device, { name: 'Maya Okafor' });
  const connectId = await seedContact(device, friendId);
  await device.sync();
  const otherDevice = await createSignedInDevice({ phone: device.phone });
  device.goOffline();
  return { device, otherDevice, friendId, connectId };
}

async function reviewAfterSync(device: TestDevice, otherDevice: TestDevice) {
  await otherDevice.sync();
  await device.goOnline();
  await renderApp(device);
  await pressButton('Review');
}

async function renderSupersededNote() {
  const { device, otherDevice, friendId, connectId } =
    await createDivergingDevices();
  await device.dispatch(
    updateRecord('connect', connectId, { note: 'Older note' }),
  );
  otherDevice.platform.clock.advanceBy(60_000);
  await otherDevice.dispatch(
    updateRecord('connect', connectId, { note: 'Newer note' }),
  );
  await reviewAfterSync(device, otherDevice);
  return { device, friendId };
}

test('a superseded edit shows both versions and the reason', async () => {
  await renderSupersededNote();

  expect(await screen.findByText('Older note')).toBeOnTheScreen();
  expect(screen.getByText('Now: Newer note')).toBeOnTheScreen();
  expect(screen.getByText(/A newer edit/)).toBeOnTheScreen();
});

test('"Use mine" reapplies the edit', async () => {
  const { device, friendId } = await renderSupersededNote();

  await pressButton('Use mine');
  await screen.findByText('Nothing to review');
  await act(() => device.sync());

  expect(await loadContacts(device, friendId)).toMatchObject([
    { note: 'Older note' },
  ]);
});

test('discarding leaves the stored version', async () => {
  const { device, friendId } = await renderSupersededNote();

  await pressButton('Discard');
  await pressButton('Discard change');

  await screen.findByText('Nothing to review');
  expect(await loadContacts(device, friendId)).toMatchObject([
    { note: 'Newer note' },
  ]);
});

test('"Restore" returns an edited contact that another device deleted', async () => {
  const { device, otherDevice, friendId, connectId } =
    await createDivergingDevices();
  await device.dispatch(
    updateRecord('connect', connectId, { note: 'Worth keeping' }),
  );
  await otherDevice.dispatch(deleteRecord('connect', connectId));
  await reviewAfterSync(device, otherDevice);

  await pressButton('Restore');

  await screen.findByText('Nothing to review');
  expect(await loadContacts(device, friendId)).toMatchObject([
    { note: 'Worth keeping' },
  ]);
});

test.each([
  ['connect', seedContact, { note: 'Lisbon in May' }, 'Lisbon in May'],
  ['specialDate', seedSpecialDate, { label: 'Name day' }, 'Name day'],
  ['borrowing', seedBorrowing, { itemName: 'Tent' }, 'Tent'],
  ['loveRec', seedLoveRec, { title: 'Past Lives' }, 'Past Lives'],
])(
  'a %s of a deleted friend is selectable and cannot be reapplied',
  async (_entity, seedRecord, fields, expectedText) => {
    const { device, otherDevice, friendId } = await createDivergingDevices();
    await seedRecord(device, friendId, fields);
    await otherDevice.dispatch(deleteRecord('friend', friendId));

    await reviewAfterSync(device, otherDevice);

    expect(await screen.findByText(expectedText)).toHaveProp(
      'selectable',
      true,
    );
    expect(
      screen.getByText('This friend was deleted on another device.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  },
);
