import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { selectTrayFriends } from '../../store/home/homeSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import FriendTrayItem from './FriendTrayItem';

interface FriendTrayProps {
  onFriendPress: (friend: Friend) => void;
}

export default function FriendTray({
  onFriendPress,
}: FriendTrayProps): ReactElement {
  const summaries = useAppSelector(selectTrayFriends);

  return (
    <FlatList
      horizontal
      data={summaries}
      keyExtractor={({ friend }) => friend.id}
      renderItem={({ item }) => (
        <FriendTrayItem summary={item} onPress={onFriendPress} />
      )}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.tray}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: 9 },
});
