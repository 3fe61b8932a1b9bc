import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsFirstSyncComplete } from '../../store/sync/syncSelectors';
import EmptyState from '../common/EmptyState';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import FirstSyncState from '../sync/FirstSyncState';

/** Replaces a screen whose friend was deleted, usually on another device. */
export default function FriendNotFound(): ReactElement {
  const navigation = useNavigation();
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);

  if (!isFirstSyncComplete) {
    return (
      <Screen header={<NavigationHeader />}>
        <FirstSyncState />
      </Screen>
    );
  }

  return (
    <Screen header={<NavigationHeader />}>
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
    </Screen>
  );
}
