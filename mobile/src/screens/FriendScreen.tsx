import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import IconButton from '../components/common/IconButton';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import FriendGlow from '../components/friends/FriendGlow';
import FriendMenu from '../components/friends/FriendMenu';
import FriendNotFound from '../components/friends/FriendNotFound';
import FriendProfile from '../components/friends/FriendProfile';
import { getFirstName } from '../domain/names';
import { selectFriendSummary } from '../store/friends/friendSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootStackScreenProps } from '../types/navigation';

const NAME_BOTTOM_OFFSET = 48;

export default function FriendScreen({
  navigation,
  route,
}: RootStackScreenProps<'Friend'>): ReactElement {
  const { friendId } = route.params;
  const summary = useAppSelector(state => selectFriendSummary(state, friendId));
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);

  if (!summary) {
    return <FriendNotFound />;
  }

  return (
    <Screen
      key={friendId}
      onScroll={({ nativeEvent }) =>
        setIsNameScrolledOut(nativeEvent.contentOffset.y > NAME_BOTTOM_OFFSET)
      }
      backdrop={
        <FriendGlow friendId={friendId} isVisible={!isNameScrolledOut} />
      }
      header={
        <NavigationHeader
          title={
            isNameScrolledOut ? getFirstName(summary.friend.name) : undefined
          }
          actionCount={2}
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
