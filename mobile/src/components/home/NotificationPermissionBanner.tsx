import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { usePlatform } from '../../hooks/usePlatform';
import { selectNotificationPermission } from '../../store/device/deviceSelectors';
import { requestNotificationPermission } from '../../store/device/deviceThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import Banner from '../common/Banner';
import { showErrorToast } from '../common/showToast';

interface NotificationPermissionBannerProps {
  deniedMessage?: string;
}

export default function NotificationPermissionBanner({
  deniedMessage = 'Reminders still show up here.',
}: NotificationPermissionBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { localNotifications } = usePlatform();
  const permission = useAppSelector(selectNotificationPermission);

  function showFailure(): void {
    showErrorToast('Turn on notifications for Fondly in your phone’s settings');
  }

  if (permission === 'granted') {
    return null;
  }

  if (permission === 'undetermined') {
    return (
      <Banner
        icon={Bell}
        title="Get a gentle nudge"
        message="We’ll tell you who’s due."
        action={{
          label: 'Turn on',
          onPress: () =>
            dispatch(requestNotificationPermission()).catch(showFailure),
        }}
      />
    );
  }

  // The header has a button named Settings too.
  const settingsAction = {
    label: 'Settings',
    accessibilityLabel: 'Notification settings',
    onPress: () => localNotifications.openSettings().catch(showFailure),
  };

  return (
    <Banner
      icon={BellOff}
      tone="warning"
      title="Notifications are off"
      message={deniedMessage}
      action={settingsAction}
    />
  );
}
