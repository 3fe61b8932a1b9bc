import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import EmptyState from '../components/common/EmptyState';
import Hint from '../components/common/Hint';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import DueFriendRow from '../components/home/DueFriendRow';
import { useReachOutActions } from '../components/home/useReachOutActions';
import { useListProps } from '../hooks/useListProps';
import { selectDueFriends } from '../store/home/homeSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootStackScreenProps } from '../types/navigation';

export default function DueFriendsScreen({
  navigation,
}: RootStackScreenProps<'DueFriends'>): ReactElement {
  const listProps = useListProps();
  const dueFriends = useAppSelector(selectDueFriends);
  const { actions, sheets } = useReachOutActions();

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title="Time to reach out" />}
    >
      <FlatList
        {...listProps}
        data={dueFriends}
        keyExtractor={({ friend }) => friend.id}
        renderItem={({ item }) => (
          <DueFriendRow summary={item} actions={actions} />
        )}
        ListFooterComponent={
          dueFriends.length > 1 ? (
            <Hint text="No rush. One hello at a time." isCentered />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title="All caught up"
            message="Nobody is due today. Enjoy the quiet."
            action={{
              label: 'Back to Home',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
      {sheets}
    </Screen>
  );
}
