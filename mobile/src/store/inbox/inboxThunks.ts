import type { PulledPage } from '../../sync/syncContext';
import { isLiveChange } from '../../types/records';
import { selectIsForeground } from '../device/deviceSelectors';
import { playUnreadGesture } from '../gestures/gestureThunks';
import {
  selectInboxReadUntilMs,
  selectNotificationToggles,
} from '../preferences/preferenceSelectors';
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

/** Dispatch it after the store has the page. A first sync delivers history, which counts as read. */
export function receiveInboxItems({
  writtenChanges,
  isFirstSync,
}: PulledPage): AppThunk {
  return async (dispatch, getState) => {
    if (isFirstSync) {
      await dispatch(markInboxRead());
      return;
    }
    const hasGesture = writtenChanges.changes.some(
      change => change.entity === 'gesture' && isLiveChange(change),
    );
    if (
      hasGesture &&
      selectIsForeground(getState()) &&
      selectNotificationToggles(getState()).gestures
    ) {
      await dispatch(playUnreadGesture());
    }
  };
}
