import { getLocalDate } from '../../domain/calendarDate';
import type { PermissionStatus } from '../../platform/common';
import type { AppThunk } from '../store';
import { deviceChanged } from './deviceSlice';

export function refreshTime(): AppThunk {
  return async (dispatch, _getState, { platform }) => {
    const now = platform.clock.getNow();
    dispatch(
      deviceChanged({
        today: getLocalDate(now),
        nowMs: now.getTime(),
        timeZone: platform.locale.getTimeZone(),
      }),
    );
  };
}

/** Reads the state that can change while the app is suspended. */
export function refreshDevice(): AppThunk {
  return async (dispatch, _getState, { platform }) => {
    await dispatch(refreshTime());
    await Promise.all([
      platform.connectivity
        .getIsOnline()
        .then(isOnline => dispatch(deviceChanged({ isOnline }))),
      platform.localNotifications
        .getPermissionStatus()
        .then(notificationPermission =>
          dispatch(deviceChanged({ notificationPermission })),
        ),
    ]);
  };
}

export function requestNotificationPermission(): AppThunk<PermissionStatus> {
  return async (dispatch, _getState, { platform }) => {
    const notificationPermission =
      await platform.localNotifications.requestPermission();
    dispatch(deviceChanged({ notificationPermission }));
    return notificationPermission;
  };
}
