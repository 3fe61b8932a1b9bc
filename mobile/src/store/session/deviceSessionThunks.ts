import partition from 'es-toolkit/compat/partition';

import type { Session } from '../../types/api';
import type { AppThunk } from '../store';

/** Returns the current session first, then the others by most recent use. */
export function fetchSessions(): AppThunk<Session[]> {
  return async (_dispatch, _getState, { api }) => {
    const { sessions } = await api.listSessions();
    return partition(sessions, session => session.isCurrent).flat();
  };
}

export function revokeSession(sessionId: string): AppThunk {
  return (_dispatch, _getState, { api }) => api.revokeSession(sessionId);
}
