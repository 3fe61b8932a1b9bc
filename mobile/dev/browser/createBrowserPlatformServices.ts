import type { KeyValueStorage, TokenStorage } from '../../src/platform/storage';
import { createFakePlatformServices } from '../platform/createFakePlatformServices';
import { browserAddressBook } from './browserAddressBook';
import BrowserDatePicker from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { BrowserNotifications } from './BrowserNotifications';
import { openBrowserSqlite } from './openBrowserSqlite';
import { showBanner } from './showBanner';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { ExternalApps } from '../../src/platform/device';
import type { FakeAppLifecycle } from '../platform/FakeAppLifecycle';

const TOKEN_KEY = 'preview.sessionToken';

export interface BrowserPlatformServices extends PlatformServices {
  appLifecycle: FakeAppLifecycle;
  localNotifications: BrowserNotifications;
}

const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const tokenStorage: TokenStorage = {
  getToken: () => keyValueStorage.getItem(TOKEN_KEY),
  setToken: token => keyValueStorage.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStorage.removeItem(TOKEN_KEY),
};

const externalApps: ExternalApps = {
  openDialer: async phone =>
    showBanner('Phone', `A phone would call ${phone}.`),
  openMessages: async phone =>
    showBanner('Messages', `A phone would start a message to ${phone}.`),
  openAppSettings: async () =>
    showBanner('Settings', 'A phone would open the app’s settings.'),
};

export async function createBrowserPlatformServices(): Promise<BrowserPlatformServices> {
  const fakes = createFakePlatformServices(
    location.origin,
    await openBrowserSqlite(),
  );
  fakes.deviceInfo.deviceName = 'Browser preview';

  const updateConnectivity = () =>
    fakes.connectivity.setIsOnline(navigator.onLine);
  updateConnectivity();
  window.addEventListener('online', updateConnectivity);
  window.addEventListener('offline', updateConnectivity);
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.setIsForeground(!document.hidden),
  );

  return {
    ...fakes,
    tokenStorage,
    keyValueStorage,
    externalApps,
    clock: { getNow: () => new Date() },
    // Rethrown as an uncaught error, which fails an end-to-end test.
    crashReporter: { reportError: error => window.reportError(error) },
    localNotifications: new BrowserNotifications(),
    addressBook: browserAddressBook,
    files: browserFiles,
    DatePicker: BrowserDatePicker,
  };
}
