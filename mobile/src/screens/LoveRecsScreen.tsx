import BookHeart from 'lucide-react-native/icons/book-heart';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import FirstSyncGate from '../components/sync/FirstSyncGate';
import LoveRecFilters from '../components/loveRecs/LoveRecFilters';
import LoveRecRow from '../components/loveRecs/LoveRecRow';
import { DEFAULT_LOVE_REC_FILTER, filterLoveRecs } from '../domain/loveRecs';
import { getFirstName } from '../domain/names';
import { useListProps } from '../hooks/useListProps';
import { selectFriendName } from '../store/friends/friendSelectors';
import { useAppSelector } from '../store/hooks';
import { selectLoveRecHistory } from '../store/loveRecs/loveRecSelectors';
import type { RootStackScreenProps } from '../types/navigation';

export default function LoveRecsScreen({
  route,
  navigation,
}: RootStackScreenProps<'LoveRecs'>): ReactElement {
  const friendId = route.params?.friendId;
  const listProps = useListProps();
  const loveRecs = useAppSelector(state =>
    selectLoveRecHistory(state, friendId),
  );
  const friendName = useAppSelector(
    state => friendId && selectFriendName(state, friendId),
  );
  const [filter, setFilter] = useState(DEFAULT_LOVE_REC_FILTER);
  const matches = useMemo(
    () => filterLoveRecs(loveRecs, filter),
    [loveRecs, filter],
  );

  const addAction = {
    label: 'Add love or rec',
    onPress: () => navigation.navigate('LoveRecEdit', { friendId }),
  };

  const header = (
    <NavigationHeader
      title={
        friendName ? `You and ${getFirstName(friendName)}` : 'Loves & recs'
      }
      actions={loveRecs.length > 0 && <IconButton icon={Plus} {...addAction} />}
    />
  );

  if (loveRecs.length === 0) {
    return (
      <Screen header={header}>
        <FirstSyncGate>
          <EmptyState
            icon={BookHeart}
            title="“You’d love this”"
            message="Keep the books, films, music and places you tell each other about."
            action={addAction}
          />
        </FirstSyncGate>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        {...listProps}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LoveRecRow loveRec={item} isInMixedList={!friendId} />
        )}
        ListHeaderComponent={
          <LoveRecFilters
            loveRecs={loveRecs}
            filter={filter}
            onChange={setFilter}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="Nothing matches"
            message="Try fewer filters to see more."
            action={{
              label: 'Clear filters',
              onPress: () => setFilter(DEFAULT_LOVE_REC_FILTER),
            }}
          />
        }
      />
    </Screen>
  );
}
