import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Api } from '../api/endpoints';
import type { HttpClient } from '../api/httpClient';
import type { Database } from '../database/database';
import type { JsonStorage } from '../database/jsonStorage';
import type { TaskQueue } from '../domain/taskQueue';
import type { PlatformServices } from '../platform/PlatformServices';
import type { TokenStorage } from '../platform/storage';
import type { SyncCheckpoint } from '../sync/checkpoint';
import type { SyncEngine } from '../sync/syncEngine';
import { logPromptSlice } from './contacts/logPromptSlice';
import { deviceSlice } from './device/deviceSlice';
import {
  discoverySlice,
  type DiscoveryState,
} from './discovery/discoverySlice';
import { gesturePlaybackSlice } from './gestures/gesturePlaybackSlice';
import {
  preferencesSlice,
  type Preferences,
} from './preferences/preferencesSlice';
import { recordsSlice } from './records/recordsSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

/** The third argument of every thunk. */
export interface ThunkDependencies {
  platform: PlatformServices;
  api: Api;
  httpClient: HttpClient;
  database: Database;
  syncEngine: SyncEngine;
  tokenStorage: TokenStorage;
  checkpointStorage: JsonStorage<SyncCheckpoint>;
  preferencesStorage: JsonStorage<Preferences>;
  discoveryStorage: JsonStorage<DiscoveryState>;
  /** Keeps a sign-in from overlapping a sign-out. */
  enqueueSessionTask: TaskQueue;
}

const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  records: recordsSlice.reducer,
  sync: syncSlice.reducer,
  device: deviceSlice.reducer,
  preferences: preferencesSlice.reducer,
  discovery: discoverySlice.reducer,
  logPrompt: logPromptSlice.reducer,
  gesturePlayback: gesturePlaybackSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk thousands of records on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
