import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canShare } from '../../domain/borrowingSharing';
import { getFirstName } from '../../domain/names';
import {
  selectFriendBorrowings,
  selectIncomingProposals,
} from '../../store/borrowings/borrowingSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Borrowing, Friend } from '../../types/api';
import Button from '../common/Button';
import EmptySectionRow from '../common/EmptySectionRow';
import Hint from '../common/Hint';
import SectionHeader from '../common/SectionHeader';
import BorrowingRow from './BorrowingRow';
import ProposalCard from './ProposalCard';
import ShareButton from './ShareButton';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface FriendBorrowingsSectionProps {
  friend: Friend;
}

export default function FriendBorrowingsSection({
  friend,
}: FriendBorrowingsSectionProps): ReactElement {
  const navigation = useNavigation();
  const borrowings = useAppSelector(state =>
    selectFriendBorrowings(state, friend.id),
  );
  const allProposals = useAppSelector(selectIncomingProposals);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function addBorrowing(): void {
    navigation.navigate('BorrowingEdit', { friendId: friend.id });
  }

  // A declined borrowing can be shared again from its own screen, but is not suggested.
  function isShareSuggested(borrowing: Borrowing): boolean {
    return (
      canShare(borrowing, friend) &&
      borrowing.status === 'open' &&
      borrowing.syncState !== 'declined'
    );
  }

  const firstName = getFirstName(friend.name);
  const proposals = allProposals.filter(
    ({ friendId }) => friendId === friend.id,
  );
  const visibleBorrowings = borrowings.slice(0, rowCount);

  return (
    <View>
      <SectionHeader
        title="Borrowings"
        action={{ label: 'Add borrowing', onPress: addBorrowing }}
      />
      {proposals.map(proposal => (
        <View key={proposal.id} style={styles.proposal}>
          <ProposalCard borrowing={proposal} />
        </View>
      ))}
      {visibleBorrowings.map(borrowing => (
        <BorrowingRow
          key={borrowing.id}
          borrowing={borrowing}
          isOnFriendPage
          action={
            isShareSuggested(borrowing) && (
              <ShareButton borrowing={borrowing} friend={friend} />
            )
          }
        />
      ))}
      {visibleBorrowings.some(isShareSuggested) && (
        <Hint
          icon={Link2}
          iconColor="success"
          text={`You’re linked now. Share a borrowing, and ${firstName} can see it with its note and confirm it.`}
        />
      )}
      {borrowings.length > rowCount && (
        <Button
          label="Show more"
          accessibilityLabel="Show more borrowings"
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {borrowings.length + proposals.length === 0 && (
        <EmptySectionRow
          icon={ArrowLeftRight}
          title="Lent or borrowed anything?"
          message="Money, a book, the good ladder."
          onPress={addBorrowing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { marginVertical: spacing.xs },
});
