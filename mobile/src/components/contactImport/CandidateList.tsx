import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';

import type { ImportCandidate } from '../../domain/addressBookImport';
import { createSearchMatcher } from '../../domain/search';
import { formatCount } from '../../domain/text';
import { useListProps } from '../../hooks/useListProps';
import { spacing } from '../../theme/metrics';
import EmptyState from '../common/EmptyState';
import SearchField from '../common/SearchField';
import SectionHeader from '../common/SectionHeader';
import CandidateRow from './CandidateRow';

interface CandidateListProps {
  candidates: readonly ImportCandidate[];
  selectedIds: ReadonlySet<string>;
  onChangeSelectedIds: Dispatch<SetStateAction<ReadonlySet<string>>>;
  /** Shown above the first row. */
  banner: ReactNode;
}

/** Deselects `ids` if all of them are selected, and selects them otherwise. */
function toggleIds(
  selectedIds: ReadonlySet<string>,
  ids: readonly string[],
): Set<string> {
  const nextIds = new Set([...selectedIds, ...ids]);
  if (nextIds.size === selectedIds.size) {
    ids.forEach(id => nextIds.delete(id));
  }
  return nextIds;
}

export default function CandidateList({
  candidates,
  selectedIds,
  onChangeSelectedIds,
  banner,
}: CandidateListProps): ReactElement {
  const listProps = useListProps();
  const listRef = useRef<FlatList<ImportCandidate>>(null);
  const [input, setInput] = useState('');
  const query = useDeferredValue(input).trim();
  const matches = useMemo(
    () => candidates.filter(createSearchMatcher(query)),
    [candidates, query],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const handleToggle = useCallback(
    (candidateId: string) =>
      onChangeSelectedIds(ids => toggleIds(ids, [candidateId])),
    [onChangeSelectedIds],
  );

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<ImportCandidate>) => (
      <CandidateRow
        candidate={item}
        isSelected={selectedIds.has(item.id)}
        onToggle={handleToggle}
      />
    ),
    [handleToggle, selectedIds],
  );

  const selectableIds = matches
    .filter(({ existingFriendId }) => existingFriendId === null)
    .map(({ id }) => id);
  const toggleAllAction = {
    label: selectableIds.every(id => selectedIds.has(id))
      ? 'Deselect all'
      : 'Select all',
    onPress: () => onChangeSelectedIds(ids => toggleIds(ids, selectableIds)),
  };

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder="Search contacts"
          value={input}
          onChangeText={setInput}
        />
      </View>
      <FlatList
        {...listProps}
        ref={listRef}
        data={matches}
        keyExtractor={candidate => candidate.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {banner && <View style={styles.banner}>{banner}</View>}
            {matches.length > 0 && (
              <SectionHeader
                title={
                  query
                    ? formatCount(matches.length, 'match', 'matches')
                    : formatCount(matches.length, 'contact')
                }
                action={selectableIds.length > 0 ? toggleAllAction : undefined}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="Try part of a name or a number."
            action={{ label: 'Show all contacts', onPress: () => setInput('') }}
          />
        }
        initialNumToRender={12}
        windowSize={7}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  banner: { marginTop: spacing.sm },
});
