import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { editsSaved, signedOut } from '../actions';

/** A call or message that the member started from the app and has not logged. */
export interface LogPrompt {
  friendId: string;
  type: 'call' | 'message';
}

export const logPromptSlice = createSlice({
  name: 'logPrompt',
  initialState: null as LogPrompt | null,
  reducers: {
    externalContactStarted: (_state, action: PayloadAction<LogPrompt>) =>
      action.payload,
    logPromptDismissed: () => null,
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => null)
      // Logging a contact answers the prompt, and so does a snooze or another edit of that friend.
      .addCase(editsSaved, (prompt, { payload }) =>
        prompt && payload.contactLogFriendIds.includes(prompt.friendId)
          ? null
          : prompt,
      ),
});

export const { externalContactStarted, logPromptDismissed } =
  logPromptSlice.actions;
