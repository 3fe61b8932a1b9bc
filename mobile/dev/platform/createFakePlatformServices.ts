import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { SqliteConnection } from '../../src/platform/sqlite';
import { FakeAddressBook } from './FakeAddressBook';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundRefresh } from './FakeBackgroundRefresh';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDeviceInfo } from './FakeDeviceInfo';
import { FakeExternalApps } from './FakeExternalApps';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocale } from './FakeLocale';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakePushGateway } from './FakePushGateway';
import { InMemoryFiles } from './InMemoryFiles';
import { InMemoryKeyValueStorage } from './InMemoryKeyValueStorage';
import { InMemoryTokenStorage } from './InMemoryTokenStorage';

export interface FakePlatformServices extends PlatformServices {
  tokenStorage: InMemoryTokenStorage;
  keyValueStorage: InMemoryKeyValueStorage;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  appLifecycle: FakeAppLifecycle;
  locale: FakeLocale;
  deviceInfo: FakeDeviceInfo;
  localNotifications: FakeLocalNotifications;
  pushGateway: FakePushGateway;
  backgroundRefresh: FakeBackgroundRefresh;
  crashReporter: FakeCrashReporter;
  addressBook: FakeAddressBook;
  files: InMemoryFiles;
  haptics: FakeHaptics;
  externalApps: FakeExternalApps;
}

/** Builds every stand-in. An entry point that renders screens replaces `DatePicker`. */
export function createFakePlatformServices(
  apiUrl: string,
  sqlite: SqliteConnection,
): FakePlatformServices {
  const pushGateway = new FakePushGateway();
  return {
    apiUrl,
    sqlite,
    tokenStorage: new InMemoryTokenStorage(),
    keyValueStorage: new InMemoryKeyValueStorage(),
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    appLifecycle: new FakeAppLifecycle(),
    locale: new FakeLocale(),
    deviceInfo: new FakeDeviceInfo(),
    localNotifications: new FakeLocalNotifications(),
    pushGateway,
    createPushGateway: pushChannel => pushGateway.attachChannel(pushChannel),
    backgroundRefresh: new FakeBackgroundRefresh(),
    crashReporter: new FakeCrashReporter(),
    addressBook: new FakeAddressBook(),
    files: new InMemoryFiles(),
    haptics: new FakeHaptics(),
    externalApps: new FakeExternalApps(),
    DatePicker: () => null,
  };
}
