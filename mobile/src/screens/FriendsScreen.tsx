import BookHeart from 'lucide-react-native/icons/book-heart';
import Contact from 'lucide-react-native/icons/contact-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import LargeHeader from '../components/common/LargeHeader';
import Orbit from '../components/common/Orbit';
import { FRIEND_SATELLITES } from '../components/common/satellites';
import Screen from '../components/common/Screen';
import FriendList from '../components/friends/FriendList';
import FirstSyncGate from '../components/sync/FirstSyncGate';
import { useAppSelector } from '../store/hooks';
import { selectFriends } from '../store/records/recordSelectors';
import type { TabScreenProps } from '../types/navigation';

export default function FriendsScreen({
  navigation,
}: TabScreenProps<'Friends'>): ReactElement {
  const hasFriends = useAppSelector(state => selectFriends(state).length > 0);

  const handleAdd = () => navigation.navigate('FriendEdit');
  const handleImport = () => navigation.navigate('ContactImport');

  function renderContent(): ReactElement {
    if (hasFriends) {
      return <FriendList />;
    }

    return (
      <FirstSyncGate>
        <EmptyState
          illustration={<Orbit satellites={FRIEND_SATELLITES} />}
          title="Your people go here"
          message="Add the friends you want to stay close to. Only you can see this list."
          action={{ label: 'Add a friend', onPress: handleAdd }}
          secondaryAction={{
            label: 'Choose from contacts',
            onPress: handleImport,
          }}
        />
      </FirstSyncGate>
    );
  }

  return (
    <Screen
      isScrollable={!hasFriends}
      header={
        <LargeHeader
          title="Friends"
          actions={
            <>
              <IconButton
                icon={BookHeart}
                label="Loves & recs"
                onPress={() => navigation.navigate('LoveRecs')}
              />
              <IconButton
                icon={Contact}
                label="Choose from contacts"
                onPress={handleImport}
              />
              <IconButton icon={Plus} label="Add friend" onPress={handleAdd} />
            </>
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
