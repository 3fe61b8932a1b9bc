import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import {
  selectFriendName,
  selectFriendsByName,
} from '../../store/friends/friendSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { Friend } from '../../types/api';
import Avatar from '../common/Avatar';
import GroupRow from '../common/GroupRow';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SearchSheet from '../common/SearchSheet';

interface FriendPickerRowProps {
  friendId: string | null | undefined;
  onChange: (friendId: string) => void;
  error?: string;
  isDisabled?: boolean;
}

function getSubtitle({ archivedAt, linkedUserId }: Friend): string | null {
  if (archivedAt) {
    return 'Archived';
  }
  return linkedUserId && 'Linked';
}

/** A row of a `RowGroup` that chooses a friend, or adds one. */
export default function FriendPickerRow({
  friendId,
  onChange,
  error,
  isDisabled = false,
}: FriendPickerRowProps): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const friends = useAppSelector(selectFriendsByName);
  const friendName = useAppSelector(state =>
    friendId ? selectFriendName(state, friendId) : null,
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleSelect(selectedId: string): void {
    setIsSheetVisible(false);
    onChange(selectedId);
  }

  /** Opens the friend form, and selects the new friend when this screen has the focus again. */
  function addFriend(initialName?: string): void {
    const existingIds = new Set(friends.map(({ id }) => id));
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const addedFriend = selectFriendsByName(store.getState()).find(
        ({ id }) => !existingIds.has(id),
      );
      if (addedFriend) {
        onChange(addedFriend.id);
      }
    });
    setIsSheetVisible(false);
    navigation.navigate('FriendEdit', { initialName });
  }

  const hasFriends = friends.length > 0;
  const handlePress = hasFriends ? openSheet : () => addFriend();

  return (
    <View>
      <GroupRow
        icon={UserRound}
        label="Friend"
        value={friendName ?? (hasFriends ? 'Choose' : 'Add a friend')}
        error={error}
        onPress={isDisabled ? undefined : handlePress}
      />
      <SearchSheet
        isVisible={isSheetVisible}
        title="Choose a friend"
        searchPlaceholder="Search by name"
        items={friends}
        getKey={({ id }) => id}
        getSearchText={({ name }) => name}
        renderHeader={query => (
          <ListRow
            title="New friend"
            leading={<IconTile icon={UserRoundPlus} />}
            onPress={() => addFriend(query)}
          />
        )}
        renderItem={friend => (
          <ListRow
            title={friend.name}
            subtitle={getSubtitle(friend)}
            accessibilityLabel={[
              friend.name,
              getSubtitle(friend),
              friend.id === friendId && 'selected',
            ]
              .filter(Boolean)
              .join(', ')}
            leading={<Avatar id={friend.id} name={friend.name} />}
            trailing={
              friend.id === friendId && <Icon icon={Check} color="accentText" />
            }
            onPress={() => handleSelect(friend.id)}
          />
        )}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
