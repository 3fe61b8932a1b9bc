import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';

import EmptyState from '../components/common/EmptyState';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import FriendForm from '../components/friends/FriendForm';
import FriendNotFound from '../components/friends/FriendNotFound';
import { useLastRecord } from '../components/records/useLastRecord';
import { formatCount } from '../domain/text';
import { selectFriendCount } from '../store/friends/friendSelectors';
import { useAppSelector } from '../store/hooks';
import { LIMITS } from '../types/api';
import type { RootStackScreenProps } from '../types/navigation';

export default function FriendEditScreen({
  navigation,
  route,
}: RootStackScreenProps<'FriendEdit'>): ReactElement {
  const friendId = route.params?.friendId;
  const { record: friend, isDeleted } = useLastRecord('friend', friendId);
  const friendCount = useAppSelector(selectFriendCount);
  // Fixed at mount, so that reaching the limit never removes a form that is in use.
  const [isListFull] = useState(friendCount >= LIMITS.friendCount);

  if (friendId && !friend) {
    return <FriendNotFound />;
  }
  if (!friendId && isListFull) {
    return (
      <Screen header={<NavigationHeader variant="close" title="New friend" />}>
        <EmptyState
          icon={UsersRound}
          tone="warning"
          title="Your list is full"
          message={`Fondly holds ${formatCount(LIMITS.friendCount, 'friend')}, archived ones included. Delete one to make room.`}
          action={{
            label: 'See your friends',
            onPress: () => navigation.popTo('Tabs', { screen: 'Friends' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <FriendForm
      key={friendId}
      friend={friend}
      initialName={route.params?.initialName}
      isDeleted={isDeleted}
    />
  );
}
