import type {
  AddressBookEntry,
  AddressBookPermissionStatus,
} from '../src/platform/addressBook';
import type { PermissionStatus } from '../src/platform/common';
import type {
  LocalNotification,
  NotificationTarget,
  ScheduledNotification,
} from '../src/platform/notifications';
import type { RootStackParamList } from '../src/types/navigation';

/** The state that a phone's operating system stores outside the app. */
export interface PreviewSettings {
  notificationPermission: PermissionStatus;
  /** The member's answer to the permission prompt. */
  notificationPermissionResponse: PermissionStatus;
  addressBookPermission: AddressBookPermissionStatus;
  addressBookPermissionResponse: AddressBookPermissionStatus;
  addressBookEntries: AddressBookEntry[];
}

/** Lets an end-to-end test act as the operating system, and skip the screens that it does not test. */
export interface PreviewHandle {
  /** Returns true once the first screen has mounted. */
  getIsReady(): boolean;
  updateSettings(settings: Partial<PreviewSettings>): Promise<void>;
  setForeground(isForeground: boolean): void;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  getDisplayedNotifications(): LocalNotification[];
  pressNotification(target: NotificationTarget): void;
  /** Makes the next page load a cold start from a notification. */
  setLaunchNotification(target: NotificationTarget): void;
  /** Resolves after the first sync. */
  signIn(credentials: { phone: string; code: string }): Promise<void>;
  navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): void;
}

declare global {
  interface Window {
    fondlyPreview: PreviewHandle;
  }
}
