import type { Session } from '../../types/api';
import type { AppThunk } from '../store';

/** Returns the current session first, then the others by most recent use. */
export function fetchSessions(): AppThunk<Session[]> {
  return async (_dispatch, _getState, { api }) => {
    const { sessions } = await api.listSessions();
    return [
      ...sessions.filter(session => session.isCurrent),
      ...sessions.filter(session => !session.isCurrent),
    ];
  };
}

export function revokeSession(sessionId: string): AppThunk {
  return (_dispatch, _getState, { api }) => api.revokeSession(sessionId);
}
