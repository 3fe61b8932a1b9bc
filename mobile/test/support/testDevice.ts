import {
  createFakePlatformServices,
  type FakePlatformServices,
} from '../../dev/platform/createFakePlatformServices';
import {
  createAppServices,
  type AppServices,
} from '../../src/createAppServices';
import { requireUser } from '../../src/store/session/sessionSelectors';
import { updateAccount } from '../../src/store/session/sessionThunks';
import type { AppDispatch, AppStore, RootState } from '../../src/store/store';
import { syncNow } from '../../src/store/sync/syncThunks';
import { createPhoneNumber, getServerUrl, signIn } from './accounts';
import { createSqlite } from './createSqlite';
import { FaultProxy } from './FaultProxy';

export interface TestDeviceOptions {
  now?: Date;
  /** Default: false. No server event then starts a sync, so the test decides when this device pulls. */
  isRealtimeEnabled?: boolean;
}

export interface SignedInDeviceOptions extends TestDeviceOptions {
  /** Another device's `phone` makes this a second device of that member. */
  phone?: string;
  displayName?: string;
}

/** The real app below the screens, with stand-ins for the phone, connected to the test server. */
export class TestDevice implements AppServices {
  private services: AppServices;

  constructor(
    readonly platform: FakePlatformServices,
    readonly network: FaultProxy,
  ) {
    this.services = createAppServices(platform);
  }

  get store(): AppStore {
    return this.services.store;
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get phone(): string {
    return requireUser(this.getState()).phone;
  }

  get userId(): string {
    return requireUser(this.getState()).id;
  }

  start = (): Promise<void> => this.services.start();

  stop = (): Promise<void> => this.services.stop();

  runBackgroundRefresh = (): Promise<void> =>
    this.services.runBackgroundRefresh();

  getState(): RootState {
    return this.store.getState();
  }

  select<Value, Arguments extends unknown[]>(
    selector: (state: RootState, ...selectorArguments: Arguments) => Value,
    ...selectorArguments: Arguments
  ): Value {
    return selector(this.getState(), ...selectorArguments);
  }

  /** Syncs, then waits for reminders, notifications and discovery. Rejects if the sync fails. */
  async sync(): Promise<void> {
    await this.dispatch(syncNow());
    await this.runBackgroundRefresh();
  }

  goOffline(): void {
    this.platform.connectivity.setIsOnline(false);
  }

  async goOnline(): Promise<void> {
    this.platform.connectivity.setIsOnline(true);
    await this.sync();
  }

  /** Simulates a new process: only SQLite, the keychain and the key-value storage remain. */
  async restart(): Promise<void> {
    await this.stop();
    this.services = createAppServices(this.platform);
    await this.start();
  }
}

const devices: TestDevice[] = [];

afterEach(async () => {
  for (const device of devices.splice(0)) {
    await device.stop();
    await device.network.close();
  }
});

/** A started app on a fresh install. */
export async function createTestDevice(
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const network = new FaultProxy(getServerUrl());
  network.isRealtimeEnabled = options.isRealtimeEnabled ?? false;
  const platform = createFakePlatformServices(
    await network.listen(),
    await createSqlite(),
  );
  platform.clock.setNow(options.now ?? new Date());
  const device = new TestDevice(platform, network);
  devices.push(device);
  await device.start();
  return device;
}

/** A member who has finished profile setup, allowed notifications and completed the first sync. */
export async function createSignedInDevice(
  options: SignedInDeviceOptions = {},
): Promise<TestDevice> {
  const device = await createTestDevice(options);
  device.platform.localNotifications.permissionStatus = 'granted';
  await signIn(device, options.phone ?? createPhoneNumber());
  if (requireUser(device.getState()).displayName === null) {
    const displayName = options.displayName ?? 'Ada Lovelace';
    await device.dispatch(updateAccount({ displayName }));
  }
  await device.sync();
  return device;
}

/** No sync changes its state between two steps of a test. Default `now`: 2026-06-15, 09:00. */
export async function createOfflineDevice(
  now = new Date(2026, 5, 15, 9),
): Promise<TestDevice> {
  const device = await createSignedInDevice({ now });
  device.goOffline();
  return device;
}
