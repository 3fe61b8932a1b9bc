import { ApiError } from '../../api/ApiError';
import type { User } from '../../types/api';
import type { RootState } from '../store';
import type { SessionStatus } from './sessionSlice';

export const selectSessionStatus = (state: RootState): SessionStatus =>
  state.session.status;

export const selectUser = (state: RootState): User | null => state.session.user;

export const selectUserId = (state: RootState): string | null =>
  state.session.user?.id ?? null;

export const selectNeedsProfileSetup = (state: RootState): boolean =>
  state.session.user?.displayName === null;

export const selectIsSessionExpired = (state: RootState): boolean =>
  state.session.isSessionExpired;

/** For thunks. Throws when nobody is signed in. */
export function requireUser(state: RootState): User {
  if (!state.session.user) {
    throw new ApiError('noSession');
  }
  return state.session.user;
}
