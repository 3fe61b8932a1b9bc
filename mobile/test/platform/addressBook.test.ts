import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { InMemoryKeyValueStorage } from '../../dev/platform/InMemoryKeyValueStorage';
import { createAddressBook } from '../../src/platform/native/addressBook';

jest.mock('react-native-contacts', () => ({
  checkPermission: jest.fn(),
  requestPermission: jest.fn(),
  getAllWithoutPhotos: jest.fn(),
}));

function getEntriesFor(contact: object) {
  (Contacts.getAllWithoutPhotos as jest.Mock).mockResolvedValue([
    { recordID: '7', phoneNumbers: [], ...contact },
  ]);
  return createAddressBook(new InMemoryKeyValueStorage()).getEntries();
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('copies only the id, name, numbers and birthday', async () => {
  const entries = await getEntriesFor({
    displayName: 'Maya Okafor',
    note: 'Private',
    phoneNumbers: [{ id: '3', label: 'mobile', number: '(202) 555-0101' }],
    birthday: { year: 1990, month: 1, day: 31 },
  });

  expect(entries).toEqual([
    {
      id: '7',
      name: 'Maya Okafor',
      phoneNumbers: [{ label: 'mobile', number: '(202) 555-0101' }],
      birthday: { year: 1990, month: 1, day: 31 },
    },
  ]);
});

test.each([
  [
    { month: 5, day: 9 },
    { month: 5, day: 9, year: null },
  ],
  [undefined, null],
])('maps birthday %j to %j', async (birthday, expected) => {
  expect(await getEntriesFor({ birthday })).toMatchObject([
    { birthday: expected },
  ]);
});

test.each([
  [{ givenName: 'Jun', middleName: '', familyName: 'Li' }, 'Jun Li'],
  [{ givenName: '', company: 'Book club' }, 'Book club'],
  [{ displayName: null, company: null }, ''],
])('names %j as %p', async (contact, name) => {
  expect(await getEntriesFor(contact)).toMatchObject([{ name }]);
});

test("omits the owner's Android profile", async () => {
  expect(await getEntriesFor({ recordID: '-1' })).toEqual([]);
});

test.each([
  ['authorized', 'granted'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['undefined', 'undetermined'],
] as const)('maps iOS permission %s to %s', async (status, expected) => {
  jest.mocked(Contacts.checkPermission).mockResolvedValue(status);
  const addressBook = createAddressBook(new InMemoryKeyValueStorage());

  expect(await addressBook.getPermissionStatus()).toBe(expected);
});

test('requests read access through PermissionsAndroid on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  const request = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');

  await createAddressBook(new InMemoryKeyValueStorage()).requestPermission();

  expect(request).toHaveBeenCalledWith('android.permission.READ_CONTACTS');
});
