import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { getSearchTerms } from '../../domain/search';
import { foldText } from '../../domain/text';
import { spacing } from '../../theme/metrics';
import EmptyState from './EmptyState';
import SearchField from './SearchField';
import Sheet from './Sheet';

/** A fixed fraction of the window, so that the sheet does not resize with the result count. */
const HEIGHT_FRACTION = 0.72;

interface SearchSheetProps<Item> {
  isVisible: boolean;
  title: string;
  searchPlaceholder: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown above the results, whatever the query. */
  renderHeader?: (query: string) => ReactElement;
  onClose: () => void;
}

export default function SearchSheet<Item>({
  isVisible,
  title,
  searchPlaceholder,
  items,
  getKey,
  getSearchText,
  renderItem,
  renderHeader,
  onClose,
}: SearchSheetProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');

  const terms = getSearchTerms(query);
  const results = items.filter(item =>
    terms.every(term => foldText(getSearchText(item)).includes(term)),
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      isScrollable={false}
      onClose={onClose}
      onHidden={() => setQuery('')}
    >
      <View style={[styles.body, { height: height * HEIGHT_FRACTION }]}>
        <View style={styles.search}>
          <SearchField
            placeholder={searchPlaceholder}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <FlatList
          data={results}
          keyExtractor={getKey}
          renderItem={({ item }) => renderItem(item)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          ListHeaderComponent={renderHeader?.(query)}
          ListEmptyComponent={
            terms.length === 0 ? null : (
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title="No matches"
                message="Check the spelling, or try fewer letters."
              />
            )
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1 },
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
