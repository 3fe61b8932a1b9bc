import type { PreviewSettings } from '../previewHandle';
import { SAMPLE_ADDRESS_BOOK } from './sampleAddressBook';

const STORAGE_KEY = 'preview.settings';

const DEFAULT_SETTINGS: PreviewSettings = {
  notificationPermission: 'undetermined',
  notificationPermissionResponse: 'granted',
  addressBookPermission: 'undetermined',
  addressBookPermissionResponse: 'granted',
  addressBookEntries: SAMPLE_ADDRESS_BOOK,
};

export function getSettings(): PreviewSettings {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function updateSettings(settings: Partial<PreviewSettings>): void {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...getSettings(), ...settings }),
  );
}
