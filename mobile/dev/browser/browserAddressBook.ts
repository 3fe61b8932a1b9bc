import type { AddressBook } from '../../src/platform/addressBook';
import { getSettings, updateSettings } from './previewSettings';

export const browserAddressBook: AddressBook = {
  async getPermissionStatus() {
    return getSettings().addressBookPermission;
  },

  async requestPermission() {
    const settings = getSettings();
    if (settings.addressBookPermission === 'undetermined') {
      updateSettings({
        addressBookPermission: settings.addressBookPermissionResponse,
      });
    }
    return getSettings().addressBookPermission;
  },

  async getEntries() {
    return getSettings().addressBookEntries;
  },
};
