import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_NOTIFICATION_TOGGLES,
  type NotificationToggles,
} from '../../domain/notificationToggles';
import { signedOut } from '../actions';

/** Settings of this device; they are never synced. */
export interface Preferences {
  notificationToggles: NotificationToggles;
  lastUsedCurrency: string | null;
  /** The server time of the newest Inbox item that has been read. */
  inboxReadUntilMs: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  notificationToggles: DEFAULT_NOTIFICATION_TOGGLES,
  lastUsedCurrency: null,
  inboxReadUntilMs: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, ({ notificationToggles }) => ({
      ...DEFAULT_PREFERENCES,
      notificationToggles,
    })),
});

export const { preferencesChanged } = preferencesSlice.actions;
