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

/** Restores the previous toggles if the new ones cannot be stored. */
export function setNotificationToggle(
  category: NotificationCategory,
  isEnabled: boolean,
): AppThunk {
  return async (dispatch, getState) => {
    const previousToggles = selectNotificationToggles(getState());
    const notificationToggles = { ...previousToggles, [category]: isEnabled };
    try {
      await dispatch(updatePreferences({ notificationToggles }));
    } catch (error) {
      dispatch(preferencesChanged({ notificationToggles: previousToggles }));
      throw error;
    }
  };
}
