import { selectInboxReadUntilMs } from '../preferences/preferenceSelectors';
import { updatePreferences } from '../preferences/preferenceThunks';
import type { AppThunk } from '../store';
import { selectInboxEventTimesMs } from './inboxSelectors';

export function markInboxRead(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updatePreferences({
        inboxReadUntilMs: selectInboxEventTimesMs(getState()).reduce(
          (latestMs, timeMs) => Math.max(latestMs, timeMs),
          selectInboxReadUntilMs(getState()),
        ),
      }),
    );
}
