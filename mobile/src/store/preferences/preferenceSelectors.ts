import type { RootState } from '../store';
import type { Preferences } from './preferencesSlice';

export const selectNotificationToggles = (
  state: RootState,
): Preferences['notificationToggles'] => state.preferences.notificationToggles;

export const selectLastUsedCurrency = (state: RootState): string | null =>
  state.preferences.lastUsedCurrency;

export const selectInboxReadUntilMs = (state: RootState): number =>
  state.preferences.inboxReadUntilMs;
