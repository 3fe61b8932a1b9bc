import { writeChanges } from '../../database/records';
import type { PushGateway } from '../../platform/push';
import {
  LIMITS,
  type AccountUpdate,
  type Schemas,
  type User,
} from '../../types/api';
import type { AppThunk } from '../store';
import { selectFailedChanges, selectUnsentCount } from '../sync/syncSelectors';
import { requestSync, syncNow } from '../sync/syncThunks';
import {
  endSession,
  eraseAccountData,
  eraseUnsentChanges,
  restoreSession,
  revokeEndedSession,
} from './accountDataThunks';
import { requireUser, selectUserId } from './sessionSelectors';
import { pushTokenRegistered, userUpdated } from './sessionSlice';

export type SignOutResult =
  | { isSignedOut: true }
  | { isSignedOut: false; unsentCount: number; failedCount: number };

export function requestCode(phone: string): AppThunk<Schemas['CodeResponse']> {
  return (_dispatch, _getState, { api }) => api.requestCode({ phone });
}

// The server refuses a blank or overlong name, and that must not block a sign-in.
function normalizeDeviceName(deviceName: string): string {
  const maxCodePointCount = LIMITS.shortTextLength / 2;
  return [...deviceName.trim()].slice(0, maxCodePointCount).join('') || 'Phone';
}

export function verifyCode(phone: string, code: string): AppThunk {
  return (dispatch, _getState, dependencies) =>
    dependencies.enqueueSessionTask(async () => {
      const { api, database, platform, tokenStorage } = dependencies;
      const deviceName = normalizeDeviceName(
        await platform.deviceInfo.getDeviceName(),
      );
      const { sessionToken, user } = await api.verifyCode({
        phone,
        code,
        deviceName,
      });
      await dispatch(revokeEndedSession());
      await dispatch(eraseAccountData());
      await tokenStorage.setToken(sessionToken);
      await database.runTransaction(connection =>
        writeChanges(connection, [{ entity: 'user', record: user }]),
      );
      await dispatch(restoreSession());
    });
}

function applyUserResponse(user: User): AppThunk {
  return async dispatch => {
    // Only sync writes the user to SQLite.
    dispatch(userUpdated(user));
    dispatch(requestSync());
  };
}

export function updateAccount(update: AccountUpdate): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(applyUserResponse(await api.updateAccount(update)));
}

/** `code` is the one that `requestCode` sent to the new `phone`. */
export function changePhone(phone: string, code: string): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(applyUserResponse(await api.changePhone({ phone, code })));
}

/** Ends the session and erases everything of the member, once `serverCall` has succeeded. */
function leaveAccount(serverCall?: () => Promise<unknown>): AppThunk {
  return (dispatch, getState, { enqueueSessionTask }) => {
    const userId = requireUser(getState()).id;
    return enqueueSessionTask(async () => {
      await serverCall?.();
      await dispatch(endSession({ isSessionExpired: false }));
      await dispatch(eraseUnsentChanges(userId));
      await dispatch(revokeEndedSession());
    });
  };
}

/** Signs out even when changes are unsent, and discards them. */
export function forceSignOut(): AppThunk {
  return leaveAccount();
}

/** Sends what is queued first. If anything would be lost, it stays signed in and reports how much. */
export function signOut(): AppThunk<SignOutResult> {
  return async (dispatch, getState) => {
    if (selectUnsentCount(getState()) > 0) {
      await dispatch(syncNow()).catch(() => undefined);
    }
    const unsentCount = selectUnsentCount(getState());
    const failedCount = selectFailedChanges(getState()).length;
    if (unsentCount + failedCount > 0) {
      return { isSignedOut: false, unsentCount, failedCount };
    }
    // A 401 during the sync has already signed out, and has preserved the queue.
    if (selectUserId(getState())) {
      await dispatch(forceSignOut());
    }
    return { isSignedOut: true };
  };
}

/** `code` is the one that `requestCode` sent to the member's phone. */
export function deleteAccount(code: string): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(leaveAccount(() => api.deleteAccount({ code })));
}

/** Handles a 401. Unsent changes stay, and are sent when the same user signs in again. */
export function expireSession(): AppThunk {
  return (dispatch, getState, { enqueueSessionTask }) =>
    enqueueSessionTask(async () => {
      if (selectUserId(getState())) {
        await dispatch(endSession({ isSessionExpired: true }));
      }
    });
}

/** Completes a sign-out that did not reach the server. */
export function retrySessionRevocation(): AppThunk {
  return (dispatch, _getState, { enqueueSessionTask }) =>
    enqueueSessionTask(() => dispatch(revokeEndedSession()));
}

export function registerPushToken(pushGateway: PushGateway): AppThunk {
  return async (dispatch, getState, { api }) => {
    if (selectUserId(getState()) && !getState().session.isPushTokenRegistered) {
      await api.setPushToken({ pushToken: await pushGateway.registerToken() });
      dispatch(pushTokenRegistered());
    }
  };
}
