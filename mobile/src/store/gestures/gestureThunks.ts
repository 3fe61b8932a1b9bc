import type { Schemas } from '../../types/api';
import type { AppThunk } from '../store';
import { runOnlineAction } from '../sync/syncThunks';
import { playbackStarted } from './gesturePlaybackSlice';
import { selectLatestUnreadGesture } from './gestureSelectors';

/** The server ignores a repeated `gesture.id`, so a retry must reuse it. */
export function sendGesture(gesture: Schemas['GestureCreation']): AppThunk {
  return runOnlineAction(api => api.sendGesture(gesture));
}

export function playUnreadGesture(): AppThunk {
  return async (dispatch, getState) => {
    const gesture = selectLatestUnreadGesture(getState());
    if (gesture) {
      dispatch(playbackStarted(gesture.id));
    }
  };
}
