import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import GroupRow from '../components/common/GroupRow';
import NavigationHeader from '../components/common/NavigationHeader';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import Wordmark from '../components/common/Wordmark';
import AccountCard from '../components/settings/AccountCard';
import DataSection from '../components/settings/DataSection';
import OfflineBanner from '../components/settings/OfflineBanner';
import PrivacySection from '../components/settings/PrivacySection';
import ReminderSection from '../components/settings/ReminderSection';
import SignOutDialog from '../components/settings/SignOutDialog';
import { formatPhone } from '../domain/phone';
import { usePlatform } from '../hooks/usePlatform';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/sessionSelectors';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

export default function SettingsScreen({
  navigation,
}: RootStackScreenProps<'Settings'>): ReactElement | null {
  const { deviceInfo } = usePlatform();
  const user = useAppSelector(selectUser);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  if (!user) {
    return null;
  }

  return (
    <Screen
      header={<NavigationHeader title="Settings" />}
      contentStyle={styles.content}
    >
      <AccountCard
        user={user}
        onPress={() => navigation.navigate('ProfileEdit')}
      />
      <OfflineBanner />
      <ReminderSection />
      <PrivacySection user={user} />
      <DataSection />
      <RowGroup label="Account">
        <GroupRow
          icon={Phone}
          label="Phone number"
          description={formatPhone(user.phone)}
          onPress={() => navigation.navigate('PhoneChange')}
        />
        <GroupRow
          icon={Smartphone}
          label="Devices"
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <RowGroup>
        <GroupRow
          icon={LogOut}
          label="Sign out"
          isDestructive
          onPress={() => setIsSignOutVisible(true)}
        />
        <GroupRow
          icon={Trash}
          label="Delete account"
          isDestructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
      <View style={styles.version}>
        <Wordmark align="center" />
        <AppText variant="footnote" color="textSecondary">
          Version {deviceInfo.getAppVersion()}
        </AppText>
      </View>
      <SignOutDialog
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  version: { alignItems: 'center', marginTop: spacing.xs },
});
