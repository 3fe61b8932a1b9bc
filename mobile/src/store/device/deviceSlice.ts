import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarDate } from '../../domain/calendarDate';
import type { PermissionStatus } from '../../platform/common';

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** The local calendar date. It is set before the session leaves `starting`. */
  today: CalendarDate;
  timeZone: string;
  /** The time of the last refresh: at most a minute old in the foreground. */
  nowMs: number;
  notificationPermission: PermissionStatus;
}

const initialState: DeviceState = {
  isOnline: true,
  isForeground: false,
  today: '1970-01-01',
  timeZone: 'UTC',
  nowMs: 0,
  notificationPermission: 'undetermined',
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
