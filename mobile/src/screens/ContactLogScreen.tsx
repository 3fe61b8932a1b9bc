import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import IconButton from '../components/common/IconButton';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { useLogContactSheet } from '../components/contacts/useLogContactSheet';
import ContactLogList from '../components/friends/ContactLogList';
import FriendNotFound from '../components/friends/FriendNotFound';
import { selectFriendById } from '../store/friends/friendSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootStackScreenProps } from '../types/navigation';

export default function ContactLogScreen({
  route,
}: RootStackScreenProps<'ContactLog'>): ReactElement {
  const { friendId } = route.params;
  const friend = useAppSelector(state => selectFriendById(state, friendId));
  const { openLogSheet, logSheet } = useLogContactSheet();

  if (!friend) {
    return <FriendNotFound />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationHeader
          title="Contact log"
          actions={
            <IconButton
              icon={Plus}
              label="Log a contact"
              onPress={() => openLogSheet({ friendId })}
            />
          }
        />
      }
    >
      <ContactLogList friend={friend} onOpenSheet={openLogSheet} />
      {logSheet}
    </Screen>
  );
}
