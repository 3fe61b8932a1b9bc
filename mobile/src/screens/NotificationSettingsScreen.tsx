import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Cake from 'lucide-react-native/icons/cake';
import Clock from 'lucide-react-native/icons/clock';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Link from 'lucide-react-native/icons/link-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '../components/common/Banner';
import NavigationHeader from '../components/common/NavigationHeader';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import NotificationPermissionBanner from '../components/home/NotificationPermissionBanner';
import InfoCard from '../components/settings/InfoCard';
import NotificationSwitchRow from '../components/settings/NotificationSwitchRow';
import { selectNotificationPermission } from '../store/device/deviceSelectors';
import { useAppSelector } from '../store/hooks';
import { spacing } from '../theme/metrics';

export default function NotificationSettingsScreen(): ReactElement {
  const permission = useAppSelector(selectNotificationPermission);

  return (
    <Screen
      header={<NavigationHeader title="Notifications" />}
      contentStyle={styles.content}
    >
      {permission === 'granted' ? (
        <Banner
          icon={BellRing}
          tone="success"
          title="Notifications are allowed"
          message="Choose which ones you get."
        />
      ) : (
        <NotificationPermissionBanner deniedMessage="None of these can arrive." />
      )}
      <RowGroup label="On this phone">
        <NotificationSwitchRow
          category="reachOuts"
          icon={MessageCircle}
          label="Time to reach out"
          description="At 10:00 on the due day"
        />
        <NotificationSwitchRow
          category="dates"
          icon={Cake}
          label="Special dates"
          description="At 9:00, ahead and on the day"
        />
        <NotificationSwitchRow
          category="borrowings"
          icon={ArrowLeftRight}
          label="Borrowings"
          description="Due dates and updates"
        />
        <NotificationSwitchRow
          category="gestures"
          icon={HeartHandshake}
          label="Gestures"
          description="Hugs, loves and recs"
        />
        <NotificationSwitchRow
          category="requests"
          icon={Link}
          label="Link requests"
          description="New and accepted"
        />
      </RowGroup>
      <InfoCard
        icon={Clock}
        tone="neutral"
        title="When Fondly is closed"
        text="The reminders you allow still arrive. News from friends waits until your phone lets Fondly check, which can take from 15 minutes to hours, or until you next open it."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
