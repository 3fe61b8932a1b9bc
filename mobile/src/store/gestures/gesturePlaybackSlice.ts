import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../actions';

interface GesturePlaybackState {
  /** The received gesture whose animation is on screen. */
  gestureId: string | null;
}

const initialState: GesturePlaybackState = { gestureId: null };

export const gesturePlaybackSlice = createSlice({
  name: 'gesturePlayback',
  initialState,
  reducers: {
    playbackStarted(state, action: PayloadAction<string>) {
      state.gestureId = action.payload;
    },
    playbackEnded: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { playbackStarted, playbackEnded } = gesturePlaybackSlice.actions;
