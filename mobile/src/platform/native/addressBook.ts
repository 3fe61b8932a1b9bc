import { Platform } from 'react-native';
import Contacts, { type Contact } from 'react-native-contacts';
import type { AddressBook, AddressBookEntry } from '../addressBook';
import type { KeyValueStorage } from '../storage';
import { createAndroidPermission } from './androidPermission';

const IOS_PERMISSION_STATUSES = {
  authorized: 'granted',
  limited: 'limited',
  denied: 'denied',
  undefined: 'undetermined',
} as const;

// Android lists the owner's own profile under this id.
const OWNER_PROFILE_ID = '-1';

function getName(contact: Contact): string {
  const { displayName, givenName, middleName, familyName, company } = contact;
  // Only Android sets displayName.
  const fullName = [givenName, middleName, familyName]
    .filter(Boolean)
    .join(' ');
  return displayName || fullName || company || '';
}

function toEntry(contact: Contact): AddressBookEntry {
  // Both platforms return a 1-based month, and omit an unknown birthday or year despite the library's types.
  const { birthday } = contact;
  return {
    id: contact.recordID,
    name: getName(contact),
    phoneNumbers: contact.phoneNumbers.map(({ label, number }) => ({
      label,
      number,
    })),
    birthday: birthday
      ? {
          month: birthday.month,
          day: birthday.day,
          year: birthday.year ?? null,
        }
      : null,
  };
}

async function getEntries(): Promise<AddressBookEntry[]> {
  const contacts = await Contacts.getAllWithoutPhotos();
  return contacts
    .filter(contact => contact.recordID !== OWNER_PROFILE_ID)
    .map(toEntry);
}

export function createAddressBook(
  keyValueStorage: KeyValueStorage,
): AddressBook {
  if (Platform.OS === 'android') {
    // The library's own requestPermission never resolves on Android.
    const permission = createAndroidPermission(
      'android.permission.READ_CONTACTS',
      keyValueStorage,
    );
    return {
      getPermissionStatus: permission.getStatus,
      requestPermission: permission.requestPermission,
      getEntries,
    };
  }

  return {
    getPermissionStatus: async () =>
      IOS_PERMISSION_STATUSES[await Contacts.checkPermission()],
    requestPermission: async () =>
      IOS_PERMISSION_STATUSES[await Contacts.requestPermission()],
    getEntries,
  };
}
