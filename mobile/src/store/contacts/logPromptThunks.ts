import type { AppThunk } from '../store';
import { externalContactStarted, type LogPrompt } from './logPromptSlice';

/** Opens the phone's dialer or messages app. Rejects when that app does not open. */
export function startExternalContact(
  prompt: LogPrompt,
  phone: string,
): AppThunk {
  return async (dispatch, _getState, { platform: { externalApps } }) => {
    await (prompt.type === 'call'
      ? externalApps.openDialer(phone)
      : externalApps.openMessages(phone));
    dispatch(externalContactStarted(prompt));
  };
}
