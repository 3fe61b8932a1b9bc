import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import IconButton from '../components/common/IconButton';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import FriendGlow from '../components/friends/FriendGlow';
import FriendMenu from '../components/friends/FriendMenu';
import FriendNotFound from '../components/friends/FriendNotFound';
import FriendProfile from '../components/friends/FriendProfile';
import { selectFriendSummary } from '../store/friends/friendSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootStackScreenProps } from '../types/navigation';

export default function FriendScreen({
  navigation,
  route,
}: RootStackScreenProps<'Friend'>): ReactElement {
  const { friendId } = route.params;
  const summary = useAppSelector(state => selectFriendSummary(state, friendId));

  if (!summary) {
    return <FriendNotFound />;
  }

  return (
    <Screen
      key={friendId}
      backdrop={<FriendGlow friendId={friendId} />}
      header={
        <NavigationHeader
          actions={
            <>
              <IconButton
                icon={Pencil}
                label="Edit friend"
                onPress={() => navigation.navigate('FriendEdit', { friendId })}
              />
              <FriendMenu summary={summary} />
            </>
          }
        />
      }
    >
      <FriendProfile summary={summary} />
    </Screen>
  );
}
