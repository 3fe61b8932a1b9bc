import { ApiError } from '../../api/ApiError';
import { readLatestContacts } from '../../database/connects';
import {
  deleteFailedChangesOfUser,
  readFailedChanges,
} from '../../database/failedChanges';
import { deleteOutboxOfUser, readUnsentRecordIds } from '../../database/outbox';
import {
  deleteAllRecords,
  readListedRecords,
  type ListedRecords,
} from '../../database/records';
import { readDeletedFriendNames } from '../../database/tombstones';
import type { User } from '../../types/api';
import { accountLoaded, signedOut } from '../actions';
import type { AppThunk } from '../store';
import { selectUserId } from './sessionSelectors';

function loadAccount(user: User, records: ListedRecords): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { database, checkpointStorage, discoveryStorage } = dependencies;
    const friendIds = records.friend.map(friend => friend.id);
    const [checkpoint, discovery, storedData] = await Promise.all([
      checkpointStorage.load(),
      discoveryStorage.load(),
      database.runQuery(async connection => ({
        latestContacts: await readLatestContacts(connection, friendIds),
        deletedFriendNames: await readDeletedFriendNames(connection),
        unsentRecordIds: await readUnsentRecordIds(connection, user.id),
        failedChanges: await readFailedChanges(connection, user.id),
      })),
    ]);
    dependencies.syncEngine.start(user.id, checkpoint);
    const { lastSyncAtMs } = checkpoint;
    dispatch(
      accountLoaded({ user, records, lastSyncAtMs, discovery, ...storedData }),
    );
  };
}

/** Erases the stored account, except unsent and failed changes, whose rows name their owner. */
export function eraseAccountData(): AppThunk {
  return async (_dispatch, getState, dependencies) => {
    // The cursor is cleared first: a cursor without its rows would skip them forever.
    await dependencies.checkpointStorage.clear();
    await dependencies.database.runTransaction(deleteAllRecords);
    await dependencies.discoveryStorage.clear();
    await dependencies.preferencesStorage.save(getState().preferences);
  };
}

export function eraseUnsentChanges(userId: string): AppThunk {
  return (_dispatch, _getState, { database }) =>
    database.runTransaction(async connection => {
      await deleteOutboxOfUser(connection, userId);
      await deleteFailedChangesOfUser(connection, userId);
    });
}

function clearSessionToken(): AppThunk {
  // A token that cannot be cleared now is discarded at the next launch.
  return (_dispatch, _getState, { tokenStorage, platform }) =>
    tokenStorage
      .clearToken()
      .catch(error => platform.crashReporter.reportError(error, 'clearToken'));
}

/**
 * Revokes and clears the token of a session that has ended on this device.
 * While the server is unreachable the token stays stored, so that a later call can revoke it.
 */
export function revokeEndedSession(): AppThunk {
  return async (dispatch, getState, { api, tokenStorage }) => {
    const sessionToken = await tokenStorage.getToken().catch(() => null);
    if (sessionToken === null || selectUserId(getState()) !== null) {
      return;
    }
    const isRevoked = await api.logOut().then(
      () => true,
      error => error instanceof ApiError && error.code === 'unauthorized',
    );
    if (isRevoked) {
      await dispatch(clearSessionToken());
    }
  };
}

/** The token of a session that has not expired stays stored for `revokeEndedSession`. */
export function endSession(options: { isSessionExpired: boolean }): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { syncEngine, httpClient } = dependencies;
    const syncStopped = syncEngine.stop();
    httpClient.abortRequests();
    dispatch(signedOut(options));
    if (options.isSessionExpired) {
      await dispatch(clearSessionToken());
    }
    await syncStopped;
    await dispatch(eraseAccountData());
  };
}

/** Signs in as the user that SQLite holds, or signs out if there is none. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { database, tokenStorage }) => {
    const [records, sessionToken] = await Promise.all([
      database.runQuery(readListedRecords),
      // A locked keychain never signs out; the next request reads it again.
      tokenStorage.getToken().catch(() => undefined),
    ]);
    const [user] = records.user;
    if (user && sessionToken !== null) {
      await dispatch(loadAccount(user, records));
    } else if (user || sessionToken) {
      // A token without a user is left over from an offline sign-out, or from an uninstall on iOS.
      await dispatch(endSession({ isSessionExpired: Boolean(user) }));
    } else {
      dispatch(signedOut({ isSessionExpired: false }));
    }
  };
}
