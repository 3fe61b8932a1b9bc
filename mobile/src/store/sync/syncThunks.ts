import { ApiError } from '../../api/ApiError';
import type { Api } from '../../api/endpoints';
import { selectIsOnline } from '../device/deviceSelectors';
import type { AppThunk } from '../store';
import { selectUnsentCount } from './syncSelectors';

/** Resolves after a whole sync, or rejects with its error. */
export function syncNow(): AppThunk {
  return async (_dispatch, getState, { syncEngine }) => {
    if (!selectIsOnline(getState())) {
      throw new ApiError('offline');
    }
    await syncEngine.runSync();
  };
}

/** Never rejects: the sync status shows a failure, and the engine retries. */
export function requestSync(): AppThunk {
  return dispatch => dispatch(syncNow()).catch(() => undefined);
}

/**
 * Runs a call that changes records on the server. The queue is pushed first,
 * and the store is up to date when the result or the server's refusal arrives.
 */
export function runOnlineAction<Result>(
  action: (api: Api) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, getState, { api }) => {
    if (selectUnsentCount(getState()) > 0) {
      await dispatch(syncNow());
    }
    try {
      const result = await action(api);
      await dispatch(requestSync());
      return result;
    } catch (error) {
      // A refusal often means that this device's records are out of date.
      if (error instanceof ApiError && error.kind === 'response') {
        await dispatch(requestSync());
      }
      throw error;
    }
  };
}
