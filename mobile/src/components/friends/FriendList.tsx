import { useNavigation, useScrollToTop } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import { useListProps } from '../../hooks/useListProps';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectOnAppFriendIds } from '../../store/links/linkSelectors';
import { spacing } from '../../theme/metrics';
import ChipRow from '../common/ChipRow';
import EmptyState from '../common/EmptyState';
import SearchField from '../common/SearchField';
import {
  filterFriends,
  FRIEND_FILTERS,
  getFilterOptions,
  type FriendFilter,
} from './friendFilters';
import FriendRow from './FriendRow';
import { useFriendSearch } from './useFriendSearch';

/** The search field, the filters and the rows of the Friends tab. */
export default function FriendList(): ReactElement {
  const navigation = useNavigation();
  const listProps = useListProps();
  const listRef = useRef<FlatList<FriendSummary>>(null);
  const [input, setInput] = useState('');
  const [filter, setFilter] = useState<FriendFilter>('all');
  const { query, summaries, noteByFriendId } = useFriendSearch(input);
  const onAppFriendIds = useAppSelector(selectOnAppFriendIds);
  const filteredFriends = useMemo(
    () => filterFriends(summaries, onAppFriendIds, query !== ''),
    [onAppFriendIds, query, summaries],
  );
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query]);

  const handleOpenFriend = useCallback(
    (friendId: string) => navigation.navigate('Friend', { friendId }),
    [navigation],
  );

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<FriendSummary>) => (
      <FriendRow
        summary={item}
        noteMatch={noteByFriendId.get(item.friend.id)}
        onPress={handleOpenFriend}
      />
    ),
    [handleOpenFriend, noteByFriendId],
  );

  function handleShowAll(): void {
    setInput('');
    setFilter('all');
  }

  function renderEmptyState(): ReactElement {
    const showAll = { label: 'Show all friends', onPress: handleShowAll };
    const { label, icon, emptyTitle, emptyMessage } = FRIEND_FILTERS[filter];
    if (query === '') {
      const showArchived = {
        label: 'Show archived',
        onPress: () => setFilter('archived'),
      };
      return (
        <EmptyState
          icon={icon}
          title={emptyTitle}
          message={emptyMessage}
          action={filter === 'all' ? showArchived : showAll}
        />
      );
    }
    if (summaries.length > 0) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={`No matches in ${label}`}
          message="Someone else on your list does match."
          action={{
            label: 'Search all friends',
            onPress: () => setFilter('all'),
          }}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matches"
        message="Try part of a name, a number or a word from your notes."
        action={showAll}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search friends and notes"
          value={input}
          onChangeText={setInput}
        />
        <ChipRow
          label="Show"
          options={getFilterOptions(filteredFriends)}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlatList
        {...listProps}
        ref={listRef}
        data={filteredFriends[filter]}
        keyExtractor={summary => summary.friend.id}
        renderItem={renderRow}
        ListEmptyComponent={renderEmptyState()}
        initialNumToRender={12}
        // Each keystroke replaces the rows, so a search mounts few beyond the screen.
        windowSize={query === '' ? 7 : 2}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 7,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
