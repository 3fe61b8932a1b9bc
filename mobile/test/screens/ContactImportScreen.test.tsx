import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AddressBookEntry } from '../../src/platform/addressBook';
import {
  selectFriends,
  selectSpecialDates,
} from '../../src/store/records/recordSelectors';
import { LIMITS } from '../../src/types/api';
import { failNextStatement } from '../support/failStatement';
import { renderApp } from '../support/renderApp';
import { seedFriend, seedFriends } from '../support/seedRecords';
import { createOfflineDevice } from '../support/testDevice';
import { pressButton } from '../support/userActions';

function buildEntry(
  name: string,
  number: string,
  birthday: AddressBookEntry['birthday'] = null,
): AddressBookEntry {
  return {
    id: name,
    name,
    phoneNumbers: [{ label: 'mobile', number }],
    birthday,
  };
}

const BRID = buildEntry('Bríd Walsh', '+353 85 012 3456', {
  month: 5,
  day: 9,
  year: 1604,
});
const BEN = buildEntry('Ben Carter', '+1 415.555.0162');

async function createDevice(entries: AddressBookEntry[]) {
  const device = await createOfflineDevice();
  device.platform.addressBook.entries = entries;
  device.platform.addressBook.permissionStatus = 'granted';
  return device;
}

const findRow = (name: RegExp) => screen.findByRole('checkbox', { name });

async function submitSelection() {
  await pressButton(/^Continue with/);
  await pressButton(/^Add \d+ friend/);
}

test('the permission is requested only after an explanation', async () => {
  const device = await createDevice([BEN]);
  device.platform.addressBook.permissionStatus = 'undetermined';
  await renderApp(device, 'ContactImport');

  await pressButton('Show my contacts');

  expect(await findRow(/Ben Carter/)).not.toBeChecked();
});

test('limited access offers the system settings', async () => {
  const device = await createDevice([BEN]);
  device.platform.addressBook.permissionStatus = 'limited';
  await renderApp(device, 'ContactImport');
  await screen.findByText('Missing someone?');

  await pressButton('Settings');

  expect(device.platform.externalApps.launches).toEqual([{ app: 'settings' }]);
});

test('a failed read can be retried', async () => {
  const device = await createDevice([BEN]);
  jest
    .spyOn(device.platform.addressBook, 'getEntries')
    .mockRejectedValueOnce(new Error('provider unavailable'));
  await renderApp(device, 'ContactImport');

  await pressButton('Try again');

  expect(await findRow(/Ben Carter/)).toBeOnTheScreen();
});

test('the member’s own entry is not offered', async () => {
  const device = await createDevice([]);
  device.platform.addressBook.entries = [buildEntry('Me', device.phone)];

  await renderApp(device, 'ContactImport');

  expect(await screen.findByText('No contacts here')).toBeOnTheScreen();
});

test('only the chosen person is saved, with number, birthday and interval', async () => {
  const device = await createDevice([BEN, BRID]);
  await renderApp(device, 'ContactImport');
  fireEvent.press(await findRow(/Bríd/));
  await pressButton('Continue with 1 person');
  fireEvent.press(await screen.findByRole('radio', { name: 'Weekly' }));

  await pressButton('Add 1 friend');

  await screen.findByText('Added 1 friend');
  expect(device.select(selectFriends)).toMatchObject([
    { name: 'Bríd Walsh', phone: '+353850123456', intervalDays: 7 },
  ]);
  expect(device.select(selectSpecialDates)).toMatchObject([
    { kind: 'birthday', month: 5, day: 9, year: null },
  ]);
});

test('Select all selects only the search matches', async () => {
  await renderApp(await createDevice([BEN, BRID]), 'ContactImport');
  const searchField = await screen.findByLabelText('Search contacts');
  fireEvent.changeText(searchField, 'brid');

  await pressButton('Select all');
  fireEvent.changeText(searchField, '');

  expect(await findRow(/Bríd/)).toBeChecked();
  expect(await findRow(/Ben/)).not.toBeChecked();
});

test('a number that does not parse is shown with a warning', async () => {
  await renderApp(
    await createDevice([buildEntry('Jo', '0162')]),
    'ContactImport',
  );

  expect(await findRow(/Jo/)).toHaveTextContent(/Can’t use the number “0162”/);
});

test('a person who is added while the screen is open is not added again', async () => {
  const device = await createDevice([BEN, BRID]);
  await renderApp(device, 'ContactImport');
  await pressButton('Select all');
  await act(() => seedFriend(device, { phone: '+14155550162' }));

  await submitSelection();

  await screen.findByText('Added 1 friend');
  expect(device.select(selectFriends)).toHaveLength(2);
});

test('a selection past the friend limit cannot continue', async () => {
  const device = await createDevice([BEN, BRID]);
  await seedFriends(device, LIMITS.friendCount - 1);
  await renderApp(device, 'ContactImport');

  await pressButton('Select all');

  expect(screen.getByRole('alert')).toHaveTextContent(/choose 1 at most/);
  expect(screen.getByRole('button', { name: /^Continue/ })).toBeDisabled();
});

test('a failed save is shown and adds nobody', async () => {
  const device = await createDevice([BEN, BRID]);
  await renderApp(device, 'ContactImport');
  await pressButton('Select all');
  failNextStatement(device.platform.sqlite, 'INTO records');

  await submitSelection();

  await screen.findByText(/nobody was added/);
  expect(device.select(selectFriends)).toEqual([]);
});
