import type {
  AddressBook,
  AddressBookEntry,
  AddressBookPermissionStatus,
} from '../../src/platform/addressBook';

export class FakeAddressBook implements AddressBook {
  permissionStatus: AddressBookPermissionStatus = 'undetermined';
  /** The member's answer to the permission prompt. */
  permissionResponse: AddressBookPermissionStatus = 'granted';

  constructor(public entries: AddressBookEntry[] = []) {}

  async getPermissionStatus(): Promise<AddressBookPermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<AddressBookPermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.permissionResponse;
    }
    return this.permissionStatus;
  }

  async getEntries(): Promise<AddressBookEntry[]> {
    if (!['granted', 'limited'].includes(this.permissionStatus)) {
      throw new Error(
        `getEntries requires permission, but permissionStatus is ${this.permissionStatus}`,
      );
    }
    return this.entries;
  }
}
