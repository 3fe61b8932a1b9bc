import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import FirstSyncGate from '../sync/FirstSyncGate';

/** Replaces a screen whose friend was deleted, usually on another device. */
export default function FriendNotFound(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen header={<NavigationHeader />}>
      <FirstSyncGate>
        <EmptyState
          icon={UserRoundX}
          tone="neutral"
          title="No longer on your list"
          message="This friend was deleted, perhaps on another of your devices."
          action={{
            label: 'See your friends',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true }),
          }}
        />
      </FirstSyncGate>
    </Screen>
  );
}
