import type { NotificationCategory } from '../../platform/notifications';
import type { AppThunk } from '../store';
import { selectNotificationToggles } from './preferenceSelectors';
import { preferencesChanged, type Preferences } from './preferencesSlice';

export function updatePreferences(patch: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { preferencesStorage }) => {
    dispatch(preferencesChanged(patch));
    await preferencesStorage.save(getState().preferences);
  };
}

export function setNotificationToggle(
  category: NotificationCategory,
  isEnabled: boolean,
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updatePreferences({
        notificationToggles: {
          ...selectNotificationToggles(getState()),
          [category]: isEnabled,
        },
      }),
    );
}
