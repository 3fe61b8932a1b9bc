import type { CalendarDate } from '../../domain/calendarDate';
import type { PermissionStatus } from '../../platform/common';
import type { RootState } from '../store';

export const selectIsOnline = (state: RootState): boolean =>
  state.device.isOnline;

export const selectIsForeground = (state: RootState): boolean =>
  state.device.isForeground;

export const selectToday = (state: RootState): CalendarDate =>
  state.device.today;

export const selectNowMs = (state: RootState): number => state.device.nowMs;

export const selectNotificationPermission = (
  state: RootState,
): PermissionStatus => state.device.notificationPermission;
