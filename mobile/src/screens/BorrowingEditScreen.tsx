import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import BorrowingForm from '../components/borrowings/BorrowingForm';
import ProposalDetails from '../components/borrowings/ProposalDetails';
import EmptyState from '../components/common/EmptyState';
import LoadingState from '../components/common/LoadingState';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { isIncomingProposal } from '../domain/borrowings';
import { useAppSelector } from '../store/hooks';
import { selectRecord } from '../store/records/recordSelectors';
import { selectIsFirstSyncComplete } from '../store/sync/syncSelectors';
import type { RootStackScreenProps } from '../types/navigation';

export default function BorrowingEditScreen({
  route,
  navigation,
}: RootStackScreenProps<'BorrowingEdit'>): ReactElement {
  const { borrowingId, friendId } = route.params ?? {};
  const borrowing = useAppSelector(state =>
    selectRecord(state, 'borrowing', borrowingId),
  );
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);
  // Outlives a deletion by a sync, so that the form keeps what was typed.
  const [lastVersion, setLastVersion] = useState(borrowing);
  if (borrowing && borrowing !== lastVersion) {
    setLastVersion(borrowing);
  }

  if (!borrowingId) {
    return <BorrowingForm initialFriendId={friendId} />;
  }
  if (borrowing && isIncomingProposal(borrowing)) {
    return <ProposalDetails proposal={borrowing} />;
  }
  if (lastVersion && !isIncomingProposal(lastVersion)) {
    return <BorrowingForm borrowing={lastVersion} isDeleted={!borrowing} />;
  }

  return (
    <Screen header={<NavigationHeader variant="close" title="Borrowing" />}>
      {isFirstSyncComplete ? (
        <EmptyState
          icon={SearchX}
          title="No longer here"
          message="This borrowing was deleted, declined or withdrawn."
          action={{
            label: 'See all borrowings',
            onPress: () => navigation.popTo('Tabs', { screen: 'Borrowings' }),
          }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
