import { ApiError } from './api/ApiError';
import { createCachedTokenStorage } from './api/cachedTokenStorage';
import { createApi } from './api/endpoints';
import { createHttpClient } from './api/httpClient';
import { createSocketClient } from './api/socketClient';
import { createDatabase } from './database/database';
import { createJsonStorage } from './database/jsonStorage';
import { migrateDatabase } from './database/migrations';
import { createTaskQueue } from './domain/taskQueue';
import type { Unsubscribe } from './platform/common';
import type { PlatformServices } from './platform/PlatformServices';
import { batchPushed, pagePulled } from './store/actions';
import {
  selectIsForeground,
  selectIsOnline,
} from './store/device/deviceSelectors';
import { refreshDevice } from './store/device/deviceThunks';
import { EMPTY_DISCOVERY } from './store/discovery/discoverySlice';
import { runDiscovery } from './store/discovery/discoveryThunks';
import { createNotificationEffects } from './store/effects/notificationEffects';
import { watchDevice } from './store/effects/watchDevice';
import { watchSelector } from './store/effects/watchSelector';
import { receiveInboxItems } from './store/inbox/inboxThunks';
import {
  DEFAULT_PREFERENCES,
  preferencesChanged,
} from './store/preferences/preferencesSlice';
import { restoreSession } from './store/session/accountDataThunks';
import {
  selectSessionStatus,
  selectUserId,
} from './store/session/sessionSelectors';
import { startFailed } from './store/session/sessionSlice';
import {
  expireSession,
  registerPushToken,
  retrySessionRevocation,
} from './store/session/sessionThunks';
import {
  createAppStore,
  type AppStore,
  type AppThunk,
  type RootState,
} from './store/store';
import { syncFailed, syncStarted, syncSucceeded } from './store/sync/syncSlice';
import { requestSync } from './store/sync/syncThunks';
import { createCheckpointStorage } from './sync/checkpoint';
import { createSyncEngine } from './sync/syncEngine';

export interface AppServices {
  store: AppStore;
  platform: PlatformServices;
  /**
   * Loads the stored session; later calls share the first one. It never rejects:
   * after a failure the session status is `startFailed`, and a new call retries.
   */
  start(): Promise<void>;
  /** Ends every timer, subscription and request. The services cannot start again. */
  stop(): Promise<void>;
  /** Makes one sync attempt, displays what arrived and reconciles the reminders. */
  runBackgroundRefresh(): Promise<void>;
}

const selectShouldConnect = (state: RootState): boolean =>
  selectUserId(state) !== null &&
  selectIsOnline(state) &&
  selectIsForeground(state);

const selectCanRevokeSession = (state: RootState): boolean =>
  selectSessionStatus(state) === 'signedOut' &&
  selectIsOnline(state) &&
  selectIsForeground(state);

export function createAppServices(platform: PlatformServices): AppServices {
  const { apiUrl, keyValueStorage } = platform;
  const database = createDatabase(platform.sqlite);
  const tokenStorage = createCachedTokenStorage(platform.tokenStorage);
  const checkpointStorage = createCheckpointStorage(keyValueStorage);
  const preferencesStorage = createJsonStorage(
    keyValueStorage,
    'preferences',
    DEFAULT_PREFERENCES,
  );
  const enqueueSessionTask = createTaskQueue();
  const enqueueAfterSync = createTaskQueue();
  let subscriptions: Unsubscribe[] = [];
  let startup: Promise<void> | null = null;

  const httpClient = createHttpClient({
    apiUrl,
    getIsOnline: () => selectIsOnline(store.getState()),
    getSessionToken: tokenStorage.getToken,
    onUnauthorized: () =>
      dispatchAndReportError('expireSession', expireSession()),
  });
  const api = createApi(httpClient);
  const socketClient = createSocketClient({
    apiUrl,
    getSessionToken: tokenStorage.getToken,
    onSyncNeeded: triggerSync,
  });
  const pushGateway = platform.createPushGateway(socketClient);
  const syncEngine = createSyncEngine({
    api,
    database,
    checkpointStorage,
    clock: platform.clock,
    appLifecycle: platform.appLifecycle,
    listener: {
      onSyncStarted: () => store.dispatch(syncStarted()),
      onBatchPushed: batch => store.dispatch(batchPushed(batch)),
      onPagePulled(page) {
        store.dispatch(pagePulled(page));
        notificationEffects.displayPulledEvents(page);
        dispatchAndReportError('receiveInboxItems', receiveInboxItems(page));
      },
      onSyncSucceeded(syncedAtMs) {
        store.dispatch(syncSucceeded(syncedAtMs));
        enqueueAfterSync(async () => {
          await dispatchAndReportError(
            'registerPushToken',
            registerPushToken(pushGateway),
          );
          await dispatchAndReportError('runDiscovery', runDiscovery());
        });
      },
      onSyncFailed(error) {
        store.dispatch(syncFailed());
        reportError(error, 'sync');
      },
    },
  });
  const store: AppStore = createAppStore({
    platform,
    api,
    httpClient,
    database,
    syncEngine,
    tokenStorage,
    checkpointStorage,
    preferencesStorage,
    discoveryStorage: createJsonStorage(
      keyValueStorage,
      'discovery',
      EMPTY_DISCOVERY,
    ),
    enqueueSessionTask,
  });
  const notificationEffects = createNotificationEffects(store, platform);

  // A failed request is expected on a phone, and the next sync repeats it.
  function reportError(error: unknown, operation: string): void {
    if (!(error instanceof ApiError)) {
      platform.crashReporter.reportError(error, operation);
    }
  }

  function dispatchAndReportError(
    operation: string,
    thunk: AppThunk,
  ): Promise<void> {
    return store.dispatch(thunk).catch(error => reportError(error, operation));
  }

  function triggerSync(): void {
    store.dispatch(requestSync());
  }

  function subscribeAll(): Unsubscribe[] {
    return [
      notificationEffects.watchStore(),
      pushGateway.onReceive(triggerSync),
      // Launch, sign-in, reconnection and return to the foreground all catch up here.
      watchSelector(store, selectShouldConnect, shouldConnect => {
        socketClient.setIsEnabled(shouldConnect);
        if (shouldConnect) {
          triggerSync();
        }
      }),
      watchSelector(store, selectCanRevokeSession, canRevoke => {
        if (canRevoke) {
          dispatchAndReportError(
            'retrySessionRevocation',
            retrySessionRevocation(),
          );
        }
      }),
      watchDevice(store.dispatch, platform),
    ];
  }

  function unsubscribeAll(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
  }

  async function loadStoredState(): Promise<void> {
    try {
      subscriptions = subscribeAll();
      const [preferences] = await Promise.all([
        preferencesStorage.load(),
        migrateDatabase(database),
        store.dispatch(refreshDevice()),
      ]);
      store.dispatch(preferencesChanged(preferences));
      await enqueueSessionTask(() => store.dispatch(restoreSession()));
      platform.backgroundRefresh
        .start(runBackgroundRefresh)
        .catch(error => reportError(error, 'startBackgroundRefresh'));
    } catch (error) {
      reportError(error, 'start');
      unsubscribeAll();
      startup = null;
      store.dispatch(startFailed());
    }
  }

  function start(): Promise<void> {
    startup ??= loadStoredState();
    return startup;
  }

  async function waitForQueuedTasks(): Promise<void> {
    await enqueueAfterSync(async () => undefined);
    await enqueueSessionTask(async () => undefined);
    await notificationEffects.flush();
  }

  async function runBackgroundRefresh(): Promise<void> {
    await start();
    await dispatchAndReportError('refreshDevice', refreshDevice());
    await store.dispatch(requestSync());
    await waitForQueuedTasks();
  }

  async function stop(): Promise<void> {
    await startup;
    unsubscribeAll();
    socketClient.setIsEnabled(false);
    const syncStopped = syncEngine.stop();
    httpClient.abortRequests();
    await syncStopped;
    await waitForQueuedTasks();
  }

  return { store, platform, start, stop, runBackgroundRefresh };
}
