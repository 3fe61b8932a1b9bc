import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NotificationToggles } from '../../domain/notificationToggles';
import type { PermissionStatus } from '../../platform/common';
import { selectNotificationPermission } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectNotificationToggles } from '../../store/preferences/preferenceSelectors';
import GroupRow from '../common/GroupRow';
import Hint from '../common/Hint';
import RowGroup from '../common/RowGroup';
import BreakRow from './BreakRow';

function formatNotificationStatus(
  permission: PermissionStatus,
  toggles: NotificationToggles,
): string {
  const values = Object.values(toggles);
  const enabledCount = values.filter(Boolean).length;
  if (permission !== 'granted' || enabledCount === 0) {
    return 'Off';
  }
  return enabledCount === values.length
    ? 'On'
    : `${enabledCount} of ${values.length} on`;
}

export default function ReminderSection(): ReactElement {
  const navigation = useNavigation();
  const permission = useAppSelector(selectNotificationPermission);
  const toggles = useAppSelector(selectNotificationToggles);

  return (
    <View>
      <RowGroup label="Reminders">
        <GroupRow
          icon={Bell}
          label="Notifications"
          value={formatNotificationStatus(permission, toggles)}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <BreakRow />
      </RowGroup>
      <Hint text="A break pauses nudges to reach out, on all your devices. Date reminders continue." />
    </View>
  );
}
