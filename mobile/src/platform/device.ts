import type { Unsubscribe } from './common';

export interface Clock {
  getNow(): Date;
}

export interface Connectivity {
  getIsOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  getIsForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface Locale {
  /** ISO 3166-1 alpha-2, such as `US`. */
  getCountryCode(): string;
  /** ISO 4217, such as `USD`. */
  getCurrencyCode(): string;
  getNumberSeparators(): NumberSeparators;
  /** IANA name, such as `Europe/London`. */
  getTimeZone(): string;
}

export interface DeviceInfo {
  getDeviceName(): Promise<string>;
  getAppVersion(): string;
}

export interface Haptics {
  trigger(effect: 'selection' | 'soft' | 'heavy' | 'success'): void;
}

/** Each method rejects when the device has no app for the action. */
export interface ExternalApps {
  openDialer(phone: string): Promise<void>;
  openMessages(phone: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface BackgroundRefresh {
  /** Asks the OS to run `task` periodically. Resolves even when the member has disabled background refresh. */
  start(task: () => Promise<void>): Promise<void>;
}

export interface CrashReporter {
  /** `operation` is a constant that names the failed code path. It never holds user data. */
  reportError(error: unknown, operation: string): void;
}
