import type { AddressBook } from './addressBook';
import type { DatePicker } from './datePicker';
import type {
  AppLifecycle,
  BackgroundRefresh,
  Clock,
  Connectivity,
  CrashReporter,
  DeviceInfo,
  ExternalApps,
  Haptics,
  Locale,
} from './device';
import type { Files } from './files';
import type { LocalNotifications } from './notifications';
import type { PushChannel, PushGateway } from './push';
import type { SqliteConnection } from './sqlite';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app needs from the device. Each entry point builds one and passes it to `createAppServices`. */
export interface PlatformServices {
  apiUrl: string;
  sqlite: SqliteConnection;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  locale: Locale;
  deviceInfo: DeviceInfo;
  localNotifications: LocalNotifications;
  createPushGateway(pushChannel: PushChannel): PushGateway;
  backgroundRefresh: BackgroundRefresh;
  crashReporter: CrashReporter;
  addressBook: AddressBook;
  files: Files;
  haptics: Haptics;
  externalApps: ExternalApps;
  DatePicker: DatePicker;
}
