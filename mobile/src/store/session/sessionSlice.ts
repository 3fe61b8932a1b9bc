import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'es-toolkit/compat/isEqual';

import type { User } from '../../types/api';
import { isLiveChange } from '../../types/records';
import { accountLoaded, pagePulled, signedOut } from '../actions';

export type SessionStatus =
  'starting' | 'startFailed' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  user: User | null;
  /** The server ended the last session, so Welcome can explain the sign-out. */
  isSessionExpired: boolean;
  isPushTokenRegistered: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  user: null,
  isSessionExpired: false,
  isPushTokenRegistered: false,
};

function updateUser(state: SessionState, user: User): void {
  if (
    state.user?.id === user.id &&
    Date.parse(user.updatedAt) >= Date.parse(state.user.updatedAt) &&
    !isEqual(user, state.user)
  ) {
    state.user = user;
  }
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startFailed(state) {
      state.status = 'startFailed';
    },
    userUpdated(state, action: PayloadAction<User>) {
      updateUser(state, action.payload);
    },
    pushTokenRegistered(state) {
      state.isPushTokenRegistered = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountLoaded, (_state, { payload }) => ({
        ...initialState,
        status: 'signedIn',
        user: payload.user,
      }))
      .addCase(signedOut, (_state, { payload }) => ({
        ...initialState,
        status: 'signedOut',
        isSessionExpired: payload.isSessionExpired,
      }))
      .addCase(pagePulled, (state, { payload }) => {
        for (const change of payload.writtenChanges.changes) {
          if (change.entity === 'user' && isLiveChange(change)) {
            updateUser(state, change.record);
          }
        }
      }),
});

export const { startFailed, userUpdated, pushTokenRegistered } =
  sessionSlice.actions;
