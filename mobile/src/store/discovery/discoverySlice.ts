import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountLoaded, signedOut } from '../actions';

export interface DiscoveryState {
  /** For each number that has been checked: whether it belongs to a discoverable member. */
  isMemberByPhone: Record<string, boolean>;
  /** When every number was last checked. */
  refreshedAtMs: number;
}

export const EMPTY_DISCOVERY: DiscoveryState = {
  isMemberByPhone: {},
  refreshedAtMs: 0,
};

export const discoverySlice = createSlice({
  name: 'discovery',
  initialState: EMPTY_DISCOVERY,
  reducers: {
    discoveryCompleted: (_state, action: PayloadAction<DiscoveryState>) =>
      action.payload,
  },
  extraReducers: builder =>
    builder
      .addCase(accountLoaded, (_state, { payload }) => payload.discovery)
      .addCase(signedOut, () => EMPTY_DISCOVERY),
});

export const { discoveryCompleted } = discoverySlice.actions;
