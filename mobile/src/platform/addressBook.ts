import type { PermissionStatus } from './common';

export type AddressBookPermissionStatus = PermissionStatus | 'limited';

/** An entry as the phone stores it: numbers are unparsed, and `year` may be a placeholder. */
export interface AddressBookEntry {
  id: string;
  name: string;
  phoneNumbers: { label: string; number: string }[];
  /** `month` is 1-based. */
  birthday: { month: number; day: number; year: number | null } | null;
}

export interface AddressBook {
  getPermissionStatus(): Promise<AddressBookPermissionStatus>;
  requestPermission(): Promise<AddressBookPermissionStatus>;
  getEntries(): Promise<AddressBookEntry[]>;
}
