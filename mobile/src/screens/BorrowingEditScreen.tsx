import type { ReactElement } from 'react';

import BorrowingForm from '../components/borrowings/BorrowingForm';
import ProposalDetails from '../components/borrowings/ProposalDetails';
import RecordNotFound from '../components/records/RecordNotFound';
import { useLastRecord } from '../components/records/useLastRecord';
import { isIncomingProposal } from '../domain/borrowings';
import type { RootStackScreenProps } from '../types/navigation';

export default function BorrowingEditScreen({
  route,
}: RootStackScreenProps<'BorrowingEdit'>): ReactElement {
  const { borrowingId, friendId } = route.params ?? {};
  const { record: borrowing, isDeleted } = useLastRecord(
    'borrowing',
    borrowingId,
  );

  if (!borrowingId) {
    return <BorrowingForm initialFriendId={friendId} />;
  }
  if (!borrowing) {
    return <RecordNotFound />;
  }
  if (isIncomingProposal(borrowing)) {
    return isDeleted ? (
      <RecordNotFound />
    ) : (
      <ProposalDetails proposal={borrowing} />
    );
  }
  return <BorrowingForm borrowing={borrowing} isDeleted={isDeleted} />;
}
