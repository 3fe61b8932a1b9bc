import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import BorrowingListHeader from '../components/borrowings/BorrowingListHeader';
import BorrowingRow from '../components/borrowings/BorrowingRow';
import NoMatchingBorrowings from '../components/borrowings/NoMatchingBorrowings';
import ProposalsBanner from '../components/borrowings/ProposalsBanner';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import LargeHeader from '../components/common/LargeHeader';
import Orbit, { type Satellite } from '../components/common/Orbit';
import Screen from '../components/common/Screen';
import FirstSyncGate from '../components/sync/FirstSyncGate';
import {
  filterBorrowings,
  type BorrowingFilter,
} from '../domain/borrowingList';
import { useListProps } from '../hooks/useListProps';
import { selectListedBorrowings } from '../store/borrowings/borrowingSelectors';
import { useAppSelector } from '../store/hooks';
import type { Borrowing } from '../types/api';
import type { TabScreenProps } from '../types/navigation';

const SATELLITES: Satellite[] = [
  { ring: 'outer', angle: 310, size: 44, icon: BookOpen },
  { ring: 'inner', angle: 58, size: 48, icon: Banknote },
  { ring: 'inner', angle: 222, size: 44, icon: Tent },
];
const DEFAULT_FILTER: BorrowingFilter = { status: 'open', direction: 'all' };

const renderBorrowing: ListRenderItem<Borrowing> = ({ item }) => (
  <BorrowingRow borrowing={item} />
);

export default function BorrowingsScreen({
  navigation,
}: TabScreenProps<'Borrowings'>): ReactElement {
  const listProps = useListProps();
  const borrowings = useAppSelector(selectListedBorrowings);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const matches = useMemo(
    () => filterBorrowings(borrowings, filter),
    [borrowings, filter],
  );

  function addBorrowing(): void {
    // A filter would hide the new borrowing.
    setFilter(DEFAULT_FILTER);
    navigation.navigate('BorrowingEdit');
  }

  const header = (
    <LargeHeader
      title="Borrowings"
      actions={
        <IconButton icon={Plus} label="New borrowing" onPress={addBorrowing} />
      }
    />
  );

  if (borrowings.length === 0) {
    return (
      <Screen header={header}>
        <ProposalsBanner />
        <FirstSyncGate>
          <EmptyState
            illustration={<Orbit satellites={SATELLITES} />}
            title="Who has what?"
            message="Keep track of money, books and anything else you lend or borrow."
            action={{ label: 'Add a borrowing', onPress: addBorrowing }}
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
        renderItem={renderBorrowing}
        ListHeaderComponent={
          <BorrowingListHeader filter={filter} onFilterChange={setFilter} />
        }
        ListEmptyComponent={
          <NoMatchingBorrowings
            filter={filter}
            onAdd={addBorrowing}
            onShowOpen={() => setFilter(DEFAULT_FILTER)}
          />
        }
      />
    </Screen>
  );
}
