import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { NotificationCategory } from '../../platform/notifications';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { selectNotificationToggles } from '../../store/preferences/preferenceSelectors';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { setNotificationToggle } from '../../store/preferences/preferenceThunks';
import { showErrorToast } from '../common/showToast';
import SwitchRow from '../common/SwitchRow';

interface NotificationSwitchRowProps {
  category: NotificationCategory;
  icon: LucideIcon;
  label: string;
  description: string;
}

export default function NotificationSwitchRow({
  category,
  ...rowProps
}: NotificationSwitchRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const toggles = useAppSelector(selectNotificationToggles);

  async function handleChange(isEnabled: boolean): Promise<void> {
    try {
      await dispatch(setNotificationToggle(category, isEnabled));
    } catch (error) {
      crashReporter.reportError(error, 'setNotificationToggle');
      dispatch(preferencesChanged({ notificationToggles: toggles }));
      showErrorToast('Couldn’t save. Try again.');
    }
  }

  return (
    <SwitchRow
      {...rowProps}
      value={toggles[category]}
      onChange={handleChange}
    />
  );
}
