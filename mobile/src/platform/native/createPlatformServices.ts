import { API_URL, SENTRY_DSN } from '../../config';
import type { Clock } from '../device';
import type { PlatformServices } from '../PlatformServices';
import { createAddressBook } from './addressBook';
import { appLifecycle } from './appLifecycle';
import { createBackgroundRefresh } from './backgroundRefresh';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { deviceInfo } from './deviceInfo';
import { externalApps } from './externalApps';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import NativeDatePicker from './NativeDatePicker';
import { createLocalNotifications } from './notifications/localNotifications';
import { createSocketPushGateway } from './pushGateway';
import { openSqliteConnection } from './sqlite';
import { createKeyValueStorage, tokenStorage } from './storage';

export function createPlatformServices(): PlatformServices {
  // First, so that a failure in another adapter is reported.
  const crashReporter = createCrashReporter(SENTRY_DSN);
  const keyValueStorage = createKeyValueStorage();
  const clock: Clock = { getNow: () => new Date() };

  return {
    apiUrl: API_URL,
    sqlite: openSqliteConnection(),
    tokenStorage,
    keyValueStorage,
    clock,
    connectivity: createConnectivity(),
    appLifecycle,
    locale,
    deviceInfo,
    localNotifications: createLocalNotifications(
      keyValueStorage,
      clock,
      crashReporter,
    ),
    createPushGateway: pushChannel =>
      createSocketPushGateway(pushChannel, keyValueStorage),
    backgroundRefresh: createBackgroundRefresh(crashReporter),
    crashReporter,
    addressBook: createAddressBook(keyValueStorage),
    files,
    haptics,
    externalApps,
    DatePicker: NativeDatePicker,
  };
}
